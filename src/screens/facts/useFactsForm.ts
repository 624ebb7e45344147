import { COLORS, type FactKey, factKeySchema, type Facts, factsSchema } from '@tagworth/contract';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { normalizeSearchText } from '../../domain';
import { useFactFormatter, useValidatedForm } from '../../hooks';

/** An unanswered fact is an empty string. */
type FactsFormValues = Record<FactKey, string>;

export type FactsForm = UseFormReturn<FactsFormValues, unknown, Facts>;

export function useFactsForm(facts: Facts): FactsForm {
  const formatFact = useFactFormatter();

  // A known color is stored by ID, so that a listing can state it in any language.
  const parseColor = (text: string) => {
    const searchText = normalizeSearchText(text.trim());
    return COLORS.find(id => normalizeSearchText(formatFact('color', id)) === searchText) ?? text;
  };

  const collectAnswers = (values: FactsFormValues): z.input<typeof factsSchema> => {
    const entries = Object.entries({ ...values, color: parseColor(values.color) });
    return Object.fromEntries(entries.filter(([, value]) => value.trim() !== ''));
  };

  const schema = z.record(factKeySchema, z.string()).transform(collectAnswers).pipe(factsSchema);
  const emptyValues = Object.fromEntries(factKeySchema.options.map(key => [key, '']));
  return useValidatedForm(schema, {
    ...emptyValues,
    ...facts,
    color: formatFact('color', facts.color ?? ''),
  });
}

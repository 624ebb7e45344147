import { zodResolver } from '@hookform/resolvers/zod';
import { type DefaultValues, type FieldValues, useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

/** A react-hook-form form that validates with `schema` and translates zod's built-in errors. */
export function useValidatedForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: DefaultValues<Input>,
): UseFormReturn<Input, unknown, Output> {
  const { t } = useTranslation();

  const translateIssue: z.core.$ZodErrorMap = issue => {
    if (issue.code === 'too_big' && issue.origin === 'string') {
      return t('validation.tooLong', { count: Number(issue.maximum) });
    }
    const isEmptyText = issue.code === 'too_small' && issue.origin === 'string';
    return t(isEmptyText ? 'validation.required' : 'validation.invalid');
  };

  return useForm({ defaultValues, resolver: zodResolver(schema, { error: translateIssue }) });
}

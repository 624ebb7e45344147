import {
  brandSchema,
  conditionSchema,
  modelSchema,
  MAX_QUANTITY,
  quantitySchema,
} from '@tagworth/contract';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { SavedValuation } from '../../domain';
import { useValidatedForm } from '../../hooks';
import { selectLanguage, useAppSelector } from '../../store';

export function useDetailsForm(valuation: SavedValuation) {
  const { t } = useTranslation('editDetails');
  const language = useAppSelector(selectLanguage);

  const schema = z
    .object({
      /** The text of the type field. */
      typeName: z.string(),
      /** Empty from the first keystroke in the type field until a suggestion is selected. */
      itemType: z.string(),
      brand: brandSchema,
      model: modelSchema,
      condition: conditionSchema,
      // NFKC converts full-width digits. `Number` alone would read the German "1.000" as 1.
      quantity: z
        .string()
        .normalize('NFKC')
        .trim()
        .refine(
          text => /^\d+$/.test(text) && quantitySchema.safeParse(Number(text)).success,
          t('quantityError', { max: MAX_QUANTITY }),
        )
        .transform(Number),
    })
    .refine(({ itemType }) => itemType !== '', { path: ['typeName'], error: t('typeError') });

  const { itemType, typeNames, brand, model, condition, quantity } = valuation;
  return useValidatedForm(schema, {
    typeName: typeNames[language],
    itemType,
    brand,
    model,
    condition,
    quantity: String(quantity),
  });
}

export type DetailsForm = ReturnType<typeof useDetailsForm>;

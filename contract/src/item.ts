import { z } from 'zod';
import { categorySchema, conditionSchema, type Language } from './enums';
import { factsSchema } from './facts';
import { amountSchema, pricesSchema } from './prices';
import { brandSchema, modelSchema } from './text';
import {
  cautionSchema,
  fieldSourcesSchema,
  type Identity,
  itemTypeSchema,
  quantitySchema,
} from './valuation';

/** The item snapshot that listings and rankings are computed from. A valuation is a valid item. */
export const itemSchema = z.object({
  category: categorySchema,
  itemType: itemTypeSchema.optional(),
  brand: brandSchema.default(''),
  model: modelSchema.default(''),
  condition: conditionSchema,
  quantity: quantitySchema.default(1),
  sources: fieldSourcesSchema.optional(),
  cautions: z.array(cautionSchema).default([]),
  facts: factsSchema.default({}),
  ...pricesSchema.shape,
  newPrice: amountSchema.nullable().default(null),
});
export type Item = z.infer<typeof itemSchema>;

/** "Casio A168", "Casio · Wristwatch" without a model, or "Wristwatch" with neither. */
export function getItemName(
  identity: Pick<Identity, 'brand' | 'model' | 'typeNames'>,
  language: Language,
): string {
  const { brand, model, typeNames } = identity;
  if (!model) {
    // The separator avoids word order and capitalization, which differ by language.
    return brand ? `${brand} · ${typeNames[language]}` : typeNames[language];
  }
  const modelIncludesBrand = `${model} `.toLowerCase().startsWith(`${brand} `.toLowerCase());
  return !brand || modelIncludesBrand ? model : `${brand} ${model}`;
}

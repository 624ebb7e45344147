import { z } from 'zod';
import { languageSchema } from './enums';
import { brandSchema, modelSchema } from './text';
import { identitySchema, itemTypeSchema } from './valuation';

export const catalogQuerySchema = z.object({
  q: modelSchema,
  language: languageSchema.default('en'),
  /** Ranks this type's brands and models first. */
  itemType: itemTypeSchema.optional(),
  /** Restricts models to this brand. */
  brand: brandSchema.optional(),
});
export type CatalogQuery = z.infer<typeof catalogQuerySchema>;

export const catalogSuggestionsSchema = z.object({
  types: z.array(identitySchema.pick({ category: true, itemType: true, typeNames: true })),
  brands: z.array(z.string()),
  models: z.array(identitySchema),
});
export type CatalogSuggestions = z.infer<typeof catalogSuggestionsSchema>;

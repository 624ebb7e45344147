import { z } from 'zod';
import { CATEGORIES, categorySchema, MARKETPLACES, marketplaceSchema } from './enums';
import { factTextSchema } from './text';

/** The seller's standing terms. A listing states only the ones that are set. */
export const sellerTermsSchema = z
  .object({
    pickup: z.boolean(),
    shipping: z.boolean(),
    offers: z.enum(['welcome', 'firm']),
    note: factTextSchema,
  })
  .partial();
export type SellerTerms = z.infer<typeof sellerTermsSchema>;

export const sellerProfileSchema = z.object({
  marketplaces: z.array(marketplaceSchema).max(MARKETPLACES.length).default([]),
  categories: z.array(categorySchema).max(CATEGORIES.length).default([]),
  terms: sellerTermsSchema.default({}),
});
export type SellerProfile = z.infer<typeof sellerProfileSchema>;

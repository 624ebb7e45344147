import { z } from 'zod';
import { currencySchema } from '../currencies';
import { languageSchema, listingStyleSchema, marketplaceSchema } from '../enums';
import { itemSchema } from '../item';
import { amountSchema } from '../prices';
import { sellerProfileSchema } from '../profile';

export const listingRequestSchema = z.object({
  item: itemSchema,
  marketplace: marketplaceSchema,
  style: listingStyleSchema,
  language: languageSchema.default('en'),
  currency: currencySchema.default('USD'),
  /** Asking price in `currency`. Defaults to the style's price. */
  price: amountSchema.optional(),
  /** Selects the wording deterministically; Regenerate increments it. */
  variant: z.int().default(0),
  profile: sellerProfileSchema.prefault({}),
});
export type ListingRequest = z.infer<typeof listingRequestSchema>;

export const listingTextSchema = z.object({
  title: z.string(),
  description: z.string(),
  tags: z.array(z.string()),
});
export type ListingText = z.infer<typeof listingTextSchema>;

/** Why a marketplace does not accept an item. */
export const restrictionSchema = z.enum([
  'category_not_accepted',
  'vintage_or_handmade_only',
  'too_large_to_ship',
  'price_above_limit',
  'carrier_locked',
  'new_only',
]);
export type Restriction = z.infer<typeof restrictionSchema>;

export const listingSchema = z.object({
  ...listingTextSchema.shape,
  /** The asking price that the text states, in the request's currency; null when it states none. */
  price: amountSchema.nullable(),
  /** The option to select in the marketplace's own condition field; null when it has none. */
  conditionLabel: z.string().nullable(),
  restriction: restrictionSchema.nullable(),
});
export type Listing = z.infer<typeof listingSchema>;

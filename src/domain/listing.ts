import {
  currencySchema,
  languageSchema,
  listingSchema,
  type ListingStyle,
  listingStyleSchema,
  type Marketplace,
  marketplaceSchema,
} from '@tagworth/contract';
import { z } from 'zod';
import { moneySchema } from './money';

export const savedListingSchema = listingSchema.extend({
  id: z.string(),
  itemId: z.string(),
  marketplace: marketplaceSchema,
  style: listingStyleSchema,
  language: languageSchema,
  /** The currency of `price`. */
  currency: currencySchema,
  /** The asking price that the seller typed; null while the style's default applies. */
  typedPrice: moneySchema.nullable(),
  variant: z.int(),
  /** Serializes the inputs that the text was written from. The listing is outdated when they differ. */
  fingerprint: z.string(),
  createdAt: z.iso.datetime(),
});
export type SavedListing = z.infer<typeof savedListingSchema>;

export function getListingId(
  itemId: string,
  marketplace: Marketplace,
  style: ListingStyle,
): string {
  return `${itemId}/${marketplace}/${style}`;
}

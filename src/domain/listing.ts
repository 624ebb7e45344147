import {
  currencySchema,
  languageSchema,
  listingSchema,
  type ListingStyle,
  listingStyleSchema,
  type Marketplace,
  marketplaceSchema,
} from '@tagworth/contract';
import { compareDesc } from 'date-fns/compareDesc';
import { z } from 'zod';
import { type Money, moneySchema } from './money';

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
  /** True once the seller has changed the text. Such a text is replaced only after confirmation. */
  isEdited: z.boolean().default(false),
  /** Serializes the inputs that the text was written from. The listing is outdated when they differ. */
  fingerprint: z.string(),
  /** When the current text was written. */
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

export function sortListingsNewestFirst(listings: SavedListing[]): SavedListing[] {
  return [...listings].sort((first, second) => compareDesc(first.createdAt, second.createdAt));
}

export function findNewestListing(listings: SavedListing[]): SavedListing | undefined {
  return sortListingsNewestFirst(listings)[0];
}

/** Returns the price that the text was written with, which a newer `typedPrice` can differ from. */
export function getWrittenPrice({ price, currency }: SavedListing): Money | null {
  return price === null ? null : { amount: price, currency };
}

export function getAskingPrice(listing: SavedListing): Money | null {
  return listing.typedPrice ?? getWrittenPrice(listing);
}

import {
  enforceListingLimits,
  getDefaultAskingPrice,
  type Listing,
  type ListingRequest,
  type SellerProfile,
  sellerTermsSchema,
} from '@tagworth/contract';
import {
  type Conversion,
  createItemSnapshot,
  getListingId,
  type PricedItem,
  type SavedListing,
} from '../../domain';

/** Identifies one of an item's listings. */
export type ListingTarget = Pick<SavedListing, 'marketplace' | 'style'>;

/** The seller's choices for one listing. */
export type ListingSettings = ListingTarget & Pick<SavedListing, 'language' | 'typedPrice'>;

/** The inputs that all of an item's listings share. */
export interface ListingSource {
  item: PricedItem;
  profile: SellerProfile;
  conversion: Conversion;
}

export function createListingRequest(
  { item, profile, conversion }: ListingSource,
  { marketplace, style, language, typedPrice }: ListingSettings,
  variant: number,
): ListingRequest {
  const defaultPrice = getDefaultAskingPrice(item.valuation, style, conversion.rate);
  return {
    item: createItemSnapshot(item),
    marketplace,
    style,
    language,
    currency: typedPrice?.currency ?? conversion.currency,
    price: typedPrice?.amount ?? defaultPrice ?? undefined,
    variant,
    profile,
  };
}

/**
 * Serializes the inputs that a listing states. The result is stored, so a change of its format
 * marks every saved listing as outdated. Parsing with a schema gives the keys a stable order.
 */
export function getFingerprint(
  { item, profile, conversion }: ListingSource,
  { style, language, typedPrice }: ListingSettings,
): string {
  const { itemType, brand, model, condition, quantity, facts } = createItemSnapshot(item);
  // In USD, so that the daily exchange rate does not outdate a listing.
  const defaultUsdPrice = getDefaultAskingPrice(item.valuation, style, 1);
  return JSON.stringify({
    item: { itemType, brand, model, condition, quantity, facts },
    terms: sellerTermsSchema.parse(profile.terms),
    language,
    currency: typedPrice?.currency ?? conversion.currency,
    price: typedPrice ? { typedAmount: typedPrice.amount } : { defaultUsdPrice },
  });
}

export function isListingOutdated(source: ListingSource, listing: SavedListing): boolean {
  return listing.fingerprint !== getFingerprint(source, listing);
}

export function createSavedListing(
  source: ListingSource,
  settings: ListingSettings,
  { currency, variant }: ListingRequest,
  response: Listing,
): SavedListing {
  const { marketplace, style, language, typedPrice } = settings;
  return {
    ...response,
    ...enforceListingLimits(response, marketplace),
    id: getListingId(source.item.id, marketplace, style),
    itemId: source.item.id,
    marketplace,
    style,
    language,
    currency,
    typedPrice,
    variant,
    isEdited: false,
    fingerprint: getFingerprint(source, settings),
    createdAt: new Date().toISOString(),
  };
}

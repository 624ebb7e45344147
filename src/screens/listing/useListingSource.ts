import type { PricedItem } from '../../domain';
import { selectDisplayConversion, selectSellerProfile, useAppSelector } from '../../store';
import type { ListingSource } from './listingInputs';

export function useListingSource(item: PricedItem): ListingSource {
  const profile = useAppSelector(selectSellerProfile);
  const conversion = useAppSelector(selectDisplayConversion);
  return { item, profile, conversion };
}

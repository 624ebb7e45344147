import { getDefaultMarketplace, getDefaultStyle } from '@tagworth/contract';
import { useState } from 'react';
import { findNewestListing, getListingId, type PricedItem } from '../../domain';
import type { RootScreenProps } from '../../navigation';
import {
  listingSaved,
  selectItemListings,
  selectLanguage,
  selectPricedItemById,
  useAppDispatch,
  useAppSelector,
} from '../../store';
import { ListingEditor } from './ListingEditor';
import type { ListingSettings, ListingTarget } from './listingInputs';
import { type PickerName, SettingSheets } from './SettingSheets';
import { useListingSource } from './useListingSource';

interface ListingSwitcherProps {
  item: PricedItem;
  initialTarget: Partial<ListingTarget>;
}

/** Selects which of the item's listings is open. Each marketplace and style has its own. */
const ListingSwitcher = ({ item, initialTarget }: ListingSwitcherProps) => {
  const dispatch = useAppDispatch();
  const source = useListingSource(item);
  const appLanguage = useAppSelector(selectLanguage);
  const listings = useAppSelector(state => selectItemListings(state, item.id));
  const [openPicker, setOpenPicker] = useState<PickerName | null>(null);

  const getInitialSettings = (): ListingSettings => {
    const { category } = item.valuation;
    const marketplace =
      initialTarget.marketplace ?? getDefaultMarketplace(source.profile, category);
    const marketplaceListings = listings.filter(listing => listing.marketplace === marketplace);
    const style =
      initialTarget.style ??
      findNewestListing(marketplaceListings)?.style ??
      getDefaultStyle(source.profile, category, marketplace);
    const newestListing = findNewestListing(listings);
    return {
      marketplace,
      style,
      language: newestListing?.language ?? appLanguage,
      typedPrice: newestListing?.typedPrice ?? null,
    };
  };

  const [selectedSettings, setSelectedSettings] = useState(getInitialSettings);
  const listingId = getListingId(item.id, selectedSettings.marketplace, selectedSettings.style);
  const savedListing = listings.find(listing => listing.id === listingId);
  const settings = savedListing ?? selectedSettings;

  // A new listing inherits the language and the typed price of the one that was open.
  const changeTarget = (target: Partial<ListingTarget>) =>
    setSelectedSettings({ ...settings, ...target });

  const changeLanguage = (language: ListingSettings['language']) => {
    if (savedListing) {
      dispatch(listingSaved({ ...savedListing, language }));
    } else {
      setSelectedSettings({ ...settings, language });
    }
  };

  // The sheets are outside the keyed editor, which remounts while a sheet is still closing.
  return (
    <>
      <ListingEditor
        key={listingId}
        source={source}
        settings={settings}
        listing={savedListing}
        onOpenPicker={setOpenPicker}
      />
      <SettingSheets
        settings={settings}
        openPicker={openPicker}
        onTargetChange={changeTarget}
        onLanguageChange={changeLanguage}
        onClose={() => setOpenPicker(null)}
      />
    </>
  );
};

export const ListingScreen = ({ route }: RootScreenProps<'Listing'>) => {
  const { itemId, ...initialTarget } = route.params;
  const item = useAppSelector(state => selectPricedItemById(state, itemId));
  return item ? <ListingSwitcher item={item} initialTarget={initialTarget} /> : null;
};

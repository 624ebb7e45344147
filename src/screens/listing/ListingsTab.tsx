import FileTextIcon from 'lucide-react-native/icons/file-text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ConfirmDialog, EmptyState } from '../../components/common';
import { type PricedItem, type SavedListing, sortListingsNewestFirst } from '../../domain';
import { useSnackbar } from '../../hooks';
import {
  listingDeleted,
  listingSaved,
  selectItemListings,
  useAppDispatch,
  useAppSelector,
} from '../../store';
import { isListingOutdated } from './listingInputs';
import { SavedListingCard } from './SavedListingCard';
import { useListingSource } from './useListingSource';

export const ListingsTab = ({ item }: { item: PricedItem }) => {
  const { t } = useTranslation(['listing', 'common']);
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  const source = useListingSource(item);
  const listings = useAppSelector(state => selectItemListings(state, item.id));
  const [listingToDelete, setListingToDelete] = useState<SavedListing | null>(null);

  const deleteListing = (listing: SavedListing) => {
    dispatch(listingDeleted(listing.id));
    showSnackbar({
      message: t('tab.deleted'),
      action: { label: t('common:actions.undo'), onPress: () => dispatch(listingSaved(listing)) },
    });
  };

  const requestDeletion = (listing: SavedListing) =>
    listing.isEdited ? setListingToDelete(listing) : deleteListing(listing);

  return (
    <View style={styles.list}>
      {listings.length === 0 && (
        <EmptyState
          icon={FileTextIcon}
          title={t('tab.emptyTitle')}
          message={t('tab.emptyMessage')}
        />
      )}
      {sortListingsNewestFirst(listings).map(listing => (
        <SavedListingCard
          key={listing.id}
          listing={listing}
          isOutdated={isListingOutdated(source, listing)}
          onDelete={() => requestDeletion(listing)}
        />
      ))}
      <ConfirmDialog
        isOpen={listingToDelete !== null}
        title={t('tab.deleteTitle')}
        message={t('tab.deleteMessage')}
        confirmLabel={t('common:actions.delete')}
        isDestructive
        onClose={() => setListingToDelete(null)}
        onConfirm={() => listingToDelete && deleteListing(listingToDelete)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  list: { gap: 12 },
});

import CameraIcon from 'lucide-react-native/icons/camera';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { BottomSheet, Button, EmptyState, LoadingState } from '../../components/common';
import { toggleValue } from '../../components/options';
import { SPACING } from '../../config';
import { isPriced } from '../../domain';
import { useSnackbar } from '../../hooks';
import {
  itemCollectionChanged,
  selectIsLoadComplete,
  selectItems,
  useAppDispatch,
  useAppSelector,
} from '../../store';
import { ItemOption } from './ItemOption';

const CONTENT_HEIGHT = 520;

interface AddItemsSheetProps {
  collectionId: string;
  isOpen: boolean;
  onClose(): void;
}

/** Lists the priced items outside the collection, and moves the selected ones into it. */
export const AddItemsSheet = ({ collectionId, isOpen, onClose }: AddItemsSheetProps) => {
  const { t } = useTranslation(['collections', 'items']);
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  const items = useAppSelector(selectItems);
  const isLoadComplete = useAppSelector(selectIsLoadComplete);
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const selectedCount = selectedIds.length;
  const candidates = useMemo(
    () => items.filter(isPriced).filter(item => item.collectionId !== collectionId),
    [items, collectionId],
  );

  const closeSheet = () => {
    setSelectedIds([]);
    onClose();
  };

  const addSelectedItems = () => {
    selectedIds.forEach(itemId => dispatch(itemCollectionChanged({ itemId, collectionId })));
    showSnackbar({ message: t('addItems.done', { count: selectedCount }) });
    closeSheet();
  };

  const emptyState = (
    <EmptyState
      icon={CameraIcon}
      title={t('addItems.empty.title')}
      message={t('addItems.empty.message')}
    />
  );

  return (
    <BottomSheet
      isOpen={isOpen}
      title={t('addItems.action')}
      contentHeight={CONTENT_HEIGHT}
      onClose={closeSheet}
    >
      <FlatList
        data={candidates}
        renderItem={({ item }) => (
          <ItemOption
            item={item}
            isSelected={selectedIds.includes(item.id)}
            onPress={() => setSelectedIds(ids => toggleValue(ids, item.id))}
          />
        )}
        ListEmptyComponent={
          isLoadComplete ? emptyState : <LoadingState message={t('items:loading')} />
        }
        windowSize={5}
        contentContainerStyle={styles.list}
      />
      {candidates.length > 0 && (
        <Button
          label={
            selectedCount > 0
              ? t('addItems.confirm', { count: selectedCount })
              : t('addItems.noSelection')
          }
          isDisabled={selectedCount === 0}
          onPress={addSelectedItems}
          style={styles.confirmButton}
        />
      )}
    </BottomSheet>
  );
};

const styles = StyleSheet.create({
  list: {
    flexGrow: 1,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  confirmButton: { marginHorizontal: SPACING.md, marginVertical: 12 },
});

import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { BottomSheet, Button, FormField, ListRow } from '../../components/common';
import { SPACING } from '../../config';
import { type Collection, collectionNameSchema, type SavedItem } from '../../domain';
import { useSnackbar, useValidatedForm } from '../../hooks';
import {
  collectionCreated,
  itemCollectionChanged,
  selectCollections,
  useAppDispatch,
  useAppSelector,
} from '../../store';

const FORM_HEIGHT = 120;
const ROW_HEIGHT = 56;

const formSchema = z.object({ name: collectionNameSchema });

interface CollectionSheetProps {
  item: SavedItem;
  isOpen: boolean;
  onClose(): void;
}

/** Moves the item into an existing or a new collection, or out of its current one. */
export const CollectionSheet = ({ item, isOpen, onClose }: CollectionSheetProps) => {
  const { t } = useTranslation('item');
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  const collections = useAppSelector(selectCollections);
  const form = useValidatedForm(formSchema, { name: '' });
  const isInCollection = collections.some(({ id }) => id === item.collectionId);
  const rowCount = collections.length + Number(isInCollection);

  const moveItem = (collection: Collection | null) => {
    onClose();
    dispatch(itemCollectionChanged({ itemId: item.id, collectionId: collection?.id ?? null }));
    showSnackbar({
      message: collection
        ? t('collection.added', { name: collection.name })
        : t('collection.removed'),
    });
  };

  const createCollection = form.handleSubmit(({ name }) => {
    form.reset();
    moveItem(dispatch(collectionCreated(name)).payload);
  });

  return (
    <BottomSheet
      isOpen={isOpen}
      title={t('collection.sheetTitle')}
      contentHeight={FORM_HEIGHT + rowCount * ROW_HEIGHT}
      onClose={onClose}
    >
      <ScrollView keyboardShouldPersistTaps="handled">
        <View style={styles.form}>
          <FormField
            control={form.control}
            name="name"
            label={t('collection.newLabel')}
            placeholder={t('collection.newPlaceholder')}
            enterKeyHint="done"
            onSubmitEditing={() => createCollection()}
            trailing={
              <Button
                variant="text"
                label={t('collection.create')}
                onPress={createCollection}
                style={styles.createButton}
              />
            }
          />
        </View>
        {collections.map(collection => (
          <ListRow
            key={collection.id}
            title={collection.name}
            isSelected={collection.id === item.collectionId}
            onPress={() => moveItem(collection)}
          />
        ))}
        {isInCollection && (
          <ListRow title={t('collection.remove')} isDestructive onPress={() => moveItem(null)} />
        )}
      </ScrollView>
    </BottomSheet>
  );
};

const styles = StyleSheet.create({
  form: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
  createButton: { paddingHorizontal: SPACING.md },
});

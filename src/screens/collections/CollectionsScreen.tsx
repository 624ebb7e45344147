import LayersIcon from 'lucide-react-native/icons/layers';
import PlusIcon from 'lucide-react-native/icons/plus';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { EmptyState, Header, IconButton, Screen } from '../../components/common';
import { SPACING } from '../../config';
import type { Collection } from '../../domain';
import { createThemedStyles } from '../../hooks';
import { collectionCreated, selectCollections, useAppDispatch, useAppSelector } from '../../store';
import { CollectionCard } from './CollectionCard';
import { CollectionNameDialog } from './CollectionNameDialog';

export const CollectionsScreen = () => {
  const { t } = useTranslation(['collections', 'common']);
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const collections = useAppSelector(selectCollections);
  const listRef = useRef<FlatList<Collection>>(null);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const createAction = {
    icon: PlusIcon,
    label: t('create.action'),
    onPress: () => setIsDialogOpen(true),
  };

  const createCollection = (name: string) => {
    dispatch(collectionCreated(name));
    listRef.current?.scrollToOffset({ offset: 0 });
  };

  const header = (
    <Header leading="none" title={t('common:tabs.Collections')}>
      {collections.length > 0 && (
        <IconButton {...createAction} color="onFill" style={styles.createButton} />
      )}
    </Header>
  );

  return (
    <Screen header={header} isScrollable={false}>
      <FlatList
        ref={listRef}
        data={collections}
        renderItem={({ item: collection }) => <CollectionCard collection={collection} />}
        ListEmptyComponent={
          <EmptyState
            icon={LayersIcon}
            title={t('empty.title')}
            message={t('empty.message')}
            action={createAction}
          />
        }
        initialNumToRender={6}
        windowSize={5}
        // A card's rename dialog is a descendant of this list, which would consume its first tap.
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
      />
      <CollectionNameDialog
        isOpen={isDialogOpen}
        title={t('create.action')}
        submitLabel={t('create.confirm')}
        onSubmit={createCollection}
        onClose={() => setIsDialogOpen(false)}
      />
    </Screen>
  );
};

const useStyles = createThemedStyles(colors => ({
  createButton: { marginRight: SPACING.sm, backgroundColor: colors.brand },
  list: { flexGrow: 1, gap: 12, padding: SPACING.md, paddingBottom: SPACING.xxl },
}));

import PlusIcon from 'lucide-react-native/icons/plus';
import TagsIcon from 'lucide-react-native/icons/tags';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  EmptyState,
  Header,
  LoadingState,
  Screen,
  TabStrip,
} from '../../components/common';
import { ItemList } from '../../components/items';
import { SPACING } from '../../config';
import { filterItems } from '../../domain';
import type { RootScreenProps } from '../../navigation';
import {
  selectCollectionById,
  selectCollectionItems,
  selectIsLoadComplete,
  selectLanguage,
  useAppSelector,
} from '../../store';
import { AddItemsSheet } from './AddItemsSheet';
import { CollectionActions } from './CollectionActions';
import { CollectionSummary } from './CollectionSummary';

const SALE_FILTERS = ['all', 'unsold', 'sold'] as const;
type SaleFilter = (typeof SALE_FILTERS)[number];

export const CollectionDetailScreen = ({
  navigation,
  route,
}: RootScreenProps<'CollectionDetail'>) => {
  const { t } = useTranslation(['collections', 'items']);
  const { collectionId } = route.params;
  const collection = useAppSelector(state => selectCollectionById(state, collectionId));
  const items = useAppSelector(state => selectCollectionItems(state, collectionId));
  const language = useAppSelector(selectLanguage);
  const isLoadComplete = useAppSelector(selectIsLoadComplete);
  const [status, setStatus] = useState<SaleFilter>('all');
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  // A deleted collection is undefined during the screen's closing transition.
  if (!collection) {
    return null;
  }

  const header = (
    <Header title={t('detailTitle')}>
      <CollectionActions collection={collection} onDeleted={navigation.goBack} />
    </Header>
  );

  const listHeader = (
    <View style={styles.listHeader}>
      <CollectionSummary collection={collection} />
      {items.length > 0 && (
        <TabStrip
          options={SALE_FILTERS.map(value => ({ value, label: t(`items:filters.${value}`) }))}
          value={status}
          onChange={setStatus}
        />
      )}
    </View>
  );

  const emptyStateKey = items.length === 0 ? 'all' : status;
  const emptyState = (
    <EmptyState
      icon={TagsIcon}
      title={t(`noItems.${emptyStateKey}.title`)}
      message={t(`noItems.${emptyStateKey}.message`)}
    />
  );

  const footer = (
    <Button
      variant={items.length === 0 ? 'primary' : 'secondary'}
      icon={PlusIcon}
      label={t('addItems.action')}
      onPress={() => setIsSheetOpen(true)}
    />
  );

  return (
    <Screen header={header} footer={footer} isScrollable={false}>
      <ItemList
        items={filterItems(items, { query: '', status, language })}
        header={listHeader}
        emptyState={isLoadComplete ? emptyState : <LoadingState message={t('items:loading')} />}
      />
      <AddItemsSheet
        collectionId={collectionId}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  listHeader: { gap: SPACING.xs },
});

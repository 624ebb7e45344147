import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { SPACING } from '../../config';
import type { SavedItem } from '../../domain';
import { ItemRowCard } from './ItemRowCard';

interface ItemListProps {
  items: SavedItem[];
  getCaption?(item: SavedItem): string | undefined;
  header?: ReactElement;
  emptyState: ReactElement;
}

/** A virtualized list of row cards, for a `Screen` with `isScrollable={false}`. */
export const ItemList = ({ items, getCaption, header, emptyState }: ItemListProps) => (
  <FlatList
    data={items}
    renderItem={({ item }) => <ItemRowCard item={item} caption={getCaption?.(item)} />}
    ListHeaderComponent={header}
    ListEmptyComponent={emptyState}
    initialNumToRender={8}
    windowSize={5}
    keyboardShouldPersistTaps="handled"
    keyboardDismissMode="on-drag"
    contentContainerStyle={styles.content}
  />
);

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: 12, padding: SPACING.md, paddingBottom: SPACING.xxl },
});

import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config';
import type { SavedItem } from '../../domain';
import { useItemName } from '../../hooks';
import { AppText } from '../common';
import { ItemCard } from './ItemCard';
import { ItemPhoto } from './ItemPhoto';
import { ItemPriceText } from './ItemPriceText';
import { ItemStatusBadge } from './ItemStatusBadge';

interface ItemRowCardProps {
  item: SavedItem;
  /** Shown beside the status badge. */
  caption?: string;
}

export const ItemRowCard = memo(({ item, caption }: ItemRowCardProps) => {
  const getName = useItemName();

  return (
    <ItemCard itemId={item.id} style={styles.card}>
      <ItemPhoto item={item} style={styles.photo} />
      <View style={styles.text}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {getName(item)}
        </AppText>
        <ItemPriceText item={item} variant="bodyStrong" />
        <View style={styles.status}>
          <ItemStatusBadge item={item} />
          {!!caption && (
            <AppText variant="caption" color="inkMuted" style={styles.caption}>
              {caption}
            </AppText>
          )}
        </View>
      </View>
    </ItemCard>
  );
});

const styles = StyleSheet.create({
  card: { minHeight: 104, flexDirection: 'row' },
  photo: { width: 100 },
  text: { flex: 1, justifyContent: 'center', padding: 12 },
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
    marginTop: 6,
  },
  caption: { flexShrink: 1 },
});

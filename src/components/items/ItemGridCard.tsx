import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config';
import type { SavedItem } from '../../domain';
import { useItemName } from '../../hooks';
import { AppText } from '../common';
import { ItemCard } from './ItemCard';
import { ItemPhoto } from './ItemPhoto';
import { ItemPriceText } from './ItemPriceText';
import { ItemStatusBadge } from './ItemStatusBadge';

export const ItemGridCard = ({ item }: { item: SavedItem }) => {
  const getName = useItemName();

  return (
    <ItemCard itemId={item.id} style={styles.card}>
      <View>
        <ItemPhoto item={item} style={styles.photo} />
        <View style={styles.badge}>
          <ItemStatusBadge item={item} />
        </View>
      </View>
      <View style={styles.text}>
        <AppText variant="label" numberOfLines={2}>
          {getName(item)}
        </AppText>
        <ItemPriceText item={item} variant="label" />
      </View>
    </ItemCard>
  );
};

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  photo: { aspectRatio: 1.15 },
  badge: { position: 'absolute', left: 6, right: 6, bottom: 6, alignItems: 'flex-start' },
  text: {
    flexGrow: 1,
    justifyContent: 'space-between',
    paddingHorizontal: 10,
    paddingVertical: SPACING.sm,
  },
});

import { useNavigation } from '@react-navigation/native';
import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import LayersIcon from 'lucide-react-native/icons/layers';
import { memo } from 'react';
import { View } from 'react-native';
import { AppText, Card, Divider, Icon, Touchable } from '../../components/common';
import { ItemPhoto } from '../../components/items';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../config';
import type { Collection } from '../../domain';
import { createThemedStyles } from '../../hooks';
import { selectCollectionItems, useAppSelector } from '../../store';
import { CollectionActions } from './CollectionActions';
import { CollectionTotals } from './CollectionTotals';
import { useItemCountText } from './useItemCountText';

const THUMBNAIL_SIZE = 56;

export const CollectionCard = memo(({ collection }: { collection: Collection }) => {
  const styles = useStyles();
  const navigation = useNavigation();
  const collectionId = collection.id;
  const newestItem = useAppSelector(state => selectCollectionItems(state, collectionId)[0]);
  const itemCountText = useItemCountText(collectionId);

  return (
    <Card isFlush>
      <Touchable
        onPress={() => navigation.navigate('CollectionDetail', { collectionId })}
        style={styles.content}
      >
        <View style={styles.summary}>
          {newestItem ? (
            <ItemPhoto item={newestItem} style={styles.thumbnail} />
          ) : (
            <View style={styles.thumbnail}>
              <Icon source={LayersIcon} color="brand" />
            </View>
          )}
          <View style={styles.text}>
            <AppText variant="bodyStrong">{collection.name}</AppText>
            <AppText variant="bodySmall" color="inkMuted">
              {itemCountText}
            </AppText>
          </View>
          <Icon source={ChevronRightIcon} size={20} color="inkMuted" />
        </View>
        <Divider />
        <View style={styles.totals}>
          <CollectionTotals collectionId={collectionId} background="card" />
        </View>
      </Touchable>
      {/* Overlaid instead of nested, because screen readers skip a button inside a button. */}
      <View style={styles.actions}>
        <CollectionActions collection={collection} />
      </View>
    </Card>
  );
});

const useStyles = createThemedStyles(colors => ({
  content: { gap: 12, padding: 12 },
  summary: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
    backgroundColor: colors.brandSoft,
  },
  text: { flex: 1 },
  totals: { marginRight: 2 * MIN_TOUCH_SIZE },
  actions: { position: 'absolute', right: SPACING.xs, bottom: 10, flexDirection: 'row' },
}));

import type { Prices } from '@tagworth/contract';
import { View } from 'react-native';
import { RADII } from '../../config';
import { createThemedStyles } from '../../hooks';

/** The positions of the lowest and the highest price on the track, in percent. */
const START_PERCENT = 14;
const END_PERCENT = 88;
const MARKER_SIZE = 16;

type MarkedPrice = 'quickSale' | 'listPrice';

/** A circle for the quick-sale price and a diamond for the list price. */
export const PriceMarker = ({ price, size }: { price: MarkedPrice; size: number }) => {
  const styles = useStyles();
  return <View style={[styles.marker, styles[price], { width: size, height: size }]} />;
};

/** Draws the resale range on a track. It is decorative: the same prices follow as text. */
export const PriceBar = ({ prices }: { prices: Prices }) => {
  const styles = useStyles();
  const span = prices.listPrice - prices.resaleLow;
  const getPercent = (price: number) => {
    const fraction = span > 0 ? (price - prices.resaleLow) / span : 1;
    return START_PERCENT + fraction * (END_PERCENT - START_PERCENT);
  };

  return (
    <View aria-hidden style={styles.container}>
      <View style={styles.track}>
        <View
          style={[styles.range, { width: `${getPercent(prices.resaleHigh) - START_PERCENT}%` }]}
        />
      </View>
      {(['quickSale', 'listPrice'] as const).map(price => (
        <View key={price} style={[styles.markerAnchor, { left: `${getPercent(prices[price])}%` }]}>
          <PriceMarker price={price} size={MARKER_SIZE} />
        </View>
      ))}
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  container: { height: MARKER_SIZE, justifyContent: 'center' },
  track: { borderRadius: RADII.pill, backgroundColor: colors.heroWell },
  range: {
    height: 8,
    marginLeft: `${START_PERCENT}%`,
    borderRadius: RADII.pill,
    backgroundColor: colors.accent,
  },
  markerAnchor: { position: 'absolute', marginLeft: -MARKER_SIZE / 2 },
  marker: { borderWidth: 2, borderColor: colors.hero, backgroundColor: colors.onHero },
  quickSale: { borderRadius: RADII.pill },
  listPrice: { borderRadius: 3, transform: [{ rotate: '45deg' }, { scale: 0.9 }] },
}));

import type { Prices, Valuation } from '@tagworth/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACING } from '../../config';
import { useMoney, useResaleRangeLabel } from '../../hooks';
import { AppText, HeroCard } from '../common';
import { PriceBar, PriceMarker } from './PriceBar';

/** The average width of a character of a price in the `display` variant. */
const DISPLAY_CHARACTER_WIDTH = 18;
/** The screen's gutter and the card's padding, on both sides. */
const HORIZONTAL_INSET = 4 * SPACING.md;

interface PriceSummaryProps {
  valuation: Prices & Pick<Valuation, 'cautions' | 'quantity'>;
}

/** The four prices in the display currency, followed by the disclaimer. */
export const PriceSummary = ({ valuation }: PriceSummaryProps) => {
  const { t } = useTranslation(['common', 'item']);
  const { formatResaleRange, formatUsd } = useMoney();
  const rangeLabel = useResaleRangeLabel(valuation);
  const rangeText = formatResaleRange(valuation);
  const { width, fontScale } = useWindowDimensions();
  const fitsDisplayVariant =
    rangeText.length * DISPLAY_CHARACTER_WIDTH * fontScale <= width - HORIZONTAL_INSET;

  return (
    <View style={styles.container}>
      <HeroCard>
        <View accessible>
          <AppText variant="label" color="onHero">
            {rangeLabel}
          </AppText>
          <AppText
            testID="resale-range"
            variant={fitsDisplayVariant ? 'display' : 'title'}
            color="accent"
          >
            {rangeText}
          </AppText>
          <AppText variant="caption" color="onHeroMuted">
            {t('item:prices.rangeExplanation')}
          </AppText>
        </View>
        <PriceBar prices={valuation} />
        <View style={styles.prices}>
          {(['quickSale', 'listPrice', 'newPrice'] as const).map(price => {
            const usdAmount = valuation[price];
            return (
              <View key={price} accessible style={styles.price}>
                <View style={styles.priceLabel}>
                  {price !== 'newPrice' && <PriceMarker price={price} size={12} />}
                  <AppText variant="caption" color="onHeroMuted">
                    {t(`prices.${price}`)}
                  </AppText>
                </View>
                <AppText testID={`price-${price}`} variant="bodyStrong" color="onHero" isTabular>
                  {usdAmount === null ? t('item:prices.unknown') : formatUsd(usdAmount)}
                </AppText>
              </View>
            );
          })}
        </View>
      </HeroCard>
      <AppText variant="caption" color="inkMuted" align="center">
        {t('disclaimer')}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
  prices: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  price: { flexGrow: 1 },
  priceLabel: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});

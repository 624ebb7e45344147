import type { Prices, Valuation } from '@tagworth/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../config';
import { useMoney } from '../../hooks';
import { AppText, HeroCard } from '../common';
import { PriceBar, PriceMarker } from './PriceBar';

/** A longer range no longer fits one line of a small phone at the display size. */
const MAX_DISPLAY_RANGE_LENGTH = 17;

interface PriceSummaryProps {
  valuation: Prices & Pick<Valuation, 'cautions' | 'quantity'>;
}

/** The four prices in the display currency, followed by the disclaimer. */
export const PriceSummary = ({ valuation }: PriceSummaryProps) => {
  const { t } = useTranslation(['common', 'item']);
  const { formatResaleRange, formatUsd } = useMoney();
  const { cautions, quantity } = valuation;
  const rangeText = formatResaleRange(valuation);
  const rangeLabels = [
    t('prices.resaleRange'),
    quantity > 1 && t('item:prices.forAll', { quantity }),
    cautions.includes('often_faked') && t('item.ifGenuine'),
  ];

  return (
    <View style={styles.container}>
      <HeroCard>
        <View accessible>
          <AppText variant="label" color="onHero">
            {rangeLabels.filter(Boolean).join(' · ')}
          </AppText>
          <AppText
            testID="resale-range"
            variant={rangeText.length > MAX_DISPLAY_RANGE_LENGTH ? 'title' : 'display'}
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

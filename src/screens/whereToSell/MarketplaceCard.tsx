import { MARKETPLACE_NAMES, type MarketplaceRank } from '@tagworth/contract';
import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Badge, Card, Icon } from '../../components/common';
import { RADII, SPACING } from '../../config';
import { formatPercent } from '../../domain';
import { createThemedStyles, useLocale } from '../../hooks';
import { selectSellerProfile, useAppSelector } from '../../store';

interface MarketplaceCardProps {
  rank: MarketplaceRank;
  /** 1 for the best fit. */
  position: number;
  onPress(): void;
}

export const MarketplaceCard = ({ rank, position, onPress }: MarketplaceCardProps) => {
  const { t } = useTranslation('whereToSell');
  const styles = useStyles();
  const locale = useLocale();
  const { marketplace, fitScore, demand, tips } = rank;
  const isSellerMarketplace =
    useAppSelector(selectSellerProfile).marketplaces.includes(marketplace);
  const isBestFit = position === 1;
  const fitText = t('fit', { percent: formatPercent(fitScore, locale) });

  return (
    <Card onPress={onPress} style={styles.card}>
      <View style={styles.header}>
        <View style={[styles.position, isBestFit && styles.bestPosition]}>
          <AppText variant="bodyStrong" color={isBestFit ? 'onFill' : 'brand'} isTabular>
            {position}
          </AppText>
        </View>
        <View style={styles.summary}>
          <View style={styles.name}>
            <AppText variant="bodyStrong">{MARKETPLACE_NAMES[marketplace]}</AppText>
            <AppText variant="caption" color="inkMuted">
              {isSellerMarketplace ? `${fitText} · ${t('sellerMarketplace')}` : fitText}
            </AppText>
          </View>
          <Badge tone={demand} label={t(`demand.${demand}`)} />
        </View>
      </View>
      <View style={styles.body}>
        <View style={styles.tips}>
          {tips.map(tip => (
            <View key={tip} style={styles.tip}>
              <AppText aria-hidden variant="bodySmall" color="brand">
                •
              </AppText>
              <AppText variant="bodySmall" style={styles.tipText}>
                {tip}
              </AppText>
            </View>
          ))}
        </View>
        <Icon source={ChevronRightIcon} size={20} color="inkMuted" />
      </View>
    </Card>
  );
};

const useStyles = createThemedStyles(colors => ({
  card: { gap: SPACING.sm, padding: 12 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  position: {
    minWidth: 36,
    minHeight: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.brandSoft,
  },
  bestPosition: { backgroundColor: colors.brand },
  summary: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
  },
  name: { maxWidth: '100%' },
  body: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  tips: { flex: 1, gap: SPACING.xs },
  tip: { flexDirection: 'row', gap: SPACING.sm, paddingLeft: SPACING.xs },
  tipText: { flex: 1 },
}));

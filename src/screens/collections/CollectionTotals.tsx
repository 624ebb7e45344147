import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common';
import { SPACING } from '../../config';
import { useMoney } from '../../hooks';
import { selectCollectionTotals, selectIsLoadComplete, useAppSelector } from '../../store';

const TOTAL_KEYS = ['totalValue', 'soldTotal'] as const;

const TEXT_COLORS = {
  card: { label: 'inkMuted', totalValue: 'brand', soldTotal: 'ink' },
  hero: { label: 'onHeroMuted', totalValue: 'accent', soldTotal: 'onHero' },
} as const;

interface CollectionTotalsProps {
  collectionId: string;
  background: keyof typeof TEXT_COLORS;
}

export const CollectionTotals = ({ collectionId, background }: CollectionTotalsProps) => {
  const { t } = useTranslation('collections');
  const { formatAmount } = useMoney();
  const totals = useAppSelector(state => selectCollectionTotals(state, collectionId));
  // The totals are partial until older items have loaded.
  const isLoadComplete = useAppSelector(selectIsLoadComplete);
  const textColors = TEXT_COLORS[background];

  return (
    <View style={styles.totals}>
      {TOTAL_KEYS.map(key => (
        <View key={key} accessible style={styles.total}>
          <AppText variant="caption" color={textColors.label}>
            {t(`totals.${key}`)}
          </AppText>
          <AppText
            testID={`collection-${key}`}
            variant={background === 'hero' ? 'title' : 'bodyStrong'}
            color={textColors[key]}
            isTabular
          >
            {isLoadComplete ? formatAmount(totals[key]) : '…'}
          </AppText>
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  totals: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md, rowGap: SPACING.sm },
  total: { minWidth: '40%', maxWidth: '100%' },
});

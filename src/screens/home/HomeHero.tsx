import { useNavigation } from '@react-navigation/native';
import CrownIcon from 'lucide-react-native/icons/crown';
import ScanLineIcon from 'lucide-react-native/icons/scan-line';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Badge, Button, HeroCard, Touchable } from '../../components/common';
import { MIN_TOUCH_SIZE, SPACING } from '../../config';
import { useStartScan } from '../../hooks';
import { selectIsPro, selectScansLeft, useAppSelector } from '../../store';
import { GoalSummary } from './GoalSummary';

export const HomeHero = () => {
  const { t } = useTranslation(['home', 'common']);
  const navigation = useNavigation();
  const startScan = useStartScan();
  const isPro = useAppSelector(selectIsPro);
  const scansLeft = useAppSelector(selectScansLeft);

  return (
    <HeroCard>
      <GoalSummary />
      <Button
        variant="accent"
        icon={ScanLineIcon}
        label={t('common:actions.scanItem')}
        onPress={startScan}
        style={styles.scanButton}
      />
      <View style={styles.quotaRow}>
        <AppText variant="bodySmall" color="onHeroMuted" style={styles.quotaText}>
          {isPro ? t('quota.unlimited') : t('quota.scansLeft', { count: scansLeft })}
        </AppText>
        {isPro ? (
          <Badge tone="accent" icon={CrownIcon} label={t('quota.proBadge')} />
        ) : (
          <Touchable onPress={() => navigation.navigate('Paywall', {})} style={styles.upgrade}>
            <AppText variant="label" color="accent" align="right">
              {t('quota.upgrade')}
            </AppText>
          </Touchable>
        )}
      </View>
    </HeroCard>
  );
};

const styles = StyleSheet.create({
  scanButton: { minHeight: 56, marginTop: SPACING.xs },
  quotaRow: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginTop: -SPACING.sm,
    marginBottom: -10,
  },
  quotaText: { flex: 1 },
  upgrade: { maxWidth: '50%', justifyContent: 'center' },
});

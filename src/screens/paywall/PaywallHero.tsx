import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, BrandMark, HeroCard } from '../../components/common';

export const PaywallHero = () => {
  const { t } = useTranslation('paywall');
  return (
    <HeroCard>
      <View style={styles.headlineRow}>
        <BrandMark size={36} />
        <AppText role="heading" variant="title" color="accent" style={styles.headline}>
          {t('headline')}
        </AppText>
      </View>
      <AppText color="onHero">{t('message')}</AppText>
    </HeroCard>
  );
};

const styles = StyleSheet.create({
  headlineRow: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  headline: { flex: 1 },
});

import ImageIcon from 'lucide-react-native/icons/image';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, BrandMark, Header, HeroCard, Notice, Screen } from '../../components/common';
import { SPACING } from '../../config';
import { QuotaNotice } from './QuotaNotice';

interface PaywallLayoutProps {
  /** True when the paywall interrupted the valuation of a stored photo. */
  hasSavedPhoto: boolean;
  footer: ReactNode;
}

export const PaywallLayout = ({
  hasSavedPhoto,
  footer,
  children,
}: PropsWithChildren<PaywallLayoutProps>) => {
  const { t } = useTranslation('paywall');

  return (
    <Screen
      header={<Header leading="close" title={t('title')} />}
      footer={footer}
      contentStyle={styles.content}
    >
      <HeroCard>
        <View style={styles.hero}>
          <View style={styles.heroText}>
            <AppText role="heading" variant="title" color="accent">
              {t('headline')}
            </AppText>
            <AppText color="onHero">{t('message')}</AppText>
          </View>
          <BrandMark size={64} />
        </View>
      </HeroCard>
      <QuotaNotice />
      {hasSavedPhoto && <Notice tone="neutral" icon={ImageIcon} message={t('quota.draftSaved')} />}
      {children}
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { gap: 12, paddingTop: SPACING.sm },
  hero: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: SPACING.sm },
  heroText: { flex: 1, gap: SPACING.xs },
});

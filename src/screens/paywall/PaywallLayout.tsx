import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Header, Screen } from '../../components/common';
import { SPACING } from '../../config';

export const PaywallLayout = ({ footer, children }: PropsWithChildren<{ footer: ReactNode }>) => {
  const { t } = useTranslation('paywall');
  return (
    <Screen
      header={<Header leading="close" title={t('title')} />}
      footer={footer}
      contentStyle={styles.content}
    >
      {children}
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { gap: 12, paddingTop: SPACING.sm, paddingBottom: SPACING.md },
});

import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Button, LoadingState, Notice } from '../../components/common';
import { OptionCard } from '../../components/options';
import { SPACING } from '../../config';
import { useRestorePurchases } from '../../hooks';
import type { Billing, Plan } from '../../types/billing';
import { PaywallHero } from './PaywallHero';
import { PaywallLayout } from './PaywallLayout';
import { QuotaNotice } from './QuotaNotice';
import { usePurchase } from './usePurchase';

interface PurchaseViewProps {
  billing: Billing;
  hasSavedPhoto: boolean;
}

export const PurchaseView = ({ billing, hasSavedPhoto }: PurchaseViewProps) => {
  const { t } = useTranslation(['paywall', 'common']);
  const plansQuery = useQuery({ queryKey: ['plans'], queryFn: () => billing.getPlans() });
  const purchase = usePurchase(billing);
  const restore = useRestorePurchases(billing);
  const [selectedPlanId, setSelectedPlanId] = useState<string>();
  const plans = plansQuery.data ?? [];
  const selectedPlan = plans.find(plan => plan.id === selectedPlanId) ?? plans[0];
  const isBusy = purchase.isPending || restore.isPending;

  const formatPlanPrice = ({ period, displayPrice }: Plan) =>
    t(`plans.prices.${period}`, { price: displayPrice });

  const footer = selectedPlan && (
    <>
      {purchase.isError && <Notice tone="low" message={t('purchase.failed')} />}
      <Button
        label={t('purchase.action', { price: formatPlanPrice(selectedPlan) })}
        isLoading={purchase.isPending}
        isDisabled={isBusy}
        onPress={() => purchase.mutate(selectedPlan)}
      />
    </>
  );

  return (
    <PaywallLayout footer={footer}>
      <PaywallHero />
      <QuotaNotice hasSavedPhoto={hasSavedPhoto} />
      {!selectedPlan && plansQuery.isFetching && <LoadingState message={t('plans.loading')} />}
      {!selectedPlan && !plansQuery.isFetching && (
        <Notice
          tone="low"
          title={t('plans.failedTitle')}
          message={t('plans.failedMessage')}
          action={{ label: t('common:actions.retry'), onPress: plansQuery.refetch }}
        />
      )}
      {selectedPlan && (
        <>
          <View role="radiogroup" aria-label={t('plans.title')} style={styles.plans}>
            {plans.map(plan => (
              <OptionCard
                key={plan.id}
                role="radio"
                title={t(`plans.names.${plan.period}`)}
                description={formatPlanPrice(plan)}
                isSelected={plan === selectedPlan}
                isDisabled={isBusy}
                onPress={() => setSelectedPlanId(plan.id)}
              />
            ))}
          </View>
          <AppText variant="caption" color="inkMuted" align="center">
            {t('plans.renewal')}
          </AppText>
        </>
      )}
      <Button
        variant="text"
        label={t('restore.action')}
        isLoading={restore.isPending}
        isDisabled={isBusy}
        onPress={restore.mutate}
      />
    </PaywallLayout>
  );
};

const styles = StyleSheet.create({
  plans: { gap: SPACING.sm },
});

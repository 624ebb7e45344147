import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useSnackbar } from '../../hooks';
import { entitlementChanged, useAppDispatch } from '../../store';
import type { Billing, Plan, PurchaseResult } from '../../types/billing';

/** Stores the purchased entitlement, even when the paywall was closed during the purchase. */
export function usePurchase(billing: Billing): UseMutationResult<PurchaseResult, Error, Plan> {
  const { t } = useTranslation('paywall');
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();

  return useMutation({
    mutationFn: plan => billing.purchase(plan.id),
    onSuccess(result) {
      if (result.status === 'purchased') {
        dispatch(entitlementChanged(result.entitlement));
        showSnackbar({ tone: 'success', message: t('purchase.done') });
      }
    },
  });
}

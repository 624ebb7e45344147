import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { isEntitlementActive } from '../domain';
import { entitlementChanged, useAppDispatch } from '../store';
import type { Billing, Entitlement } from '../types/billing';
import { useSnackbar } from './useSnackbar';

/** Stores a restored entitlement, and reports every outcome in a snackbar. */
export function useRestorePurchases(
  billing: Billing,
): UseMutationResult<Entitlement | null, Error, void> {
  const { t } = useTranslation('paywall');
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();

  return useMutation({
    mutationFn: () => billing.restore(),
    onSuccess(entitlement) {
      if (isEntitlementActive(entitlement, new Date())) {
        dispatch(entitlementChanged(entitlement));
        showSnackbar({ tone: 'success', message: t('restore.done') });
      } else {
        showSnackbar({ message: t('restore.notFound') });
      }
    },
    onError: () => showSnackbar({ tone: 'error', message: t('restore.failed') }),
  });
}

import { focusManager, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { QUOTA_QUERY_KEY } from '../config';
import { useServices } from '../hooks';
import {
  entitlementChanged,
  networkChanged,
  quotaReceived,
  rateTableReceived,
  selectConnectivity,
  selectEntitlement,
  selectIsOnline,
  selectPendingDeletions,
  useAppDispatch,
  useAppSelector,
  useAppStore,
} from '../store';

const HEALTH_POLL_INTERVAL_MS = 5_000;
const DELETION_RETRY_INTERVAL_MS = 30_000;
const RATES_STALE_TIME_MS = 60 * 60 * 1000;
/** `setTimeout` fires immediately for a delay that overflows 32 bits. */
const MAX_TIMER_DELAY_MS = 2 ** 31 - 1;

function useConnectivitySync(): void {
  const { api, device } = useServices();
  const dispatch = useAppDispatch();
  const connectivity = useAppSelector(selectConnectivity);

  useEffect(
    () => device.network.addListener(isConnected => dispatch(networkChanged(isConnected))),
    [device, dispatch],
  );

  useQuery({
    queryKey: ['health'],
    queryFn: () => api.checkHealth().then(() => null),
    enabled: connectivity === 'unreachable',
    refetchInterval: HEALTH_POLL_INTERVAL_MS,
    // Prevents a request loop when the health check succeeds while other calls keep failing.
    staleTime: HEALTH_POLL_INTERVAL_MS,
  });
}

function useServerSync(): void {
  const { api } = useServices();
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const [nextDeletion] = useAppSelector(selectPendingDeletions);

  useQuery({
    queryKey: QUOTA_QUERY_KEY,
    queryFn: async () => dispatch(quotaReceived(await api.getQuota())),
    enabled: isOnline,
  });
  useQuery({
    queryKey: ['rates'],
    queryFn: async () => dispatch(rateTableReceived(await api.getRates())),
    enabled: isOnline,
    staleTime: RATES_STALE_TIME_MS,
  });
  useQuery({
    queryKey: ['deletions', nextDeletion?.id],
    queryFn: () => api.sendPendingDeletions().then(() => null),
    enabled: isOnline && nextDeletion !== undefined,
    refetchInterval: DELETION_RETRY_INTERVAL_MS,
  });
}

function useEntitlementSync(): void {
  const { billing } = useServices();
  const store = useAppStore();
  const expiresAt = useAppSelector(selectEntitlement)?.expiresAt;

  const { refetch } = useQuery({
    queryKey: ['entitlement'],
    async queryFn() {
      const previousEntitlement = selectEntitlement(store.getState());
      const entitlement = (await billing?.getEntitlement()) ?? null;
      // Closing the store's payment sheet triggers this query; a purchase that completed meanwhile is newer.
      if (selectEntitlement(store.getState()) === previousEntitlement) {
        store.dispatch(entitlementChanged(entitlement));
      }
      return entitlement;
    },
  });

  // At expiry the subscription has either renewed or ended.
  useEffect(() => {
    if (!expiresAt) {
      return undefined;
    }
    const delayMs = Math.min(Date.parse(expiresAt) - Date.now() + 1, MAX_TIMER_DELAY_MS);
    const timer = setTimeout(() => refetch(), delayMs);
    return () => clearTimeout(timer);
  }, [expiresAt, refetch]);
}

/** Keeps connectivity, quota, rates and the entitlement current, and sends queued deletions. */
export const BackgroundSync = () => {
  useConnectivitySync();
  useServerSync();
  useEntitlementSync();

  useEffect(() => {
    const subscription = AppState.addEventListener('change', status =>
      focusManager.setFocused(status === 'active'),
    );
    return () => subscription.remove();
  }, []);

  return null;
};

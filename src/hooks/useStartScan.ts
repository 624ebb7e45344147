import { useNavigation } from '@react-navigation/native';
import { selectCanScan, selectIsOnline, useAppStore } from '../store';

/** Returns a function that opens Scan, or the paywall when the quota is used up. */
export function useStartScan(): () => void {
  const navigation = useNavigation();
  const store = useAppStore();

  return () => {
    const state = store.getState();
    // Offline, Scan only saves a draft, which needs no quota.
    if (selectCanScan(state) || !selectIsOnline(state)) {
      navigation.navigate('Scan', {});
    } else {
      navigation.navigate('Paywall', { resumeScan: {} });
    }
  };
}

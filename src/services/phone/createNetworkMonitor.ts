import type NetInfo from '@react-native-community/netinfo';
import type { NetworkMonitor } from '../../types/device';

export function createNetworkMonitor(
  netInfo: Pick<typeof NetInfo, 'configure' | 'addEventListener'>,
  serverUrl: string,
): NetworkMonitor {
  // On iOS, NetInfo polls a Google URL unless it is given another one.
  netInfo.configure({
    reachabilityUrl: `${serverUrl.replace(/\/+$/, '')}/health`,
    reachabilityTest: async response => response.ok,
  });

  return {
    // `isInternetReachable` is unsuitable: Android sets it to false on a LAN that reaches the server.
    addListener: listener =>
      netInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}

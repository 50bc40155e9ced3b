import { addEventListener, configure } from '@react-native-community/netinfo';

import type { ConnectivityMonitor } from '@/providers/dependencies';

export function createConnectivityMonitor(apiBaseUrl: string): ConnectivityMonitor {
  // Only `isConnected` is read, so the reachability probe, which defaults to a third party, is off.
  configure({ reachabilityUrl: `${apiBaseUrl}/health`, reachabilityShouldRun: () => false });
  return {
    subscribe: (listener) => addEventListener((state) => listener(state.isConnected !== false)),
  };
}

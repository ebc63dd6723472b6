import NetInfo from '@react-native-community/netinfo';

import type { Connectivity } from '@/lib/services';

export function createConnectivity(baseUrl: string): Connectivity {
  // The default reachability address belongs to a third party.
  NetInfo.configure({
    // Android's own check also asks a third party, and reports no internet where that is blocked.
    useNativeReachability: false,
    reachabilityUrl: `${baseUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: (response) => Promise.resolve(response.ok),
  });

  let isOnline = true;
  const listeners = new Set<() => void>();
  NetInfo.addEventListener((state) => {
    // Null means that the state is not known yet.
    isOnline = state.isConnected !== false && state.isInternetReachable !== false;
    listeners.forEach((listener) => listener());
  });

  return {
    isOnline: () => isOnline,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

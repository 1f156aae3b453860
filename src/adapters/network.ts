import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import type { Network } from '../ports/network';

/** On Android this is also false behind a captive portal, where a POST would only use up retries. */
function isOnline({ isInternetReachable }: NetworkState): boolean {
  return isInternetReachable !== false;
}

export const network: Network = {
  // When the state cannot be read, the POST itself finds out.
  isOnline: () => getNetworkStateAsync().then(isOnline, () => true),
  subscribe(listener) {
    const subscription = addNetworkStateListener((state) => listener(isOnline(state)));
    return () => subscription.remove();
  },
};

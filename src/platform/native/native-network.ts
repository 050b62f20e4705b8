import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import type { Network } from '../network';

/** An unknown state counts as online, so that the request itself decides. */
function isOnline({ isInternetReachable }: NetworkState): boolean {
  return isInternetReachable !== false;
}

export const nativeNetwork: Network = {
  isOnline: async () => isOnline(await getNetworkStateAsync()),
  subscribe(listener) {
    const subscription = addNetworkStateListener((state) => listener(isOnline(state)));
    return () => subscription.remove();
  },
};

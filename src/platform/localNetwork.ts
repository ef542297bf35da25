import { addNetworkStateListener } from 'expo-network';

import type { LocalNetwork } from './Services';
import { isLocalNetworkAccessDenied } from './zeroconf';

export const localNetwork: LocalNetwork = {
  isAccessDenied: isLocalNetworkAccessDenied,
  subscribeToChanges(listener) {
    // The reported state describes the default route, not the LAN, so only the event is used.
    const subscription = addNetworkStateListener(() => listener());
    return () => subscription.remove();
  },
};

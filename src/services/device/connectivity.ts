import { addEventListener, configure, fetch as fetchState } from '@react-native-community/netinfo';

import type { Connectivity } from '../connectivity';

export function createDeviceConnectivity(): Connectivity {
  // By default netinfo polls a Google URL on iOS.
  configure({ reachabilityShouldRun: () => false });
  return {
    checkIsOffline: async () => (await fetchState()).isConnected === false,
    onChange: (listener) => addEventListener((state) => listener(state.isConnected === false)),
  };
}

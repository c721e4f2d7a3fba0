import NetInfo from '@react-native-community/netinfo';

import type { NetworkMonitor } from './network-monitor';

export function createDeviceNetworkMonitor(): NetworkMonitor {
  // By default NetInfo polls a Google server on iOS, from its first use onward.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    // isConnected is null while the state is unknown, which is no evidence of being offline.
    addConnectionListener: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}

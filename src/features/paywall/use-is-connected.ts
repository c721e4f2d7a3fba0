import { useEffect, useState } from 'react';

import { useRuntime } from '@/application/runtime/runtime';

/** Returns `true` until the network monitor reports otherwise. */
export function useIsConnected(): boolean {
  const { networkMonitor } = useRuntime();
  const [isConnected, setIsConnected] = useState(true);
  useEffect(() => networkMonitor.addConnectionListener(setIsConnected), [networkMonitor]);
  return isConnected;
}

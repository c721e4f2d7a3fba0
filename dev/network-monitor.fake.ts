import type { NetworkMonitor } from '@/infrastructure/platform/network-monitor';

export class FakeNetworkMonitor implements NetworkMonitor {
  private readonly listeners = new Set<(isConnected: boolean) => void>();

  constructor(private isConnected = true) {}

  setConnected(isConnected: boolean): void {
    this.isConnected = isConnected;
    for (const listener of this.listeners) listener(isConnected);
  }

  addConnectionListener(listener: (isConnected: boolean) => void): () => void {
    this.listeners.add(listener);
    listener(this.isConnected);
    return () => {
      this.listeners.delete(listener);
    };
  }
}

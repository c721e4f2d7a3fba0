export interface NetworkMonitor {
  /**
   * Calls `listener` with the current state as soon as it is known, and again on each change.
   * Returns a function that removes `listener`.
   */
  addConnectionListener(listener: (isConnected: boolean) => void): () => void;
}

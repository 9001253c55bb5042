export interface Connectivity {
  /**
   * Calls `listener` with the current network state and on every change.
   * Returns the function that unsubscribes.
   */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}

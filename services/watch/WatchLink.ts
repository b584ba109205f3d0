/** Carries JSON text between the phone and its watch. It may drop, repeat and reorder messages. */
export interface WatchLink {
  /** Sends a snapshot. A watch that is out of reach later receives the latest one. */
  publish(snapshotJson: string): void;
  /** Calls `listener` with each request from the watch. Returns the unsubscriber. */
  subscribe(listener: (requestJson: string) => void): () => void;
}

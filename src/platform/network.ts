/** Connectivity is a hint: a request can still fail or time out while the device is online. */
export interface Network {
  isOnline(): Promise<boolean>;
  /** Calls `listener` when connectivity changes. Returns the unsubscriber. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

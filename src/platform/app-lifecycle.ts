export interface AppLifecycle {
  /** Calls `listener` when the app enters or leaves the foreground. Returns the unsubscriber. */
  subscribe(listener: (isActive: boolean) => void): () => void;
}

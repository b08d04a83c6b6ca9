export interface AppVisibility {
  /** True while the app's Activity is in the foreground. */
  isOpen(): boolean;
  /** Returns a function that unsubscribes. */
  subscribe(listener: () => void): () => void;
}

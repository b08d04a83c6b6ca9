export interface PowerMonitor {
  /** True on a charger, also when the battery is full or held at a charge limit. */
  isPluggedIn(): Promise<boolean>;
  /** `listener` is not called while the app is in the background. */
  subscribe(listener: () => void): void;
}

export interface NetworkState {
  transport: 'wifi' | 'ethernet' | 'cellular' | 'other';
  /** True for a network that Android has validated; false behind a captive portal. */
  hasInternet: boolean;
  isMetered: boolean;
}

export interface NetworkMonitor {
  /** Reads the current state, never a cached one. */
  getState(): Promise<NetworkState>;
  /** A change of `isMetered` alone may not call `listener`. */
  subscribe(listener: () => void): void;
}

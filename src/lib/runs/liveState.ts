import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Progress } from '@/lib/backup/ProgressTracker';
import type { DeviceState } from '@/lib/schedule/conditions';

/** What the screens and the notification show beyond the stored run. Never persisted. */
export interface LiveState {
  isExecuting: boolean;
  /** Null unless a pass is working. */
  progress: Progress | null;
  /** The network and power at the last evaluation. */
  device: DeviceState | null;
}

export type LiveStore = StoreApi<LiveState>;

export function createLiveStore(): LiveStore {
  return createStore<LiveState>(() => ({ isExecuting: false, progress: null, device: null }));
}

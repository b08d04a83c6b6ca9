import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Progress } from '@/lib/backup/ProgressTracker';
import type { DeviceState } from '@/lib/schedule/conditions';
import { hasChanges } from '@/lib/storage/hasChanges';

/** What the screens and the notification show beyond the stored run. Never persisted. */
export interface LiveState {
  isExecuting: boolean;
  /** Null unless a pass is working. */
  progress: Progress | null;
  /** The network and power at the last evaluation. */
  device: DeviceState | null;
}

export type LiveStore = StoreApi<LiveState>;

/** Every request reads the device state, and only a change may re-render the screens. */
export function publishDevice(live: LiveStore, device: DeviceState): void {
  const previous = live.getState().device;
  const isSame =
    previous?.isPluggedIn === device.isPluggedIn && !hasChanges(previous.network, device.network);
  if (!isSame) live.setState({ device });
}

export function createLiveStore(): LiveStore {
  return createStore<LiveState>(() => ({ isExecuting: false, progress: null, device: null }));
}

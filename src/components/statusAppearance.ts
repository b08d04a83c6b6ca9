import type { Tone } from '@/constants/theme';
import type { StatusKind } from '@/lib/status/runStatus';

import type { IconName } from './ui/Icon';

export const STATUS_APPEARANCE: Record<StatusKind, { icon: IconName; tone: Tone }> = {
  empty: { icon: 'create-new-folder', tone: 'primary' },
  ready: { icon: 'cloud-queue', tone: 'primary' },
  running: { icon: 'cloud-upload', tone: 'primary' },
  continuing: { icon: 'hourglass-top', tone: 'primary' },
  completed: { icon: 'cloud-done', tone: 'success' },
  disabled: { icon: 'cloud-off', tone: 'neutral' },
  cancelled: { icon: 'stop', tone: 'neutral' },
  unplugged: { icon: 'power-off', tone: 'warning' },
  offline: { icon: 'signal-wifi-off', tone: 'warning' },
  cellular: { icon: 'wifi-off', tone: 'warning' },
  metered: { icon: 'wifi-off', tone: 'warning' },
  paused: { icon: 'pause', tone: 'warning' },
  partial: { icon: 'sync-problem', tone: 'warning' },
  unavailable: { icon: 'folder-off', tone: 'warning' },
  overdue: { icon: 'event-busy', tone: 'error' },
  signInRequired: { icon: 'no-accounts', tone: 'error' },
  driveFull: { icon: 'disc-full', tone: 'error' },
  failed: { icon: 'cloud-off', tone: 'error' },
};

import type { Clock } from '@/lib/services/Clock';
import { systemClock } from '@/lib/time/systemClock';

import { BackupNative } from '../../modules/backup-native';

export const clock: Clock = {
  ...systemClock,
  // Hermes caches the time zone for the life of the runtime, so `Date` misses a change of zone.
  getUtcOffsetMs: (timestamp) => BackupNative.getUtcOffsetMs(timestamp),
};

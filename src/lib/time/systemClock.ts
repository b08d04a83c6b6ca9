import type { Clock } from '@/lib/services/Clock';
import { MINUTE_MS } from '@/lib/units';

export const systemClock: Clock = {
  now: () => Date.now(),
  getUtcOffsetMs: (timestamp) => -new Date(timestamp).getTimezoneOffset() * MINUTE_MS,
  setTimer(delayMs, callback) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};

import type { Clock } from '@/lib/services/Clock';
import { DAY_MS } from '@/lib/units';

export type TimeZone = Pick<Clock, 'getUtcOffsetMs'>;

/** A wall time is the local date and time, encoded as the timestamp of that date and time in UTC. */
export function toWallTime(timestamp: number, timeZone: TimeZone): number {
  return timestamp + timeZone.getUtcOffsetMs(timestamp);
}

/** A repeated wall time maps to its first instant, and a skipped one to after the transition. */
export function toTimestamp(wallTime: number, timeZone: TimeZone): number {
  const beforeTransition = wallTime - timeZone.getUtcOffsetMs(wallTime - DAY_MS);
  const afterTransition = wallTime - timeZone.getUtcOffsetMs(wallTime + DAY_MS);
  const earlier = Math.min(beforeTransition, afterTransition);
  return toWallTime(earlier, timeZone) >= wallTime
    ? earlier
    : Math.max(beforeTransition, afterTransition);
}

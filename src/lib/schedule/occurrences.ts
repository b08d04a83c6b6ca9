import type { Settings } from '@/lib/storage/configSchemas';
import { DAY_MS, HOUR_MS } from '@/lib/units';

/** Occurrences are the wall times `phaseMs + n * periodMs`. */
export interface Recurrence {
  periodMs: number;
  phaseMs: number;
}

/** 1970-01-01, the origin of wall time, is a Thursday. */
const EPOCH_WEEKDAY = 4;

/** Null when the schedule is off. */
export function getRecurrence(settings: Settings): Recurrence | null {
  const hourMs = settings.preferredHour * HOUR_MS;
  switch (settings.schedule) {
    case 'off':
      return null;
    case 'h12':
      return { periodMs: 12 * HOUR_MS, phaseMs: settings.intervalStartWallTime };
    case 'daily':
      return { periodMs: DAY_MS, phaseMs: hourMs };
    case 'weekly':
      return {
        periodMs: 7 * DAY_MS,
        phaseMs: (settings.weekday - EPOCH_WEEKDAY) * DAY_MS + hourMs,
      };
  }
}

/** The last occurrence at or before `wallTime`. */
export function getLatestOccurrence({ periodMs, phaseMs }: Recurrence, wallTime: number): number {
  return phaseMs + Math.floor((wallTime - phaseMs) / periodMs) * periodMs;
}

/** The first occurrence after `wallTime`. */
export function getNextOccurrence(recurrence: Recurrence, wallTime: number): number {
  return getLatestOccurrence(recurrence, wallTime) + recurrence.periodMs;
}

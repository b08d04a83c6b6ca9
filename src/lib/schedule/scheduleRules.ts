import type { FinishedRun, ScheduleState } from '@/lib/storage/runSchemas';
import { hasElapsed } from '@/lib/time/hasElapsed';
import { type TimeZone, toTimestamp, toWallTime } from '@/lib/time/wallTime';
import { DAY_MS, HOUR_MS } from '@/lib/units';

import { getLatestOccurrence, getNextOccurrence, type Recurrence } from './occurrences';

const UNREACHABLE_RETRY_INTERVAL_MS = HOUR_MS;
const OVERDUE_PERIOD_COUNT = 2;

/**
 * The changes that bring `state` in line with the settings and the clock. `recurrence` is null while
 * no scheduled run can exist. A new or edited schedule takes effect at its next occurrence.
 */
export function syncScheduleState(
  state: ScheduleState,
  recurrence: Recurrence | null,
  now: number,
  wallNow: number,
): Partial<ScheduleState> {
  const { activation, handledWallTime, lastFullRunAt } = state;
  if (!recurrence) return { activation: null, pending: null, isOverdueNotified: false };
  if (activation?.periodMs !== recurrence.periodMs) {
    return { activation: { ...recurrence, activatedAt: now }, handledWallTime: wallNow };
  }
  if (activation.phaseMs !== recurrence.phaseMs) {
    return { activation: { ...activation, ...recurrence }, handledWallTime: wallNow };
  }

  // Times from before the clock was set backwards would stall the schedule and the overdue warning.
  // A smaller step back, as at the end of daylight saving, must not repeat an occurrence.
  const toleranceMs = Math.min(recurrence.periodMs, DAY_MS);
  return {
    handledWallTime: handledWallTime - wallNow > toleranceMs ? wallNow : handledWallTime,
    activation: activation.activatedAt > now ? { ...activation, activatedAt: now } : activation,
    lastFullRunAt: lastFullRunAt === null ? null : Math.min(lastFullRunAt, now),
  };
}

/** Any number of missed occurrences counts as one. */
export function isOccurrenceDue(
  { activation, handledWallTime }: ScheduleState,
  wallNow: number,
): boolean {
  return activation !== null && getLatestOccurrence(activation, wallNow) > handledWallTime;
}

/** A due occurrence starts a run that may wait. A pending one starts only a run that can work. */
export function shouldStartRun(
  state: ScheduleState,
  areConditionsMet: boolean,
  now: number,
  wallNow: number,
): boolean {
  const { pending } = state;
  if (!pending) return isOccurrenceDue(state, wallNow);
  const isTooEarly =
    pending.endReason === 'driveUnreachable' &&
    !hasElapsed(pending.endedAt, UNREACHABLE_RETRY_INTERVAL_MS, now);
  return areConditionsMet && !isTooEarly;
}

/** The changes to the schedule state when `run` ends. */
export function applyRunEnd({ trigger, endReason, endedAt }: FinishedRun): Partial<ScheduleState> {
  if (endReason === 'processedAll') {
    return { pending: null, lastFullRunAt: endedAt, isOverdueNotified: false };
  }
  if (trigger === 'manual') return {};
  const isRepeated =
    endReason === 'waitTimeout' ||
    endReason === 'driveUnreachable' ||
    endReason === 'signInRequired';
  return { pending: isRepeated ? { endReason, endedAt } : null };
}

/** The time without a full run, or null unless the backup is overdue. */
export function getOverdueDurationMs(
  { activation, lastFullRunAt }: ScheduleState,
  now: number,
): number | null {
  if (!activation) return null;
  const durationMs = now - Math.max(activation.activatedAt, lastFullRunAt ?? 0);
  return durationMs >= OVERDUE_PERIOD_COUNT * activation.periodMs ? durationMs : null;
}

/** The timestamp of the next occurrence, or null while no scheduled run can exist. */
export function getNextRunTime(
  state: ScheduleState,
  now: number,
  timeZone: TimeZone,
): number | null {
  if (!state.activation) return null;
  const afterWallTime = Math.max(toWallTime(now, timeZone), state.handledWallTime);
  return toTimestamp(getNextOccurrence(state.activation, afterWallTime), timeZone);
}

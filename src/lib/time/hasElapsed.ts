/**
 * Tells whether `now` is at least `durationMs` away from `startedAt`. The distance counts in both
 * directions, so a clock set backwards can at most double a timeout.
 */
export function hasElapsed(startedAt: number, durationMs: number, now: number): boolean {
  return Math.abs(now - startedAt) >= durationMs;
}

import type { CancelTimer, Clock } from '@/lib/services/Clock';

export function startInterval(clock: Clock, intervalMs: number, callback: () => void): CancelTimer {
  let cancelTimer = clock.setTimer(intervalMs, function handleTimer() {
    cancelTimer = clock.setTimer(intervalMs, handleTimer);
    callback();
  });
  return () => cancelTimer();
}

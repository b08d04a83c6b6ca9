import type { Clock } from '@/lib/services/Clock';

/** Resolves after `delayMs`, or rejects with `signal.reason` as soon as `signal` aborts. */
export function sleep(clock: Clock, delayMs: number, signal?: AbortSignal): Promise<void> {
  return new Promise((resolve, reject) => {
    signal?.throwIfAborted();
    const cancelTimer = clock.setTimer(delayMs, () => {
      signal?.removeEventListener('abort', handleAbort);
      resolve();
    });
    const handleAbort = (): void => {
      cancelTimer();
      reject(signal?.reason);
    };
    signal?.addEventListener('abort', handleAbort);
  });
}

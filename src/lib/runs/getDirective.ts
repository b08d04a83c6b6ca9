import type { ActiveRun } from '@/lib/storage/runSchemas';
import { HOUR_MS, MINUTE_MS } from '@/lib/units';

export type ExecutionKind = 'foreground' | 'background';

/** Android gives a `dataSync` service 6 hours a day, and a worker about 10 minutes. */
export const DEADLINES = {
  foreground: { stopAfterMs: 5.5 * HOUR_MS, abortAfterMs: 5.5 * HOUR_MS + MINUTE_MS },
  background: { stopAfterMs: 8 * MINUTE_MS, abortAfterMs: 9 * MINUTE_MS },
};

export interface Directive {
  /** `stop` lets the requests in flight finish; `abort` does not. */
  work: 'run' | 'stop' | 'abort';
  /** Whether the execution ends once its work has stopped. */
  shouldEnd: boolean;
  isPastDeadline: boolean;
}

/** What an execution of `run` must do. `isNetworkAllowed` also counts behind another wait reason. */
export function getDirective(
  run: Pick<ActiveRun, 'waitReason' | 'isCancelRequested'>,
  isNetworkAllowed: boolean,
  kind: ExecutionKind,
  elapsedMs: number,
): Directive {
  const { stopAfterMs, abortAfterMs } = DEADLINES[kind];
  const isPastDeadline = elapsedMs >= stopAfterMs;
  const isWaiting = run.waitReason !== null;
  const shouldEnd =
    isPastDeadline || run.waitReason === 'unplugged' || (isWaiting && kind === 'background');

  if (!isNetworkAllowed || elapsedMs >= abortAfterMs) {
    return { work: 'abort', shouldEnd, isPastDeadline };
  }
  const mustStop = isPastDeadline || isWaiting || run.isCancelRequested;
  return { work: mustStop ? 'stop' : 'run', shouldEnd, isPastDeadline };
}

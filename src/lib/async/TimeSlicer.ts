import type { Clock } from '@/lib/services/Clock';
import { hasElapsed } from '@/lib/time/hasElapsed';

import { sleep } from './sleep';

const SLICE_MS = 12;

/** Splits long synchronous work, because the screens share the JavaScript thread with it. */
export class TimeSlicer {
  private sliceStartedAt: number;
  private pendingYield: Promise<void> | null = null;

  constructor(
    private readonly clock: Clock,
    private readonly signal: AbortSignal,
  ) {
    this.sliceStartedAt = clock.now();
  }

  isYieldDue(): boolean {
    return hasElapsed(this.sliceStartedAt, SLICE_MS, this.clock.now());
  }

  /** Concurrent callers share one timer. With a timer each, their slices would run back to back. */
  yieldToEventLoop(): Promise<void> {
    this.pendingYield ??= sleep(this.clock, 0, this.signal).then(() => {
      this.pendingYield = null;
      this.sliceStartedAt = this.clock.now();
    });
    return this.pendingYield;
  }

  async forEach<T>(items: readonly T[], callback: (item: T) => void): Promise<void> {
    for (const item of items) {
      if (this.isYieldDue()) await this.yieldToEventLoop();
      this.signal.throwIfAborted();
      callback(item);
    }
  }
}

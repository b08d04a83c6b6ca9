import type { Clock } from '@/lib/services/Clock';
import { hasElapsed } from '@/lib/time/hasElapsed';

import { sleep } from './sleep';

const SLICE_MS = 12;

/** Splits long synchronous work, because the screens share the JavaScript thread with it. */
export class TimeSlicer {
  private sliceStartedAt: number;

  constructor(
    private readonly clock: Clock,
    private readonly signal: AbortSignal,
  ) {
    this.sliceStartedAt = clock.now();
  }

  isYieldDue(): boolean {
    return hasElapsed(this.sliceStartedAt, SLICE_MS, this.clock.now());
  }

  async yieldToEventLoop(): Promise<void> {
    await sleep(this.clock, 0, this.signal);
    this.sliceStartedAt = this.clock.now();
  }

  async forEach<T>(items: readonly T[], callback: (item: T) => void): Promise<void> {
    for (const item of items) {
      if (this.isYieldDue()) await this.yieldToEventLoop();
      this.signal.throwIfAborted();
      callback(item);
    }
  }
}

import type { CancelTimer, Clock } from '@/lib/services/Clock';

/** Merges requests into one call of `callback`, `intervalMs` after the first of them. */
export class Throttle {
  private cancelTimer: CancelTimer | null = null;

  constructor(
    private readonly clock: Clock,
    private readonly intervalMs: number,
    private readonly callback: () => void,
  ) {}

  request(): void {
    this.cancelTimer ??= this.clock.setTimer(this.intervalMs, () => {
      this.cancelTimer = null;
      this.callback();
    });
  }

  cancel(): void {
    this.cancelTimer?.();
    this.cancelTimer = null;
  }
}

import type { Clock } from '@/lib/services/Clock';
import { hasElapsed } from '@/lib/time/hasElapsed';
import { SECOND_MS } from '@/lib/units';

const WINDOW_MS = 20 * SECOND_MS;

/** Averages over a sliding window, because `fetch` reports bytes only when a request ends. */
export class SpeedMeter {
  private readonly samples: { at: number; totalBytes: number }[] = [];
  private totalBytes = 0;

  constructor(private readonly clock: Clock) {}

  addBytes(byteCount: number): void {
    const now = this.clock.now();
    this.totalBytes += byteCount;
    this.samples.push({ at: now, totalBytes: this.totalBytes });
    // The window keeps one sample from before its start.
    while (this.samples[1] && hasElapsed(this.samples[1].at, WINDOW_MS, now)) this.samples.shift();
  }

  /** Null until a second of data exists. */
  getBytesPerSecond(): number | null {
    const first = this.samples[0];
    const last = this.samples[this.samples.length - 1];
    if (!first || !last || last.at - first.at < SECOND_MS) return null;
    return ((last.totalBytes - first.totalBytes) * SECOND_MS) / (last.at - first.at);
  }
}

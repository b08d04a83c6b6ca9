import type { CancelTimer, Clock } from '@/lib/services/Clock';
import { DAY_MS } from '@/lib/units';

interface Timer {
  dueAt: number;
  callback: () => void;
}

/** Virtual time. Timers follow `elapsedMs`, which, unlike `now()`, the user cannot set. */
export class FakeClock implements Clock {
  elapsedMs = 0;
  /** Called after each timer, once the promises that it resolved have settled. */
  onSettled = (): void => {};
  private readonly offsetsByQuarterHour = new Map<number, number>();
  private origin: number;
  private timers: Timer[] = [];
  private formatter: Intl.DateTimeFormat | null = null;

  /** The default is Monday, 11 January 2027, at noon UTC. */
  constructor(startTime = Date.parse('2027-01-11T12:00:00Z')) {
    this.origin = startTime;
  }

  now(): number {
    return this.origin + this.elapsedMs;
  }

  setTime(timestamp: number): void {
    this.origin = timestamp - this.elapsedMs;
  }

  /** `timeZone` is an IANA name. The zone is UTC until this is called. */
  setTimeZone(timeZone: string): void {
    this.formatter = new Intl.DateTimeFormat('en-US', { timeZone, timeZoneName: 'longOffset' });
    this.offsetsByQuarterHour.clear();
  }

  getUtcOffsetMs(timestamp: number): number {
    if (!this.formatter) return 0;
    const key = Math.floor(timestamp / 900_000);
    const offsetMs =
      this.offsetsByQuarterHour.get(key) ?? parseOffset(this.formatter.format(timestamp));
    this.offsetsByQuarterHour.set(key, offsetMs);
    return offsetMs;
  }

  setTimer(delayMs: number, callback: () => void): CancelTimer {
    const timer = { dueAt: this.elapsedMs + Math.ceil(delayMs), callback };
    const index = this.timers.findIndex((other) => other.dueAt > timer.dueAt);
    this.timers.splice(index === -1 ? this.timers.length : index, 0, timer);
    return () => {
      this.timers = this.timers.filter((other) => other !== timer);
    };
  }

  /** Runs the timers of the next `durationMs`, letting promises settle after each. */
  async advance(durationMs: number): Promise<void> {
    const endAt = this.elapsedMs + durationMs;
    await flushPromises();
    while (await this.runNextTimer(endAt));
    this.elapsedMs = Math.max(this.elapsedMs, endAt);
  }

  /** Runs timers until `isDone` holds. Throws after `timeoutMs` of virtual time. */
  async advanceUntil(isDone: () => boolean, timeoutMs = DAY_MS): Promise<void> {
    const endAt = this.elapsedMs + timeoutMs;
    await flushPromises();
    while (!isDone()) {
      if (!(await this.runNextTimer(endAt))) {
        throw new Error(`Condition not met within ${timeoutMs} ms`);
      }
    }
  }

  /** Runs timers until `promise` settles. */
  async resolve<T>(promise: Promise<T>): Promise<T> {
    let isSettled = false;
    const markSettled = () => (isSettled = true);
    promise.then(markSettled, markSettled);
    await this.advanceUntil(() => isSettled);
    return promise;
  }

  private async runNextTimer(endAt: number): Promise<boolean> {
    const timer = this.timers[0];
    if (!timer || timer.dueAt > endAt) return false;
    this.timers.shift();
    this.elapsedMs = Math.max(this.elapsedMs, timer.dueAt);
    timer.callback();
    await flushPromises();
    this.onSettled();
    return true;
  }
}

function flushPromises(): Promise<void> {
  return new Promise((resolve) => setImmediate(resolve));
}

function parseOffset(formattedDate: string): number {
  const [, sign, hours = '0', minutes = '0'] = /GMT([+-])(\d\d):(\d\d)/.exec(formattedDate) ?? [];
  return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes)) * 60_000;
}

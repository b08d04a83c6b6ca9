import type { Clock } from '@/lib/services/Clock';
import type { NotificationEvent } from '@/lib/services/Notifier';

import type { FakeClock } from './FakeClock';

/** One JavaScript runtime. Nothing is delivered to it while it is frozen or after it is killed. */
export class FakeProcess {
  isAlive = true;
  isFrozen = false;
  hasActivity = false;
  readonly clock: Clock;
  readonly listeners = {
    network: new Set<() => void>(),
    power: new Set<() => void>(),
    visibility: new Set<() => void>(),
    serviceTimeout: new Set<() => void>(),
  };
  backgroundTask: (() => Promise<void>) | null = null;
  notificationListener: ((event: NotificationEvent) => Promise<void>) | null = null;
  pendingTaskCount = 0;
  /** `elapsedMs` at the last background task that arrived with no other pending. */
  firstTaskStartedAt = 0;
  private deferredCallbacks: (() => void)[] = [];

  /** Android runs JavaScript timers only while `areTimersRunning` holds. */
  constructor(clock: FakeClock, areTimersRunning: () => boolean) {
    this.clock = {
      now: () => clock.now(),
      getUtcOffsetMs: (timestamp) => clock.getUtcOffsetMs(timestamp),
      setTimer: (delayMs, callback) => {
        let isCancelled = false;
        const fire = () => {
          if (isCancelled) return;
          if (areTimersRunning()) callback();
          else this.deferredCallbacks.push(fire);
        };
        const cancelTimer = clock.setTimer(delayMs, () => this.deliver(fire));
        return () => {
          isCancelled = true;
          cancelTimer();
        };
      },
    };
  }

  deliver(callback: () => void): void {
    if (!this.isAlive) return;
    if (this.isFrozen) this.deferredCallbacks.push(callback);
    else callback();
  }

  emit(eventName: keyof FakeProcess['listeners']): void {
    for (const listener of this.listeners[eventName]) this.deliver(listener);
  }

  /** Unfreezes the process and runs what was deferred. */
  resume(): void {
    this.isFrozen = false;
    for (const callback of this.deferredCallbacks.splice(0)) this.deliver(callback);
  }
}

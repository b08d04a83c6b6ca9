import type { ForegroundService } from '@/lib/services/ForegroundService';
import type {
  AttentionContent,
  NotificationTarget,
  Notifier,
  ProgressContent,
} from '@/lib/services/Notifier';

import type { FakeClock } from './FakeClock';
import type { FakeProcess } from './FakeProcess';

export interface NotificationEnvironment {
  isPermitted(): boolean;
  isAppOpen(): boolean;
}

/** Android's notification drawer, foreground service and wake lock. */
export class FakeNotifications {
  progress: ProgressContent | null = null;
  attention: AttentionContent | null = null;
  attentionCount = 0;
  /** The time since the previous post, for each update of a visible progress notification. */
  readonly updateIntervalsMs: number[] = [];
  isServiceRunning = false;
  isServiceRefused = false;
  isWakeLockHeld = false;
  launchTarget: NotificationTarget | null = null;
  private postedAt = 0;
  private cancelExpiry = () => {};

  constructor(
    private readonly clock: FakeClock,
    private readonly environment: NotificationEnvironment,
  ) {}

  /** A notification without the service outlives the process until it expires. */
  stopService(): void {
    if (this.isServiceRunning) this.progress = null;
    this.isServiceRunning = false;
  }

  createNotifier(process: FakeProcess): Notifier {
    return {
      showProgress: async (content, timeoutMs) => {
        this.post(content);
        this.cancelExpiry = this.clock.setTimer(timeoutMs, () => (this.progress = null));
      },
      hideProgress: async () => {
        if (!this.isServiceRunning) this.progress = null;
      },
      showAttention: async (content) => {
        if (!this.environment.isPermitted()) return;
        this.attention = content;
        this.attentionCount++;
      },
      hideAttention: async () => {
        this.attention = null;
      },
      subscribe: (listener) => (process.notificationListener = listener),
      getLaunchTarget: async () => {
        const target = this.launchTarget;
        this.launchTarget = null;
        return target;
      },
    };
  }

  createForegroundService(process: FakeProcess): ForegroundService {
    return {
      start: async (content) => {
        if (this.isServiceRefused || !this.environment.isAppOpen()) {
          throw new Error('ForegroundServiceStartNotAllowedException');
        }
        this.isServiceRunning = true;
        this.post(content);
      },
      // As in the library, an update after the stop starts the service again.
      update: async (content) => {
        this.isServiceRunning = true;
        this.post(content);
      },
      stop: async () => this.stopService(),
      subscribeToTimeout: (listener) => process.listeners.serviceTimeout.add(listener),
      acquireWakeLock: () => (this.isWakeLockHeld = true),
      releaseWakeLock: () => (this.isWakeLockHeld = false),
    };
  }

  private post(content: ProgressContent): void {
    this.cancelExpiry();
    if (!this.environment.isPermitted()) return;
    if (this.progress) this.updateIntervalsMs.push(this.clock.elapsedMs - this.postedAt);
    this.postedAt = this.clock.elapsedMs;
    this.progress = content;
  }
}

import { Throttle } from '@/lib/async/Throttle';
import type { Log } from '@/lib/diagnostics/Log';
import { getErrorMessage } from '@/lib/getErrorMessage';
import type { ProgressContent } from '@/lib/services/Notifier';
import type { Services } from '@/lib/services/Services';
import { SECOND_MS } from '@/lib/units';

import { CallQueue } from './CallQueue';

const UPDATE_INTERVAL_MS = SECOND_MS;
/** An execution renews the notification every 5 s, so only a dead process lets it expire. */
const EXPIRY_MS = 30 * SECOND_MS;

/**
 * The progress notification, shown alone or by the foreground service. Calls reach Android in order,
 * because an update that arrives after the stop would start the service again.
 */
export class ProgressNotification {
  private owner: 'none' | 'notifier' | 'service' = 'none';
  private isUpdating = false;
  private readonly calls: CallQueue;
  private readonly throttle: Throttle;

  /** `getContent` returns null when there is no active run. */
  constructor(
    private readonly services: Pick<Services, 'clock' | 'foregroundService' | 'notifier'>,
    private readonly log: Log,
    private readonly getContent: () => ProgressContent | null,
  ) {
    this.calls = new CallQueue(log, 'Progress notification');
    this.throttle = new Throttle(services.clock, UPDATE_INTERVAL_MS, () => void this.update());
  }

  /** The notification appears with the first update. */
  showWithoutService(): void {
    void this.calls.enqueue(async () => {
      this.owner = 'notifier';
    });
  }

  /** Resolves to false when Android refuses the service. */
  async startService(): Promise<boolean> {
    let isStarted = false;
    await this.calls.enqueue(async () => {
      const content = this.getContent();
      if (!content) return;
      await this.services.notifier.hideProgress();
      try {
        await this.services.foregroundService.start(content);
        this.owner = 'service';
        this.throttle.cancel();
        isStarted = true;
      } catch (error) {
        this.log.write('warn', `Foreground service was refused: ${getErrorMessage(error)}`);
      }
    });
    return isStarted;
  }

  requestUpdate(): void {
    if (!this.isUpdating) this.throttle.request();
  }

  /** Removes the notification, also one that a killed process left, and stops the service. */
  hide(): Promise<void> {
    this.throttle.cancel();
    return this.calls.enqueue(async () => {
      const wasService = this.owner === 'service';
      this.owner = 'none';
      await (wasService
        ? this.services.foregroundService.stop()
        : this.services.notifier.hideProgress());
    });
  }

  private async update(): Promise<void> {
    this.isUpdating = true;
    await this.calls.enqueue(async () => {
      const content = this.getContent();
      if (content && this.owner === 'service') {
        await this.services.foregroundService.update(content);
      }
      if (content && this.owner === 'notifier') {
        await this.services.notifier.showProgress(content, EXPIRY_MS);
      }
    });
    this.isUpdating = false;
  }
}

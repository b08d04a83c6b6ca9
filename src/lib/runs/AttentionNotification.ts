import { getOverdueDurationMs } from '@/lib/schedule/scheduleRules';
import type { AttentionContent } from '@/lib/services/Notifier';
import type { Services } from '@/lib/services/Services';
import type { FinishedRun } from '@/lib/storage/runSchemas';
import type { Storage } from '@/lib/storage/Storage';
import { describeOverdue, describeRunEnd } from '@/lib/text/describeRun';

import { CallQueue } from './CallQueue';

/** The one notification that asks the user to act. */
export class AttentionNotification {
  private readonly calls: CallQueue;

  constructor(
    private readonly services: Pick<Services, 'clock' | 'notifier' | 'visibility'>,
    private readonly storage: Storage,
  ) {
    this.calls = new CallQueue(storage.log, 'Attention notification');
  }

  handleRunEnd(run: FinishedRun): void {
    const { notifier, visibility } = this.services;
    if (run.status === 'completed') void this.calls.enqueue(() => notifier.hideAttention());
    if (run.status === 'completed' || run.status === 'cancelled' || visibility.isOpen()) return;

    const isRetriedSilently =
      run.trigger === 'scheduled' &&
      (run.endReason === 'waitTimeout' || run.endReason === 'driveUnreachable');
    if (isRetriedSilently) return;
    const { headline, detail } = describeRunEnd(run);
    this.show({
      title: headline,
      body: detail,
      target: run.endReason === 'signInRequired' ? 'home' : 'runProgress',
    });
  }

  /** Notifies once for each period in which the backup is overdue. */
  notifyIfOverdue(): void {
    const { log, schedule } = this.storage;
    const durationMs = getOverdueDurationMs(schedule.get(), this.services.clock.now());
    if (
      durationMs === null ||
      schedule.get().isOverdueNotified ||
      this.services.visibility.isOpen()
    ) {
      return;
    }
    schedule.update({ isOverdueNotified: true });
    log.write('warn', 'Backup is overdue');
    this.show({
      title: describeOverdue(durationMs),
      body: 'Open Foldkeep to see what’s holding it up.',
      target: 'home',
    });
  }

  /** Resolves once Android has every change made so far. */
  flush(): Promise<void> {
    return this.calls.flush();
  }

  private show(content: AttentionContent): void {
    void this.calls.enqueue(() => this.services.notifier.showAttention(content));
  }
}

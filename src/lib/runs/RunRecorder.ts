import { v4 as createUuid } from 'uuid';

import { applyRunEnd } from '@/lib/schedule/scheduleRules';
import type { Clock } from '@/lib/services/Clock';
import { hasChanges } from '@/lib/storage/hasChanges';
import type { ActiveRun, EndReason, FinishedRun } from '@/lib/storage/runSchemas';
import type { Storage } from '@/lib/storage/Storage';
import { toWallTime } from '@/lib/time/wallTime';

import type { AttentionNotification } from './AttentionNotification';
import {
  applyRunEvent,
  createRun,
  finishRun,
  getSourceResult,
  type RunEvent,
} from './runTransitions';

/** Stores and logs the transitions of `runTransitions`. It is the only writer of the active run. */
export class RunRecorder {
  constructor(
    private readonly clock: Clock,
    private readonly storage: Storage,
    private readonly attention: AttentionNotification,
  ) {}

  getActiveRun(): ActiveRun | null {
    return this.storage.runs.get().activeRun;
  }

  /** The check and the write are synchronous, which makes this the lock. False if a run is active. */
  startRun(trigger: ActiveRun['trigger']): boolean {
    if (this.getActiveRun()) return false;
    const { log, runs, schedule } = this.storage;
    const run = createRun(createUuid(), trigger, this.clock.now());
    runs.update({ activeRun: run });
    if (trigger === 'scheduled') {
      const handledWallTime = Math.max(
        schedule.get().handledWallTime,
        toWallTime(run.startedAt, this.clock),
      );
      schedule.update({ handledWallTime, pending: null });
    }
    log.write('info', `${trigger === 'manual' ? 'Manual' : 'Scheduled'} run started`, run.id);
    return true;
  }

  /** Does nothing without an active run. */
  dispatch(event: RunEvent): void {
    const run = this.getActiveRun();
    if (!run) return;
    const changes = applyRunEvent(run, event, this.clock.now());
    if (!hasChanges(run, changes)) return;
    const next = { ...run, ...changes };
    this.storage.runs.update({ activeRun: next });

    if (next.waitReason !== run.waitReason) {
      const message = next.waitReason
        ? `Waiting: ${next.waitReason}`
        : 'Conditions are met; resuming';
      this.storage.log.write('info', message, run.id);
    }
    if (event.type === 'overridden') {
      this.storage.log.write('info', `Override: ${event.override}`, run.id);
    }
  }

  /** Does nothing without an active run. */
  endRun(endReason: EndReason): void {
    const activeRun = this.getActiveRun();
    if (!activeRun) return;
    const { account, log, runs, schedule, sources } = this.storage;
    const run = finishRun(activeRun, endReason, this.clock.now());

    // The run record is written last, so that a kill in between leaves a run that continues.
    for (const { id } of sources.getEnabled()) sources.updateSource(id, getSourceResult(run, id));
    if (endReason === 'signInRequired') account.update({ state: 'signInRequired' });
    schedule.update(applyRunEnd(run));
    runs.update({ activeRun: null, lastRun: run });
    this.storage.clearFailedPaths();

    log.write(LOG_LEVEL_BY_STATUS[run.status], describeEnd(run), run.id);
    this.attention.handleRunEnd(run);
  }
}

const LOG_LEVEL_BY_STATUS = {
  completed: 'info',
  cancelled: 'info',
  partial: 'warn',
  failed: 'error',
} as const;

function describeEnd({
  status,
  endReason,
  filesUploaded,
  filesSkipped,
  filesFailed,
}: FinishedRun): string {
  const isEvident = endReason === 'processedAll' || endReason === 'cancelled';
  const counts = `${filesUploaded} uploaded, ${filesSkipped} skipped, ${filesFailed} failed`;
  return `Run ended as ${status}${isEvident ? '' : ` (${endReason})`}: ${counts}`;
}

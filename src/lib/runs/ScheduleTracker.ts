import { type DeviceState, getWaitReason, createConditionRun } from '@/lib/schedule/conditions';
import { getRecurrence } from '@/lib/schedule/occurrences';
import { isOccurrenceDue, shouldStartRun, syncScheduleState } from '@/lib/schedule/scheduleRules';
import type { Services } from '@/lib/services/Services';
import type { Storage } from '@/lib/storage/Storage';
import { toWallTime } from '@/lib/time/wallTime';

import { CallQueue } from './CallQueue';
import type { RunRecorder } from './RunRecorder';

/** Applies `scheduleRules` to storage, and keeps the background task registered while it is needed. */
export class ScheduleTracker {
  private isTaskRegistered: boolean | undefined;
  private readonly calls: CallQueue;

  constructor(
    private readonly services: Pick<Services, 'clock' | 'scheduler'>,
    private readonly storage: Storage,
    private readonly recorder: RunRecorder,
  ) {
    this.calls = new CallQueue(storage.log, 'Background task registration');
  }

  syncState(): void {
    const { clock } = this.services;
    const { account, schedule, settings, sources } = this.storage;
    const isSetUp = account.get().state !== 'signedOut' && sources.getEnabled().length > 0;
    const recurrence = isSetUp ? getRecurrence(settings.get()) : null;
    const now = clock.now();
    schedule.update(syncScheduleState(schedule.get(), recurrence, now, toWallTime(now, clock)));
  }

  /** Starts the run of a due or pending occurrence, or drops an occurrence during an active run. */
  handleOccurrence(device: DeviceState): void {
    const { account, log, schedule, settings } = this.storage;
    const now = this.services.clock.now();
    const wallNow = toWallTime(now, this.services.clock);
    const activeRun = this.recorder.getActiveRun();

    if (activeRun) {
      if (!isOccurrenceDue(schedule.get(), wallNow)) return;
      schedule.update({ handledWallTime: wallNow });
      log.write('info', 'Scheduled trigger dropped: a run is active', activeRun.id);
      return;
    }
    if (account.get().state !== 'signedIn') return;
    const areConditionsMet =
      getWaitReason(settings.get(), createConditionRun('scheduled'), device) === null;
    if (shouldStartRun(schedule.get(), areConditionsMet, now, wallNow)) {
      this.recorder.startRun('scheduled');
    }
  }

  /** Never rejects. A failed registration is logged and repeated by the next call. */
  syncRegistration(): Promise<void> {
    const { schedule } = this.storage;
    const isNeeded = schedule.get().activation !== null || this.recorder.getActiveRun() !== null;
    if (isNeeded !== this.isTaskRegistered) {
      this.isTaskRegistered = isNeeded;
      void this.calls.enqueue(() => this.setRegistered(isNeeded));
    }
    return this.calls.flush();
  }

  private async setRegistered(isRegistered: boolean): Promise<void> {
    try {
      await this.services.scheduler.setRegistered(isRegistered);
    } catch (error) {
      this.isTaskRegistered = undefined;
      throw error;
    }
  }
}

import {
  type DeviceState,
  getNetworkWaitReason,
  withoutOverrides,
} from '@/lib/schedule/conditions';
import type { Services } from '@/lib/services/Services';
import type { ActiveRun, EndReason } from '@/lib/storage/runSchemas';
import type { Storage } from '@/lib/storage/Storage';
import { describeProgressNotification } from '@/lib/text/describeProgress';
import { hasElapsed } from '@/lib/time/hasElapsed';
import { MINUTE_MS } from '@/lib/units';

import { AttentionNotification } from './AttentionNotification';
import { Execution } from './Execution';
import { createLiveStore, publishDevice } from './liveState';
import type { ExecutionContext } from './PassRunner';
import { ProgressNotification } from './ProgressNotification';
import { RunRecorder } from './RunRecorder';
import { getEndReason, type Override } from './runTransitions';
import { ScheduleTracker } from './ScheduleTracker';

const SERVICE_RETRY_INTERVAL_MS = MINUTE_MS;

export type ManualRunResult = 'started' | 'needsMobileData' | 'notPossible';

/**
 * Owns the active run and its execution. Every trigger reads the device state and then reconciles
 * synchronously, so simultaneous triggers cannot interleave.
 */
export class RunCoordinator {
  readonly live = createLiveStore();
  private readonly attention: AttentionNotification;
  private readonly recorder: RunRecorder;
  private readonly schedule: ScheduleTracker;
  private readonly context: ExecutionContext;
  private lastExecution: Execution | null = null;
  private serviceRefusedAt: number | null = null;
  private pendingTaskCount = 0;

  constructor(
    private readonly services: Services,
    private readonly storage: Storage,
  ) {
    const { live } = this;
    this.attention = new AttentionNotification(services, storage);
    const recorder = new RunRecorder(services.clock, storage, this.attention);
    this.recorder = recorder;
    this.schedule = new ScheduleTracker(services, storage, recorder);
    const notification = new ProgressNotification(services, storage.log, () => {
      const run = recorder.getActiveRun();
      return run && describeProgressNotification(run, live.getState().progress);
    });
    const evaluate = async (): Promise<void> => this.reconcile(await this.readDevice());
    this.context = {
      services,
      storage,
      recorder,
      live,
      notification,
      reservedIds: new Map(),
      evaluate,
    };
    void notification.hide();
  }

  /** Evaluates the schedule and the active run. Never rejects. */
  handleTrigger(): Promise<void> {
    return this.storage.log.catchError('Evaluation', this.context.evaluate());
  }

  /** Resolves only when no work depends on the task, because Android then destroys the runtime. */
  async handleBackgroundTask(): Promise<void> {
    // An invocation that overlaps another gets no JavaScript timers, so it must not host new work.
    const canHostWork = this.pendingTaskCount === 0;
    this.pendingTaskCount++;
    try {
      this.reconcile(await this.readDevice(), canHostWork);
      if (this.execution?.isInBackgroundTask) await this.execution.backgroundTaskDone;
      this.attention.notifyIfOverdue();
      await this.attention.flush();
      await this.schedule.syncRegistration();
    } finally {
      this.pendingTaskCount--;
    }
  }

  /** Android has stopped the foreground service at its daily limit. */
  handleServiceTimeout(): void {
    this.serviceRefusedAt = this.services.clock.now();
    this.execution?.end(true);
  }

  /** Without `override`, a connection that the settings forbid yields `needsMobileData` and no run. */
  async startManualRun(override?: Override): Promise<ManualRunResult> {
    const device = await this.readDevice();
    if (!this.canRun() || this.recorder.getActiveRun()) return 'notPossible';
    const waitReason = getNetworkWaitReason(
      this.storage.settings.get(),
      withoutOverrides('manual'),
      device.network,
    );
    if (!override && (waitReason === 'cellular' || waitReason === 'metered'))
      return 'needsMobileData';

    this.recorder.startRun('manual');
    if (override) this.recorder.dispatch({ type: 'overridden', override });
    this.serviceRefusedAt = null;
    this.reconcile(device);
    return 'started';
  }

  /** Lifts one condition for the waiting run, or starts the run of a pending occurrence with it. */
  overrideCondition(override: Override): Promise<void> {
    if (this.storage.schedule.get().pending && this.canRun()) this.recorder.startRun('scheduled');
    this.recorder.dispatch({ type: 'overridden', override });
    return this.handleTrigger();
  }

  /** The run ends once the requests in flight have finished. */
  cancelRun(): Promise<void> {
    this.recorder.dispatch({ type: 'cancelRequested' });
    this.execution?.passes.stop();
    return this.handleTrigger();
  }

  /** Ends the run as cancelled before returning. Nothing is written for it afterwards. */
  abortRun(): void {
    this.endRun('cancelled');
    this.context.reservedIds.clear();
  }

  /** Aborts the pass before returning, so that the next one scans the sources as they are now. */
  restartPass(): void {
    this.execution?.passes.abort();
  }

  private get execution(): Execution | null {
    return this.lastExecution?.isEnded ? null : this.lastExecution;
  }

  private reconcile(device: DeviceState, isBackgroundTask = false): void {
    publishDevice(this.live, device);
    this.schedule.syncState();
    this.updateRun(device);
    this.schedule.handleOccurrence(device);
    this.updateRun(device);

    const run = this.recorder.getActiveRun();
    if (run) this.hostRun(run, isBackgroundTask);
    this.updateRun(device);
    void this.schedule.syncRegistration();
  }

  /** Applies the conditions to the active run and its execution, and ends the run if that is due. */
  private updateRun(device: DeviceState): void {
    const settings = this.storage.settings.get();
    const isWorking = (): boolean => this.execution?.passes.isWorking ?? false;
    this.recorder.dispatch({
      type: 'conditionsEvaluated',
      settings,
      device,
      isWorking: isWorking(),
    });

    const run = this.recorder.getActiveRun();
    if (this.execution?.runId !== run?.id) this.execution?.end();
    if (!run) return;
    if (!this.canRun()) return this.endRun('cancelled');
    this.execution?.direct(run, getNetworkWaitReason(settings, run, device.network) === null);

    const endReason = getEndReason(
      this.recorder.getActiveRun() ?? run,
      isWorking(),
      this.services.clock.now(),
    );
    if (endReason) this.endRun(endReason);
  }

  /** Gives `run` an execution in the foreground service or the background task, if one can start. */
  private hostRun(run: ActiveRun, isBackgroundTask: boolean): void {
    const { clock, visibility } = this.services;
    const mayStartService =
      visibility.isOpen() &&
      run.waitReason !== 'unplugged' &&
      (this.serviceRefusedAt === null ||
        hasElapsed(this.serviceRefusedAt, SERVICE_RETRY_INTERVAL_MS, clock.now()));
    const mayUseTask = isBackgroundTask && run.waitReason === null;

    if (!this.execution && (mayStartService || mayUseTask)) {
      this.lastExecution = new Execution(this.context, run.id, mayUseTask);
    }
    if (mayStartService && this.execution?.needsService) {
      void this.storage.log.catchError('Starting the service', this.moveToService(this.execution));
    }
  }

  private async moveToService(execution: Execution): Promise<void> {
    if (await execution.moveToService()) await this.context.evaluate();
    else this.serviceRefusedAt = this.services.clock.now();
  }

  private endRun(endReason: EndReason): void {
    this.execution?.end();
    this.recorder.endRun(endReason);
  }

  private canRun(): boolean {
    return (
      this.storage.account.get().state === 'signedIn' &&
      this.storage.sources.getEnabled().length > 0
    );
  }

  private async readDevice(): Promise<DeviceState> {
    const [network, isPluggedIn] = await Promise.all([
      this.services.network.getState(),
      this.services.power.isPluggedIn(),
    ]);
    return { network, isPluggedIn };
  }
}

import {
  type DeviceState,
  getNetworkWaitReason,
  createConditionRun,
} from '@/lib/schedule/conditions';
import type { Services } from '@/lib/services/Services';
import type { EndReason } from '@/lib/storage/runSchemas';
import type { Storage } from '@/lib/storage/Storage';
import { describeProgressNotification } from '@/lib/text/describeProgress';

import { AttentionNotification } from './AttentionNotification';
import type { Execution } from './Execution';
import { ExecutionLauncher } from './ExecutionLauncher';
import { createLiveStore, publishDevice } from './liveState';
import type { ExecutionContext } from './PassRunner';
import { ProgressNotification } from './ProgressNotification';
import { RunRecorder } from './RunRecorder';
import { getEndReason, type Override } from './runTransitions';
import { ScheduleTracker } from './ScheduleTracker';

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
  private readonly launcher: ExecutionLauncher;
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
    this.launcher = new ExecutionLauncher(this.context);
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
    this.launcher.recordServiceRefusal();
    this.execution?.end(true);
  }

  /** Without `override`, a connection that the settings forbid yields `needsMobileData` and no run. */
  async startManualRun(override?: Override): Promise<ManualRunResult> {
    const device = await this.readDevice();
    if (!this.canRun() || this.recorder.getActiveRun()) return 'notPossible';
    const waitReason = getNetworkWaitReason(
      this.storage.settings.get(),
      createConditionRun('manual'),
      device.network,
    );
    if (!override && (waitReason === 'cellular' || waitReason === 'metered')) {
      return 'needsMobileData';
    }

    this.recorder.startRun('manual');
    if (override) this.recorder.dispatch({ type: 'overridden', override });
    this.launcher.clearServiceRefusal();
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
    return this.launcher.execution;
  }

  /**
   * The run is updated after each step that can affect it: first so that a run that has timed out
   * does not drop a due occurrence, then for a new run, and last for a new execution.
   */
  private reconcile(device: DeviceState, isBackgroundTask = false): void {
    publishDevice(this.live, device);
    this.schedule.syncState();
    this.updateRun(device);
    this.schedule.handleOccurrence(device);
    this.updateRun(device);

    const run = this.recorder.getActiveRun();
    if (run) this.launcher.hostRun(run, isBackgroundTask);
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
    this.execution?.applyDirective(
      run,
      getNetworkWaitReason(settings, run, device.network) === null,
    );

    const endReason = getEndReason(
      this.recorder.getActiveRun() ?? run,
      isWorking(),
      this.services.clock.now(),
    );
    if (endReason) this.endRun(endReason);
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

import { startInterval } from '@/lib/async/startInterval';
import type { CancelTimer } from '@/lib/services/Clock';
import type { ActiveRun } from '@/lib/storage/runSchemas';
import { SECOND_MS } from '@/lib/units';

import { DEADLINES, type ExecutionKind, getDirective } from './getDirective';
import { type ExecutionContext, PassRunner } from './PassRunner';

const POLL_INTERVAL_MS = 5 * SECOND_MS;

/** One continuous period of work on a run, with the Android resources that keep it alive. */
export class Execution {
  readonly passes: PassRunner;
  /** Resolves when the work has ended or has moved to the foreground service. */
  readonly backgroundTaskDone: Promise<void>;
  isEnded = false;
  /** Null until the background task or the foreground service hosts the work. */
  private kind: ExecutionKind | null = null;
  private startedAt: number;
  private isStartingService = false;
  private holdsWakeLock = false;
  private readonly stopPolling: CancelTimer;
  private resolveBackgroundTask: () => void = () => undefined;

  constructor(
    private readonly context: ExecutionContext,
    readonly runId: string,
    isBackgroundTask: boolean,
  ) {
    const { clock } = context.services;
    this.passes = new PassRunner(context, runId);
    this.startedAt = clock.now();
    this.backgroundTaskDone = new Promise((resolve) => (this.resolveBackgroundTask = resolve));
    this.stopPolling = startInterval(clock, POLL_INTERVAL_MS, () =>
      this.runTask('Polling', this.poll()),
    );
    context.live.setState({ isExecuting: true });
    if (isBackgroundTask) {
      context.notification.showWithoutService();
      this.setKind('background');
    }
  }

  get isInBackgroundTask(): boolean {
    return this.kind === 'background';
  }

  get needsService(): boolean {
    return this.kind !== 'foreground' && !this.isStartingService;
  }

  /** Resolves to false when Android refuses. Work in the background task then continues there. */
  async moveToService(): Promise<boolean> {
    this.isStartingService = true;
    const isStarted = await this.context.notification.startService();
    this.isStartingService = false;
    if (this.isEnded) return true;

    if (isStarted) {
      this.setKind('foreground');
      this.resolveBackgroundTask();
    } else if (this.kind === null) {
      this.end();
    }
    return isStarted;
  }

  /** Starts, stops or aborts the work as `getDirective` says. */
  applyDirective(run: ActiveRun, isNetworkAllowed: boolean): void {
    // The distance counts in both directions, so a clock set backwards cannot extend the deadline.
    const elapsedMs = Math.abs(this.context.services.clock.now() - this.startedAt);
    const { work, shouldEnd, isPastDeadline } = getDirective(
      run,
      isNetworkAllowed,
      this.kind ?? 'background',
      elapsedMs,
    );
    if (this.kind === null && !isPastDeadline) return;

    if (work === 'abort') this.passes.abort();
    if (work === 'stop') this.passes.stop();
    if (!this.passes.isWorking && shouldEnd) return this.end(isPastDeadline);
    if (!this.passes.isWorking && work === 'run') this.runTask('Backup pass', this.runPass());
    this.setWakeLock(this.kind === 'foreground' && this.passes.isWorking);
  }

  /** Aborts the work and releases everything. The run stays as it is. */
  end(isPastDeadline = false): void {
    if (this.isEnded) return;
    const { live, notification, recorder, storage } = this.context;
    this.isEnded = true;
    this.stopPolling();
    this.setWakeLock(false);
    try {
      this.passes.abort();
    } finally {
      live.setState({ isExecuting: false });
      void notification.hide().then(this.resolveBackgroundTask);
    }

    if (this.kind === null || recorder.getActiveRun()?.id !== this.runId) return;
    if (isPastDeadline) {
      storage.log.write('info', `Execution reached its ${this.kind} deadline`, this.runId);
    }
    recorder.dispatch({
      type: 'executionEnded',
      isStalled: isPastDeadline && !this.passes.hasAdvanced,
    });
  }

  private setKind(kind: ExecutionKind): void {
    this.kind = kind;
    this.startedAt = this.context.services.clock.now();
    const hostName = kind === 'foreground' ? 'foreground service' : 'background task';
    this.context.storage.log.write('info', `Executing in the ${hostName}`, this.runId);
  }

  private setWakeLock(isNeeded: boolean): void {
    if (isNeeded === this.holdsWakeLock) return;
    const { foregroundService } = this.context.services;
    this.holdsWakeLock = isNeeded;
    if (isNeeded) foregroundService.acquireWakeLock(DEADLINES.foreground.abortAfterMs);
    else foregroundService.releaseWakeLock();
  }

  private async runPass(): Promise<void> {
    await this.passes.runPass();
    await this.context.evaluate();
  }

  private async poll(): Promise<void> {
    await this.context.evaluate();
    if (this.isEnded) return;
    this.passes.saveProgress();
    this.context.notification.requestUpdate();
  }

  private runTask(operationName: string, task: Promise<void>): void {
    void this.context.storage.log.catchError(operationName, task);
  }
}

import { Throttle } from '@/lib/async/Throttle';
import { BackupPass } from '@/lib/backup/BackupPass';
import { MAX_PASS_RESTARTS } from '@/lib/backup/limits';
import { createLinkState } from '@/lib/drive/DriveConnection';
import type { Services } from '@/lib/services/Services';
import type { Storage } from '@/lib/storage/Storage';

import type { LiveStore } from './liveState';
import type { ProgressNotification } from './ProgressNotification';
import type { RunRecorder } from './RunRecorder';

const PUBLISH_INTERVAL_MS = 250;

/** What the coordinator shares with its executions. */
export interface ExecutionContext {
  services: Services;
  storage: Storage;
  recorder: RunRecorder;
  live: LiveStore;
  notification: ProgressNotification;
  reservedIds: Map<string, string>;
  /** Evaluates the conditions afresh and directs the execution. */
  evaluate: () => Promise<void>;
}

/** Runs the passes of one execution, one at a time, and records their progress and results. */
export class PassRunner {
  /** True once a pass of this execution has finished a file or confirmed a chunk. */
  hasAdvanced = false;
  private pass: BackupPass | null = null;
  private restartCount = 0;
  private readonly link = createLinkState();
  private readonly publisher: Throttle;

  constructor(
    private readonly context: ExecutionContext,
    private readonly runId: string,
  ) {
    this.publisher = new Throttle(context.services.clock, PUBLISH_INTERVAL_MS, () =>
      this.publishProgress(),
    );
  }

  get isWorking(): boolean {
    return this.pass !== null;
  }

  /** Resolves when the pass has ended and its result is recorded. */
  async runPass(): Promise<void> {
    const { evaluate, recorder, reservedIds, services, storage } = this.context;
    const pass: BackupPass = new BackupPass({
      runId: this.runId,
      services,
      storage,
      link: this.link,
      reservedIds,
      canRestart: this.restartCount < MAX_PASS_RESTARTS,
      checkConditions: evaluate,
      onProgress: (isPhaseChange) => {
        if (this.pass !== pass) return;
        if (isPhaseChange) this.saveProgress();
        else this.publisher.request();
      },
    });
    this.pass = pass;

    const result = await pass.run();
    if (this.pass !== pass) return;
    this.detachPass();
    if (result.type === 'restart') this.restartCount++;
    if (result.type === 'ended') recorder.endRun(result.endReason);
  }

  stop(): void {
    this.pass?.stop();
  }

  /** Does not wait for the pass, which Android may have frozen. Its result is ignored. */
  abort(): void {
    this.pass?.abort();
    this.detachPass();
  }

  saveProgress(): void {
    if (!this.pass) return;
    const progress = this.pass.progress.getProgress();
    this.hasAdvanced ||= this.pass.progress.hasAdvanced;
    this.context.recorder.dispatch({
      type: 'progressed',
      progress,
      hasDriveAnswered: this.link.hasAnswered,
    });
    this.publishProgress();
  }

  private detachPass(): void {
    try {
      this.saveProgress();
    } finally {
      this.pass = null;
      this.publisher.cancel();
      this.publishProgress();
    }
  }

  private publishProgress(): void {
    this.context.live.setState({ progress: this.pass?.progress.getProgress() ?? null });
    this.context.notification.requestUpdate();
  }
}

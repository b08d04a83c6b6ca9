import { ByteBudget } from '@/lib/async/ByteBudget';
import { forEachConcurrently } from '@/lib/async/forEachConcurrently';
import { TimeSlicer } from '@/lib/async/TimeSlicer';
import {
  DriveConnection,
  type LinkState,
  MAX_CONCURRENT_REQUESTS,
} from '@/lib/drive/DriveConnection';
import { GoogleDriveClient } from '@/lib/drive/GoogleDriveClient';
import { getErrorMessage } from '@/lib/getErrorMessage';
import { getFatalKind, isApiError, isTransientError } from '@/lib/http/ApiError';
import type { Services } from '@/lib/services/Services';
import type { EndReason } from '@/lib/storage/runSchemas';
import type { Storage } from '@/lib/storage/Storage';

import { backUpFile } from './backUpFile';
import { InterruptedError } from './errors';
import { FailureRecorder } from './FailureRecorder';
import { findUploads } from './findUploads';
import { finishSource } from './finishSource';
import { IdAllocator } from './IdAllocator';
import { CHUNK_BYTES, MAX_BUFFERED_BYTES } from './limits';
import { LocalFile } from './LocalFile';
import type { PassContext } from './PassContext';
import type { UploadTask } from './planUploads';
import { ProgressTracker } from './ProgressTracker';

export type PassResult =
  | { type: 'ended'; endReason: EndReason }
  | { type: 'interrupted' }
  /** Something was deleted in Drive during the pass; a new pass recreates it. */
  | { type: 'restart' };

export interface PassOptions {
  runId: string;
  services: Services;
  storage: Storage;
  link: LinkState;
  reservedIds: Map<string, string>;
  canRestart: boolean;
  checkConditions: () => Promise<void>;
  onProgress: (isPhaseChange: boolean) => void;
}

/** One scan, comparison and upload of the enabled sources. The index lets a later pass continue it. */
export class BackupPass {
  readonly progress: ProgressTracker;
  private readonly stopController = new AbortController();
  private readonly abortController = new AbortController();
  private readonly budget = new ByteBudget(MAX_BUFFERED_BYTES);
  private firstError: unknown;

  constructor(private readonly options: PassOptions) {
    this.progress = new ProgressTracker(options.services.clock, options.onProgress);
  }

  /** Starts no further request. Those in flight finish and their results are stored. */
  stop(): void {
    this.stopController.abort(new InterruptedError());
  }

  /** Also aborts the requests in flight. The pass writes nothing after this call. */
  abort(): void {
    this.stop();
    this.abortController.abort(new InterruptedError());
  }

  /** Never rejects. */
  async run(): Promise<PassResult> {
    try {
      this.progress.setPhase('scanning');
      const context = await this.createContext();
      const { storage, control } = context;
      const sources = storage.sources.getEnabled().map((source) => ({
        ...source,
        ...storage.openSourceTables(source.id, control.abortSignal),
      }));

      const tasks = await findUploads(context, sources);
      this.progress.setPhase('uploading');
      await forEachConcurrently(tasks, MAX_CONCURRENT_REQUESTS, (task) =>
        this.processTask(context, task).catch((error: unknown) => this.failPass(error)),
      );

      this.progress.setPhase('finishing');
      for (const source of sources) await finishSource(context, source);
      return { type: 'ended', endReason: 'processedAll' };
    } catch (error) {
      return this.toResult(this.firstError ?? error);
    }
  }

  private async createContext(): Promise<PassContext> {
    const { runId, services, storage, link, reservedIds, canRestart, checkConditions } =
      this.options;
    const stopSignal = this.stopController.signal;
    const control = { stopSignal, abortSignal: this.abortController.signal, checkConditions };
    const drive = new GoogleDriveClient(new DriveConnection(services, control, link));
    return {
      runId,
      services,
      storage,
      control,
      drive,
      ids: new IdAllocator(drive, reservedIds),
      slicer: new TimeSlicer(services.clock, stopSignal),
      progress: this.progress,
      failures: new FailureRecorder(runId, storage.log, this.progress, canRestart),
      hasMediaLocation: await services.permissions.hasMediaLocation(),
    };
  }

  private async processTask(context: PassContext, task: UploadTask): Promise<void> {
    const { failures, progress, slicer } = context;
    if (slicer.isYieldDue()) await slicer.yieldToEventLoop();
    try {
      const localFile = await LocalFile.open(context, task.file.uri);
      const bufferBytes = Math.min(localFile.info.size ?? CHUNK_BYTES, CHUNK_BYTES);
      const result = await this.budget.reserve(bufferBytes, () => {
        progress.setFileOffset(
          task,
          task.source.sessions.get(task.file.relativePath)?.bytesConfirmed ?? 0,
        );
        return backUpFile(context, task, localFile);
      });
      if (result === 'uploaded') failures.recordUpload();
      progress.finishTask(task, result);
    } catch (error) {
      failures.recordFailure(task.source, task.file.relativePath, failures.toFileError(error));
      progress.finishTask(task, 'failed');
    }
  }

  /** Stops the other uploads after their current chunk, instead of after their whole file. */
  private failPass(error: unknown): never {
    this.firstError ??= error;
    this.stop();
    throw error;
  }

  private toResult(error: unknown): PassResult {
    const { canRestart, runId, storage } = this.options;
    if (error instanceof InterruptedError || this.abortController.signal.aborted) {
      return { type: 'interrupted' };
    }
    if (canRestart && isApiError(error, 'notFound')) {
      storage.log.write('warn', 'A Drive item was deleted during the run; comparing again', runId);
      return { type: 'restart' };
    }
    storage.log.write('error', `Backup cannot continue: ${getErrorMessage(error)}`, runId);
    const endReason =
      getFatalKind(error) ?? (isTransientError(error) ? 'driveUnreachable' : 'unexpectedError');
    return { type: 'ended', endReason };
  }
}

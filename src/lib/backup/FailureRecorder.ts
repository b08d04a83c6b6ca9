import type { Log } from '@/lib/diagnostics/Log';
import { ApiError, getFatalKind, isTransientError } from '@/lib/http/ApiError';

import { FileError } from './errors';
import { MAX_CONSECUTIVE_TRANSIENT_FAILURES } from './limits';
import type { OpenSource } from './PassContext';
import type { ProgressTracker } from './ProgressTracker';

/** Decides whether an error fails one path or the pass, and records the paths that fail. */
export class FailureRecorder {
  private consecutiveTransientCount = 0;

  /** With `canRestart`, an item deleted in Drive ends the pass, so that the next one recreates it. */
  constructor(
    private readonly runId: string,
    private readonly log: Log,
    private readonly progress: ProgressTracker,
    private readonly canRestart: boolean,
  ) {}

  /** Rethrows an `error` that ends the pass. */
  toFileError(error: unknown): FileError {
    if (error instanceof FileError) return error;
    if (!(error instanceof ApiError) || getFatalKind(error)) throw error;

    if (isTransientError(error)) {
      this.consecutiveTransientCount++;
      if (this.consecutiveTransientCount >= MAX_CONSECUTIVE_TRANSIENT_FAILURES) throw error;
      return new FileError('driveUnreachable', `${error.message}, after 3 retries`);
    }
    if (error.kind !== 'notFound') return new FileError('driveRejected', error.message);
    if (this.canRestart) throw error;
    return new FileError('removedInDrive', error.message);
  }

  recordUpload(): void {
    this.consecutiveTransientCount = 0;
  }

  /** The file is not tried again in this run. */
  recordFailure(source: OpenSource, relativePath: string, error: FileError): void {
    source.failedPaths.set(relativePath, { runId: this.runId, reason: error.reason });
    this.reportFailure(source, relativePath, error);
  }

  /** Counts and logs without storing, which suits a scan error: every pass scans again. */
  reportFailure(source: OpenSource, relativePath: string, { reason, message }: FileError): void {
    this.progress.countFailure(source, relativePath, reason);
    const level = reason === 'changed' || reason === 'vanished' ? 'warn' : 'error';
    this.log.write(
      level,
      `Not backed up: ${source.displayName}/${relativePath} (${message})`,
      this.runId,
    );
  }

  /** Counts `relativePath` and returns true if it already failed in this run. */
  recountFailure(source: OpenSource, relativePath: string): boolean {
    const failedPath = source.failedPaths.get(relativePath);
    if (failedPath?.runId !== this.runId) return false;
    this.progress.countFailure(source, relativePath, failedPath.reason);
    return true;
  }
}

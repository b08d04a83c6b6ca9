import type { Clock } from '@/lib/services/Clock';
import type { BackupSource } from '@/lib/storage/configSchemas';
import type { Failure, FailureReason, FileCounts, RunTotals } from '@/lib/storage/runSchemas';

import { MAX_LISTED_FAILURES } from './limits';
import type { UploadTask } from './planUploads';
import type { ScannedFile } from './scanSource';
import { SpeedMeter } from './SpeedMeter';

export const PHASES = ['scanning', 'comparing', 'uploading', 'finishing'] as const;
export type Phase = (typeof PHASES)[number];

export const EMPTY_COUNTS: FileCounts = {
  filesTotal: 0,
  filesUploaded: 0,
  filesSkipped: 0,
  filesFailed: 0,
};

export interface CurrentFile {
  name: string;
  sourceName: string;
  size: number;
  bytesDone: number;
}

export interface Progress {
  phase: Phase;
  filesScanned: number;
  /** Skipped by their index row alone; they are part of `totals.filesSkipped`. */
  filesUnchanged: number;
  /** Null until the comparison has ended. */
  totals: RunTotals | null;
  /** The file that has been in progress the longest. */
  currentFile: CurrentFile | null;
  bytesPerSecond: number | null;
}

/** The in-memory counts of one pass. */
export class ProgressTracker {
  /** True once a file is finished or a chunk is confirmed. */
  hasAdvanced = false;
  private phase: Phase = 'scanning';
  private filesScanned = 0;
  private filesUnchanged = 0;
  private readonly bytes = { bytesTotal: 0, bytesDone: 0, bytesUploaded: 0 };
  private readonly countsBySourceId = new Map<string, FileCounts>();
  private readonly unavailableSourceIds: string[] = [];
  private readonly failures: Failure[] = [];
  private readonly offsetsByTask = new Map<UploadTask, number>();
  private readonly speedMeter: SpeedMeter;

  constructor(
    clock: Clock,
    private readonly onChange: (isPhaseChange: boolean) => void,
  ) {
    this.speedMeter = new SpeedMeter(clock);
  }

  setPhase(phase: Phase): void {
    this.phase = phase;
    this.speedMeter.addBytes(0);
    this.onChange(true);
  }

  addScannedFiles(fileCount: number): void {
    this.filesScanned += fileCount;
    this.onChange(false);
  }

  addFiles(sourceId: string, fileCount: number): void {
    this.getCounts(sourceId).filesTotal += fileCount;
  }

  markUnavailable(sourceId: string): void {
    this.unavailableSourceIds.push(sourceId);
  }

  markAdvanced(): void {
    this.hasAdvanced = true;
  }

  countIndexedFile(sourceId: string, { size }: ScannedFile, isUploadedInRun: boolean): void {
    if (isUploadedInRun) {
      this.getCounts(sourceId).filesUploaded++;
      this.bytes.bytesTotal += size ?? 0;
      this.bytes.bytesDone += size ?? 0;
      this.bytes.bytesUploaded += size ?? 0;
    } else {
      this.getCounts(sourceId).filesSkipped++;
      this.filesUnchanged++;
    }
  }

  countFailure(source: BackupSource, relativePath: string, reason: FailureReason): void {
    this.getCounts(source.id).filesFailed++;
    if (this.failures.length < MAX_LISTED_FAILURES) {
      this.failures.push({ sourceName: source.displayName, relativePath, reason });
    }
  }

  addTask({ file }: UploadTask): void {
    this.bytes.bytesTotal += file.size ?? 0;
  }

  setFileOffset(task: UploadTask, offset: number): void {
    const cappedOffset = Math.min(offset, task.file.size ?? 0);
    this.bytes.bytesDone += cappedOffset - (this.offsetsByTask.get(task) ?? 0);
    this.offsetsByTask.set(task, cappedOffset);
    this.onChange(false);
  }

  addSentBytes(byteCount: number): void {
    if (byteCount <= 0) return;
    this.speedMeter.addBytes(byteCount);
    this.markAdvanced();
  }

  /** A failed task is counted by `countFailure`. */
  finishTask(task: UploadTask, result: 'uploaded' | 'skipped' | 'failed'): void {
    const counts = this.getCounts(task.source.id);
    if (result === 'skipped') counts.filesSkipped++;
    if (result === 'uploaded') {
      counts.filesUploaded++;
      this.bytes.bytesUploaded += task.file.size ?? 0;
    }
    this.setFileOffset(task, Infinity);
    this.offsetsByTask.delete(task);
    this.markAdvanced();
  }

  getProgress(): Progress {
    const hasTotals = this.phase === 'uploading' || this.phase === 'finishing';
    return {
      phase: this.phase,
      filesScanned: this.filesScanned,
      filesUnchanged: this.filesUnchanged,
      totals: hasTotals ? this.getTotals() : null,
      currentFile: this.getCurrentFile(),
      bytesPerSecond: this.speedMeter.getBytesPerSecond(),
    };
  }

  private getTotals(): RunTotals {
    const sum = { ...EMPTY_COUNTS };
    const countsBySourceId: Record<string, FileCounts> = {};
    for (const [sourceId, counts] of this.countsBySourceId) {
      countsBySourceId[sourceId] = { ...counts };
      sum.filesTotal += counts.filesTotal;
      sum.filesUploaded += counts.filesUploaded;
      sum.filesSkipped += counts.filesSkipped;
      sum.filesFailed += counts.filesFailed;
    }
    return {
      ...sum,
      ...this.bytes,
      countsBySourceId,
      unavailableSourceIds: [...this.unavailableSourceIds],
      failures: [...this.failures],
    };
  }

  private getCurrentFile(): CurrentFile | null {
    const [entry] = this.offsetsByTask;
    if (!entry) return null;
    const [{ file, source }, bytesDone] = entry;
    return { name: file.name, sourceName: source.displayName, size: file.size ?? 0, bytesDone };
  }

  private getCounts(sourceId: string): FileCounts {
    const counts = this.countsBySourceId.get(sourceId) ?? { ...EMPTY_COUNTS };
    this.countsBySourceId.set(sourceId, counts);
    return counts;
  }
}

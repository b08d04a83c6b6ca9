import type { BackupSource } from '@/lib/storage/configSchemas';
import type { IndexRow, UploadSession } from '@/lib/storage/fileSchemas';
import type { FinishedRun } from '@/lib/storage/runSchemas';
import { DAY_MS } from '@/lib/units';

import { type FakeRequest, getChunkOffset } from '../fakes/drive/http';
import type { FakePhone } from '../fakes/FakePhone';
import type { ReportViolation } from './RunInvariants';

/** Invariants 3, 4 and 5: the index, completeness and resent bytes. */
export class DataInvariants {
  /** `elapsedMs` at the last write of each local file. */
  private readonly writeTimes = new Map<string, number>();
  /** `elapsedMs` at the last listing of each directory. */
  private readonly listTimes = new Map<string, number>();
  /** Drive paths that the scenario removed and the app has not uploaded since. */
  private readonly removedPaths = new Set<string>();
  private readonly lastOffsetsByUploadId = new Map<string, number>();
  private readonly sessionsByKey = new Map<string, { session: UploadSession; startedAt: number }>();
  private sessionsLostAt = -Infinity;

  constructor(
    private readonly phone: FakePhone,
    private readonly report: ReportViolation,
  ) {
    phone.fileSystem.onList = (path) => this.listTimes.set(path, phone.clock.elapsedMs);
  }

  writeFile(path: string, size: number): void {
    this.phone.fileSystem.writeFile(path, size);
    this.writeTimes.set(path, this.phone.clock.elapsedMs);
  }

  trashInDrive(drivePath: string): void {
    const entries = this.phone.drive.listEntries();
    const target = entries.find(({ path }) => path === drivePath);
    if (!target) return;
    target.item.isExplicitlyTrashed = true;
    for (const { path } of entries) if (path.startsWith(drivePath)) this.removedPaths.add(path);
  }

  recordSessionLoss(): void {
    this.sessionsLostAt = this.phone.clock.elapsedMs;
  }

  checkIndexWrite(sourceId: string, relativePath: string, row: IndexRow): void {
    // A row without a Drive id makes no claim, and never lets a file be skipped.
    if (row.driveFileId === null) return;
    const item = this.phone.drive.items.findById(row.driveFileId);
    const path = `Phone Backup/${this.getSources().find(({ id }) => id === sourceId)?.displayName}/${relativePath}`;
    const [head] = item?.revisions ?? [];
    if (head?.md5 !== row.md5 || head.size !== row.size) {
      this.report(3, `Drive lacks the checksum of row ${path}`);
    }
    if (item && !this.phone.drive.items.isTrashed(item)) this.removedPaths.delete(path);
  }

  checkUniquePaths(): void {
    const paths = this.phone.drive.listEntries().map(({ path }) => path);
    const duplicate = paths.find((path, index) => paths.indexOf(path) !== index);
    if (duplicate) this.report(3, `${duplicate} exists twice`);
  }

  checkRunEnd(run: FinishedRun): void {
    if (
      run.endReason === 'processedAll' &&
      run.filesUploaded + run.filesSkipped + run.filesFailed !== run.filesTotal
    ) {
      this.report(4, 'The counts do not add up to the total');
    }
    if (run.status === 'completed') this.checkCompleteness(4);
  }

  /** Every included file that was last written before its source was scanned must be in Drive. */
  checkCompleteness(invariantNumber: number, scannedAt?: number): void {
    const { drive, fileSystem, hasher } = this.phone;
    const md5ByPath = new Map(
      drive.listEntries().map(({ path, item }) => [path, item.revisions[0]?.md5]),
    );
    for (const { displayName, enabled, excludedPaths } of this.getSources()) {
      for (const path of fileSystem.files.keys()) {
        const isIncluded =
          enabled &&
          path.startsWith(`${displayName}/`) &&
          !excludedPaths.some((excluded) => path.startsWith(`${displayName}/${excluded}/`)) &&
          (this.writeTimes.get(path) ?? 0) <
            (scannedAt ?? this.listTimes.get(displayName) ?? Infinity);
        const drivePath = `Phone Backup/${path}`;
        if (
          isIncluded &&
          !this.removedPaths.has(drivePath) &&
          md5ByPath.get(drivePath) !== fileSystem.computeMd5(path, hasher)
        ) {
          this.report(invariantNumber, `${path} is not in Drive`);
        }
      }
    }
  }

  /** A chunk that starts at or after its predecessor resends at most that one chunk. */
  checkRequestStart(request: FakeRequest): void {
    const offset = getChunkOffset(request);
    const uploadId = request.url.searchParams.get('upload_id');
    if (offset === null || uploadId === null) return;
    const lastOffset = this.lastOffsetsByUploadId.get(uploadId) ?? 0;
    if (offset < lastOffset) this.report(5, `The offset fell from ${lastOffset} to ${offset}`);
    this.lastOffsetsByUploadId.set(uploadId, offset);
  }

  /** A usable session with confirmed bytes must not be replaced by a new one. */
  checkSessionWrite(key: string, session: UploadSession): void {
    const now = this.phone.clock.elapsedMs;
    const previous = this.sessionsByKey.get(key);
    const isSameSession = previous?.session.sessionUri === session.sessionUri;
    this.sessionsByKey.set(key, { session, startedAt: isSameSession ? previous.startedAt : now });
    if (!previous || isSameSession) return;

    const wasUsable =
      previous.session.md5 === session.md5 &&
      previous.session.destinationId === session.destinationId &&
      previous.startedAt > this.sessionsLostAt &&
      now - previous.startedAt < 5 * DAY_MS &&
      Math.abs(session.createdAt - previous.session.createdAt) < 5 * DAY_MS &&
      !this.phone.drive.uploads.isComplete(previous.session.sessionUri);
    if (wasUsable && previous.session.bytesConfirmed > 0) this.report(5, `${key} restarted from 0`);
  }

  private getSources(): BackupSource[] {
    return (
      JSON.parse(this.phone.stores.getInstance('config').get('sources') ?? '') as {
        sources: BackupSource[];
      }
    ).sources;
  }
}

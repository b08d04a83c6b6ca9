import type { Phase, Progress } from '@/lib/backup/ProgressTracker';
import type { ProgressContent } from '@/lib/services/Notifier';
import type { ActiveRun, RunTotals } from '@/lib/storage/runSchemas';

import { WAIT_DESCRIPTIONS } from './describeRun';
import { formatBytes, formatCount, formatNumber } from './format';

export const PHASE_LABELS: Record<Phase, string> = {
  scanning: 'Scanning',
  comparing: 'Comparing',
  uploading: 'Uploading',
  finishing: 'Finishing',
};

/** Rounds down, so that 100 means done. */
export function getPercent({
  bytesDone,
  bytesTotal,
  filesTotal,
  filesUploaded,
  filesSkipped,
  filesFailed,
}: RunTotals): number {
  if (bytesTotal > 0) return Math.floor((100 * bytesDone) / bytesTotal);
  return filesTotal === 0
    ? 0
    : Math.floor((100 * (filesUploaded + filesSkipped + filesFailed)) / filesTotal);
}

export function describeBytes({
  bytesDone,
  bytesTotal,
}: Pick<RunTotals, 'bytesDone' | 'bytesTotal'>): string {
  return `${formatBytes(bytesDone)} of ${formatBytes(bytesTotal)}`;
}

/** Leaves out the unchanged files, which would make the work look nearly done from the start. */
export function getFileProgress(
  totals: RunTotals,
  filesUnchanged: number,
): { done: number; total: number } {
  const done = totals.filesUploaded + totals.filesSkipped + totals.filesFailed;
  return { done: done - filesUnchanged, total: totals.filesTotal - filesUnchanged };
}

/** One line on the work in progress. */
export function describeWork(run: ActiveRun, progress: Progress | null): string {
  if (run.isCancelRequested) return 'Stopping…';
  if (!progress) return 'Starting…';
  if (progress.phase === 'finishing') return 'Finishing…';
  if (!progress.totals) {
    return `${PHASE_LABELS[progress.phase]} · ${formatCount(progress.filesScanned, 'file')}`;
  }
  const { done, total } = getFileProgress(progress.totals, progress.filesUnchanged);
  return `${formatNumber(done)} of ${formatCount(total, 'file')} · ${describeBytes(progress.totals)}`;
}

export function describeProgressNotification(
  run: ActiveRun,
  progress: Progress | null,
): ProgressContent {
  if (run.waitReason && !run.isCancelRequested) {
    const { headline, detail } = WAIT_DESCRIPTIONS[run.waitReason];
    return { title: headline, body: detail, percent: getPercent(run) };
  }
  return {
    title: 'Backing up',
    body: describeWork(run, progress),
    percent: progress?.totals ? getPercent(progress.totals) : null,
  };
}

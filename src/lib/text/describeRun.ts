import type { FailureReason, FinishedRun, WaitReason } from '@/lib/storage/runSchemas';
import { DAY_MS } from '@/lib/units';

import { formatBytes, formatCount, formatNumber } from './format';

export interface Description {
  headline: string;
  detail: string;
}

export const WAIT_DESCRIPTIONS: Record<WaitReason, Description> = {
  unplugged: {
    headline: 'Waiting for a charger',
    detail: 'Your phone is unplugged. The backup continues when you plug it in.',
  },
  offline: {
    headline: 'Waiting for a connection',
    detail: 'There’s no internet. The backup continues when you’re back online.',
  },
  cellular: {
    headline: 'Waiting for Wi-Fi',
    detail: 'You’re on mobile data. The backup continues when Wi-Fi is back.',
  },
  metered: {
    headline: 'Waiting for Wi-Fi',
    detail: 'This connection is metered, like a hotspot or some VPNs.',
  },
};

export const FAILURE_DESCRIPTIONS: Record<FailureReason, string> = {
  changed: 'Changed while it was uploading',
  vanished: 'Moved or deleted before it was uploaded',
  unreadable: 'Android couldn’t read this file',
  unreadableDirectory: 'Android couldn’t open this folder',
  duplicateName: 'Another item in its folder has the same name',
  tooDeep: 'Nested deeper than Drive allows',
  tooManyFiles: 'Has more than 200,000 files. Exclude some subfolders.',
  driveUnreachable: 'Drive didn’t respond',
  driveRejected: 'Drive didn’t accept it',
  removedInDrive: 'Removed from Drive during the backup',
  checksumMismatch: 'The copy in Drive didn’t match',
  pinFailed: 'Drive couldn’t keep the earlier version',
};

export const SIGN_IN_DESCRIPTION: Description = {
  headline: 'Sign in again',
  detail: 'Foldkeep no longer has access to your Drive. Backups are on hold.',
};

export const UNAVAILABLE_LABEL = 'Folder unavailable – re-add';

export function describeCounts({
  endReason,
  filesUploaded,
  filesSkipped,
  filesFailed,
}: FinishedRun): string {
  if (endReason !== 'processedAll') {
    return `Didn’t finish · ${formatNumber(filesUploaded)} uploaded`;
  }
  const counts = [
    `${formatNumber(filesUploaded)} uploaded`,
    `${formatNumber(filesSkipped)} skipped`,
  ];
  if (filesFailed > 0) counts.push(`${formatNumber(filesFailed)} failed`);
  return counts.join(' · ');
}

export function describeUnavailable(sourceCount: number): Description {
  return sourceCount === 1
    ? { headline: 'A folder is unavailable', detail: 'Add it again so that it’s backed up.' }
    : {
        headline: `${sourceCount} folders are unavailable`,
        detail: 'Add them again so that they’re backed up.',
      };
}

export function describeOverdue(durationMs: number): string {
  return `No backup for ${formatCount(Math.floor(durationMs / DAY_MS), 'day')}`;
}

export function describeRunEnd(run: FinishedRun): Description {
  switch (run.endReason) {
    case 'processedAll':
      return describeFullRun(run);
    case 'cancelled':
      return {
        headline: 'Backup stopped',
        detail: 'The next backup carries on where this one stopped.',
      };
    case 'waitTimeout':
      return { headline: 'Backup paused', detail: describePause(run) };
    case 'stalled':
      return {
        headline: 'Backup needs more time',
        detail: 'Android keeps stopping it. Open Foldkeep and tap “Back up now”.',
      };
    case 'driveUnreachable':
      return {
        headline: 'Couldn’t reach Drive',
        detail: 'Google Drive didn’t respond. Try again in a while.',
      };
    case 'signInRequired':
      return SIGN_IN_DESCRIPTION;
    case 'driveFull':
      return {
        headline: 'Drive is full',
        detail: 'Free up space in your Google account, then back up again.',
      };
    case 'dailyLimitExceeded':
      return {
        headline: 'Drive’s daily limit is reached',
        detail: 'Google accepts more uploads tomorrow.',
      };
    case 'domainPolicy':
      return {
        headline: 'Your organization blocks Foldkeep',
        detail: 'Ask its administrator to allow Drive apps, or use another account.',
      };
    case 'accessNotConfigured':
      return {
        headline: 'Drive isn’t set up for this app',
        detail: 'This version of Foldkeep can’t use Drive. Look for an update.',
      };
    case 'unexpectedError':
      return {
        headline: 'Backup didn’t finish',
        detail: 'Something unexpected went wrong. Try again, or look at the diagnostics.',
      };
  }
}

function describeFullRun({
  filesFailed,
  filesUploaded,
  filesTotal,
  unavailableSourceIds,
}: FinishedRun): Description {
  if (filesFailed > 0) {
    return filesFailed === 1
      ? { headline: '1 file wasn’t backed up', detail: 'We’ll try it again next time.' }
      : {
          headline: `${formatCount(filesFailed, 'file')} weren’t backed up`,
          detail: 'We’ll try them again next time.',
        };
  }
  if (unavailableSourceIds.length > 0) return describeUnavailable(unavailableSourceIds.length);
  if (filesTotal === 0) {
    return { headline: 'Nothing to upload', detail: 'Your folders have no files yet.' };
  }
  if (filesUploaded === 0) {
    return { headline: 'Nothing to upload', detail: 'No file is new or changed.' };
  }
  return { headline: 'Backed up', detail: 'Every upload was checked against its original.' };
}

function describePause({
  waitReason,
  filesTotal,
  filesUploaded,
  filesSkipped,
  bytesTotal,
  bytesDone,
}: FinishedRun): string {
  const cause = `There was no ${waitReason === 'offline' ? 'connection' : 'Wi-Fi'} for 30 minutes.`;
  const filesLeft = filesTotal - filesUploaded - filesSkipped;
  if (filesLeft === 0) return cause;
  return `${cause} ${formatCount(filesLeft, 'file')} left (${formatBytes(bytesTotal - bytesDone)}).`;
}

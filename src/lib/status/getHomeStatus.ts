import { type DeviceState, getWaitReason, createConditionRun } from '@/lib/schedule/conditions';
import { getOverdueDurationMs } from '@/lib/schedule/scheduleRules';
import type { Account, BackupSource, Settings } from '@/lib/storage/configSchemas';
import type { FinishedRun, Runs, ScheduleState, WaitReason } from '@/lib/storage/runSchemas';
import { describeOverdue, describeRunEnd, describeUnavailable } from '@/lib/text/describeRun';
import type { TimeFormatter } from '@/lib/text/TimeFormatter';

import {
  ACTION_BY_WAIT_REASON,
  getEndStatus,
  getPauseStatus,
  getWaitStatus,
  SIGN_IN_STATUS,
  type Status,
} from './runStatus';

export interface HomeState extends Runs {
  account: Account;
  settings: Settings;
  sources: BackupSource[];
  schedule: ScheduleState;
  isExecuting: boolean;
  device: DeviceState | null;
}

const OVERDUE_CAUSE_BY_WAIT_REASON: Record<WaitReason, string> = {
  unplugged: 'Scheduled backups need a charger, and your phone is unplugged.',
  offline: 'Your phone has no internet connection.',
  cellular: 'Backups need Wi-Fi, and you’re on mobile data.',
  metered: 'Backups need Wi-Fi, and this connection is metered.',
};

/** The state of Home's status card. The first match wins. */
export function getHomeStatus(state: HomeState, time: TimeFormatter): Status {
  const { account, activeRun, lastRun, schedule, sources } = state;
  const enabledSources = sources.filter((source) => source.enabled);
  const waitReason = getCurrentWaitReason(state);
  const overdueMs = getOverdueDurationMs(schedule, time.now);

  if (sources.length === 0) {
    return {
      kind: 'empty',
      headline: 'No folders yet. Add a folder to start.',
      detail: '',
      action: 'addFolder',
    };
  }
  if (account.state === 'signInRequired') return SIGN_IN_STATUS;
  const pauseStatus = activeRun && getPauseStatus(activeRun, state.isExecuting);
  if (activeRun && !pauseStatus) {
    return { kind: 'running', headline: 'Backing up', detail: '', action: 'viewProgress' };
  }
  if (enabledSources.length === 0) {
    return {
      kind: 'disabled',
      headline: 'Backup is off for every folder',
      detail: 'Open a folder below to turn it on.',
      action: null,
    };
  }
  if (lastRun?.endReason === 'driveFull') return getEndStatus(lastRun);
  if (overdueMs !== null) {
    return {
      kind: 'overdue',
      headline: describeOverdue(overdueMs),
      ...getOverdueCause(waitReason, lastRun),
    };
  }
  if (waitReason) return getWaitStatus(waitReason);
  return pauseStatus ?? getIdleStatus(enabledSources, lastRun, time);
}

/** Why the active run, or else the pending occurrence, cannot work now. */
function getCurrentWaitReason({
  activeRun,
  device,
  schedule,
  settings,
}: HomeState): WaitReason | null {
  if (activeRun) return activeRun.waitReason;
  return schedule.pending && device
    ? getWaitReason(settings, createConditionRun('scheduled'), device)
    : null;
}

function getOverdueCause(
  waitReason: WaitReason | null,
  lastRun: FinishedRun | null,
): Pick<Status, 'detail' | 'action'> {
  if (waitReason) {
    return {
      detail: OVERDUE_CAUSE_BY_WAIT_REASON[waitReason],
      action: ACTION_BY_WAIT_REASON[waitReason],
    };
  }
  if (lastRun && lastRun.endReason !== 'processedAll') {
    return {
      detail: `The last try ended with “${describeRunEnd(lastRun).headline}”.`,
      action: 'seeDetails',
    };
  }
  return {
    detail: 'Android may be keeping Foldkeep from running in the background.',
    action: 'openBatterySettings',
  };
}

function getIdleStatus(
  enabledSources: BackupSource[],
  lastRun: FinishedRun | null,
  time: TimeFormatter,
): Status {
  // A run that only skipped an unavailable source is described by the sources as they are now.
  const hasProcessedAll = lastRun?.endReason === 'processedAll' && lastRun.filesFailed === 0;
  const hasSignedInSince = lastRun?.endReason === 'signInRequired';
  if (lastRun && !hasProcessedAll && !hasSignedInSince) return getEndStatus(lastRun);

  const unavailableCount = enabledSources.filter((source) => !source.isAvailable).length;
  if (unavailableCount > 0) {
    return { kind: 'unavailable', ...describeUnavailable(unavailableCount), action: 'addFolder' };
  }

  const isCovered = (source: BackupSource): boolean =>
    source.lastRunStatus === 'ok' && lastRun?.countsBySourceId[source.id] !== undefined;
  if (!lastRun || !hasProcessedAll || !enabledSources.every(isCovered)) {
    return {
      kind: 'ready',
      headline: 'Ready to back up',
      detail: 'Your files go straight to your Google Drive.',
      action: null,
    };
  }
  return {
    kind: 'completed',
    headline: 'Backed up',
    detail: time.formatDayAndTime(lastRun.endedAt),
    action: null,
  };
}

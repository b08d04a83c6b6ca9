import type { ActiveRun, FinishedRun, WaitReason } from '@/lib/storage/runSchemas';
import {
  type Description,
  describeRunEnd,
  SIGN_IN_DESCRIPTION,
  WAIT_DESCRIPTIONS,
} from '@/lib/text/describeRun';

export type StatusKind =
  | WaitReason
  | 'empty'
  | 'signInRequired'
  | 'running'
  | 'disabled'
  | 'driveFull'
  | 'overdue'
  | 'continuing'
  | 'paused'
  | 'failed'
  | 'partial'
  | 'cancelled'
  | 'unavailable'
  | 'ready'
  | 'completed';

export type StatusAction =
  | 'addFolder'
  | 'signIn'
  | 'viewProgress'
  | 'seeDetails'
  | 'manageStorage'
  | 'useMobileData'
  | 'startWithoutCharger'
  | 'openBatterySettings';

export interface Status extends Description {
  kind: StatusKind;
  action: StatusAction | null;
}

export const ACTION_BY_WAIT_REASON: Record<WaitReason, StatusAction | null> = {
  unplugged: 'startWithoutCharger',
  offline: null,
  cellular: 'useMobileData',
  metered: 'useMobileData',
};

export const SIGN_IN_STATUS: Status = {
  kind: 'signInRequired',
  ...SIGN_IN_DESCRIPTION,
  action: 'signIn',
};

/** Why `run` is not working, or null while it is working or stopping. */
export function getPauseStatus(run: ActiveRun, isExecuting: boolean): Status | null {
  if (run.isCancelRequested) return null;
  if (run.waitReason) return getWaitStatus(run.waitReason);
  if (isExecuting) return null;
  return {
    kind: 'continuing',
    headline: 'Continuing soon',
    detail: 'Android paused the backup. It carries on in the background.',
    action: null,
  };
}

export function getWaitStatus(waitReason: WaitReason): Status {
  return {
    kind: waitReason,
    ...WAIT_DESCRIPTIONS[waitReason],
    action: ACTION_BY_WAIT_REASON[waitReason],
  };
}

export function getEndStatus(run: FinishedRun): Status {
  const description = describeRunEnd(run);
  if (run.endReason === 'driveFull') {
    return { kind: 'driveFull', ...description, action: 'manageStorage' };
  }
  if (run.endReason === 'signInRequired') return SIGN_IN_STATUS;
  const kind = run.endReason === 'waitTimeout' ? 'paused' : run.status;
  return { kind, ...description, action: 'seeDetails' };
}

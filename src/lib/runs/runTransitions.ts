import { EMPTY_COUNTS, type Progress } from '@/lib/backup/ProgressTracker';
import {
  type ConditionSettings,
  type DeviceState,
  getWaitReason,
  isUnmeteredWifi,
} from '@/lib/schedule/conditions';
import type { BackupSource } from '@/lib/storage/configSchemas';
import {
  type ActiveRun,
  type EndReason,
  type FinishedRun,
  finishedRunSchema,
} from '@/lib/storage/runSchemas';
import { hasElapsed } from '@/lib/time/hasElapsed';
import { HOUR_MS, MINUTE_MS } from '@/lib/units';

export const NETWORK_WAIT_TIMEOUT_MS = 30 * MINUTE_MS;
const MOBILE_DATA_PERMISSION_MS = 6 * HOUR_MS;
const MAX_STALLED_EXECUTIONS = 3;

export type Override = 'mobileData' | 'charger';

export type RunEvent =
  | {
      type: 'conditionsEvaluated';
      settings: ConditionSettings;
      device: DeviceState;
      isWorking: boolean;
    }
  | { type: 'progressed'; progress: Progress; hasDriveAnswered: boolean }
  | { type: 'executionEnded'; isStalled: boolean }
  | { type: 'overridden'; override: Override }
  | { type: 'cancelRequested' };

export function createRun(id: string, trigger: ActiveRun['trigger'], now: number): ActiveRun {
  return {
    id,
    trigger,
    status: 'queued',
    startedAt: now,
    waitReason: null,
    networkWaitStartedAt: null,
    mobileDataAllowedAt: null,
    isChargerOverridden: false,
    isCancelRequested: false,
    hasDriveAnswered: false,
    stalledExecutionCount: 0,
    ...EMPTY_COUNTS,
    bytesTotal: 0,
    bytesDone: 0,
    bytesUploaded: 0,
    countsBySourceId: {},
    unavailableSourceIds: [],
    failures: [],
  };
}

/** Every change to an active run. Returns the fields that `event` sets. */
export function applyRunEvent(run: ActiveRun, event: RunEvent, now: number): Partial<ActiveRun> {
  switch (event.type) {
    case 'conditionsEvaluated':
      return applyConditions(run, event, now);
    case 'progressed': {
      const { phase, totals } = event.progress;
      const workStatus = phase === 'scanning' || phase === 'comparing' ? 'scanning' : 'uploading';
      return {
        ...totals,
        status: run.waitReason ? run.status : workStatus,
        hasDriveAnswered: run.hasDriveAnswered || event.hasDriveAnswered,
      };
    }
    case 'executionEnded':
      return {
        status: run.waitReason ? run.status : 'queued',
        stalledExecutionCount: event.isStalled ? run.stalledExecutionCount + 1 : 0,
      };
    case 'overridden':
      return event.override === 'mobileData'
        ? { mobileDataAllowedAt: now }
        : { isChargerOverridden: true };
    case 'cancelRequested':
      return { isCancelRequested: true };
  }
}

function applyConditions(
  run: ActiveRun,
  { settings, device, isWorking }: Extract<RunEvent, { type: 'conditionsEvaluated' }>,
  now: number,
): Partial<ActiveRun> {
  const hasPermissionLapsed =
    run.mobileDataAllowedAt === null ||
    isUnmeteredWifi(device.network) ||
    hasElapsed(run.mobileDataAllowedAt, MOBILE_DATA_PERMISSION_MS, now);
  const mobileDataAllowedAt = hasPermissionLapsed ? null : run.mobileDataAllowedAt;
  const waitReason = getWaitReason(settings, { ...run, mobileDataAllowedAt }, device);

  if (waitReason === null || waitReason === 'unplugged') {
    const keepsStatus = waitReason === null && isWorking && run.waitReason === null;
    return {
      mobileDataAllowedAt,
      waitReason,
      status: keepsStatus ? run.status : 'queued',
      networkWaitStartedAt: null,
    };
  }
  const networkWaitStartedAt = run.networkWaitStartedAt ?? now;
  return { mobileDataAllowedAt, waitReason, status: 'waitingForNetwork', networkWaitStartedAt };
}

/** The reason for which `run` must end now, apart from the result of a pass. */
export function getEndReason(run: ActiveRun, isWorking: boolean, now: number): EndReason | null {
  if (run.isCancelRequested) return isWorking ? null : 'cancelled';
  if (run.stalledExecutionCount >= MAX_STALLED_EXECUTIONS) return 'stalled';
  const waitStartedAt = run.networkWaitStartedAt;
  return waitStartedAt !== null && hasElapsed(waitStartedAt, NETWORK_WAIT_TIMEOUT_MS, now)
    ? 'waitTimeout'
    : null;
}

export function finishRun(run: ActiveRun, endReason: EndReason, now: number): FinishedRun {
  // Parsing drops the fields that only an active run has.
  return finishedRunSchema.parse({
    ...run,
    status: getFinalStatus(run, endReason),
    endReason,
    endedAt: now,
  });
}

function getFinalStatus(run: ActiveRun, endReason: EndReason): FinishedRun['status'] {
  switch (endReason) {
    case 'processedAll':
      return run.filesFailed === 0 && run.unavailableSourceIds.length === 0
        ? 'completed'
        : 'partial';
    case 'cancelled':
      return 'cancelled';
    case 'waitTimeout':
    case 'stalled':
      return 'partial';
    case 'driveUnreachable':
      return run.hasDriveAnswered ? 'partial' : 'failed';
    default:
      return 'failed';
  }
}

/** The changes to an enabled source when `run` ends. */
export function getSourceResult(run: FinishedRun, sourceId: string): Partial<BackupSource> {
  if (run.unavailableSourceIds.includes(sourceId)) return { lastRunStatus: 'failed' };
  const counts = run.countsBySourceId[sourceId];
  if (!counts) return run.status === 'failed' ? { lastRunStatus: 'failed' } : {};
  if (counts.filesUploaded + counts.filesSkipped === counts.filesTotal) {
    return { lastRunStatus: 'ok', lastCounts: counts };
  }
  return { lastRunStatus: run.status === 'failed' ? 'failed' : 'partial', lastCounts: counts };
}

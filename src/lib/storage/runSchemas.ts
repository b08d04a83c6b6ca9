import { z } from 'zod';

import { FATAL_KINDS } from '@/lib/http/ApiError';

export const fileCountsSchema = z.object({
  filesTotal: z.number(),
  filesUploaded: z.number(),
  filesSkipped: z.number(),
  filesFailed: z.number(),
});
export type FileCounts = z.infer<typeof fileCountsSchema>;

export const failureReasonSchema = z.enum([
  'changed',
  'vanished',
  'unreadable',
  'unreadableDirectory',
  'duplicateName',
  'tooDeep',
  'tooManyFiles',
  'driveUnreachable',
  'driveRejected',
  'removedInDrive',
  'checksumMismatch',
  'pinFailed',
]);
export type FailureReason = z.infer<typeof failureReasonSchema>;

const failureSchema = z.object({
  sourceName: z.string(),
  /** Empty when the whole source failed. */
  relativePath: z.string(),
  reason: failureReasonSchema,
});
export type Failure = z.infer<typeof failureSchema>;

const runTotalsSchema = fileCountsSchema.extend({
  /** The size of the files that were not known to be unchanged. */
  bytesTotal: z.number(),
  /** The part of `bytesTotal` that is confirmed, found to be a duplicate, or failed. */
  bytesDone: z.number(),
  bytesUploaded: z.number(),
  countsBySourceId: z.record(z.string(), fileCountsSchema),
  unavailableSourceIds: z.array(z.string()),
  failures: z.array(failureSchema),
});
export type RunTotals = z.infer<typeof runTotalsSchema>;

const waitReasonSchema = z.enum(['unplugged', 'offline', 'cellular', 'metered']);
export type WaitReason = z.infer<typeof waitReasonSchema>;

const endReasonSchema = z.enum([
  'processedAll',
  'cancelled',
  'waitTimeout',
  'stalled',
  'driveUnreachable',
  'unexpectedError',
  ...FATAL_KINDS,
]);
export type EndReason = z.infer<typeof endReasonSchema>;

const runBaseSchema = runTotalsSchema.extend({
  id: z.string(),
  trigger: z.enum(['manual', 'scheduled']),
  startedAt: z.number(),
  waitReason: waitReasonSchema.nullable(),
});

const activeRunSchema = runBaseSchema.extend({
  status: z.enum(['queued', 'scanning', 'uploading', 'waitingForNetwork']),
  networkWaitStartedAt: z.number().nullable(),
  mobileDataAllowedAt: z.number().nullable(),
  isChargerOverridden: z.boolean(),
  isCancelRequested: z.boolean(),
  hasDriveAnswered: z.boolean(),
  /** Consecutive executions that reached their deadline without progress. */
  stalledExecutionCount: z.number(),
});
export type ActiveRun = z.infer<typeof activeRunSchema>;

export const finishedRunSchema = runBaseSchema.extend({
  status: z.enum(['completed', 'partial', 'failed', 'cancelled']),
  endedAt: z.number(),
  endReason: endReasonSchema,
});
export type FinishedRun = z.infer<typeof finishedRunSchema>;

export const runsSchema = z.object({
  activeRun: activeRunSchema.nullable(),
  lastRun: finishedRunSchema.nullable(),
});
export type Runs = z.infer<typeof runsSchema>;

export const scheduleStateSchema = z.object({
  /** Null while the schedule is off, the user is signed out or no source is enabled. */
  activation: z
    .object({ activatedAt: z.number(), periodMs: z.number(), phaseMs: z.number() })
    .nullable(),
  /** Occurrences up to this wall time have started a run or were dropped. */
  handledWallTime: z.number(),
  /** An occurrence whose run ended early and is to be repeated. */
  pending: z
    .object({
      endReason: z.enum(['waitTimeout', 'driveUnreachable', 'signInRequired']),
      endedAt: z.number(),
    })
    .nullable(),
  /** When a run last processed all its files, failures included. */
  lastFullRunAt: z.number().nullable(),
  isOverdueNotified: z.boolean(),
});
export type ScheduleState = z.infer<typeof scheduleStateSchema>;

export const DEFAULT_SCHEDULE_STATE: ScheduleState = {
  activation: null,
  handledWallTime: 0,
  pending: null,
  lastFullRunAt: null,
  isOverdueNotified: false,
};

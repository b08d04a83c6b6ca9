import { z } from 'zod';

import { failureReasonSchema } from './runSchemas';

/** The last known Drive copy of a file. */
export const indexRowSchema = z.object({
  size: z.number(),
  /** Null never equals the file's modified time, so the file is compared by checksum. */
  localModified: z.number().nullable(),
  md5: z.string().nullable(),
  /** Null unless that copy is verified to be the file: during an overwrite, or after a mismatch. */
  driveFileId: z.string().nullable(),
  /** Null when the file was found in Drive instead of being uploaded. */
  lastUploadedAt: z.number().nullable(),
  /** The run that wrote the row. */
  runId: z.string(),
  /** True for a photo or video handled without the media location permission. */
  isRedacted: z.boolean(),
});
export type IndexRow = z.infer<typeof indexRowSchema>;

export const uploadSessionSchema = z.object({
  runId: z.string(),
  sessionUri: z.string(),
  bytesConfirmed: z.number(),
  totalBytes: z.number(),
  createdAt: z.number(),
  localModified: z.number().nullable(),
  md5: z.string(),
  isRedacted: z.boolean(),
  /** The id of the file that the session overwrites, or of the folder in which it creates one. */
  destinationId: z.string(),
});
export type UploadSession = z.infer<typeof uploadSessionSchema>;

/** A path that is not tried again in the run `runId`. */
export const failedPathSchema = z.object({ runId: z.string(), reason: failureReasonSchema });
export type FailedPath = z.infer<typeof failedPathSchema>;

import { z } from 'zod';

import { fileCountsSchema } from './runSchemas';

export const accountSchema = z.object({
  state: z.enum(['signedOut', 'signedIn', 'signInRequired']),
  /** Kept after a sign-out, to recognize the same account at the next sign-in. */
  id: z.string().nullable(),
  email: z.string().nullable(),
  rootFolderId: z.string().nullable(),
  rootFolderName: z.string(),
  isRootRenamePending: z.boolean(),
});
export type Account = z.infer<typeof accountSchema>;

export const DEFAULT_ACCOUNT: Account = {
  state: 'signedOut',
  id: null,
  email: null,
  rootFolderId: null,
  rootFolderName: 'Phone Backup',
  isRootRenamePending: false,
};

export const HINTS = [
  'notifications',
  'mediaLocation',
  'batteryOptimization',
  'hibernation',
] as const;
export type Hint = (typeof HINTS)[number];

export const settingsSchema = z.object({
  schedule: z.enum(['off', 'h12', 'daily', 'weekly']),
  preferredHour: z.int().min(0).max(23),
  /** 1 is Monday. */
  weekday: z.int().min(1).max(7),
  /** The wall time at which `h12` was chosen. */
  intervalStartWallTime: z.number(),
  wifiOnly: z.boolean(),
  chargingOnly: z.boolean(),
  dismissedHints: z.array(z.enum(HINTS)),
});
export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  schedule: 'daily',
  preferredHour: 2,
  weekday: 7,
  intervalStartWallTime: 0,
  wifiOnly: true,
  chargingOnly: false,
  dismissedHints: [],
};

export const sourceSchema = z.object({
  id: z.string(),
  treeUri: z.string(),
  /** Unique among the sources; also the name of the source's Drive folder. */
  displayName: z.string(),
  enabled: z.boolean(),
  isAvailable: z.boolean(),
  driveFolderId: z.string().nullable(),
  createdAt: z.number(),
  excludedPaths: z.array(z.string()),
  lastRunStatus: z.enum(['none', 'ok', 'partial', 'failed']),
  lastCounts: fileCountsSchema.nullable(),
});
export type BackupSource = z.infer<typeof sourceSchema>;

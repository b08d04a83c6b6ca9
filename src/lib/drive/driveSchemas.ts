import { z } from 'zod';

import type { DriveAccount, DriveFile } from './DriveClient';

export const FOLDER_MIME_TYPE = 'application/vnd.google-apps.folder';
export const GOOGLE_APPS_MIME_PREFIX = 'application/vnd.google-apps.';

/** Drive returns only the fields that a request names. */
export const FILE_FIELDS =
  'id,name,mimeType,size,md5Checksum,createdTime,modifiedTime,headRevisionId,trashed';

export const fileSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    mimeType: z.string(),
    size: z.string().optional(),
    md5Checksum: z.string().optional(),
    createdTime: z.string().optional(),
    modifiedTime: z.string().optional(),
    headRevisionId: z.string().optional(),
    trashed: z.boolean().optional(),
  })
  .transform((file): DriveFile => ({
    id: file.id,
    name: file.name,
    type: getFileType(file.mimeType),
    size: file.size ? Number(file.size) : null,
    md5: file.md5Checksum ?? null,
    createdAt: file.createdTime ? Date.parse(file.createdTime) : null,
    modifiedAt: file.modifiedTime ? Date.parse(file.modifiedTime) : null,
    headRevisionId: file.headRevisionId ?? null,
    isTrashed: file.trashed ?? false,
  }));

export const fileListSchema = z.object({
  files: z.array(fileSchema),
  nextPageToken: z.string().optional(),
});

export const generatedIdsSchema = z.object({ ids: z.array(z.string()).min(1) });

export const revisionSchema = z.object({ keepForever: z.literal(true) });

export const aboutSchema = z
  .object({ user: z.object({ permissionId: z.string(), emailAddress: z.string().optional() }) })
  .transform(({ user }): DriveAccount => ({
    id: user.permissionId,
    email: user.emailAddress ?? null,
  }));

function getFileType(mimeType: string): DriveFile['type'] {
  if (mimeType === FOLDER_MIME_TYPE) return 'folder';
  return mimeType.startsWith(GOOGLE_APPS_MIME_PREFIX) ? 'other' : 'file';
}

import type { DriveFile } from '@/lib/drive/DriveClient';
import { getErrorMessage } from '@/lib/getErrorMessage';
import { isApiError } from '@/lib/http/ApiError';

import { FileError } from './errors';
import type { PassContext } from './PassContext';
import { type FileUpload, uploadResumable } from './uploadResumable';

/** Creates or overwrites the Drive file. From here on the index row no longer matches any file. */
export function uploadFile(context: PassContext, upload: FileUpload): Promise<DriveFile> {
  const { remoteFile } = upload.task;
  return remoteFile ? overwriteFile(context, upload, remoteFile) : createFile(context, upload);
}

async function createFile(context: PassContext, upload: FileUpload): Promise<DriveFile> {
  const { folder, file, source } = upload.task;
  source.index.remove(file.relativePath);
  const parentId = await folder.ensureId();
  return context.ids.createItem({ parentId, name: file.name, type: 'file' }, (fileId) =>
    sendContent(context, upload, fileId, parentId),
  );
}

async function overwriteFile(
  context: PassContext,
  upload: FileUpload,
  remoteFile: DriveFile,
): Promise<DriveFile> {
  const { source, file } = upload.task;
  const row = source.index.get(file.relativePath);
  if (row) source.index.set(file.relativePath, { ...row, driveFileId: null });

  const isForeignContent = row?.md5 !== remoteFile.md5;
  const mayLoseLocation = upload.isRedacted && !(row?.isRedacted && row.lastUploadedAt !== null);
  if (isForeignContent || mayLoseLocation) await pinHeadRevision(context, remoteFile);
  return sendContent(context, upload, remoteFile.id, null);
}

/** Drive expires a replaced revision after about 30 days unless it is pinned. */
async function pinHeadRevision(
  { drive }: PassContext,
  { id, headRevisionId }: DriveFile,
): Promise<void> {
  if (headRevisionId === null) throw new FileError('pinFailed', 'Drive file has no headRevisionId');
  try {
    await drive.pinRevision(id, headRevisionId);
  } catch (error) {
    if (!isApiError(error, 'rejected', 'conflict')) throw error;
    throw new FileError(
      'pinFailed',
      `Pinning the previous revision failed: ${getErrorMessage(error)}`,
    );
  }
}

async function sendContent(
  context: PassContext,
  upload: FileUpload,
  fileId: string,
  parentId: string | null,
): Promise<DriveFile> {
  const { task, localFile, digest } = upload;
  const target = { fileId, parentId, name: task.file.name, modifiedAt: localFile.info.modifiedAt };
  if (!digest.content) return uploadResumable(context, upload, target);
  await localFile.assertDigestUnchanged(digest.md5);
  const file = await context.drive.uploadMultipart(target, digest.content);
  context.progress.addSentBytes(digest.size);
  return file;
}

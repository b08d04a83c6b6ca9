import type { DriveFile } from '@/lib/drive/DriveClient';
import { isMediaFile } from '@/lib/drive/mimeTypes';
import { ApiError, isApiError } from '@/lib/http/ApiError';
import type { UploadSession } from '@/lib/storage/fileSchemas';
import { hasElapsed } from '@/lib/time/hasElapsed';

import { FileError } from './errors';
import { MAX_SESSION_AGE_MS } from './limits';
import type { Digest, LocalFile } from './LocalFile';
import type { PassContext } from './PassContext';
import type { UploadTask } from './planUploads';
import { type FileUpload, uploadResumable } from './uploadResumable';

/** Makes Drive hold the content of `localFile`, and writes its index row once that is verified. */
export async function backUpFile(
  context: PassContext,
  task: UploadTask,
  localFile: LocalFile,
): Promise<'uploaded' | 'skipped'> {
  const { source, file, remoteFile } = task;
  const { size, modifiedAt } = localFile.info;
  const isRedacted = !context.hasMediaLocation && isMediaFile(file.name);

  function saveRow(
    { id }: DriveFile,
    digest: Pick<Digest, 'md5' | 'size'>,
    isUploaded: boolean,
  ): void {
    source.index.set(file.relativePath, {
      size: digest.size,
      localModified: modifiedAt,
      md5: digest.md5,
      driveFileId: id,
      lastUploadedAt: isUploaded ? context.services.clock.now() : null,
      uploadedByRunId: isUploaded ? context.runId : null,
      isRedacted,
    });
    source.sessions.remove(file.relativePath);
  }

  if (remoteFile)
    context.ids.releaseId({
      parentId: await task.folder.ensureId(),
      name: file.name,
      type: 'file',
    });

  // Android zeroes the GPS tags of this read, and that copy must not replace an original.
  const hasSameInfo =
    modifiedAt !== null && remoteFile?.modifiedAt === modifiedAt && remoteFile.size === size;
  if (isRedacted && hasSameInfo && remoteFile.md5 !== null && size !== null) {
    saveRow(remoteFile, { md5: remoteFile.md5, size }, false);
    return 'skipped';
  }

  const session = findSession(context, task, localFile, isRedacted);
  const digest =
    session && localFile.hasCompleteInfo
      ? { md5: session.md5, size: session.totalBytes, content: null }
      : await localFile.computeDigest();
  if (remoteFile && hasContent(remoteFile, digest)) {
    saveRow(remoteFile, digest, false);
    return 'skipped';
  }

  const upload = {
    task,
    localFile,
    digest,
    isRedacted,
    session: session?.md5 === digest.md5 ? session : null,
  };
  const uploaded = remoteFile
    ? await overwriteFile(context, upload, remoteFile)
    : await createFile(context, upload);
  source.sessions.remove(file.relativePath);
  if (uploaded.isTrashed) throw new ApiError('notFound', 'Uploaded file is trashed');
  if (!hasContent(uploaded, digest)) {
    const actual = `${uploaded.size} bytes, MD5 ${uploaded.md5}`;
    throw new FileError(
      'checksumMismatch',
      `Drive has ${actual}; expected ${digest.size} bytes, MD5 ${digest.md5}`,
    );
  }
  saveRow(uploaded, digest, true);
  return 'uploaded';
}

/** Returns the stored session if it is recent and was started for this version of the file. */
function findSession(
  { services }: PassContext,
  { source, file }: UploadTask,
  { info }: LocalFile,
  isRedacted: boolean,
): UploadSession | null {
  const session = source.sessions.get(file.relativePath);
  if (!session || hasElapsed(session.createdAt, MAX_SESSION_AGE_MS, services.clock.now()))
    return null;
  const isSameVersion =
    session.localModified === info.modifiedAt &&
    session.totalBytes === (info.size ?? session.totalBytes) &&
    session.isRedacted === isRedacted;
  return isSameVersion ? session : null;
}

function hasContent(file: DriveFile, digest: Digest): boolean {
  return file.md5 === digest.md5 && file.size === digest.size;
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
  // From here on the row may not describe Drive's copy, so it must never match the file again.
  if (row?.md5 === remoteFile.md5) {
    source.index.set(file.relativePath, { ...row, localModified: null });
  } else {
    source.index.remove(file.relativePath);
    await pinHeadRevision(context, remoteFile);
  }
  return sendContent(context, upload, remoteFile.id, null);
}

/** Keeps content that this phone did not upload, which Drive would expire after about 30 days. */
async function pinHeadRevision(
  { drive }: PassContext,
  { id, headRevisionId }: DriveFile,
): Promise<void> {
  if (headRevisionId === null) throw new FileError('pinFailed', 'Drive file has no headRevisionId');
  try {
    await drive.pinRevision(id, headRevisionId);
  } catch (error) {
    if (!isApiError(error, 'rejected', 'conflict')) throw error;
    throw new FileError('pinFailed', `Pinning the previous revision failed: ${String(error)}`);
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

import type { DriveFile } from '@/lib/drive/DriveClient';
import { isMediaFile } from '@/lib/drive/mimeTypes';
import { ApiError } from '@/lib/http/ApiError';
import type { IndexRow, UploadSession } from '@/lib/storage/fileSchemas';

import { FileError } from './errors';
import { isSessionExpired } from './isSessionExpired';
import type { Digest, LocalFile } from './LocalFile';
import type { PassContext } from './PassContext';
import type { UploadTask } from './planUploads';
import { uploadFile } from './uploadFile';

/** Makes Drive hold the content of `localFile`, and indexes its Drive id once that is verified. */
export async function backUpFile(
  context: PassContext,
  task: UploadTask,
  localFile: LocalFile,
): Promise<'uploaded' | 'skipped'> {
  const { source, file, folder, remoteFile } = task;
  const isRedacted = !context.hasMediaLocation && isMediaFile(file.name);

  function saveRow({ id, md5, size }: DriveFile, changes?: Partial<IndexRow>): void {
    source.index.set(file.relativePath, {
      size: size ?? 0,
      localModified: localFile.info.modifiedAt,
      md5,
      driveFileId: id,
      lastUploadedAt: null,
      runId: context.runId,
      isRedacted,
      ...changes,
    });
    source.sessions.remove(file.relativePath);
  }

  if (remoteFile) {
    context.ids.releaseId({ parentId: await folder.ensureId(), name: file.name, type: 'file' });
  }

  // Android zeroes the GPS tags of this read, and that copy must not replace an original.
  if (
    remoteFile &&
    isRedacted &&
    mayBeOriginal(remoteFile, localFile, source.index.get(file.relativePath))
  ) {
    saveRow(remoteFile);
    return 'skipped';
  }

  const stored = findSession(context, task, localFile, isRedacted);
  const digest =
    stored && localFile.hasCompleteInfo
      ? { md5: stored.md5, size: stored.totalBytes, content: null }
      : await localFile.computeDigest();
  if (remoteFile && hasContent(remoteFile, digest)) {
    saveRow(remoteFile);
    return 'skipped';
  }

  const session = stored?.md5 === digest.md5 ? stored : null;
  const uploaded = await uploadFile(context, { task, localFile, digest, isRedacted, session });
  if (uploaded.isTrashed) throw new ApiError('notFound', 'Uploaded file is trashed');
  if (!hasContent(uploaded, digest)) {
    saveRow(uploaded, { driveFileId: null });
    const actual = `${uploaded.size} bytes, MD5 ${uploaded.md5}`;
    throw new FileError(
      'checksumMismatch',
      `Drive has ${actual}; expected ${digest.size} bytes, MD5 ${digest.md5}`,
    );
  }
  saveRow(uploaded, { lastUploadedAt: context.services.clock.now() });
  return 'uploaded';
}

/** True when the Drive copy has the file's size and modified time and is not known to be wrong. */
function mayBeOriginal(
  remoteFile: DriveFile,
  { info, hasCompleteInfo }: LocalFile,
  row: IndexRow | undefined,
): boolean {
  const isKnownWrong = row?.driveFileId === null && row.md5 === remoteFile.md5;
  return (
    !isKnownWrong &&
    hasCompleteInfo &&
    remoteFile.size === info.size &&
    remoteFile.modifiedAt === info.modifiedAt
  );
}

/** Returns the stored session if it is recent and was started for this version of the file. */
function findSession(
  { services }: PassContext,
  { source, file }: UploadTask,
  { info }: LocalFile,
  isRedacted: boolean,
): UploadSession | null {
  const session = source.sessions.get(file.relativePath);
  if (!session || isSessionExpired(session, services.clock.now())) return null;
  const isSameVersion =
    session.localModified === info.modifiedAt &&
    session.totalBytes === (info.size ?? session.totalBytes) &&
    session.isRedacted === isRedacted;
  return isSameVersion ? session : null;
}

function hasContent(file: DriveFile, digest: Digest): boolean {
  return file.md5 === digest.md5 && file.size === digest.size;
}

import type { DriveFile, UploadState, UploadTarget } from '@/lib/drive/DriveClient';
import { ApiError, isApiError } from '@/lib/http/ApiError';
import type { UploadSession } from '@/lib/storage/fileSchemas';

import { FileError } from './errors';
import { CHUNK_BYTES, MAX_SESSION_RESTARTS } from './limits';
import type { Digest, LocalFile } from './LocalFile';
import type { PassContext } from './PassContext';
import type { UploadTask } from './planUploads';

export interface FileUpload {
  task: UploadTask;
  localFile: LocalFile;
  digest: Digest;
  isRedacted: boolean;
  /** A stored session for exactly this content. */
  session: UploadSession | null;
}

/** Continues the stored session, or starts one. A session that Drive rejects restarts from 0. */
export async function uploadResumable(
  context: PassContext,
  upload: FileUpload,
  target: UploadTarget,
): Promise<DriveFile> {
  const { source, file } = upload.task;
  let stored = upload.session?.destinationId === getDestinationId(target) ? upload.session : null;

  for (let restartCount = 0; ; restartCount++) {
    try {
      if (stored) return await resumeSession(context, upload, stored);
      const session = await startSession(context, upload, target);
      return await sendChunks(context, upload, session, { isComplete: false, bytesConfirmed: 0 });
    } catch (error) {
      const isExpired = isApiError(error, 'sessionExpired');
      const isOutdated = error instanceof FileError && error.reason !== 'unreadable';
      // A 403 for the quota also ends the session, which could repeat it after space is freed.
      if (isExpired || isOutdated || isApiError(error, 'driveFull')) {
        source.sessions.remove(file.relativePath);
      }
      if (!isExpired || restartCount === MAX_SESSION_RESTARTS) throw error;
      const message = `Upload session rejected; restarting from 0: ${source.displayName}/${file.relativePath}`;
      context.storage.log.write('warn', message, context.runId);
      stored = null;
    }
  }
}

async function startSession(
  { drive, runId, services }: PassContext,
  { task, digest, isRedacted }: FileUpload,
  target: UploadTarget,
): Promise<UploadSession> {
  const session: UploadSession = {
    runId,
    sessionUri: await drive.startUploadSession(target, digest.size),
    bytesConfirmed: 0,
    totalBytes: digest.size,
    createdAt: services.clock.now(),
    localModified: target.modifiedAt,
    md5: digest.md5,
    isRedacted,
    destinationId: getDestinationId(target),
  };
  task.source.sessions.set(task.file.relativePath, session);
  return session;
}

/** Drive's offset decides, because it can hold part of a chunk that was never acknowledged. */
async function resumeSession(
  context: PassContext,
  upload: FileUpload,
  session: UploadSession,
): Promise<DriveFile> {
  const { source, file } = upload.task;
  const state = await context.drive.queryUploadSession(session);
  if (state.isComplete) {
    // The reply can describe the file as it was when the session completed, days ago.
    const current = await context.drive.getFile(state.file.id);
    if (current && !current.isTrashed && current.md5 === session.md5) return current;
    throw new ApiError(
      'sessionExpired',
      'File of the completed session has since changed in Drive',
    );
  }
  const position = `byte ${state.bytesConfirmed} of ${session.totalBytes}`;
  const message = `Resuming at ${position}: ${source.displayName}/${file.relativePath}`;
  context.storage.log.write('info', message, context.runId);
  if (state.bytesConfirmed > session.bytesConfirmed) context.progress.markAdvanced();
  return sendChunks(context, upload, session, state);
}

async function sendChunks(
  { drive, progress }: PassContext,
  { task, localFile }: FileUpload,
  session: UploadSession,
  initialState: UploadState,
): Promise<DriveFile> {
  let state = initialState;
  while (!state.isComplete) {
    const offset = state.bytesConfirmed;
    task.source.sessions.set(task.file.relativePath, { ...session, bytesConfirmed: offset });
    progress.setFileOffset(task, offset);

    const length = Math.min(CHUNK_BYTES, session.totalBytes - offset);
    const isLastChunk = offset + length === session.totalBytes;
    if (isLastChunk) await localFile.assertDigestUnchanged(session.md5);
    const chunk = await localFile.read(offset, length);
    if (chunk.length !== length) {
      throw new FileError('changed', `File ends before byte ${offset + length}`);
    }

    state = await drive.uploadChunk(session, offset, chunk);
    progress.addSentBytes((state.isComplete ? session.totalBytes : state.bytesConfirmed) - offset);
  }
  return state.file;
}

function getDestinationId({ parentId, fileId }: UploadTarget): string {
  return parentId ?? fileId;
}

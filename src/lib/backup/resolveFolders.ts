import type { DriveFile } from '@/lib/drive/DriveClient';

import type { OpenSource, PassContext } from './PassContext';
import { RemoteFolder } from './RemoteFolder';

/** Checks the root folder by id; else clears the ids beneath it and finds or creates it by name. */
export async function resolveRootFolder(context: PassContext): Promise<RemoteFolder> {
  const { control, runId, storage } = context;
  const { rootFolderId, rootFolderName } = storage.account.get();
  const existing = await getUntrashedFolder(context, rootFolderId);
  if (existing) {
    await applyPendingRename(context, existing);
    return new RemoteFolder(context, { id: existing.id });
  }

  control.abortSignal.throwIfAborted();
  if (rootFolderId !== null) {
    storage.log.write('warn', 'Root folder is deleted or trashed in Drive; recreating it', runId);
    storage.clearDriveState();
  }
  const root = await RemoteFolder.openMyDrive(context).findSubfolder(rootFolderName);
  const id = await root.ensureId();
  control.abortSignal.throwIfAborted();
  const isRootRenamePending = storage.account.get().rootFolderName !== rootFolderName;
  storage.account.update({ rootFolderId: id, isRootRenamePending });
  return root;
}

/** Does the same for the Drive folder of `source`. */
export async function resolveSourceFolder(
  context: PassContext,
  root: RemoteFolder,
  source: OpenSource,
): Promise<RemoteFolder> {
  const { control, runId, storage } = context;
  const driveFolderId = storage.sources.find(source.id)?.driveFolderId ?? null;
  const existing = await getUntrashedFolder(context, driveFolderId);
  if (existing) return new RemoteFolder(context, { id: existing.id });

  control.abortSignal.throwIfAborted();
  if (driveFolderId !== null) {
    storage.log.write(
      'warn',
      `Drive folder is deleted or trashed; recreating it: ${source.displayName}`,
      runId,
    );
  }
  storage.clearSourceDriveState(source.id);
  const folder = await root.findSubfolder(source.displayName);
  const id = await folder.ensureId();
  control.abortSignal.throwIfAborted();
  storage.sources.updateSource(source.id, { driveFolderId: id });
  return folder;
}

async function getUntrashedFolder(
  { drive }: PassContext,
  id: string | null,
): Promise<DriveFile | null> {
  const folder = id === null ? null : await drive.getFile(id);
  return folder?.isTrashed ? null : folder;
}

async function applyPendingRename(
  { control, drive, storage }: PassContext,
  root: DriveFile,
): Promise<void> {
  const { rootFolderName, isRootRenamePending } = storage.account.get();
  if (!isRootRenamePending) return;
  await drive.renameFile(root.id, rootFolderName);
  control.abortSignal.throwIfAborted();
  storage.account.update({
    isRootRenamePending: storage.account.get().rootFolderName !== rootFolderName,
  });
}

import { traverseConcurrently } from '@/lib/async/traverseConcurrently';
import type { DriveFile } from '@/lib/drive/DriveClient';
import { MAX_CONCURRENT_REQUESTS } from '@/lib/drive/DriveConnection';

import type { ComparedDirectory } from './compareWithIndex';
import type { OpenSource, PassContext } from './PassContext';
import { getChildKey, type RemoteFolder } from './RemoteFolder';
import type { ScannedFile } from './scanSource';

export interface UploadTask {
  source: OpenSource;
  file: ScannedFile;
  folder: RemoteFolder;
  /** The Drive file at the same path. */
  remoteFile: DriveFile | null;
}

interface PlanNode {
  directory: ComparedDirectory;
  folder: RemoteFolder;
}

/**
 * Lists Drive down from the source folder, only along paths with new or changed files. Returns
 * those files, and the indexed files that a listing shows to be missing; counts all others.
 */
export async function planUploads(
  context: PassContext,
  source: OpenSource,
  root: PlanNode,
): Promise<UploadTask[]> {
  const { failures, progress, slicer } = context;
  const tasks: UploadTask[] = [];

  async function planDirectory({ directory, folder }: PlanNode): Promise<PlanNode[]> {
    if (folder.isPreexisting && !directory.hasChanges) return countSubtree(directory);
    let children: Map<string, DriveFile>;
    try {
      children = await folder.listChildren();
    } catch (error) {
      const fileError = failures.toFileError(error);
      return countSubtree(directory, (file) =>
        failures.recordFailure(source, file.relativePath, fileError),
      );
    }

    await slicer.forEach(directory.changedFiles, (file) => {
      tasks.push({
        source,
        file,
        folder,
        remoteFile: children.get(getChildKey('file', file.name)) ?? null,
      });
    });
    await slicer.forEach(directory.indexedFiles, ({ file, driveFileId, isUploadedInRun }) => {
      const remoteFile = children.get(getChildKey('file', file.name)) ?? null;
      if (remoteFile?.id === driveFileId) {
        progress.countIndexedFile(source.id, file, isUploadedInRun);
        return;
      }
      // Without its row the file is tried again even if this upload fails or is interrupted.
      source.index.remove(file.relativePath);
      tasks.push({ source, file, folder, remoteFile });
    });

    const nodes: PlanNode[] = [];
    for (const child of directory.directories) {
      nodes.push({ directory: child, folder: await folder.findSubfolder(child.name) });
    }
    return nodes;
  }

  /** Counts a subtree that is not listed in Drive. */
  async function countSubtree(
    directory: ComparedDirectory,
    failFile?: (file: ScannedFile) => void,
  ): Promise<[]> {
    await slicer.forEach(directory.indexedFiles, ({ file, isUploadedInRun }) =>
      progress.countIndexedFile(source.id, file, isUploadedInRun),
    );
    if (failFile) await slicer.forEach(directory.changedFiles, failFile);
    for (const child of directory.directories) await countSubtree(child, failFile);
    return [];
  }

  await traverseConcurrently(root, MAX_CONCURRENT_REQUESTS, planDirectory);
  return tasks;
}

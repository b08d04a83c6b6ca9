import type { IndexRow } from '@/lib/storage/fileSchemas';

import type { OpenSource, PassContext } from './PassContext';
import type { ScannedDirectory, ScannedFile } from './scanSource';

export interface IndexedFile {
  file: ScannedFile;
  driveFileId: string;
  isUploadedInRun: boolean;
}

export interface ComparedDirectory {
  name: string;
  changedFiles: ScannedFile[];
  indexedFiles: IndexedFile[];
  directories: ComparedDirectory[];
  /** True when this directory or one beneath it has a new or changed file. */
  hasChanges: boolean;
}

/** Sorts the scanned files by their index rows. Reads no content and sends no request. */
export async function compareWithIndex(
  context: PassContext,
  source: OpenSource,
  directory: ScannedDirectory,
): Promise<ComparedDirectory> {
  const changedFiles: ScannedFile[] = [];
  const indexedFiles: IndexedFile[] = [];
  await context.slicer.forEach(directory.files, (file) => {
    const row = source.index.get(file.relativePath);
    if (row?.driveFileId && isUnchanged(context, file, row)) {
      const isUploadedInRun = row.runId === context.runId && row.lastUploadedAt !== null;
      indexedFiles.push({ file, driveFileId: row.driveFileId, isUploadedInRun });
    } else if (!context.failures.recountFailure(source, file.relativePath)) {
      changedFiles.push(file);
    }
  });

  const directories: ComparedDirectory[] = [];
  for (const child of directory.directories) {
    directories.push(await compareWithIndex(context, source, child));
  }
  const hasChanges = changedFiles.length > 0 || directories.some((child) => child.hasChanges);
  return { name: directory.name, changedFiles, indexedFiles, directories, hasChanges };
}

function isUnchanged(
  { hasMediaLocation, runId }: PassContext,
  file: ScannedFile,
  row: IndexRow,
): boolean {
  if (row.isRedacted && hasMediaLocation) return false;
  if (file.modifiedAt !== row.localModified || (file.size ?? row.size) !== row.size) return false;
  // Hashing a file with incomplete metadata in every execution could keep a run from finishing.
  return (file.modifiedAt !== null && file.size !== null) || row.runId === runId;
}

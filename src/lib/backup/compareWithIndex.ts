import type { IndexRow } from '@/lib/storage/fileSchemas';

import type { OpenSource, PassContext } from './PassContext';
import type { ScannedDirectory, ScannedFile } from './scanSource';

export interface IndexedFile {
  file: ScannedFile;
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
    if (row && isUnchanged(file, row, context.hasMediaLocation)) {
      indexedFiles.push({ file, isUploadedInRun: row.uploadedByRunId === context.runId });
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

function isUnchanged(file: ScannedFile, row: IndexRow, hasMediaLocation: boolean): boolean {
  if (row.isRedacted && hasMediaLocation) return false;
  return (
    file.modifiedAt !== null && file.modifiedAt === row.localModified && file.size === row.size
  );
}

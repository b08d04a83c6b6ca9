import { raceWithSignal } from '@/lib/async/raceWithSignal';
import { traverseConcurrently } from '@/lib/async/traverseConcurrently';
import { getErrorMessage } from '@/lib/getErrorMessage';
import type { DocumentInfo, FileInfo } from '@/lib/services/FileSystem';
import { joinPath } from '@/lib/sources/relativePath';

import { FileError } from './errors';
import { MAX_DIRECTORY_DEPTH, MAX_FILES_PER_SOURCE } from './limits';
import type { OpenSource, PassContext } from './PassContext';

const SCAN_CONCURRENCY = 4;

export interface ScannedFile extends FileInfo {
  uri: string;
  name: string;
  relativePath: string;
}

export interface ScannedDirectory {
  uri: string;
  name: string;
  relativePath: string;
  depth: number;
  files: ScannedFile[];
  directories: ScannedDirectory[];
}

interface Scan {
  context: PassContext;
  excludedPaths: Set<string>;
  fileCount: number;
  errors: { relativePath: string; error: FileError }[];
}

/**
 * Lists the source without its excluded subtrees, and records each path that it cannot include.
 * Resolves to null when the source is unavailable or has too many files.
 */
export async function scanSource(
  context: PassContext,
  source: OpenSource,
): Promise<ScannedDirectory | null> {
  const scan: Scan = {
    context,
    excludedPaths: new Set(source.excludedPaths),
    fileCount: 0,
    errors: [],
  };
  const root = createDirectory(source.treeUri, source.displayName, '', 0);
  await traverseConcurrently(root, SCAN_CONCURRENCY, (directory) => scanDirectory(scan, directory));

  // Checked last, because a volume removed mid-scan looks like many unreadable directories.
  if (!(await checkAvailability(context, source))) return null;

  const isTooLarge = scan.fileCount > MAX_FILES_PER_SOURCE;
  const tooLargeError = new FileError('tooManyFiles', `More than ${MAX_FILES_PER_SOURCE} files`);
  const errors = isTooLarge ? [{ relativePath: '', error: tooLargeError }] : scan.errors;
  context.progress.addFiles(source.id, errors.length + (isTooLarge ? 0 : scan.fileCount));
  for (const { relativePath, error } of errors) {
    context.failures.reportFailure(source, relativePath, error);
  }
  return isTooLarge ? null : root;
}

export async function checkAvailability(
  context: PassContext,
  source: OpenSource,
): Promise<boolean> {
  const { control, progress, runId, services, storage } = context;
  const info = await raceWithSignal(
    services.fileSystem.getInfo(source.treeUri),
    control.stopSignal,
  );
  control.abortSignal.throwIfAborted();
  storage.sources.setAvailable(source.id, info !== null);
  if (info === null) {
    progress.markUnavailable(source.id);
    storage.log.write('error', `Source is unavailable: ${source.displayName}`, runId);
  }
  return info !== null;
}

async function scanDirectory(scan: Scan, directory: ScannedDirectory): Promise<ScannedDirectory[]> {
  if (scan.fileCount > MAX_FILES_PER_SOURCE) return [];
  const entries = await listEntries(scan, directory);
  const fileNames = new Set<string>();
  const directoryNames = new Set<string>();

  await scan.context.slicer.forEach(entries, ({ uri, name, isDirectory, size, modifiedAt }) => {
    const relativePath = joinPath(directory.relativePath, name);
    if (isDirectory && scan.excludedPaths.has(relativePath)) return;

    const names = isDirectory ? directoryNames : fileNames;
    if (names.has(name)) {
      scan.errors.push({
        relativePath,
        error: new FileError('duplicateName', 'Name is not unique'),
      });
    } else if (isDirectory) {
      directory.directories.push(createDirectory(uri, name, relativePath, directory.depth + 1));
    } else {
      directory.files.push({ uri, name, relativePath, size, modifiedAt });
    }
    names.add(name);
  });

  scan.fileCount += directory.files.length;
  scan.context.progress.addScannedFiles(directory.files.length);
  return directory.directories;
}

async function listEntries(
  scan: Scan,
  { uri, relativePath, depth }: ScannedDirectory,
): Promise<DocumentInfo[]> {
  const { control, services } = scan.context;
  if (depth > MAX_DIRECTORY_DEPTH) {
    const error = new FileError('tooDeep', `Depth ${depth} exceeds ${MAX_DIRECTORY_DEPTH}`);
    scan.errors.push({ relativePath, error });
    return [];
  }
  try {
    return await raceWithSignal(services.fileSystem.listChildren(uri), control.stopSignal);
  } catch (cause) {
    control.stopSignal.throwIfAborted();
    scan.errors.push({
      relativePath,
      error: new FileError('unreadableDirectory', getErrorMessage(cause)),
    });
    return [];
  }
}

function createDirectory(
  uri: string,
  name: string,
  relativePath: string,
  depth: number,
): ScannedDirectory {
  return { uri, name, relativePath, depth, files: [], directories: [] };
}

import type { Stats } from 'node:fs';
import { open, readdir, stat } from 'node:fs/promises';
import { basename, join } from 'node:path';

import type { DocumentInfo, FileSystem } from '@/lib/services/FileSystem';

/** The local disk, with paths as URIs. The picker returns `pickedPath`. */
export function createNodeFileSystem(pickedPath: string): FileSystem {
  return {
    pickDirectory: async () => ({ treeUri: pickedPath, name: basename(pickedPath) }),
    listChildren,
    getInfo: (path) =>
      stat(path).then(
        (stats) => describeEntry(path, stats),
        () => null,
      ),
    readBytes,
    releaseGrant: async () => {},
  };
}

/** Follows links to files. Links to directories can form cycles, and Android has no special files. */
async function listChildren(directoryPath: string): Promise<DocumentInfo[]> {
  const entries = await readdir(directoryPath, { withFileTypes: true });
  const documents = await Promise.all(
    entries.map(async (entry) => {
      const path = join(directoryPath, entry.name);
      const stats = await stat(path).catch(() => null);
      if (entry.isDirectory() || entry.isFile() || stats?.isFile()) {
        return [{ ...describeEntry(path, stats), isDirectory: entry.isDirectory() }];
      }
      console.warn(`Ignoring ${path}: not a regular file or directory`);
      return [];
    }),
  );
  return documents.flat();
}

function describeEntry(path: string, stats: Stats | null): DocumentInfo {
  return {
    uri: path,
    name: basename(path),
    isDirectory: stats?.isDirectory() ?? false,
    size: stats?.size ?? null,
    modifiedAt: stats && Math.floor(stats.mtimeMs),
  };
}

async function readBytes(path: string, offset: number, length: number): Promise<Uint8Array> {
  const file = await open(path);
  try {
    const { buffer, bytesRead } = await file.read(Buffer.allocUnsafe(length), 0, length, offset);
    return buffer.subarray(0, bytesRead);
  } finally {
    await file.close();
  }
}

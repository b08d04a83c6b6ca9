import { CHUNK_BYTES } from '@/lib/backup/limits';
import { isMediaFile } from '@/lib/drive/mimeTypes';
import type { DocumentInfo, FileSystem } from '@/lib/services/FileSystem';
import type { Hasher } from '@/lib/services/Hasher';
import { getBaseName } from '@/lib/sources/relativePath';

import { generateContent } from './generateContent';

const TREE_URI_PREFIX = 'content://com.android.externalstorage.documents/tree/';
const REDACTED_SEED_OFFSET = 500_000;

export interface FakeFile {
  size: number;
  modifiedAt: number | null;
  seed: number;
  /** Imitates a provider that reports no size. */
  isSizeHidden?: boolean;
}

/** Shared storage behind Android's document provider. Paths look like `DCIM/Camera/a.jpg`. */
export class FakeFileSystem implements FileSystem {
  readonly files = new Map<string, FakeFile>();
  readonly grantedPaths = new Set<string>();
  readonly unreadablePaths = new Set<string>();
  readonly bytesReadByPath = new Map<string, number>();
  readonly listedPaths: string[] = [];
  /** What the user does in the system picker. */
  pickPath: () => Promise<string | null> = async () => null;
  /** Hooks run before the operation takes effect, and can delay it. */
  onList: (path: string) => unknown = () => {};
  onRead: (path: string, offset: number) => unknown = () => {};
  private readonly childPathsByDirectory = new Map<string, Set<string>>();
  private writeCount = 0;

  constructor(private readonly hasMediaLocation: () => boolean) {}

  /** Each call gives the file new content and a later modified time. */
  writeFile(path: string, size: number, overrides: Partial<FakeFile> = {}): void {
    const seed = ++this.writeCount;
    this.files.set(path, { size, seed, modifiedAt: 1_790_000_000_000 + seed * 1000, ...overrides });
    this.linkToParent(path);
  }

  updateFile(path: string, changes: Partial<FakeFile>): void {
    this.files.set(path, { ...this.requireFile(path), ...changes });
  }

  createDirectory(path: string): void {
    if (this.childPathsByDirectory.has(path)) return;
    this.childPathsByDirectory.set(path, new Set());
    this.linkToParent(path);
  }

  remove(path: string): void {
    for (const childPath of this.childPathsByDirectory.get(path) ?? []) this.remove(childPath);
    this.childPathsByDirectory.delete(path);
    this.files.delete(path);
    this.childPathsByDirectory.get(getParentPath(path))?.delete(path);
  }

  /** The checksum of the original content, without redaction. */
  computeMd5(path: string, hasher: Hasher): string {
    const { seed, size } = this.requireFile(path);
    const hash = hasher.createMd5();
    for (let offset = 0; offset < size; offset += CHUNK_BYTES) {
      hash.update(generateContent(seed, offset, Math.min(CHUNK_BYTES, size - offset)));
    }
    return hash.digest('hex');
  }

  async pickDirectory() {
    const path = await this.pickPath();
    if (path === null) return null;
    this.grantedPaths.add(path);
    return {
      treeUri: TREE_URI_PREFIX + encodeURIComponent(`primary:${path}`),
      name: getBaseName(path),
    };
  }

  async listChildren(directoryUri: string): Promise<DocumentInfo[]> {
    const { treeUri, path } = parseUri(directoryUri);
    this.listedPaths.push(path);
    await this.onList(path);
    const childPaths = this.childPathsByDirectory.get(path);
    if (!childPaths || !this.isReadable(directoryUri)) throw new Error(`Cannot query ${path}`);
    return Array.from(childPaths, (childPath) => this.describe(treeUri, childPath));
  }

  async getInfo(uri: string): Promise<DocumentInfo | null> {
    const { treeUri, treePath, path } = parseUri(uri);
    const exists = this.files.has(path) || this.childPathsByDirectory.has(path);
    return exists && this.grantedPaths.has(treePath) ? this.describe(treeUri, path) : null;
  }

  async readBytes(uri: string, offset: number, length: number): Promise<Uint8Array> {
    const { path } = parseUri(uri);
    const readLength = Math.max(0, Math.min(length, this.requireFile(path).size - offset));
    await this.onRead(path, offset);
    if (!this.isReadable(uri)) throw new Error(`Cannot open ${path}`);
    const { seed, size } = this.requireFile(path);
    this.bytesReadByPath.set(path, (this.bytesReadByPath.get(path) ?? 0) + readLength);

    const isRedacted = !this.hasMediaLocation() && isMediaFile(path);
    const content = generateContent(
      isRedacted ? seed + REDACTED_SEED_OFFSET : seed,
      offset,
      readLength,
    );
    // expo-file-system pads with zeros when the file shrinks during the read.
    return size < offset + readLength
      ? content.slice().fill(0, Math.max(0, size - offset))
      : content;
  }

  async releaseGrant(treeUri: string): Promise<void> {
    this.grantedPaths.delete(parseUri(treeUri).treePath);
  }

  private isReadable(uri: string): boolean {
    const { treePath, path } = parseUri(uri);
    return this.grantedPaths.has(treePath) && !this.unreadablePaths.has(path);
  }

  private describe(treeUri: string, path: string): DocumentInfo {
    const file = this.files.get(path);
    return {
      uri: `${treeUri}/document/${encodeURIComponent(`primary:${path}`)}`,
      name: getBaseName(path),
      isDirectory: !file,
      size: file && !file.isSizeHidden ? file.size : null,
      modifiedAt: file?.modifiedAt ?? null,
    };
  }

  private requireFile(path: string): FakeFile {
    const file = this.files.get(path);
    if (!file) throw new Error(`No such file: ${path}`);
    return file;
  }

  private linkToParent(path: string): void {
    if (!path.includes('/')) return;
    this.createDirectory(getParentPath(path));
    this.childPathsByDirectory.get(getParentPath(path))?.add(path);
  }
}

function getParentPath(path: string): string {
  return path.slice(0, Math.max(0, path.lastIndexOf('/')));
}

function parseUri(uri: string): { treeUri: string; treePath: string; path: string } {
  const [treeId = '', documentId = treeId] = uri.slice(TREE_URI_PREFIX.length).split('/document/');
  const toPath = (id: string) => decodeURIComponent(id).slice('primary:'.length);
  return { treeUri: TREE_URI_PREFIX + treeId, treePath: toPath(treeId), path: toPath(documentId) };
}

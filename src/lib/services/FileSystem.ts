export interface FileInfo {
  /** Null when the document provider does not report the value. */
  size: number | null;
  modifiedAt: number | null;
}

export interface DocumentInfo extends FileInfo {
  uri: string;
  name: string;
  isDirectory: boolean;
}

/** Read access to picked directories. A tree URI is accepted wherever a directory URI is. */
export interface FileSystem {
  /** Opens the system picker and persists the grant. Resolves to null when nothing is picked. */
  pickDirectory(): Promise<{ treeUri: string; name: string } | null>;
  /** Rejects when the directory is unreadable; an empty array always means an empty directory. */
  listChildren(directoryUri: string): Promise<DocumentInfo[]>;
  /** Resolves to null when the document is missing or its grant is revoked. */
  getInfo(uri: string): Promise<DocumentInfo | null>;
  /** Returns fewer than `length` bytes at the end of the file, or zeros if it shrinks mid-read. */
  readBytes(uri: string, offset: number, length: number): Promise<Uint8Array>;
  releaseGrant(treeUri: string): Promise<void>;
}

/** The alias of My Drive. It is valid as a parent only. */
export const MY_DRIVE_ID = 'root';

export interface DriveFile {
  id: string;
  name: string;
  /** `other` is an item without binary content, such as a Google Doc or a shortcut. */
  type: 'file' | 'folder' | 'other';
  size: number | null;
  md5: string | null;
  createdAt: number | null;
  modifiedAt: number | null;
  headRevisionId: string | null;
  /** Also true when an ancestor is trashed. */
  isTrashed: boolean;
}

export interface DriveAccount {
  id: string;
  email: string | null;
}

export interface UploadTarget {
  fileId: string;
  /** The parent of a new file, or null to overwrite the existing file `fileId`. */
  parentId: string | null;
  name: string;
  modifiedAt: number | null;
}

export type UploadState =
  { isComplete: false; bytesConfirmed: number } | { isComplete: true; file: DriveFile };

export interface UploadSessionRef {
  sessionUri: string;
  totalBytes: number;
}

/** Each method retries transient errors and then rejects with an `ApiError`. */
export interface DriveClient {
  getAccount(): Promise<DriveAccount>;
  /** Resolves to null when the item does not exist. */
  getFile(fileId: string): Promise<DriveFile | null>;
  /** Lists the children that are not trashed, across all pages. */
  listChildren(parentId: string): Promise<DriveFile[]>;
  generateIds(count: number): Promise<string[]>;
  createFolder(folderId: string, parentId: string, name: string): Promise<DriveFile>;
  renameFile(fileId: string, name: string): Promise<DriveFile>;
  pinRevision(fileId: string, revisionId: string): Promise<void>;
  uploadMultipart(target: UploadTarget, content: Uint8Array): Promise<DriveFile>;
  /** Resolves to the session URI, which is a credential. */
  startUploadSession(target: UploadTarget, totalBytes: number): Promise<string>;
  queryUploadSession(session: UploadSessionRef): Promise<UploadState>;
  /** Drive may confirm fewer bytes than `chunk` holds. */
  uploadChunk(session: UploadSessionRef, offset: number, chunk: Uint8Array): Promise<UploadState>;
}

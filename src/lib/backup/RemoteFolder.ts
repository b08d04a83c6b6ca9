import { type DriveFile, MY_DRIVE_ID } from '@/lib/drive/DriveClient';

import type { PassContext } from './PassContext';

type FolderOrigin = { id: string } | { parent: RemoteFolder; name: string };

/** A Drive folder that exists, or that is created when the first file needs it. */
export class RemoteFolder {
  private pendingId: Promise<string> | null = null;
  private pendingListing: Promise<Map<string, DriveFile>> | null = null;

  constructor(
    private readonly context: PassContext,
    private readonly origin: FolderOrigin,
  ) {}

  static openMyDrive(context: PassContext): RemoteFolder {
    return new RemoteFolder(context, { id: MY_DRIVE_ID });
  }

  /** False for a folder that was absent from its parent's listing. */
  get isPreexisting(): boolean {
    return 'id' in this.origin;
  }

  /** Lists the folder once. The result is keyed by `getChildKey`, which matches names exactly. */
  listChildren(): Promise<Map<string, DriveFile>> {
    this.pendingListing ??= this.fetchChildren();
    return this.pendingListing;
  }

  async findSubfolder(name: string): Promise<RemoteFolder> {
    const child = (await this.listChildren()).get(getChildKey('folder', name));
    if (!child) return new RemoteFolder(this.context, { parent: this, name });
    this.context.ids.releaseId({ parentId: await this.ensureId(), name, type: 'folder' });
    return new RemoteFolder(this.context, { id: child.id });
  }

  /** Creates the folder and its ancestors if needed. After a failure the next call tries again. */
  async ensureId(): Promise<string> {
    if ('id' in this.origin) return this.origin.id;
    this.pendingId ??= this.create(this.origin.parent, this.origin.name).catch((error: unknown) => {
      this.pendingId = null;
      throw error;
    });
    return this.pendingId;
  }

  private async create(parent: RemoteFolder, name: string): Promise<string> {
    const { drive, ids } = this.context;
    const parentId = await parent.ensureId();
    const folder = await ids.createItem({ parentId, name, type: 'folder' }, (id) =>
      drive.createFolder(id, parentId, name),
    );
    return folder.id;
  }

  private async fetchChildren(): Promise<Map<string, DriveFile>> {
    const children = new Map<string, DriveFile>();
    if (!('id' in this.origin)) return children;
    const files = await this.context.drive.listChildren(this.origin.id);
    await this.context.slicer.forEach(files, (file) => {
      const key = getChildKey(file.type, file.name);
      const duplicate = children.get(key);
      if (!duplicate || isOlder(file, duplicate)) children.set(key, file);
    });
    return children;
  }
}

export function getChildKey(type: DriveFile['type'], name: string): string {
  return `${type}/${name}`;
}

/** Drive allows duplicate names. The oldest item wins, so that every run picks the same one. */
function isOlder(file: DriveFile, other: DriveFile): boolean {
  if (file.createdAt === other.createdAt) return file.id < other.id;
  return (file.createdAt ?? 0) < (other.createdAt ?? 0);
}

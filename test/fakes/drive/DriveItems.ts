import type { Clock } from '@/lib/services/Clock';

import { HttpError } from './http';

export const FOLDER_TYPE = 'application/vnd.google-apps.folder';
const MAX_FOLDER_DEPTH = 100;
const MAX_PINNED_REVISIONS = 200;
const DEFAULT_FIELDS = 'kind,id,name,mimeType';

export interface Revision {
  id: string;
  md5: string;
  size: number;
  keepForever: boolean;
}

export interface DriveItem {
  id: string;
  name: string;
  mimeType: string;
  parentId: string;
  createdTime: string;
  modifiedTime: string;
  isExplicitlyTrashed: boolean;
  /** Newest first. */
  revisions: Revision[];
}

export interface Metadata {
  id?: string;
  name?: string;
  parents?: string[];
  mimeType?: string;
  modifiedTime?: string;
}

export type Content = Pick<Revision, 'md5' | 'size'>;

let nextIdNumber = 1;

function createId(): string {
  return `id${String(nextIdNumber++).padStart(10, '0')}`;
}

/** The files and folders of one account. Content is kept as size and checksum only. */
export class DriveItems {
  quotaBytes = Infinity;
  private usedBytes = 0;
  private readonly itemsById = new Map<string, DriveItem>();
  private readonly childrenByParentId = new Map<string, DriveItem[]>();
  private readonly generatedIds = new Set<string>();

  constructor(private readonly clock: Pick<Clock, 'now'>) {}

  generateId(): string {
    const id = createId();
    this.generatedIds.add(id);
    return id;
  }

  findById(id: string): DriveItem | undefined {
    return this.itemsById.get(id);
  }

  requireItem(id: string | null): DriveItem {
    const item = this.itemsById.get(id ?? '');
    if (!item) throw new HttpError(404, 'notFound');
    return item;
  }

  getChildren(parentId: string): DriveItem[] {
    return this.childrenByParentId.get(parentId) ?? [];
  }

  isTrashed(item: DriveItem): boolean {
    return this.getLineage(item.id).some((ancestor) => ancestor.isExplicitlyTrashed);
  }

  /** Makes the checks of a write without performing it. `fileId` is null for a create. */
  validateWrite(fileId: string | null, { id, parents }: Metadata, size: number): void {
    if (fileId !== null) {
      this.requireItem(fileId);
      if (id || parents) throw new HttpError(403, 'fieldNotWritable');
    } else {
      const parentId = parents?.[0] ?? 'root';
      if (id && this.itemsById.has(id)) throw new HttpError(409, 'duplicate');
      if (id && !this.generatedIds.has(id)) throw new HttpError(400, 'fileIdNotUsable');
      if (parentId !== 'root') this.requireItem(parentId);
    }
    if (size > 0 && this.usedBytes + size > this.quotaBytes) {
      throw new HttpError(403, 'storageQuotaExceeded');
    }
  }

  /** A write into a trashed folder succeeds, as it does in Drive. */
  write(fileId: string | null, metadata: Metadata, content?: Content): DriveItem {
    this.validateWrite(fileId, metadata, content?.size ?? 0);
    const item = fileId === null ? this.insert(metadata) : this.requireItem(fileId);
    item.name = metadata.name ?? item.name;
    item.modifiedTime = metadata.modifiedTime ?? new Date(this.clock.now()).toISOString();
    // Content with a Google Docs type is converted, and then has no size or checksum.
    if (content && !item.mimeType.startsWith('application/vnd.google-apps.')) {
      item.revisions.unshift({ id: createId(), ...content, keepForever: false });
      this.usedBytes += content.size;
    }
    return item;
  }

  pinRevision(fileId: string | null, revisionId: string): Revision {
    const { revisions } = this.requireItem(fileId);
    const revision = revisions.find(({ id }) => id === revisionId);
    if (!revision) throw new HttpError(404, 'notFound');
    const pinnedCount = revisions.filter((other) => other !== revision && other.keepForever).length;
    if (pinnedCount >= MAX_PINNED_REVISIONS) {
      throw new HttpError(403, 'pinnedRevisionLimitExceeded');
    }
    revision.keepForever = true;
    return revision;
  }

  deleteForever(item: DriveItem): void {
    for (const child of this.getChildren(item.id)) this.deleteForever(child);
    this.itemsById.delete(item.id);
    this.childrenByParentId.set(
      item.parentId,
      this.getChildren(item.parentId).filter((other) => other !== item),
    );
  }

  /** The API resource, reduced to the comma-separated `fields`. */
  toResource(item: DriveItem, fields: string | null): Record<string, unknown> {
    const [head] = item.revisions;
    const resource: Record<string, unknown> = {
      kind: 'drive#file',
      id: item.id,
      name: item.name,
      mimeType: item.mimeType,
      parents: [item.parentId],
      createdTime: item.createdTime,
      modifiedTime: item.modifiedTime,
      trashed: this.isTrashed(item),
      size: head && String(head.size),
      md5Checksum: head?.md5,
      headRevisionId: head?.id,
    };
    const names = (fields ?? DEFAULT_FIELDS).split(',');
    if (names.some((name) => !(name in resource))) throw new HttpError(400, 'invalidParameter');
    return Object.fromEntries(names.map((name) => [name, resource[name]]));
  }

  private insert({
    id = createId(),
    name = 'Untitled',
    parents,
    mimeType = 'application/octet-stream',
  }: Metadata): DriveItem {
    const parentId = parents?.[0] ?? 'root';
    if (mimeType === FOLDER_TYPE && this.getLineage(parentId).length >= MAX_FOLDER_DEPTH) {
      throw new HttpError(403, 'myDriveHierarchyDepthLimitExceeded');
    }
    const createdTime = new Date(this.clock.now()).toISOString();
    const item = {
      id,
      name,
      mimeType,
      parentId,
      createdTime,
      modifiedTime: createdTime,
      isExplicitlyTrashed: false,
      revisions: [],
    };
    this.generatedIds.delete(id);
    this.itemsById.set(id, item);
    const siblings = this.getChildren(parentId);
    siblings.push(item);
    this.childrenByParentId.set(parentId, siblings);
    return item;
  }

  private getLineage(id: string): DriveItem[] {
    const item = this.itemsById.get(id);
    return item ? [item, ...this.getLineage(item.parentId)] : [];
  }
}

import pLimit from 'p-limit';

import type { DriveClient, DriveFile } from '@/lib/drive/DriveClient';
import { ApiError, isApiError } from '@/lib/http/ApiError';

const ID_BATCH_SIZE = 200;

export interface NewItem {
  parentId: string;
  name: string;
  type: 'file' | 'folder';
}

/** Creates Drive items under pre-generated ids, so that a lost response makes no duplicate. */
export class IdAllocator {
  private unusedIds: string[] = [];
  private readonly limitAllocation = pLimit(1);

  /** `reservedIds` holds the ids of creates with an unknown result. It outlives the pass. */
  constructor(
    private readonly drive: DriveClient,
    private readonly reservedIds: Map<string, string>,
  ) {}

  /** Calls `create` with the id reserved for `item`. If that id exists already, returns its file. */
  async createItem(item: NewItem, create: (id: string) => Promise<DriveFile>): Promise<DriveFile> {
    const key = getReservationKey(item);
    const id = this.reservedIds.get(key) ?? (await this.limitAllocation(() => this.allocateId()));
    this.reservedIds.set(key, id);

    const file = await create(id).catch((error: unknown) => {
      if (isApiError(error, 'conflict')) return this.drive.getFile(id);
      throw error;
    });
    this.reservedIds.delete(key);
    if (!file || file.isTrashed) {
      throw new ApiError('notFound', `New ${item.type} is deleted or trashed`);
    }
    return file;
  }

  /** Forgets the id of a create whose item has since appeared in a listing. */
  releaseId(item: NewItem): void {
    this.reservedIds.delete(getReservationKey(item));
  }

  private async allocateId(): Promise<string> {
    let id = this.unusedIds.pop();
    while (id === undefined) {
      this.unusedIds = await this.drive.generateIds(ID_BATCH_SIZE);
      id = this.unusedIds.pop();
    }
    return id;
  }
}

function getReservationKey({ parentId, type, name }: NewItem): string {
  return `${parentId}/${type}/${name}`;
}

import { v4 as createUuid } from 'uuid';

import type { Services } from '@/lib/services/Services';
import type { BackupSource } from '@/lib/storage/configSchemas';
import type { Storage } from '@/lib/storage/Storage';

export type AddSourceResult = 'added' | 'alreadyAdded' | 'repaired' | 'nothingPicked';

/** The user's edits to sources. `RunCoordinator` observes them and restarts work in progress. */
export class SourceManager {
  constructor(
    private readonly services: Pick<Services, 'clock' | 'fileSystem'>,
    private readonly storage: Storage,
  ) {}

  async addSource(): Promise<AddSourceResult> {
    const { sources } = this.storage;
    // Read before the picker opens, because returning from it refreshes availability.
    const unavailableIds = sources
      .getAll()
      .filter((source) => !source.isAvailable)
      .map((source) => source.id);
    const picked = await this.services.fileSystem.pickDirectory();
    if (!picked) return 'nothingPicked';

    const existing = sources.getAll().find((source) => source.treeUri === picked.treeUri);
    if (existing) {
      sources.setAvailable(existing.id, true);
      return unavailableIds.includes(existing.id) ? 'repaired' : 'alreadyAdded';
    }

    const source: BackupSource = {
      id: createUuid(),
      treeUri: picked.treeUri,
      displayName: createUniqueName(picked.name, sources.getAll()),
      enabled: true,
      isAvailable: true,
      driveFolderId: null,
      createdAt: this.services.clock.now(),
      excludedPaths: [],
      lastRunStatus: 'none',
      lastCounts: null,
    };
    sources.update({ sources: [...sources.getAll(), source] });
    this.storage.log.write('info', `Source added: ${source.displayName}`);
    return 'added';
  }

  /** Drive files stay. */
  async removeSource({ id, treeUri, displayName }: BackupSource): Promise<void> {
    const { sources, log } = this.storage;
    // This update aborts work in progress, so nothing writes to the tables after they are cleared.
    sources.update({ sources: sources.getAll().filter((source) => source.id !== id) });
    this.storage.clearSourceTables(id);
    log.write('info', `Source removed: ${displayName}`);
    await log.catchError('Releasing the grant', this.services.fileSystem.releaseGrant(treeUri));
  }

  setEnabled(sourceId: string, enabled: boolean): void {
    this.storage.sources.updateSource(sourceId, { enabled });
  }

  setExcluded(sourceId: string, relativePath: string, isExcluded: boolean): void {
    const source = this.storage.sources.find(sourceId);
    if (!source) return;
    const otherPaths = source.excludedPaths.filter((path) => path !== relativePath);
    const excludedPaths = isExcluded ? [...otherPaths, relativePath] : otherPaths;
    // The last run left out the files that are included now.
    const lastRunStatus =
      !isExcluded && source.lastRunStatus === 'ok' ? 'partial' : source.lastRunStatus;
    this.storage.sources.updateSource(sourceId, { excludedPaths, lastRunStatus });
  }

  async refreshAvailability(): Promise<void> {
    for (const source of this.storage.sources.getAll()) {
      const info = await this.services.fileSystem.getInfo(source.treeUri);
      this.storage.sources.setAvailable(source.id, info !== null);
    }
  }
}

function createUniqueName(name: string, sources: BackupSource[]): string {
  const usedNames = new Set(sources.map((source) => source.displayName));
  let candidate = name;
  for (let suffix = 2; usedNames.has(candidate); suffix++) candidate = `${name} (${suffix})`;
  return candidate;
}

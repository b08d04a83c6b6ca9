import type { BackupSource } from './configSchemas';
import { StoredRecord } from './StoredRecord';

export class SourceList extends StoredRecord<{ sources: BackupSource[] }> {
  getAll(): BackupSource[] {
    return this.get().sources;
  }

  getEnabled(): BackupSource[] {
    return this.getAll().filter((source) => source.enabled);
  }

  find(sourceId: string): BackupSource | undefined {
    return this.getAll().find((source) => source.id === sourceId);
  }

  /** Does nothing when the source was removed. */
  updateSource(sourceId: string, changes: Partial<BackupSource>): void {
    const sources = this.getAll().map((source) =>
      source.id === sourceId ? { ...source, ...changes } : source,
    );
    this.update({ sources });
  }

  setAvailable(sourceId: string, isAvailable: boolean): void {
    if (this.find(sourceId)?.isAvailable === !isAvailable) {
      this.updateSource(sourceId, { isAvailable });
    }
  }
}

import type { ZodType } from 'zod';

import { parseJson } from '@/lib/parseJson';
import type { KeyValueStore } from '@/lib/services/KeyValueStore';

/**
 * Rows under the keys that start with `prefix`, one key a row. An invalid row reads as missing.
 * Once `writeSignal` aborts, every write throws, which fences off a stale execution.
 */
export class Table<T> {
  constructor(
    private readonly store: KeyValueStore,
    private readonly prefix: string,
    private readonly schema: ZodType<T>,
    private readonly writeSignal?: AbortSignal,
  ) {}

  get(key: string): T | undefined {
    const text = this.store.get(this.prefix + key);
    return text === undefined ? undefined : parseJson(this.schema, text);
  }

  set(key: string, row: T): void {
    this.writeSignal?.throwIfAborted();
    this.store.set(this.prefix + key, JSON.stringify(row));
  }

  remove(key: string): void {
    this.writeSignal?.throwIfAborted();
    this.store.remove(this.prefix + key);
  }

  /** Enumerates the whole store, so it must not be called for each file. */
  getKeys(): string[] {
    return this.store
      .getKeys()
      .filter((key) => key.startsWith(this.prefix))
      .map((key) => key.slice(this.prefix.length));
  }

  clear(): void {
    for (const key of this.getKeys()) this.remove(key);
  }
}

import type { ZodType } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { parseJson } from '@/lib/parseJson';
import type { KeyValueStore } from '@/lib/services/KeyValueStore';

import { hasChanges } from './hasChanges';

export interface StoredRecordOptions<T> {
  store: KeyValueStore;
  key: string;
  schema: ZodType<T>;
  defaultValue: T;
  /** Called when the stored text is invalid. If it returns, the record starts at `defaultValue`. */
  onInvalid: (key: string) => void;
}

/** An observable object under one key. A change is written before any subscriber sees it. */
export class StoredRecord<T extends object> {
  readonly state: StoreApi<T>;

  constructor(private readonly options: StoredRecordOptions<T>) {
    const { store, key, schema, defaultValue, onInvalid } = options;
    const text = store.get(key);
    const value = text === undefined ? defaultValue : parseJson(schema, text);
    if (value === undefined) onInvalid(key);
    this.state = createStore(() => value ?? defaultValue);
  }

  get(): T {
    return this.state.getState();
  }

  /** Does nothing when each field of `changes` is identical to the current one. */
  update(changes: Partial<T>): void {
    const current = this.get();
    if (!hasChanges(current, changes)) return;
    const next = { ...current, ...changes };
    this.options.store.set(this.options.key, JSON.stringify(next));
    this.state.setState(next, true);
  }

  reset(): void {
    this.update(this.options.defaultValue);
  }
}

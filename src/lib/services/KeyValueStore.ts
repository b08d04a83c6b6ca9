/** A synchronous store without transactions. */
export interface KeyValueStore {
  get(key: string): string | undefined;
  set(key: string, value: string): void;
  remove(key: string): void;
  getKeys(): string[];
  clear(): void;
}

/** Returns the store named `instanceId`. Instances fail independently of each other. */
export type OpenStore = (instanceId: string) => KeyValueStore;

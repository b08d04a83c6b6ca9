import { createMMKV } from 'react-native-mmkv';

import type { KeyValueStore, OpenStore } from '@/lib/services/KeyValueStore';

/** Each `createMMKV` call adds listeners that are never removed, so instances are reused. */
const storesById = new Map<string, KeyValueStore>();

export const openStore: OpenStore = (instanceId) => {
  const store = storesById.get(instanceId) ?? createStore(instanceId);
  storesById.set(instanceId, store);
  return store;
};

function createStore(id: string): KeyValueStore {
  const mmkv = createMMKV({ id });
  return {
    get: (key) => mmkv.getString(key),
    set: (key, value) => mmkv.set(key, value),
    remove: (key) => void mmkv.remove(key),
    getKeys: () => mmkv.getAllKeys(),
    clear: () => mmkv.clearAll(),
  };
}

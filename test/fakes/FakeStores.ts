import type { KeyValueStore, OpenStore } from '@/lib/services/KeyValueStore';

/** The MMKV instances of one phone. */
export class FakeStores {
  readonly instances = new Map<string, Map<string, string>>();
  onAccess: (
    operation: 'get' | 'set' | 'getKeys',
    instanceId: string,
    key: string,
    value?: string,
  ) => void = () => {};

  getInstance(instanceId: string): Map<string, string> {
    const values = this.instances.get(instanceId) ?? new Map<string, string>();
    this.instances.set(instanceId, values);
    return values;
  }

  readonly openStore: OpenStore = (instanceId): KeyValueStore => {
    const values = this.getInstance(instanceId);
    return {
      get: (key) => {
        this.onAccess('get', instanceId, key);
        return values.get(key);
      },
      set: (key, value) => {
        this.onAccess('set', instanceId, key, value);
        values.set(key, value);
      },
      remove: (key) => void values.delete(key),
      getKeys: () => {
        this.onAccess('getKeys', instanceId, '');
        return [...values.keys()];
      },
      clear: () => values.clear(),
    };
  };
}

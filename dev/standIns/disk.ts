import type { AsyncStorage } from '@react-native-async-storage/async-storage';

export interface Disk {
  stores: Record<string, Map<string, string>>;
  /** Runs before each call, and fails it by throwing. */
  before(call: { store: string; writes: boolean; keys: string[] }): void;
  open(name: string): AsyncStorage;
}

/** AsyncStorage's named stores in memory. As on a phone, each call is atomic. */
export function createDisk(): Disk {
  const disk: Disk = {
    stores: {},
    before: () => {},
    open(store) {
      const rows = (disk.stores[store] ??= new Map());
      const storage: AsyncStorage = {
        getItem: async key => (await storage.getMany([key]))[key],
        setItem: (key, value) => storage.setMany({ [key]: value }),
        removeItem: key => storage.removeMany([key]),
        async getAllKeys() {
          disk.before({ store, writes: false, keys: [] });
          return [...rows.keys()];
        },
        async getMany(keys) {
          disk.before({ store, writes: false, keys });
          return Object.fromEntries(
            keys.map(key => [key, rows.get(key) ?? null]),
          );
        },
        async setMany(entries) {
          disk.before({ store, writes: true, keys: Object.keys(entries) });
          Object.entries(entries).forEach(([key, value]) =>
            rows.set(key, value),
          );
        },
        async removeMany(keys) {
          disk.before({ store, writes: true, keys });
          keys.forEach(key => rows.delete(key));
        },
        async clear() {
          disk.before({ store, writes: true, keys: [] });
          rows.clear();
        },
      };
      return storage;
    },
  };
  return disk;
}

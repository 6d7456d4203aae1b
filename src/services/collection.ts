import type { KeyValueStorage } from '@/device/types';

/** JSON values under one key prefix, one storage key each, because Android cannot read a value over about 2 MB. */
export interface Collection<Value> {
  load: (key: string) => Promise<Value | undefined>;
  loadAll: () => Promise<Value[]>;
  listKeys: () => Promise<string[]>;
  /** Stores all entries or none. */
  save: (entries: Record<string, Value>) => Promise<void>;
  remove: (keys: readonly string[]) => Promise<void>;
}

export function createCollection<Value>(storage: KeyValueStorage, prefix: string): Collection<Value> {
  async function loadValues(storageKeys: readonly string[]): Promise<Value[]> {
    const entries = storageKeys.length > 0 ? await storage.multiGet(storageKeys) : [];
    return entries.flatMap(([, json]) => (json === null ? [] : [JSON.parse(json) as Value]));
  }

  async function listStorageKeys(): Promise<string[]> {
    return (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
  }

  return {
    load: async (key) => (await loadValues([prefix + key]))[0],
    loadAll: async () => loadValues(await listStorageKeys()),
    listKeys: async () => (await listStorageKeys()).map((key) => key.slice(prefix.length)),

    async save(entries) {
      const pairs = Object.entries(entries).map(([key, value]): [string, string] => [
        prefix + key,
        JSON.stringify(value),
      ]);
      if (pairs.length > 0) await storage.multiSet(pairs);
    },

    async remove(keys) {
      if (keys.length > 0) await storage.multiRemove(keys.map((key) => prefix + key));
    },
  };
}

export function keyById<Value extends { id: string }>(values: readonly Value[]): Record<string, Value> {
  return Object.fromEntries(values.map((value) => [value.id, value]));
}

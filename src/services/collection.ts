import type { KeyValueStorage } from '@/device/types';

/** AsyncStorage's multiGet compares each key with all the others, so its time is quadratic in their number. */
const READ_BATCH_SIZE = 500;

/** JSON values under one key prefix, one storage key each, because Android cannot read a value over about 2 MB. */
export interface Collection<Value> {
  load: (key: string) => Promise<Value | undefined>;
  /** Leaves out the keys that have no value. */
  loadMany: (keys: readonly string[]) => Promise<Value[]>;
  loadAll: () => Promise<Value[]>;
  listKeys: () => Promise<string[]>;
  /** Android stores all entries or none. iOS writes each value over 1,024 characters on its own. */
  save: (entries: Record<string, Value>) => Promise<void>;
  remove: (keys: readonly string[]) => Promise<void>;
}

export function createCollection<Value>(storage: KeyValueStorage, prefix: string): Collection<Value> {
  async function loadMany(keys: readonly string[]): Promise<Value[]> {
    const values: Value[] = [];
    for (let index = 0; index < keys.length; index += READ_BATCH_SIZE) {
      const storageKeys = keys.slice(index, index + READ_BATCH_SIZE).map((key) => prefix + key);
      for (const [, json] of await storage.multiGet(storageKeys)) {
        if (json !== null) values.push(JSON.parse(json) as Value);
      }
    }
    return values;
  }

  async function listKeys(): Promise<string[]> {
    return (await storage.getAllKeys()).filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
  }

  return {
    loadMany,
    listKeys,
    load: async (key) => (await loadMany([key]))[0],
    loadAll: async () => loadMany(await listKeys()),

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

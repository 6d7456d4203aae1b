import type { KeyValueStorage } from '@/device/types';
import { splitIntoBatches } from '@/domain/batches';

/** AsyncStorage's multiGet compares each key with all the others, so its time is quadratic in their number. */
const READ_BATCH_SIZE = 500;

/** JSON values under one key prefix. A value that cannot be read or parsed counts as absent, and is left in place. */
export interface Collection<Value> {
  load: (key: string) => Promise<Value | undefined>;
  /** Leaves out the keys that have no value. */
  loadMany: (keys: readonly string[]) => Promise<Value[]>;
  loadAll: () => Promise<Value[]>;
  listKeys: () => Promise<string[]>;
  /** Android stores all entries or none. iOS writes each value over 1,024 characters on its own. */
  save: (entries: Record<string, Value>) => Promise<void>;
  remove: (keys: readonly string[]) => Promise<void>;
  removeAll: () => Promise<void>;
}

export type UnreadableHandler = (key: string) => void;

export function createCollection<Value>(
  storage: KeyValueStorage,
  prefix: string,
  onUnreadable?: UnreadableHandler,
): Collection<Value> {
  /** One value that Android cannot read fails its whole batch, so a batch that fails is halved until it is found. */
  async function loadBatch(keys: readonly string[]): Promise<Value[]> {
    try {
      const entries = await storage.multiGet(keys.map((key) => prefix + key));
      return entries.flatMap(([, json]) => (json === null ? [] : [JSON.parse(json) as Value]));
    } catch (error) {
      if (keys.length > 1) return loadBatches(keys, Math.ceil(keys.length / 2));
      console.warn(`the value of ${prefix}${keys[0]} is unreadable`, error);
      keys.forEach((key) => onUnreadable?.(key));
      return [];
    }
  }

  async function loadBatches(keys: readonly string[], batchSize = READ_BATCH_SIZE): Promise<Value[]> {
    const values: Value[] = [];
    for (const batch of splitIntoBatches(keys, batchSize)) values.push(...(await loadBatch(batch)));
    return values;
  }

  async function remove(keys: readonly string[]): Promise<void> {
    if (keys.length > 0) await storage.multiRemove(keys.map((key) => prefix + key));
  }

  async function listKeys(): Promise<string[]> {
    return (await storage.getAllKeys()).filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
  }

  return {
    listKeys,
    remove,
    loadMany: (keys) => loadBatches(keys),
    load: async (key) => (await loadBatch([key]))[0],
    loadAll: async () => loadBatches(await listKeys()),
    removeAll: async () => remove(await listKeys()),

    async save(entries) {
      const pairs = Object.entries(entries).map(([key, value]): [string, string] => [
        prefix + key,
        JSON.stringify(value),
      ]);
      if (pairs.length > 0) await storage.multiSet(pairs);
    },
  };
}

export function keyById<Value extends { id: string }>(values: readonly Value[]): Record<string, Value> {
  return Object.fromEntries(values.map((value) => [value.id, value]));
}

import { createStore, delMany, getMany, keys, setMany } from 'idb-keyval';

import type { KeyValueStorage } from '@/device/types';

const store = createStore('phone-storage', 'entries');

/** For more data than the 5 MB that AsyncStorage holds in a browser. */
export const indexedDbStorage: KeyValueStorage = {
  getAllKeys: () => keys<string>(store),
  multiSet: (entries) => setMany(entries, store),
  multiRemove: (storageKeys) => delMany([...storageKeys], store),

  async multiGet(storageKeys) {
    const values = await getMany<string | undefined>([...storageKeys], store);
    return storageKeys.map((key, index) => [key, values[index] ?? null]);
  },
};

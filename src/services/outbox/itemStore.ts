import { itemsRemoved, itemsStored, selectItem } from '@/store/outbox';
import { migrateItem, type OutboxItem, type StoredOutboxItem } from '@/writes/item';
import { getKind } from '@/writes/kinds';

import { keyById } from '../collection';
import { createTaskQueue } from '../taskQueue';
import type { UserContext } from '../userContext';

/** The outbox's items. Each change is on the phone's storage before the screens or the worker can see it. */
export interface ItemStore {
  load: () => Promise<void>;
  saveItems: (items: readonly OutboxItem[]) => Promise<void>;
  /** Does nothing if the item has been discarded. */
  updateItem: (itemId: string, changes: Partial<OutboxItem>) => Promise<void>;
  removeItems: (items: readonly OutboxItem[]) => Promise<void>;
  /** Runs changes one at a time, because each reads the items that the previous one stored. */
  runExclusively: <Result>(change: () => Promise<Result>) => Promise<Result>;
}

export function createItemStore({ device, dispatch, getState, signal, openWork }: UserContext): ItemStore {
  const stored = openWork<StoredOutboxItem>('outbox');
  const runInOrder = createTaskQueue();

  async function saveItems(items: readonly OutboxItem[]): Promise<void> {
    if (items.length === 0) return;
    await stored.save(keyById(items));
    dispatch(itemsStored(items));
  }

  return {
    saveItems,

    async load() {
      dispatch(itemsStored((await stored.loadAll()).map(migrateItem)));
    },

    async updateItem(itemId, changes) {
      const item = selectItem(getState(), itemId);
      if (item) await saveItems([{ ...item, ...changes }]);
    },

    async removeItems(items) {
      if (items.length === 0) return;
      const itemIds = items.map(({ id }) => id);
      await stored.remove(itemIds);
      dispatch(itemsRemoved(itemIds));
      for (const fileId of items.flatMap(({ write }) => getKind(write).getFileId?.(write) ?? [])) {
        await device.photoFiles.remove(fileId);
      }
    },

    runExclusively: (change) =>
      runInOrder(() => {
        // The store now holds no items, or another user's. What is on the storage waits for the next sign-in.
        if (signal.aborted) throw new Error('the session has ended');
        return change();
      }),
  };
}

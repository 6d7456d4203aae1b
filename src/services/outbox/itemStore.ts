import { getTargetId, type OutboxItem, UNSYNCED_VERSION, withVersion } from '@/domain/outbox/item';
import { itemsRemoved, itemsStored, selectCaseItems, selectItem } from '@/store/outbox';

import { keyById } from '../collection';
import { createTaskQueue } from '../taskQueue';
import type { UserContext } from '../userContext';

/** The outbox's items. Each change is on the phone's storage before the screens or the worker can see it. */
export interface ItemStore {
  load: () => Promise<void>;
  saveItems: (items: OutboxItem[]) => Promise<void>;
  /** Does nothing if the item has been discarded. */
  updateItem: (itemId: string, changes: Partial<OutboxItem>) => Promise<void>;
  removeItems: (items: OutboxItem[]) => Promise<void>;
  /** Passes the version from item's response to the writes that follow it on the same case or record. */
  passVersion: (item: OutboxItem, responseVersion: number) => Promise<void>;
  /** Returns the version that the user's own successful writes have made of the version that the user saw. */
  resolveVersion: (targetId: string, seenVersion: number) => number;
  /** Runs changes one at a time, because each reads the items that the previous one stored. */
  runExclusively: (change: () => Promise<void>) => Promise<void>;
}

export function createItemStore({ device, dispatch, getState, signal, openWork }: UserContext): ItemStore {
  const stored = openWork<OutboxItem>('outbox');
  /** By "targetId@sentVersion". It serves a form that was opened before the user's earlier write was answered. */
  const responseVersions = new Map<string, number>();
  const runInOrder = createTaskQueue();

  async function saveItems(items: OutboxItem[]): Promise<void> {
    await stored.save(keyById(items));
    dispatch(itemsStored(items));
  }

  function resolveVersion(targetId: string, seenVersion: number): number {
    const responseVersion = responseVersions.get(`${targetId}@${seenVersion}`);
    return responseVersion !== undefined && responseVersion > seenVersion
      ? resolveVersion(targetId, responseVersion)
      : seenVersion;
  }

  return {
    saveItems,
    resolveVersion,

    async load() {
      dispatch(itemsStored(await stored.loadAll()));
    },

    async updateItem(itemId, changes) {
      const item = selectItem(getState(), itemId);
      if (item) await saveItems([{ ...item, ...changes }]);
    },

    async removeItems(items) {
      const itemIds = items.map(({ id }) => id);
      await stored.remove(itemIds);
      dispatch(itemsRemoved(itemIds));
      for (const { write } of items) {
        if (write.type === 'createPhoto') await device.photoFiles.remove(write.body.id);
      }
    },

    async passVersion(item, responseVersion) {
      const targetId = getTargetId(item);
      const sentVersion = 'version' in item.write.body ? item.write.body.version : UNSYNCED_VERSION;
      responseVersions.set(`${targetId}@${sentVersion}`, responseVersion);
      const successors = selectCaseItems(getState(), item.caseId).filter(
        (later) =>
          later.sequence > item.sequence &&
          getTargetId(later) === targetId &&
          'version' in later.write.body &&
          later.write.body.version < responseVersion,
      );
      await saveItems(successors.map((later) => ({ ...later, write: withVersion(later.write, responseVersion) })));
    },

    runExclusively: (change) =>
      runInOrder(() => {
        // The store now holds no items, or another user's. What is on the storage waits for the next sign-in.
        if (signal.aborted) throw new Error('the session has ended');
        return change();
      }),
  };
}

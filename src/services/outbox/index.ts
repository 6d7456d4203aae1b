import { selectServerCopies } from '@/store/cases';
import { selectItem, selectItems, selectSubjectItems } from '@/store/outbox';
import { addItem, listChangedItems, requeueItem } from '@/writes/adding';
import { reconcileWrite, type Resolution } from '@/writes/conflict';
import {
  getVersion,
  OUTBOX_FORMAT_VERSION,
  type OutboxItem,
  replaceVersion,
  resetItem,
  UNSYNCED_VERSION,
} from '@/writes/item';
import { getKind, type Write } from '@/writes/kinds';
import { listDependentItems, listWithdrawnItems } from '@/writes/ordering';

import type { CaseCache } from '../caseCache';
import type { FarmCache } from '../farmCache';
import type { UserContext } from '../userContext';
import { createItemStore } from './itemStore';
import { createSender } from './sender';
import { createOutboxWorker, type OutboxWorker } from './worker';

/** The one path from a screen to a change on the server. */
export interface Outbox {
  load: () => Promise<void>;
  /**
   * Resolves to the ids of the items once all writes are stored on the phone, and rejects with none stored. A write
   * that the case already shows, such as a second tap on Save, is dropped. One that corrects a failed item replaces it.
   */
  add: (subjectId: string, ...writes: Write[]) => Promise<string[]>;
  /** Sends a failed item again. */
  retry: (itemId: string) => Promise<void>;
  /** Removes unsent items, with the items that depend on them. */
  discard: (...itemIds: string[]) => Promise<void>;
  /** Carries out the user's choice on the Conflict screen. */
  resolveConflict: (resolution: Resolution) => Promise<void>;
  /** Releases the conflicts that a newer server copy has settled, as when a case comes back to its collector. */
  reconcileConflicts: () => Promise<void>;
  /** After a restore a version can name other values than the user saw, so every versioned write must be reconciled. */
  resetVersions: () => Promise<void>;
  skipBackoff: OutboxWorker['skipBackoff'];
}

export function createOutbox(context: UserContext, cache: CaseCache, farmCache: FarmCache): Outbox {
  const { user, device, clock, getState } = context;
  const items = createItemStore(context);
  const worker = createOutboxWorker(context, createSender(context, items, cache, farmCache));

  async function changeItems<Result>(change: () => Promise<Result>): Promise<Result> {
    const result = await items.runExclusively(change);
    worker.skipBackoff('offline');
    return result;
  }

  /** Stores the items of a subject as rearrange returns them, and resolves to those that changed. */
  async function rearrangeItems(
    subjectId: string,
    rearrange: (subjectItems: OutboxItem[]) => OutboxItem[],
  ): Promise<OutboxItem[]> {
    const before = selectSubjectItems(getState(), subjectId);
    const changedItems = listChangedItems(before, rearrange(before), selectItems(getState()).at(-1)?.sequence ?? 0);
    await items.saveItems(changedItems);
    await items.removeItems(listWithdrawnItems(selectSubjectItems(getState(), subjectId)));
    return changedItems;
  }

  function buildItem(subjectId: string, write: Write): OutboxItem {
    return {
      formatVersion: OUTBOX_FORMAT_VERSION,
      id: device.system.createId(),
      // listChangedItems gives it the next one.
      sequence: 0,
      subject: { type: getKind(write).subjectType ?? 'case', id: subjectId },
      write,
      createdAt: clock.getTimestamp(),
      state: 'pending',
      attempts: 0,
    };
  }

  function discardItems(itemIds: string[]): Promise<void> {
    const queuedItems = selectItems(getState());
    const discarded = queuedItems.filter(({ id }) => itemIds.includes(id));
    return items.removeItems([...discarded, ...listDependentItems(queuedItems, discarded)]);
  }

  async function reconcileItem(item: OutboxItem): Promise<void> {
    const serverCopy = selectServerCopies(getState())[item.subject.id];
    const reconciliation = serverCopy && reconcileWrite(item.write, serverCopy, user);
    if (reconciliation?.outcome === 'done') await items.removeItems([item]);
    if (reconciliation?.outcome === 'resend') await items.saveItems([resetItem(item, reconciliation.write)]);
  }

  const listConflicts = (): OutboxItem[] => selectItems(getState()).filter(({ state }) => state === 'conflict');

  return {
    load: items.load,
    skipBackoff: worker.skipBackoff,
    discard: (...itemIds) => changeItems(() => discardItems(itemIds)),

    add: (caseId, ...writes) =>
      changeItems(async () => {
        const serverCopy = selectServerCopies(getState())[caseId];
        const changedItems = await rearrangeItems(caseId, (caseItems) =>
          writes.reduce((current, write) => addItem(serverCopy, current, buildItem(caseId, write), user), caseItems),
        );
        return changedItems.map(({ id }) => id);
      }),

    retry: (itemId) =>
      changeItems(async () => {
        const item = selectItem(getState(), itemId);
        if (item?.state === 'failed') await rearrangeItems(item.subject.id, (current) => requeueItem(current, item));
      }),

    resolveConflict: ({ rebasedItems, droppedItems }) =>
      changeItems(async () => {
        // After a second tap, or a newer server copy, the items may already be on their way.
        const shownIds = [...rebasedItems, ...droppedItems].map(({ id }) => id);
        if (!listConflicts().some(({ id }) => shownIds.includes(id))) return;
        await items.removeItems(droppedItems);
        await items.saveItems(rebasedItems.filter(({ id }) => selectItem(getState(), id)));
      }),

    async reconcileConflicts() {
      if (listConflicts().length === 0) return;
      await changeItems(async () => {
        for (const item of listConflicts()) await reconcileItem(item);
      });
    },

    resetVersions: () =>
      items.runExclusively(async () => {
        const versionedItems = selectItems(getState()).filter(({ write }) => getVersion(write));
        await items.saveItems(
          versionedItems.map((item) => ({ ...item, write: replaceVersion(item.write, UNSYNCED_VERSION) })),
        );
      }),
  };
}

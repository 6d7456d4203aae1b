import { addItem } from '@/domain/outbox/adding';
import { resetItem } from '@/domain/outbox/correction';
import { type CaseWrite, getTargetId, OUTBOX_FORMAT_VERSION, type OutboxItem, withVersion } from '@/domain/outbox/item';
import { listDependentItems } from '@/domain/outbox/ordering';
import { selectServerCopies } from '@/store/cases';
import { selectCaseItems, selectItem, selectItems } from '@/store/outbox';

import type { CaseCache } from '../caseCache';
import type { UserContext } from '../userContext';
import { createItemStore } from './itemStore';
import { createSender } from './sender';
import { createOutboxWorker, type OutboxWorker } from './worker';

/** The one path from a screen to a change on the server. */
export interface Outbox {
  load: () => Promise<void>;
  /**
   * Resolves once all writes are stored on the phone, and rejects with none stored. A write that the case
   * already shows, such as a second tap on Save, is dropped. One that corrects a failed item replaces it.
   */
  add: (caseId: string, ...writes: CaseWrite[]) => Promise<void>;
  /** Sends a failed item again. With version, applies a conflicting item over that version of the server copy. */
  retry: (itemId: string, version?: number) => Promise<void>;
  /** Removes unsent items, with the items that depend on them. */
  discard: (...itemIds: string[]) => Promise<void>;
  resetVersions: () => Promise<void>;
  skipBackoff: OutboxWorker['skipBackoff'];
}

export function createOutbox(context: UserContext, cache: CaseCache): Outbox {
  const { user, device, clock, getState } = context;
  const items = createItemStore(context);
  const worker = createOutboxWorker(context, createSender(context, items, cache));

  async function changeItems(change: () => Promise<void>): Promise<void> {
    await items.runExclusively(change);
    worker.skipBackoff('offline');
  }

  /** Returns the items that writes add or correct. */
  function buildItems(caseId: string, writes: CaseWrite[]): OutboxItem[] {
    const serverCopy = selectServerCopies(getState())[caseId];
    const queuedItems = selectCaseItems(getState(), caseId);
    const nextSequence = (selectItems(getState()).at(-1)?.sequence ?? 0) + 1;
    return writes
      .map((write, index) => buildItem(caseId, withCurrentVersion(caseId, write), nextSequence + index))
      .reduce((caseItems, added) => addItem(serverCopy, caseItems, added, user), queuedItems)
      .filter((item) => !queuedItems.includes(item));
  }

  function withCurrentVersion(caseId: string, write: CaseWrite): CaseWrite {
    if (!('version' in write.body)) return write;
    return withVersion(write, items.resolveVersion(getTargetId({ caseId, write }), write.body.version));
  }

  function buildItem(caseId: string, write: CaseWrite, sequence: number): OutboxItem {
    return {
      formatVersion: OUTBOX_FORMAT_VERSION,
      id: device.system.createId(),
      sequence,
      caseId,
      write,
      createdAt: clock.getTimestamp(),
      state: 'pending',
      attempts: 0,
    };
  }

  return {
    load: items.load,
    resetVersions: () =>
      items.saveItems(selectItems(getState()).map((item) => ({ ...item, write: withVersion(item.write, 0) }))),
    skipBackoff: worker.skipBackoff,

    add: (caseId, ...writes) => changeItems(() => items.saveItems(buildItems(caseId, writes))),

    retry: (itemId, version) =>
      changeItems(async () => {
        const item = selectItem(getState(), itemId);
        if (!item || item.state === 'pending') return;
        await items.saveItems([resetItem(item, version === undefined ? item.write : withVersion(item.write, version))]);
      }),

    discard: (...itemIds) =>
      changeItems(() => {
        const queuedItems = selectItems(getState());
        const discarded = queuedItems.filter(({ id }) => itemIds.includes(id));
        return items.removeItems(discarded.flatMap((item) => [item, ...listDependentItems(queuedItems, item)]));
      }),
  };
}

import { splitIntoBatches } from '@/domain/batches';
import { findLostCase, type HeldCase, type LostCase } from '@/domain/lostWork';
import { migrateCase } from '@/domain/storedAnomalies';
import { lostCasesRemoved, lostCasesStored, selectLostCase, selectLostCases } from '@/store/lostWork';
import { selectSubjectItems } from '@/store/outbox';
import type { Case } from '@/types/api';
import { applyItems, applyWrite } from '@/writes/applyItems';

import { type CaseSync, MAX_CASE_ID_COUNT } from '../caseSync';
import { keyById } from '../collection';
import { coalesceCalls, createTaskQueue } from '../taskQueue';
import type { UserContext } from '../userContext';
import { getScopeKey } from '../userStorage';
import { openHeldCases } from './heldCases';

/** The list "Lost in a restore". */
export interface LostWork {
  load: () => Promise<void>;
  /** Compares the held cases with the server's copies. Each batch is stored, so it resumes where it was cut. */
  compareHeldCases: () => Promise<void>;
  markSeen: () => Promise<void>;
  remove: (caseId: string) => Promise<void>;
}

export function createLostWork(context: UserContext, caseSync: CaseSync): LostWork {
  const { user, epoch, device, dispatch, getState, signal, openWork } = context;
  const stored = openWork<LostCase>('lostCases');
  const storedHeldCases = openHeldCases(device.storage, user.id);
  const runInOrder = createTaskQueue();
  let isCompared = false;

  /** Runs changes one at a time. After the session has ended, the store no longer holds this user's list. */
  function changeList(change: () => Promise<void>): Promise<void> {
    return runInOrder(async () => (signal.aborted ? undefined : change()));
  }

  async function saveLostCases(lostCases: LostCase[]): Promise<void> {
    await stored.save(keyById(lostCases));
    if (lostCases.length > 0) dispatch(lostCasesStored(lostCases));
  }

  async function removeLostCases(caseIds: string[]): Promise<void> {
    await stored.remove(caseIds);
    if (caseIds.length > 0) dispatch(lostCasesRemoved(caseIds));
  }

  function compareCase(caseId: string, heldCases: HeldCase[], serverCopy: Case | undefined): LostCase | undefined {
    const items = selectSubjectItems(getState(), caseId);
    const current = applyItems(serverCopy, items, user);
    // The server refuses the unsent writes of a case that it lacks, so they must be entered again too.
    const addUnsentWrites = (held: HeldCase): HeldCase => ({
      ...held,
      record: items.reduce((record, { write }) => applyWrite(record, write, user) ?? record, held.record),
    });
    const earlier = selectLostCase(getState(), caseId);
    return findLostCase({ heldCases: current ? heldCases : heldCases.map(addUnsentWrites), earlier, current, epoch });
  }

  async function compareBatch(caseIds: string[], heldKeys: string[]): Promise<void> {
    const serverCopies = keyById(await caseSync.fetchCasesById(caseIds));
    const heldCases = (await storedHeldCases.loadMany(heldKeys)).map((held) => ({
      ...held,
      record: migrateCase(held.record, user.role),
    }));
    heldCases.sort((first, second) => Date.parse(first.record.updatedAt) - Date.parse(second.record.updatedAt));
    await changeList(async () => {
      const lostCases = caseIds.flatMap(
        (id) =>
          compareCase(
            id,
            heldCases.filter(({ record }) => record.id === id),
            serverCopies[id],
          ) ?? [],
      );
      const recoveredIds = caseIds.filter(
        (id) => selectLostCase(getState(), id) && !lostCases.some((lost) => lost.id === id),
      );
      await saveLostCases(lostCases);
      await removeLostCases(recoveredIds);
      await storedHeldCases.remove(heldKeys);
    });
  }

  async function compareHeldCases(): Promise<void> {
    if (isCompared) return;
    // The server hides the cases of another scope, so those wait until the user has that scope again.
    const heldKeys = (await storedHeldCases.listKeys()).filter((key) => key.startsWith(`${getScopeKey(user)}/`));
    const earlierIds = selectLostCases(getState()).flatMap((lost) => (lost.epoch === epoch ? [] : [lost.id]));
    const caseIds = [...new Set([...heldKeys.map(getCaseId), ...earlierIds])];
    for (const batch of splitIntoBatches(caseIds, MAX_CASE_ID_COUNT)) {
      if (signal.aborted) return;
      await compareBatch(
        batch,
        heldKeys.filter((key) => batch.includes(getCaseId(key))),
      );
    }
    isCompared = true;
  }

  return {
    compareHeldCases: coalesceCalls(compareHeldCases),
    load: async () => dispatch(lostCasesStored(await stored.loadAll())),
    remove: (caseId) => changeList(() => removeLostCases([caseId])),

    markSeen: () =>
      changeList(() =>
        saveLostCases(selectLostCases(getState()).flatMap((lost) => (lost.isSeen ? [] : [{ ...lost, isSeen: true }]))),
      ),
  };
}

function getCaseId(heldKey: string): string {
  return heldKey.split('/')[1] ?? '';
}

import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';

import { ApiError } from '@/api/ApiError';
import { applyDelta } from '@/domain/caseDelta';
import { isDisposedToday } from '@/domain/caseFacts';
import { migrateCase } from '@/domain/storedAnomalies';
import { isOpen } from '@/domain/transitions';
import { casesRemoved, casesStored, selectServerCopies, selectSortedServerCopies } from '@/store/cases';
import { selectItemsBySubjectId } from '@/store/outbox';
import type { Case, CaseDelta, CaseList, CaseQuery, CaseStamp } from '@/types/api';

import { runInBackground } from './background';
import { keyById } from './collection';
import type { UserContext } from './userContext';

export const MAX_RECENT_CASE_COUNT = 500;
/** More than the case list draws before it is scrolled. */
const FIRST_SCREEN_CASE_COUNT = 30;
/** A case with the most tags is about 800 kB. */
const WHOLE_CASE_TIMEOUT_MS = 60_000;

/** The phone's copies of the server's cases. Every fetch goes through it, so whatever was seen is there offline. */
export interface CaseCache {
  /** Loads only the newest cases, so that the app opens as quickly with a full cache as with an empty one. */
  load: () => Promise<void>;
  /** Loads the other cases, once. Every method that fetches or changes cases waits for it. */
  loadRemainingCases: () => Promise<void>;
  fetchCases: (query: CaseQuery) => Promise<CaseList>;
  fetchCase: (caseId: string) => Promise<void>;
  /** Fetches what the copies of up to 30 cases lack, and resolves to the ids of those that are in the user's scope. */
  fetchDeltas: (caseIds: string[]) => Promise<string[]>;
  /** Resolves to false if the delta does not fit the cached copy. */
  storeDelta: (delta: CaseDelta) => Promise<boolean>;
  /** Names the cached copy, so that the server can leave out what it has. */
  getStamp: (caseId: string) => Promise<CaseStamp>;
  storeCases: (cases: Case[]) => Promise<void>;
  /** Removes the matching cases, except those with unsent work. */
  removeCases: (isMatch: (record: Case) => boolean) => Promise<void>;
  /** Like removeCases, by id, and also for a case whose stored copy is unreadable. */
  dropCases: (caseIds: string[]) => Promise<void>;
  /** Returns the cases whose stored copy is unreadable, or is of a lower schema version than the server's. */
  listOutdatedCaseIds: () => string[];
  /** Keeps those with keptIds. Also notes which cases the next launch loads first. */
  evictOldCases: (keptIds?: string[]) => Promise<void>;
}

export function createCaseCache({ user, api, clock, dispatch, getState, signal, openCache }: UserContext): CaseCache {
  /** The sync cursor has passed these. Their values stay until they are replaced, so that a restart finds them again. */
  const unreadableIds = new Set<string>();
  const stored = openCache<Case>('cases', (caseId) => unreadableIds.add(caseId));
  const storedIndex = openCache<string[]>('caseIndex');
  /** Copies that the store has and the storage does not have yet. Each save includes them. */
  const unsavedCases = new Map<string, Case>();
  let remainingLoad: Promise<void> | undefined;
  let serverSchemaVersion = 0;

  async function loadCases(caseIds: string[]): Promise<void> {
    const serverCopies = selectServerCopies(getState());
    const storedCases = await stored.loadMany(caseIds.filter((caseId) => !serverCopies[caseId]));
    const cases = storedCases.map((record) => migrateCase(record, user.role));
    dispatch(casesStored(cases));
    // A stored copy can hold a flag that its user may no longer read.
    runInBackground(stored.save(keyById(cases.filter((record, index) => record !== storedCases[index]))));
  }

  function loadRemainingCases(): Promise<void> {
    remainingLoad ??= stored.listKeys().then(loadCases);
    return remainingLoad;
  }

  async function storeCases(cases: Case[]): Promise<void> {
    await loadRemainingCases();
    const serverCopies = selectServerCopies(getState());
    const newerCases = cases.filter((record) => isNewerCopy(record, serverCopies[record.id]));
    if (signal.aborted) return;
    newerCases.forEach((record) => unsavedCases.set(record.id, record));
    if (newerCases.length > 0) dispatch(casesStored(newerCases));

    const savedCases = [...unsavedCases.values()];
    await stored.save(keyById(savedCases));
    for (const record of savedCases) {
      unreadableIds.delete(record.id);
      if (unsavedCases.get(record.id) === record) unsavedCases.delete(record.id);
    }
  }

  /** Resolves to the deltas that do not fit the cached copies. */
  async function storeDeltas(deltas: CaseDelta[]): Promise<CaseDelta[]> {
    await loadRemainingCases();
    const serverCopies = selectServerCopies(getState());
    const cases = deltas.map((delta) => applyDelta(serverCopies[delta.id], delta));
    await storeCases(cases.filter((record) => record !== undefined));
    return deltas.filter((_, index) => !cases[index]);
  }

  async function getStamp(caseId: string): Promise<CaseStamp> {
    await loadRemainingCases();
    return { id: caseId, writeCount: selectServerCopies(getState())[caseId]?.writeCount ?? 0 };
  }

  async function requestDeltas(stamps: CaseStamp[], includesDetails?: true): Promise<CaseDelta[]> {
    const query = {
      ids: stamps.map(({ id }) => id),
      writeCounts: stamps.map(({ writeCount }) => writeCount),
      includesDetails,
    };
    const timeoutMs = query.writeCounts.includes(0) ? WHOLE_CASE_TIMEOUT_MS : undefined;
    return (await api.get('/case-deltas', { query, timeoutMs })).items;
  }

  async function fetchDeltas(caseIds: string[], includesDetails?: true): Promise<string[]> {
    const deltas = await requestDeltas(await Promise.all(caseIds.map(getStamp)), includesDetails);
    // A migration has outdated these copies, or they were evicted during the request.
    const emptyStamps = (await storeDeltas(deltas)).map(({ id }) => ({ id, writeCount: 0 }));
    if (emptyStamps.length > 0) await storeDeltas(await requestDeltas(emptyStamps));
    return deltas.map(({ id }) => id);
  }

  async function removeCases(isMatch: (record: Case) => boolean): Promise<void> {
    await loadRemainingCases();
    const itemsByCaseId = selectItemsBySubjectId(getState());
    const caseIds = selectSortedServerCopies(getState())
      .filter((record) => isMatch(record) && !itemsByCaseId.has(record.id))
      .map((record) => record.id);
    if (caseIds.length === 0) return;
    caseIds.forEach((caseId) => unsavedCases.delete(caseId));
    dispatch(casesRemoved(caseIds));
    await stored.remove(caseIds);
  }

  function isInUse(record: Case): boolean {
    // A supervisor works on no case, and a province has thousands that are open.
    if (user.role === 'supervisor') return false;
    return isOpen(record.status) || (user.role === 'plant' && isDisposedToday(record, clock.getTime()));
  }

  return {
    storeCases,
    removeCases,
    loadRemainingCases,
    getStamp,
    fetchDeltas,
    storeDelta: async (delta) => (await storeDeltas([delta])).length === 0,
    load: async () => loadCases((await storedIndex.load('newest')) ?? []),

    listOutdatedCaseIds() {
      const olderCases = selectSortedServerCopies(getState()).filter(
        ({ schemaVersion = 0 }) => schemaVersion < serverSchemaVersion,
      );
      return [...unreadableIds, ...olderCases.map(({ id }) => id)];
    },

    async dropCases(caseIds) {
      await stored.remove(caseIds.filter((caseId) => unreadableIds.delete(caseId)));
      await removeCases(({ id }) => caseIds.includes(id));
    },

    async fetchCases(query) {
      await loadRemainingCases();
      const list = await api.get('/cases', { query });
      serverSchemaVersion = list.schemaVersion ?? 0;
      await storeCases(list.items);
      return list;
    },

    async fetchCase(caseId) {
      // The details also show names and other cases, which change without a write to this one.
      if ((await fetchDeltas([caseId], true)).length > 0) return;
      await removeCases((record) => record.id === caseId);
      throw new ApiError({ code: 'not_found' });
    },

    async evictOldCases(keptIds = []) {
      const newestFirst = selectSortedServerCopies(getState());
      const oldCases = new Set(newestFirst.slice(MAX_RECENT_CASE_COUNT).filter(({ id }) => !keptIds.includes(id)));
      await removeCases((record) => oldCases.has(record) && !isInUse(record));
      await storedIndex.save({ newest: newestFirst.slice(0, FIRST_SCREEN_CASE_COUNT).map(({ id }) => id) });
    },
  };
}

/** Responses can arrive out of order, also from before and after a migration. */
function isNewerCopy(copy: Case, cached: Case | undefined): boolean {
  if (!cached || copy.writeCount !== cached.writeCount) return copy.writeCount > (cached?.writeCount ?? 0);
  const isEqual = copyWithStructuralSharing(cached, copy) === cached;
  return !isEqual && (copy.schemaVersion ?? 0) >= (cached.schemaVersion ?? 0);
}

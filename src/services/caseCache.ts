import { ApiError } from '@/api/ApiError';
import { compareNewestFirst } from '@/domain/caseFacts';
import { isOpen } from '@/domain/transitions';
import { casesRemoved, casesStored, selectServerCopies } from '@/store/cases';
import { selectItemsByCaseId } from '@/store/outbox';
import type { Case, CaseList, CaseQuery } from '@/types/api';

import { keyById } from './collection';
import type { UserContext } from './userContext';

export const MAX_RECENT_CASE_COUNT = 500;

/** The phone's copies of the server's cases. Every fetch goes through it, so whatever was seen is there offline. */
export interface CaseCache {
  load: () => Promise<void>;
  fetchCases: (query: CaseQuery) => Promise<CaseList>;
  fetchCase: (caseId: string) => Promise<Case>;
  storeCases: (cases: Case[]) => Promise<void>;
  /** Removes the matching cases, except those with unsent work. */
  removeCases: (isMatch: (record: Case) => boolean) => Promise<void>;
  evictOldCases: () => Promise<void>;
}

export function createCaseCache({ user, api, dispatch, getState, signal, openCache }: UserContext): CaseCache {
  const stored = openCache<Case>('cases');
  /** Copies that the store has and the storage does not have yet. Each save includes them. */
  const unsavedCases = new Map<string, Case>();

  async function storeCases(cases: Case[]): Promise<void> {
    // Responses can arrive out of order, and a replayed write returns its first response.
    const serverCopies = selectServerCopies(getState());
    const newerCases = cases.filter((record) => record.writeCount > (serverCopies[record.id]?.writeCount ?? 0));
    if (signal.aborted) return;
    newerCases.forEach((record) => unsavedCases.set(record.id, record));
    if (newerCases.length > 0) dispatch(casesStored(newerCases));

    const savedCases = [...unsavedCases.values()];
    await stored.save(keyById(savedCases));
    for (const record of savedCases) {
      if (unsavedCases.get(record.id) === record) unsavedCases.delete(record.id);
    }
  }

  async function removeCases(isMatch: (record: Case) => boolean): Promise<void> {
    const itemsByCaseId = selectItemsByCaseId(getState());
    const caseIds = Object.values(selectServerCopies(getState()))
      .filter((record) => isMatch(record) && !itemsByCaseId.has(record.id))
      .map((record) => record.id);
    caseIds.forEach((caseId) => unsavedCases.delete(caseId));
    dispatch(casesRemoved(caseIds));
    await stored.remove(caseIds);
  }

  return {
    storeCases,
    removeCases,

    async load() {
      dispatch(casesStored(await stored.loadAll()));
    },

    async fetchCases(query) {
      const list = await api.listCases(query);
      await storeCases(list.items);
      return list;
    },

    async fetchCase(caseId) {
      try {
        const record = await api.getCase(caseId);
        await storeCases([record]);
        return record;
      } catch (error) {
        const hasLeftScope = error instanceof ApiError && error.failure.code === 'not_found';
        if (hasLeftScope) await removeCases((record) => record.id === caseId);
        throw error;
      }
    },

    evictOldCases() {
      const newestFirst = Object.values(selectServerCopies(getState())).sort(compareNewestFirst);
      const oldCases = new Set(newestFirst.slice(MAX_RECENT_CASE_COUNT));
      // A supervisor works on no case, and a province has thousands that are open.
      return removeCases((record) => oldCases.has(record) && (user.role === 'supervisor' || !isOpen(record.status)));
    },
  };
}

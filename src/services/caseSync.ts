import { isOpen, OPEN_STATUSES } from '@/domain/transitions';
import { selectServerCopies } from '@/store/cases';
import type { CaseQuery } from '@/types/api';

import type { CaseCache } from './caseCache';
import type { UserContext } from './userContext';

/** After a long absence, fetching the open cases again is quicker than replaying more pages of changes than this. */
const MAX_CHANGE_PAGE_COUNT = 10;

/** Keeps the case cache current. */
export interface CaseSync {
  /** Fetches what changed on the server. Calls made while a fetch runs share one more fetch after it. */
  syncChanges: () => Promise<void>;
  /** Fetches every open case, and drops the cached ones that have left the user's scope. */
  syncOpenCases: () => Promise<void>;
}

interface Pages {
  /** That of the first page: a case that changes while the later pages load is fetched again. */
  syncCursor: string;
  caseIds: Set<string>;
  isComplete: boolean;
}

export function createCaseSync({ user, getState, signal, openCache }: UserContext, cache: CaseCache): CaseSync {
  const stored = openCache<string>('sync');
  let runningSync: Promise<void> = Promise.resolve();
  let queuedSync: Promise<void> | undefined;

  async function fetchPages(query: CaseQuery, maxPageCount: number): Promise<Pages> {
    let page = await cache.fetchCases(query);
    const { syncCursor } = page;
    const caseIds = new Set(page.items.map(({ id }) => id));
    for (let pageCount = 1; page.nextCursor && pageCount < maxPageCount; pageCount++) {
      page = await cache.fetchCases({ ...query, cursor: page.nextCursor });
      page.items.forEach(({ id }) => caseIds.add(id));
    }
    return { syncCursor, caseIds, isComplete: !page.nextCursor };
  }

  async function fetchOpenCases(): Promise<string> {
    const earlierCopies = selectServerCopies(getState());
    const { syncCursor, caseIds } = await fetchPages(
      { status: [...OPEN_STATUSES] },
      user.role === 'supervisor' ? 1 : Infinity,
    );
    // A copy that was stored during the fetch is newer than its result.
    await cache.removeCases(
      (record) => isOpen(record.status) && !caseIds.has(record.id) && record === earlierCopies[record.id],
    );
    return syncCursor;
  }

  async function fetchChanges(): Promise<void> {
    const since = await stored.load('cursor');
    const changes = since === undefined ? undefined : await fetchPages({ since }, MAX_CHANGE_PAGE_COUNT);
    const cursor = changes?.isComplete ? changes.syncCursor : await fetchOpenCases();
    // After the session ends the cache stores nothing, so the cursor must not pass those cases.
    if (cursor !== since && !signal.aborted) await stored.save({ cursor });
  }

  return {
    syncChanges() {
      const startSync = (): Promise<void> => {
        queuedSync = undefined;
        runningSync = fetchChanges();
        return runningSync;
      };
      queuedSync ??= runningSync.then(startSync, startSync);
      return queuedSync;
    },

    async syncOpenCases() {
      await fetchOpenCases();
    },
  };
}

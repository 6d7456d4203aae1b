import { ApiError, ignoreNotFound } from '@/api/ApiError';
import { isOpen, OPEN_STATUSES } from '@/domain/transitions';
import { selectServerCopies, selectSortedServerCopies } from '@/store/cases';
import type { CaseList, CaseQuery } from '@/types/api';

import type { CaseCache } from './caseCache';
import type { UserContext } from './userContext';

/** After a long absence, fetching the open cases again is quicker than replaying more pages of changes than this. */
const MAX_CHANGE_PAGE_COUNT = 10;
const MAX_THROTTLED_RETRY_COUNT = 3;
const REDIRECT_CHECK_INTERVAL_MS = 50_000;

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
  let lastRedirectCheckTime = -Infinity;

  /** Waits out a 429, because a list with more pages than the rate limit allows at once would otherwise never load. */
  async function fetchPage(query: CaseQuery, retryCount = 0): Promise<CaseList> {
    try {
      return await cache.fetchCases(query);
    } catch (error) {
      const delayMs = error instanceof ApiError && error.retryAfterMs;
      if (!delayMs || retryCount === MAX_THROTTLED_RETRY_COUNT) throw error;
      await new Promise((resolve) => setTimeout(resolve, delayMs));
      if (signal.aborted) throw error;
      return fetchPage(query, retryCount + 1);
    }
  }

  async function fetchPages(query: CaseQuery, maxPageCount: number): Promise<Pages> {
    let page = await fetchPage(query);
    const { syncCursor } = page;
    const caseIds = new Set(page.items.map(({ id }) => id));
    for (let pageCount = 1; page.nextCursor && pageCount < maxPageCount; pageCount++) {
      page = await fetchPage({ ...query, cursor: page.nextCursor });
      page.items.forEach(({ id }) => caseIds.add(id));
    }
    return { syncCursor, caseIds, isComplete: !page.nextCursor };
  }

  async function fetchOpenCases(): Promise<string> {
    await cache.loadRemainingCases();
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

  /** A load that is delivered to another plant leaves the operator's scope, so no list of changes has it. */
  async function dropRedirectedLoads(): Promise<void> {
    const loads = selectSortedServerCopies(getState()).filter(({ status }) => status === 'collected');
    if (loads.length === 0 || performance.now() - lastRedirectCheckTime < REDIRECT_CHECK_INTERVAL_MS) return;
    lastRedirectCheckTime = performance.now();
    const { caseIds } = await fetchPages({ status: ['collected'] }, Infinity);
    for (const { id } of loads) {
      if (!caseIds.has(id)) await cache.fetchCase(id).catch(ignoreNotFound);
    }
  }

  async function fetchChanges(): Promise<void> {
    const since = await stored.load('cursor');
    const changes = since === undefined ? undefined : await fetchPages({ since }, MAX_CHANGE_PAGE_COUNT);
    const cursor = changes?.isComplete ? changes.syncCursor : await fetchOpenCases();
    // After the session ends the cache stores nothing, so the cursor must not pass those cases.
    if (cursor !== since && !signal.aborted) await stored.save({ cursor });
    if (user.role === 'plant') await dropRedirectedLoads();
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

import { ApiError, ignoreNotFound } from '@/api/ApiError';
import { splitIntoBatches } from '@/domain/batches';
import { isOpen, OPEN_STATUSES } from '@/domain/transitions';
import { selectServerCopies, selectSortedServerCopies } from '@/store/cases';
import type { Case, CaseList, CaseQuery } from '@/types/api';

import { getBackoffDelayMs } from './backoff';
import type { CaseCache } from './caseCache';
import { coalesceCalls } from './taskQueue';
import type { UserContext } from './userContext';

/** After a long absence, fetching the open cases again is quicker than replaying more pages of changes than this. */
const MAX_CHANGE_PAGE_COUNT = 10;
const MAX_THROTTLED_RETRY_COUNT = 3;
/** The most that one request may name. */
export const MAX_CASE_ID_COUNT = 30;
const REDIRECT_CHECK_INTERVAL_MS = 50_000;

/** Keeps the case cache current. */
export interface CaseSync {
  /** Fetches what changed on the server. Calls made while a fetch runs share one more fetch after it. */
  syncChanges: () => Promise<void>;
  /** Fetches every open case, and drops the cached ones that have left the user's scope. */
  syncOpenCases: () => Promise<void>;
  /** Fetches the cases disposed of on a business day or later. A new phone's first sync has only the open ones. */
  syncDisposedCases: (firstDate: string) => Promise<void>;
  /** Fetches the cached cases that no list of changes has, and that a migration or a damaged value has outdated. */
  syncOutdatedCases: () => Promise<void>;
  /** Resolves to those of up to MAX_CASE_ID_COUNT cases that the server has in the user's scope. */
  fetchCasesById: (caseIds: string[]) => Promise<Case[]>;
}

interface Pages {
  /** That of the first page: a case that changes while the later pages load is fetched again. */
  syncCursor: string;
  caseIds: Set<string>;
  isComplete: boolean;
}

export function createCaseSync({ user, getState, signal, openCache }: UserContext, cache: CaseCache): CaseSync {
  const stored = openCache<string>('sync');
  /** The server did not return these. Unsent work can keep one in the cache. */
  const missingIds = new Set<string>();
  let lastRedirectCheckTime = -Infinity;

  /** Waits out a 429 or a 503, because a list with more pages than the rate limit allows at once would otherwise never load. */
  async function fetchPage(query: CaseQuery, retryCount = 0): Promise<CaseList> {
    try {
      return await cache.fetchCases(query);
    } catch (error) {
      const delayMs =
        error instanceof ApiError && (error.retryAfterMs ?? (error.isThrottled && getBackoffDelayMs(retryCount + 1)));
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

  async function fetchCasesById(caseIds: string[]): Promise<Case[]> {
    return (await fetchPage({ ids: caseIds })).items;
  }

  async function fetchOutdatedCases(): Promise<void> {
    const outdatedIds = cache.listOutdatedCaseIds().filter((caseId) => !missingIds.has(caseId));
    for (const caseIds of splitIntoBatches(outdatedIds, MAX_CASE_ID_COUNT)) {
      const cases = await fetchCasesById(caseIds);
      if (signal.aborted) return;
      const droppedIds = caseIds.filter((caseId) => !cases.some(({ id }) => id === caseId));
      droppedIds.forEach((caseId) => missingIds.add(caseId));
      await cache.dropCases(droppedIds);
    }
  }

  return {
    fetchCasesById,
    syncChanges: coalesceCalls(fetchChanges),
    syncOutdatedCases: coalesceCalls(fetchOutdatedCases),

    async syncOpenCases() {
      await fetchOpenCases();
    },

    async syncDisposedCases(firstDate) {
      await fetchPages({ disposedFrom: firstDate }, Infinity);
    },
  };
}

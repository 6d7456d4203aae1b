import { ApiError, ignoreNotFound } from '@/api/ApiError';
import { splitIntoBatches } from '@/domain/batches';
import { isOpen, OPEN_STATUSES } from '@/domain/transitions';
import { selectServerCopies, selectSortedServerCopies } from '@/store/cases';
import type { Case, CaseList, CaseQuery, CaseStamp } from '@/types/api';

import { getBackoffDelayMs } from './backoff';
import type { CaseCache } from './caseCache';
import { coalesceCalls } from './taskQueue';
import type { UserContext } from './userContext';

/** A province has thousands of open cases, and a supervisor works on none. */
const MAX_SUPERVISOR_OPEN_CASE_COUNT = 30;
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

interface Stamps {
  /** That of the first page: a case that changes while the later pages load is listed again. */
  syncCursor: string;
  stamps: CaseStamp[];
  isComplete: boolean;
}

export function createCaseSync({ user, getState, signal, openCache }: UserContext, cache: CaseCache): CaseSync {
  const stored = openCache<string>('sync');
  /** The server did not return these. Unsent work can keep one in the cache. */
  const missingIds = new Set<string>();
  let lastRedirectCheckTime = -Infinity;

  /** Waits out a 429 or a 503, because a sync of more requests than the server allows at once would otherwise never end. */
  async function retryThrottled<Result>(sendRequest: () => Promise<Result>, retryCount = 0): Promise<Result> {
    try {
      return await sendRequest();
    } catch (error) {
      const delayMs =
        error instanceof ApiError && (error.retryAfterMs ?? (error.isThrottled && getBackoffDelayMs(retryCount + 1)));
      if (!delayMs || retryCount === MAX_THROTTLED_RETRY_COUNT) throw error;
      await new Promise((resolve) => setTimeout(resolve, delayMs));
      if (signal.aborted) throw error;
      return retryThrottled(sendRequest, retryCount + 1);
    }
  }

  const fetchPage = (query: CaseQuery): Promise<CaseList> => retryThrottled(() => cache.fetchCases(query));

  async function listStamps(query: CaseQuery, maxPageCount = Infinity): Promise<Stamps> {
    let page = await fetchPage({ ...query, isBrief: true });
    const { syncCursor, stamps = [] } = page;
    for (let pageCount = 1; page.nextCursor && pageCount < maxPageCount; pageCount++) {
      page = await fetchPage({ ...query, isBrief: true, cursor: page.nextCursor });
      stamps.push(...(page.stamps ?? []));
    }
    return { syncCursor, stamps, isComplete: !page.nextCursor };
  }

  /** Fetches only the cases whose copies are behind stamps, so a sync that was cut resumes, and none repeats a change. */
  async function fetchNewerCases(stamps: CaseStamp[]): Promise<void> {
    const serverCopies = selectServerCopies(getState());
    const caseIds = stamps
      .filter(({ id, writeCount }) => (serverCopies[id]?.writeCount ?? 0) < writeCount)
      .map(({ id }) => id);
    for (const batchIds of splitIntoBatches(caseIds, MAX_CASE_ID_COUNT)) {
      if (signal.aborted) return;
      await retryThrottled(() => cache.fetchDeltas(batchIds));
    }
  }

  async function fetchOpenCases(): Promise<string> {
    await cache.loadRemainingCases();
    const earlierCopies = selectServerCopies(getState());
    const isSupervisor = user.role === 'supervisor';
    const { syncCursor, stamps } = await listStamps({ status: [...OPEN_STATUSES] }, isSupervisor ? 1 : Infinity);
    const keptStamps = isSupervisor ? stamps.slice(0, MAX_SUPERVISOR_OPEN_CASE_COUNT) : stamps;
    await fetchNewerCases(keptStamps);
    const caseIds = new Set(keptStamps.map(({ id }) => id));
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
    const { stamps } = await listStamps({ status: ['collected'] });
    await fetchNewerCases(stamps);
    for (const { id } of loads) {
      if (!stamps.some((stamp) => stamp.id === id)) await cache.fetchCase(id).catch(ignoreNotFound);
    }
  }

  async function fetchChanges(): Promise<void> {
    const since = await stored.load('cursor');
    // After a long absence, the open cases are fewer than the changes beyond the first page.
    const changes = since === undefined ? undefined : await listStamps({ since }, 1);
    await fetchNewerCases(changes?.stamps ?? []);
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
      await fetchNewerCases((await listStamps({ disposedFrom: firstDate })).stamps);
    },
  };
}

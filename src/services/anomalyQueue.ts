import { findAnomaly, needsReview } from '@/domain/anomalies';
import { splitIntoBatches } from '@/domain/batches';
import { selectServerCopies } from '@/store/cases';
import { invalidateAnomalyQueue } from '@/store/reads';
import type { AnomalyQueue, Case } from '@/types/api';

import { runInBackground } from './background';
import { type CaseSync, MAX_CASE_ID_COUNT } from './caseSync';
import type { UserContext } from './userContext';

export interface DatedQueue extends AnomalyQueue {
  fetchedAt: string;
  /** The server could not be reached, and this is the phone's copy. */
  isCached?: boolean;
}

/** The anomalies that wait for a supervisor. The phone keeps the last list and its cases, so they can be decided offline. */
export interface AnomalyQueueCache {
  /** Falls back to the phone's copy. */
  fetchQueue: () => Promise<DatedQueue>;
  /** Returns the cases of the phone's copy, which must stay in the case cache. */
  listCaseIds: () => Promise<string[]>;
  /** Has the queue fetched again if a change between two states of the case cache can have changed it. */
  refreshAfterChanges: (before: Record<string, Case>, after: Record<string, Case>) => void;
}

export function createAnomalyQueueCache(context: UserContext, caseSync: CaseSync): AnomalyQueueCache {
  const { user, api, clock, dispatch, getState, openCache } = context;
  const stored = openCache<DatedQueue>('anomalyQueue');

  async function fetchMissingCases({ items }: AnomalyQueue): Promise<void> {
    const serverCopies = selectServerCopies(getState());
    const missingIds = items.flatMap(({ anomaly: { id, caseId, otherCaseId } }) => [
      ...(findAnomaly(serverCopies[caseId], id) ? [] : [caseId]),
      ...(otherCaseId && !serverCopies[otherCaseId] ? [otherCaseId] : []),
    ]);
    for (const caseIds of splitIntoBatches([...new Set(missingIds)], MAX_CASE_ID_COUNT)) {
      await caseSync.fetchCasesById(caseIds);
    }
  }

  return {
    async fetchQueue() {
      try {
        const last = { ...(await api.get('/anomalies/queue')), fetchedAt: clock.getTimestamp() };
        runInBackground(stored.save({ last }).then(() => fetchMissingCases(last)));
        return last;
      } catch (error) {
        const last = await stored.load('last');
        if (!last) throw error;
        return { ...last, isCached: true };
      }
    },

    async listCaseIds() {
      const items = (await stored.load('last'))?.items ?? [];
      return items.flatMap(({ anomaly: { caseId, otherCaseId } }) => (otherCaseId ? [caseId, otherCaseId] : [caseId]));
    },

    refreshAfterChanges(before, after) {
      if (user.role !== 'supervisor') return;
      const isChanged = Object.values(after).some(
        (record) => record !== before[record.id] && [record, before[record.id]].some(hasSupervisorsWork),
      );
      if (isChanged) dispatch(invalidateAnomalyQueue());
    },
  };
}

function hasSupervisorsWork(record: Case | undefined): boolean {
  return record?.anomalies.some((anomaly) => needsReview(anomaly) || anomaly.resolution?.by !== undefined) ?? false;
}

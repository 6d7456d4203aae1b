import { useMemo } from 'react';

import { useNow } from '@/components/NowContext';
import { findEvent, isDisposedToday } from '@/domain/caseFacts';
import { type Draft, parseDraftKey } from '@/domain/drafts';
import { selectCases, selectServerCopies } from '@/store/cases';
import { selectDrafts } from '@/store/drafts';
import { useAppSelector } from '@/store/hooks';
import type { Case } from '@/types/api';

import { getReceiptDraftKey, isReceivable } from './receiptDraft';

/** The cases on one vehicle that are all at the plant, or all still on the way. */
export interface VehicleLoad {
  key: string;
  isAtPlant: boolean;
  cases: Case[];
  /** The latest arrival or pickup among the cases. */
  latestAt: string;
}

interface Arrivals {
  loads: VehicleLoad[];
  /** Drafts for loads that the collector's phone has not reported yet. */
  waitingDrafts: { caseId: string; record?: Case; draft: Draft }[];
  disposedToday: Case[];
}

function groupByVehicle(cases: Case[]): VehicleLoad[] {
  const loadsByKey = new Map<string, VehicleLoad>();
  for (const record of cases) {
    const key = `${record.vehicleId}:${record.status}`;
    const at = findEvent(record, record.status)?.at ?? record.updatedAt;
    const load = loadsByKey.get(key) ?? { key, isAtPlant: record.status === 'delivered', cases: [], latestAt: at };
    load.cases.unshift(record);
    if (Date.parse(at) > Date.parse(load.latestAt)) load.latestAt = at;
    loadsByKey.set(key, load);
  }
  return [...loadsByKey.values()].sort(
    (first, second) =>
      Number(second.isAtPlant) - Number(first.isAtPlant) || Date.parse(first.latestAt) - Date.parse(second.latestAt),
  );
}

function compareLatestDisposalFirst(first: Case, second: Case): number {
  return Date.parse(second.receipt?.disposedAt ?? '') - Date.parse(first.receipt?.disposedAt ?? '');
}

export function useArrivals(): Arrivals {
  const cases = useAppSelector(selectCases);
  const serverCopies = useAppSelector(selectServerCopies);
  const drafts = useAppSelector(selectDrafts);
  const now = useNow();

  return useMemo(() => {
    const receivableCases = cases.filter(isReceivable);
    const readyKeys = receivableCases.map(({ id }) => getReceiptDraftKey(id, serverCopies, drafts));
    return {
      loads: groupByVehicle(receivableCases),
      waitingDrafts: Object.values(drafts).flatMap((draft) => {
        const { formName, targetId: caseId = '' } = parseDraftKey(draft.key);
        const record = cases.find(({ id }) => id === caseId);
        const isWaiting = formName === 'receipt' && !readyKeys.includes(draft.key) && record?.status !== 'disposed';
        return isWaiting ? [{ caseId, record, draft }] : [];
      }),
      disposedToday: cases.filter((record) => isDisposedToday(record, now)).sort(compareLatestDisposalFirst),
    };
  }, [cases, drafts, now, serverCopies]);
}

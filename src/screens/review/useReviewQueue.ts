import { skipToken } from '@reduxjs/toolkit/query';
import { shallowEqual } from 'react-redux';

import { findAnomaly } from '@/domain/anomalies';
import { type Read, useRead } from '@/screens/shared/useRead';
import type { DatedQueue } from '@/services/anomalyQueue';
import { reads } from '@/services/reads';
import { useUser } from '@/services/ServicesContext';
import { selectCase } from '@/store/cases';
import { useAppSelector } from '@/store/hooks';
import type { QueuedCause } from '@/types/api';

interface ReviewQueue {
  /** Most urgent first. */
  causes: QueuedCause[];
  /** Also counts the causes beyond the server's list. */
  totalCount: number;
  load: Read<DatedQueue>;
}

/** What waits for a supervisor, less what the phone knows to be resolved since the fetch. Empty for any other role. */
export function useReviewQueue(): ReviewQueue {
  const { role } = useUser();
  const load = useRead(reads.getAnomalyQueue, role === 'supervisor' ? undefined : skipToken);
  const { items = [], totalCount = 0 } = load.result ?? {};
  const causes = useAppSelector(
    (state) => items.filter(({ anomaly }) => !findAnomaly(selectCase(state, anomaly.caseId), anomaly.id)?.resolved),
    shallowEqual,
  );
  return { causes, totalCount: totalCount - (items.length - causes.length), load };
}

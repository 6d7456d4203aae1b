import { useMemo } from 'react';

import { listVisitCases } from '@/domain/visit';
import { useFocusedSelector } from '@/screens/shared/useFocusedSelector';
import { selectCases } from '@/store/cases';
import type { Case, VisitCase } from '@/types/api';

/** Returns the other cases of the visit of record, the unsent ones too. */
export function useVisitCases(record: Case): VisitCase[] {
  const knownCases = useFocusedSelector(selectCases);
  return useMemo(() => listVisitCases(record, knownCases), [record, knownCases]);
}

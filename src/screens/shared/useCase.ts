import { useCallback } from 'react';

import { useUserServices } from '@/services/ServicesContext';
import { selectCase } from '@/store/cases';
import type { Case } from '@/types/api';

import { useFocusedSelector } from './useFocusedSelector';
import { type Load, useLoad } from './useLoad';

/** Returns the phone's copy of a case at once, and fetches the server's behind it. */
export function useCase(caseId: string): { record?: Case; load: Load<unknown> } {
  const { caseCache } = useUserServices();
  const record = useFocusedSelector((state) => selectCase(state, caseId));
  const load = useLoad(useCallback(() => caseCache.fetchCase(caseId), [caseCache, caseId]));
  return { record, load };
}

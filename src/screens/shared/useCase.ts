import { reads } from '@/services/reads';
import { selectCase } from '@/store/cases';
import type { Case } from '@/types/api';

import { useFocusedSelector } from './useFocusedSelector';
import { type Read, useRead } from './useRead';

/** Returns the phone's copy of a case at once, and fetches the server's behind it. */
export function useCase(caseId: string): { record?: Case; load: Read<unknown> } {
  const record = useFocusedSelector((state) => selectCase(state, caseId));
  const load = useRead(reads.refreshCase, caseId);
  return { record, load };
}

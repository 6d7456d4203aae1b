import { useMemo } from 'react';

import { compareNewestFirst } from '@/domain/caseFacts';
import { type CaseFilter, filterCases } from '@/domain/caseSearch';
import { useFocusedSelector } from '@/screens/shared/useFocusedSelector';
import { type PagedRead, usePagedRead } from '@/screens/shared/useRead';
import { reads } from '@/services/reads';
import { selectCases } from '@/store/cases';
import { selectIsOffline } from '@/store/connection';
import { useAppSelector } from '@/store/hooks';
import type { Case } from '@/types/api';

export interface CaseListFilter extends CaseFilter {
  /** Follows searchText once the typing pauses. */
  serverSearchText: string;
}

interface CaseListState {
  listedCases: Case[];
  pages: PagedRead<Case>;
  /** True until the server has answered for the filter as it is now typed. */
  isLoading: boolean;
}

/** The cache answers a filter at once, and the server's pages fill it in. */
export function useCaseList({ status, searchText, ownerId, serverSearchText }: CaseListFilter): CaseListState {
  const pages = usePagedRead(reads.listCases, {
    status: status && [status],
    searchText: serverSearchText.trim() || undefined,
    isOwn: ownerId ? true : undefined,
  });
  const cases = useFocusedSelector(selectCases);
  const isOffline = useAppSelector(selectIsOffline);
  const isLoading = pages.isLoading || serverSearchText !== searchText;
  // The cache may have gaps after the oldest case fetched so far.
  const boundaryCase = pages.hasNextPage && !isOffline && !isLoading ? pages.items.at(-1) : undefined;

  const listedCases = useMemo(() => {
    const matches = filterCases(cases, { status, searchText, ownerId });
    if (!boundaryCase) return matches;
    const endIndex = matches.findIndex(
      (record) => record.id !== boundaryCase.id && compareNewestFirst(record, boundaryCase) > 0,
    );
    return endIndex === -1 ? matches : matches.slice(0, endIndex);
  }, [cases, status, searchText, ownerId, boundaryCase]);

  return { listedCases, pages, isLoading };
}

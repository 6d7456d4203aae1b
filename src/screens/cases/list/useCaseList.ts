import { useCallback, useMemo, useState } from 'react';
import { useDebounce } from 'use-debounce';

import { useNow } from '@/components/NowContext';
import { countBusinessDaysAgo } from '@/domain/businessTime';
import { compareNewestFirst } from '@/domain/caseFacts';
import { type CaseFilter, filterCases } from '@/domain/caseSearch';
import { type Pages, usePages } from '@/screens/shared/usePages';
import { useUserServices } from '@/services/ServicesContext';
import { selectCases } from '@/store/cases';
import { selectIsOffline } from '@/store/connection';
import { useAppSelector } from '@/store/hooks';
import type { Case } from '@/types/api';

import { type StatusCounts, useStatusCounts } from './useStatusCounts';

const SEARCH_DELAY_MS = 300;

export interface CaseListEntry {
  record: Case;
  isFirstOfDay: boolean;
}

interface CaseListState {
  filter: CaseFilter;
  setFilter: (filter: CaseFilter) => void;
  entries: CaseListEntry[];
  statusCounts: StatusCounts;
  pages: Pages<Case>;
  /** True until the server has answered for the filter as it is now typed. */
  isLoading: boolean;
}

/** The cache answers a filter at once, and the server's pages fill it in. */
export function useCaseList(): CaseListState {
  const [filter, setFilter] = useState<CaseFilter>({ searchText: '' });
  const [serverSearchText] = useDebounce(filter.searchText, SEARCH_DELAY_MS);
  const { caseCache } = useUserServices();
  const { status } = filter;
  const pages = usePages(
    useCallback(
      (cursor) =>
        caseCache.fetchCases({ status: status && [status], searchText: serverSearchText.trim() || undefined, cursor }),
      [caseCache, status, serverSearchText],
    ),
  );
  const statusCounts = useStatusCounts(serverSearchText);
  const cases = useAppSelector(selectCases);
  const isOffline = useAppSelector(selectIsOffline);
  const now = useNow();
  const isLoading = pages.isLoading || serverSearchText !== filter.searchText;
  // The cache may have gaps after the oldest case fetched so far.
  const boundaryCase = pages.hasNextPage && !isOffline && !isLoading ? pages.items.at(-1) : undefined;

  const entries = useMemo(() => {
    const listedCases = filterCases(cases, filter).filter(
      (record) => !boundaryCase || record.id === boundaryCase.id || compareNewestFirst(record, boundaryCase) < 0,
    );
    const days = listedCases.map((record) => countBusinessDaysAgo(record.createdAt, now));
    return listedCases.map((record, index) => ({ record, isFirstOfDay: days[index] !== days[index - 1] }));
  }, [cases, filter, boundaryCase, now]);

  return { filter, setFilter, entries, statusCounts, pages, isLoading };
}

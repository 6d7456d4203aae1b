import { useCallback, useState } from 'react';

import { getFailure } from '@/api/ApiError';
import type { CaseFilter } from '@/domain/caseSearch';
import type { Failure } from '@/domain/outbox/item';
import { type Load, useLoad } from '@/screens/shared/useLoad';
import { useUserServices } from '@/services/ServicesContext';
import type { Case, CaseList } from '@/types/api';

export interface CasePages extends Load<unknown> {
  /** The oldest case fetched so far, while the server has more. The cache may have gaps after it. */
  boundaryCase?: Case;
  nextPageFailure?: Failure;
  loadNextPage: () => Promise<void>;
}

/** Fetches the pages that match filter into the case cache, which is what the list shows. */
export function useCasePages({ status, searchText }: CaseFilter): CasePages {
  const { caseCache } = useUserServices();
  const fetchPage = useCallback(
    (cursor?: string) =>
      caseCache.fetchCases({ status: status && [status], searchText: searchText.trim() || undefined, cursor }),
    [caseCache, status, searchText],
  );
  const firstPage = useLoad(fetchPage);
  // It names its fetchPage, so that a page of an earlier filter is ignored.
  const [later, setLater] = useState<{ fetchPage: unknown; page: CaseList; failure?: Failure }>();
  const currentLater = later?.fetchPage === fetchPage ? later : undefined;
  const lastPage = currentLater?.page ?? firstPage.result;

  async function loadNextPage(): Promise<void> {
    if (!lastPage?.nextCursor) return;
    try {
      setLater({ fetchPage, page: await fetchPage(lastPage.nextCursor) });
    } catch (error) {
      setLater({ fetchPage, page: lastPage, failure: getFailure(error) });
    }
  }

  return {
    ...firstPage,
    boundaryCase: lastPage?.nextCursor ? lastPage.items.at(-1) : undefined,
    nextPageFailure: currentLater?.failure,
    loadNextPage,
  };
}

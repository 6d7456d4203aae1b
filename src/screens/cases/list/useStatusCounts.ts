import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';

import { filterCases } from '@/domain/caseSearch';
import { useFocusedSelector } from '@/screens/shared/useFocusedSelector';
import { runInBackground } from '@/services/background';
import { useUserServices } from '@/services/ServicesContext';
import { selectCases, selectServerCopies } from '@/store/cases';
import { selectIsOffline } from '@/store/connection';
import { useAppSelector } from '@/store/hooks';
import type { CaseStatus } from '@/types/api';

const REFRESH_DELAY_MS = 300;

type StatusCounts = Partial<Record<CaseStatus, number>>;

/**
 * The cases per status: the server's counts with the unsent writes applied, or the phone's own while offline.
 * Returns undefined while the server has not answered and the phone has no matching case.
 */
export function useStatusCounts(searchText: string, ownerId?: string): StatusCounts | undefined {
  const { api } = useUserServices();
  const cases = useFocusedSelector(selectCases);
  const serverCopies = useFocusedSelector(selectServerCopies);
  const isOffline = useAppSelector(selectIsOffline);
  const isFocused = useIsFocused();
  const [fetched, setFetched] = useState<{ searchText: string; ownerId?: string; counts?: StatusCounts }>();

  // Any change to the server's copies can change a count.
  useEffect(() => {
    if (!isFocused || isOffline) return undefined;
    let isCurrent = true;
    async function fetchCounts(): Promise<void> {
      // The counts ignore the status filter, and new cases are the smallest page that can carry them.
      const { statusCounts } = await api.get('/cases', {
        query: { status: ['new'], searchText: searchText.trim() || undefined, isOwn: ownerId ? true : undefined },
      });
      if (isCurrent) setFetched({ searchText, ownerId, counts: statusCounts });
    }
    const timer = setTimeout(() => runInBackground(fetchCounts()), REFRESH_DELAY_MS);
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [api, searchText, ownerId, serverCopies, isFocused, isOffline]);

  const isFetchedForFilter = fetched?.searchText === searchText && fetched.ownerId === ownerId;
  const serverCounts = isFetchedForFilter && !isOffline ? fetched.counts : undefined;
  return useMemo(() => {
    const matches = filterCases(cases, { searchText, ownerId });
    if (!serverCounts && matches.length === 0) return undefined;
    const counts = { ...serverCounts };
    for (const { id, status } of matches) {
      const countedStatus = serverCounts && serverCopies[id]?.status;
      if (countedStatus) counts[countedStatus] = (counts[countedStatus] ?? 0) - 1;
      counts[status] = (counts[status] ?? 0) + 1;
    }
    return counts;
  }, [cases, searchText, ownerId, serverCopies, serverCounts]);
}

import { addRecentSearch, type RecentSearch } from '@/domain/traceSearch';
import { selectTraceSearches, traceSearchesChanged } from '@/store/traceSearches';

import { runInBackground } from './background';
import type { UserContext } from './userContext';

/** The user's recent searches in Trace. They are a cache, so a sign-out erases them. */
export interface TraceSearches {
  load: () => Promise<void>;
  addSearch: (search: RecentSearch) => void;
  clearSearches: () => void;
}

export function createTraceSearches({ dispatch, getState, openCache }: UserContext): TraceSearches {
  const stored = openCache<RecentSearch[]>('traceSearches');

  function storeSearches(searches: RecentSearch[]): void {
    dispatch(traceSearchesChanged(searches));
    runInBackground(stored.save({ recent: searches }));
  }

  return {
    load: async () => dispatch(traceSearchesChanged((await stored.load('recent')) ?? [])),
    addSearch: (search) => storeSearches(addRecentSearch(selectTraceSearches(getState()), search)),
    clearSearches: () => storeSearches([]),
  };
}

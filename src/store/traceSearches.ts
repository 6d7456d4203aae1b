import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { RecentSearch } from '@/domain/traceSearch';

/** Newest first. */
export const traceSearchesSlice = createSlice({
  name: 'traceSearches',
  initialState: [] as RecentSearch[],
  reducers: { traceSearchesChanged: (_, { payload }: PayloadAction<RecentSearch[]>) => payload },
  selectors: { selectTraceSearches: (state) => state },
});

export const { traceSearchesChanged } = traceSearchesSlice.actions;
export const { selectTraceSearches } = traceSearchesSlice.selectors;

import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { buildRegionTree } from '@/domain/regionTree';
import type { Region } from '@/types/api';

import { selectUser } from './session';

/** One county with its townships and villages. */
export interface CountyRegions {
  regions: Region[];
  etag: string;
  checkedAt: string;
}

interface RegionsState {
  county?: CountyRegions;
}

export const regionsSlice = createSlice({
  name: 'regions',
  initialState: {} as RegionsState,
  reducers: {
    countyStored(state, { payload }: PayloadAction<CountyRegions>) {
      state.county = payload;
    },
  },
  selectors: { selectCounty: (state) => state.county, selectCountyRegions: (state) => state.county?.regions },
});

export const { countyStored } = regionsSlice.actions;
export const { selectCounty, selectCountyRegions } = regionsSlice.selectors;

/** The user's county, with its city and province. */
export const selectRegionTree = createSelector([selectUser, selectCountyRegions], (user, regions = []) =>
  buildRegionTree([...(user?.regionPath ?? []), ...regions]),
);

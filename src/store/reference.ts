import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { findCurrentVehicle } from '@/domain/currentVehicle';
import type { Collector, Dispatcher, Plant, Settings, SizeClass, SpareTagRange, Vehicle } from '@/types/api';

import { selectCases } from './cases';
import { selectUser } from './session';

/** The lists that the administrator maintains. */
export interface ReferenceData {
  collectors: Collector[];
  dispatchers: Dispatcher[];
  vehicles: Vehicle[];
  /** When the vehicles were downloaded. It is not stored, so it is undefined after a restart. */
  vehiclesLoadedAt?: string;
  plants: Plant[];
  sizeClasses: SizeClass[];
  /** A collector has only their own. */
  spareTagRanges: SpareTagRange[];
  /** Undefined until the first download. */
  settings?: Settings;
}

const initialState: ReferenceData = {
  collectors: [],
  dispatchers: [],
  vehicles: [],
  plants: [],
  sizeClasses: [],
  spareTagRanges: [],
};

export const referenceSlice = createSlice({
  name: 'reference',
  initialState,
  reducers: {
    // Lists that an earlier release stored lack the newer ones.
    referenceStored: (_, { payload }: PayloadAction<ReferenceData>) => ({ ...initialState, ...payload }),
    vehiclesLoaded: (state, { payload }: PayloadAction<Pick<ReferenceData, 'vehicles' | 'vehiclesLoadedAt'>>) => ({
      ...state,
      ...payload,
    }),
  },
  selectors: { selectReference: (state) => state },
});

export const { referenceStored, vehiclesLoaded } = referenceSlice.actions;
export const { selectReference } = referenceSlice.selectors;

/** The vehicle that the signed-in collector is driving now. */
export const selectOwnVehicle = createSelector(
  [selectReference, selectCases, selectUser],
  ({ vehicles }, cases, user) => user && findCurrentVehicle(vehicles, cases, user.id),
);

import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { isWithCollector } from '@/domain/transitions';
import type { TimeRange } from '@/types/ranges';

import { selectCases } from './cases';
import { selectUser } from './session';

export interface TrackingState {
  /** `unavailable`: there is a case to track, and the phone gives no position for want of permission or of GPS. */
  status: 'off' | 'sharing' | 'unavailable';
  /** The latest time without points that the user has not dismissed. */
  interruption?: TimeRange;
}

export const trackingSlice = createSlice({
  name: 'tracking',
  initialState: { status: 'off' } as TrackingState,
  reducers: { trackingChanged: (_, { payload }: PayloadAction<TrackingState>) => payload },
  selectors: { selectTracking: (state) => state },
});

export const { trackingChanged } = trackingSlice.actions;
export const { selectTracking } = trackingSlice.selectors;

/** The vehicle on which the collector has open cases. One that carries a load comes first. */
export const selectTrackedVehicleId = createSelector([selectCases, selectUser], (cases, user) => {
  const ownCases = cases.filter(({ collectorId, status }) => isWithCollector(status) && collectorId === user?.id);
  return (ownCases.find(({ status }) => status === 'collected') ?? ownCases.at(-1))?.vehicleId;
});

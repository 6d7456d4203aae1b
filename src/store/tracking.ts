import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { findDrivenCase } from '@/domain/currentVehicle';
import type { TimeRange } from '@/types/ranges';
import { findQueuedMove } from '@/writes/followUp';
import { getWorstState, type OutboxItem } from '@/writes/item';

import { selectCases } from './cases';
import { selectItemsBySubjectId } from './outbox';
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

/** Returns the vehicle of a collection that is still on the road, while its case is cancelled or someone else's. */
function findUnsettledLoadVehicleId(items: OutboxItem[]): string | undefined {
  const collection = findQueuedMove(items, 'collected');
  const isUnsettled = getWorstState(items) === 'conflict' && !findQueuedMove(items, 'delivered');
  return isUnsettled ? collection?.body.seenVehicleId : undefined;
}

/** The vehicle on which the collector has open cases. One that carries a load comes first. */
export const selectTrackedVehicleId = createSelector(
  [selectCases, selectItemsBySubjectId, selectUser],
  (cases, itemsBySubjectId, user) => {
    const drivenCase = findDrivenCase(cases, user?.id);
    if (drivenCase?.status === 'collected') return drivenCase.vehicleId;
    return [...itemsBySubjectId.values()].map(findUnsettledLoadVehicleId).find(Boolean) ?? drivenCase?.vehicleId;
  },
);

import { createSelector, createSlice, freeze, original, type PayloadAction } from '@reduxjs/toolkit';

import { type FarmsById, resolveFarm } from '@/domain/farms';
import type { Farm } from '@/types/api';
import { applyFarmItems } from '@/writes/kinds/farms';

import { selectItems } from './outbox';

/** The server's copies. The screens read them through selectFarm and selectFarms, with unsent writes applied. */
export const farmsSlice = createSlice({
  name: 'farms',
  initialState: {} as FarmsById,
  // Immer walks every farm unless the reducer returns a state that is already frozen.
  reducers: {
    farmsStored(state, { payload: farms }: PayloadAction<Farm[]>) {
      const farmsById = { ...original(state) };
      for (const farm of farms) if (!isOutdated(farm, farmsById[farm.id])) farmsById[farm.id] = farm;
      return freeze(farmsById);
    },
    farmsReplaced: (_, { payload: farms }: PayloadAction<Farm[]>) =>
      freeze(Object.fromEntries(farms.map((farm) => [farm.id, farm]))),
  },
});

/** Responses can overtake each other. An alias never becomes a farm again. */
function isOutdated(received: Farm, stored: Farm | undefined): boolean {
  return !!stored && !received.mergedIntoId && (!!stored.mergedIntoId || received.version < stored.version);
}

export const { farmsStored, farmsReplaced } = farmsSlice.actions;
export const selectServerFarms = (state: { farms: FarmsById }): FarmsById => state.farms;
export const selectFarmsById = createSelector([selectServerFarms, selectItems], applyFarmItems);

/** Every farm on the phone, without the aliases. */
export const selectFarms = createSelector([selectFarmsById], (farmsById) =>
  Object.values(farmsById).filter(({ mergedIntoId }) => !mergedIntoId),
);

export function selectFarm(state: Parameters<typeof selectFarmsById>[0], farmId: string | undefined): Farm | undefined {
  return resolveFarm(selectFarmsById(state), farmId);
}

import { createEntityAdapter, createSlice, type EntityState } from '@reduxjs/toolkit';

import { compareNewestFirst } from '@/domain/caseFacts';
import type { LostCase } from '@/domain/lostWork';

const adapter = createEntityAdapter<LostCase>({
  sortComparer: (first, second) => compareNewestFirst(first.heldCopy, second.heldCopy),
});

export const lostWorkSlice = createSlice({
  name: 'lostWork',
  initialState: adapter.getInitialState(),
  reducers: { lostCasesStored: adapter.setMany, lostCasesRemoved: adapter.removeMany },
});

export const { lostCasesStored, lostCasesRemoved } = lostWorkSlice.actions;

interface State {
  lostWork: EntityState<LostCase, string>;
}

export const {
  selectAll: selectLostCases,
  selectById: selectLostCase,
  selectTotal: selectLostCaseCount,
} = adapter.getSelectors((state: State) => state.lostWork);

export function selectUnseenLostCaseCount(state: State): number {
  return selectLostCases(state).filter(({ isSeen }) => !isSeen).length;
}

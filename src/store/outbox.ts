import { createEntityAdapter, createSelector, createSlice, type EntityState } from '@reduxjs/toolkit';

import { getWorstState, type OutboxItem } from '@/domain/outbox/item';
import { scheduleItems } from '@/domain/outbox/ordering';

const adapter = createEntityAdapter<OutboxItem>({ sortComparer: (first, second) => first.sequence - second.sequence });

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState: adapter.getInitialState(),
  reducers: { itemsStored: adapter.setMany, itemsRemoved: adapter.removeMany },
});

export const { itemsStored, itemsRemoved } = outboxSlice.actions;

interface State {
  outbox: EntityState<OutboxItem, string>;
}

export const { selectAll: selectItems, selectById: selectItem } = adapter.getSelectors((state: State) => state.outbox);

export const selectSchedule = createSelector([selectItems], scheduleItems);

export const selectItemsByCaseId = createSelector([selectItems], (items) => {
  const itemsByCaseId = new Map<string, OutboxItem[]>();
  for (const item of items) itemsByCaseId.set(item.caseId, [...(itemsByCaseId.get(item.caseId) ?? []), item]);
  return itemsByCaseId;
});

const NO_ITEMS: OutboxItem[] = [];

export function selectCaseItems(state: State, caseId: string): OutboxItem[] {
  return selectItemsByCaseId(state).get(caseId) ?? NO_ITEMS;
}

/** Returns undefined for a case that has nothing unsent. */
export function selectSyncState(state: State, caseId: string): OutboxItem['state'] | undefined {
  return getWorstState(selectCaseItems(state, caseId));
}

import { createEntityAdapter, createSelector, createSlice, type EntityState } from '@reduxjs/toolkit';

import { getWorstState, type OutboxItem } from '@/writes/item';
import { scheduleItems } from '@/writes/ordering';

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

export const selectItemsBySubjectId = createSelector([selectItems], (items) => {
  const itemsBySubjectId = new Map<string, OutboxItem[]>();
  for (const item of items) {
    const subjectItems = itemsBySubjectId.get(item.subject.id) ?? [];
    subjectItems.push(item);
    itemsBySubjectId.set(item.subject.id, subjectItems);
  }
  return itemsBySubjectId;
});

const NO_ITEMS: OutboxItem[] = [];

export function selectSubjectItems(state: State, subjectId: string): OutboxItem[] {
  return selectItemsBySubjectId(state).get(subjectId) ?? NO_ITEMS;
}

/** Returns undefined for a subject that has nothing unsent. */
export function selectSyncState(state: State, subjectId: string): OutboxItem['state'] | undefined {
  return getWorstState(selectSubjectItems(state, subjectId));
}

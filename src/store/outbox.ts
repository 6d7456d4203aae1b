import { createSelector, createSlice, freeze, original, type PayloadAction } from '@reduxjs/toolkit';

import { getWorstState, type OutboxItem } from '@/writes/item';
import { scheduleItems } from '@/writes/ordering';

/** In the order of their sequence. */
type Outbox = { items: OutboxItem[] };

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState: { items: [] } as Outbox,
  // Immer walks every item unless the reducer returns a state that is already frozen.
  reducers: {
    itemsStored(state, { payload: storedItems }: PayloadAction<readonly OutboxItem[]>) {
      const items = omitItems(
        original(state)!.items,
        storedItems.map(({ id }) => id),
      ).concat(storedItems);
      return freeze({ items: items.sort((first, second) => first.sequence - second.sequence) });
    },
    itemsRemoved: (state, { payload: itemIds }: PayloadAction<string[]>) =>
      freeze({ items: omitItems(original(state)!.items, itemIds) }),
  },
});

function omitItems(items: readonly OutboxItem[], itemIds: string[]): OutboxItem[] {
  const omittedIds = new Set(itemIds);
  return items.filter(({ id }) => !omittedIds.has(id));
}

export const { itemsStored, itemsRemoved } = outboxSlice.actions;

interface State {
  outbox: Outbox;
}

export const selectItems = (state: State): OutboxItem[] => state.outbox.items;

export function selectItem(state: State, itemId: string): OutboxItem | undefined {
  return selectItems(state).find(({ id }) => id === itemId);
}

export const selectSchedule = createSelector([selectItems], scheduleItems);

export const selectItemsBySubjectId = createSelector([selectItems], (items) => {
  const itemsBySubjectId = new Map<string, OutboxItem[]>();
  for (const item of items) {
    const subjectItems = itemsBySubjectId.get(item.subject.id);
    if (subjectItems) subjectItems.push(item);
    else itemsBySubjectId.set(item.subject.id, [item]);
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

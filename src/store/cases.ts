import { createSelector, createSlice, freeze, original, type PayloadAction } from '@reduxjs/toolkit';

import { compareNewestFirst } from '@/domain/caseFacts';
import { parseDraftKey } from '@/domain/drafts';
import type { Case } from '@/types/api';
import { applyItems } from '@/writes/applyItems';

import { selectItemsBySubjectId } from './outbox';
import { selectUser } from './session';

type CasesById = Record<string, Case>;

/** The server's copies. The screens read them through selectCase and selectCases, with unsent writes applied. */
export const casesSlice = createSlice({
  name: 'cases',
  initialState: {} as CasesById,
  // Immer walks every record of every case unless the reducer returns a state that is already frozen.
  reducers: {
    casesStored(state, { payload: cases }: PayloadAction<Case[]>) {
      const casesById = { ...original(state) };
      for (const record of cases) casesById[record.id] = record;
      return freeze(casesById);
    },
    casesRemoved(state, { payload: caseIds }: PayloadAction<string[]>) {
      const casesById = { ...original(state) };
      for (const caseId of caseIds) delete casesById[caseId];
      return freeze(casesById);
    },
  },
});

export const { casesStored, casesRemoved } = casesSlice.actions;
export const selectServerCopies = (state: { cases: CasesById }): CasesById => state.cases;

/** Newest first. */
export const selectSortedServerCopies = createSelector([selectServerCopies], (serverCopies) =>
  sortNewestFirst(Object.values(serverCopies)),
);

const selectCasesWithItems = createSelector(
  [selectServerCopies, selectItemsBySubjectId, selectUser],
  (serverCopies, itemsByCaseId, user) => {
    const casesById = new Map<string, Case>();
    for (const [caseId, items] of itemsByCaseId) {
      const record = user && applyItems(serverCopies[caseId], items, user);
      if (record) casesById.set(caseId, record);
    }
    return casesById;
  },
);

/** Every case on the phone, newest first. */
export const selectCases = createSelector(
  [selectServerCopies, selectSortedServerCopies, selectCasesWithItems],
  (serverCopies, sortedCopies, casesWithItems) => {
    const sentCases = sortedCopies.map((record) => casesWithItems.get(record.id) ?? record);
    const unsentCases = [...casesWithItems.values()].filter(({ id }) => !serverCopies[id]);
    return unsentCases.length === 0 ? sentCases : sortNewestFirst([...unsentCases, ...sentCases]);
  },
);

export function selectCase(state: Parameters<typeof selectCasesWithItems>[0], caseId: string): Case | undefined {
  return selectCasesWithItems(state).get(caseId) ?? selectServerCopies(state)[caseId];
}

/** Returns the server's copy of record, whose revisions account for all its values, or record until there is one. */
export function selectStoredCase(state: { cases: CasesById }, record: Case): Case {
  return selectServerCopies(state)[record.id] ?? record;
}

/** Returns the case that the draft with key belongs to, if it is on the phone. */
export function selectDraftCase(state: Parameters<typeof selectCases>[0], key: string): Case | undefined {
  const { formName, targetId = '' } = parseDraftKey(key);
  const record = selectCase(state, targetId);
  if (record || formName !== 'disinfection') return record;
  return selectCases(state).find(({ disinfections }) => disinfections.some(({ id }) => id === targetId));
}

/** Parses each time once. compareNewestFirst alone would parse two in every comparison. */
function sortNewestFirst(cases: Case[]): Case[] {
  return cases
    .map((record) => ({ record, time: Date.parse(record.createdAt) }))
    .sort((first, second) => second.time - first.time || compareNewestFirst(first.record, second.record))
    .map(({ record }) => record);
}

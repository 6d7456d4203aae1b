import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { compareNewestFirst } from '@/domain/caseFacts';
import { applyItems } from '@/domain/outbox/applyWrites';
import type { Case } from '@/types/api';

import { selectItemsByCaseId } from './outbox';
import { selectUser } from './session';

type CasesById = Record<string, Case>;

/** The server's copies. The screens read them through selectCase and selectCases, with unsent writes applied. */
export const casesSlice = createSlice({
  name: 'cases',
  initialState: {} as CasesById,
  reducers: {
    casesStored(state, { payload: cases }: PayloadAction<Case[]>) {
      for (const record of cases) state[record.id] = record;
    },
    casesRemoved(state, { payload: caseIds }: PayloadAction<string[]>) {
      for (const caseId of caseIds) delete state[caseId];
    },
  },
});

export const { casesStored, casesRemoved } = casesSlice.actions;
export const selectServerCopies = (state: { cases: CasesById }): CasesById => state.cases;

const selectCasesById = createSelector(
  [selectServerCopies, selectItemsByCaseId, selectUser],
  (serverCopies, itemsByCaseId, user) => {
    const casesById = { ...serverCopies };
    for (const [caseId, items] of itemsByCaseId) {
      const record = user && applyItems(serverCopies[caseId], items, user);
      if (record) casesById[caseId] = record;
    }
    return casesById;
  },
);

/** Every case on the phone, newest first. */
export const selectCases = createSelector([selectCasesById], (casesById) =>
  Object.values(casesById).sort(compareNewestFirst),
);

export function selectCase(state: Parameters<typeof selectCasesById>[0], caseId: string): Case | undefined {
  return selectCasesById(state)[caseId];
}

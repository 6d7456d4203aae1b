import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Draft } from '@/domain/drafts';

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState: {} as Record<string, Draft>,
  reducers: {
    draftsStored(state, { payload: drafts }: PayloadAction<Draft[]>) {
      for (const draft of drafts) state[draft.key] = draft;
    },
    draftRemoved(state, { payload: key }: PayloadAction<string>) {
      delete state[key];
    },
  },
  selectors: { selectDrafts: (state) => state },
});

export const { draftsStored, draftRemoved } = draftsSlice.actions;
export const { selectDrafts } = draftsSlice.selectors;

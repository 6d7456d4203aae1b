import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { DisinfectionMethod, DisposalMethod } from '@/types/api';

/** What the user chose last time, offered as the next default. */
export interface Preferences {
  recentVillageIds: string[];
  lastDisinfection?: { method: DisinfectionMethod; agent: string; areaM2: number };
  lastDisposalMethod?: DisposalMethod;
  hasSeenNotificationPrompt?: boolean;
}

const initialState: Preferences = { recentVillageIds: [] };

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesChanged: (state, { payload }: PayloadAction<Partial<Preferences>>) => ({ ...state, ...payload }),
  },
  selectors: { selectPreferences: (state) => state },
});

export const { preferencesChanged } = preferencesSlice.actions;
export const { selectPreferences } = preferencesSlice.selectors;

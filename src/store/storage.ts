import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const storageSlice = createSlice({
  name: 'storage',
  initialState: { unreadableWorkKeys: [] as string[] },
  reducers: {
    unreadableWorkFound({ unreadableWorkKeys }, { payload: key }: PayloadAction<string>) {
      if (!unreadableWorkKeys.includes(key)) unreadableWorkKeys.push(key);
    },
  },
  selectors: { selectUnreadableWorkCount: (state) => state.unreadableWorkKeys.length },
});

export const { unreadableWorkFound } = storageSlice.actions;
export const { selectUnreadableWorkCount } = storageSlice.selectors;

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: { isOffline: false },
  reducers: {
    reachabilityChanged(state, { payload: isReachable }: PayloadAction<boolean>) {
      state.isOffline = !isReachable;
    },
  },
  selectors: { selectIsOffline: (state) => state.isOffline },
});

export const { reachabilityChanged } = connectionSlice.actions;
export const { selectIsOffline } = connectionSlice.selectors;

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { User } from '@/types/api';

export type SessionState =
  | { status: 'restoring' }
  // expiredUsername is set when the server, and not the user, ended the session.
  | { status: 'signedOut'; expiredUsername?: string }
  | { status: 'signedIn'; user: User };

export const sessionSlice = createSlice({
  name: 'session',
  initialState: { status: 'restoring' } as SessionState,
  reducers: {
    userLoaded: (_, { payload: user }: PayloadAction<User>): SessionState => ({ status: 'signedIn', user }),
    sessionEnded: (_, { payload }: PayloadAction<{ expiredUsername?: string }>): SessionState => ({
      status: 'signedOut',
      ...payload,
    }),
  },
  selectors: {
    selectSession: (state) => state,
    selectUser: (state) => (state.status === 'signedIn' ? state.user : undefined),
  },
});

export const { userLoaded, sessionEnded } = sessionSlice.actions;
export const { selectSession, selectUser } = sessionSlice.selectors;

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { User } from '@/types/api';

/** Empty unless the server, and not the user, ended the session. */
export interface SessionEnd {
  expiredUsername?: string;
  /** The server's database was restored from a backup. */
  isAfterRestore?: boolean;
}

export type SessionState =
  { status: 'restoring' } | ({ status: 'signedOut' } & SessionEnd) | { status: 'signedIn'; user: User };

export const sessionSlice = createSlice({
  name: 'session',
  initialState: { status: 'restoring' } as SessionState,
  reducers: {
    userLoaded: (_, { payload: user }: PayloadAction<User>): SessionState => ({ status: 'signedIn', user }),
    sessionEnded: (_, { payload }: PayloadAction<SessionEnd>): SessionState => ({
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

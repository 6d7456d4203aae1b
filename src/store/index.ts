import { combineSlices, configureStore, type EnhancedStore, type UnknownAction } from '@reduxjs/toolkit';

import { assignmentsSlice } from './assignments';
import { casesSlice } from './cases';
import { connectionSlice } from './connection';
import { draftsSlice } from './drafts';
import { outboxSlice } from './outbox';
import { preferencesSlice } from './preferences';
import { referenceSlice } from './reference';
import { regionsSlice } from './regions';
import { sessionEnded, sessionSlice } from './session';
import { trackingSlice } from './tracking';

const reduceSlices = combineSlices(
  assignmentsSlice,
  casesSlice,
  connectionSlice,
  draftsSlice,
  outboxSlice,
  preferencesSlice,
  referenceSlice,
  regionsSlice,
  sessionSlice,
  trackingSlice,
);

export type RootState = ReturnType<typeof reduceSlices>;
export type AppStore = EnhancedStore<RootState>;

/** Everything in the store belongs to the signed-in user, so the end of a session empties it. */
function reduceRoot(state: RootState | undefined, action: UnknownAction): RootState {
  return reduceSlices(sessionEnded.match(action) ? undefined : state, action);
}

export function createStore(): AppStore {
  return configureStore({
    reducer: reduceRoot,
    // These development checks walk the whole case cache on every action.
    middleware: (getDefaultMiddleware) => getDefaultMiddleware({ immutableCheck: false, serializableCheck: false }),
  });
}

import {
  combineSlices,
  configureStore,
  type EnhancedStore,
  type Middleware,
  type UnknownAction,
} from '@reduxjs/toolkit';

import { assignmentsSlice } from './assignments';
import { casesSlice } from './cases';
import { connectionSlice } from './connection';
import { draftsSlice } from './drafts';
import { farmsSlice } from './farms';
import { lostWorkSlice } from './lostWork';
import { outboxSlice } from './outbox';
import { preferencesSlice } from './preferences';
import { readsApi } from './reads';
import { referenceSlice } from './reference';
import { regionsSlice } from './regions';
import { sessionEnded, sessionSlice } from './session';
import { storageSlice } from './storage';
import { traceSearchesSlice } from './traceSearches';
import { trackingSlice } from './tracking';

const reduceSlices = combineSlices(
  assignmentsSlice,
  casesSlice,
  connectionSlice,
  draftsSlice,
  farmsSlice,
  lostWorkSlice,
  outboxSlice,
  preferencesSlice,
  readsApi,
  referenceSlice,
  regionsSlice,
  sessionSlice,
  storageSlice,
  traceSearchesSlice,
  trackingSlice,
);

export type RootState = ReturnType<typeof reduceSlices>;
export type AppStore = EnhancedStore<RootState>;

/** Everything in the store belongs to the signed-in user, so the end of a session empties it. */
function reduceRoot(state: RootState | undefined, action: UnknownAction): RootState {
  return reduceSlices(sessionEnded.match(action) ? undefined : state, action);
}

/** RTK Query keeps its subscriptions and running requests outside the state. */
const resetReadsAtSessionEnd: Middleware = (store) => (next) => (action) => {
  const result = next(action);
  if (sessionEnded.match(action)) store.dispatch(readsApi.util.resetApiState());
  return result;
};

/** readContext reaches each online read as its thunk's extra argument. */
export function createStore(readContext: object): AppStore {
  return configureStore({
    reducer: reduceRoot,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: readContext },
        // These development checks walk the whole case cache on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(resetReadsAtSessionEnd, readsApi.middleware),
    // By default the result of a read would wait for the next animation frame.
    enhancers: (getDefaultEnhancers) => getDefaultEnhancers({ autoBatch: { type: 'tick' } }),
  });
}

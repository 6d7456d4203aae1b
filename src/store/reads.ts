import type { UnknownAction } from '@reduxjs/toolkit';
import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';

import type { Failure } from '@/domain/failure';

/** The tag of each read whose result a write can change. */
export const SERVER_DATA: string = 'ServerData';

/** The tag of a supervisor's queue, which other users' writes also change. */
export const ANOMALY_QUEUE: string = 'AnomalyQueue';

/** The results of online reads. services/reads.ts defines the endpoints. */
export const readsApi = createApi({
  reducerPath: 'reads',
  baseQuery: fakeBaseQuery<Failure>(),
  tagTypes: [SERVER_DATA, ANOMALY_QUEUE],
  // A result that no screen shows is not kept, so a screen never opens on old figures.
  keepUnusedDataFor: 0,
  endpoints: () => ({}),
});

/** Returns the action that fetches every tagged read again, once the reads in flight have settled. */
export function invalidateReads(): UnknownAction {
  return readsApi.util.invalidateTags([SERVER_DATA]);
}

export function invalidateAnomalyQueue(): UnknownAction {
  return readsApi.util.invalidateTags([ANOMALY_QUEUE]);
}

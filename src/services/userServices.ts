import type { ApiClient } from '@/api/client';
import type { SystemEvent } from '@/device/types';
import type { AppStore } from '@/store';
import { selectServerCopies } from '@/store/cases';
import { selectIsOffline } from '@/store/connection';
import { selectTrackedVehicleId } from '@/store/tracking';

import { type Assignments, createAssignments } from './assignments';
import { runInBackground } from './background';
import { type CaseCache, createCaseCache } from './caseCache';
import { type CaseSync, createCaseSync } from './caseSync';
import { createDrafts, type Drafts } from './drafts';
import { createEpidemicAlerts, type EpidemicAlerts } from './epidemicAlerts';
import { startLiveEvents } from './liveEvents';
import { createOutbox, type Outbox } from './outbox';
import { createPhotos, type Photos } from './photos';
import { createPositionReader, type PositionReader } from './position';
import { createPreferences, type UserPreferences } from './preferences';
import { createReferenceCache, type ReferenceCache } from './referenceCache';
import { createReports, type Reports } from './reports';
import { createSlipImages, type SlipImages } from './slipImages';
import { createTracking, type Tracking } from './track/tracking';
import type { UserContext } from './userContext';

/** The services of the signed-in user. Each sign-in gets new ones, so nothing passes from one user to the next. */
export interface UserServices {
  api: ApiClient;
  assignments: Assignments;
  caseCache: CaseCache;
  caseSync: CaseSync;
  drafts: Drafts;
  epidemicAlerts: EpidemicAlerts;
  outbox: Outbox;
  photos: Photos;
  position: PositionReader;
  preferences: UserPreferences;
  referenceCache: ReferenceCache;
  reports: Reports;
  slipImages: SlipImages;
  tracking: Tracking;
}

/** Creates the services and fills the store from the phone's storage. It makes no request. */
export async function loadUserServices(context: UserContext): Promise<UserServices> {
  const caseCache = createCaseCache(context);
  const outbox = createOutbox(context, caseCache);
  const position = createPositionReader(context);
  const stored = {
    caseCache,
    outbox,
    assignments: createAssignments(context),
    drafts: createDrafts(context),
    epidemicAlerts: createEpidemicAlerts(context),
    preferences: createPreferences(context),
    referenceCache: createReferenceCache(context),
  };
  await Promise.all(Object.values(stored).map((service) => service.load()));
  return {
    ...stored,
    api: context.api,
    position,
    caseSync: createCaseSync(context, caseCache),
    reports: createReports(context),
    slipImages: createSlipImages(context),
    tracking: createTracking(context),
    photos: createPhotos(context, outbox, position),
  };
}

interface Connection {
  apiUrl: string;
  token: string;
  store: AppStore;
}

/** Sends the outbox and keeps the caches current until the session ends. */
export function startSyncing(
  { device, signal }: UserContext,
  services: UserServices,
  { apiUrl, token, store }: Connection,
): void {
  const { assignments, caseCache, caseSync, epidemicAlerts, outbox, referenceCache, slipImages, tracking } = services;
  let hasRefreshFailed = false;
  const liveEvents = startLiveEvents({ apiUrl, token, signal, onSyncDue: syncChanges });

  function syncChanges(): void {
    // Repeating the refresh whenever the server answers again would loop: its own responses count as such answers.
    const repeatFailedRefresh = (): void => {
      if (hasRefreshFailed && !signal.aborted) refreshReference();
    };
    runInBackground(caseSync.syncChanges().then(repeatFailedRefresh));
  }

  function refreshReference(): void {
    hasRefreshFailed = false;
    const refresh = Promise.all([referenceCache.refreshLists(), referenceCache.refreshRegions()]);
    runInBackground(
      refresh.catch((error: unknown) => {
        hasRefreshFailed = true;
        throw error;
      }),
    );
  }

  function resumeSending(): void {
    outbox.skipBackoff('offline');
    liveEvents.reconnectNow();
    runInBackground(tracking.uploadPoints());
  }

  function handleSystemEvent(event: SystemEvent): void {
    if (event === 'background') return runInBackground(caseCache.evictOldCases());
    if (event === 'foreground') {
      refreshReference();
      runInBackground(tracking.refresh());
    }
    resumeSending();
    syncChanges();
  }

  let previousState = store.getState();
  const unsubscribeFromStore = store.subscribe(() => {
    const [before, after] = [previousState, store.getState()];
    previousState = after;
    if (selectServerCopies(after) !== selectServerCopies(before)) {
      assignments.announceNewAssignments();
      epidemicAlerts.announceNewSuspicions();
    }
    if (selectTrackedVehicleId(after) !== selectTrackedVehicleId(before)) runInBackground(tracking.refresh());
    if (selectIsOffline(before) && !selectIsOffline(after)) resumeSending();
  });
  const removeSystemListener = device.system.addListener(handleSystemEvent);
  signal.addEventListener('abort', () => {
    unsubscribeFromStore();
    removeSystemListener();
  });

  runInBackground(caseCache.evictOldCases().then(slipImages.evictSignatures));
  runInBackground(tracking.refresh());
  refreshReference();
  resumeSending();
}

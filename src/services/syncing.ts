import type { SystemEvent } from '@/device/types';
import type { AppStore } from '@/store';
import { selectServerCopies } from '@/store/cases';
import { selectIsOffline } from '@/store/connection';
import { invalidateAnomalyQueue } from '@/store/reads';
import { selectTrackedVehicleId } from '@/store/tracking';
import type { CaseDelta } from '@/types/api';

import { runInBackground } from './background';
import { startLiveEvents } from './liveEvents';
import type { UserContext } from './userContext';
import type { UserServices } from './userServices';

interface Connection {
  apiUrl: string;
  token: string;
  store: AppStore;
}

/** Sends the outbox and keeps the caches current until the session ends. */
export function startSyncing(
  { device, signal, trackRecorder }: UserContext,
  services: UserServices,
  { apiUrl, token, store }: Connection,
): void {
  const { assignments, caseCache, caseSync, epidemicAlerts, lostWork, outbox, referenceCache, slipImages, tracking } =
    services;
  let hasRefreshFailed = false;
  const liveEvents = startLiveEvents({ apiUrl, token, signal, onSyncDue: syncChanges, onDelta: storeDelta });

  function syncChanges(): void {
    runInBackground(caseSync.syncChanges().then(resumeDownloads));
  }

  function storeDelta(delta: CaseDelta): void {
    runInBackground(caseCache.storeDelta(delta).then((isStored) => isStored || syncChanges()));
  }

  /** Runs after a sync. Running whenever the server answers again would loop: its own responses count as such answers. */
  async function resumeDownloads(): Promise<void> {
    if (signal.aborted) return;
    if (hasRefreshFailed) refreshReference();
    await Promise.all([lostWork.compareHeldCases(), caseSync.syncOutdatedCases()]);
  }

  function refreshReference(): void {
    hasRefreshFailed = false;
    const refresh = Promise.all([
      referenceCache.refreshLists(),
      referenceCache.refreshRegions(),
      services.farmCache.syncFarms(),
    ]);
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
    runInBackground(trackRecorder.uploadPoints());
  }

  async function evictOldCases(): Promise<void> {
    await caseCache.evictOldCases(await services.anomalyQueue.listCaseIds());
  }

  function handleSystemEvent(event: SystemEvent): void {
    if (event === 'background') return runInBackground(evictOldCases());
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
      services.caseChangeAlerts.announceChanges(selectServerCopies(before), selectServerCopies(after));
      services.anomalyQueue.refreshAfterChanges(selectServerCopies(before), selectServerCopies(after));
      services.farmCache.syncAfterChanges(selectServerCopies(before), selectServerCopies(after));
      runInBackground(outbox.reconcileConflicts());
    }
    if (selectTrackedVehicleId(after) !== selectTrackedVehicleId(before)) runInBackground(tracking.refresh());
    if (selectIsOffline(before) && !selectIsOffline(after)) {
      resumeSending();
      store.dispatch(invalidateAnomalyQueue());
    }
  });
  const removeSystemListener = device.system.addListener(handleSystemEvent);
  signal.addEventListener('abort', () => {
    unsubscribeFromStore();
    removeSystemListener();
  });

  runInBackground(evictOldCases().then(slipImages.evictSignatures));
  runInBackground(tracking.refresh());
  refreshReference();
  resumeSending();
}

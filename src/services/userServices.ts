import type { ApiClient } from '@/api/client';

import { type AnomalyQueueCache, createAnomalyQueueCache } from './anomalyQueue';
import { type Assignments, createAssignments } from './assignments';
import { type CaseCache, createCaseCache } from './caseCache';
import { type CaseChangeAlerts, createCaseChangeAlerts } from './caseChangeAlerts';
import { type CaseSync, createCaseSync } from './caseSync';
import { createDrafts, type Drafts } from './drafts';
import { createEpidemicAlerts, type EpidemicAlerts } from './epidemicAlerts';
import { createFarmCache, type FarmCache } from './farmCache';
import { createOutbox, type Outbox } from './outbox';
import { createPhotos, type Photos } from './photos';
import { createPositionReader, type PositionReader } from './position';
import { createPreferences, type UserPreferences } from './preferences';
import { createReferenceCache, type ReferenceCache } from './referenceCache';
import { createReports, type Reports } from './reports';
import { holdCachedCases, readEpoch, storeEpoch } from './restore/heldCases';
import { createLostWork, type LostWork } from './restore/lostWork';
import { createSlipImages, type SlipImages } from './slipImages';
import { createTraceSearches, type TraceSearches } from './traceSearches';
import { createTracking, type Tracking } from './track/tracking';
import type { UserContext } from './userContext';

/** The services of the signed-in user. Each sign-in gets new ones, so nothing passes from one user to the next. */
export interface UserServices {
  anomalyQueue: AnomalyQueueCache;
  api: ApiClient;
  assignments: Assignments;
  caseCache: CaseCache;
  caseChangeAlerts: CaseChangeAlerts;
  caseSync: CaseSync;
  drafts: Drafts;
  epidemicAlerts: EpidemicAlerts;
  farmCache: FarmCache;
  lostWork: LostWork;
  outbox: Outbox;
  photos: Photos;
  position: PositionReader;
  preferences: UserPreferences;
  referenceCache: ReferenceCache;
  reports: Reports;
  slipImages: SlipImages;
  traceSearches: TraceSearches;
  tracking: Tracking;
}

/** Creates the services and fills the store from the phone's storage. It makes no request. */
export async function loadUserServices(context: UserContext): Promise<UserServices> {
  const { user, epoch, device } = context;
  if ((await readEpoch(device.storage, user.id)) === epoch) return loadStoredServices(context);

  // The server was restored. Each step can run twice, and the epoch is stored last, so a crash repeats them all.
  await holdCachedCases(device.storage, user);
  const services = await loadStoredServices(context);
  await services.outbox.resetVersions();
  await storeEpoch(device.storage, user, epoch);
  return services;
}

async function loadStoredServices(context: UserContext): Promise<UserServices> {
  const caseCache = createCaseCache(context);
  const caseSync = createCaseSync(context, caseCache);
  const farmCache = createFarmCache(context);
  const outbox = createOutbox(context, caseCache, farmCache);
  const position = createPositionReader(context);
  const stored = {
    caseCache,
    farmCache,
    outbox,
    assignments: createAssignments(context),
    drafts: createDrafts(context, outbox),
    epidemicAlerts: createEpidemicAlerts(context),
    lostWork: createLostWork(context, caseSync),
    preferences: createPreferences(context),
    referenceCache: createReferenceCache(context),
    traceSearches: createTraceSearches(context),
  };
  await Promise.all(Object.values(stored).map((service) => service.load()));
  return {
    ...stored,
    anomalyQueue: createAnomalyQueueCache(context, caseSync),
    api: context.api,
    position,
    caseChangeAlerts: createCaseChangeAlerts(context),
    caseSync,
    reports: createReports(context),
    slipImages: createSlipImages(context),
    tracking: createTracking(context),
    photos: createPhotos(context, outbox, position),
  };
}

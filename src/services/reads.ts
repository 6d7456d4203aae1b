import type { InfiniteQueryConfigOptions } from '@reduxjs/toolkit/query';

import { getFailure } from '@/api/ApiError';
import type { Fix } from '@/device/types';
import type { Failure } from '@/domain/failure';
import { ANOMALY_QUEUE, readsApi, SERVER_DATA } from '@/store/reads';
import type {
  AnomalyQuery,
  CaseList,
  CaseQuery,
  FarmQuery,
  Region,
  ReportQuery,
  TraceList,
  TraceQuery,
  TrackQuery,
  VehicleCase,
} from '@/types/api';

import type { DatedQueue } from './anomalyQueue';
import type { UserServices } from './userServices';

export interface ReadContext {
  getUserServices: () => UserServices | undefined;
}

export interface Page<Item> {
  items: Item[];
  nextCursor?: string;
}

/** Every read that a screen starts. Screens run them with useRead and usePagedRead. */
export const { endpoints: reads } = readsApi.injectEndpoints({
  endpoints: ({ query, infiniteQuery }) => ({
    getReport: query(defineRead(({ reports }, filter: ReportQuery) => reports.fetchReport(filter))),
    getFarm: query(defineRead(({ farmCache }, farmId: string) => farmCache.fetchFarm(farmId))),
    getTrack: query(defineRead(({ api }, filter: TrackQuery) => api.get('/tracks', { query: filter }))),
    listVehicleCases: query(defineRead(listVehicleCases)),
    listUpperRegions: query(defineRead(listUpperRegions)),
    getAnomalyQueue: query({
      queryFn: buildQueryFn<void, DatedQueue>(({ anomalyQueue }) => anomalyQueue.fetchQueue()),
      providesTags: [SERVER_DATA, ANOMALY_QUEUE],
    }),
    traceCases: query(defineRead(traceCases)),
    getRecentFix: query({
      queryFn: buildQueryFn<void, Fix | null>(async ({ position }) => (await position.getRecentFix()) ?? null),
    }),

    listAnomalies: infiniteQuery(
      definePagedRead(({ api }, filter: AnomalyQuery) => api.get('/anomalies', { query: filter })),
    ),
    listFarms: infiniteQuery(definePagedRead(({ api }, filter: FarmQuery) => api.get('/farms', { query: filter }))),
    listReportCases: infiniteQuery(definePagedRead(listCases)),
    // The case list draws from the cache, which each write updates.
    listCases: infiniteQuery({ ...definePagedRead(listCases), providesTags: [] }),

    refreshCase: query(defineRefresh(({ caseCache }, caseId: string) => caseCache.fetchCase(caseId))),
    refreshFarms: query(defineRefresh<void>(({ farmCache }) => farmCache.syncFarms())),
    // A sent merge gives the farm cases that the phone may lack.
    refreshFarmCases: query({
      ...defineRefresh((services, farmId: string) => listCases(services, { farmId })),
      providesTags: [SERVER_DATA],
    }),
    refreshOpenCases: query(defineRefresh<void>(({ caseSync }) => caseSync.syncOpenCases())),
    refreshDisposedCases: query(
      defineRefresh(({ caseSync }, firstDate: string) => caseSync.syncDisposedCases(firstDate)),
    ),
    refreshLists: query(defineRefresh<void>(({ referenceCache }) => referenceCache.refreshLists())),
    refreshRegions: query(defineRefresh<void>(({ referenceCache }) => referenceCache.refreshRegions())),
    refreshVehicles: query(defineRefresh<void>(({ referenceCache }) => referenceCache.refreshVehicles())),
  }),
});

function listCases({ caseCache }: UserServices, query: CaseQuery): Promise<CaseList> {
  return caseCache.fetchCases(query);
}

async function listVehicleCases({ api }: UserServices, vehicleId: string): Promise<VehicleCase[]> {
  const { items } = await api.get('/vehicles', { query: { vehicleId } });
  return items.find(({ id }) => id === vehicleId)?.currentCases ?? [];
}

async function listUpperRegions({ api }: UserServices, rootId: string): Promise<Region[]> {
  return (await api.get('/regions', { query: { rootId, maxLevel: 'county' } })).items;
}

async function traceCases({ api, caseCache }: UserServices, query: TraceQuery): Promise<TraceList> {
  const list = await api.get('/trace', { query });
  await caseCache.storeCases(list.items.map((trace) => trace.case));
  return list;
}

type Load<Argument, Result> = (services: UserServices, argument: Argument) => Promise<Result>;
type QueryFn<Argument, Result> = (
  argument: Argument,
  api: { extra: unknown },
) => Promise<{ data: Result } | { error: Failure }>;

interface Definition<Argument, Result> {
  queryFn: QueryFn<Argument, Result>;
  providesTags?: string[];
}

interface PagedDefinition<Query, Item> extends Definition<{ queryArg: Query; pageParam: string }, Page<Item>> {
  infiniteQueryOptions: InfiniteQueryConfigOptions<Page<Item>, string, Query>;
}

/** A result that the screen shows, and that a sent write makes stale. */
function defineRead<Argument, Result>(load: Load<Argument, Result>): Definition<Argument, Result> {
  return { queryFn: buildQueryFn(load), providesTags: [SERVER_DATA] };
}

/** Like defineRead, for a list with a cursor. A refetch loads as many pages as the screen has. */
function definePagedRead<Query extends { cursor?: string }, Item>(
  load: Load<Query, Page<Item>>,
): PagedDefinition<Query, Item> {
  return {
    ...defineRead((services, { queryArg, pageParam }: { queryArg: Query; pageParam: string }) =>
      load(services, { ...queryArg, cursor: pageParam || undefined }),
    ),
    infiniteQueryOptions: { initialPageParam: '', getNextPageParam: (page) => page.nextCursor },
  };
}

/** A download into one of the phone's caches, from which the screen selects. It has no result of its own. */
function defineRefresh<Argument>(load: Load<Argument, unknown>): Definition<Argument, null> {
  return { queryFn: buildQueryFn<Argument, null>((services, argument) => load(services, argument).then(() => null)) };
}

/** Runs load with the services of the signed-in user. */
function buildQueryFn<Argument, Result>(load: Load<Argument, Result>): QueryFn<Argument, Result> {
  return async (argument, { extra }) => {
    const services = (extra as ReadContext).getUserServices();
    if (!services) return { error: { code: 'unauthenticated' } };
    try {
      return { data: await load(services, argument) };
    } catch (error) {
      return { error: getFailure(error) };
    }
  };
}

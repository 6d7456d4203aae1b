import type {
  AnomalyList,
  AnomalyQuery,
  AnomalyQueue,
  Case,
  FarmDetail,
  ListedAnomaly,
  Report,
  TraceList,
  Track,
} from '@/types/api';

import { COUNTY_ID, listRegions, TOWNSHIP, VILLAGE } from '../../stand-ins/api/organisation';
import { buildFarm } from '../farms';
import type { TestPhone } from '../phone';
import { PIN } from '../writes';

export const DATE_RANGE = { from: '2026-03-01', to: '2026-03-07' };
export const FARM_ID = '00000000-0000-4000-8000-000000000001';
const [START, END] = ['2026-03-01T01:00:00Z', '2026-03-01T01:20:00Z'];

/** A test replaces one of these to change the next response. */
export interface ReadResponses {
  '/reports': () => Report;
  '/tracks': () => Track;
  '/anomalies': (query: AnomalyQuery) => AnomalyList;
  '/anomalies/queue': () => AnomalyQueue;
  '/trace': () => TraceList;
  '/farms/{id}': () => FarmDetail;
}

/** Answers the routes that the API stand-in lacks. The zeros would crash a screen that renders `count && …`. */
export function stubReadRoutes(phone: TestPhone, record: Case): ReadResponses {
  const county = listRegions(COUNTY_ID)[0]!;
  const figures = {
    caseCount: 1,
    reportedHead: 1,
    reportedWeightKg: 90,
    inspectedHead: 0,
    inspectedWeightKg: 0,
    receivedHead: 0,
    receivedWeightKg: 0,
    verifiedHead: 0,
    verifiedWeightKg: 0,
    reviewHead: 0,
    reviewWeightKg: 0,
    rejectedHead: 0,
    rejectedWeightKg: 0,
  };
  const report: Report = {
    scope: county,
    totals: figures,
    byStatus: [{ ...figures, status: record.status }],
    bySpecies: [{ ...figures, species: record.species }],
    byRegion: [{ ...figures, region: TOWNSHIP }],
    byPlant: [{ ...figures, plant: { id: 'plant-a', name: 'Plant' } }],
    trendBucket: 'day',
    trend: [{ ...figures, ...DATE_RANGE }],
    averageCollectionMinutes: 0,
    openAnomalyCount: 1,
    epidemicCaseCount: 0,
    exportRowLimit: 1000,
  };
  const track: Track = {
    points: [START, END].map((ts) => ({ ts, ...PIN, speedKmh: 0 })),
    stops: [{ startedAt: START, endedAt: END, ...PIN, kind: 'other', cases: [] }],
    gaps: [],
    distanceM: 0,
    omittedPointCount: 0,
  };
  const anomaly: ListedAnomaly = {
    id: 'anomaly-a',
    caseId: record.id,
    caseNo: 'case-no',
    type: 'head_gap',
    severity: 'alarm',
    figures: { inspectedHead: 1, receivedHead: 0 },
    createdAt: END,
    resolved: false,
    village: VILLAGE,
    county,
  };

  const responses: ReadResponses = {
    '/reports': () => report,
    '/tracks': () => track,
    '/anomalies': () => ({ items: [anomaly] }),
    '/anomalies/queue': () => ({
      items: [{ anomaly, types: [anomaly.type], head: 1, urgency: 'routine' }],
      totalCount: 1,
    }),
    '/trace': () => ({ items: [{ case: record }], hasMore: false }),
    '/farms/{id}': () => ({
      ...buildFarm({
        id: FARM_ID,
        regionId: VILLAGE.id,
        village: VILLAGE,
        herdSizes: { pig: 0 },
        otherNames: [],
        ...PIN,
      }),
      totals: figures,
      yearTotals: figures,
      bySpecies: report.bySpecies,
      months: report.trend,
      revisions: [],
      likelyDuplicates: [buildFarm({ regionId: VILLAGE.id })],
    }),
  };
  const { api } = phone.userServices;
  const { get } = api;
  jest
    .spyOn(api, 'get')
    .mockImplementation(async (path, request) =>
      path in responses ? responses[path as keyof ReadResponses](request?.query as AnomalyQuery) : get(path, request),
    );
  return responses;
}

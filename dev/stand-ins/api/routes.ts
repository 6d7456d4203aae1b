import type { CaseStamp, Credentials, TrackBatch, User } from '@/types/api';

import type { CaseStore } from './caseStore';
import { isInScope, listRegions, PLANT, users, vehicles } from './organisation';
import { buildProblemReply, ProblemError, type Reply } from './reply';
import { type ApiRequest, getToken } from './request';
import type { Sessions } from './sessions';
import { createWriteHandler, isWriteRoute } from './writeRoutes';

export function createRouter(
  sessions: Sessions,
  cases: CaseStore,
  photoDirectory: string,
  trackBatches: TrackBatch[],
): (request: ApiRequest) => Reply {
  const handleWrite = createWriteHandler(cases, photoDirectory);

  function routeRequest(request: ApiRequest): Reply {
    const { route } = request;
    if (route === 'POST /auth/login') return { status: 200, body: sessions.signIn(request.body as Credentials) };
    const token = getToken(request);
    const user = sessions.findUser(token);
    if (!user) throw new ProblemError('unauthenticated');

    if (isWriteRoute(route)) return handleWrite(request, user);
    if (route === 'POST /tracks') return storeTrackBatch(request.body as TrackBatch, user);
    if (route === 'GET /regions') return buildRegionsReply(request, user);
    if (route !== 'POST /auth/logout') return { status: 200, body: readResource(request, user) };
    sessions.endSession(token);
    return { status: 204 };
  }

  function storeTrackBatch(batch: TrackBatch, user: User): Reply {
    if (vehicles.find(({ id }) => id === batch.vehicleId)?.driverUserId !== user.id)
      throw new ProblemError('forbidden');
    trackBatches.push(batch);
    return { status: 200, body: { acceptedCount: batch.points.length, rejectedCount: 0 } };
  }

  function readResource({ route, pathId, query }: ApiRequest, user: User): object {
    switch (route) {
      case 'GET /auth/me':
        return user;
      case 'GET /settings':
        return { tileUrlTemplates: [], tileAttribution: '' };
      case 'GET /vehicles':
        return { items: vehicles.filter(({ countyId }) => isInScope(user, countyId)) };
      case 'GET /collectors':
        return { items: listStaff(user, 'collector') };
      case 'GET /dispatchers':
        return { items: listStaff(user, 'dispatcher') };
      case 'GET /plants':
        return { items: [PLANT] };
      case 'GET /farms/changes':
        return { items: [], syncCursor: '0_0', isWhole: true };
      case 'GET /size-classes':
      case 'GET /spare-tag-ranges':
        return { items: [] };
      case 'GET /cases':
        return cases.listCases(user, query);
      case 'GET /case-deltas':
        return { items: parseStamps(query).flatMap((stamp) => cases.findDelta(user, stamp) ?? []) };
      case 'GET /cases/{id}':
        return cases.getCase(user, pathId);
      default:
        throw new ProblemError('not_found');
    }
  }

  return (request) => {
    try {
      return routeRequest(request);
    } catch (error) {
      if (error instanceof ProblemError) return buildProblemReply(error);
      throw error;
    }
  };
}

function parseStamps(query: URLSearchParams): CaseStamp[] {
  const [ids = [], writeCounts = []] = ['ids', 'writeCounts'].map((name) => query.get(name)?.split(','));
  return ids.map((id, index) => ({ id, writeCount: Number(writeCounts[index]) }));
}

function buildRegionsReply({ query, headers }: ApiRequest, user: User): Reply {
  const rootId = query.get('rootId') ?? user.regionId;
  const etag = `"regions-${rootId}"`;
  if (headers['if-none-match'] === etag) return { status: 304 };
  return { status: 200, headers: { ETag: etag }, body: { items: listRegions(rootId) } };
}

function listStaff(viewer: User, role: User['role']): object[] {
  return Object.values(users)
    .filter((user) => user.role === role && user.active && isInScope(viewer, user.regionId))
    .map(({ id, name, phone, regionId }) => ({ id, name, phone, countyId: regionId }));
}

import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { TrackBatch } from '@/types/api';

import { BATCH_ROUTE, serveBatch } from './batches';
import { type CaseStore, createCaseStore } from './caseStore';
import { createEventSockets, type EventSockets } from './eventSockets';
import { createFaults, type Faults } from './faults';
import type { Reply } from './reply';
import { type ApiRequest, getToken, readRequest } from './request';
import { createRouter } from './routes';
import { createSessions, type Sessions } from './sessions';

interface LoggedRequest {
  route: string;
  /** Undefined if the connection was reset. */
  status?: number;
}

/** An in-memory server for the app's tests. contract.test.ts holds it to the behaviour of the real one. */
export interface ApiStandIn
  extends
    Pick<Faults, 'addFault' | 'clearFaults' | 'pauseResponses'>,
    Pick<EventSockets, 'countSockets' | 'dropSockets' | 'silenceSockets'>,
    Pick<Sessions, 'expireTokens' | 'updateUser'> {
  url: string;
  /** Direct access, which no fault affects. */
  cases: CaseStore;
  /** Holds each uploaded photo under its id. */
  photoDirectory: string;
  /** The accepted uploads of track points, in order. */
  trackBatches: TrackBatch[];
  /** A batch appears as its writes. */
  requests: LoggedRequest[];
  /** While false, every connection is reset, as for a phone without signal. */
  setReachable: (isReachable: boolean) => void;
  stop: () => Promise<void>;
}

/** Starts the stand-in on a free loopback port. */
export async function startApiStandIn(): Promise<ApiStandIn> {
  const photoDirectory = mkdtempSync(path.join(tmpdir(), 'clearherd-photos-'));
  const sessions = createSessions();
  const sockets = createEventSockets(sessions);
  const cases = createCaseStore(sockets.publishCase);
  const faults = createFaults();
  const trackBatches: TrackBatch[] = [];
  const routeRequest = createRouter(sessions, cases, photoDirectory, trackBatches);
  const requests: LoggedRequest[] = [];
  let isReachable = true;

  async function getReply(request: ApiRequest): Promise<Reply | undefined> {
    if (request.route === BATCH_ROUTE) {
      const user = sessions.findUser(getToken(request));
      return serveBatch(request, getReply, (stamp) => user && cases.findDelta(user, stamp));
    }
    const reply = isReachable ? faults.interceptRequest(request.route, () => routeRequest(request)) : undefined;
    requests.push({ route: request.route, status: reply?.status });
    await faults.waitUntilResumed(request.route);
    return reply;
  }

  async function serveRequest(message: IncomingMessage, response: ServerResponse): Promise<void> {
    // Reading fails when the connection closes in the middle of the body.
    const request = await readRequest(message).catch(() => undefined);
    if (!request) return void response.destroy();
    const reply = await getReply(request);
    if (!reply) return void response.destroy();
    response.writeHead(reply.status, { 'Content-Type': 'application/json', ...reply.headers });
    response.end(typeof reply.body === 'object' ? JSON.stringify(reply.body) : reply.body);
  }

  const server = createServer(serveRequest).listen(0, '127.0.0.1');
  server.on('upgrade', (message, connection, head) =>
    isReachable ? sockets.acceptUpgrade(message, connection, head) : connection.destroy(),
  );
  await once(server, 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    cases,
    photoDirectory,
    trackBatches,
    requests,
    addFault: faults.addFault,
    clearFaults: faults.clearFaults,
    pauseResponses: faults.pauseResponses,
    countSockets: sockets.countSockets,
    dropSockets: sockets.dropSockets,
    silenceSockets: sockets.silenceSockets,
    expireTokens: sessions.expireTokens,
    updateUser: sessions.updateUser,

    setReachable(value) {
      isReachable = value;
      if (!isReachable) sockets.dropSockets();
    },

    async stop() {
      isReachable = false;
      sockets.close();
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
      rmSync(photoDirectory, { recursive: true });
    },
  };
}

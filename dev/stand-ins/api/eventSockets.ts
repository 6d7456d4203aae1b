import type { IncomingMessage } from 'node:http';
import type { Duplex } from 'node:stream';
import { gzipSync } from 'node:zlib';

import { type WebSocket, WebSocketServer } from 'ws';

import type { Case, CaseDelta, LiveEvent, User } from '@/types/api';

import { isInScope } from './organisation';
import type { Sessions } from './sessions';

const HEARTBEAT_INTERVAL_MS = 2_000;
const UNAUTHENTICATED_CLOSE_CODE = 4401;

export interface EventSockets {
  acceptUpgrade: (message: IncomingMessage, connection: Duplex, head: Buffer) => void;
  publishCase: (record: Case, delta: CaseDelta) => void;
  /** Returns the number of authenticated sockets that still receive events. */
  countSockets: () => number;
  dropSockets: () => void;
  /** Leaves the present sockets open and sends nothing more on them. */
  silenceSockets: () => void;
  close: () => void;
}

export function createEventSockets(sessions: Sessions): EventSockets {
  const server = new WebSocketServer({ noServer: true });
  const subscribers = new Map<WebSocket, User>();
  const heartbeatTimer = setInterval(
    () => subscribers.forEach((_, socket) => sendEvent(socket, { type: 'heartbeat' })),
    HEARTBEAT_INTERVAL_MS,
  );

  function subscribeSocket(socket: WebSocket): void {
    socket.on('close', () => subscribers.delete(socket));
    socket.once('message', (message) => {
      const user = sessions.findUser((JSON.parse(String(message)) as { token: string }).token);
      if (!user) return socket.close(UNAUTHENTICATED_CLOSE_CODE);
      subscribers.set(socket, user);
      sendEvent(socket, { type: 'ready' });
    });
  }

  function dropSockets(): void {
    subscribers.clear();
    server.clients.forEach((socket) => socket.terminate());
  }

  return {
    dropSockets,
    acceptUpgrade: (message, connection, head) => server.handleUpgrade(message, connection, head, subscribeSocket),
    countSockets: () => subscribers.size,
    silenceSockets: () => subscribers.clear(),

    publishCase({ id, countyId }, caseDelta) {
      for (const [socket, user] of subscribers) {
        if (isInScope(user, countyId)) sendEvent(socket, { type: 'case_changed', caseId: id, caseDelta });
      }
    },

    close() {
      clearInterval(heartbeatTimer);
      dropSockets();
      server.close();
    },
  };
}

function sendEvent(socket: WebSocket, event: LiveEvent): void {
  const json = JSON.stringify(event);
  socket.send(event.caseDelta ? gzipSync(json) : json);
}

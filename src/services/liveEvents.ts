import { gunzipSync, strFromU8 } from 'fflate';

import type { CaseDelta, LiveEvent } from '@/types/api';

import { getBackoffDelayMs } from './backoff';

/** The server sends at least one message every 2 seconds. */
export const SILENCE_TIMEOUT_MS = 5_000;
export const DISCONNECTED_POLL_INTERVAL_MS = 10_000;
/** Covers an event that the server lost between a commit and its notification. */
export const CONNECTED_POLL_INTERVAL_MS = 60_000;
const CONNECT_TIMEOUT_MS = 15_000;

export interface LiveEventOptions {
  apiUrl: string;
  token: string;
  /** Called whenever cases may have changed on the server. */
  onSyncDue: () => void;
  /** Called instead of onSyncDue for an event that has its change. */
  onDelta: (delta: CaseDelta) => void;
  signal: AbortSignal;
}

export interface LiveEvents {
  /** Skips the wait before the next connection attempt. */
  reconnectNow: () => void;
}

type Timer = ReturnType<typeof setTimeout>;

/** Listens on the event socket, and polls instead while it is down, until signal aborts. */
export function startLiveEvents({ apiUrl, token, onSyncDue, onDelta, signal }: LiveEventOptions): LiveEvents {
  let socket: WebSocket | undefined;
  let isReady = false;
  let failureCount = 0;
  /** Detects silence while there is a socket, and starts the next attempt while there is none. */
  let socketTimer: Timer | undefined;
  let pollTimer: Timer | undefined;

  function setSocketTimer(callback: () => void, delayMs: number): void {
    clearTimeout(socketTimer);
    socketTimer = setTimeout(callback, delayMs);
  }

  function syncAndSchedulePoll(): void {
    clearTimeout(pollTimer);
    pollTimer = setTimeout(syncAndSchedulePoll, isReady ? CONNECTED_POLL_INTERVAL_MS : DISCONNECTED_POLL_INTERVAL_MS);
    onSyncDue();
  }

  function openSocket(): void {
    const opened = new WebSocket(`${apiUrl.replace(/^http/, 'ws')}/events`);
    socket = opened;
    opened.binaryType = 'arraybuffer';
    opened.onopen = () => opened.send(JSON.stringify({ token, acceptsDeltas: true }));
    opened.onmessage = ({ data }) => handleEvent(parseEvent(data));
    // A close follows every error. If the session has ended, the sync that follows gets the 401.
    opened.onerror = () => undefined;
    opened.onclose = handleDisconnection;
    setSocketTimer(handleDisconnection, CONNECT_TIMEOUT_MS);
  }

  function closeSocket(): void {
    if (!socket) return;
    const closed = socket;
    socket = undefined;
    closed.onmessage = null;
    closed.onclose = null;
    // Android ignores close() on a socket that is still connecting, and opens it all the same.
    closed.onopen = () => closed.close();
    closed.close();
  }

  function handleEvent({ type, caseDelta }: LiveEvent): void {
    // Android's WebSocket has no ping or read timeout, so only silence reveals a half-open socket.
    setSocketTimer(handleDisconnection, SILENCE_TIMEOUT_MS);
    isReady = true;
    failureCount = 0;
    if (caseDelta) onDelta(caseDelta);
    else if (type !== 'heartbeat') syncAndSchedulePoll();
  }

  function handleDisconnection(): void {
    closeSocket();
    setSocketTimer(openSocket, getBackoffDelayMs(++failureCount));
    if (!isReady) return;
    isReady = false;
    syncAndSchedulePoll();
  }

  signal.addEventListener('abort', () => {
    closeSocket();
    clearTimeout(socketTimer);
    clearTimeout(pollTimer);
  });
  openSocket();
  syncAndSchedulePoll();

  return {
    reconnectNow() {
      if (!socket && !signal.aborted) openSocket();
    },
  };
}

/** A binary message is gzipped, because the WebSocket of iOS does not negotiate compression. */
function parseEvent(message: string | ArrayBuffer): LiveEvent {
  return JSON.parse(
    typeof message === 'string' ? message : strFromU8(gunzipSync(new Uint8Array(message))),
  ) as LiveEvent;
}

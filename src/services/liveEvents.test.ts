import { gzipSync, strToU8 } from 'fflate';

import type { LiveEvent } from '@/types/api';

import {
  CONNECTED_POLL_INTERVAL_MS,
  DISCONNECTED_POLL_INTERVAL_MS,
  type LiveEvents,
  SILENCE_TIMEOUT_MS,
  startLiveEvents,
} from './liveEvents';

const HEARTBEAT_INTERVAL_MS = 2_000;

let sockets: FakeSocket[];
let controller: AbortController;
let liveEvents: LiveEvents;
const onSyncDue = jest.fn();
const onDelta = jest.fn();

class FakeSocket {
  onopen?: () => void;
  onclose?: () => void;
  onmessage?: (message: { data: string | ArrayBufferLike }) => void;
  send = jest.fn();
  close = jest.fn();

  constructor(readonly url: string) {
    sockets.push(this);
  }
}

const getSocket = () => sockets.at(-1) as FakeSocket;
const receiveEvent = (type: LiveEvent['type']) => getSocket().onmessage?.({ data: JSON.stringify({ type }) });

function connectSocket() {
  getSocket().onopen?.();
  receiveEvent('ready');
  onSyncDue.mockClear();
}

beforeEach(() => {
  jest.useFakeTimers();
  Object.assign(globalThis, { WebSocket: FakeSocket });
  sockets = [];
  controller = new AbortController();
  liveEvents = startLiveEvents({
    apiUrl: 'https://api.test',
    token: 'token',
    onSyncDue,
    onDelta,
    signal: controller.signal,
  });
  onSyncDue.mockClear();
});

afterEach(() => {
  controller.abort();
  jest.useRealTimers();
});

test('the token goes in the first message and not in the URL', () => {
  connectSocket();

  expect(getSocket().url).toBe('wss://api.test/events');
  expect(getSocket().send.mock.calls).toEqual([['{"token":"token","acceptsDeltas":true}']]);
});

test.each(['ready', 'case_changed'] as const)('a %s event starts a sync', (type) => {
  receiveEvent(type);

  expect(onSyncDue).toHaveBeenCalledTimes(1);
});

test('an event with a delta passes it on and starts no sync', () => {
  const caseDelta = { id: 'case-a', baseWriteCount: 1, writeCount: 2 };

  getSocket().onmessage?.({ data: gzipSync(strToU8(JSON.stringify({ type: 'case_changed', caseDelta }))).buffer });

  expect(onDelta).toHaveBeenCalledWith(caseDelta);
  expect(onSyncDue).not.toHaveBeenCalled();
});

test('a connected phone polls every 60 s', () => {
  connectSocket();

  for (let elapsedMs = 0; elapsedMs < 2 * CONNECTED_POLL_INTERVAL_MS; elapsedMs += HEARTBEAT_INTERVAL_MS) {
    receiveEvent('heartbeat');
    jest.advanceTimersByTime(HEARTBEAT_INTERVAL_MS);
  }

  expect(onSyncDue).toHaveBeenCalledTimes(2);
});

test('a phone without a socket polls every 10 s', () => {
  jest.advanceTimersByTime(3 * DISCONNECTED_POLL_INTERVAL_MS);

  expect(onSyncDue).toHaveBeenCalledTimes(3);
});

test('5 s of silence closes the socket and starts a sync', () => {
  connectSocket();

  jest.advanceTimersByTime(SILENCE_TIMEOUT_MS);

  expect(getSocket().close).toHaveBeenCalled();
  expect(onSyncDue).toHaveBeenCalledTimes(1);
});

test('a closed socket is opened again within a second', () => {
  connectSocket();

  getSocket().onclose?.();
  jest.advanceTimersByTime(1_000);

  expect(sockets).toHaveLength(2);
});

test('reconnectNow skips the delay', () => {
  getSocket().onclose?.();

  liveEvents.reconnectNow();

  expect(sockets).toHaveLength(2);
});

test('reconnectNow leaves an open socket alone', () => {
  connectSocket();

  liveEvents.reconnectNow();

  expect(sockets).toHaveLength(1);
});

test('a socket that opens after it was closed is closed again', () => {
  controller.abort();

  getSocket().onopen?.();

  expect(getSocket().close).toHaveBeenCalledTimes(2);
});

test('the end of the session leaves no socket and no timer', () => {
  connectSocket();

  controller.abort();

  expect(getSocket().close).toHaveBeenCalled();
  expect(jest.getTimerCount()).toBe(0);
});

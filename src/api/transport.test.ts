import type { RequestListener } from 'node:http';

import { type HttpServer, serveHttp } from '../../dev/environment/http';
import { waitUntil } from '../../dev/testing/waitUntil';
import { createTransport } from './transport';

let server: HttpServer;
const onUnauthorized = jest.fn();
const onServerTime = jest.fn();

afterEach(() => {
  server.close();
  jest.clearAllMocks();
  jest.useRealTimers();
});

/** Resolves to the error of a write to a server that runs listener. */
async function sendWrite(listener: RequestListener) {
  server = await serveHttp(listener);
  const baseUrl = `http://127.0.0.1:${server.port}`;
  const sendRequest = createTransport({ baseUrl, getToken: () => 'token', onUnauthorized, onServerTime });
  return sendRequest({ method: 'POST', url: '/cases', headers: { 'Idempotency-Key': 'key' } }).catch((error) => error);
}

function respondWith(status: number, body = '<html></html>'): RequestListener {
  return (_, response) => response.writeHead(status).end(body);
}

test('a request without a response times out after 15 s', async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
  const listener = jest.fn();
  const result = sendWrite(listener);
  await waitUntil(() => listener.mock.calls.length > 0);

  jest.advanceTimersByTime(15_000);

  expect(await result).toMatchObject({ failure: { code: 'timeout' }, isOffline: true });
});

test.each([
  [200, 'unreachable'],
  [403, 'unreachable'],
  [408, 'timeout'],
  [413, 'request_too_large'],
  [429, 'too_many_requests'],
  [500, 'internal_error'],
  [502, 'service_unavailable'],
  [503, 'service_unavailable'],
  [511, 'unreachable'],
])("a proxy's page with status %i is %s", async (status, expected) => {
  const actual = await sendWrite(respondWith(status));

  expect(actual.failure.code).toBe(expected);
});

test.each([
  ['7', 7_000],
  ['86400', 60_000],
  ['Sun, 10 Jan 2027 02:00:00 GMT', undefined],
])('a Retry-After of %s is a delay of %s ms', async (retryAfter, expected) => {
  const actual = await sendWrite((_, response) => response.writeHead(429, { 'Retry-After': retryAfter }).end());

  expect(actual.retryAfterMs).toBe(expected);
});

test("a portal's JSON is not the response to a write", async () => {
  const actual = await sendWrite(respondWith(200, '{"success": true}'));

  expect(actual.failure.code).toBe('unreachable');
});

test("a portal's 401 does not end the session", async () => {
  await sendWrite(respondWith(401));

  expect(onUnauthorized).not.toHaveBeenCalled();
});

test("a portal's date does not set the clock", async () => {
  await sendWrite(respondWith(200));

  expect(onServerTime).not.toHaveBeenCalled();
});

test('the date of a response that the phone may have cached does not set the clock', async () => {
  await sendWrite((_, response) => response.writeHead(200, { 'Cache-Control': 'max-age=60' }).end('{"id": "a"}'));

  expect(onServerTime).not.toHaveBeenCalled();
});

test.each(['{"title": "Bad Gateway"}', '{"code": "inter'])(
  'a 500 with the problem %s is a server error',
  async (body) => {
    const actual = await sendWrite((_, response) =>
      response.writeHead(500, { 'Content-Type': 'application/problem+json' }).end(body),
    );

    expect(actual.failure.code).toBe('internal_error');
  },
);

test('a lock after wrong passwords has the minutes of its Retry-After, rounded up', async () => {
  const headers = { 'Content-Type': 'application/problem+json', 'Retry-After': '541' };

  const actual = await sendWrite((_, response) =>
    response.writeHead(429, headers).end('{"code": "too_many_attempts"}'),
  );

  expect(actual.failure).toEqual({ code: 'too_many_attempts', lockMinutes: 10 });
});

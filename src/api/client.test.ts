import { type HttpServer, serveHttp } from '../../dev/environment/http';
import { type ApiClient, createApiClient } from './client';

let server: HttpServer;
let api: ApiClient;

beforeEach(async () => {
  server = await serveHttp((request, response) => response.end(JSON.stringify({ url: request.url })));
  api = createApiClient({ baseUrl: `http://127.0.0.1:${server.port}`, getToken: () => 'token' });
});
afterEach(() => server.close());

test('a path parameter is escaped', async () => {
  const actual = await api.get('/cases/{id}', { path: { id: '../vehicles' } });

  expect(actual).toEqual({ url: '/cases/..%2Fvehicles' });
});

test('a list is sent as one parameter, and an undefined parameter is left out', async () => {
  const actual = await api.get('/cases', { query: { status: ['new', 'assigned'], cursor: undefined } });

  expect(actual).toEqual({ url: '/cases?status=new,assigned' });
});

test('the type checker refuses a request that openapi.yaml does not describe', async () => {
  // @ts-expect-error The path is unknown.
  await api.get('/case');
  // @ts-expect-error The path has no POST.
  await api.post('/vehicles');
  // @ts-expect-error The path parameter is missing.
  await api.get('/cases/{id}');
  // @ts-expect-error The query parameter is unknown.
  await api.get('/cases', { query: { state: 'open' } });
  // @ts-expect-error The body lacks a field.
  await api.post('/auth/login', { body: { username: 'collector' } });
  // @ts-expect-error The response has no such field.
  expect((await api.get('/vehicles')).nextCursor).toBeUndefined();
});

test('a request can have a timeout of its own', async () => {
  server.close();
  server = await serveHttp(() => {});
  api = createApiClient({ baseUrl: `http://127.0.0.1:${server.port}`, getToken: () => 'token' });

  await expect(api.get('/vehicles', { timeoutMs: 1 })).rejects.toMatchObject({ failure: { code: 'timeout' } });
});

import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { gunzipSync } from 'node:zlib';

import { WebSocket } from 'ws';

import { toProblemError } from '@/api/ApiError';
import { type ApiClient, createApiClient } from '@/api/client';
import { applyDelta } from '@/domain/caseDelta';
import { buildRequest } from '@/services/outbox/sender';
import type { LiveEvent } from '@/types/api';
import { getKind, type Write } from '@/writes/kinds';

import type { RunningServer } from '../../environment/server';
import { readSeedFile } from '../../seed/organisation';
import { getCredentials } from '../../testing/credentials';
import { SERVER_START_TIMEOUT_MS, startRealServer } from '../../testing/realServer';
import { buildItem } from '../../testing/records';
import { waitUntil } from '../../testing/waitUntil';
import {
  buildAcceptance,
  buildArrival,
  buildAssignment,
  buildCancellation,
  buildCaseCreation,
  buildCaseEdit,
  buildEarTag,
  buildEvidence,
  buildInspection,
  buildInspectionEdit,
  buildReceipt,
  buildTagVoiding,
  buildTransition,
  createTagNo,
} from '../../testing/writes';
import { startApiStandIn } from '.';
import { COUNTY_ID, type Username, VILLAGE } from './organisation';
import { findEvidence } from './records';

const photoFile = new Blob([new Uint8Array(readSeedFile('pictures/site.jpg'))], { type: 'image/jpeg' });

describe.each([
  ['the stand-in', startApiStandIn],
  ['the Go server', startRealServer],
])('%s', (_, startServer) => {
  let server: RunningServer;
  let dispatcher: ApiClient, collector: ApiClient, plant: ApiClient;

  const createClient = (token?: string) => createApiClient({ baseUrl: server.url, getToken: () => token });
  const createToken = async (username: Username) =>
    (await createClient().post('/auth/login', { body: getCredentials(username) })).token;
  const signIn = async (username: Username) => createClient(await createToken(username));

  /** Sends write as the outbox does, and resolves to the case or record that it wrote, as that is afterwards. */
  async function sendWrite(client: ApiClient, caseId: string, write: Write, id = randomUUID()) {
    const request = buildRequest(buildItem(write, { id, subject: { type: 'case', id: caseId } }));
    if (getKind(write).getFileId) return client.sendUpload(request, photoFile);
    const { results, caseDelta } = await client.sendWrites([request], { id: caseId, writeCount: 0 });
    const [{ record, problem }] = results;
    if (problem) throw toProblemError(problem);
    const written = applyDelta(undefined, caseDelta);
    return record.id === caseId ? written : (findEvidence(written, record.id) ?? record);
  }

  async function sendWrites(client: ApiClient, caseId: string, writes: Write[]) {
    for (const write of writes) await sendWrite(client, caseId, write);
  }

  /** Resolves to the id of a case at version 2. */
  async function createAssignedCase() {
    const caseId = randomUUID();
    await sendWrites(dispatcher, caseId, [buildCaseCreation(caseId), buildAssignment(1)]);
    return caseId;
  }

  function openSocket(token: string) {
    const socket = new WebSocket(`${server.url.replace('http', 'ws')}/events`);
    const events: LiveEvent[] = [];
    socket.on('open', () => socket.send(JSON.stringify({ token, acceptsDeltas: true })));
    socket.on('message', (message, isBinary) =>
      events.push(JSON.parse(String(isBinary ? gunzipSync(message as Buffer) : message))),
    );
    return { socket, events };
  }

  beforeAll(async () => {
    server = await startServer();
    [dispatcher, collector, plant] = await Promise.all([signIn('dispatcher'), signIn('collector'), signIn('plant')]);
  }, SERVER_START_TIMEOUT_MS);

  afterAll(() => server?.stop());

  test('returns the profile of the signed-in user', async () => {
    const actual = await collector.get('/auth/me');

    expect(actual).toMatchObject({ id: 'collector', role: 'collector', regionId: COUNTY_ID, active: true });
  });

  test.each([
    { credentials: getCredentials('disabled'), expected: 'account_not_enabled' },
    { credentials: { username: 'nobody', password: 'anything' }, expected: 'account_not_enabled' },
    { credentials: { username: 'county', password: 'mistyped' }, expected: 'wrong_password' },
  ])('refuses the sign-in of $credentials.username with $expected', async ({ credentials, expected }) => {
    await expect(createClient().post('/auth/login', { body: credentials })).rejects.toMatchObject({
      failure: { code: expected },
    });
  });

  test('refuses a token after sign-out', async () => {
    const client = await signIn('collector2');

    await client.post('/auth/logout');

    await expect(client.get('/auth/me')).rejects.toMatchObject({ failure: { code: 'unauthenticated' } });
  });

  test('lists the villages of a county', async () => {
    const actual = await collector.getIfChanged('/regions', { query: { rootId: COUNTY_ID } });

    expect(actual?.body.items).toContainEqual(expect.objectContaining({ id: VILLAGE.id, parentId: VILLAGE.parentId }));
  });

  test('sends no regions to a client that has their ETag', async () => {
    const first = await collector.getIfChanged('/regions', { query: { rootId: COUNTY_ID } });

    const actual = await collector.getIfChanged('/regions', { query: { rootId: COUNTY_ID }, etag: first?.etag });

    expect(actual).toBeUndefined();
  });

  test('numbers a new case and starts its counters at 1', async () => {
    const caseId = randomUUID();
    const caseNo = expect.stringMatching(/^421182-\d{8}-\d{3}$/);

    const actual = await sendWrite(dispatcher, caseId, buildCaseCreation(caseId));

    expect(actual).toMatchObject({ id: caseId, caseNo, status: 'new', version: 1, writeCount: 1 });
  });

  test('hides a case from another county', async () => {
    const caseId = await createAssignedCase();
    const otherCollector = await signIn('other-collector');

    await expect(otherCollector.get('/cases/{id}', { path: { id: caseId } })).rejects.toMatchObject({
      failure: { code: 'not_found' },
    });
  });

  test('answers a replay with the first response, although the version has changed', async () => {
    const [caseId, itemId] = [await createAssignedCase(), randomUUID()];
    const arrival = buildRequest(buildItem(buildArrival(2), { id: itemId, subject: { type: 'case', id: caseId } }));
    const expected = await collector.sendWrites([arrival]);
    await sendWrite(dispatcher, caseId, buildCaseEdit(3, { reportedHead: 2 }));

    const actual = await collector.sendWrites([arrival]);

    expect(actual).toEqual(expected);
  });

  test('accepts a corrected write under the key of its refusal', async () => {
    const [caseId, itemId] = [await createAssignedCase(), randomUUID()];
    const refusal = await sendWrite(collector, caseId, buildTransition(2, 'on_site'), itemId).catch((error) => error);

    const actual = await sendWrite(collector, caseId, buildTransition(2, 'on_site', { reason: 'No GPS' }), itemId);

    expect(refusal.failure.code).toBe('reason_required');
    expect(actual).toMatchObject({ status: 'on_site', version: 3 });
  });

  test('refuses a stale version with the server copy', async () => {
    const caseId = await createAssignedCase();
    const expected = await dispatcher.get('/cases/{id}', { path: { id: caseId } });

    const actual = await sendWrite(dispatcher, caseId, buildCaseEdit(1, { reportedHead: 2 })).catch((error) => error);

    expect(actual.failure.code).toBe('stale_version');
    expect(actual.serverCopy).toEqual(expected);
  });

  test('raises writeCount and not version for an acceptance and for evidence', async () => {
    const caseId = await createAssignedCase();

    await sendWrites(collector, caseId, [buildAcceptance(), buildInspection(caseId)]);

    const actual = await collector.get('/cases/{id}', { path: { id: caseId } });
    expect(actual).toMatchObject({ version: 2, writeCount: 4, acceptedAt: expect.any(String) });
  });

  test('counts a walk-in that its collector takes as accepted', async () => {
    const caseId = randomUUID();

    await sendWrites(collector, caseId, [buildCaseCreation(caseId), buildAssignment(1)]);

    expect((await collector.get('/cases/{id}', { path: { id: caseId } })).acceptedAt).toBeDefined();
  });

  test('keeps the earlier value of an edited inspection', async () => {
    const caseId = await createAssignedCase();
    const { id } = await sendWrite(collector, caseId, buildInspection(caseId, { weightKg: 500 }));

    await sendWrite(collector, caseId, buildInspectionEdit(id, { version: 1, weightKg: 480 }));

    expect(await collector.get('/cases/{id}', { path: { id: caseId } })).toMatchObject({
      inspection: { weightKg: 480, version: 2 },
      revisions: [{ recordId: id, previousValues: { weightKg: 500 }, newValues: { weightKg: 480 } }],
    });
  });

  test('names what Collect lacks', async () => {
    const caseId = await createAssignedCase();
    await sendWrites(collector, caseId, [buildArrival(2), buildInspection(caseId)]);

    const actual = await sendWrite(collector, caseId, buildTransition(3, 'collected')).catch((error) => error);

    expect(actual.failure.missingRequirements).toEqual([
      'carcass_photo',
      'site_photo',
      'ear_tags',
      'site_disinfection',
    ]);
  });

  test('answers a tag that is repeated within a case with the existing tag', async () => {
    const [caseId, tagNo] = [await createAssignedCase(), createTagNo()];
    const expected = await sendWrite(collector, caseId, buildEarTag(caseId, tagNo));

    const actual = await sendWrite(collector, caseId, buildEarTag(caseId, ` ${tagNo}-`));

    expect(actual).toEqual(expected);
  });

  test("refuses another case's tag and logs one anomaly", async () => {
    const [holderId, caseId, tagNo] = [await createAssignedCase(), await createAssignedCase(), createTagNo()];
    await sendWrite(collector, holderId, buildEarTag(holderId, tagNo));
    const expected = {
      failure: {
        code: 'tag_duplicate',
        otherCaseNo: (await collector.get('/cases/{id}', { path: { id: holderId } })).caseNo,
      },
    };

    await expect(sendWrite(collector, caseId, buildEarTag(caseId, tagNo))).rejects.toMatchObject(expected);
    await expect(sendWrite(collector, caseId, buildEarTag(caseId, tagNo))).rejects.toMatchObject(expected);

    expect(await collector.get('/cases/{id}', { path: { id: caseId } })).toMatchObject({
      earTags: [],
      anomalies: [{ type: 'tag_duplicate' }],
    });
  });

  test('releases the number of a voided tag', async () => {
    const [holderId, caseId, tagNo] = [await createAssignedCase(), await createAssignedCase(), createTagNo()];
    const { id } = await sendWrite(collector, holderId, buildEarTag(holderId, tagNo));
    await sendWrite(collector, holderId, buildTagVoiding(id, 1));

    const actual = await sendWrite(collector, caseId, buildEarTag(caseId, tagNo));

    expect(actual).toMatchObject({ caseId, tagNo });
  });

  test('takes a case from the call to disposal', async () => {
    const caseId = await createAssignedCase();

    await sendWrites(collector, caseId, [buildArrival(2), ...buildEvidence(caseId), buildTransition(3, 'collected')]);
    await sendWrites(plant, caseId, [buildTransition(4, 'delivered'), buildReceipt(caseId, 5)]);

    const actual = (await dispatcher.get('/cases/{id}', { path: { id: caseId } })).events.map(
      (event) => event.toStatus,
    );
    expect(actual).toEqual(['new', 'assigned', 'on_site', 'collected', 'delivered', 'disposed']);
  });

  test('stores evidence on a cancelled case as late', async () => {
    const caseId = await createAssignedCase();
    await sendWrite(dispatcher, caseId, buildCancellation(2));

    await sendWrites(collector, caseId, [buildInspection(caseId), buildEarTag(caseId)]);

    const actual = await collector.get('/cases/{id}', { path: { id: caseId } });
    expect(actual).toMatchObject({ lateInspections: [{ isLate: true }], earTags: [{ isLate: true }] });
    expect(actual.inspection).toBeUndefined();
  });

  test('lets a follow-up case be collected on the late evidence of its original', async () => {
    const [originalCaseId, caseId] = [await createAssignedCase(), randomUUID()];
    await sendWrite(dispatcher, originalCaseId, buildCancellation(2));
    await sendWrites(collector, originalCaseId, buildEvidence(originalCaseId));
    await sendWrites(collector, caseId, [
      buildCaseCreation(caseId, { originalCaseId }),
      buildAssignment(1),
      buildArrival(2),
    ]);

    const actual = await sendWrite(collector, caseId, buildTransition(3, 'collected'));

    expect(actual).toMatchObject({ status: 'collected', originalCase: { id: originalCaseId } });
  });

  test('returns a case that was written since a sync cursor, whatever its status', async () => {
    const caseId = await createAssignedCase();
    const { syncCursor } = await collector.get('/cases', { query: { status: ['new', 'assigned'] } });
    await sendWrite(dispatcher, caseId, buildCancellation(2));

    const actual = await collector.get('/cases', { query: { since: syncCursor } });

    expect(actual.items).toContainEqual(expect.objectContaining({ id: caseId, status: 'cancelled' }));
  });

  test('lists the write count of a changed case, and returns only what a copy lacks', async () => {
    const caseId = await createAssignedCase();
    const cached = await collector.get('/cases/{id}', { path: { id: caseId } });
    const { syncCursor } = await collector.get('/cases', { query: { isBrief: true } });
    const tag = await sendWrite(collector, caseId, buildEarTag(caseId));

    const { stamps } = await collector.get('/cases', { query: { since: syncCursor, isBrief: true } });
    const { items } = await collector.get('/case-deltas', {
      query: { ids: [caseId], writeCounts: [cached.writeCount] },
    });

    expect(stamps).toContainEqual({ id: caseId, writeCount: cached.writeCount + 1 });
    expect(items).toMatchObject([{ earTags: [tag] }]);
    expect(items[0].events ?? []).toEqual([]);
  });

  test('announces a written case on the event socket', async () => {
    const { socket, events } = openSocket(await createToken('collector'));
    await waitUntil(() => events.some(({ type }) => type === 'ready'));

    const caseId = await createAssignedCase();

    await waitUntil(() => events.some((event) => event.caseId === caseId));
    socket.terminate();
    expect(events.find((event) => event.caseId === caseId)).toMatchObject({
      type: 'case_changed',
      caseDelta: { baseWriteCount: 0, details: { id: caseId } },
    });
  });

  test('closes the event socket with 4401 for an ended session', async () => {
    const token = await createToken('collector2');
    await createClient(token).post('/auth/logout');

    const [actual] = await once(openSocket(token).socket, 'close');

    expect(actual).toBe(4401);
  });
});

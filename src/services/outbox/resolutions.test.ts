import { createHash, randomUUID } from 'node:crypto';

import type { Outcome } from '@/types/api';
import { buildResolutionWrite } from '@/writes/kinds/anomalies';

import { withConnection } from '../../../dev/environment/database';
import { type RealServer, SERVER_START_TIMEOUT_MS, startRealServer } from '../../../dev/testing/realServer';
import { buildCase } from '../../../dev/testing/records';
import { startTeam, type Team, type TeamPhone } from '../../../dev/testing/team';
import { waitUntil } from '../../../dev/testing/waitUntil';
import { MAX_RECENT_CASE_COUNT } from '../caseCache';

let server: RealServer;
let team: Team;
let county: TeamPhone;
let caseId: string;

beforeAll(async () => {
  server = await startRealServer();
}, SERVER_START_TIMEOUT_MS);
afterAll(() => server.stop());

/** Each test starts with one weighing that has raised two anomalies. */
beforeEach(async () => {
  team = await startTeam(server.url);
  caseId = await team.createCase();
  await runSql(
    `INSERT INTO anomalies (case_id, cause_id, type, figures, created_at)
     SELECT $1, $1, unnest('{weight_gap,head_gap}'::text[]), '{}', now()`,
    caseId,
  );
  county = await openSupervisor('county');
});
afterEach(() => team.stop());

function runSql(sql: string, ...values: unknown[]) {
  return withConnection(server.databaseUrl, (client) => client.query(sql, values));
}

async function openSupervisor(username: string) {
  const phone = await team.openPhone(username);
  await phone.userServices.caseCache.fetchCase(caseId);
  return phone;
}

function decide(phone: TeamPhone, outcome: Outcome, note = 'Checked') {
  return phone.addWrites(caseId, buildResolutionWrite(phone.getCase(caseId).anomalies[0]!, { outcome, note }));
}

async function fetchOutcomes() {
  return (await team.fetchCase(caseId)).anomalies.map(({ resolution }) => resolution?.outcome);
}

test('an unsent resolution shows on every anomaly of its cause', async () => {
  county.goOffline();

  await decide(county, 'rejected');

  const actual = county.getCase(caseId).anomalies.map(({ resolution }) => resolution?.outcome);
  expect(actual).toEqual(['rejected', 'rejected']);
});

test('a second tap adds no second resolution', async () => {
  county.goOffline();
  const write = buildResolutionWrite(county.getCase(caseId).anomalies[0]!, { outcome: 'cleared', note: 'Checked' });

  await Promise.all([county.addWrites(caseId, write), county.addWrites(caseId, write)]);

  expect(county.listItems()).toHaveLength(1);
});

describe('a resolution made offline, after someone else has rejected the anomaly', () => {
  async function clearTooLate(username: string) {
    const phone = await openSupervisor(username);
    phone.goOffline();
    await decide(phone, 'cleared', 'Called the keeper');
    await decide(county, 'rejected');
    await county.sync();
    await phone.sync();
    return phone;
  }

  test.each(['county', 'city'])('fails for the %s, and keeps its note', async (username) => {
    const expected = {
      state: 'failed',
      lastError: { code: 'already_resolved' },
      write: { body: { note: 'Called the keeper' } },
    };

    const phone = await clearTooLate(username);

    expect(phone.listItems()).toMatchObject([expected]);
    expect(await fetchOutcomes()).toEqual(['rejected', 'rejected']);
  });

  test('is replaced by an overturning that has seen the rejection', async () => {
    const city = await clearTooLate('city');

    await decide(city, 'cleared');
    await city.sync();

    expect(city.listItems()).toEqual([]);
    expect(await fetchOutcomes()).toEqual(['cleared', 'cleared']);
  });
});

describe.each([1, 2])('a resolution that was queued in format %d', (formatVersion) => {
  function storeItem(anomalyIndex: number, note: string, fields: object = {}) {
    const id = randomUUID();
    const recordId = county.getCase(caseId).anomalies[anomalyIndex]!.id;
    const item = {
      formatVersion,
      id,
      sequence: anomalyIndex + 1,
      ...(formatVersion === 1 ? { caseId } : { subject: { type: 'case', id: caseId } }),
      write: { type: 'resolveAnomaly', recordId, body: { note } },
      createdAt: '2027-01-10T02:00:00.000Z',
      state: 'pending',
      attempts: 0,
      ...fields,
    };
    county.state.storage.set(`users/county/outbox/${id}`, JSON.stringify(item));
    return { id, recordId };
  }

  async function restartAndSync() {
    await county.restart();
    await county.sync();
  }

  test('decides only its own anomaly, by the preset in its note', async () => {
    storeItem(0, 'Checked, no fraud');
    storeItem(1, '已移交执法');

    await restartAndSync();

    expect(await fetchOutcomes()).toEqual(['cleared', 'rejected']);
  });

  test('is sent again if an upgraded server has refused it for its missing outcome', async () => {
    storeItem(0, 'Passed to enforcement', { state: 'failed', lastError: { code: 'invalid_field', field: 'outcome' } });

    await restartAndSync();

    expect(await fetchOutcomes()).toEqual(['rejected', undefined]);
  });

  test('ends without a refusal if the server has stored its first attempt', async () => {
    const note = 'Passed to enforcement';
    const { id, recordId } = storeItem(0, note);
    await county.userServices.api.post('/anomalies/{id}/resolution', {
      path: { id: recordId },
      body: { outcome: 'rejected', note },
    });
    // The server of format 1 stored no hash of the body.
    const bodyHash = formatVersion === 1 ? null : createHash('sha256').update(`{"note":"${note}"}\n`).digest();
    await runSql(
      `INSERT INTO idempotency_keys (user_id, key, request_line, body_hash, response_body) VALUES ('county', $1, $2, $3, $4)`,
      id,
      `POST /anomalies/${recordId}/resolution`,
      bodyHash,
      Buffer.from(JSON.stringify(county.getCase(caseId))),
    );

    await restartAndSync();

    expect(county.listItems()).toEqual([]);
    expect(county.getCase(caseId).anomalies[0]?.resolution?.outcome).toBe('rejected');
  });
});

test("a queued anomaly's case is on the phone after a restart, however old it is", async () => {
  const { anomalyQueue, caseCache } = county.userServices;
  await caseCache.dropCases([caseId]);
  await anomalyQueue.fetchQueue();
  await waitUntil(() => county.findCase(caseId));
  county.goOffline();
  const createdAt = '2100-01-01T00:00:00Z';
  await caseCache.storeCases([
    buildCase({ id: 'old', createdAt: '2020-01-01T00:00:00Z' }),
    ...Array.from({ length: MAX_RECENT_CASE_COUNT }, () => buildCase({ id: randomUUID(), createdAt })),
  ]);

  await county.restart();
  await waitUntil(() => ![...county.state.storage.keys()].some((key) => key.endsWith('/cases/old')));

  expect(county.findCase(caseId)).toBeDefined();
  expect(await county.userServices.anomalyQueue.fetchQueue()).toMatchObject({ isCached: true });
});

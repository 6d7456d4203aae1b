// Phones keep their storage through app updates. These keys and values are those of the first release.
import { randomUUID } from 'node:crypto';

import { selectCases } from '@/store/cases';
import { selectDrafts } from '@/store/drafts';
import { planResolution } from '@/writes/conflict';

import { users } from '../../dev/stand-ins/api/organisation';
import { PHOTO_CONTENT } from '../../dev/testing/phone';
import { buildCase } from '../../dev/testing/records';
import { type Scenario, startScenario } from '../../dev/testing/scenario';
import { waitUntil } from '../../dev/testing/waitUntil';
import { buildArrival, buildCaseEdit, buildEarTag, buildEvidence, buildTransition } from '../../dev/testing/writes';

let scenario: Scenario;
beforeEach(async () => {
  scenario = await startScenario();
});
afterEach(() => scenario.stop());

test('an item that was stored in format version 1 is loaded and sent', async () => {
  const { phone, getServerCase } = scenario;
  phone.state.storage.set(
    'users/collector/outbox/0b0c6d0e-3f0a-4a57-9d53-1c6f2f0f7a11',
    `{"formatVersion": 1, "id": "0b0c6d0e-3f0a-4a57-9d53-1c6f2f0f7a11", "sequence": 1,
      "caseId": "7d1f6c52-8a44-4c0b-b1de-5e9a3d2c4f60", "createdAt": "2027-01-10T02:00:00.000Z",
      "state": "pending", "attempts": 0,
      "write": {"type": "createCase", "names": {"village": {"id": "421182102205", "name": "洋西港村"}},
        "body": {"id": "7d1f6c52-8a44-4c0b-b1de-5e9a3d2c4f60", "regionId": "421182102205",
          "lat": 30.0126, "lng": 115.6893, "reporterName": "Li Xiuying", "reporterPhone": "13545560931",
          "sourceCallPhone": "13545560931", "sourceCallAt": "2027-01-10T01:55:00.000Z", "species": "pig",
          "reportedHead": 3, "estimatedWeightKg": 285, "createdAt": "2027-01-10T02:00:00.000Z"}}}`,
  );

  await phone.restart();
  await phone.drainOutbox();

  expect(getServerCase('7d1f6c52-8a44-4c0b-b1de-5e9a3d2c4f60').reporterName).toBe('Li Xiuying');
});

test('1,200 cached cases without an index are all loaded', async () => {
  const { api, phone } = scenario;
  const cases = Array.from({ length: 1200 }, () => buildCase({ id: randomUUID() }));
  for (const record of cases) {
    phone.state.storage.set(`users/collector/cache/collector:421182:/cases/${record.id}`, JSON.stringify(record));
  }
  phone.state.storage.delete('users/collector/cache/collector:421182:/caseIndex/newest');
  api.setReachable(false);

  await phone.restart();

  expect(phone.select(selectCases)).toHaveLength(cases.length);
});

test("a flag in a collector's cached case is neither shown nor kept", async () => {
  const { api, phone } = scenario;
  const key = 'users/collector/cache/collector:421182:/cases/flagged';
  const flag = { id: 'flag', type: 'manual_flag', figures: {}, note: 'Odd', flaggedBy: { name: 'Wu Lan' } };
  phone.state.storage.set(key, JSON.stringify({ ...buildCase({ id: 'flagged' }), anomalies: [flag] }));
  api.setReachable(false);

  await phone.restart();

  expect(phone.findCase('flagged')?.anomalies).toEqual([]);
  await waitUntil(() => !phone.state.storage.get(key)?.includes('Odd'));
});

test('a cached report without rejected quantities has none', async () => {
  const { api, phone } = scenario;
  const query = { from: '2027-01-04', to: '2027-01-10' };
  const row = { receivedHead: 3, verifiedHead: 3, reviewHead: 0 };
  const last = { query, report: { totals: row, byPlant: [row], byRegion: [row] } };
  phone.state.storage.set('users/collector/cache/collector:421182:/reports/last', JSON.stringify(last));
  api.setReachable(false);
  const expected = { ...row, rejectedHead: 0, rejectedWeightKg: 0 };

  const { report: actual } = await phone.userServices.reports.fetchReport(query);

  expect(actual).toEqual({ totals: expected, byPlant: [expected], byRegion: [expected] });
});

test('a stored draft is loaded', async () => {
  const { phone } = scenario;
  phone.state.storage.set(
    'users/collector/drafts/newCase',
    '{"key": "newCase", "values": {"values": {"reporterName": "Wang"}, "initialValues": {"reporterName": ""}}}',
  );

  await phone.restart();

  expect(phone.select(selectDrafts).newCase?.values).toMatchObject({ values: { reporterName: 'Wang' } });
});

test('a stored track chunk is uploaded', async () => {
  const { api, phone } = scenario;
  const chunk = '{"vehicleId": "vehicle-collector", "points": [{"ts": "2027-01-10T02:00:00Z", "lat": 30, "lng": 115}]}';
  phone.state.storage.set('users/collector/track/2027-01-10T02/vehicle-collector', chunk);

  await phone.restart();
  await waitUntil(() => api.trackBatches.length > 0);

  expect(api.trackBatches).toEqual([JSON.parse(chunk)]);
});

describe('items of format 1', () => {
  function storeItem(caseId: string, sequence: number, state: string, write: object) {
    const id = randomUUID();
    const item = {
      formatVersion: 1,
      id,
      sequence,
      caseId,
      write,
      createdAt: '2027-01-10T02:00:00.000Z',
      state,
      attempts: 0,
    };
    scenario.phone.state.storage.set(`users/collector/outbox/${id}`, JSON.stringify(item));
  }

  test('in conflict can be applied, with the moves behind them', async () => {
    const { phone, seedCase, writeAs, getServerCase } = scenario;
    const { id } = await seedCase('assigned');
    const serverCopy = writeAs('dispatcher', id, buildCaseEdit(2, { reportedHead: 2 }));
    storeItem(id, 1, 'conflict', buildArrival(2));
    for (const [index, write] of buildEvidence(id).entries()) {
      storeItem(id, 2 + index, 'pending', write);
      if (write.type === 'createPhoto') phone.state.photoFiles.set(write.body.id, new Blob([PHOTO_CONTENT]));
    }
    storeItem(id, 8, 'pending', buildTransition(2, 'collected'));
    await phone.restart();

    await phone.userServices.outbox.resolveConflict(
      planResolution('mine', serverCopy, phone.listItems(), users.collector),
    );
    await phone.drainOutbox();

    expect(getServerCase(id).status).toBe('collected');
  });

  test('with a tag that the phone refused only log it', async () => {
    const { api, phone, seedCase } = scenario;
    const { id } = await seedCase('on_site');
    storeItem(id, 1, 'pending', { ...buildEarTag(id), isRefusedByPhone: true });

    await phone.restart();
    await phone.drainOutbox();

    expect(api.cases.committedWrites.at(-1)?.write.type).toBe('logRefusedTag');
  });
});

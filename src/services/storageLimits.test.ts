import { randomUUID } from 'node:crypto';

import { selectCases } from '@/store/cases';
import { selectDrafts } from '@/store/drafts';
import { selectReference } from '@/store/reference';
import { selectUser } from '@/store/session';
import { selectUnreadableWorkCount } from '@/store/storage';
import type { EarTag } from '@/types/api';

import { MAX_READABLE_BYTE_COUNT } from '../../dev/testing/memoryDevice';
import { type Scenario, startScenario } from '../../dev/testing/scenario';
import { waitUntil } from '../../dev/testing/waitUntil';
import { buildCaseCreation, buildReceipt, PIN } from '../../dev/testing/writes';

const CACHE_PREFIX = 'users/collector/cache/collector:421182:/';
const OVERSIZED_JSON = JSON.stringify({ text: 'x'.repeat(MAX_READABLE_BYTE_COUNT) });
const DAMAGED_VALUES = [
  ['over 2 MB', OVERSIZED_JSON],
  ['cut short', '{"id": "7d1f'],
];

const listTagNos = (count: number) => Array.from({ length: count }, (_, index) => String(142118200000000 + index));

let scenario: Scenario;
beforeEach(async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  scenario = await startScenario();
  await waitUntil(() => scenario.phone.state.storage.has(`${CACHE_PREFIX}reference/lists`));
});
afterEach(async () => {
  await scenario.stop();
  jest.restoreAllMocks();
});

async function restartOffline() {
  scenario.api.setReachable(false);
  await scenario.phone.restart();
}

describe('a large value is there after a restart', () => {
  test('a case with 20,000 tags', async () => {
    const { phone, seedCase } = scenario;
    const record = await seedCase('collected');
    const earTags = listTagNos(20_000).map((tagNo): EarTag => ({ ...record.earTags[0]!, id: randomUUID(), tagNo }));
    await phone.userServices.caseCache.storeCases([{ ...record, earTags, writeCount: 20_000 }]);

    await restartOffline();

    expect(phone.findCase(record.id)?.earTags).toHaveLength(20_000);
  });

  test('an unsent receipt with 150,000 tags', async () => {
    const { api, phone, seedCase } = scenario;
    const record = await seedCase('collected');
    await phone.userServices.caseCache.storeCases([{ ...record, status: 'delivered', writeCount: 100 }]);
    const receipt = buildReceipt(record.id, record.version);
    api.setReachable(false);
    await phone.addWrites(record.id, { ...receipt, body: { ...receipt.body, tagNos: listTagNos(150_000) } });

    await restartOffline();

    expect(phone.findCase(record.id)?.receipt?.tagNos).toHaveLength(150_000);
  });

  test('a draft with 150,000 tags', async () => {
    const { phone } = scenario;
    const expected = { values: { tagNos: listTagNos(150_000) }, initialValues: {} };
    await phone.userServices.drafts.save('newCase', expected);

    await restartOffline();

    expect(phone.select(selectDrafts).newCase?.values).toEqual(expected);
  });
});

test('the vehicles that are stored are fetched without their cases', async () => {
  const { api, referenceCache } = scenario.phone.userServices;
  const get = jest.spyOn(api, 'get');

  await referenceCache.refreshLists();

  expect(get).toHaveBeenCalledWith('/vehicles', { query: { isBrief: true } });
});

test('an item that the storage refused to read once is sent after the next launch', async () => {
  const { api, phone, getServerCase } = scenario;
  const caseId = randomUUID();
  api.setReachable(false);
  await phone.addWrites(caseId, buildCaseCreation(caseId));
  phone.state.refusedReadKeys = /\/outbox\//;
  await phone.restart();
  phone.state.refusedReadKeys = undefined;
  api.setReachable(true);

  await phone.restart();
  await phone.drainOutbox();

  expect(getServerCase(caseId).status).toBe('new');
});

describe.each(DAMAGED_VALUES)('a stored value that is %s', (_, damagedValue) => {
  test('in every cache does not block the launch', async () => {
    const { phone, seedCase } = scenario;
    await seedCase('assigned');
    for (const key of phone.state.storage.keys()) {
      if (key.startsWith(CACHE_PREFIX)) phone.state.storage.set(key, damagedValue);
    }

    await restartOffline();

    expect(phone.select(selectUser)?.id).toBe('collector');
  });

  test('in the reference lists is dropped', async () => {
    const { storage } = scenario.phone.state;
    storage.set(`${CACHE_PREFIX}reference/lists`, damagedValue);

    await restartOffline();

    await waitUntil(() => !storage.has(`${CACHE_PREFIX}reference/lists`));
  });

  test('in the reference lists is fetched again', async () => {
    const { phone } = scenario;
    phone.state.storage.set(`${CACHE_PREFIX}reference/lists`, damagedValue);

    await phone.restart();

    await waitUntil(() => phone.select(selectReference).vehicles.length > 0);
  });

  test('in one case leaves the other cases', async () => {
    const { phone, seedCase } = scenario;
    const [damaged, expected] = [await seedCase('new'), await seedCase('new')];
    phone.state.storage.set(`${CACHE_PREFIX}cases/${damaged.id}`, damagedValue);

    await restartOffline();

    expect(phone.select(selectCases)).toEqual([expected]);
  });

  test('in a case that has not changed since the last sync is fetched again', async () => {
    const { api, phone, seedCase } = scenario;
    const { id } = await seedCase('new');
    phone.state.storage.set(`${CACHE_PREFIX}cases/${id}`, damagedValue);
    await restartOffline();

    api.setReachable(true);
    await phone.restart();

    await waitUntil(() => phone.findCase(id));
  });

  test('in a case that the server does not have is removed', async () => {
    const { phone } = scenario;
    const key = `${CACHE_PREFIX}cases/${randomUUID()}`;
    phone.state.storage.set(key, damagedValue);

    await phone.restart();

    await waitUntil(() => !phone.state.storage.has(key));
  });

  describe('in an outbox item', () => {
    const key = 'users/collector/outbox/damaged';
    beforeEach(() => scenario.phone.state.storage.set(key, damagedValue));

    test('does not block the other items', async () => {
      const { api, phone, getServerCase } = scenario;
      const caseId = randomUUID();
      api.setReachable(false);
      await phone.addWrites(caseId, buildCaseCreation(caseId));
      await phone.restart();

      api.setReachable(true);
      await phone.drainOutbox();

      expect(getServerCase(caseId).status).toBe('new');
    });

    test('stays through a launch and a sign-out', async () => {
      const { phone } = scenario;

      await phone.restart();
      await phone.services.session.signOut();

      expect(phone.state.storage.get(key) === damagedValue).toBe(true);
    });

    test('is counted for the Profile screen', async () => {
      await restartOffline();

      expect(scenario.phone.select(selectUnreadableWorkCount)).toBe(1);
    });
  });

  test('in a track chunk stays, and the later points of its hour are uploaded', async () => {
    const { api, phone, seedCase } = scenario;
    await seedCase('assigned');
    await waitUntil(() => phone.state.isTracking);
    const timestamp = Date.now();
    const key = `users/collector/track/${new Date(timestamp).toISOString().slice(0, 13)}/vehicle-collector`;
    phone.state.storage.set(key, damagedValue);

    await phone.state.handleFix?.({ ...PIN, timestamp, isMocked: false });

    await waitUntil(() => api.trackBatches.length === 1);
    expect(phone.state.storage.get(key) === damagedValue).toBe(true);
  });
});

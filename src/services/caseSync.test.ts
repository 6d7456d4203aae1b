import { randomUUID } from 'node:crypto';

import { ApiError } from '@/api/ApiError';
import { selectCases } from '@/store/cases';

import { buildCase } from '../../dev/testing/records';
import { type Scenario, startScenario } from '../../dev/testing/scenario';
import { waitUntil } from '../../dev/testing/waitUntil';
import { buildAssignment, buildCaseCreation } from '../../dev/testing/writes';

let scenario: Scenario;
afterEach(() => scenario.stop());

function createServerCases(count: number) {
  const caseIds = Array.from({ length: count }, () => randomUUID());
  for (const caseId of caseIds) scenario.writeAs('dispatcher', caseId, buildCaseCreation(caseId));
}

describe('for a collector', () => {
  beforeEach(async () => {
    scenario = await startScenario('collector');
  });

  test('a sync fetches every page of changes', async () => {
    const { phone } = scenario;
    createServerCases(65);

    await phone.userServices.caseSync.syncChanges();

    expect(phone.select(selectCases)).toHaveLength(65);
  });

  test('a sync that gets a 429 tries again and misses no change', async () => {
    const { api, phone } = scenario;
    api.addFault('throttling', { route: 'GET /cases', count: 2 });
    createServerCases(65);

    await phone.userServices.caseSync.syncChanges();

    expect(phone.select(selectCases)).toHaveLength(65);
  });

  test.each([
    [503, new ApiError({ code: 'service_unavailable' }, 1)],
    [408, new ApiError({ code: 'timeout' }, 1)],
  ])('a sync that gets a %i waits for its Retry-After and tries again', async (_, error) => {
    const { api, phone } = scenario;
    api.silenceSockets();
    createServerCases(1);
    jest.spyOn(phone.userServices.api, 'get').mockRejectedValueOnce(error);

    await phone.userServices.caseSync.syncChanges();

    expect(phone.select(selectCases)).toHaveLength(1);
  });

  test('a sync that was cut fetches only the cases that it had not stored', async () => {
    const { api, phone } = scenario;
    const { caseCache, caseSync } = phone.userServices;
    await waitUntil(() => api.countSockets() === 1);
    api.silenceSockets();
    await caseSync.syncChanges();
    createServerCases(65);
    const { fetchDeltas } = caseCache;
    const spy = jest.spyOn(caseCache, 'fetchDeltas');
    spy.mockImplementationOnce(fetchDeltas).mockRejectedValueOnce(new ApiError({ code: 'unreachable' }));
    await expect(caseSync.syncChanges()).rejects.toThrow();
    spy.mockClear();

    await caseSync.syncChanges();

    expect(spy.mock.calls.flatMap(([caseIds]) => caseIds)).toHaveLength(35);
    expect(phone.select(selectCases)).toHaveLength(65);
  });

  test('a sync does not fetch a change that an event has brought', async () => {
    const { api, phone, listStatuses } = scenario;
    await waitUntil(() => api.countSockets() === 1);
    await phone.userServices.caseSync.syncChanges();
    createServerCases(1);
    await waitUntil(() => phone.select(selectCases).length === 1);

    await phone.userServices.caseSync.syncChanges();

    expect(listStatuses('GET /case-deltas')).toEqual([]);
  });

  test('an event for a case that the phone lacks starts a sync', async () => {
    const { api, phone, seedCase, writeAs } = scenario;
    await waitUntil(() => api.countSockets() === 1);
    const { id } = await seedCase('new');
    await phone.userServices.caseCache.dropCases([id]);

    writeAs('dispatcher', id, buildAssignment(1));

    await waitUntil(() => phone.findCase(id));
    expect(phone.findCase(id)).toEqual(scenario.getServerCase(id));
  });

  test('a sync of the open cases drops one that the server no longer lists', async () => {
    const { phone, seedCase } = scenario;
    const expected = await seedCase('new');
    await phone.userServices.caseCache.storeCases([buildCase({ id: 'out-of-scope' })]);

    await phone.userServices.caseSync.syncOpenCases();

    expect(phone.select(selectCases)).toEqual([expected]);
  });
});

test("an operator's sync drops a load that was delivered to another plant", async () => {
  scenario = await startScenario('plant');
  const { phone } = scenario;
  await phone.userServices.caseCache.storeCases([buildCase({ id: randomUUID(), status: 'collected' })]);

  await phone.userServices.caseSync.syncChanges();

  expect(phone.select(selectCases)).toEqual([]);
});

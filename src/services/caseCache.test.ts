import { randomUUID } from 'node:crypto';

import { selectCases } from '@/store/cases';

import { buildCase } from '../../dev/testing/records';
import { type Scenario, startScenario } from '../../dev/testing/scenario';
import { buildCaseCreation, buildCaseEdit, buildEarTag } from '../../dev/testing/writes';
import { MAX_RECENT_CASE_COUNT } from './caseCache';

let scenario: Scenario;
beforeEach(async () => {
  scenario = await startScenario();
});
afterEach(() => scenario.stop());

describe('eviction', () => {
  const createdAt = '2020-01-01T00:00:00Z';

  beforeEach(async () => {
    scenario.api.setReachable(false);
    await scenario.phone.userServices.caseCache.storeCases([
      buildCase({ id: 'old-closed', status: 'disposed', createdAt }),
      buildCase({ id: 'old-open', status: 'assigned', createdAt }),
      ...Array.from({ length: MAX_RECENT_CASE_COUNT }, () => buildCase({ id: randomUUID(), status: 'disposed' })),
    ]);
  });

  test('removes an old closed case from the store and the storage', async () => {
    const { phone } = scenario;

    await phone.userServices.caseCache.evictOldCases();

    expect(phone.findCase('old-closed')).toBeUndefined();
    expect([...phone.state.storage.keys()].filter((key) => key.endsWith('old-closed'))).toEqual([]);
  });

  test('keeps an old open case', async () => {
    const { phone } = scenario;

    await phone.userServices.caseCache.evictOldCases();

    expect(phone.findCase('old-open')).toBeDefined();
  });

  test('keeps an old closed case that has unsent work', async () => {
    const { phone } = scenario;
    await phone.addWrites('old-closed', buildEarTag('old-closed'));

    await phone.userServices.caseCache.evictOldCases();

    expect(phone.findCase('old-closed')?.earTags).toHaveLength(1);
  });
});

test('an older copy does not replace a newer one', async () => {
  const { phone, seedCase, writeAs } = scenario;
  const older = await seedCase('new');
  const expected = writeAs('dispatcher', older.id, buildCaseEdit(1, { reportedHead: 2 }));
  await phone.userServices.caseSync.syncChanges();

  await phone.userServices.caseCache.storeCases([older]);

  expect(phone.findCase(older.id)).toEqual(expected);
});

test('a case that the storage refused is stored by the next sync', async () => {
  const { api, phone, seedCase } = scenario;
  api.silenceSockets();
  const warning = jest.spyOn(console, 'warn').mockImplementation();
  phone.state.refusedWriteKeys = /\/cases\//;
  await expect(seedCase('new')).rejects.toThrow('storage refused the write');
  phone.state.refusedWriteKeys = undefined;

  await phone.userServices.caseSync.syncChanges();
  api.setReachable(false);
  await phone.restart();

  warning.mockRestore();
  expect(phone.select(selectCases)).toHaveLength(1);
});

test('a sync fetches every page of changes', async () => {
  const { phone, writeAs } = scenario;
  const caseIds = Array.from({ length: 65 }, () => randomUUID());
  for (const caseId of caseIds) writeAs('dispatcher', caseId, buildCaseCreation(caseId));

  await phone.userServices.caseSync.syncChanges();

  expect(phone.select(selectCases)).toHaveLength(caseIds.length);
});

test('a sync of the open cases drops one that the server no longer lists', async () => {
  const { phone, seedCase } = scenario;
  const expected = await seedCase('new');
  await phone.userServices.caseCache.storeCases([buildCase({ id: 'out-of-scope' })]);

  await phone.userServices.caseSync.syncOpenCases();

  expect(phone.select(selectCases)).toEqual([expected]);
});

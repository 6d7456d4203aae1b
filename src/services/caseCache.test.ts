import { randomUUID } from 'node:crypto';

import { selectCases } from '@/store/cases';
import { selectUser } from '@/store/session';
import type { Case } from '@/types/api';

import { buildCase } from '../../dev/testing/records';
import { type Scenario, startScenario } from '../../dev/testing/scenario';
import { buildCaseEdit, buildEarTag } from '../../dev/testing/writes';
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

describe('a copy with the same write count', () => {
  let cached: Case;

  beforeEach(async () => {
    cached = buildCase({ id: randomUUID(), status: 'disposed', schemaVersion: 5 });
    scenario.api.setReachable(false);
    await scenario.phone.userServices.caseCache.storeCases([cached]);
  });

  test.each([
    ['a higher', 6],
    ['the same', 5],
  ])('and %s schema version replaces the cached one', async (_, schemaVersion) => {
    const expected = { ...cached, schemaVersion, plantName: 'New plant' };

    await scenario.phone.userServices.caseCache.storeCases([expected]);

    expect(scenario.phone.findCase(cached.id)).toEqual(expected);
  });

  test('and a lower schema version, as a replayed write returns, is ignored', async () => {
    await scenario.phone.userServices.caseCache.storeCases([{ ...cached, schemaVersion: 4 }]);

    expect(scenario.phone.findCase(cached.id)).toBe(cached);
  });

  test('and the same content is neither rendered nor saved again', async () => {
    const { phone } = scenario;
    const expected = phone.select(selectCases);
    phone.state.refusedWriteKeys = /\/cases\//;

    await phone.userServices.caseCache.storeCases([
      { ...cached, events: cached.events.map((event) => ({ ...event })) },
    ]);

    expect(phone.select(selectCases)).toBe(expected);
  });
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

describe('a launch with 100 cached cases', () => {
  beforeEach(async () => {
    const { caseCache } = scenario.phone.userServices;
    scenario.api.setReachable(false);
    await caseCache.storeCases(Array.from({ length: 100 }, () => buildCase({ id: randomUUID() })));
    await caseCache.evictOldCases();
  });

  /** Restarts the app, and calls onOpen as soon as the screens could show. */
  async function launchApp(onOpen: () => void) {
    const { phone } = scenario;
    const launch = phone.restart();
    const unsubscribe = phone.services.store.subscribe(() => {
      if (!phone.select(selectUser)) return;
      unsubscribe();
      onOpen();
    });
    await launch;
  }

  test('opens with the newest 30', async () => {
    const { phone } = scenario;
    const expected = phone.select(selectCases).slice(0, 30);
    let actual: Case[] = [];

    await launchApp(() => (actual = phone.select(selectCases)));

    expect(actual).toEqual(expected);
  });

  test('keeps a copy that arrives before the stored one has loaded', async () => {
    const { phone } = scenario;
    const expected = { ...phone.select(selectCases).at(-1)!, writeCount: 2 };
    let storing: Promise<void> | undefined;

    await launchApp(() => (storing = phone.userServices.caseCache.storeCases([expected])));
    await storing;

    expect(phone.findCase(expected.id)).toEqual(expected);
  });
});

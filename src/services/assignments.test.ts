import { randomUUID } from 'node:crypto';

import { selectUnreadCount } from '@/store/assignments';

import { buildCase } from '../../dev/testing/records';
import { type Scenario, startScenario } from '../../dev/testing/scenario';
import { waitUntil } from '../../dev/testing/waitUntil';
import { buildAssignment, buildCancellation, buildCaseCreation, buildCaseEdit } from '../../dev/testing/writes';
import { SILENCE_TIMEOUT_MS } from './liveEvents';

let scenario: Scenario;
let announcedCaseIds: string[];

function listenForAssignments() {
  scenario.phone.userServices.assignments.addListener(({ id }) => announcedCaseIds.push(id));
}

// No timer fires unless a test advances the clock, so an announcement cannot come from a poll by chance.
beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
  scenario = await startScenario();
  announcedCaseIds = [];
  listenForAssignments();
  // The second sync is the one that the socket's `ready` event starts.
  await waitUntil(() => scenario.api.countSockets() === 1 && scenario.listStatuses('GET /cases').length >= 2);
  await scenario.phone.userServices.caseSync.syncChanges();
});

afterEach(async () => {
  await scenario.stop();
  jest.useRealTimers();
});

function assignNewCase(collectorId = 'collector') {
  const caseId = randomUUID();
  scenario.writeAs('dispatcher', caseId, buildCaseCreation(caseId));
  scenario.writeAs('dispatcher', caseId, buildAssignment(1, collectorId));
  return caseId;
}

test('an assignment arrives over the socket', async () => {
  const caseId = assignNewCase();

  await waitUntil(() => announcedCaseIds.length > 0);

  expect(announcedCaseIds).toEqual([caseId]);
  expect(scenario.phone.select(selectUnreadCount)).toBe(1);
});

test('an assignment is announced once within 10 s when the socket has gone silent', async () => {
  scenario.api.silenceSockets();
  const caseId = assignNewCase();

  jest.advanceTimersByTime(SILENCE_TIMEOUT_MS);
  await waitUntil(() => announcedCaseIds.length > 0);
  jest.advanceTimersByTime(10_000 - SILENCE_TIMEOUT_MS);
  await waitUntil(() => scenario.api.countSockets() === 1);
  await scenario.phone.userServices.caseSync.syncChanges();

  expect(announcedCaseIds).toEqual([caseId]);
});

test('an assignment is announced when the socket drops before its event', async () => {
  scenario.api.dropSockets();
  const caseId = assignNewCase();

  await waitUntil(() => announcedCaseIds.length > 0);

  expect(announcedCaseIds).toEqual([caseId]);
});

test('an assignment is not announced again after a restart and an edit', async () => {
  const { phone, seedCase, writeAs } = scenario;
  const { id } = await seedCase('assigned');
  await phone.restart();
  listenForAssignments();

  writeAs('dispatcher', id, buildCaseEdit(2, { reportedHead: 2 }));
  await phone.userServices.caseSync.syncChanges();

  expect(announcedCaseIds).toEqual([id]);
});

test('an assignment in the background shows one local notification instead', async () => {
  const { phone, seedCase } = scenario;
  phone.emitSystemEvent('background');

  const { id } = await seedCase('assigned');

  expect(phone.state.notifications).toMatchObject([{ caseId: id, body: expect.stringContaining('Yangxigang') }]);
  expect(announcedCaseIds).toEqual([]);
});

test("a colleague's assignment is not announced", async () => {
  assignNewCase('collector2');

  await scenario.phone.userServices.caseSync.syncChanges();

  expect(announcedCaseIds).toEqual([]);
});

test("the collector's own walk-in is not announced", async () => {
  const { phone } = scenario;
  const caseId = randomUUID();

  await phone.addWrites(caseId, buildCaseCreation(caseId), buildAssignment(0));
  await phone.drainOutbox();

  expect(announcedCaseIds).toEqual([]);
});

test('a finished case that was never accepted is not announced', async () => {
  await scenario.phone.userServices.caseCache.storeCases([buildCase({ status: 'disposed', collectorId: 'collector' })]);

  expect(announcedCaseIds).toEqual([]);
});

test('opening the case clears its unread mark', async () => {
  const { phone, seedCase } = scenario;
  const { id } = await seedCase('assigned');

  phone.userServices.assignments.markRead(id);

  expect(phone.select(selectUnreadCount)).toBe(0);
});

test('a cancellation clears the unread mark', async () => {
  const { phone, seedCase, writeAs } = scenario;
  const { id } = await seedCase('assigned');

  writeAs('dispatcher', id, buildCancellation(2));
  await phone.userServices.caseSync.syncChanges();

  expect(phone.select(selectUnreadCount)).toBe(0);
});

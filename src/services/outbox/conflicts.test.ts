import { randomUUID } from 'node:crypto';

import type { CaseWrite } from '@/domain/outbox/item';

import { type Scenario, startScenario } from '../../../dev/testing/scenario';
import {
  buildAcceptance,
  buildArrival,
  buildAssignment,
  buildCancellation,
  buildCaseCreation,
  buildCaseEdit,
  buildEvidence,
  buildReceipt,
  buildTransition,
} from '../../../dev/testing/writes';

let scenario: Scenario;
beforeEach(async () => {
  scenario = await startScenario();
});
afterEach(() => scenario.stop());

const getConflictId = () => scenario.phone.listItems().find(({ state }) => state === 'conflict')?.id ?? '';

/** Queues writes offline, runs changeServer, and then syncs. */
async function syncAfterChange(caseId: string, writes: CaseWrite[], changeServer: () => void) {
  const { api, phone } = scenario;
  api.setReachable(false);
  await phone.addWrites(caseId, ...writes);
  changeServer();
  api.setReachable(true);
  await phone.drainOutbox();
}

/** Resolves to a walk-in whose queued Arrive and edit to 5 head have met the dispatcher's edit to 2 head. */
async function createConflict() {
  const caseId = randomUUID();
  await scenario.phone.addWrites(caseId, buildCaseCreation(caseId), buildAssignment(0));
  await scenario.phone.drainOutbox();
  await syncAfterChange(caseId, [buildArrival(2), buildCaseEdit(2, { reportedHead: 5 })], () =>
    scenario.writeAs('dispatcher', caseId, buildCaseEdit(2, { reportedHead: 2 })),
  );
  return caseId;
}

test('a stale write becomes a conflict, and the phone has the server copy', async () => {
  const { phone } = scenario;

  const caseId = await createConflict();

  expect(phone.listItems()).toMatchObject([{ state: 'conflict' }, { state: 'pending' }]);
  expect(phone.findCase(caseId)).toMatchObject({ status: 'assigned', version: 3 });
});

test('after the user keeps the server copy, the edit behind the conflict conflicts too', async () => {
  const { phone, getServerCase } = scenario;
  const caseId = await createConflict();

  await phone.userServices.outbox.discard(getConflictId());
  await phone.drainOutbox();

  expect(phone.listItems()).toMatchObject([{ state: 'conflict', write: { type: 'editCase' } }]);
  expect(getServerCase(caseId)).toMatchObject({ status: 'assigned', reportedHead: 2 });
});

test('after the user applies their change, the edit behind it follows', async () => {
  const { phone, getServerCase } = scenario;
  const caseId = await createConflict();

  await phone.userServices.outbox.retry(getConflictId(), 3);
  await phone.drainOutbox();

  expect(getServerCase(caseId)).toMatchObject({ status: 'on_site', reportedHead: 5 });
});

test('an acceptance does not hide a change that the user has not seen', async () => {
  const { phone, seedCase, writeAs } = scenario;
  const { id } = await seedCase('assigned');

  await syncAfterChange(id, [buildAcceptance(), buildArrival(2)], () =>
    writeAs('dispatcher', id, buildCaseEdit(2, { reportedHead: 2 })),
  );

  expect(phone.listItems()).toMatchObject([{ state: 'conflict' }]);
});

test('a Deliver that the plant has already confirmed is done', async () => {
  const { phone, seedCase, writeAs } = scenario;
  const { id } = await seedCase('collected');

  await syncAfterChange(id, [buildTransition(4, 'delivered')], () =>
    writeAs('plant', id, buildTransition(4, 'delivered')),
  );

  expect(phone.listItems()).toEqual([]);
  expect(phone.findCase(id)?.status).toBe('delivered');
});

test("the plant's receipt follows an arrival that the collector has already confirmed", async () => {
  const { phone, seedCase, writeAs, getServerCase } = scenario;
  await phone.services.session.signOut();
  await phone.signIn('plant');
  const { id } = await seedCase('collected');

  await syncAfterChange(id, [buildTransition(4, 'delivered'), buildReceipt(id, 4)], () =>
    writeAs('collector', id, buildTransition(4, 'delivered')),
  );

  expect(getServerCase(id).status).toBe('disposed');
});

test('evidence reaches a case that was cancelled meanwhile, as late', async () => {
  const { seedCase, writeAs, getServerCase } = scenario;
  const { id } = await seedCase('assigned');
  const late = { isLate: true };

  await syncAfterChange(id, [buildArrival(2), ...buildEvidence(id), buildTransition(2, 'collected')], () =>
    writeAs('dispatcher', id, buildCancellation(2)),
  );

  const expected = { lateInspections: [late], earTags: [late], photos: [late, late, late], disinfections: [late] };
  expect(getServerCase(id)).toMatchObject(expected);
});

test('a follow-up case is collected on the evidence of the cancelled one', async () => {
  const { phone, seedCase, writeAs, getServerCase } = scenario;
  const [{ id }, followUpId] = [await seedCase('on_site'), randomUUID()];
  await syncAfterChange(id, [...buildEvidence(id), buildTransition(3, 'collected')], () =>
    writeAs('dispatcher', id, buildCancellation(3)),
  );
  const creation = buildCaseCreation(followUpId, { originalCaseId: id });

  await phone.addWrites(followUpId, creation, buildAssignment(0), buildArrival(0), buildTransition(0, 'collected'));
  await phone.userServices.outbox.discard(getConflictId());
  await phone.drainOutbox();

  expect(getServerCase(followUpId).status).toBe('collected');
});

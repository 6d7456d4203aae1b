import { randomUUID } from 'node:crypto';

import { ApiError } from '@/api/ApiError';
import { selectIsOffline } from '@/store/connection';

import { type Scenario, startScenario } from '../../../dev/testing/scenario';
import { waitUntil } from '../../../dev/testing/waitUntil';
import {
  buildArrival,
  buildAssignment,
  buildCaseCreation,
  buildCaseEdit,
  buildEarTag,
  buildEvidence,
  buildInspection,
  buildInspectionEdit,
  buildTagVoiding,
  buildTransition,
  createTagNo,
} from '../../../dev/testing/writes';

const TRANSITION_ROUTE = 'POST /cases/{id}/transition';

let scenario: Scenario;
beforeEach(async () => {
  scenario = await startScenario();
});
afterEach(() => scenario.stop());

const listCommittedTypes = () => scenario.api.cases.committedWrites.map(({ write }) => write.type);

test('a walk-in that is taken through Deliver offline arrives whole after a restart', async () => {
  const { api, phone, getServerCase } = scenario;
  const caseId = randomUUID();
  api.setReachable(false);
  await phone.addWrites(
    caseId,
    buildCaseCreation(caseId),
    buildAssignment(0),
    buildArrival(0),
    ...buildEvidence(caseId),
  );
  await phone.addWrites(caseId, buildTransition(0, 'collected'), buildTransition(0, 'delivered'));
  await phone.restart();

  api.setReachable(true);
  await phone.drainOutbox();

  expect(getServerCase(caseId).status).toBe('delivered');
  expect(phone.findCase(caseId)).toEqual(getServerCase(caseId));
});

test('a case, a transition and a tag whose responses are lost are each stored once', async () => {
  const { api, phone, getServerCase } = scenario;
  const caseId = randomUUID();
  for (const route of ['POST /cases', TRANSITION_ROUTE, 'POST /eartags']) api.addFault('lostResponse', { route });

  await phone.addWrites(caseId, buildCaseCreation(caseId), buildAssignment(0), buildEarTag(caseId));
  await phone.drainOutbox();

  expect(listCommittedTypes()).toEqual(['createCase', 'transitionCase', 'createEarTag']);
  expect(phone.listItems()).toEqual([]);
  expect(getServerCase(caseId).anomalies).toEqual([]);
});

test('an edit after a lost response follows the unchanged first write', async () => {
  const { api, phone, seedCase, getServerCase, listStatuses } = scenario;
  const { id } = await seedCase('on_site');
  const inspection = buildInspection(id, { weightKg: 500 });
  api.addFault('lostResponse');
  await phone.addWrites(id, inspection);
  await waitUntil(() => listStatuses('POST /inspections').length > 0);

  await phone.addWrites(id, buildInspectionEdit(inspection.body.id, { version: 0, weightKg: 480 }));
  await phone.drainOutbox();

  expect(getServerCase(id)).toMatchObject({
    inspection: { weightKg: 480 },
    revisions: [{ previousValues: { weightKg: 500 }, newValues: { weightKg: 480 } }],
  });
});

test('three items apply once and in order when the app is killed during the first', async () => {
  const { api, phone } = scenario;
  const caseId = randomUUID();
  const resumeResponses = api.pauseResponses('POST /cases');
  await phone.addWrites(caseId, buildCaseCreation(caseId), buildCaseEdit(0, { reportedHead: 2 }), buildAssignment(0));
  await waitUntil(() => listCommittedTypes().length === 1);

  await phone.restart();
  resumeResponses();
  await phone.drainOutbox();

  expect(listCommittedTypes()).toEqual(['createCase', 'editCase', 'transitionCase']);
  expect(phone.listItems()).toEqual([]);
});

test("an item stays pending when a portal's page answers it with 200", async () => {
  const { api, phone, seedCase, listStatuses } = scenario;
  const { id } = await seedCase('assigned');
  api.addFault('portalPage', { count: Infinity });

  await phone.addWrites(id, buildArrival(2));
  await phone.retryUntil(() => listStatuses(TRANSITION_ROUTE).length >= 2);

  expect(phone.listItems()).toMatchObject([{ state: 'pending', attempts: 0 }]);
});

test.each(['serverError', 'throttling'] as const)('an item is retried through repeated %s', async (fault) => {
  const { api, phone, seedCase, getServerCase } = scenario;
  const { id } = await seedCase('assigned');
  api.addFault(fault, { count: 6 });

  await phone.addWrites(id, buildArrival(2));
  await phone.drainOutbox();

  expect(getServerCase(id).status).toBe('on_site');
});

test('the outbox drains when the server answers, although the system reports no network', async () => {
  const { api, phone, seedCase, getServerCase } = scenario;
  const { id } = await seedCase('assigned');
  api.setReachable(false);
  phone.emitSystemEvent('networkChange');
  await phone.addWrites(id, buildArrival(2));
  await waitUntil(() => phone.select(selectIsOffline));

  api.setReachable(true);
  await waitUntil(() => phone.listItems().length === 0);

  expect(getServerCase(id).status).toBe('on_site');
});

test("an accepted write completes when its case has since left the user's scope", async () => {
  const { api, phone, seedCase } = scenario;
  const { id } = await seedCase('on_site');
  const resumeResponses = api.pauseResponses('POST /eartags');
  await phone.addWrites(id, buildEarTag(id));
  await waitUntil(() => listCommittedTypes().includes('createEarTag'));

  api.updateUser('collector', { regionId: '420683' });
  resumeResponses();
  await phone.drainOutbox();

  expect(phone.listItems()).toEqual([]);
});

test('a tag that the phone refused never overtakes the unsent tag that it duplicates', async () => {
  const { api, phone, seedCase, getServerCase } = scenario;
  const [holder, other, tagNo] = [await seedCase('assigned'), await seedCase('on_site'), createTagNo()];
  api.addFault('serverError', { route: TRANSITION_ROUTE, count: 3 });

  await phone.addWrites(holder.id, buildArrival(2), buildEarTag(holder.id, tagNo));
  await phone.addWrites(other.id, { ...buildEarTag(other.id, tagNo), isRefusedByPhone: true });
  await phone.drainOutbox();

  expect(getServerCase(holder.id).earTags).toMatchObject([{ tagNo }]);
  expect(getServerCase(other.id)).toMatchObject({ earTags: [], anomalies: [{ type: 'tag_duplicate' }] });
});

test('a tag that is moved from one case to another is not refused as a duplicate', async () => {
  const { api, phone, seedCase, writeAs, getServerCase } = scenario;
  const [wrong, right] = [await seedCase('on_site'), await seedCase('on_site')];
  const tag = buildEarTag(wrong.id);
  writeAs('collector', wrong.id, tag);
  await phone.userServices.caseSync.syncChanges();
  api.addFault('serverError', { route: 'PATCH /eartags/{id}', count: 3 });

  await phone.addWrites(wrong.id, buildTagVoiding(tag.body.id, 1));
  await phone.addWrites(right.id, buildEarTag(right.id, tag.body.tagNo));
  await phone.drainOutbox();

  expect(getServerCase(right.id)).toMatchObject({ earTags: [{ tagNo: tag.body.tagNo }], anomalies: [] });
});

test('the ready records of a case share one request', async () => {
  const { phone, seedCase } = scenario;
  const { id } = await seedCase('on_site');
  const sendWrites = jest.spyOn(phone.userServices.api, 'sendWrites');

  await phone.addWrites(id, buildInspection(id), buildEarTag(id), buildEarTag(id));
  await phone.drainOutbox();

  expect(sendWrites.mock.calls.map(([requests]) => requests.length)).toEqual([3]);
});

test('a server error counts only against its own item of a batch', async () => {
  const { api, phone, seedCase, getServerCase } = scenario;
  const { id } = await seedCase('on_site');
  api.addFault('serverError', { route: 'POST /inspections', count: Infinity });

  await phone.addWrites(id, buildEarTag(id), buildInspection(id), buildEarTag(id));
  await waitUntil(() => phone.listItems().length === 1);

  expect(phone.listItems()).toMatchObject([{ write: { type: 'createInspection' }, state: 'pending' }]);
  expect(getServerCase(id).earTags).toHaveLength(2);
});

test('a refusal of a whole batch fails none of its items', async () => {
  const { phone, seedCase } = scenario;
  const { id } = await seedCase('on_site');
  jest.spyOn(phone.userServices.api, 'sendWrites').mockRejectedValue(new ApiError({ code: 'not_found' }));

  await phone.addWrites(id, buildEarTag(id), buildEarTag(id));
  await waitUntil(() => phone.listItems().every(({ attempts }) => attempts > 0));

  expect(phone.listItems()).toMatchObject([{ state: 'pending' }, { state: 'pending' }]);
});

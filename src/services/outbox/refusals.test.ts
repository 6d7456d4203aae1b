import { randomUUID } from 'node:crypto';

import { selectSchedule } from '@/store/outbox';

import { type Scenario, startScenario } from '../../../dev/testing/scenario';
import { waitUntil } from '../../../dev/testing/waitUntil';
import {
  buildArrival,
  buildAssignment,
  buildCaseCreation,
  buildEarTag,
  buildEvidence,
  buildInspection,
  buildInspectionEdit,
  buildPhoto,
  buildTransition,
  createTagNo,
} from '../../../dev/testing/writes';

let scenario: Scenario;
beforeEach(async () => {
  scenario = await startScenario();
});
afterEach(() => scenario.stop());

const listItemIds = () => scenario.phone.listItems().map(({ id }) => id);

/** Resolves to a tag number that another case holds on the server. */
async function reserveTagNo() {
  const [{ id }, tagNo] = [await scenario.seedCase('on_site'), createTagNo()];
  scenario.writeAs('collector', id, buildEarTag(id, tagNo));
  return tagNo;
}

test("a refused inspection holds its case's Collect and not another case's Arrive", async () => {
  const { api, phone, seedCase, getServerCase } = scenario;
  const [caseA, caseB] = [await seedCase('on_site'), await seedCase('assigned')];
  api.addFault('refusal', { route: 'POST /inspections' });

  await phone.addWrites(caseA.id, ...buildEvidence(caseA.id), buildTransition(3, 'collected'));
  await phone.addWrites(caseB.id, buildArrival(2));
  await phone.drainOutbox();

  expect(phone.listItems()).toMatchObject([
    { state: 'failed', write: { type: 'createInspection' }, lastError: { code: 'invalid_field' } },
    { state: 'pending', write: { body: { toStatus: 'collected' } } },
  ]);
  expect(getServerCase(caseB.id).status).toBe('on_site');
});

test('Collect follows once a duplicate tag is corrected in place', async () => {
  const { phone, seedCase, getServerCase } = scenario;
  const [{ id }, tagNo] = [await seedCase('on_site'), createTagNo()];
  await phone.addWrites(id, ...buildEvidence(id, await reserveTagNo()), buildTransition(3, 'collected'));
  await phone.drainOutbox();

  await phone.addWrites(id, buildEarTag(id, tagNo));
  await phone.drainOutbox();

  expect(getServerCase(id)).toMatchObject({ status: 'collected', earTags: [{ tagNo }] });
});

test('two tags in one save replace two refused tags', async () => {
  const { phone, seedCase, getServerCase } = scenario;
  const { id } = await seedCase('on_site');
  await phone.addWrites(id, buildEarTag(id, await reserveTagNo()), buildEarTag(id, await reserveTagNo()));
  await phone.drainOutbox();

  await phone.addWrites(id, buildEarTag(id), buildEarTag(id));
  await phone.drainOutbox();

  expect(getServerCase(id).earTags).toHaveLength(2);
});

test('a repeat scan does not replace a refused tag', async () => {
  const { phone, seedCase } = scenario;
  const [{ id }, tagNo] = [await seedCase('on_site'), createTagNo()];
  await phone.addWrites(id, buildEarTag(id, tagNo), buildEarTag(id, await reserveTagNo()));
  await phone.drainOutbox();

  await phone.addWrites(id, buildEarTag(id, tagNo));

  expect(phone.listItems()).toMatchObject([{ state: 'failed', lastError: { code: 'tag_duplicate' } }]);
});

test('a correction is not undone by an edit that was queued before it', async () => {
  const { api, phone, seedCase, getServerCase } = scenario;
  const { id } = await seedCase('on_site');
  const inspection = buildInspection(id, { weightKg: 500 });
  api.addFault('refusal');
  await phone.addWrites(id, inspection, buildInspectionEdit(inspection.body.id, { version: 0, weightKg: 480 }));
  await phone.drainOutbox();

  await phone.addWrites(id, buildInspectionEdit(inspection.body.id, { version: 0, weightKg: 470 }));
  await phone.drainOutbox();

  expect(getServerCase(id).inspection?.weightKg).toBe(470);
});

test('a failed item and what it holds stay as they are through a restart', async () => {
  const { api, phone, seedCase } = scenario;
  const { id } = await seedCase('on_site');
  api.addFault('refusal');
  await phone.addWrites(id, buildInspection(id), buildTransition(3, 'collected'));
  await phone.drainOutbox();
  const expected = phone.listItems();

  await phone.restart();

  expect(phone.listItems()).toEqual(expected);
  expect(phone.select(selectSchedule).readyItems).toEqual([]);
});

test('discarding a refused case removes its other items and their files', async () => {
  const { api, phone } = scenario;
  const caseId = randomUUID();
  api.addFault('refusal');
  await phone.addWrites(caseId, buildCaseCreation(caseId), buildAssignment(0), buildPhoto(caseId, 'site'));
  await phone.drainOutbox();

  await phone.userServices.outbox.discard(...listItemIds().slice(0, 1));

  expect(phone.listItems()).toEqual([]);
  expect(phone.state.photoFiles.size).toBe(0);
});

test.each(['refusal', 'serverError'] as const)(
  'an item that is discarded in flight stays gone after a %s',
  async (fault) => {
    const { api, phone, seedCase, listStatuses } = scenario;
    const { id } = await seedCase('on_site');
    api.addFault(fault);
    const resumeResponses = api.pauseResponses('POST /inspections');
    await phone.addWrites(id, buildInspection(id));
    await waitUntil(() => listStatuses('POST /inspections').length > 0);

    await phone.userServices.outbox.discard(...listItemIds());
    // A case has one record in flight at a time, so the tag is sent only after the inspection's outcome is stored.
    await phone.addWrites(id, buildEarTag(id));
    resumeResponses();
    await phone.drainOutbox();

    expect(phone.listItems()).toEqual([]);
    expect(listStatuses('POST /inspections')).toHaveLength(1);
  },
);

import { randomUUID } from 'node:crypto';

import { getFailure } from '@/api/ApiError';
import { selectDrafts } from '@/store/drafts';

import { type Scenario, startScenario } from '../../../dev/testing/scenario';
import {
  buildArrival,
  buildCancellation,
  buildCaseCreation,
  buildEarTag,
  buildInspection,
  buildTagRefusal,
  buildTransition,
  createTagNo,
} from '../../../dev/testing/writes';

let scenario: Scenario;
beforeEach(async () => {
  scenario = await startScenario();
});
afterEach(() => scenario.stop());

describe('two taps on Save', () => {
  function tapSaveTwice() {
    const caseId = randomUUID();
    const tapSave = () => scenario.phone.addWrites(caseId, buildCaseCreation(caseId));
    return Promise.all([tapSave(), tapSave()]);
  }

  test('store one item', async () => {
    await tapSaveTwice();

    expect(scenario.phone.listItems()).toHaveLength(1);
  });

  test('make one write on the server', async () => {
    await tapSaveTwice();

    await scenario.phone.drainOutbox();

    expect(scenario.api.cases.committedWrites).toHaveLength(1);
  });
});

test('two taps on Arrive store one item', async () => {
  const { phone, seedCase } = scenario;
  const { id } = await seedCase('assigned');

  await Promise.all([phone.addWrites(id, buildArrival(2)), phone.addWrites(id, buildArrival(2))]);

  expect(phone.listItems()).toHaveLength(1);
});

test('two saves of a new inspection store one item, although their ids differ', async () => {
  const { phone, seedCase } = scenario;
  const { id } = await seedCase('on_site');

  await Promise.all([phone.addWrites(id, buildInspection(id)), phone.addWrites(id, buildInspection(id))]);

  expect(phone.listItems()).toHaveLength(1);
});

test.each([
  ['accepted', buildEarTag],
  ['refused', buildTagRefusal],
])('30 scans of one %s tag store one item', async (_, buildScan) => {
  const { phone, seedCase } = scenario;
  const [{ id }, tagNo] = [await seedCase('on_site'), createTagNo()];

  await Promise.all(Array.from({ length: 30 }, () => phone.addWrites(id, buildScan(id, tagNo))));

  expect(phone.listItems()).toHaveLength(1);
});

test('a save that the storage refuses fails, queues nothing and keeps the draft', async () => {
  const { phone, seedCase } = scenario;
  const { id } = await seedCase('on_site');
  await phone.userServices.drafts.save('inspection', { values: { weightKg: '500' }, initialValues: {} });
  phone.state.refusedWriteKeys = /./;

  const actual = await phone.addWrites(id, buildInspection(id)).catch(getFailure);

  expect(actual).toEqual({ code: 'storage_failed' });
  expect(phone.listItems()).toEqual([]);
  expect(phone.select(selectDrafts)).toHaveProperty('inspection');
});

test('a write to a case that is no longer cached is sent', async () => {
  const { api, phone, seedCase, getServerCase } = scenario;
  const { id } = await seedCase('on_site');
  api.setReachable(false);
  await phone.userServices.caseCache.removeCases(() => true);

  await phone.addWrites(id, buildInspection(id));
  api.setReachable(true);
  await phone.drainOutbox();

  expect(getServerCase(id).inspection).toBeDefined();
});

test("an inspection is kept as late when a colleague's arrived while the form was open", async () => {
  const { phone, seedCase, writeAs, getServerCase } = scenario;
  const { id } = await seedCase('on_site');
  writeAs('dispatcher', id, buildTransition(3, 'on_site', { collectorId: 'collector2', reason: 'Flat tyre' }));
  writeAs('collector2', id, buildInspection(id));
  await phone.userServices.caseSync.syncChanges();

  await phone.addWrites(id, buildInspection(id));
  await phone.drainOutbox();

  expect(getServerCase(id).lateInspections).toMatchObject([{ by: { id: 'collector' } }]);
});

test('Collect on a case that was cancelled while the dialog was open becomes a conflict', async () => {
  const { phone, seedCase, writeAs } = scenario;
  const { id } = await seedCase('on_site');
  writeAs('dispatcher', id, buildCancellation(3));
  await phone.userServices.caseSync.syncChanges();

  await phone.addWrites(id, buildTransition(3, 'collected'));
  await phone.drainOutbox();

  expect(phone.listItems()).toMatchObject([{ state: 'conflict' }]);
});

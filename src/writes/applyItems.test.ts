import { listValidTags } from '@/domain/caseFacts';

import { users } from '../../dev/stand-ins/api/organisation';
import { buildCase, buildItem, CASE_ID } from '../../dev/testing/records';
import {
  buildArrival,
  buildAssignment,
  buildCaseCreation,
  buildCaseEdit,
  buildEarTag,
  buildEvidence,
  buildInspection,
  buildInspectionEdit,
  buildReceipt,
  buildTagRefusal,
  buildTagVoiding,
  buildTransition,
} from '../../dev/testing/writes';
import { applyItems, applyWrite } from './applyItems';

const { collector } = users;
const assignedCase = buildCase({ status: 'assigned', collectorId: 'collector', version: 2 });

test('a walk-in is shown through Deliver without a number or a version', () => {
  const writes = [
    buildCaseCreation(CASE_ID),
    buildAssignment(0),
    buildArrival(0),
    ...buildEvidence(CASE_ID),
    buildTransition(0, 'collected'),
    buildTransition(0, 'delivered'),
  ];

  const actual = applyItems(
    undefined,
    writes.map((write) => buildItem(write)),
    collector,
  );

  expect(actual).toMatchObject({ status: 'delivered', caseNo: '', version: 0 });
});

test('writes that the server copy already has change nothing', () => {
  const writes = [buildArrival(2), buildCaseEdit(2, { reportedHead: 2 }), ...buildEvidence(CASE_ID)];
  const expected = buildCase(assignedCase, ...writes);

  const actual = applyItems(
    expected,
    writes.map((write) => buildItem(write)),
    collector,
  );

  expect(actual).toBe(expected);
});

test('an arrival implies acceptance', () => {
  const arrival = buildArrival(2);

  expect(applyWrite(assignedCase, arrival, collector)?.acceptedAt).toBe(arrival.body.at);
});

test('a reassignment clears the acceptance', () => {
  const accepted = { ...assignedCase, acceptedAt: '2027-01-10T02:00:00Z' };

  const actual = applyWrite(accepted, buildAssignment(2, 'collector2'), users.dispatcher);

  expect(actual).toMatchObject({ status: 'assigned', collectorId: 'collector2', acceptedAt: undefined });
});

test('a pending arrival does not reopen a cancelled case', () => {
  expect(applyWrite(buildCase({ status: 'cancelled' }), buildArrival(2), collector)?.status).toBe('cancelled');
});

test('a receipt disposes of the case and counts the matching tags', () => {
  const delivered = buildCase({ status: 'delivered' }, buildEarTag(CASE_ID, 'AB12'), buildEarTag(CASE_ID, 'CD34'));
  const receipt = buildReceipt(CASE_ID, 1);

  const actual = applyWrite(
    delivered,
    { ...receipt, body: { ...receipt.body, tagNos: ['AB12', 'EF56'] } },
    users.plant,
  );

  expect(actual).toMatchObject({ status: 'disposed', receipt: { tagsMatched: 1 } });
});

test('the number of a voided tag can be entered again', () => {
  const [first, second] = [buildEarTag(CASE_ID, 'AB12'), buildEarTag(CASE_ID, 'AB12')];

  const actual = listValidTags(buildCase({}, first, buildTagVoiding(first.body.id, 0), second));

  expect(actual).toMatchObject([{ id: second.body.id }]);
});

test("an edit of a late inspection leaves the case's own inspection alone", () => {
  const expected = buildCase({}, buildInspection(CASE_ID));

  expect(applyWrite(expected, buildInspectionEdit('late', { version: 1, head: 9 }), collector)).toBe(expected);
});

test('a refused inspection stays visible so that it can be corrected', () => {
  const actual = applyItems(assignedCase, [buildItem(buildInspection(CASE_ID), { state: 'failed' })], collector);

  expect(actual?.inspection).toBeDefined();
});

test.each([
  ['a refused tag', buildItem(buildEarTag(CASE_ID), { state: 'failed' })],
  ['a tag that the phone refused', buildItem(buildTagRefusal(CASE_ID))],
  ['a refused transition', buildItem(buildArrival(2), { state: 'failed' })],
  ['a conflicting edit', buildItem(buildCaseEdit(1, { reportedHead: 2 }), { state: 'conflict' })],
])('%s is not shown', (_, item) => {
  expect(applyItems(assignedCase, [item], collector)).toBe(assignedCase);
});

test('an inspection that the server has stored as late is not shown twice', () => {
  const write = buildInspection(CASE_ID);
  const lateInspection = { ...buildCase({}, write).inspection!, isLate: true };
  const expected = buildCase({ status: 'cancelled', lateInspections: [lateInspection] });

  const actual = applyItems(expected, [buildItem(write)], collector);

  expect(actual).toBe(expected);
});

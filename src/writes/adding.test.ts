import type { FailureCode } from '@/domain/failure';
import type { Case } from '@/types/api';

import { users } from '../../dev/stand-ins/api/organisation';
import { buildCase, buildItem, CASE_ID } from '../../dev/testing/records';
import {
  buildArrival,
  buildAssignment,
  buildCaseCreation,
  buildCaseEdit,
  buildEarTag,
  buildInspection,
  buildInspectionEdit,
  buildTagRefusal,
  buildTransition,
} from '../../dev/testing/writes';
import { addItem, listChangedItems } from './adding';
import type { OutboxItem } from './item';
import type { Write } from './kinds';

const assignedCase = buildCase({ status: 'assigned', collectorId: 'collector' });
const arrivedCase = buildCase(assignedCase, buildArrival(1));
const EARLIER_TIME = '2027-01-10T02:00:00Z';

function buildFailedItem(write: Write, code: FailureCode = 'invalid_field') {
  return buildItem(write, { state: 'failed', attempts: 2, lastError: { code, at: EARLIER_TIME } });
}

function addWrite(serverCopy: Case | undefined, items: OutboxItem[], write: Write) {
  return addItem(serverCopy, items, buildItem(write), users.collector);
}

test('an edit is merged into the refused creation of its record', () => {
  const inspection = buildInspection(CASE_ID);
  const edit = buildInspectionEdit(inspection.body.id, { version: 0, weightKg: 480 });

  const actual = addWrite(arrivedCase, [buildFailedItem(inspection)], edit);

  expect(actual.map(({ write }) => write)).toEqual([{ ...inspection, body: { ...inspection.body, weightKg: 480 } }]);
});

test('a corrected item keeps its id and position and is pending again', () => {
  const failed = buildFailedItem(buildCaseCreation(CASE_ID));
  const expected = { id: failed.id, sequence: failed.sequence, state: 'pending', attempts: 0, lastError: undefined };

  const actual = addWrite(undefined, [failed], buildCaseEdit(0, { reportedHead: 2 }));

  expect(actual).toMatchObject([expected]);
});

test('an edit of a pending record is new work, since the server may have the record', () => {
  const actual = addWrite(undefined, [buildItem(buildCaseCreation(CASE_ID))], buildCaseEdit(0, { reportedHead: 2 }));

  expect(actual).toHaveLength(2);
});

test('a new tag replaces one that was refused as a duplicate', () => {
  const expected = buildEarTag(CASE_ID);

  const actual = addWrite(arrivedCase, [buildFailedItem(buildEarTag(CASE_ID), 'tag_duplicate')], expected);

  expect(actual).toMatchObject([{ write: expected }]);
});

test('a tag that the phone refuses replaces nothing', () => {
  const failed = buildFailedItem(buildEarTag(CASE_ID), 'tag_duplicate');

  expect(addWrite(arrivedCase, [failed], buildTagRefusal(CASE_ID))[0]).toBe(failed);
});

test('a refused arrival takes its reason from the correction, and keeps its time', () => {
  const failed = buildFailedItem(buildTransition(1, 'on_site', { at: EARLIER_TIME }), 'reason_required');

  const actual = addWrite(assignedCase, [failed], buildTransition(1, 'on_site', { reason: 'Wrong pin' }));

  expect(actual).toMatchObject([{ write: { body: { at: EARLIER_TIME, reason: 'Wrong pin' } } }]);
});

test('a corrected Collect and its Deliver follow the evidence that was added since', () => {
  const collection = buildFailedItem(buildTransition(1, 'collected'), 'collect_requirements_missing');
  const [delivery, tag] = [buildItem(buildTransition(1, 'delivered')), buildItem(buildEarTag(CASE_ID))];
  const before = [collection, delivery, tag];

  const actual = listChangedItems(before, addWrite(arrivedCase, before, buildTransition(1, 'collected')), tag.sequence);

  expect(actual).toMatchObject([
    { id: collection.id, sequence: tag.sequence + 1 },
    { id: delivery.id, sequence: tag.sequence + 2 },
  ]);
});

test('an assignment of a case that has moved on is kept, so that its user hears of the conflict', () => {
  const actual = addItem(arrivedCase, [], buildItem(buildAssignment(1, 'collector2')), users.dispatcher);

  expect(actual).toHaveLength(1);
});

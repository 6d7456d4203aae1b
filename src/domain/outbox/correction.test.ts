import { buildItem, CASE_ID } from '../../../dev/testing/records';
import {
  buildArrival,
  buildCaseCreation,
  buildCaseEdit,
  buildEarTag,
  buildInspection,
  buildInspectionEdit,
  buildTransition,
} from '../../../dev/testing/writes';
import { correctFailedItem } from './correction';
import type { CaseWrite, FailureCode } from './item';

function buildFailedItem(write: CaseWrite, code: FailureCode = 'invalid_field') {
  return buildItem(write, { state: 'failed', attempts: 2, lastError: { code, at: '2027-01-10T02:00:00Z' } });
}

test('an edit is merged into the refused creation of its record', () => {
  const inspection = buildInspection(CASE_ID);
  const failed = buildFailedItem(inspection);
  const expected = { ...inspection, body: { ...inspection.body, weightKg: 480 } };

  const actual = correctFailedItem(
    [failed],
    CASE_ID,
    buildInspectionEdit(inspection.body.id, { version: 0, weightKg: 480 }),
  );

  expect(actual?.write).toEqual(expected);
});

test('a corrected item keeps its id and position and is pending again', () => {
  const failed = buildFailedItem(buildCaseCreation(CASE_ID));
  const expected = { id: failed.id, sequence: failed.sequence, state: 'pending', attempts: 0, lastError: undefined };

  const actual = correctFailedItem([failed], CASE_ID, buildCaseEdit(0, { reportedHead: 2 }));

  expect(actual).toMatchObject(expected);
});

test('an edit of a pending record is new work, since the server may have the record', () => {
  const pending = buildItem(buildCaseCreation(CASE_ID));

  expect(correctFailedItem([pending], CASE_ID, buildCaseEdit(0, { reportedHead: 2 }))).toBeUndefined();
});

test('a new tag replaces one that was refused as a duplicate', () => {
  const expected = buildEarTag(CASE_ID);

  const actual = correctFailedItem([buildFailedItem(buildEarTag(CASE_ID), 'tag_duplicate')], CASE_ID, expected);

  expect(actual?.write).toBe(expected);
});

test('a tag that the phone refuses replaces nothing', () => {
  const failed = buildFailedItem(buildEarTag(CASE_ID), 'tag_duplicate');

  expect(correctFailedItem([failed], CASE_ID, { ...buildEarTag(CASE_ID), isRefusedByPhone: true })).toBeUndefined();
});

test('a tag of another case replaces nothing', () => {
  const failed = buildFailedItem(buildEarTag(CASE_ID), 'tag_duplicate');

  expect(correctFailedItem([failed], 'case-b', buildEarTag('case-b'))).toBeUndefined();
});

test('a transition replaces a refused one to the same status', () => {
  const expected = buildTransition(2, 'on_site', { reason: 'Wrong pin' });

  const actual = correctFailedItem([buildFailedItem(buildArrival(2), 'reason_required')], CASE_ID, expected);

  expect(actual?.write).toBe(expected);
});

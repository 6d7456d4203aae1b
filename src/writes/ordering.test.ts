import { deriveRunTagId } from '@/domain/tagRuns';

import { buildItem, CASE_ID } from '../../dev/testing/records';
import {
  buildArrival,
  buildCaseCreation,
  buildDisinfection,
  buildEarTag,
  buildInspection,
  buildInspectionEdit,
  buildPhoto,
  buildTagVoiding,
  buildTransition,
} from '../../dev/testing/writes';
import type { OutboxItem } from './item';
import { listDependentItems, listWithdrawnItems, scheduleItems } from './ordering';

const OTHER_CASE = { type: 'case', id: 'case-b' } as const;

const listReadyItems = (...items: OutboxItem[]) => scheduleItems(items).readyItems;

describe('scheduleItems', () => {
  test('a transition waits for an earlier photo', () => {
    const photo = buildItem(buildPhoto(CASE_ID, 'site'));

    expect(listReadyItems(photo, buildItem(buildTransition(3, 'collected')))).toEqual([photo]);
  });

  test('a tag does not wait for an earlier photo', () => {
    const expected = [buildItem(buildPhoto(CASE_ID, 'site')), buildItem(buildEarTag(CASE_ID))];

    expect(listReadyItems(...expected)).toEqual(expected);
  });

  test('evidence waits for a pending transition', () => {
    const arrival = buildItem(buildArrival(2));

    expect(listReadyItems(arrival, buildItem(buildInspection(CASE_ID)))).toEqual([arrival]);
  });

  test('evidence passes a conflict and the transition that it holds', () => {
    const arrival = buildItem(buildArrival(2), { state: 'conflict' });
    const collection = buildItem(buildTransition(2, 'collected'));
    const inspection = buildItem(buildInspection(CASE_ID));

    expect(listReadyItems(arrival, collection, inspection)).toEqual([inspection]);
  });

  test('a disinfection waits for its photo', () => {
    const photoWrite = buildPhoto(CASE_ID, 'disinfection');
    const photo = buildItem(photoWrite);

    expect(listReadyItems(photo, buildItem(buildDisinfection(CASE_ID, photoWrite.body.id)))).toEqual([photo]);
  });

  test('an edit waits for the record that it changes', () => {
    const inspection = buildItem(buildInspection(CASE_ID, { id: 'inspection' }));
    const edit = buildItem(buildInspectionEdit('inspection', { version: 0, head: 2 }));

    expect(listReadyItems(inspection, edit)).toEqual([inspection]);
  });

  test('a refused case holds its evidence', () => {
    const creation = buildItem(buildCaseCreation(CASE_ID), { state: 'failed' });
    const inspection = buildItem(buildInspection(CASE_ID));

    expect(scheduleItems([creation, inspection])).toEqual({ readyItems: [], heldItemIds: new Set([inspection.id]) });
  });

  test('a failed item does not hold another case', () => {
    const arrival = buildItem(buildArrival(2), { subject: OTHER_CASE });

    expect(listReadyItems(buildItem(buildInspection(CASE_ID), { state: 'failed' }), arrival)).toEqual([arrival]);
  });

  test('a follow-up case waits for the evidence of its original', () => {
    const photo = buildItem(buildPhoto(CASE_ID, 'site'));
    const followUp = buildItem(buildCaseCreation('case-b', { originalCaseId: CASE_ID }), { subject: OTHER_CASE });

    expect(listReadyItems(photo, followUp)).toEqual([photo]);
  });

  test('a tag waits for the same number on another case', () => {
    const first = buildItem(buildEarTag(CASE_ID, 'AB12'));
    const second = buildItem(buildEarTag('case-b', 'AB12'), { subject: OTHER_CASE });

    expect(listReadyItems(first, second)).toEqual([first]);
  });

  test('a tag waits for a voiding on another case, which may release its number', () => {
    const voiding = buildItem(buildTagVoiding('tag', 1));

    expect(listReadyItems(voiding, buildItem(buildEarTag('case-b'), { subject: OTHER_CASE }))).toEqual([voiding]);
  });

  test('a tag is not held by a failed item of another case', () => {
    const failed = buildItem(buildEarTag(CASE_ID, 'AB12'), { state: 'failed' });
    const tag = buildItem(buildEarTag('case-b', 'AB12'), { subject: OTHER_CASE });

    expect(listReadyItems(failed, tag)).toEqual([tag]);
  });
});

describe('listDependentItems', () => {
  test('every later item of a case depends on its creation', () => {
    const creation = buildItem(buildCaseCreation(CASE_ID));
    const expected = [buildItem(buildArrival(0)), buildItem(buildEarTag(CASE_ID))];
    const unrelated = buildItem(buildArrival(2), { subject: OTHER_CASE });

    expect(listDependentItems([creation, ...expected, unrelated], [creation])).toEqual(expected);
  });

  test('a disinfection depends on its photo', () => {
    const photoWrite = buildPhoto(CASE_ID, 'disinfection');
    const photo = buildItem(photoWrite);
    const disinfection = buildItem(buildDisinfection(CASE_ID, photoWrite.body.id));
    const collection = buildItem(buildTransition(3, 'collected'));

    expect(listDependentItems([photo, disinfection, collection], [photo])).toEqual([disinfection]);
  });

  test('nothing depends on a transition', () => {
    const arrival = buildItem(buildArrival(2));

    expect(listDependentItems([arrival, buildItem(buildTransition(2, 'collected'))], [arrival])).toEqual([]);
  });
});

describe('listWithdrawnItems', () => {
  const tagWrite = buildEarTag(CASE_ID);

  test('a refused tag and its voiding are withdrawn', () => {
    const expected = [buildItem(tagWrite, { state: 'failed' }), buildItem(buildTagVoiding(tagWrite.body.id, 0))];

    expect(listWithdrawnItems([...expected, buildItem(buildEarTag(CASE_ID))])).toEqual(expected);
  });

  test('a pending tag is sent with its voiding, since the server may have it', () => {
    expect(listWithdrawnItems([buildItem(tagWrite), buildItem(buildTagVoiding(tagWrite.body.id, 0))])).toEqual([]);
  });

  test('a refused tag that is not voided stays', () => {
    expect(listWithdrawnItems([buildItem(tagWrite, { state: 'failed' })])).toEqual([]);
  });
});

describe('a refused run with one voided tag', () => {
  const { id, scannedAt } = buildEarTag(CASE_ID).body;
  const body = { id, caseId: CASE_ID, firstTagNo: 'B0001', lastTagNo: 'B0040', scannedAt };
  const run = buildItem({ type: 'createEarTagRun', body }, { state: 'failed' });
  const voiding = buildItem(buildTagVoiding(deriveRunTagId(id, 16), 0));

  test('is not withdrawn', () => {
    expect(listWithdrawnItems([run, voiding])).toEqual([]);
  });

  test('takes the voiding along when it is discarded', () => {
    expect(listDependentItems([run, voiding], [run])).toEqual([voiding]);
  });
});

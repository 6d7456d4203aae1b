import type { Anomaly, Case, CaseEvent, Revision } from '@/types/api';

import { buildCase, CASE_ID } from '../../dev/testing/records';
import { buildEarTag, buildPhoto } from '../../dev/testing/writes';
import { findLostCase, type LostCase } from './lostWork';

const by = { id: 'dispatcher', name: 'Liu Fang' };
const at = '2027-01-10T02:00:00Z';
const original = buildCase();

const compareCase = (record: Case, current: Case | undefined, earlier?: LostCase) =>
  findLostCase({ heldCases: [{ record, signatures: {} }], current, earlier, epoch: 1 });
const listValues = (lost: LostCase | undefined) => lost?.records.map(({ value }) => value);
const withTag = (tagNo: string): Case => ({ ...original, earTags: buildCase({}, buildEarTag(CASE_ID, tagNo)).earTags });

test('nothing is lost of a case that the server has with more records', () => {
  expect(compareCase(original, withTag('142118200012345'))).toBeUndefined();
});

test('a case that the server lacks is lost whole', () => {
  const actual = compareCase(original, undefined);

  expect(actual).toMatchObject({ isWholeCase: true, heldCopy: { reporterName: original.reporterName } });
});

test('an event is lost although the server has given its id to another', () => {
  const expected: CaseEvent = { id: '7', fromStatus: 'new', toStatus: 'assigned', by, at };
  const other: CaseEvent = { ...expected, at: '2027-01-11T02:00:00Z' };

  const actual = compareCase({ ...original, events: [expected] }, { ...original, events: [other] });

  expect(listValues(actual)).toEqual([expected]);
});

test('a lost voiding names its tag', () => {
  const current = withTag('142118200012345');
  const recordId = current.earTags[0]!.id;
  const voiding: Revision = { id: '1', recordType: 'ear_tag', recordId, previousValues: {}, newValues: {}, by, at };

  const actual = compareCase({ ...current, revisions: [voiding] }, current);

  expect(actual?.records).toMatchObject([{ type: 'edit', tagNo: '142118200012345' }]);
});

test("a supervisor's flag is lost, and an anomaly of the server's own is not", () => {
  const gap: Anomaly = { id: 'gap', caseId: CASE_ID, type: 'route_gap', figures: {}, createdAt: at, resolved: false };
  const expected: Anomaly = { ...gap, id: 'flag', type: 'manual_flag', note: 'Same photo as last week' };

  const actual = compareCase({ ...original, anomalies: [gap, expected] }, original);

  expect(listValues(actual)).toEqual([expected]);
});

test('a lost signature keeps its picture', () => {
  const signature = buildPhoto(CASE_ID, 'signature');
  const record = { ...original, photos: buildCase({}, signature).photos };
  const heldCases = [{ record, signatures: { [signature.body.id]: 'data:signature' } }];

  const actual = findLostCase({ heldCases, current: original, epoch: 1 });

  expect(actual?.records).toMatchObject([{ type: 'photo', dataUri: 'data:signature' }]);
});

describe('after a second restore', () => {
  const first = withTag('142118200012345');
  const earlier = { ...compareCase(first, original)!, isSeen: true };

  test('a further loss is added to the earlier one, and is announced', () => {
    const second = withTag('142118200012346');

    const actual = compareCase(second, original, earlier);

    expect(listValues(actual)).toEqual([...first.earTags, ...second.earTags]);
    expect(actual?.isSeen).toBe(false);
  });

  test('the same loss is not announced again', () => {
    expect(compareCase(original, original, earlier)?.isSeen).toBe(true);
  });

  test("a case that has only left the user's scope is not lost whole", () => {
    const actual = findLostCase({ heldCases: [], earlier, epoch: 2 });

    expect(actual?.isWholeCase).toBe(false);
  });
});

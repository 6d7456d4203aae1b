import type { Case, Revision } from '@/types/api';
import type { Write } from '@/writes/kinds';

import { buildCase, CASE_ID } from '../../dev/testing/records';
import {
  buildCaseEdit,
  buildEarTag,
  buildInspection,
  buildInspectionEdit,
  buildPhoto,
  buildTagVoiding,
} from '../../dev/testing/writes';
import { checkSignature, getFiguresToSign, isBlankSignature, type Stroke } from './signature';

const inspection = buildInspection(CASE_ID, { head: 3 });
const tag = buildEarTag(CASE_ID, '142118200012345');
const inspectedCase = buildCase({}, inspection, tag);

function addSignature(record: Case, hasFigures: boolean): Case {
  const write = buildPhoto(CASE_ID, 'signature');
  const signedFigures = hasFigures ? getFiguresToSign(record) : undefined;
  return buildCase(record, { ...write, body: { ...write.body, signedFigures } });
}

const getState = (record: Case, storedCase = record) => checkSignature(record, () => storedCase)?.state;
const editInspection = (fields: object) => buildInspectionEdit(inspection.body.id, { version: 0, ...fields });

describe('a signature with its figures', () => {
  const signedCase = addSignature(inspectedCase, true);

  test.each<[string, Write[]]>([
    ['the keeper', [buildCaseEdit(1, { reporterName: 'Hu Guoqing' })]],
    ['the keeper’s phone', [buildCaseEdit(1, { reporterPhone: '13900001234' })]],
    ['the species', [editInspection({ species: 'sheep' })]],
    ['the head count', [editInspection({ head: 5 })]],
    ['the weight', [editInspection({ weightKg: 500.5 })]],
    ['the size groups', [editInspection({ groups: [{ sizeClassId: 'sow', head: 3, weightKg: 500 }] })]],
    ['the number of tags', [buildEarTag(CASE_ID)]],
    ['one tag for another', [buildTagVoiding(tag.body.id, 0), buildEarTag(CASE_ID)]],
  ])('does not cover a change of %s', (_, writes) => {
    expect(getState(buildCase(signedCase, ...writes))).toBe('changed');
  });

  test('stays valid after a change of something else', () => {
    expect(
      getState(buildCase(signedCase, editInspection({ cause: 'cold' }), buildCaseEdit(1, { reportedHead: 9 }))),
    ).toBe('valid');
  });

  test('is replaced by a newer one', () => {
    expect(getState(addSignature(buildCase(signedCase, editInspection({ head: 5 })), true))).toBe('valid');
  });
});

describe('the figures of 20,000 tags', () => {
  const earTags = Array.from({ length: 20_000 }, (_, index) => ({
    ...inspectedCase.earTags[0]!,
    tagNo: String(142118200000000 + index),
  }));
  const figures = getFiguresToSign({ ...inspectedCase, earTags });

  test('are under 200 bytes', () => {
    expect(JSON.stringify(figures).length).toBeLessThan(200);
  });

  test('do not depend on their order', () => {
    expect(getFiguresToSign({ ...inspectedCase, earTags: [...earTags].reverse() })).toEqual(figures);
  });
});

test('the checksum is FNV-1a, since stored signatures depend on it', () => {
  const record = buildCase({}, buildEarTag(CASE_ID, 'foobar'));

  expect(getFiguresToSign(record).tagChecksum).toBe('bf9cf968');
});

describe('a signature without figures', () => {
  const signedCase = addSignature(inspectedCase, false);
  const getTime = (minutes: number) =>
    new Date(Date.parse(signedCase.photos[0]!.takenAt) + minutes * 60_000).toISOString();

  function addRevision(minutes: number, newValues: Revision['newValues']): Case {
    const { id: recordId, by } = inspectedCase.inspection!;
    const revision = { id: '1', recordType: 'inspection', recordId, by, previousValues: {}, newValues } as const;
    return { ...signedCase, revisions: [{ ...revision, at: getTime(minutes) }] };
  }

  test('is shown after an earlier edit', () => {
    expect(getState(addRevision(-1, { head: 3 }))).toBe('unrecorded');
  });

  test('is shown after a later edit of something else', () => {
    expect(getState(addRevision(1, { cause: 'cold' }))).toBe('unrecorded');
  });

  test('is doubtful after a later edit of a figure', () => {
    expect(getState(addRevision(1, { head: 3 }))).toBe('doubtful');
  });

  test('is doubtful after a later tag', () => {
    expect(getState({ ...signedCase, earTags: [{ ...signedCase.earTags[0]!, scannedAt: getTime(1) }] })).toBe(
      'doubtful',
    );
  });

  test('is doubtful after an unsent edit', () => {
    expect(getState(buildCase(signedCase, editInspection({ head: 5 })), signedCase)).toBe('doubtful');
  });

  test('is doubtful on a follow-up, which lacks the original’s revisions', () => {
    expect(getState({ ...signedCase, originalCase: { id: 'original', caseNo: '' } })).toBe('doubtful');
  });
});

const drawLine = (length: number): Stroke => [
  { x: 10, y: 10 },
  { x: 10 + length, y: 10 },
];

test.each<[string, Stroke[], boolean]>([
  ['no stroke', [], true],
  ['a dot', [[{ x: 10, y: 10 }]], true],
  ['many slipped taps', Array.from({ length: 20 }, () => drawLine(6)), true],
  ['the four strokes of a small 王', [40, 30, 45, 50].map(drawLine), false],
])('whether %s is blank', (_, strokes, expected) => {
  expect(isBlankSignature(strokes)).toBe(expected);
});

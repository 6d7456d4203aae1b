import type { CaseDelta, EarTag } from '@/types/api';

import { buildCase } from '../../dev/testing/records';
import { applyDelta } from './caseDelta';

function buildTag(id: string, scannedAt: string, fields: Partial<EarTag> = {}): EarTag {
  const by = { id: 'collector', name: 'Li Wei' };
  return { id, caseId: 'case-a', tagNo: id, method: 'scan', isSpare: false, scannedAt, by, version: 1, ...fields };
}

const [earlyTag, lateTag] = [buildTag('B', '2027-01-10T08:00:01Z'), buildTag('A', '2027-01-10T08:00:01.5Z')];
const cached = buildCase({ writeCount: 5, schemaVersion: 14, earTags: [lateTag] });

function buildDelta(fields: Partial<CaseDelta>): CaseDelta {
  return { id: cached.id, baseWriteCount: 5, writeCount: 6, schemaVersion: 14, ...fields };
}

test('a new record takes its position by time', () => {
  const actual = applyDelta(cached, buildDelta({ earTags: [earlyTag] }));

  expect(actual).toEqual({ ...cached, writeCount: 6, earTags: [earlyTag, lateTag] });
});

test('a changed record replaces the one with its id', () => {
  const expected = [{ ...lateTag, voidReason: 'Typo' }];

  expect(applyDelta(cached, buildDelta({ earTags: expected }))?.earTags).toEqual(expected);
});

test('details replace every field and keep the records', () => {
  const actual = applyDelta(
    { ...cached, acceptedAt: cached.createdAt },
    buildDelta({ details: { ...cached, earTags: [] } }),
  );

  expect(actual).toEqual({ ...cached, writeCount: 6 });
});

test('a delta from 0 needs no copy', () => {
  const delta = buildDelta({ baseWriteCount: 0, details: { ...cached, earTags: [] }, earTags: [earlyTag] });

  expect(applyDelta(undefined, delta)).toEqual({ ...cached, writeCount: 6, earTags: [earlyTag] });
});

test('a delta that is older than the copy changes nothing', () => {
  expect(applyDelta(cached, buildDelta({ baseWriteCount: 3, writeCount: 4, earTags: [earlyTag] }))).toBe(cached);
});

test.each([
  ['no copy', undefined],
  ['a copy from before its base', { ...cached, writeCount: 4 }],
  ['a copy of another schema version', { ...cached, schemaVersion: 13 }],
])('a delta does not apply to %s', (_, copy) => {
  expect(applyDelta(copy, buildDelta({ details: cached }))).toBeUndefined();
});

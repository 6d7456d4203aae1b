import { buildCase, CASE_ID } from '../../dev/testing/records';
import { buildEarTag } from '../../dev/testing/writes';
import { deriveRunTagId, findRunConflict, foldRuns, isIssued, parseRun, splitRangeText } from './tagRuns';

test.each([
  ['b0099', 'B 0101'],
  ['B0099', '101'],
])('%s to %s is a run of three', (firstText, lastText) => {
  expect(parseRun(firstText, lastText)).toEqual({ tagNos: ['B0099', 'B0100', 'B0101'] });
});

test.each([
  ['142118200000001', '142118200000002', 'firstInvalid'],
  ['B000X', 'B0040', 'firstInvalid'],
  ['B0001', 'C0040', 'lastInvalid'],
  ['B0001', 'B00040', 'lastInvalid'],
  ['B0001', '', 'lastInvalid'],
  ['B0002', 'B0001', 'descending'],
  ['B0001', 'B1001', 'tooLong'],
])('%s to %s is refused as %s', (firstText, lastText, expected) => {
  expect(parseRun(firstText, lastText).error).toBe(expected);
});

test.each([
  ['b0001 – b0040', 'B0001', 'B0040'],
  ['B0001至B0040', 'B0001', 'B0040'],
  ['B0001 to B0040', 'B0001', 'B0040'],
  ['B0001B0040', 'B0001', 'B0040'],
  ['B0001-0040', 'B0001', '0040'],
  ['WX01-0001-WX01-0040', 'WX010001', 'WX010040'],
])('the typed range %s has two ends', (text, firstTagNo, lastTagNo) => {
  expect(splitRangeText(text)).toEqual({ firstTagNo, lastTagNo });
});

test('a tag of a run has the id that the server derives', () => {
  expect(deriveRunTagId('11111111-00f0-4111-8111-111111111111', 2)).toBe('11111111-00f3-4111-8111-111111111111');
});

test('a number that only sorts into a range was not issued', () => {
  const ranges = [{ firstTagNo: 'B0001', lastTagNo: 'B0500', collectorId: 'collector' }];

  expect(['B0500', 'B0501', 'B00100', 'B01X0'].filter((tagNo) => isIssued(tagNo, ranges))).toEqual(['B0500']);
});

test('a run names the first tag that another case holds', () => {
  const holder = buildCase({}, buildEarTag(CASE_ID, 'B0018'), buildEarTag(CASE_ID, 'B0017'));

  expect(findRunConflict([holder], parseRun('B0001', 'B0040').tagNos)?.tagNo).toBe('B0017');
});

test('a gap splits a run, and a short one is not folded', () => {
  const tags = [...parseRun('B0001', 'B0006').tagNos.reverse(), 'B0008', 'B0009'].map((tagNo) => ({ tagNo }));

  const actual = foldRuns(tags, () => 'spare').map((fold) => [fold[0].tagNo, fold.length]);

  expect(actual).toEqual([
    ['B0001', 6],
    ['B0008', 1],
    ['B0009', 1],
  ]);
});

import { buildCase } from '../../dev/testing/records';
import { buildEarTag } from '../../dev/testing/writes';
import { searchTraces } from './traceSearch';

test('a case number is found without its dashes and leading zeros', () => {
  const expected = [buildCase({ caseNo: '421182-20270110-003' })];

  const actual = searchTraces([...expected, buildCase({ caseNo: '421182-20270110-030' })], {
    caseNo: '421182 20270110 3',
  });

  expect(actual).toEqual(expected);
});

test('text without digits does not find a case that has no number yet', () => {
  expect(searchTraces([buildCase({ caseNo: '' })], { caseNo: 'Wang' })).toEqual([]);
});

test('a stored tag of 14 digits is found', () => {
  const expected = [buildCase({}, buildEarTag('case-a', '14218268280219'))];

  expect(searchTraces(expected, { tag: '1 421826 8280219' })).toEqual(expected);
});

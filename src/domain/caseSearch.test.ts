import { buildCase } from '../../dev/testing/records';
import { filterCases } from './caseSearch';

const wangCase = buildCase({ id: 'wang', caseNo: '421182-20270110-003' });
const liCase = buildCase({
  id: 'li',
  status: 'assigned',
  reporterName: 'Li Xiuying',
  reporterPhone: '13545560931',
  village: { id: 'hujia', name: '胡家村' },
});
const cases = [wangCase, liCase];

test('blank text matches every case', () => {
  expect(filterCases(cases, { searchText: ' ' })).toEqual(cases);
});

test('a status selects its cases', () => {
  expect(filterCases(cases, { status: 'assigned', searchText: '' })).toEqual([liCase]);
});

test('a case must match both the status and the text', () => {
  expect(filterCases(cases, { status: 'assigned', searchText: 'wang' })).toEqual([]);
});

test("a collector's own cases are those assigned to them and their untaken walk-ins", () => {
  const expected = [
    buildCase({ id: 'assigned', collectorId: 'collector' }),
    buildCase({ id: 'walk-in', createdBy: 'collector' }),
  ];
  const reassignedWalkIn = buildCase({ id: 'reassigned', createdBy: 'collector', collectorId: 'collector2' });

  const actual = filterCases([...expected, reassignedWalkIn, wangCase], { ownerId: 'collector', searchText: '' });

  expect(actual).toEqual(expected);
});

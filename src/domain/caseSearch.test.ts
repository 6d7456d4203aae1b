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

test.each(['20270110-003', '138 7193', '１３８７１', 'WANG jian', '洋西港', 'yang xi'])(
  '%s finds its case',
  (searchText) => {
    expect(filterCases(cases, { searchText })).toEqual([wangCase]);
  },
);

test('blank text matches every case', () => {
  expect(filterCases(cases, { searchText: ' ' })).toEqual(cases);
});

test('a status selects its cases', () => {
  expect(filterCases(cases, { status: 'assigned', searchText: '' })).toEqual([liCase]);
});

test('a case must match both the status and the text', () => {
  expect(filterCases(cases, { status: 'assigned', searchText: 'wang' })).toEqual([]);
});

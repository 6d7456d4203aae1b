import { buildCase } from '../../dev/testing/records';
import { buildEarTag } from '../../dev/testing/writes';
import { addRecentSearch, searchRefusedTags, searchTraces } from './traceSearch';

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

describe('a refused attempt on a cached case', () => {
  const tagNo = '142118200012345';
  const holder = buildCase({}, buildEarTag('case-a', tagNo));
  const anomaly = { id: 'anomaly', caseId: 'case-b', createdAt: holder.createdAt, resolved: false };
  const refused = buildCase({ id: 'case-b', anomalies: [{ ...anomaly, type: 'tag_duplicate', figures: { tagNo } }] });

  test.each([{ tag: '2345' }, { caseId: holder.id }])('is found by %j', (query) => {
    expect(searchRefusedTags([holder, refused], query)).toMatchObject([{ tagNo, caseId: 'case-b' }]);
  });

  test('is not found by another tag', () => {
    expect(searchRefusedTags([holder, refused], { tag: '9999' })).toEqual([]);
  });
});

test('a repeated search moves to the top of the recent ones', () => {
  const actual = addRecentSearch([{ text: '5504' }, { text: 'b-0001' }], { text: 'B0001' });

  expect(actual).toEqual([{ text: 'B0001' }, { text: '5504' }]);
});

test('a search that is typed on replaces its first part', () => {
  expect(addRecentSearch([{ text: '1234' }], { text: '12345' })).toEqual([{ text: '12345' }]);
});

test('only eight recent searches are kept', () => {
  const searches = Array.from({ length: 8 }, (_, index) => ({ text: `550${index}` }));

  expect(addRecentSearch(searches, { text: '1234' })).toHaveLength(8);
});

import { buildCase } from '../../dev/testing/records';
import { listLikelyDuplicates } from './likelyDuplicates';

describe('a likely duplicate', () => {
  const openCase = buildCase({ reporterPhone: '6225566', reporterName: 'Wang Jianguo', regionId: 'village' });
  const stranger = { reporterPhone: '13800000000', reporterName: 'Li Xiuying', regionId: 'another-village' };

  test.each([
    ['the same phone with its area code', { reporterPhone: '07136225566' }],
    ['the same name and village', { reporterName: 'wang jian guo', regionId: 'village' }],
  ])('is an open case with %s', (_, fields) => {
    expect(listLikelyDuplicates([openCase], { ...stranger, ...fields })).toEqual([openCase]);
  });

  test.each([
    ['name', { reporterName: 'Wang Jianguo' }],
    ['village', { regionId: 'village' }],
  ])('needs more than the same %s', (_, fields) => {
    expect(listLikelyDuplicates([openCase], { ...stranger, ...fields })).toEqual([]);
  });

  test('is no ownerless case that also lacks a name', () => {
    const ownerlessCase = { ...openCase, reporterName: '' };

    expect(listLikelyDuplicates([ownerlessCase], { ...stranger, reporterName: '', regionId: 'village' })).toEqual([]);
  });

  test('is no closed case', () => {
    expect(listLikelyDuplicates([{ ...openCase, status: 'cancelled' }], openCase)).toEqual([]);
  });
});

import { buildCase } from '../../dev/testing/records';
import { buildTransition, PIN } from '../../dev/testing/writes';
import { findKnownFarm, listLikelyDuplicates } from './farmHistory';

const phone = buildCase().reporterPhone;
const gate = { lat: 30.02, lng: 115.7 };
const visitedCase = buildCase(
  { id: 'visited', status: 'assigned', collectorId: 'collector' },
  buildTransition(1, 'on_site', gate),
);

test('an unknown phone number has no farm', () => {
  expect(findKnownFarm([visitedCase], '13800000000')).toBeUndefined();
});

test('a farm that nobody has visited is at the pin of its latest call', () => {
  const actual = findKnownFarm([buildCase()], phone);

  expect(actual).toMatchObject({ position: PIN, isPositionConfirmed: false });
});

test('an earlier arrival is preferred to a later pin', () => {
  const actual = findKnownFarm([buildCase(), visitedCase], phone);

  expect(actual).toMatchObject({ position: gate, isPositionConfirmed: true });
});

test('an arrival in another village is ignored', () => {
  const actual = findKnownFarm([buildCase({ regionId: 'another-village' }), visitedCase], phone);

  expect(actual?.isPositionConfirmed).toBe(false);
});

test('a hotline has no farm', () => {
  expect(findKnownFarm([buildCase({ reporterPhone: '12345' })], '12345')).toBeUndefined();
});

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

  test('is no closed case', () => {
    expect(listLikelyDuplicates([{ ...openCase, status: 'cancelled' }], openCase)).toEqual([]);
  });
});

import type { Anomaly } from '@/types/api';

import { buildCase } from '../../dev/testing/records';
import { buildTransition, PIN } from '../../dev/testing/writes';
import { findKnownFarm, listLikelyDuplicates } from './farmHistory';

const phone = buildCase().reporterPhone;
const gate = { lat: PIN.lat + 0.002, lng: PIN.lng };
const buildVisit = (arrival: object) =>
  buildCase({ id: 'visited', status: 'assigned', collectorId: 'collector' }, buildTransition(1, 'on_site', arrival));
const visitedCase = buildVisit(gate);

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

test.each([
  ['5 km from the pin', buildVisit({ ...gate, lat: PIN.lat + 0.045, reason: 'Road blocked' })],
  ['with a mocked position', buildVisit({ ...gate, isMocked: true })],
  ['far from where the pin was later moved', { ...visitedCase, lng: PIN.lng + 0.05 }],
  ['for animals that the keeper brought in', { ...visitedCase, isBroughtInByKeeper: true }],
  ['at an unconfirmed site', { ...visitedCase, anomalies: [{ type: 'site_unconfirmed', resolved: false } as Anomaly] }],
])('an arrival %s confirms no position', (_, record) => {
  const actual = findKnownFarm([buildCase(), record], phone);

  expect(actual).toMatchObject({ position: PIN, isPositionConfirmed: false });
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

import { buildCase } from '../../dev/testing/records';
import { buildTransition, PIN } from '../../dev/testing/writes';
import { findKnownFarm } from './farmHistory';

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

test('an open case is found behind a closed one', () => {
  const actual = findKnownFarm([buildCase({ status: 'cancelled' }), visitedCase], phone);

  expect(actual?.openCase).toBe(visitedCase);
});

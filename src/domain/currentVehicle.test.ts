import type { CaseStatus } from '@/types/api';

import { vehicles } from '../../dev/stand-ins/api/organisation';
import { buildCase } from '../../dev/testing/records';
import { findCurrentVehicle } from './currentVehicle';

const [USUAL_ID, OTHER_ID] = ['vehicle-collector', 'vehicle-collector2'];
const buildOwnCase = (status: CaseStatus, vehicleId: string) =>
  buildCase({ status, vehicleId, collectorId: 'collector' });

test('a collector without an open case has their registered vehicle', () => {
  expect(findCurrentVehicle(vehicles, [buildOwnCase('delivered', OTHER_ID)], 'collector')?.id).toBe(USUAL_ID);
});

test('a collector drives the vehicle of their open case', () => {
  expect(findCurrentVehicle(vehicles, [buildOwnCase('assigned', OTHER_ID)], 'collector')?.id).toBe(OTHER_ID);
});

test('a vehicle with a load comes before that of an older assignment', () => {
  const cases = [buildOwnCase('collected', OTHER_ID), buildOwnCase('assigned', USUAL_ID)];

  expect(findCurrentVehicle(vehicles, cases, 'collector')?.id).toBe(OTHER_ID);
});

test('a collector whose open case is on a retired vehicle has none', () => {
  expect(findCurrentVehicle(vehicles, [buildOwnCase('assigned', 'retired')], 'collector')).toBeUndefined();
});

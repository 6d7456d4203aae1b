import type { Vehicle } from '@/types/api';

import { getVehicleStatus } from './vehicleStatus';

const vehicle = { status: 'moving', lastSeenAt: '2027-01-10T10:00:00Z' } as Vehicle;
const NOW = Date.parse('2027-01-10T10:05:01Z');

test('a vehicle last seen exactly 5 minutes ago keeps its status', () => {
  expect(getVehicleStatus(vehicle, undefined, NOW - 1000)).toBe('moving');
});

test('a vehicle turns offline after 5 minutes in a current copy', () => {
  expect(getVehicleStatus(vehicle, '2027-01-10T10:04:50Z', NOW)).toBe('offline');
});

test('a vehicle turns unknown after 5 minutes in an old copy', () => {
  expect(getVehicleStatus(vehicle, '2027-01-10T10:00:10Z', NOW)).toBe('unknown');
});

test('an offline vehicle is unknown in the copy that the app started with', () => {
  expect(getVehicleStatus({ ...vehicle, status: 'offline' }, undefined, NOW)).toBe('unknown');
});

import type { Vehicle } from '@/types/api';

import { getVehicleStatus } from './vehicleStatus';

const vehicle = { status: 'moving', lastSeenAt: '2027-01-10T10:00:00Z' } as Vehicle;

test('a vehicle last seen exactly 5 minutes ago keeps its status', () => {
  expect(getVehicleStatus(vehicle, Date.parse('2027-01-10T10:05:00Z'))).toBe('moving');
});

test("the phone's copy of a vehicle turns offline after 5 minutes", () => {
  expect(getVehicleStatus(vehicle, Date.parse('2027-01-10T10:05:01Z'))).toBe('offline');
});

import type { Vehicle, VehicleStatus } from '@/types/api';

export const VEHICLE_STATUSES: VehicleStatus[] = ['moving', 'idle', 'offline'];

const MAX_POINT_AGE_MS = 5 * 60_000;

/** The server's status, unless the phone's copy of the vehicle has itself grown old. */
export function getVehicleStatus({ status, lastSeenAt }: Vehicle, now: number): VehicleStatus {
  return lastSeenAt !== undefined && now - Date.parse(lastSeenAt) <= MAX_POINT_AGE_MS ? status : 'offline';
}

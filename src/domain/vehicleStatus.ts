import type { Vehicle, VehicleStatus } from '@/types/api';

/** `unknown`: the phone's copy of the vehicles is too old to tell whether this one still sends points. */
export type ShownStatus = VehicleStatus | 'unknown';

export type ShownVehicle = Omit<Vehicle, 'status'> & { status: ShownStatus };

const MAX_POINT_AGE_MS = 5 * 60_000;
/** Four refreshes of the map. */
const MAX_COPY_AGE_MS = 60_000;

/** Returns the status of a vehicle without a recent point. loadedAt is when the vehicles were last downloaded. */
export function getFallbackStatus(loadedAt: string | undefined, now: number): ShownStatus {
  return loadedAt !== undefined && now - Date.parse(loadedAt) <= MAX_COPY_AGE_MS ? 'offline' : 'unknown';
}

/** Returns the server's status while the vehicle's newest point is recent, and otherwise the fallback status. */
export function getVehicleStatus(
  { status, lastSeenAt }: Vehicle,
  loadedAt: string | undefined,
  now: number,
): ShownStatus {
  const hasRecentPoint = lastSeenAt !== undefined && now - Date.parse(lastSeenAt) <= MAX_POINT_AGE_MS;
  return hasRecentPoint && status !== 'offline' ? status : getFallbackStatus(loadedAt, now);
}

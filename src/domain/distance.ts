import type { Position } from '@/types/position';

export const MAX_ARRIVAL_DISTANCE_M = 500;

const EARTH_RADIUS_M = 6_371_008.8;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Returns the great-circle distance in whole metres, by the server's formula, so that both judge 500 m alike. */
export function measureDistanceM(from: Position, to: Position): number {
  const latSine = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const lngSine = Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2);
  const haversine =
    latSine ** 2 + Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE) * lngSine ** 2;
  return Math.round(2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(haversine, 1))));
}

/** distanceM is undefined when the phone has no position. */
export function isArrivalReasonRequired(distanceM: number | undefined): boolean {
  return distanceM === undefined || distanceM > MAX_ARRIVAL_DISTANCE_M;
}

/** Returns the position of a record or region that may have none. */
export function getPosition(source: Partial<Position> | undefined): Position | undefined {
  return source?.lat === undefined || source.lng === undefined ? undefined : { lat: source.lat, lng: source.lng };
}

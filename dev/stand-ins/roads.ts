import type { Position } from '@/types/position';

/** A schematic road network that covers the world: two families of winding roads that cross each other. */
export interface Road {
  direction: 'eastWest' | 'northSouth';
  index: number;
}

export const ROAD_SPACING_DEGREES = 0.002;
/** Every fourth road is paved, and every twentieth is a highway. The rest are farm lanes. */
export const PAVED_INTERVAL = 4;
export const HIGHWAY_INTERVAL = 20;
export const MAX_ROAD_OFFSET_DEGREES = 0.0053;

/** Returns the point of road at a longitude (for an east-west road) or a latitude (for a north-south one). */
export function getRoadPoint({ direction, index }: Road, along: number): Position {
  const offset =
    0.004 * Math.sin(along * 110 + index * 0.12) +
    0.0008 * Math.sin(along * 420 + index * 0.5) +
    0.0005 * Math.sin(index * 2.1);
  const across = index * ROAD_SPACING_DEGREES + offset;
  return direction === 'eastWest' ? { lat: across, lng: along } : { lat: along, lng: across };
}

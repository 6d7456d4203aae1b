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

const WAYPOINT_SPACING_DEGREES = 0.0002;

function findCrossing(eastWest: Road, northSouth: Road): Position {
  let crossing = { lat: eastWest.index * ROAD_SPACING_DEGREES, lng: northSouth.index * ROAD_SPACING_DEGREES };
  // Each road's slope is under 1, so alternating between them converges.
  for (let round = 0; round < 30; round++)
    crossing = getRoadPoint(northSouth, getRoadPoint(eastWest, crossing.lng).lat);
  return crossing;
}

function findNearestRoad(direction: Road['direction'], { lat, lng }: Position, interval: number): Road {
  const [along, across] = direction === 'eastWest' ? [lng, lat] : [lat, lng];
  const offset = getRoadPoint({ direction, index: Math.round(across / ROAD_SPACING_DEGREES) }, along);
  const straightAcross = 2 * across - (direction === 'eastWest' ? offset.lat : offset.lng);
  return { direction, index: Math.round(straightAcross / ROAD_SPACING_DEGREES / interval) * interval };
}

function listSteps(from: number, to: number): number[] {
  const stepCount = Math.ceil(Math.abs(to - from) / WAYPOINT_SPACING_DEGREES);
  return Array.from({ length: stepCount }, (_, step) => from + ((to - from) * (step + 1)) / stepCount);
}

function traceStraightLine(from: Position, to: Position): Position[] {
  const shares = listSteps(0, Math.hypot(to.lat - from.lat, to.lng - from.lng));
  return shares
    .map((length) => length / shares.at(-1)!)
    .map((share) => ({ lat: from.lat + (to.lat - from.lat) * share, lng: from.lng + (to.lng - from.lng) * share }));
}

/** Returns waypoints some 20 m apart: to the nearest paved road, along it to a highway, along that, and off it again. */
export function findRoute(from: Position, to: Position): Position[] {
  const [firstRoad, lastRoad] = [
    findNearestRoad('eastWest', from, PAVED_INTERVAL),
    findNearestRoad('eastWest', to, PAVED_INTERVAL),
  ];
  const highway = findNearestRoad('northSouth', { lat: to.lat, lng: (from.lng + 3 * to.lng) / 4 }, HIGHWAY_INTERVAL);
  const [entry, exit] = [findCrossing(firstRoad, highway), findCrossing(lastRoad, highway)];
  const isOneRoad = firstRoad.index === lastRoad.index;
  return [
    ...traceStraightLine(from, getRoadPoint(firstRoad, from.lng)),
    ...(isOneRoad ? [] : listSteps(from.lng, entry.lng)).map((lng) => getRoadPoint(firstRoad, lng)),
    ...listSteps(entry.lat, exit.lat).map((lat) => getRoadPoint(highway, lat)),
    ...listSteps(isOneRoad ? from.lng : exit.lng, to.lng).map((lng) => getRoadPoint(lastRoad, lng)),
    ...traceStraightLine(getRoadPoint(lastRoad, to.lng), to),
  ];
}

import { measureDistanceM } from '@/domain/distance';
import type { NewTrackPoint } from '@/types/api';
import type { Position } from '@/types/position';

import { findRoute } from '../stand-ins/roads';

export const POINT_INTERVAL_MS = 15_000;
const CRUISING_SPEED_KMH = 42;

/** A simulated vehicle's track, built one leg at a time along the tile stand-in's roads. */
export class Drive {
  readonly points: NewTrackPoint[] = [];

  /** time is in epoch milliseconds, and advances with each leg. */
  constructor(
    public position: Position,
    public time: number,
  ) {}

  driveTo(destination: Position): void {
    let metresToNextPoint = 0;
    let speedKmh = CRUISING_SPEED_KMH;
    for (const waypoint of findRoute(this.position, destination)) {
      const headingDegrees = getHeadingDegrees(this.position, waypoint);
      metresToNextPoint -= measureDistanceM(this.position, waypoint);
      this.position = waypoint;
      if (metresToNextPoint > 0) continue;
      this.addPoint({ speedKmh, headingDegrees });
      speedKmh = Math.round(CRUISING_SPEED_KMH + 8 * Math.sin(this.points.length / 9));
      metresToNextPoint += (speedKmh / 3600) * POINT_INTERVAL_MS;
    }
  }

  idleFor(minutes: number): void {
    const endTime = this.time + minutes * 60_000;
    while (this.time < endTime) this.addPoint({ speedKmh: 0 });
  }

  /** Removes the points of a period, as when the phone had no GPS signal. */
  removePoints(startTime: number, minutes: number): void {
    const startIndex = this.points.findIndex(({ ts }) => Date.parse(ts) > startTime);
    this.points.splice(startIndex, (minutes * 60_000) / POINT_INTERVAL_MS - 1);
  }

  private addPoint(motion: Pick<NewTrackPoint, 'speedKmh' | 'headingDegrees'>): void {
    this.time += POINT_INTERVAL_MS;
    this.points.push({ ts: new Date(this.time).toISOString(), ...this.position, accuracyM: 8, ...motion });
  }
}

function getHeadingDegrees(from: Position, to: Position): number {
  const eastward = (to.lng - from.lng) * Math.cos((from.lat * Math.PI) / 180);
  return Math.round((Math.atan2(eastward, to.lat - from.lat) * 180) / Math.PI + 360) % 360;
}

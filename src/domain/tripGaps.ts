import type { Period, TripTrack } from '@/types/api';

/** Exactly this long without a point is no gap, as on the server. */
const MAX_POINT_INTERVAL_MS = 10 * 60_000;
/** The server cuts a trip's track at this length. */
const MAX_TRACK_DURATION_MS = 7 * 24 * 3_600_000;

export function measureDurationMs({ startedAt, endedAt }: Period): number {
  return Date.parse(endedAt) - Date.parse(startedAt);
}

/** Returns a trip's gaps in time order. The track's own lie between two points, so they lack both ends of the trip. */
export function listTripGaps({ from, to, points, gaps }: TripTrack): Period[] {
  const listIfLong = (period: Period): Period[] => (measureDurationMs(period) > MAX_POINT_INTERVAL_MS ? [period] : []);
  return [
    ...listIfLong({ startedAt: from, endedAt: points[0]?.ts ?? to }),
    ...gaps,
    ...listIfLong({ startedAt: points.at(-1)?.ts ?? to, endedAt: to }),
  ];
}

export function isTrackTruncated({ from, to }: TripTrack): boolean {
  return measureDurationMs({ startedAt: from, endedAt: to }) >= MAX_TRACK_DURATION_MS;
}

import type { KeyValueStorage } from '@/device/types';
import type { NewTrackPoint, TrackBatch } from '@/types/api';

import { createCollection } from '../collection';

const HOUR_MS = 3_600_000;
const MAX_POINT_AGE_MS = 7 * 24 * HOUR_MS;

/** One user's unsent points, in chunks of one vehicle and one hour. A chunk is also one upload. */
export interface TrackBuffer {
  addPoint: (vehicleId: string, point: NewTrackPoint) => Promise<void>;
  /** Oldest first. */
  listChunkKeys: () => Promise<string[]>;
  loadChunk: (key: string) => Promise<TrackBatch | undefined>;
  /** Removes the first pointCount points, and keeps those that were added during their upload. */
  removePoints: (key: string, pointCount: number) => Promise<void>;
  removeExpiredChunks: (now: number) => Promise<void>;
}

/** "2027-01-10T08", which sorts as time does. */
function formatHour(time: number): string {
  return new Date(time).toISOString().slice(0, 13);
}

export function openTrackBuffer(storage: KeyValueStorage, userId: string): TrackBuffer {
  const chunks = createCollection<TrackBatch>(storage, `users/${userId}/track/`);

  return {
    loadChunk: chunks.load,
    listChunkKeys: async () => (await chunks.listKeys()).sort(),

    async addPoint(vehicleId, point) {
      const key = `${formatHour(Date.parse(point.ts))}/${vehicleId}`;
      const earlierPoints = (await chunks.load(key))?.points ?? [];
      await chunks.save({ [key]: { vehicleId, points: [...earlierPoints, point] } });
    },

    async removePoints(key, pointCount) {
      const chunk = await chunks.load(key);
      if (chunk && chunk.points.length > pointCount)
        await chunks.save({ [key]: { ...chunk, points: chunk.points.slice(pointCount) } });
      else await chunks.remove([key]);
    },

    async removeExpiredChunks(now) {
      const oldestHour = formatHour(now - MAX_POINT_AGE_MS);
      await chunks.remove((await chunks.listKeys()).filter((key) => key < oldestHour));
    },
  };
}

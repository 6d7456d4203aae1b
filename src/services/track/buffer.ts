import type { KeyValueStorage } from '@/device/types';
import type { NewTrackPoint, TrackBatch } from '@/types/api';

import type { Clock } from '../clock';
import { type Collection, createCollection } from '../collection';
import { createTaskQueue } from '../taskQueue';
import { getWorkPrefix } from '../userStorage';

const HOUR_MS = 3_600_000;
const MAX_POINT_AGE_MS = 7 * 24 * HOUR_MS;

/** Each user's unsent points, in chunks of one vehicle and one hour. A chunk is also one upload. */
export interface TrackBuffer {
  addPoint: (userId: string, vehicleId: string, point: NewTrackPoint) => Promise<void>;
  /** Oldest first. */
  listChunkKeys: (userId: string) => Promise<string[]>;
  loadChunk: (userId: string, key: string) => Promise<TrackBatch | undefined>;
  /** Removes the first pointCount points, and keeps those that were added during their upload. */
  removePoints: (userId: string, key: string, pointCount: number) => Promise<void>;
}

/** "2027-01-10T08", which sorts as time does. */
function formatHour(time: number): string {
  return new Date(time).toISOString().slice(0, 13);
}

export function createTrackBuffer(storage: KeyValueStorage, clock: Clock): TrackBuffer {
  const changeInOrder = createTaskQueue();
  const openChunks = (userId: string): Collection<TrackBatch> =>
    createCollection(storage, getWorkPrefix(userId, 'track'));

  return {
    listChunkKeys: async (userId) => (await openChunks(userId).listKeys()).sort(),
    loadChunk: (userId, key) => openChunks(userId).load(key),

    addPoint: (userId, vehicleId, point) =>
      changeInOrder(async () => {
        const chunks = openChunks(userId);
        const keys = await chunks.listKeys();
        let key = `${formatHour(Date.parse(point.ts))}/${vehicleId}`;
        let chunk = await chunks.load(key);
        // An unreadable chunk is not overwritten. Its hour goes on under a longer key.
        while (!chunk && keys.includes(key)) {
          key += '+';
          chunk = await chunks.load(key);
        }
        await chunks.save({ [key]: { vehicleId, points: [...(chunk?.points ?? []), point] } });
        const oldestHour = formatHour(clock.getTime() - MAX_POINT_AGE_MS);
        await chunks.remove(keys.filter((other) => other < oldestHour));
      }),

    removePoints: (userId, key, pointCount) =>
      changeInOrder(async () => {
        const chunks = openChunks(userId);
        const chunk = await chunks.load(key);
        if (!chunk) return;
        if (chunk.points.length <= pointCount) await chunks.remove([key]);
        else await chunks.save({ [key]: { ...chunk, points: chunk.points.slice(pointCount) } });
      }),
  };
}

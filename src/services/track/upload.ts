import { ApiError, isApiFailure } from '@/api/ApiError';
import { createApiClient } from '@/api/client';
import type { Device } from '@/device/types';

import { readStoredSession } from '../storedSession';
import type { TrackBuffer } from './buffer';

/** Reads the session from the storage, because the location task can run before it is restored. */
export async function uploadBufferedPoints(apiUrl: string, device: Device, buffer: TrackBuffer): Promise<void> {
  const session = await readStoredSession(device);
  if (!session) return;
  // This client ends no session: whatever fails here, the points stay and the user stays signed in.
  const api = createApiClient({ baseUrl: apiUrl, getToken: () => session.token });
  const userId = session.user.id;
  const refusedVehicleIds = new Set<string>();

  for (const key of await buffer.listChunkKeys(userId)) {
    const chunk = await buffer.loadChunk(userId, key);
    if (!chunk || refusedVehicleIds.has(chunk.vehicleId)) continue;
    try {
      const result: object = await api.post('/tracks', { body: chunk });
      // The phone drops the points on success, so a Wi-Fi portal's JSON must not pass for it.
      if (!('acceptedCount' in result)) throw new ApiError({ code: 'unreachable' });
    } catch (error) {
      if (!isApiFailure(error, 'forbidden', 'not_found')) throw error;
      // The assignment of this vehicle may still be in the outbox. Its points wait, and hold up no other's.
      refusedVehicleIds.add(chunk.vehicleId);
      continue;
    }
    await buffer.removePoints(userId, key, chunk.points.length);
  }
}

import { ApiError, getFailure, ignoreNotFound } from '@/api/ApiError';
import type { WrittenRecord } from '@/api/client';
import type { CaseWrite, Failure, OutboxItem } from '@/domain/outbox/item';
import { invalidateReads } from '@/store/reads';
import type { Case, Transition } from '@/types/api';

import type { CaseCache } from '../caseCache';
import type { UserContext } from '../userContext';
import type { ItemStore } from './itemStore';

const MAX_PHOTO_RETRY_COUNT = 3;

/** Why an item stays pending, to be sent again. Only an `error` can be the item's own. */
export interface Postponement {
  cause: 'offline' | 'throttling' | 'error';
  minDelayMs?: number;
}

/**
 * Returns the function that sends one item and stores its outcome. It resolves to undefined once the item is gone,
 * failed or in conflict. Sending an item twice is harmless.
 */
export function createSender(
  { api, device, clock, dispatch, trackRecorder }: UserContext,
  items: ItemStore,
  cache: CaseCache,
): (item: OutboxItem) => Promise<Postponement | undefined> {
  /** Rejects if the item stays pending. */
  async function sendItem(item: OutboxItem): Promise<void> {
    const { write } = item;
    let record: WrittenRecord;
    try {
      // The server checks the trip's track at Deliver, so the buffered points go first.
      if (isDelivery(write)) await trackRecorder.uploadPoints().catch(ignoreRefusedPoints);
      const file = write.type === 'createPhoto' ? await device.photoFiles.getUploadPart(write.body.id) : undefined;
      record = await api.sendItem(item, file);
    } catch (error) {
      return error instanceof ApiError ? handleApiError(item, error) : markItem(item, 'failed', getFailure(error));
    }

    // The cached case must show the write before the item stops showing it. If this fails, the item is replayed.
    if (record.id === item.caseId) await cache.storeCases([record as Case]);
    else await cache.fetchCase(item.caseId).catch(ignoreNotFound);
    // An acceptance checks no version, so the one in its response may include changes that the user has not seen.
    return completeItem(item, write.type === 'acceptCase' ? undefined : record.version);
  }

  async function handleApiError(item: OutboxItem, error: ApiError): Promise<void> {
    const { write } = item;
    const { failure, serverCopy } = error;
    // A 401 has ended the session, and the item waits for the user's next sign-in.
    if (error.isOffline || error.isThrottled || failure.code === 'unauthenticated') throw error;
    if (failure.code === 'internal_error') return handleServerError(item, error);
    if (serverCopy) return handleConflict(item, serverCopy, failure);
    if (write.type === 'createEarTag' && write.isRefusedByPhone) return completeItem(item);
    return markItem(item, 'failed', failure);
  }

  async function handleServerError(item: OutboxItem, error: ApiError): Promise<void> {
    const attempts = item.attempts + 1;
    if (item.write.type === 'createPhoto' && attempts > MAX_PHOTO_RETRY_COUNT) {
      return markItem({ ...item, attempts }, 'failed', { code: 'upload_failed' });
    }
    await items.runExclusively(() => items.updateItem(item.id, { attempts }));
    throw error;
  }

  async function handleConflict(item: OutboxItem, serverCopy: Case, failure: Failure): Promise<void> {
    await cache.storeCases([serverCopy]);
    const { write } = item;
    if (isDelivery(write) && (serverCopy.status === 'delivered' || serverCopy.status === 'disposed')) {
      // The collector and the operator both confirmed it. A queued receipt may follow if nothing else changed.
      return completeItem(item, serverCopy.version === write.body.version + 1 ? serverCopy.version : undefined);
    }
    return markItem(item, 'conflict', failure);
  }

  function markItem(item: OutboxItem, state: 'failed' | 'conflict', failure: Failure): Promise<void> {
    const lastError = { ...failure, at: clock.getTimestamp() };
    return items.runExclusively(() => items.updateItem(item.id, { state, attempts: item.attempts, lastError }));
  }

  function completeItem(item: OutboxItem, responseVersion?: number): Promise<void> {
    return items.runExclusively(async () => {
      if (responseVersion !== undefined) await items.passVersion(item, responseVersion);
      await items.removeItems([item]);
      dispatch(invalidateReads());
    });
  }

  return (item) => sendItem(item).then(() => undefined, toPostponement);
}

function toPostponement(error: unknown): Postponement {
  if (!(error instanceof ApiError)) return { cause: 'error' };
  if (error.isThrottled) return { cause: 'throttling', minDelayMs: error.retryAfterMs };
  return { cause: error.isOffline ? 'offline' : 'error' };
}

/** Points that the server could not take do not hold a delivery. They close its route gap when they arrive. */
function ignoreRefusedPoints(error: unknown): void {
  if (error instanceof ApiError && (error.isOffline || error.isThrottled)) throw error;
}

function isDelivery(write: CaseWrite): write is CaseWrite & { body: Transition & { toStatus: 'delivered' } } {
  return write.type === 'transitionCase' && write.body.toStatus === 'delivered';
}

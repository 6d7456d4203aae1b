import { ApiError, getFailure } from '@/api/ApiError';
import type { WrittenRecord } from '@/api/client';
import type { CaseWrite, Failure, OutboxItem } from '@/domain/outbox/item';
import type { Case, Transition } from '@/types/api';

import type { CaseCache } from '../caseCache';
import type { UserContext } from '../userContext';
import type { ItemStore } from './itemStore';

const MAX_PHOTO_RETRY_COUNT = 3;

/** `settled`: the item is gone, failed or in conflict. The other two leave it pending, to be sent again. */
export type SendOutcome = 'settled' | 'offline' | 'temporaryError';

/** Returns the function that sends one item and stores its outcome. Sending an item twice is harmless. */
export function createSender(
  { api, device, clock, trackRecorder }: UserContext,
  items: ItemStore,
  cache: CaseCache,
): (item: OutboxItem) => Promise<SendOutcome> {
  async function sendItem(item: OutboxItem): Promise<SendOutcome> {
    const { write } = item;
    let record: WrittenRecord;
    try {
      // The server checks the trip's track at Deliver, so the buffered points go first.
      if (isDelivery(write)) await trackRecorder.uploadPoints().catch(rethrowIfOffline);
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

  async function handleApiError(item: OutboxItem, error: ApiError): Promise<SendOutcome> {
    const { write } = item;
    // A 401 has ended the session, and the item waits for the user's next sign-in.
    if (error.isOffline || error.failure.code === 'unauthenticated') return 'offline';
    if (error.isTemporary) return countAttempt(item);
    if (error.serverCopy) return handleConflict(item, error.serverCopy, error.failure);
    if (write.type === 'createEarTag' && write.isRefusedByPhone) return completeItem(item);
    return markItem(item, 'failed', error.failure);
  }

  async function handleConflict(item: OutboxItem, serverCopy: Case, failure: Failure): Promise<SendOutcome> {
    await cache.storeCases([serverCopy]);
    const { write } = item;
    if (isDelivery(write) && (serverCopy.status === 'delivered' || serverCopy.status === 'disposed')) {
      // The collector and the operator both confirmed it. A queued receipt may follow if nothing else changed.
      return completeItem(item, serverCopy.version === write.body.version + 1 ? serverCopy.version : undefined);
    }
    return markItem(item, 'conflict', failure);
  }

  async function countAttempt(item: OutboxItem): Promise<SendOutcome> {
    const counted = { ...item, attempts: item.attempts + 1 };
    if (item.write.type === 'createPhoto' && counted.attempts > MAX_PHOTO_RETRY_COUNT) {
      return markItem(counted, 'failed', { code: 'upload_failed' });
    }
    await items.runExclusively(() => items.updateItem(item.id, { attempts: counted.attempts }));
    return 'temporaryError';
  }

  async function markItem(item: OutboxItem, state: 'failed' | 'conflict', failure: Failure): Promise<SendOutcome> {
    const lastError = { ...failure, at: clock.getTimestamp() };
    await items.runExclusively(() => items.updateItem(item.id, { state, attempts: item.attempts, lastError }));
    return 'settled';
  }

  async function completeItem(item: OutboxItem, responseVersion?: number): Promise<SendOutcome> {
    await items.runExclusively(async () => {
      if (responseVersion !== undefined) await items.passVersion(item, responseVersion);
      await items.removeItems([item]);
    });
    return 'settled';
  }

  return (item) =>
    sendItem(item).catch((error: unknown) =>
      error instanceof ApiError && error.isOffline ? 'offline' : 'temporaryError',
    );
}

/** Points that the server could not take do not hold a delivery. They close its route gap when they arrive. */
function rethrowIfOffline(error: unknown): void {
  if (error instanceof ApiError && error.isOffline) throw error;
}

function isDelivery(write: CaseWrite): write is CaseWrite & { body: Transition & { toStatus: 'delivered' } } {
  return write.type === 'transitionCase' && write.body.toStatus === 'delivered';
}

/** A case can leave the user's scope after the server has accepted a write to it. */
function ignoreNotFound(error: unknown): void {
  if (getFailure(error).code !== 'not_found') throw error;
}

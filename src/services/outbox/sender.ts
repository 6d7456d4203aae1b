import { ApiError, getFailure, ignoreNotFound, logError } from '@/api/ApiError';
import type { WrittenRecord } from '@/api/client';
import type { Failure } from '@/domain/failure';
import { selectSubjectItems } from '@/store/outbox';
import { invalidateReads } from '@/store/reads';
import type { Case } from '@/types/api';
import { reconcileWrite } from '@/writes/conflict';
import { getTargetId, getVersion, type OutboxItem, replaceVersion, UNSYNCED_VERSION } from '@/writes/item';
import { getKind } from '@/writes/kinds';
import { isMoveTo } from '@/writes/kinds/moves';
import { listWithdrawnItems } from '@/writes/ordering';

import type { CaseCache } from '../caseCache';
import type { UserContext } from '../userContext';
import type { ItemStore } from './itemStore';

const MAX_UPLOAD_RETRY_COUNT = 3;

/** Why an item stays pending, to be sent again. Only an `error` can be the item's own. */
export interface Postponement {
  cause: 'offline' | 'throttling' | 'error';
  minDelayMs?: number;
}

/**
 * Returns the function that sends one item and stores its outcome. It resolves to undefined once the item is gone,
 * failed, in conflict or rebased. Sending an item twice is harmless.
 */
export function createSender(
  { user, api, device, clock, dispatch, getState, trackRecorder }: UserContext,
  items: ItemStore,
  cache: CaseCache,
): (item: OutboxItem) => Promise<Postponement | undefined> {
  async function sendRequest({ id, subject, write }: OutboxItem): Promise<WrittenRecord> {
    const { route, getFileId } = getKind(write);
    // The server checks the trip's track at Deliver, so the buffered points go first.
    if (isMoveTo(write, 'delivered')) await trackRecorder.uploadPoints().catch(ignoreRefusedPoints);
    const file = getFileId && (await device.photoFiles.getUploadPart(getFileId(write)));
    const pathId = 'recordId' in write ? write.recordId : subject.id;
    return api.sendWrite({ route, pathId, body: write.body, idempotencyKey: id, file });
  }

  /** Rejects if the item stays pending as it is. */
  async function sendItem(item: OutboxItem): Promise<void> {
    let record: WrittenRecord;
    try {
      record = await sendRequest(item);
    } catch (error) {
      return error instanceof ApiError ? handleApiError(item, error) : failItem(item, getFailure(error));
    }
    // The cached case must show the write before the item stops showing it. If this fails, the item is replayed.
    if (record.id === item.subject.id) await cache.storeCases([record as Case]);
    else await cache.fetchCase(item.subject.id).catch(ignoreNotFound);
    return items.runExclusively(async () => {
      await items.saveItems(listSuccessors(item, record));
      await items.removeItems([item]);
      dispatch(invalidateReads());
    });
  }

  /**
   * Returns the later writes that were made on the same version as item, with the version that item has made of it.
   * Any other write has not seen all that this version holds, so it keeps its own and is reconciled after its 409.
   */
  function listSuccessors(item: OutboxItem, { id, version }: WrittenRecord): OutboxItem[] {
    const sentVersion = 'id' in item.write.body ? UNSYNCED_VERSION : getVersion(item.write);
    if (version === undefined || sentVersion === undefined || id !== getTargetId(item)) return [];
    return selectSubjectItems(getState(), item.subject.id)
      .filter((later) => later.id !== item.id && getTargetId(later) === id && getVersion(later.write) === sentVersion)
      .map((later) => ({ ...later, write: replaceVersion(later.write, version) }));
  }

  function handleApiError(item: OutboxItem, error: ApiError): Promise<void> {
    const { failure, serverCopy } = error;
    // A 401 has ended the session, and the item waits for the user's next sign-in.
    if (error.isOffline || error.isThrottled || failure.code === 'unauthenticated') throw error;
    if (failure.code === 'internal_error') return handleServerError(item, error);
    // The key is the item's own, so the server has stored the item as it was before resetVersions changed it.
    if (failure.code === 'idempotency_key_reused') return items.runExclusively(() => items.removeItems([item]));
    return serverCopy ? handleStaleWrite(item, serverCopy, failure) : failItem(item, failure);
  }

  async function handleServerError(item: OutboxItem, error: ApiError): Promise<void> {
    const attempts = item.attempts + 1;
    if (getKind(item.write).getFileId && attempts > MAX_UPLOAD_RETRY_COUNT) {
      return failItem({ ...item, attempts }, { code: 'upload_failed' });
    }
    await items.runExclusively(() => items.updateItem(item.id, { attempts, lastError: stampFailure(error.failure) }));
    throw error;
  }

  async function handleStaleWrite(item: OutboxItem, serverCopy: Case, failure: Failure): Promise<void> {
    await cache.storeCases([serverCopy]);
    const reconciliation = reconcileWrite(item.write, serverCopy, user);
    return items.runExclusively(() => {
      if (reconciliation.outcome === 'done') return items.removeItems([item]);
      // A write whose version would not change would be refused again, without end.
      if (reconciliation.outcome === 'resend' && getVersion(reconciliation.write) !== getVersion(item.write)) {
        return items.updateItem(item.id, { write: reconciliation.write, lastError: undefined });
      }
      return items.updateItem(item.id, { state: 'conflict', lastError: stampFailure(failure) });
    });
  }

  function failItem(item: OutboxItem, failure: Failure): Promise<void> {
    return items.runExclusively(async () => {
      if (getKind(item.write).whenRefused === 'dropped') return items.removeItems([item]);
      await items.updateItem(item.id, { state: 'failed', attempts: item.attempts, lastError: stampFailure(failure) });
      await items.removeItems(listWithdrawnItems(selectSubjectItems(getState(), item.subject.id)));
    });
  }

  function stampFailure(failure: Failure): OutboxItem['lastError'] {
    return { ...failure, at: clock.getTimestamp() };
  }

  return (item) => sendItem(item).then(() => undefined, toPostponement);
}

function toPostponement(error: unknown): Postponement {
  logError(error);
  if (!(error instanceof ApiError)) return { cause: 'error' };
  if (error.isThrottled) return { cause: 'throttling', minDelayMs: error.retryAfterMs };
  return { cause: error.isOffline ? 'offline' : 'error' };
}

/** Points that the server could not take do not hold a delivery. They close its route gap when they arrive. */
function ignoreRefusedPoints(error: unknown): void {
  if (error instanceof ApiError && (error.isOffline || error.isThrottled)) throw error;
  logError(error);
}

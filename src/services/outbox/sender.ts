import { ApiError, getFailure, logError, toProblemError } from '@/api/ApiError';
import type { WriteRequest } from '@/api/writeRequest';
import type { Failure } from '@/domain/failure';
import { selectSubjectItems } from '@/store/outbox';
import { invalidateReads } from '@/store/reads';
import type { Case, WriteResult, WrittenRecord } from '@/types/api';
import { reconcileWrite } from '@/writes/conflict';
import { getTargetId, getVersion, type OutboxItem, replaceVersion, UNSYNCED_VERSION } from '@/writes/item';
import { getKind } from '@/writes/kinds';
import { type FarmWrite, isFarmWrite, isFarmWriteUnaffected, rebaseFarmItem } from '@/writes/kinds/farms';
import { isMoveTo } from '@/writes/kinds/moves';
import { listWithdrawnItems } from '@/writes/ordering';

import type { CaseCache } from '../caseCache';
import type { FarmCache } from '../farmCache';
import type { UserContext } from '../userContext';
import type { ItemStore } from './itemStore';

const MAX_UPLOAD_RETRY_COUNT = 3;

/** The items of one request: one upload, or records of one subject of which none waits for another. */
export type Batch = [OutboxItem, ...OutboxItem[]];

/** Why items stay pending, to be sent again. Only an `error` can be an item's own. */
export interface Postponement {
  cause: 'offline' | 'throttling' | 'error';
  items: OutboxItem[];
  minDelayMs?: number;
}

interface AcceptedItem {
  item: OutboxItem;
  record: WrittenRecord;
}

/**
 * Returns the function that sends a batch and stores its outcomes. It resolves to undefined if each item is gone, failed,
 * in conflict or rebased, or was left for the next request. Sending an item twice is harmless.
 */
export function createSender(
  { user, api, device, clock, dispatch, getState, trackRecorder }: UserContext,
  items: ItemStore,
  cache: CaseCache,
  farmCache: FarmCache,
): (batch: Batch) => Promise<Postponement | undefined> {
  /** Rejects if the item stays pending as it is. */
  async function sendUpload(item: OutboxItem, fileId: string): Promise<undefined> {
    let record: WrittenRecord;
    try {
      record = await api.sendUpload(buildRequest(item), await device.photoFiles.getUploadPart(fileId));
    } catch (error) {
      await (error instanceof ApiError ? handleApiError(item, error) : failItem(item, getFailure(error)));
      return;
    }
    await cache.fetchDeltas([item.subject.id]);
    await completeItems([{ item, record }]);
  }

  /** Rejects if all items stay pending as they are. */
  async function sendRecords(batch: Batch): Promise<Postponement | undefined> {
    // The server checks the trip's track at Deliver, so the buffered points go first.
    if (batch.some(({ write }) => isMoveTo(write, 'delivered'))) {
      await trackRecorder.uploadPoints().catch(ignoreRefusedPoints);
    }
    const [{ subject }] = batch;
    const { results, caseDelta } = await api
      .sendWrites(batch.map(buildRequest), subject.type === 'case' ? await cache.getStamp(subject.id) : undefined)
      .catch((error: unknown) => handleBatchError(batch, error));
    if (caseDelta && !(await cache.storeDelta(caseDelta))) await cache.fetchDeltas([caseDelta.id]);
    if (subject.type === 'farm' && results.some(({ record }) => record)) await farmCache.fetchFarm(subject.id);

    const outcomes = batch.map((item, index): WriteResult & { item: OutboxItem } => ({ item, ...results[index] }));
    await completeItems(outcomes.flatMap(({ item, record }) => (record ? [{ item, record }] : [])));
    for (const { item, problem } of outcomes) {
      try {
        if (problem) await handleApiError(item, toProblemError(problem));
      } catch (error) {
        return toPostponement([item], error);
      }
    }
    return undefined;
  }

  /** The cached case must show the writes before their items stop showing them, so the caller stores it first. */
  function completeItems(acceptedItems: AcceptedItem[]): Promise<void> {
    return items.runExclusively(async () => {
      for (const { item, record } of acceptedItems) await items.saveItems(listSuccessors(item, record));
      await items.removeItems(acceptedItems.map(({ item }) => item));
      if (acceptedItems.length > 0) dispatch(invalidateReads());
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
      .filter((later) => getVersion(later.write) === sentVersion && later.id !== item.id && getTargetId(later) === id)
      .map((later) => ({ ...later, write: replaceVersion(later.write, version) }));
  }

  /** A refusal of the whole request is about none of its items, so each stays pending. */
  async function handleBatchError(batch: Batch, error: unknown): Promise<never> {
    if (error instanceof ApiError && !isTransient(error)) await countAttempt(batch, error.failure);
    throw error;
  }

  async function handleApiError(item: OutboxItem, error: ApiError): Promise<void> {
    const { failure, serverCopy } = error;
    if (isTransient(error)) throw error;
    if (failure.code === 'internal_error') return handleServerError(item, error);
    // The key is the item's own, so the server has stored the item as it was before resetVersions changed it.
    if (failure.code === 'idempotency_key_reused') return items.runExclusively(() => items.removeItems([item]));
    if (failure.code === 'stale_version' && isFarmWrite(item.write))
      return handleStaleFarmWrite(item, item.write, failure);
    return serverCopy ? handleStaleWrite(item, serverCopy, failure) : failItem(item, failure);
  }

  async function handleServerError(item: OutboxItem, error: ApiError): Promise<void> {
    if (getKind(item.write).getFileId && item.attempts >= MAX_UPLOAD_RETRY_COUNT) {
      return failItem({ ...item, attempts: item.attempts + 1 }, { code: 'upload_failed' });
    }
    await countAttempt([item], error.failure);
    throw error;
  }

  function countAttempt(batch: Batch, failure: Failure): Promise<void> {
    return items.runExclusively(async () => {
      for (const { id, attempts } of batch) {
        await items.updateItem(id, { attempts: attempts + 1, lastError: stampFailure(failure) });
      }
    });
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

  async function handleStaleFarmWrite(item: OutboxItem, write: FarmWrite, failure: Failure): Promise<void> {
    const serverFarm = await farmCache.fetchFarm(item.subject.id);
    const changes: Partial<OutboxItem> = isFarmWriteUnaffected(write, item.subject.id, serverFarm)
      ? { ...rebaseFarmItem(item, write, serverFarm), lastError: undefined }
      : { state: 'conflict', lastError: stampFailure(failure) };
    return items.runExclusively(() => items.updateItem(item.id, changes));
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

  return (batch) => {
    const [{ write }] = batch;
    const fileId = getKind(write).getFileId?.(write);
    const sending = fileId ? sendUpload(batch[0], fileId) : sendRecords(batch);
    return sending.catch((error: unknown) => toPostponement(batch, error));
  };
}

export function buildRequest({ id, subject, write }: OutboxItem): WriteRequest {
  const pathId = 'recordId' in write ? write.recordId : subject.id;
  return { route: getKind(write).route.replace('{id}', pathId), idempotencyKey: id, body: write.body };
}

/** Any request would meet such an error. After a 401 the items wait for the user's next sign-in. */
function isTransient(error: ApiError): boolean {
  return error.isOffline || error.isThrottled || error.failure.code === 'unauthenticated';
}

function toPostponement(items: OutboxItem[], error: unknown): Postponement {
  logError(error);
  if (!(error instanceof ApiError)) return { items, cause: 'error' };
  if (error.isThrottled) return { items, cause: 'throttling', minDelayMs: error.retryAfterMs };
  return { items, cause: error.isOffline ? 'offline' : 'error' };
}

/** Points that the server could not take do not hold a delivery. They close its route gap when they arrive. */
function ignoreRefusedPoints(error: unknown): void {
  if (error instanceof ApiError && (error.isOffline || error.isThrottled)) throw error;
  logError(error);
}

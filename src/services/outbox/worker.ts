import { MAX_BATCH_SIZE } from '@/api/writeRequest';
import { selectSchedule } from '@/store/outbox';
import type { OutboxItem } from '@/writes/item';
import { getKind } from '@/writes/kinds';

import { getBackoffDelayMs } from '../backoff';
import type { UserContext } from '../userContext';
import type { Batch, Postponement } from './sender';

interface Backoff {
  /** The failures since the last success. */
  failureCount: number;
  /** Undefined once the delay has passed. */
  delay?: { cause: Postponement['cause']; timer: ReturnType<typeof setTimeout> };
}

/** Limits the requests in flight. Its backoff follows a failure that any item would meet, and delays all its items. */
interface RequestPool extends Backoff {
  capacity: number;
  sendingSubjectIds: Set<string>;
}

/** Decides when each item is sent. */
export interface OutboxWorker {
  /** Ends the delays that have cause, or all delays, and sends the items that are ready. */
  skipBackoff: (cause?: Postponement['cause']) => void;
}

export function createOutboxWorker(
  { getState, signal }: Pick<UserContext, 'getState' | 'signal'>,
  sendBatch: (batch: Batch) => Promise<Postponement | undefined>,
): OutboxWorker {
  // Photos have a pool of their own, so that an ear tag never waits behind an upload.
  const uploadPool: RequestPool = { capacity: 1, sendingSubjectIds: new Set(), failureCount: 0 };
  const recordPool: RequestPool = { capacity: 4, sendingSubjectIds: new Set(), failureCount: 0 };
  const itemBackoffs = new Map<string, Backoff>();

  const getPool = ({ write }: OutboxItem): RequestPool => (getKind(write).getFileId ? uploadPool : recordPool);
  const countFailures = ([{ id }]: Batch): number => itemBackoffs.get(id)?.failureCount ?? 0;
  const listBackoffs = (): Backoff[] => [uploadPool, recordPool, ...itemBackoffs.values()];

  /** Returns each ready upload alone, and the first ready records of each subject together. */
  function listBatches(): Batch[] {
    const batches: Batch[] = [];
    const recordBatches = new Map<string, Batch>();
    for (const item of selectSchedule(getState()).readyItems) {
      if (itemBackoffs.get(item.id)?.delay) continue;
      const isRecord = getPool(item) === recordPool;
      const recordBatch = isRecord ? recordBatches.get(item.subject.id) : undefined;
      if (!recordBatch) {
        const batch: Batch = [item];
        batches.push(batch);
        if (isRecord) recordBatches.set(item.subject.id, batch);
      } else if (recordBatch.length < MAX_BATCH_SIZE) {
        recordBatch.push(item);
      }
    }
    return batches;
  }

  function canSend([firstItem]: Batch): boolean {
    const { capacity, delay, failureCount, sendingSubjectIds } = getPool(firstItem);
    // One request is enough to find out whether a failing pool works again.
    const hasCapacity = sendingSubjectIds.size < (failureCount > 0 ? 1 : capacity);
    return !delay && hasCapacity && !sendingSubjectIds.has(firstItem.subject.id);
  }

  function sendReadyItems(): void {
    if (signal.aborted) return;
    // The batches take turns, so that one whose request never gets through cannot hold its pool.
    for (const batch of listBatches().sort((first, second) => countFailures(first) - countFailures(second))) {
      if (canSend(batch)) void processBatch(batch);
    }
  }

  async function processBatch(batch: Batch): Promise<void> {
    const [firstItem] = batch;
    const pool = getPool(firstItem);
    pool.sendingSubjectIds.add(firstItem.subject.id);
    const postponement = await sendBatch(batch);
    pool.sendingSubjectIds.delete(firstItem.subject.id);
    if (signal.aborted) return;

    // The postponed items share one delay, so that they are sent together again.
    const postponedItems = postponement?.items ?? [];
    const failureCount = Math.max(0, ...postponedItems.map((item) => countFailures([item])));
    const itemBackoff: Backoff = { failureCount };
    batch.forEach(({ id }) => itemBackoffs.delete(id));
    postponedItems.forEach(({ id }) => itemBackoffs.set(id, itemBackoff));
    if (postponement) startDelay(itemBackoff, postponement);

    if (postponement && postponement.cause !== 'error') startDelay(pool, postponement);
    else pool.failureCount = 0;
    sendReadyItems();
  }

  function startDelay(backoff: Backoff, { cause, minDelayMs = 0 }: Postponement): void {
    // Requests that were in flight together fail together, and count once.
    if (backoff.delay) return;
    const delayMs = Math.max(minDelayMs, getBackoffDelayMs(++backoff.failureCount));
    const timer = setTimeout(() => {
      endDelay(backoff);
      sendReadyItems();
    }, delayMs);
    backoff.delay = { cause, timer };
  }

  signal.addEventListener('abort', () => listBackoffs().forEach(endDelay));

  return {
    skipBackoff(cause) {
      listBackoffs()
        .filter(({ delay }) => !cause || delay?.cause === cause)
        .forEach(endDelay);
      sendReadyItems();
    },
  };
}

function endDelay(backoff: Backoff): void {
  clearTimeout(backoff.delay?.timer);
  backoff.delay = undefined;
}

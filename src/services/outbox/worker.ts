import { selectSchedule } from '@/store/outbox';
import type { OutboxItem } from '@/writes/item';
import { getKind } from '@/writes/kinds';

import { getBackoffDelayMs } from '../backoff';
import type { UserContext } from '../userContext';
import type { Postponement } from './sender';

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
  sendItem: (item: OutboxItem) => Promise<Postponement | undefined>,
): OutboxWorker {
  // Photos have a pool of their own, so that an ear tag never waits behind an upload.
  const uploadPool: RequestPool = { capacity: 1, sendingSubjectIds: new Set(), failureCount: 0 };
  const recordPool: RequestPool = { capacity: 4, sendingSubjectIds: new Set(), failureCount: 0 };
  const itemBackoffs = new Map<string, Backoff>();

  const getPool = ({ write }: OutboxItem): RequestPool => (getKind(write).getFileId ? uploadPool : recordPool);
  const countFailures = ({ id }: OutboxItem): number => itemBackoffs.get(id)?.failureCount ?? 0;
  const listBackoffs = (): Backoff[] => [uploadPool, recordPool, ...itemBackoffs.values()];

  function canSend(item: OutboxItem): boolean {
    const { capacity, delay, failureCount, sendingSubjectIds } = getPool(item);
    const isDelayed = delay !== undefined || itemBackoffs.get(item.id)?.delay !== undefined;
    // One request is enough to find out whether a failing pool works again.
    const hasCapacity = sendingSubjectIds.size < (failureCount > 0 ? 1 : capacity);
    return !isDelayed && hasCapacity && !sendingSubjectIds.has(item.subject.id);
  }

  function sendReadyItems(): void {
    if (signal.aborted) return;
    // The items take turns, so that one whose request never gets through cannot hold its pool.
    const { readyItems } = selectSchedule(getState());
    for (const item of [...readyItems].sort((first, second) => countFailures(first) - countFailures(second))) {
      if (canSend(item)) void processItem(item);
    }
  }

  async function processItem(item: OutboxItem): Promise<void> {
    const pool = getPool(item);
    pool.sendingSubjectIds.add(item.subject.id);
    const postponement = await sendItem(item);
    pool.sendingSubjectIds.delete(item.subject.id);
    if (signal.aborted) return;

    if (postponement) {
      const itemBackoff = itemBackoffs.get(item.id) ?? { failureCount: 0 };
      itemBackoffs.set(item.id, itemBackoff);
      startDelay(itemBackoff, postponement);
    } else {
      itemBackoffs.delete(item.id);
    }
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

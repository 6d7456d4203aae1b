import type { OutboxItem } from '@/domain/outbox/item';
import { selectSchedule } from '@/store/outbox';

import { getBackoffDelayMs } from '../backoff';
import type { UserContext } from '../userContext';
import type { SendOutcome } from './sender';

/** Photos have a lane of their own, so that an ear tag never waits behind an upload. */
const LANE_CAPACITIES = { photos: 1, records: 4 };

interface Backoff {
  failureCount: number;
  outcome: SendOutcome;
  /** Undefined once the delay has passed. */
  timer?: ReturnType<typeof setTimeout>;
}

/** Decides when each item is sent. */
export interface OutboxWorker {
  sendReadyItems: () => void;
  /** Ends the delay of the items that last had outcome, or of all items. */
  skipBackoff: (outcome?: SendOutcome) => void;
}

export function createOutboxWorker(
  { getState, signal }: Pick<UserContext, 'getState' | 'signal'>,
  sendItem: (item: OutboxItem) => Promise<SendOutcome>,
): OutboxWorker {
  const sendingItems = new Set<OutboxItem>();
  const backoffs = new Map<string, Backoff>();

  function canSend(item: OutboxItem): boolean {
    const lane = getLane(item);
    const laneItems = [...sendingItems].filter((other) => getLane(other) === lane);
    return (
      backoffs.get(item.id)?.timer === undefined &&
      laneItems.length < LANE_CAPACITIES[lane] &&
      laneItems.every((other) => other.caseId !== item.caseId)
    );
  }

  function sendReadyItems(): void {
    if (signal.aborted) return;
    for (const item of selectSchedule(getState()).readyItems) {
      if (canSend(item)) void processItem(item);
    }
  }

  async function processItem(item: OutboxItem): Promise<void> {
    sendingItems.add(item);
    const outcome = await sendItem(item);
    sendingItems.delete(item);
    if (outcome === 'settled' || signal.aborted) backoffs.delete(item.id);
    else startBackoff(item.id, outcome);
    sendReadyItems();
  }

  function startBackoff(itemId: string, outcome: SendOutcome): void {
    const backoff: Backoff = { failureCount: (backoffs.get(itemId)?.failureCount ?? 0) + 1, outcome };
    backoff.timer = setTimeout(() => {
      endDelay(backoff);
      sendReadyItems();
    }, getBackoffDelayMs(backoff.failureCount));
    backoffs.set(itemId, backoff);
  }

  signal.addEventListener('abort', () => backoffs.forEach(endDelay));

  return {
    sendReadyItems,

    skipBackoff(outcome) {
      [...backoffs.values()].filter((backoff) => !outcome || backoff.outcome === outcome).forEach(endDelay);
      sendReadyItems();
    },
  };
}

function getLane(item: OutboxItem): keyof typeof LANE_CAPACITIES {
  return item.write.type === 'createPhoto' ? 'photos' : 'records';
}

function endDelay(backoff: Backoff): void {
  clearTimeout(backoff.timer);
  backoff.timer = undefined;
}

import { createStore } from '@/store';
import { itemsRemoved, itemsStored } from '@/store/outbox';
import type { OutboxItem } from '@/writes/item';

import { buildItem } from '../../../dev/testing/records';
import { buildAcceptance } from '../../../dev/testing/writes';
import type { Postponement } from './sender';
import { createOutboxWorker } from './worker';

const FIRST_DELAY_MS = 1_000;

type Delay = Omit<Postponement, 'items'>;

beforeEach(() => {
  jest.useFakeTimers();
  // Each delay is then its longest.
  jest.spyOn(Math, 'random').mockReturnValue(1);
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

/** Starts a worker on one item for each of caseCount cases, named case-0 and so on. */
async function startWorker(caseCount: number, getPostponement: (item: OutboxItem) => Delay | undefined) {
  const store = createStore();
  const caseIds = Array.from({ length: caseCount }, (_, index) => `case-${index}`);
  store.dispatch(
    itemsStored(caseIds.map((caseId) => buildItem(buildAcceptance(), { subject: { type: 'case', id: caseId } }))),
  );
  const attemptedCaseIds: string[] = [];
  const context = { getState: store.getState, signal: new AbortController().signal };
  const worker = createOutboxWorker(context, async ([item]) => {
    attemptedCaseIds.push(item.subject.id);
    const postponement = getPostponement(item);
    if (!postponement) store.dispatch(itemsRemoved([item.id]));
    return postponement && { ...postponement, items: [item] };
  });
  worker.skipBackoff();
  await jest.advanceTimersByTimeAsync(0);
  return { worker, attemptedCaseIds };
}

test('without a connection, one item of a full outbox is tried after each delay', async () => {
  const { attemptedCaseIds } = await startWorker(500, () => ({ cause: 'offline' }));
  const firstAttemptCount = attemptedCaseIds.length;

  await jest.advanceTimersByTimeAsync(FIRST_DELAY_MS + 2 * FIRST_DELAY_MS);

  expect([firstAttemptCount, attemptedCaseIds.length]).toEqual([4, 6]);
});

test('items whose requests never get through do not hold the others', async () => {
  const { attemptedCaseIds } = await startWorker(5, ({ subject }) =>
    subject.id === 'case-4' ? undefined : { cause: 'offline' },
  );

  await jest.advanceTimersByTimeAsync(FIRST_DELAY_MS);

  expect(attemptedCaseIds).toContain('case-4');
});

test('a server error delays only its own item', async () => {
  const { attemptedCaseIds } = await startWorker(20, () => ({ cause: 'error' }));

  expect(attemptedCaseIds).toHaveLength(20);
});

describe('after a 429 with Retry-After', () => {
  const throttling: Delay = { cause: 'throttling', minDelayMs: 30_000 };

  test.each([
    [29_999, 1],
    [30_000, 2],
  ])('%i ms later there have been %i attempts', async (elapsedMs, expected) => {
    const { attemptedCaseIds } = await startWorker(1, () => throttling);

    await jest.advanceTimersByTimeAsync(elapsedMs);

    expect(attemptedCaseIds).toHaveLength(expected);
  });

  test('a change of network does not end the delay', async () => {
    const { worker, attemptedCaseIds } = await startWorker(1, () => throttling);

    worker.skipBackoff('offline');

    expect(attemptedCaseIds).toHaveLength(1);
  });
});

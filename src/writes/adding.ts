import type { Case, User } from '@/types/api';

import { applyItems, applyWrite } from './applyItems';
import { type OutboxItem, resetItem } from './item';
import { getKind, type Write } from './kinds';
import { isMoveTo } from './kinds/moves';

/** Returns a case's items after a save: with added last, with a failed item corrected by it, or as they were. */
export function addItem(
  serverCopy: Case | undefined,
  items: OutboxItem[],
  added: OutboxItem,
  user: User,
): OutboxItem[] {
  const { write } = added;
  const unrefusedItems = items.filter(({ state }) => state !== 'failed');
  if (isRepeatedWrite(serverCopy, items, unrefusedItems, write, user)) return items;

  const correctedItems = correctFailedItem(items, write);
  if (!correctedItems) return [...items, added];
  // An edit that is queued behind the corrected item can undo the correction. The write then also goes last.
  const isUndone = 'version' in write.body && !isRepeatedWrite(serverCopy, correctedItems, correctedItems, write, user);
  return isUndone ? [...correctedItems, added] : correctedItems;
}

/**
 * Reports whether a case with items already has write, as after a second tap on Save. A write that merely no longer
 * fits the case is not a repeat: it is sent, so that the user hears of its outcome.
 */
function isRepeatedWrite(
  serverCopy: Case | undefined,
  items: readonly OutboxItem[],
  queuedItems: readonly OutboxItem[],
  write: Write,
  user: User,
): boolean {
  const record = applyItems(serverCopy, items, user);
  if (!record || applyWrite(record, write, user) !== record) return false;
  const queuedWrites = queuedItems.map((item) => item.write);
  return getKind(write).isRepeat?.(write, { record, queuedWrites, user }) ?? true;
}

function correctFailedItem(items: OutboxItem[], write: Write): OutboxItem[] | undefined {
  for (const item of items) {
    const correctedWrite = item.state === 'failed' && getKind(write).correct?.(write, item);
    if (correctedWrite) return requeueItem(items, item, correctedWrite);
  }
  return undefined;
}

/**
 * Returns a case's items with failedItem pending again. It keeps its position, so that the writes that it held follow
 * it. Only a Collect that lacked evidence moves, with its Deliver, behind the evidence that was added since.
 */
export function requeueItem(items: OutboxItem[], failedItem: OutboxItem, write = failedItem.write): OutboxItem[] {
  const requeued = resetItem(failedItem, write);
  if (failedItem.lastError?.code !== 'collect_requirements_missing') {
    return items.map((item) => (item === failedItem ? requeued : item));
  }
  const deliveries = items.filter((item) => isMoveTo(item.write, 'delivered'));
  return [...items.filter((item) => item !== failedItem && !deliveries.includes(item)), requeued, ...deliveries];
}

/** Returns the items of after that differ from those of before. One that is out of order gets a new sequence number. */
export function listChangedItems(
  before: readonly OutboxItem[],
  after: readonly OutboxItem[],
  lastSequence: number,
): OutboxItem[] {
  const changedItems: OutboxItem[] = [];
  let previousSequence = 0;
  let nextSequence = lastSequence + 1;
  after.forEach((item, index) => {
    const numbered = item.sequence > previousSequence ? item : { ...item, sequence: nextSequence++ };
    previousSequence = numbered.sequence;
    if (numbered !== before[index] && !before.includes(numbered)) changedItems.push(numbered);
  });
  return changedItems;
}

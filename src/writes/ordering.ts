import { createIncrementalReducer } from './incrementalReducer';
import { getTargetId, type OutboxItem } from './item';
import type { Order } from './kind';
import { getKind } from './kinds';
import { isCreationKey, orderKeys } from './kinds/order';

export interface Schedule {
  /** Pending items that depend on nothing unsent. */
  readyItems: OutboxItem[];
  /** The ids of pending items that cannot be sent until the user acts on a failed or conflicting one. */
  heldItemIds: Set<string>;
}

/** Every write needs its subject and the record that it changes to exist, and follows the earlier changes of that record. */
function getItemOrder({ subject, write }: OutboxItem): Required<Order> {
  const { provides = [], requires = [], follows = [] } = getKind(write).getOrder(write, subject.id);
  const createdKeys = 'id' in write.body ? [orderKeys.creationOf(write.body.id)] : [];
  const changedKeys = 'recordId' in write ? [orderKeys.changeOf(write.recordId)] : [];
  const neededIds = 'recordId' in write ? [subject.id, write.recordId] : [subject.id];
  return {
    provides: [orderKeys.itemOf(subject.id), ...createdKeys, ...changedKeys, ...provides],
    requires: [...neededIds.map(orderKeys.creationOf), ...changedKeys, ...requires],
    follows,
  };
}

/** The schedule of the items so far, with the keys that they provide. */
interface PartialSchedule extends Schedule {
  sendableKeys: Set<string>;
  blockedKeys: Set<string>;
}

function extendSchedule(schedule: PartialSchedule, items: readonly OutboxItem[]): PartialSchedule {
  const { readyItems, heldItemIds, sendableKeys, blockedKeys } = schedule;
  for (const item of items) {
    const { provides, requires, follows } = getItemOrder(item);
    const isHeld = item.state === 'pending' && requires.some((key) => blockedKeys.has(key));
    const isSendable = item.state === 'pending' && !isHeld;
    if (isHeld) heldItemIds.add(item.id);
    if (isSendable && ![...requires, ...follows].some((key) => sendableKeys.has(key))) readyItems.push(item);
    provides.forEach((key) => (isSendable ? sendableKeys : blockedKeys).add(key));
  }
  return schedule;
}

const reduceSchedule = createIncrementalReducer<OutboxItem, PartialSchedule>(
  () => ({ readyItems: [], heldItemIds: new Set(), sendableKeys: new Set(), blockedKeys: new Set() }),
  extendSchedule,
);

/** Orders items, which are given in the order of their sequence. */
export function scheduleItems(items: readonly OutboxItem[]): Schedule {
  // The next call changes the partial schedule in place, so the result is a copy.
  const { readyItems, heldItemIds } = reduceSchedule(items);
  return { readyItems: readyItems.slice(), heldItemIds: new Set(heldItemIds) };
}

/** Returns the items that can never succeed once removedItems are gone, because they need a record that those create. */
export function listDependentItems(items: readonly OutboxItem[], removedItems: readonly OutboxItem[]): OutboxItem[] {
  const removedIds = new Set(removedItems.map(({ id }) => id));
  const missingKeys = new Set<string>();
  const dependentItems: OutboxItem[] = [];
  for (const item of items) {
    const isRemoved = removedIds.has(item.id);
    if (!isRemoved && !getItemOrder(item).requires.some((key) => missingKeys.has(key))) continue;
    if (!isRemoved) dependentItems.push(item);
    getItemOrder(item)
      .provides.filter(isCreationKey)
      .forEach((key) => missingKeys.add(key));
  }
  return dependentItems;
}

/** Returns each refused record that the user has voided, with its voiding. Neither needs to reach the server. */
export function listWithdrawnItems(items: readonly OutboxItem[]): OutboxItem[] {
  const failedItems = items.filter(({ state }) => state === 'failed');
  if (failedItems.length === 0) return [];
  const voidedIds = new Set(items.filter(({ write }) => 'voidReason' in write.body).map(getTargetId));
  return failedItems
    .filter((failedItem) => voidedIds.has(getTargetId(failedItem)))
    .flatMap((failedItem) => {
      const dependentItems = listDependentItems(items, [failedItem]);
      const isVoided = dependentItems.length > 0 && dependentItems.every(({ write }) => 'voidReason' in write.body);
      return isVoided ? [failedItem, ...dependentItems] : [];
    });
}

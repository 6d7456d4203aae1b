import { getTargetId, isCaseLevelWrite, type OutboxItem } from './item';

export interface Schedule {
  /** Pending items that depend on nothing unsent. */
  readyItems: OutboxItem[];
  /** The ids of pending items that cannot be sent until the user acts on a failed or conflicting one. */
  heldItemIds: Set<string>;
}

/** Orders items, given oldest first. A case never waits for an unrelated one. */
export function scheduleItems(items: readonly OutboxItem[]): Schedule {
  const schedule: Schedule = { readyItems: [], heldItemIds: new Set() };
  const needsUser = (item: OutboxItem): boolean => item.state !== 'pending' || schedule.heldItemIds.has(item.id);
  const earlierItemsByCaseId = new Map<string, OutboxItem[]>();
  const pendingTagItems: OutboxItem[] = [];

  for (const item of items) {
    const earlierItems = earlierItemsByCaseId.get(item.caseId) ?? [];
    earlierItemsByCaseId.set(item.caseId, [...earlierItems, item]);
    if (item.state !== 'pending') continue;

    // A transition waits for everything before it. Evidence must reach the server even while a transition is stuck.
    const prerequisites = isCaseLevelWrite(item.write)
      ? [...earlierItems, ...(earlierItemsByCaseId.get(getOriginalCaseId(item)) ?? [])]
      : earlierItems.filter(
          (earlier) => refersTo(item, earlier) || (earlier.write.type === 'transitionCase' && !needsUser(earlier)),
        );
    if (prerequisites.some(needsUser)) {
      schedule.heldItemIds.add(item.id);
      continue;
    }
    if (prerequisites.length === 0 && !pendingTagItems.some((earlier) => competesForTag(item, earlier))) {
      schedule.readyItems.push(item);
    }
    if (item.write.type === 'createEarTag' || item.write.type === 'voidEarTag') pendingTagItems.push(item);
  }
  return schedule;
}

/** A tag number is unique across cases, so the writes that reserve or may release one keep their order across cases. */
function competesForTag({ write }: OutboxItem, { write: earlierWrite }: OutboxItem): boolean {
  if (write.type !== 'createEarTag') return false;
  return (
    earlierWrite.type === 'voidEarTag' ||
    (earlierWrite.type === write.type && earlierWrite.body.tagNo === write.body.tagNo)
  );
}

/** The server copies a follow-up's evidence from the original case, so all of that must arrive first. */
function getOriginalCaseId({ write }: OutboxItem): string {
  return (write.type === 'createCase' && write.body.originalCaseId) || '';
}

function refersTo(item: OutboxItem, earlier: OutboxItem): boolean {
  const earlierTargetId = getTargetId(earlier);
  return (
    earlier.write.type === 'createCase' ||
    earlierTargetId === getTargetId(item) ||
    ('photoId' in item.write.body && item.write.body.photoId === earlierTargetId) ||
    // The server refuses to void a photo until the edit that replaces it has arrived.
    (item.write.type === 'voidPhoto' && earlier.write.type === 'editDisinfection') ||
    // The voided tag may have the number that is being entered again.
    (item.write.type === 'createEarTag' && earlier.write.type === 'voidEarTag')
  );
}

/** Returns the later items that can never succeed once item is discarded, because they need the record it creates. */
export function listDependentItems(items: readonly OutboxItem[], item: OutboxItem): OutboxItem[] {
  if (!('id' in item.write.body) || item.write.type === 'createReceipt') return [];
  return items
    .filter((later) => later.caseId === item.caseId && later.sequence > item.sequence && refersTo(later, item))
    .flatMap((later) => (item.write.type === 'createCase' ? [later] : [later, ...listDependentItems(items, later)]));
}

import { type FieldName, type FieldValues, isSameField } from '@/format/fieldText';
import type { Case, User } from '@/types/api';

import { applyWrite } from './applyItems';
import { getTargetId, type OutboxItem, resetItem } from './item';
import { getKind, type Write } from './kinds';
import { lacksReason } from './kinds/moves';
import { listDependentItems } from './ordering';

/** What becomes of a stale write without the user: it is `done`, it is sent again as a new write, or it conflicts. */
export type Reconciliation = { outcome: 'done' | 'conflict' } | { outcome: 'resend'; write: Write };

export function reconcileWrite(write: Write, serverCopy: Case, user: User): Reconciliation {
  const { comparison } = getKind(write);
  if (comparison?.isDone?.(write, serverCopy, user)) return { outcome: 'done' };
  const rebased = comparison?.isUnaffected(write, serverCopy, user) && comparison.rebase(write, serverCopy, user);
  return rebased ? { outcome: 'resend', write: rebased } : { outcome: 'conflict' };
}

/** The items of a case after one choice on the Conflict screen. */
export interface Resolution {
  /** Items that are sent again, over the server copy that the screen showed. */
  rebasedItems: OutboxItem[];
  droppedItems: OutboxItem[];
}

/**
 * Returns the outcome of a choice for all items of a case. `server` keeps the writes that the other change does not
 * affect, and `mine` also the others that are still possible.
 */
export function planResolution(
  choice: 'server' | 'mine',
  serverCopy: Case,
  items: readonly OutboxItem[],
  user: User,
): Resolution {
  const { rebasedItems, droppedItems }: Resolution = { rebasedItems: [], droppedItems: [] };
  let record = serverCopy;
  const contestedItems = listContestedItems(items);
  for (const item of contestedItems) {
    const write = choice === 'mine' ? takeFinalValues(item, contestedItems) : item.write;
    const { comparison } = getKind(write);
    if (!comparison || comparison.isDone?.(write, record, user)) {
      rebasedItems.push(resetItem(item));
      continue;
    }
    const isKept = choice === 'mine' || (item.state !== 'conflict' && comparison.isUnaffected(write, record, user));
    const rebased = isKept && comparison.rebase(write, record, user);
    if (rebased) {
      rebasedItems.push(resetItem(item, rebased));
      record = applyWrite(record, rebased, user) ?? record;
    } else {
      droppedItems.push(item);
    }
  }
  const dependentItems = listDependentItems(items, droppedItems);
  return {
    rebasedItems: rebasedItems.filter(({ id }) => !dependentItems.some((dependent) => dependent.id === id)),
    droppedItems: items.filter((item) => droppedItems.includes(item) || dependentItems.includes(item)),
  };
}

/** The screen shows only the last value of a field that several edits set, so no edit may store an earlier one. */
function takeFinalValues(item: OutboxItem, items: readonly OutboxItem[]): Write {
  const isFieldwise = ({ write }: OutboxItem): boolean => getKind(write).comparison?.isFieldwise === true;
  if (!isFieldwise(item)) return item.write;
  const edits = items.filter((other) => isFieldwise(other) && getTargetId(other) === getTargetId(item));
  const finalValues: Record<string, unknown> = Object.assign({}, ...edits.map(({ write }) => write.body));
  const body = Object.fromEntries(Object.keys(item.write.body).map((field) => [field, finalValues[field]]));
  return { ...item.write, body } as Write;
}

/** Returns resolution with reason on each assignment that has become a reassignment. */
export function addReason(resolution: Resolution, reason: string): Resolution {
  const rebasedItems = resolution.rebasedItems.map((item) =>
    lacksReason(item.write) ? { ...item, write: { ...item.write, body: { ...item.write.body, reason } } } : item,
  );
  return { ...resolution, rebasedItems };
}

/** Returns the conflicting items, and the later ones with the same target. None of them can be in flight. */
function listContestedItems(items: readonly OutboxItem[]): OutboxItem[] {
  const contestedTargetIds = new Set<string>();
  return items.filter((item) => {
    if (item.state === 'conflict') contestedTargetIds.add(getTargetId(item));
    return contestedTargetIds.has(getTargetId(item)) && getKind(item.write).comparison !== undefined;
  });
}

/** The values of the case, or of one of its records, on the three sides of a conflict. */
export interface TargetComparison {
  /** The writes to the target, in order. */
  items: OutboxItem[];
  /** The fields that either side changed. */
  fields: FieldName[];
  /** What the user saw before the first write. Undefined for an item of format 1. */
  earlier?: FieldValues;
  theirs: FieldValues;
  /** Only the fields that the writes set. */
  mine: FieldValues;
}

export function compareTargets(serverCopy: Case, items: readonly OutboxItem[]): TargetComparison[] {
  const contestedItems = listContestedItems(items);
  return [...new Set(contestedItems.map(getTargetId))].map((targetId) =>
    compareTarget(
      serverCopy,
      contestedItems.filter((item) => getTargetId(item) === targetId),
    ),
  );
}

function compareTarget(serverCopy: Case, items: OutboxItem[]): TargetComparison {
  const allFields = new Set<FieldName>();
  const theirs: FieldValues = {};
  const mine: FieldValues = {};
  for (const { write } of items) {
    const { comparison } = getKind(write);
    comparison?.fields.forEach((field) => allFields.add(field));
    Object.assign(theirs, comparison?.getTargetValues(serverCopy, write));
    const writtenEntries = Object.entries(comparison?.getWrittenValues(write) ?? {});
    Object.assign(mine, Object.fromEntries(writtenEntries.filter(([, value]) => value !== undefined)));
  }
  const firstWrite = items[0]?.write;
  const earlier = firstWrite && 'seen' in firstWrite ? firstWrite.seen : undefined;
  const isChangedByThem = (field: FieldName): boolean =>
    earlier ? !isSameField(field, earlier, theirs) : theirs[field] !== undefined;
  // An edit of the load also sets empty groups. They matter only if the other side has some.
  const isSetByMe = (field: FieldName): boolean =>
    field in mine && (field !== 'groups' || !isSameField(field, mine, theirs));
  const fields = [...allFields].filter((field) => isSetByMe(field) || isChangedByThem(field));
  return { items, fields, earlier, theirs, mine };
}

import type { Case, User } from '@/types/api';

import { findEvent } from '../caseFacts';
import { applyItems, applyWrite } from './applyWrites';
import { correctFailedItem } from './correction';
import type { CaseWrite, OutboxItem } from './item';

/** Returns a case's items after a save: with added last, with a failed item corrected by it, or as they were. */
export function addItem(
  serverCopy: Case | undefined,
  items: OutboxItem[],
  added: OutboxItem,
  user: User,
): OutboxItem[] {
  const { caseId, write } = added;
  // Scanning a tag of the case again does not replace a refused one.
  if (write.type === 'createEarTag' && isRepeatedWrite(serverCopy, items, write, user)) return items;
  const corrected = correctFailedItem(items, caseId, write);
  const correctedItems = items.map((item) => (item.id === corrected?.id ? corrected : item));
  // An edit that is queued behind the corrected item can undo the correction. The write then also goes last.
  return isRepeatedWrite(serverCopy, correctedItems, write, user) ? correctedItems : [...correctedItems, added];
}

/**
 * Reports whether a case, with its unsent items, already has write, as after a second tap on Save.
 * A write that merely no longer fits the case is not a repeat: it is sent, so that the user hears of its outcome.
 */
function isRepeatedWrite(
  serverCopy: Case | undefined,
  items: readonly OutboxItem[],
  write: CaseWrite,
  user: User,
): boolean {
  const record = applyItems(serverCopy, items, user);
  if (!record || applyWrite(record, write, user) !== record) return false;
  const queuedWrites = items.map((item) => item.write);

  switch (write.type) {
    case 'transitionCase':
      return (
        findEvent(record, write.body.toStatus) !== undefined ||
        queuedWrites.some((queued) => queued.type === write.type && queued.body.toStatus === write.body.toStatus)
      );
    case 'createReceipt':
      return record.receipt !== undefined || queuedWrites.some((queued) => queued.type === write.type);
    case 'createInspection':
      return record.inspection?.by.id === user.id || queuedWrites.some((queued) => queued.type === write.type);
    case 'editInspection':
      return record.inspection?.id === write.recordId;
    case 'createEarTag':
      return (
        !write.isRefusedByPhone ||
        queuedWrites.some((queued) => queued.type === write.type && queued.body.tagNo === write.body.tagNo)
      );
    default:
      return true;
  }
}

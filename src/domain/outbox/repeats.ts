import type { Case, User } from '@/types/api';

import { findEvent } from '../caseFacts';
import { applyItems, applyWrite } from './applyWrites';
import type { CaseWrite, OutboxItem } from './item';

/**
 * Reports whether a case, with its unsent items, already has write, as after a second tap on Save.
 * A write that merely no longer fits the case is not a repeat: it is sent, so that the user hears of its outcome.
 */
export function isRepeatedWrite(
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

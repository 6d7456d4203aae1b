import { buildDraftKey, type Draft } from '@/domain/drafts';
import type { Case } from '@/types/api';

/**
 * Returns the id of the case that a load with the code of record is received on. Its collector can have printed that
 * code before the case was cancelled or reassigned, and have taken the animals on in a follow-up case.
 */
export function getReceivedCaseId(record: Case, serverCopies: Record<string, Case>): string {
  if (isReceivable(record)) return record.id;
  const followUp = record.followUpCases?.find(({ id }) => serverCopies[id]?.status !== 'disposed');
  return followUp?.id ?? record.id;
}

/** A follow-up case without a draft of its own takes over the one that was made for the code of its original. */
export function getReceiptDraftKey(
  caseId: string,
  serverCopies: Record<string, Case>,
  drafts: Record<string, Draft>,
): string {
  const ownKey = buildDraftKey('receipt', caseId);
  const originalId = serverCopies[caseId]?.originalCase?.id;
  if (ownKey in drafts || !originalId || isReceivable(serverCopies[originalId])) return ownKey;
  const originalKey = buildDraftKey('receipt', originalId);
  return originalKey in drafts ? originalKey : ownKey;
}

/** Reports whether the server knows that the load is on its way. Until then its receipt can only be a draft. */
export function isReceivable(record: Case | undefined): record is Case & { status: 'collected' | 'delivered' } {
  return record?.status === 'collected' || record?.status === 'delivered';
}

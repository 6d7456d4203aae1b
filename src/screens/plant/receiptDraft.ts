import type { Case } from '@/types/api';

const KEY_PREFIX = 'receipt:';

/** A follow-up case takes over the draft that was made for the code of its cancelled original. */
export function getReceiptDraftKey(caseId: string, record: Case | undefined): string {
  return KEY_PREFIX + (record?.originalCase?.id ?? caseId);
}

export function listDraftedCaseIds(draftKeys: string[]): string[] {
  return draftKeys.filter((key) => key.startsWith(KEY_PREFIX)).map((key) => key.slice(KEY_PREFIX.length));
}

/** Reports whether the server knows that the load is on its way. Until then its receipt can only be a draft. */
export function isReceivable(record: Case | undefined): record is Case & { status: 'collected' | 'delivered' } {
  return record?.status === 'collected' || record?.status === 'delivered';
}

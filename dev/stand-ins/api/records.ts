import { isOpen } from '@/domain/transitions';
import type { Case, Disinfection, EarTag, Inspection, Photo, User } from '@/types/api';
import { getTargetId } from '@/writes/item';
import type { Write } from '@/writes/kinds';

export type Evidence = Inspection | EarTag | Photo | Disinfection;

export function findEvidence(record: Case, evidenceId: string): Evidence | undefined {
  return [
    record.inspection,
    ...record.lateInspections,
    ...record.earTags,
    ...record.photos,
    ...record.disinfections,
  ].find((evidence) => evidence?.id === evidenceId);
}

export function mapEvidence(record: Case, change: <Entry extends Evidence>(evidence: Entry) => Entry): Case {
  return {
    ...record,
    inspection: record.inspection && change(record.inspection),
    lateInspections: record.lateInspections.map(change),
    earTags: record.earTags.map(change),
    photos: record.photos.map(change),
    disinfections: record.disinfections.map(change),
  };
}

export function wasEverAssigned(record: Case, user: User): boolean {
  return record.events.some((event) => event.collectorId === user.id);
}

/** Reports whether evidence that user adds now is history only. */
export function isLateEvidence(record: Case, user: User): boolean {
  return !isOpen(record.status) || (user.role === 'collector' && record.collectorId !== user.id);
}

export function getWriteTargetId(record: Case, write: Write): string {
  return getTargetId({ subject: { type: 'case', id: record.id }, write });
}

/** Reports whether write changes the case's own row, and so raises the case's version. */
export function isCaseLevelWrite(write: Write): boolean {
  return ['createCase', 'editCase', 'transitionCase', 'createReceipt'].includes(write.type);
}

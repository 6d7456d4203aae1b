import { isOpen } from '@/domain/transitions';
import type { Case, Disinfection, EarTag, Inspection, Photo, User } from '@/types/api';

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

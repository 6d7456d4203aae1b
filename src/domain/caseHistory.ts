import type { Case, CaseEvent, Revision } from '@/types/api';
import type { Position } from '@/types/position';

import { findEvent } from './caseFacts';

// What a case was at an earlier time. A storedCase has no unsent edit, which would lack its revision.

/** Returns the reporter's name as the call was logged. */
export function getFirstReporterName(storedCase: Case): string {
  const firstEdit = storedCase.revisions.find(({ previousValues }) => 'reporterName' in previousValues);
  return firstEdit ? String(firstEdit.previousValues.reporterName) : storedCase.reporterName;
}

/** Returns the pin before and after a revision, which holds only a coordinate that changed. */
export function getPinMove(storedCase: Case, revision: Revision): { from: Position; to: Position } {
  const undoRevision = (pin: Position, { recordType, previousValues: { lat, lng } }: Revision): Position =>
    recordType === 'case' ? { lat: Number(lat ?? pin.lat), lng: Number(lng ?? pin.lng) } : pin;
  const { revisions, lat, lng } = storedCase;
  const laterRevisions = revisions.slice(revisions.findIndex(({ id }) => id === revision.id) + 1);
  const to = laterRevisions.reduceRight(undoRevision, { lat, lng });
  return { from: undoRevision(to, revision), to };
}

/** Returns the plate of the vehicle that loaded the animals, or the present one before Collect. */
export function getCollectionPlate(record: Case): string | undefined {
  const collection = findEvent(record, 'collected');
  if (!collection) return record.vehiclePlate;
  const assignments = listAssignments(record);
  const assignment = assignments.findLast(({ at }) => Date.parse(at) <= Date.parse(collection.at)) ?? assignments[0];
  return collection.seenVehiclePlate ?? assignment?.vehiclePlate;
}

export function listAssignments(record: Case): CaseEvent[] {
  return record.events.filter(({ collectorId }) => collectorId !== undefined);
}

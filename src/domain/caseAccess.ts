import type { Case, Person, Photo, User } from '@/types/api';

import { findArrival, isValidRecord } from './caseFacts';
import { canTransition, isOpen, isWithCollector } from './transitions';

/** The action that moves a case forward. */
export type CaseStep = 'assign' | 'take' | 'arrive' | 'collect' | 'deliver' | 'receive';

export function getNextStep(user: User, record: Case): CaseStep | undefined {
  if (record.status === 'new' && user.role === 'dispatcher') return 'assign';
  if (record.status === 'new' && record.createdBy === user.id) return 'take';
  if (user.role === 'plant' && (record.status === 'collected' || record.status === 'delivered')) return 'receive';
  if (record.collectorId !== user.id) return undefined;
  if (record.status === 'assigned') return 'arrive';
  // A collector who took over on site has yet to arrive.
  if (record.status === 'on_site') return findArrival(record, user.id) ? 'collect' : 'arrive';
  if (record.status === 'collected') return 'deliver';
  return undefined;
}

export function canCreateCase(user: User): boolean {
  return user.role === 'dispatcher' || user.role === 'collector';
}

export function canReadFarms(user: User): boolean {
  return user.role !== 'plant';
}

export function canReadReports(user: User): boolean {
  return user.role === 'dispatcher' || user.role === 'supervisor';
}

export function canEditCase(user: User, record: Case): boolean {
  return isOpen(record.status) && (user.role === 'dispatcher' || record.createdBy === user.id);
}

export function canReassign(user: User, record: Case): boolean {
  return user.role === 'dispatcher' && isWithCollector(record.status);
}

export function canCancel(user: User, record: Case): boolean {
  return user.role === 'dispatcher' && canTransition(record.status, 'cancelled');
}

/** Reports whether user may add or correct the inspection, the ear tags and the site's photos. */
export function canRecordEvidence(user: User, record: Case): boolean {
  return isOpen(record.status) && record.collectorId === user.id && getNextStep(user, record) !== 'arrive';
}

/** Reports whether a user's records on a case are only history now, because it is closed or another collector's. */
export function hasLostCase(user: User, { status, collectorId }: Case): boolean {
  return !isOpen(status) || (user.role === 'collector' && collectorId !== undefined && collectorId !== user.id);
}

export function canRecordDisinfection(user: User, record: Case): boolean {
  return canRecordEvidence(user, record) || getNextStep(user, record) === 'receive';
}

/** Until the server has copied it, the evidence that a case shares with its visit is still that of the other case. */
export function canEditOwnRecord(user: User, record: Case, evidence: { caseId: string; by: Person }): boolean {
  return isOpen(record.status) && evidence.caseId === record.id && evidence.by.id === user.id;
}

export function canVoidPhoto(user: User, record: Case, photo: Photo): boolean {
  const isUsedByDisinfection = record.disinfections.some(({ photoId }) => photoId === photo.id);
  const canChange =
    canEditOwnRecord(user, record, photo) || (canRecordEvidence(user, record) && photo.kind !== 'receipt');
  return canChange && photo.caseId === record.id && isValidRecord(photo) && !isUsedByDisinfection;
}

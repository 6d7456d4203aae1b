import { canCancel, canCreateCase, canEditCase } from '@/domain/caseAccess';
import { listMissingRequirements } from '@/domain/collectRequirements';
import { getPosition, isArrivalReasonRequired, measureDistanceM } from '@/domain/distance';
import { canTransition, isWithCollector } from '@/domain/transitions';
import type { Case, Transition, User } from '@/types/api';
import type { Write } from '@/writes/kinds';

import { findEvidence, isLateEvidence, wasEverAssigned } from './records';
import { ProblemError } from './reply';

/** Throws the problem with which the server refuses write. record is undefined only for a new case. */
export function checkWrite(record: Case | undefined, write: Write, user: User): void {
  if (!record) return requireAccess(canCreateCase(user));
  requireAccess(user.role !== 'supervisor');
  // The version comes before the rules: a client whose case has changed needs the server copy.
  const target = 'recordId' in write ? findEvidence(record, write.recordId) : record;
  if ('version' in write.body && write.body.version !== target?.version) {
    throw new ProblemError('stale_version', { serverCopy: record });
  }

  switch (write.type) {
    case 'createCase':
      throw new ProblemError('id_already_used');
    case 'editCase':
      return requireAccess(canEditCase(user, record));
    case 'transitionCase':
      return checkTransition(record, write.body, user);
    case 'createReceipt':
      requireAccess(user.role === 'plant');
      if (!canTransition(record.status, 'disposed')) throw new ProblemError('invalid_transition');
      return;
    default:
      return checkEvidence(record, write, user);
  }
}

function checkEvidence(record: Case, write: Write, user: User): void {
  requireAccess(user.role === 'plant' || wasEverAssigned(record, user));
  if ('id' in write.body && findEvidence(record, write.body.id)) throw new ProblemError('id_already_used');
  if (write.type === 'createInspection' && record.inspection && !isLateEvidence(record, user)) {
    throw new ProblemError('inspection_exists');
  }
  if (write.type === 'createDisinfection' && !findEvidence(record, write.body.photoId)) {
    throw new ProblemError('invalid_field', { field: 'photoId' });
  }
}

function checkTransition(record: Case, transition: Transition, user: User): void {
  const { toStatus, reason } = transition;
  if (user.role === 'dispatcher' && toStatus === record.status && isWithCollector(toStatus)) {
    return requireReason(reason);
  }
  if (toStatus === 'disposed' || !canTransition(record.status, toStatus)) {
    throw new ProblemError('invalid_transition', { field: 'toStatus' });
  }
  if (toStatus === 'assigned') return requireAccess(user.role === 'dispatcher' || record.createdBy === user.id);
  if (toStatus === 'cancelled') {
    requireAccess(canCancel(user, record));
    return requireReason(reason);
  }

  requireAccess(record.collectorId === user.id || (toStatus === 'delivered' && user.role === 'plant'));
  const position = getPosition(transition);
  if (toStatus === 'on_site' && isArrivalReasonRequired(position && measureDistanceM(position, record))) {
    requireReason(reason);
  }
  const missingRequirements = toStatus === 'collected' ? listMissingRequirements(record) : [];
  if (missingRequirements.length > 0) throw new ProblemError('collect_requirements_missing', { missingRequirements });
}

function requireAccess(isAllowed: boolean): void {
  if (!isAllowed) throw new ProblemError('forbidden');
}

function requireReason(reason: string | undefined): void {
  if (!reason) throw new ProblemError('reason_required', { field: 'reason' });
}

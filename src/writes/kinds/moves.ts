import type { Fix } from '@/device/types';
import { canCancel, canReassign, getNextStep } from '@/domain/caseAccess';
import { findArrival, findEvent } from '@/domain/caseFacts';
import { getPosition, measureDistanceM } from '@/domain/distance';
import { canTransition, isWithCollector } from '@/domain/transitions';
import type { FieldValues } from '@/format/fieldText';
import { i18n } from '@/i18n';
import type { Acceptance, Case, CaseEvent, CaseStatus, Transition, User } from '@/types/api';

import type { OutboxItem } from '../item';
import type { RepeatContext, WriteKinds } from '../kind';
import type { Write } from '.';
import { CASE_FIELDS, getCaseValues, PROGRESS_FIELDS } from './caseFields';
import { orderAsEvidence, orderAsStep, orderKeys } from './order';
import { areFieldsUnchanged, toPerson } from './records';

type AssignmentNames = Pick<Case, 'collectorName' | 'vehiclePlate' | 'plantName'>;
export type Move = { type: 'transitionCase'; body: Transition; names?: AssignmentNames; seen?: FieldValues };
export type MoveWrite = Move | { type: 'acceptCase'; body: Acceptance };

/** An assignment includes a reassignment, which has the case's own status as toStatus. */
type MoveType = 'assign' | 'cancel' | 'arrive' | 'collect' | 'deliver';

const moveTypesByStatus: Partial<Record<CaseStatus, MoveType>> = {
  on_site: 'arrive',
  collected: 'collect',
  delivered: 'deliver',
  cancelled: 'cancel',
};

function getMoveType({ toStatus, collectorId }: Transition): MoveType {
  return (collectorId === undefined && moveTypesByStatus[toStatus]) || 'assign';
}

/** A field move records what happened on the road. The others are the office's decisions. */
function isFieldMove(body: Transition): boolean {
  return !['assign', 'cancel'].includes(getMoveType(body));
}

export function isMoveTo(write: Write, toStatus: 'on_site' | 'collected' | 'delivered'): write is Move {
  return write.type === 'transitionCase' && write.body.toStatus === toStatus && isFieldMove(write.body);
}

/** Returns the part of a fix that a move carries. The server raises an anomaly for a mocked one. */
export function toMovePosition(fix: Fix | undefined): Pick<Transition, 'lat' | 'lng' | 'isMocked'> {
  return { lat: fix?.lat, lng: fix?.lng, isMocked: fix?.isMocked };
}

/** seenCase is the case as the user saw it. A field move is checked against its pin and vehicle. */
export function buildMoveWrite(seenCase: Case, fields: Omit<Transition, 'version'>, names?: AssignmentNames): Move {
  const body = { ...fields, version: seenCase.version };
  const seenFields = isFieldMove(body) && { seenPin: getPosition(seenCase), seenVehicleId: seenCase.vehicleId };
  return { type: 'transitionCase', body: { ...seenFields, ...body }, names, seen: getCaseValues(seenCase) };
}

export const moveKinds: WriteKinds<MoveWrite> = {
  transitionCase: {
    route: 'POST /cases/{id}/transition',
    getOrder: (_, caseId) => orderAsStep(caseId, { provides: [orderKeys.moveOf(caseId)] }),
    icon: 'arrow-right-bold-outline',
    formatLabel: ({ body }) => i18n.t(`sync.move.${getMoveType(body)}`),
    apply: applyMove,
    isRepeat: isRepeatedMove,
    whenRefused: 'hidden',
    fixScreen: 'CaseDetail',
    correct: correctMove,
    comparison: {
      fields: [...CASE_FIELDS, 'reason'],
      getTargetValues: (record) => ({ ...getCaseValues(record), reason: record.cancelReason }),
      getWrittenValues({ body, names }) {
        const { toStatus, collectorId, vehicleId, reason } = body;
        return collectorId === undefined ? { toStatus, reason } : { collectorId, vehicleId, reason, ...names };
      },
      isDone: isMoveDone,
      isUnaffected({ body, seen }, record) {
        if (isFieldMove(body)) return seen !== undefined;
        const decisiveFields = getMoveType(body) === 'cancel' ? CASE_FIELDS : PROGRESS_FIELDS;
        return areFieldsUnchanged(decisiveFields, seen, getCaseValues(record));
      },
      rebase: rebaseMove,
    },
  },
  acceptCase: {
    route: 'POST /cases/{id}/acceptance',
    getOrder: (_, caseId) => orderAsEvidence(caseId),
    icon: 'check',
    formatLabel: () => i18n.t('sync.write.acceptCase'),
    apply: (record, { body }, user) =>
      record.acceptedAt || record.collectorId !== user.id ? record : { ...record, acceptedAt: body.at },
    whenRefused: 'shown',
  },
};

function canMakeMove(body: Transition, record: Case, user: User): boolean {
  const moveType = getMoveType(body);
  const step = getNextStep(user, record);
  switch (moveType) {
    case 'assign': {
      const keepsLoadWithCollector = record.status !== 'collected' || body.collectorId === record.collectorId;
      return step === 'assign' || step === 'take' || (canReassign(user, record) && keepsLoadWithCollector);
    }
    case 'cancel':
      return canCancel(user, record);
    case 'deliver':
      return canTransition(record.status, 'delivered') && (step === 'deliver' || step === 'receive');
    default:
      return step === moveType;
  }
}

function isMoveDone({ body }: Move, record: Case, user: User): boolean {
  const isOwnLoad = user.role === 'plant' || record.collectorId === user.id;
  switch (getMoveType(body)) {
    case 'assign':
      return (
        record.status !== 'cancelled' &&
        record.collectorId === body.collectorId &&
        (record.vehicleId === body.vehicleId || user.role === 'collector')
      );
    case 'cancel':
      return record.cancelReason !== undefined && record.cancelReason === body.reason;
    case 'arrive':
      return findArrival(record, user.id) !== undefined;
    case 'collect':
      return findEvent(record, 'collected')?.by.id === user.id;
    case 'deliver':
      return isOwnLoad && findEvent(record, 'delivered') !== undefined;
  }
}

function isRepeatedMove(write: Move, { record, queuedWrites, user }: RepeatContext): boolean {
  const isSameMove = (queued: Write): boolean =>
    queued.type === write.type &&
    (['toStatus', 'collectorId', 'vehicleId'] as const).every((field) => queued.body[field] === write.body[field]);
  return isMoveDone(write, record, user) || queuedWrites.some(isSameMove);
}

/** The move keeps its time, its position, and the pin and vehicle that its user saw. */
function rebaseMove(write: Move, record: Case, user: User): Move | undefined {
  if (!canMakeMove(write.body, record, user)) return undefined;
  const isReassignment = getMoveType(write.body) === 'assign' && isWithCollector(record.status);
  const toStatus = isReassignment ? record.status : write.body.toStatus;
  return { ...write, body: { ...write.body, toStatus, version: record.version }, seen: getCaseValues(record) };
}

/** Reports whether write has become a reassignment, which needs a reason that its user was never asked for. */
export function lacksReason(write: Write): write is Move {
  const isAssignment = write.type === 'transitionCase' && getMoveType(write.body) === 'assign';
  return isAssignment && write.seen?.toStatus !== 'new' && write.body.reason === undefined;
}

/** A refused field move took place all the same, so it keeps its time and position. Only the refused choice is new. */
function correctMove(write: Move, { write: failedWrite }: OutboxItem): Move | undefined {
  if (failedWrite.type !== write.type || getMoveType(failedWrite.body) !== getMoveType(write.body)) return undefined;
  const { version, reason, plantId } = write.body;
  const isNewArrival = getMoveType(write.body) === 'arrive' && reason === undefined;
  if (!isFieldMove(write.body) || isNewArrival) return write;
  return { ...write, body: { ...failedWrite.body, version, reason, plantId } };
}

function applyMove(record: Case, write: Move, user: User): Case {
  const { body, names } = write;
  const { collectorId = record.collectorId, vehicleId = record.vehicleId, plantId = record.plantId } = body;
  const isStaleAssignment =
    getMoveType(body) === 'assign' && record.status !== 'new' && body.toStatus !== record.status;
  if (!canMakeMove(body, record, user) || isStaleAssignment || isMoveDone(write, record, user)) return record;

  const seenVehiclePlate = body.seenVehicleId && write.seen?.vehiclePlate;
  const event = { ...buildEvent(record, body, user), ...names, collectorId: body.collectorId, seenVehiclePlate };
  const earlierAcceptance = collectorId === record.collectorId ? record.acceptedAt : undefined;
  return {
    ...record,
    ...names,
    collectorId,
    vehicleId,
    plantId,
    status: body.toStatus,
    acceptedAt: earlierAcceptance ?? (collectorId === user.id ? body.at : undefined),
    cancelReason: body.toStatus === 'cancelled' ? body.reason : undefined,
    events: [...record.events, event],
  };
}

export function buildEvent(record: Case, transition: Omit<Transition, 'version'>, user: User): CaseEvent {
  const { toStatus, at, reason, seenPin = record } = transition;
  const position = getPosition(transition);
  const distanceM = toStatus === 'on_site' && position ? measureDistanceM(position, seenPin) : undefined;
  const by = toPerson(user);
  return {
    id: `${toStatus}@${at}`,
    fromStatus: record.status,
    toStatus,
    by,
    at,
    reason,
    ...position,
    isMocked: transition.isMocked || undefined,
    distanceM,
  };
}

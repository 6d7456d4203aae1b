import { hasLostCase } from '@/domain/caseAccess';
import { findArrival, findEvent } from '@/domain/caseFacts';
import { getPosition, isArrivalReasonRequired, measureDistanceM } from '@/domain/distance';
import { i18n } from '@/i18n';
import type { Case, Inspection, Transition, User } from '@/types/api';

import { applyWrite } from './applyItems';
import type { OutboxItem } from './item';
import type { Write } from './kinds';
import { buildMoveWrite, isMoveTo, type Move } from './kinds/moves';

// A follow-up case takes animals to the plant that were loaded on a case that was then cancelled or reassigned.

export function findQueuedMove(
  items: readonly OutboxItem[],
  toStatus: 'on_site' | 'collected' | 'delivered',
): Move | undefined {
  return items.map(({ write }) => write).find((write) => isMoveTo(write, toStatus));
}

function findOwnInspection({ inspection, lateInspections }: Case, user: User): Inspection | undefined {
  return [inspection, ...lateInspections].find((candidate) => candidate?.by.id === user.id);
}

/** Reports whether the collector may have the animals of a case that was taken from them. */
export function canFollowUp(original: Case, items: readonly OutboxItem[], user: User): boolean {
  const hasFollowUp = original.followUpCases?.some(({ createdBy }) => createdBy === user.id) ?? false;
  const isOwnCollection = findEvent(original, 'collected')?.by.id === user.id;
  const hasInspected = findOwnInspection(original, user) !== undefined;
  const hasLoaded = findQueuedMove(items, 'collected') !== undefined;
  return hasLostCase(user, original) && !isOwnCollection && (hasLoaded || (hasInspected && !hasFollowUp));
}

export interface FollowUp {
  id: string;
  /** The server's copy of the case that was cancelled or reassigned. */
  original: Case;
  /** The collector's unsent items on it. */
  items: readonly OutboxItem[];
  user: User;
  /** The vehicle that the collector drives, for when nothing on the original says which they used. */
  ownVehicle?: { id: string; plate: string };
}

/**
 * Returns the writes that take a new walk-in case as far as the collector had taken the original, at the same times,
 * and the items of the original that they replace.
 */
export function planFollowUp(followUp: FollowUp): { writes: Write[]; replacedItems: OutboxItem[] } {
  const { original, items, user } = followUp;
  const replacedItems = items.filter(({ write }) => write.type === 'transitionCase' || write.type === 'editCase');
  const arrival = getArrival(followUp);
  const { id: vehicleId, plate: vehiclePlate } = getVehicle(followUp);
  const laterMoves = (['collected', 'delivered'] as const).flatMap((status) => findQueuedMove(items, status) ?? []);

  const creation = buildCreation(followUp, arrival);
  const writes: Write[] = [creation];
  let record = applyWrite(undefined, creation, user) ?? original;
  const assignment = { toStatus: 'assigned', at: arrival.at, collectorId: user.id, vehicleId } as const;
  for (const { body, names } of [
    { body: assignment, names: { collectorName: user.name, vehiclePlate } },
    { body: arrival, names: undefined },
    ...laterMoves,
  ]) {
    const move = buildMoveWrite(record, body, names);
    writes.push(move);
    record = applyWrite(record, move, user) ?? record;
  }
  return { writes, replacedItems };
}

function buildCreation({ id, original, items, user }: FollowUp, arrival: Omit<Transition, 'version'>): Write {
  const edits = items.map(({ write }) => write).filter(({ type }) => type === 'editCase');
  const report = edits.reduce((record, edit) => applyWrite(record, edit, user) ?? record, original);
  const { regionId, reporterName, reporterPhone, sourceCallPhone, sourceCallAt, village, township } = report;
  const { origin, species, reportedHead, estimatedWeightKg, isEpidemicSuspected } = report;
  const { lat, lng } = arrival.seenPin ?? report;
  const call = { regionId, lat, lng, reporterName, reporterPhone, sourceCallPhone, sourceCallAt };
  const animals = { origin, species, reportedHead, estimatedWeightKg, isEpidemicSuspected };
  return {
    type: 'createCase',
    body: { id, originalCaseId: original.id, createdAt: arrival.at, ...call, ...animals },
    names: { village, township },
  };
}

/** Returns the collector's arrival on the original, whether the server has it or not. */
function getArrival({ original, items, user }: FollowUp): Omit<Transition, 'version'> {
  const queued = findQueuedMove(items, 'on_site')?.body;
  const collection = findQueuedMove(items, 'collected')?.body;
  const arrival = queued ?? findArrival(original, user.id);
  const source = arrival ?? findOwnInspection(original, user) ?? collection;
  const position = getPosition(source);
  const seenPin = (queued ?? collection)?.seenPin ?? { lat: original.lat, lng: original.lng };
  const isDistant = isArrivalReasonRequired(position && measureDistanceM(position, seenPin));
  const reason = arrival?.reason ?? (isDistant ? i18n.t('conflict.originalArrival') : undefined);
  const at = source?.at ?? original.createdAt;
  return { toStatus: 'on_site', at, reason, seenPin, isMocked: queued?.isMocked, ...position };
}

/** Returns the vehicle that the collector's phone recorded the track for. */
function getVehicle({ original, items, user, ownVehicle }: FollowUp): { id?: string; plate?: string } {
  const seen = (findQueuedMove(items, 'collected') ?? findQueuedMove(items, 'on_site'))?.seen;
  if (typeof seen?.vehicleId === 'string') return { id: seen.vehicleId, plate: seen.vehiclePlate };
  const assignment = original.events.findLast(({ collectorId }) => collectorId === user.id);
  if (assignment?.vehicleId) return { id: assignment.vehicleId, plate: assignment.vehiclePlate };
  return ownVehicle ?? { id: original.vehicleId, plate: original.vehiclePlate };
}

import type { Case, Transition, User } from '@/types/api';

import { findEvent } from '../caseFacts';
import { getPosition } from '../distance';
import { isOpen } from '../transitions';
import { applyWrite } from './applyWrites';
import { type CaseWrite, type OutboxItem, UNSYNCED_VERSION } from './item';

export function isWithAnotherCollector({ collectorId }: Case, user: User): boolean {
  return user.role === 'collector' && collectorId !== undefined && collectorId !== user.id;
}

/** Reports whether a conflicting write would still make sense, and be allowed, on the server's copy. */
export function canApplyOver(serverCopy: Case, write: CaseWrite, user: User): boolean {
  const hasLostCase = write.type === 'transitionCase' && isWithAnotherCollector(serverCopy, user);
  return isOpen(serverCopy.status) && !hasLostCase && applyWrite(serverCopy, write, user) !== serverCopy;
}

/** Returns the case or record of the server's copy that write changes. */
export function findServerRecord(serverCopy: Case, write: CaseWrite): { version: number } | undefined {
  if (!('recordId' in write)) return serverCopy;
  const { inspection, lateInspections, earTags, photos, disinfections } = serverCopy;
  return [inspection, ...lateInspections, ...earTags, ...photos, ...disinfections].find(
    (record) => record?.id === write.recordId,
  );
}

export function findQueuedTransition(
  items: readonly OutboxItem[],
  toStatus: Transition['toStatus'],
): Transition | undefined {
  return items.flatMap(({ write }) =>
    write.type === 'transitionCase' && write.body.toStatus === toStatus ? [write.body] : [],
  )[0];
}

export interface FollowUp {
  id: string;
  /** The cancelled case. */
  original: Case;
  /** The collector's unsent items on it, which include Collect. */
  items: readonly OutboxItem[];
  user: User;
  vehicle: { id?: string; plate?: string };
}

/** Returns the writes that take a new walk-in case as far as the collector had taken the original, at the same times. */
export function buildFollowUpWrites({ id, original, items, user, vehicle }: FollowUp): CaseWrite[] {
  const { regionId, lat, lng, reporterName, reporterPhone, sourceCallPhone, sourceCallAt } = original;
  const { species, reportedHead, estimatedWeightKg, isEpidemicSuspected, village, township } = original;
  const call = { regionId, lat, lng, reporterName, reporterPhone, sourceCallPhone, sourceCallAt };
  const animals = { species, reportedHead, estimatedWeightKg, isEpidemicSuspected };
  const arrival = findQueuedTransition(items, 'on_site') ?? findEvent(original, 'on_site');
  const at = arrival?.at ?? original.createdAt;
  const version = UNSYNCED_VERSION;
  const laterTransitions = (['collected', 'delivered'] as const).flatMap(
    (status) => findQueuedTransition(items, status) ?? [],
  );

  return [
    {
      type: 'createCase',
      body: { id, originalCaseId: original.id, createdAt: at, ...call, ...animals },
      names: { village, township },
    },
    {
      type: 'transitionCase',
      body: { version, toStatus: 'assigned', at, collectorId: user.id, vehicleId: vehicle.id },
      names: { collectorName: user.name, vehiclePlate: vehicle.plate },
    },
    {
      type: 'transitionCase',
      body: { version, toStatus: 'on_site', at, reason: arrival?.reason, ...getPosition(arrival) },
    },
    ...laterTransitions.map((body): CaseWrite => ({ type: 'transitionCase', body: { ...body, version } })),
  ];
}

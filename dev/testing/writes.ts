import { randomInt, randomUUID } from 'node:crypto';

import type { CaseEdit, CaseStatus, InspectionEdit, NewCase, NewInspection, PhotoKind, Transition } from '@/types/api';
import type { Write, WriteOf } from '@/writes/kinds';

import { TOWNSHIP, VILLAGE } from '../stand-ins/api/organisation';

// Valid writes for a case of one pig, for the stand-in and for the seeded server alike.

export const PIN = { lat: 30.0126, lng: 115.6893 };
const PHONE = '13871932057';

const getTimestamp = (): string => new Date().toISOString();

export function createTagNo(): string {
  return `1421182${randomInt(10_000_000, 100_000_000)}`;
}

export function buildCaseCreation(id: string, fields: Partial<NewCase> = {}): WriteOf<'createCase'> {
  const call = {
    reporterPhone: PHONE,
    sourceCallPhone: PHONE,
    sourceCallAt: getTimestamp(),
    createdAt: getTimestamp(),
  };
  const animals = { species: 'pig', reportedHead: 1, estimatedWeightKg: 90 } as const;
  return {
    type: 'createCase',
    body: { id, regionId: VILLAGE.id, ...PIN, reporterName: 'Wang Jianguo', ...call, ...animals, ...fields },
    names: { village: VILLAGE, township: TOWNSHIP },
  };
}

export function buildCaseEdit(version: number, fields: Omit<CaseEdit, 'version'>): WriteOf<'editCase'> {
  return { type: 'editCase', body: { version, ...fields } };
}

export function buildTransition(
  version: number,
  toStatus: CaseStatus,
  fields: Partial<Transition> = {},
): WriteOf<'transitionCase'> {
  return { type: 'transitionCase', body: { version, toStatus, at: getTimestamp(), ...fields } };
}

export function buildAssignment(version: number, collectorId = 'collector'): WriteOf<'transitionCase'> {
  return buildTransition(version, 'assigned', { collectorId, vehicleId: `vehicle-${collectorId}` });
}

export function buildArrival(version: number): WriteOf<'transitionCase'> {
  return buildTransition(version, 'on_site', PIN);
}

export function buildCancellation(version: number): WriteOf<'transitionCase'> {
  return buildTransition(version, 'cancelled', { reason: 'Reported twice' });
}

export function buildAcceptance(): WriteOf<'acceptCase'> {
  return { type: 'acceptCase', body: { at: getTimestamp() } };
}

export function buildInspection(caseId: string, fields: Partial<NewInspection> = {}): WriteOf<'createInspection'> {
  const call = { sourceCallPhone: PHONE, sourceCallAt: getTimestamp() };
  const animals = { species: 'pig', head: 1, weightKg: 500, cause: 'disease' } as const;
  return {
    type: 'createInspection',
    body: { id: randomUUID(), caseId, at: getTimestamp(), ...call, ...animals, ...fields },
  };
}

export function buildInspectionEdit(recordId: string, body: InspectionEdit): WriteOf<'editInspection'> {
  return { type: 'editInspection', recordId, body };
}

export function buildEarTag(caseId: string, tagNo = createTagNo()): WriteOf<'createEarTag'> {
  return { type: 'createEarTag', body: { id: randomUUID(), caseId, tagNo, method: 'scan', scannedAt: getTimestamp() } };
}

export function buildTagRefusal(caseId: string, tagNo = createTagNo()): WriteOf<'logRefusedTag'> {
  return { type: 'logRefusedTag', body: { id: randomUUID(), caseId, tagNo, scannedAt: getTimestamp() } };
}

export function buildTagVoiding(recordId: string, version: number): WriteOf<'voidEarTag'> {
  return { type: 'voidEarTag', recordId, body: { version, voidReason: 'Typo' } };
}

export function buildPhoto(caseId: string, kind: PhotoKind): WriteOf<'createPhoto'> {
  return { type: 'createPhoto', body: { id: randomUUID(), caseId, kind, takenAt: getTimestamp(), ...PIN } };
}

export function buildDisinfection(caseId: string, photoId: string): WriteOf<'createDisinfection'> {
  const work = { place: 'site', method: 'spray', agent: 'Glutaraldehyde 2%', areaM2: 60 } as const;
  return { type: 'createDisinfection', body: { id: randomUUID(), caseId, photoId, at: getTimestamp(), ...work } };
}

export function buildReceipt(caseId: string, version: number): WriteOf<'createReceipt'> {
  const load = { receivedHead: 1, receivedWeightKg: 500, tagNos: [], disposedAt: getTimestamp() };
  return { type: 'createReceipt', body: { id: randomUUID(), caseId, version, disposalMethod: 'rendering', ...load } };
}

/** Returns all that Collect requires. */
export function buildEvidence(caseId: string, tagNo = createTagNo()): Write[] {
  const disinfectionPhoto = buildPhoto(caseId, 'disinfection');
  return [
    buildInspection(caseId),
    buildPhoto(caseId, 'carcass'),
    buildPhoto(caseId, 'site'),
    buildEarTag(caseId, tagNo),
    disinfectionPhoto,
    buildDisinfection(caseId, disinfectionPhoto.body.id),
  ];
}

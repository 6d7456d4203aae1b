import type { Case, CaseEvent, CaseStatus, EarTag, Person, Photo, Species } from '@/types/api';

import { countBusinessDaysAgo } from './businessTime';

export const SPECIES = ['pig', 'cattle', 'sheep', 'poultry', 'other'] as const satisfies Species[];

export interface Load {
  species: Species;
  head: number;
  weightKg: number;
}

/** Returns the inspected animals, or the reported ones before the inspection. */
export function getLoad(record: Case): Load {
  return (
    record.inspection ?? { species: record.species, head: record.reportedHead, weightKg: record.estimatedWeightKg }
  );
}

/** Returns the call as the inspection recorded it, or as it was reported before the inspection. */
export function getSourceCall(record: Case): Pick<Case, 'sourceCallPhone' | 'sourceCallAt'> {
  return record.inspection ?? record;
}

/** Returns the animals as the plant counted and weighed them, once it has. */
export function getLatestLoad(record: Case): Load {
  const { receipt } = record;
  const load = getLoad(record);
  return receipt ? { species: load.species, head: receipt.receivedHead, weightKg: receipt.receivedWeightKg } : load;
}

export function isDisposedToday({ receipt }: Case, now: number): boolean {
  return receipt !== undefined && countBusinessDaysAgo(receipt.disposedAt, now) <= 0;
}

export function isEpidemicSuspected(record: Pick<Case, 'isEpidemicSuspected' | 'inspection'>): boolean {
  return record.isEpidemicSuspected === true || record.inspection?.isEpidemicSuspected === true;
}

export function sumLoads(cases: readonly Case[]): Omit<Load, 'species'> {
  const loads = cases.map(getLoad);
  return {
    head: loads.reduce((sum, load) => sum + load.head, 0),
    weightKg: loads.reduce((sum, load) => sum + load.weightKg, 0),
  };
}

/** Reports whether a record is part of the case's evidence, and not only of its history. */
export function isValidRecord(record: { voidReason?: string; isLate?: boolean }): boolean {
  return record.voidReason === undefined && !record.isLate;
}

export function listValidTags(record: Case): EarTag[] {
  return record.earTags.filter(isValidRecord);
}

export function listValidTagNos(record: Case): string[] {
  return listValidTags(record).map(({ tagNo }) => tagNo);
}

export function listValidPhotos(record: Case): Photo[] {
  return record.photos.filter(isValidRecord);
}

/** Returns the event that moved the case into status. */
export function findEvent(record: Case, status: CaseStatus): CaseEvent | undefined {
  return record.events.find((event) => event.toStatus === status);
}

/** A reassignment on site is an event to the same status too, and names the new collector. */
export function listArrivals(record: Case): CaseEvent[] {
  return record.events.filter((event) => event.toStatus === 'on_site' && event.collectorId === undefined);
}

export function findArrival(record: Case, collectorId: string | undefined): CaseEvent | undefined {
  return listArrivals(record).find(({ by }) => by.id === collectorId);
}

export function compareNewestFirst(first: Case, second: Case): number {
  return Date.parse(second.createdAt) - Date.parse(first.createdAt) || (second.id < first.id ? -1 : 1);
}

/** Returns the latest event or edit. */
export function findLastChange({ events, revisions }: Case): { by: Person; at: string } | undefined {
  return [...events, ...revisions].sort((first, second) => Date.parse(second.at) - Date.parse(first.at))[0];
}

import type { Case, CollectRequirement, User, VisitCase } from '@/types/api';

import { getNextStep } from './caseAccess';
import { getLoad, isValidRecord, listValidPhotos } from './caseFacts';
import { listMissingRequirements } from './collectRequirements';

// A case has one species. Another species at the same site gets a case of its own, which shares what is about the site.

export type SiteEvidence = Pick<Case, 'photos' | 'disinfections'>;

const SHARED_REQUIREMENTS: CollectRequirement[] = ['site_photo', 'site_disinfection'];

export function getVisitId({ id, visitCaseId }: Case): string {
  return visitCaseId ?? id;
}

/** Reports whether user has arrived on the case, and has not delivered it. */
export function canAddSpecies(user: User, record: Case): boolean {
  const step = getNextStep(user, record);
  return step === 'collect' || step === 'deliver';
}

/** Returns what record must have before another species can share it. */
export function listMissingSiteEvidence(record: Case): CollectRequirement[] {
  return listMissingRequirements(record).filter((requirement) => SHARED_REQUIREMENTS.includes(requirement));
}

/** Returns the records that the server copies to another species' case. */
export function getSiteEvidence(record: Case): SiteEvidence {
  const disinfections = record.disinfections.filter((entry) => entry.place === 'site' && isValidRecord(entry));
  const photoIds = disinfections.map(({ photoId }) => photoId);
  return {
    disinfections,
    photos: listValidPhotos(record).filter(({ id, kind }) => kind === 'site' || photoIds.includes(id)),
  };
}

/** Returns the other cases of the visit of record. knownCases has the unsent ones, and the newer state of the others. */
export function listVisitCases(record: Case, knownCases: readonly Case[]): VisitCase[] {
  const knownLinks = knownCases
    .filter((other) => other.id !== record.id && getVisitId(other) === getVisitId(record))
    .map((other) => ({ id: other.id, caseNo: other.caseNo, status: other.status, species: getLoad(other).species }));
  return [...new Map([...(record.visitCases ?? []), ...knownLinks].map((link) => [link.id, link])).values()];
}

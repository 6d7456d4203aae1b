import type { Case, CollectRequirement, PhotoKind } from '@/types/api';

import { getLoad, isValidRecord, listValidPhotos, listValidTags } from './caseFacts';

/** Returns how many tags Collect needs, or undefined for a species whose tags are optional. */
export function getRequiredTagCount(record: Case): number | undefined {
  const { species, head } = getLoad(record);
  return species === 'pig' || species === 'cattle' ? head : undefined;
}

export function countPhotos(record: Case, kind: PhotoKind): number {
  return listValidPhotos(record).filter((photo) => photo.kind === kind).length;
}

export function listMissingRequirements(record: Case): CollectRequirement[] {
  const requiredTagCount = getRequiredTagCount(record);
  const missing: CollectRequirement[] = [];
  if (!record.inspection) missing.push('inspection');
  if (countPhotos(record, 'carcass') === 0) missing.push('carcass_photo');
  if (countPhotos(record, 'site') === 0) missing.push('site_photo');
  if (requiredTagCount !== undefined && listValidTags(record).length !== requiredTagCount) missing.push('ear_tags');
  if (!record.disinfections.some((disinfection) => disinfection.place === 'site' && isValidRecord(disinfection))) {
    missing.push('site_disinfection');
  }
  return missing;
}

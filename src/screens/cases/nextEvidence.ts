import { listMissingRequirements } from '@/domain/collectRequirements';
import type { Case } from '@/types/api';

/** Returns the screen for the work that follows the inspection, so that the collector need not go back for it. */
export function getNextEvidenceScreen(record: Case | undefined): 'EarTags' | 'Disinfection' | undefined {
  const missing = record?.status === 'on_site' ? listMissingRequirements(record) : [];
  if (missing.includes('ear_tags')) return 'EarTags';
  return missing.includes('site_disinfection') ? 'Disinfection' : undefined;
}

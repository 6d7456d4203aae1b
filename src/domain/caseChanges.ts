import type { Case, Revision, User } from '@/types/api';

export type CaseChange =
  | { type: 'cancellation' | 'reassignment' | 'vehicle' }
  | { type: 'followUp'; caseNo: string }
  | { type: 'pin' | 'report'; revisions: Revision[] };

/** Returns what people other than user changed between two server copies of a case, the most important first. */
export function listCaseChanges(earlier: Case, current: Case, user: User): CaseChange[] {
  const hasEventByOthers = current.events.slice(earlier.events.length).some(({ by }) => by.id !== user.id);
  if (hasEventByOthers && current.status === 'cancelled') return [{ type: 'cancellation' }];
  if (hasEventByOthers && earlier.collectorId && current.collectorId !== earlier.collectorId) {
    return [{ type: 'reassignment' }];
  }

  const changes: CaseChange[] = (current.followUpCases ?? [])
    // A copy from before this field has only the first follow-up.
    .slice(earlier.followUpCases?.length ?? (earlier.followUpCase ? 1 : 0))
    .filter(({ createdBy }) => createdBy !== user.id)
    .map(({ caseNo }) => ({ type: 'followUp', caseNo }));
  if (hasEventByOthers && earlier.vehicleId && current.vehicleId !== earlier.vehicleId)
    changes.push({ type: 'vehicle' });
  const revisions = current.revisions
    .slice(earlier.revisions.length)
    .filter(({ recordType, by }) => recordType === 'case' && by.id !== user.id);
  if (revisions.length === 0) return changes;
  const hasPinMoved = current.lat !== earlier.lat || current.lng !== earlier.lng;
  return hasPinMoved ? [{ type: 'pin', revisions }, ...changes] : [...changes, { type: 'report', revisions }];
}

import { type CaseChange, listCaseChanges } from '@/domain/caseChanges';
import { listRevisionChanges } from '@/format/historyText';
import { joinDetails } from '@/format/listText';
import { i18n } from '@/i18n';
import { selectSubjectItems } from '@/store/outbox';
import type { Case } from '@/types/api';

import { type Announcer, createAnnouncer } from './announcer';
import type { UserContext } from './userContext';

/** Tells a user what someone else has changed on a case that they are working on. */
export interface CaseChangeAlerts extends Pick<Announcer, 'addListener'> {
  /** Compares two successive states of the cached server copies. */
  announceChanges: (before: Record<string, Case>, after: Record<string, Case>) => void;
}

export function createCaseChangeAlerts({ user, device, clock, getState }: UserContext): CaseChangeAlerts {
  // A collector who is driving can miss a toast, and must still learn that the trip has changed.
  const { announceCase, addListener } = createAnnouncer(device, { isUrgent: user.role === 'collector' });

  function isOfConcern({ type }: CaseChange, earlier: Case): boolean {
    if (type === 'followUp') return user.role === 'dispatcher' || earlier.collectorId === user.id;
    const hasUnsentWork = selectSubjectItems(getState(), earlier.id).length > 0;
    return earlier.collectorId === user.id || (user.role === 'plant' && hasUnsentWork);
  }

  function formatDetail(change: CaseChange, record: Case): string | undefined {
    switch (change.type) {
      case 'cancellation':
        return record.cancelReason;
      case 'reassignment':
        return record.collectorName;
      case 'vehicle':
        return record.vehiclePlate;
      case 'pin':
      case 'report':
        return joinDetails(
          ...change.revisions.flatMap((revision) => listRevisionChanges(revision, record, clock.getTime())),
        );
      case 'followUp':
        return change.caseNo;
    }
  }

  return {
    addListener,

    announceChanges(before, after) {
      for (const record of Object.values(after)) {
        const earlier = before[record.id];
        if (!earlier || earlier === record) continue;
        const changes = listCaseChanges(earlier, record, user).filter((change) => isOfConcern(change, earlier));
        const [mainChange] = changes;
        if (!mainChange) continue;
        const details = joinDetails(...changes.map((change) => formatDetail(change, record)));
        announceCase(record, i18n.t(`caseChanges.${mainChange.type}`), details);
      }
    },
  };
}

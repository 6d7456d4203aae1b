import { isWithCollector } from '@/domain/transitions';
import { i18n } from '@/i18n';
import { type AnnouncedAssignment, assignmentsStored, selectAssignments } from '@/store/assignments';
import { selectServerCopies } from '@/store/cases';
import type { Case } from '@/types/api';

import { type Announcer, createAnnouncer } from './announcer';
import { runInBackground } from './background';
import type { UserContext } from './userContext';

/** Tells a collector of each new assignment once, however often its case is fetched. */
export interface Assignments extends Pick<Announcer, 'addListener'> {
  load: () => Promise<void>;
  /** Compares the cached cases with the assignments announced so far. */
  announceNewAssignments: () => void;
  markRead: (caseId: string) => void;
}

export function createAssignments({ user, device, dispatch, getState, openCache }: UserContext): Assignments {
  const stored = openCache<AnnouncedAssignment[]>('assignments');
  const { announceCase, addListener } = createAnnouncer(device);

  function storeAssignments(announced: AnnouncedAssignment[]): void {
    dispatch(assignmentsStored(announced));
    runInBackground(stored.save({ announced }));
  }

  function isAwaitingAcceptance(record: Case): boolean {
    return record.collectorId === user.id && !record.acceptedAt && isWithCollector(record.status);
  }

  return {
    async load() {
      dispatch(assignmentsStored((await stored.load('announced')) ?? []));
    },

    announceNewAssignments() {
      const earlier = selectAssignments(getState());
      const current = Object.values(selectServerCopies(getState()))
        .filter(isAwaitingAcceptance)
        .map((record) => {
          const eventId = record.events.findLast((event) => event.collectorId === user.id)?.id ?? '';
          const announced = earlier.find((entry) => entry.eventId === eventId);
          return { record, isNew: !announced, entry: announced ?? { caseId: record.id, eventId, isRead: false } };
        });
      const added = current.filter(({ isNew }) => isNew);
      if (added.length > 0 || current.length !== earlier.length) storeAssignments(current.map(({ entry }) => entry));
      added.forEach(({ record }) => announceCase(record, i18n.t('caseList.newAssignment')));
    },

    markRead(caseId) {
      const announced = selectAssignments(getState());
      storeAssignments(announced.map((entry) => (entry.caseId === caseId ? { ...entry, isRead: true } : entry)));
    },

    addListener,
  };
}

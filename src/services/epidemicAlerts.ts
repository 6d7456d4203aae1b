import { canReadReports } from '@/domain/caseAccess';
import { isEpidemicSuspected } from '@/domain/caseFacts';
import { isOpen } from '@/domain/transitions';
import { i18n } from '@/i18n';
import { selectServerCopies } from '@/store/cases';
import type { Case } from '@/types/api';

import { type Announcer, createAnnouncer } from './announcer';
import { runInBackground } from './background';
import type { UserContext } from './userContext';

const MAX_REMEMBERED_CASE_COUNT = 200;

/** Tells a dispatcher or a supervisor, once, of each open case on which someone else suspects an epidemic. */
export interface EpidemicAlerts extends Pick<Announcer, 'addListener'> {
  load: () => Promise<void>;
  announceNewSuspicions: () => void;
}

export function createEpidemicAlerts({ user, device, getState, openCache }: UserContext): EpidemicAlerts {
  const stored = openCache<string[]>('epidemics');
  const { announceCase, addListener } = createAnnouncer(device);
  let announcedIds: string[] = [];

  function isNewSuspicion(record: Case): boolean {
    const isOwnReport = record.isEpidemicSuspected && record.createdBy === user.id;
    return isEpidemicSuspected(record) && isOpen(record.status) && !isOwnReport && !announcedIds.includes(record.id);
  }

  return {
    addListener,

    async load() {
      announcedIds = (await stored.load('announced')) ?? [];
    },

    announceNewSuspicions() {
      const cases = canReadReports(user) ? Object.values(selectServerCopies(getState())).filter(isNewSuspicion) : [];
      if (cases.length === 0) return;
      announcedIds = [...announcedIds, ...cases.map(({ id }) => id)];
      runInBackground(stored.save({ announced: announcedIds.slice(-MAX_REMEMBERED_CASE_COUNT) }));
      cases.forEach((record) => announceCase(record, i18n.t('epidemic.title')));
    },
  };
}

import type { Device } from '@/device/types';
import { formatCaseSummary } from '@/format/caseText';
import type { Case } from '@/types/api';

import { runInBackground } from './background';

export interface Announcer {
  /** Tells the listeners while the app is in the foreground, and shows a local notification otherwise. */
  announceCase: (record: Case, title: string) => void;
  /** Returns the function that unsubscribes listener. */
  addListener: (listener: (record: Case) => void) => () => void;
}

export function createAnnouncer({ system, notifications }: Device): Announcer {
  const listeners = new Set<(record: Case) => void>();
  return {
    announceCase(record, title) {
      if (system.isInForeground()) listeners.forEach((listener) => listener(record));
      else runInBackground(notifications.show({ caseId: record.id, title, body: formatCaseSummary(record) }));
    },

    addListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

import type { Device } from '@/device/types';
import { formatCaseSummary } from '@/format/caseText';
import type { Case } from '@/types/api';

import { runInBackground } from './background';

/** message names the case, and what is new about it. */
type AlertListener = (record: Case, title: string, message: string) => void;

export interface Announcer {
  /** Tells the listeners while the app is in the foreground, and shows a local notification otherwise. */
  announceCase: (record: Case, title: string, detail?: string) => void;
  /** Returns the function that unsubscribes listener. */
  addListener: (listener: AlertListener) => () => void;
}

export function createAnnouncer({ system, notifications }: Device): Announcer {
  const listeners = new Set<AlertListener>();
  return {
    announceCase(record, title, detail) {
      const message = [formatCaseSummary(record), detail].filter(Boolean).join('\n');
      if (system.isInForeground()) listeners.forEach((listener) => listener(record, title, message));
      else runInBackground(notifications.show({ caseId: record.id, title, body: message }));
    },

    addListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

import type { Device } from '@/device/types';
import { formatCaseSummary } from '@/format/caseText';
import type { Case } from '@/types/api';

import { runInBackground } from './background';

/** message names the case, and what is new about it. */
type AlertListener = (record: Case, title: string, message: string) => void;

export interface Announcer {
  announceCase: (record: Case, title: string, detail?: string) => void;
  /** listener also gets the alerts from before there was one. Returns the function that unsubscribes it. */
  addListener: (listener: AlertListener) => () => void;
}

/**
 * An alert goes to the listeners in the foreground, and to a local notification in the background.
 * With isUrgent it always goes to both.
 */
export function createAnnouncer({ system, notifications }: Device, { isUrgent = false } = {}): Announcer {
  const listeners = new Set<AlertListener>();
  /** The first sync can finish before the screens are mounted. */
  const pendingAlerts: Parameters<AlertListener>[] = [];

  function flushAlerts(): void {
    if (listeners.size === 0) return;
    for (const alert of pendingAlerts.splice(0)) listeners.forEach((listener) => listener(...alert));
  }

  return {
    announceCase(record, title, detail) {
      const message = [formatCaseSummary(record), detail].filter(Boolean).join('\n');
      const isInForeground = system.isInForeground();
      if (isUrgent || isInForeground) pendingAlerts.push([record, title, message]);
      if (isUrgent || !isInForeground) runInBackground(notifications.show({ caseId: record.id, title, body: message }));
      flushAlerts();
    },

    addListener(listener) {
      listeners.add(listener);
      flushAlerts();
      return () => listeners.delete(listener);
    },
  };
}

import type { IconName } from './Icon';

/** More would cover most of a small phone. */
const MAX_VISIBLE_ALERT_COUNT = 2;

export interface Toast {
  title: string;
  message?: string;
  icon?: IconName;
  /** Names what the alert is about, for dismissAlerts. */
  subjectId?: string;
  action?: { label: string; onPress: () => void };
}

export interface QueuedToast extends Toast {
  id: number;
}

export type ToastEvent =
  | { type: 'show'; toast: QueuedToast }
  | { type: 'dismiss'; id: number }
  | { type: 'dismissAlerts'; subjectId?: string };

/** A toast with an action is an alert, which nothing replaces. Any other is a confirmation, which the next one replaces. */
export function isAlert({ action }: Toast): boolean {
  return action !== undefined;
}

export function reduceToasts(toasts: QueuedToast[], event: ToastEvent): QueuedToast[] {
  switch (event.type) {
    case 'show':
      return [...(isAlert(event.toast) ? toasts : toasts.filter(isAlert)), event.toast];
    case 'dismiss':
      return toasts.filter(({ id }) => id !== event.id);
    case 'dismissAlerts':
      return toasts.filter((toast) => (event.subjectId ? toast.subjectId !== event.subjectId : !isAlert(toast)));
  }
}

/** Returns the confirmation and the oldest alerts, from top to bottom. */
export function listVisibleToasts(toasts: QueuedToast[]): QueuedToast[] {
  return [...toasts.filter((toast) => !isAlert(toast)), ...toasts.filter(isAlert).slice(0, MAX_VISIBLE_ALERT_COUNT)];
}

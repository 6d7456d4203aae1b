import type { CaseStatus } from '@/types/api';

export const OPEN_STATUSES = ['new', 'assigned', 'on_site', 'collected', 'delivered'] as const satisfies CaseStatus[];
export const PROGRESS_STATUSES = [...OPEN_STATUSES, 'disposed'] as const satisfies CaseStatus[];
export const CASE_STATUSES = [...PROGRESS_STATUSES, 'cancelled'] as const satisfies CaseStatus[];

const nextStatuses: Record<CaseStatus, CaseStatus[]> = {
  new: ['assigned', 'cancelled'],
  assigned: ['on_site', 'cancelled'],
  on_site: ['collected', 'cancelled'],
  collected: ['delivered'],
  delivered: ['disposed'],
  disposed: [],
  cancelled: [],
};

export function canTransition(from: CaseStatus, to: CaseStatus): boolean {
  return nextStatuses[from].includes(to);
}

export function isOpen(status: CaseStatus): boolean {
  return nextStatuses[status].length > 0;
}

/** Reports whether a case in status has a collector and a vehicle at work on it. */
export function isWithCollector(status: CaseStatus): boolean {
  return status === 'assigned' || status === 'on_site' || status === 'collected';
}

import { i18n } from '@/i18n';
import type { Case, CaseEvent, Disinfection, Revision } from '@/types/api';

import { formatField, isFieldName } from './fieldText';
import { joinDetails } from './listText';
import { formatArea, formatDistance } from './numberText';
import { formatDayAndTime } from './timeText';

/** A reassignment keeps the status, as does the arrival of a collector who took over on site. */
export function isReassignment({ fromStatus, toStatus, collectorId }: CaseEvent): boolean {
  return fromStatus === toStatus && collectorId !== undefined;
}

export function formatEventTitle(event: CaseEvent): string {
  return isReassignment(event) ? i18n.t('history.reassigned') : i18n.t(`terms.status.${event.toStatus}`);
}

/** The other times of a record that was dated by the server, or that reached it long after its own time. */
export function listOtherTimes(
  { sentAt, receivedAt }: Pick<CaseEvent, 'sentAt' | 'receivedAt'>,
  now: number,
): string[] {
  return [
    ...(sentAt ? [i18n.t('history.phoneTime', { time: formatDayAndTime(sentAt, now) })] : []),
    ...(receivedAt ? [i18n.t('history.receivedTime', { time: formatDayAndTime(receivedAt, now) })] : []),
  ];
}

export function formatArrivalDistance(distanceM: number | undefined): string {
  return distanceM === undefined
    ? i18n.t('history.noPosition')
    : i18n.t('history.distanceFromPin', { distance: formatDistance(distanceM) });
}

/** Who did it, and what else the event records. */
export function formatEventDetail(event: CaseEvent, record: Case): string {
  const { by, toStatus, collectorId, collectorName: collector, vehiclePlate: plate, distanceM } = event;
  const { name } = by;
  if (toStatus === 'new') return i18n.t('history.call', { name, reporter: record.reporterName });
  if (collectorId === by.id) return i18n.t('history.selfAssignment', { name, plate });
  if (collectorId) return i18n.t('history.assignment', { name, collector, plate });
  if (toStatus === 'on_site') return `${name} · ${formatArrivalDistance(distanceM)}`;
  return toStatus === 'delivered' && record.plantName ? `${name} · ${record.plantName}` : name;
}

/** One line for each field that the revision changed, with its earlier value. */
export function listRevisionChanges({ previousValues, newValues }: Revision, now: number): string[] {
  return Object.keys(newValues)
    .filter(isFieldName)
    .map((name) => {
      const field = i18n.t(`terms.field.${name}`);
      if (name === 'voidReason') return String(newValues[name]);
      if (name === 'photoId') return i18n.t('history.replacedPhoto');
      const [before, after] = [previousValues, newValues].map(
        (values) => formatField(name, values, now) ?? i18n.t('history.noValue'),
      );
      return i18n.t('history.change', { field, before, after });
    });
}

/** "Site · Spray · 60 m²" */
export function formatDisinfection({ place, method, areaM2 }: Disinfection): string {
  return joinDetails(i18n.t(`terms.place.${place}`), i18n.t(`terms.disinfectionMethod.${method}`), formatArea(areaM2));
}

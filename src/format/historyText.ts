import { getFirstReporterName, getPinMove } from '@/domain/caseHistory';
import { measureDistanceM } from '@/domain/distance';
import { formatEarTag } from '@/domain/earTag';
import { i18n } from '@/i18n';
import type { Case, CaseEvent, Disinfection, Revision } from '@/types/api';

import { formatField, isFieldName } from './fieldText';
import { joinDetails } from './listText';
import { formatArea, formatCoordinates, formatDistance } from './numberText';
import { formatDayAndTime } from './timeText';

/** A reassignment keeps the status, as does the arrival of a collector who took over on site. */
export function isReassignment({ fromStatus, toStatus, collectorId }: CaseEvent): boolean {
  return fromStatus === toStatus && collectorId !== undefined;
}

export function formatEventTitle(event: CaseEvent): string {
  return isReassignment(event) ? i18n.t('history.reassigned') : i18n.t(`terms.status.${event.toStatus}`);
}

type OtherTimes = Pick<CaseEvent, 'sentAt' | 'receivedAt'>;

/** The other times of records that were dated by the server, or that reached it long after their own time. */
export function listOtherTimes(records: OtherTimes | readonly OtherTimes[], now: number): string[] {
  function formatSpan(field: keyof OtherTimes): string {
    const instants = [records].flat().flatMap((record) => record[field] ?? []);
    instants.sort((first, second) => Date.parse(first) - Date.parse(second));
    const ends = [...instants.slice(0, 1), ...instants.slice(-1)];
    return [...new Set(ends.map((instant) => formatDayAndTime(instant, now)))].join(' – ');
  }
  const [sentTime, receivedTime] = [formatSpan('sentAt'), formatSpan('receivedAt')];
  return [
    ...(sentTime ? [i18n.t('history.phoneTime', { time: sentTime })] : []),
    ...(receivedTime ? [i18n.t('history.receivedTime', { time: receivedTime })] : []),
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
  if (toStatus === 'new') return i18n.t('history.call', { name, reporter: getFirstReporterName(record) });
  if (collectorId === by.id) return i18n.t('history.selfAssignment', { name, plate });
  if (collectorId) return i18n.t('history.assignment', { name, collector, plate });
  if (toStatus === 'on_site') return `${name} · ${formatArrivalDistance(distanceM)}`;
  return toStatus === 'delivered' && record.plantName ? `${name} · ${record.plantName}` : name;
}

/** One line for each field that the revision changed, with its earlier value. storedCase has no unsent edit. */
export function listRevisionChanges(revision: Revision, storedCase: Case, now: number): string[] {
  const { previousValues, newValues } = revision;
  // The two coordinates are one field, under the name of the first.
  const names = new Set(Object.keys(newValues).map((name) => (name === 'lng' ? 'lat' : name)));
  return [...names].filter(isFieldName).map((name) => {
    const field = i18n.t(`terms.field.${name}`);
    if (name === 'voidReason') return String(newValues[name]);
    if (name === 'photoId') return i18n.t('history.replacedPhoto');
    if (name === 'lat') return formatPinMove(revision, storedCase);
    const [before, after] = [previousValues, newValues].map(
      (values) => formatField(name, values, now) ?? i18n.t('history.noValue'),
    );
    return i18n.t('history.change', { field, before, after });
  });
}

function formatPinMove(revision: Revision, storedCase: Case): string {
  const { from, to } = getPinMove(storedCase, revision);
  const field = i18n.t('history.pinMoved', { distance: formatDistance(measureDistanceM(from, to)) });
  return i18n.t('history.change', { field, before: formatCoordinates(from), after: formatCoordinates(to) });
}

/** The tag that a revision voided, its changes, and whether they count. */
export function listRevisionDetails(revision: Revision, storedCase: Case, now: number): string[] {
  const tag = storedCase.earTags.find(({ id }) => id === revision.recordId);
  return [
    ...(tag ? [formatEarTag(tag.tagNo)] : []),
    ...listRevisionChanges(revision, storedCase, now),
    ...(revision.isLate ? [i18n.t('history.lateRevision')] : []),
  ];
}

/** "Site · Spray · 60 m²" */
export function formatDisinfection({ place, method, areaM2 }: Disinfection): string {
  return joinDetails(i18n.t(`terms.place.${place}`), i18n.t(`terms.disinfectionMethod.${method}`), formatArea(areaM2));
}

export type TimedSubject = [name: string, records: readonly (OtherTimes | undefined)[]];

/** Like listOtherTimes, for several kinds of record. Those with the same times share a line. */
export function listSubjectTimes(subjects: readonly TimedSubject[], now: number): string[] {
  const namesByTime = new Map<string, string[]>();
  for (const [name, records] of subjects) {
    const presentRecords = records.filter((record) => record !== undefined);
    for (const time of listOtherTimes(presentRecords, now)) {
      namesByTime.set(time, [...(namesByTime.get(time) ?? []), name]);
    }
  }
  return [...namesByTime].map(([time, names]) =>
    i18n.t('history.subjectTime', { subject: names.join(i18n.t('common.listSeparator')), time }),
  );
}

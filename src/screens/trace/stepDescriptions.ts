import { findEvent, getSourceCall, listArrivals, listValidTags } from '@/domain/caseFacts';
import { getCollectionPlate, listAssignments } from '@/domain/caseHistory';
import { getPosition } from '@/domain/distance';
import { formatPhone } from '@/domain/phone';
import { foldEarTags } from '@/domain/tagRuns';
import { isTrackTruncated, listTripGaps, measureDurationMs } from '@/domain/tripGaps';
import { formatAnimals, formatCause, formatOrigin, formatReporter, formatVillageWithTownship } from '@/format/caseText';
import { formatDisinfection, formatEventDetail, type TimedSubject } from '@/format/historyText';
import { joinDetails } from '@/format/listText';
import { formatCoordinates, formatDistance, formatWeight } from '@/format/numberText';
import { formatInspectionSizes } from '@/format/sizeText';
import { formatFold, formatFoldQuantity } from '@/format/tagRunText';
import { formatDuration, formatTime, formatTimeRange } from '@/format/timeText';
import { i18n } from '@/i18n';
import type { Case, Disinfection, DisinfectionPlace, Period, Trace, TripTrack } from '@/types/api';

/** The others are on the map. */
const MAX_LISTED_GAP_COUNT = 3;

export interface StepDescription {
  /** Undefined for a step that has not happened. */
  at?: string;
  details: (string | false | undefined)[];
  /** The records whose other times the step shows. */
  timedSubjects?: TimedSubject[];
}

export function describeCall(record: Case, now: number): StepDescription {
  const { sourceCallAt, sourceCallPhone } = getSourceCall(record);
  const creation = findEvent(record, 'new');
  const callTimes = [record, record.inspection].map((source) => ({ sentAt: source?.sourceCallSentAt }));
  return {
    at: sourceCallAt,
    details: [
      joinDetails(formatOrigin(record), formatReporter(record), formatPhone(sourceCallPhone)),
      formatVillageWithTownship(record),
      creation && i18n.t('trace.loggedBy', { name: creation.by.name, time: formatTime(creation.at, now) }),
    ],
    timedSubjects: [
      [i18n.t('trace.step.call'), callTimes],
      [i18n.t('trace.subject.report'), [creation]],
    ],
  };
}

export function describeAssignment(record: Case, now: number): StepDescription {
  const assignments = listAssignments(record);
  return {
    at: assignments[0]?.at,
    details: assignments.map((event, index) =>
      joinDetails(index > 0 && formatTime(event.at, now), formatEventDetail(event, record), event.reason),
    ),
    timedSubjects: [[i18n.t('trace.step.assignment'), assignments]],
  };
}

export function describeInspection(record: Case, now: number): StepDescription {
  const { inspection, lateInspections } = record;
  const arrivals = listArrivals(record);
  const position = getPosition(inspection) ?? getPosition(arrivals.at(-1));
  const summaries = [...(inspection ? [inspection] : []), ...lateInspections].map((entry) =>
    joinDetails(
      formatAnimals(entry),
      formatWeight(entry.weightKg),
      formatInspectionSizes(entry),
      formatCause(entry.cause),
      entry.by.name,
      entry.isLate && i18n.t('terms.late'),
    ),
  );
  return {
    at: inspection?.at,
    details: [
      ...summaries,
      inspection?.notes,
      ...arrivals.map((arrival) =>
        i18n.t('trace.arrived', { time: formatTime(arrival.at, now), detail: formatEventDetail(arrival, record) }),
      ),
      position && formatCoordinates(position),
    ],
    timedSubjects: [
      [i18n.t('trace.subject.arrival'), arrivals],
      [i18n.t('trace.step.inspection'), [inspection, ...lateInspections]],
    ],
  };
}

export function describeCollection(record: Case): StepDescription {
  const collection = findEvent(record, 'collected');
  const position = getPosition(collection);
  const disinfections = listDisinfections(record, ['site', 'vehicle']);
  const tags = foldEarTags(record.earTags).map((fold) =>
    joinDetails(
      formatFold(fold),
      formatFoldQuantity(fold),
      fold[0].isSpare && i18n.t('earTags.spare'),
      fold[0].voidReason && i18n.t('terms.voided'),
      fold[0].isLate && i18n.t('terms.late'),
    ),
  );
  return {
    at: collection?.at,
    details: [
      collection && joinDetails(collection.by.name, getCollectionPlate(record)),
      position && formatCoordinates(position),
      ...tags,
      ...disinfections.map(describeDisinfection),
    ],
    timedSubjects: [
      [i18n.t('caseDetail.sections.earTags'), record.earTags],
      [i18n.t('caseDetail.sections.disinfection'), disinfections],
      [i18n.t('trace.step.collection'), [collection]],
    ],
  };
}

export function describeTrip({ case: record, track }: Trace, now: number): StepDescription {
  const collection = findEvent(record, 'collected');
  const delivery = findEvent(record, 'delivered');
  return {
    at: collection?.at,
    details: [
      ...(collection ? describeTrack(track, now) : []),
      delivery &&
        i18n.t('trace.delivered', { time: formatTime(delivery.at, now), detail: formatEventDetail(delivery, record) }),
    ],
    timedSubjects: [[i18n.t('trace.subject.delivery'), [delivery]]],
  };
}

export function describeReceipt(record: Case): StepDescription {
  const { inspection, receipt } = record;
  const disinfections = listDisinfections(record, ['plant']);
  const tagCount = listValidTags(record).length;
  return {
    at: receipt?.disposedAt,
    details: [
      receipt &&
        inspection &&
        joinDetails(
          formatAnimals({ species: inspection.species, head: receipt.receivedHead }),
          formatWeight(receipt.receivedWeightKg),
          receipt.by.name,
        ),
      receipt && tagCount > 0 && i18n.t('caseDetail.tagsMatched', { count: receipt.tagsMatched, total: tagCount }),
      ...disinfections.map(describeDisinfection),
    ],
    timedSubjects: [
      [i18n.t('caseDetail.sections.disinfection'), disinfections],
      [i18n.t('trace.step.receipt'), [receipt]],
    ],
  };
}

export function describeDisposal({ receipt, plantName }: Case): StepDescription {
  if (!receipt) return { details: [] };
  const method = i18n.t(`terms.disposalMethod.${receipt.disposalMethod}`);
  return { at: receipt.disposedAt, details: [joinDetails(method, receipt.by.name, plantName)] };
}

function describeTrack(track: TripTrack | undefined, now: number): StepDescription['details'] {
  if (!track) return [i18n.t('trace.trackNeedsSignal')];
  // The legs of several vehicles have a row each.
  const plate = track.legs.length === 1 && track.legs[0]?.vehiclePlate;
  if (track.points.length === 0) return [joinDetails(plate, i18n.t('trace.noTrack'))];
  const gaps = listTripGaps(track);
  const longestGaps = [...gaps]
    .sort((first, second) => measureDurationMs(second) - measureDurationMs(first))
    .slice(0, MAX_LISTED_GAP_COUNT);
  const gapSummary = gaps.length > 0 ? i18n.t('trace.gaps', { count: gaps.length }) : i18n.t('trace.noGaps');
  return [
    isTrackTruncated(track) && i18n.t('trace.truncated'),
    joinDetails(plate, formatDistance(track.distanceM), gapSummary),
    ...gaps.filter((gap) => longestGaps.includes(gap)).map((gap) => formatGap(gap, now)),
  ];
}

function formatGap(gap: Period, now: number): string {
  const range = formatTimeRange({ from: gap.startedAt, to: gap.endedAt }, now);
  return i18n.t('trace.gap', { range, duration: formatDuration(measureDurationMs(gap)) });
}

function listDisinfections(record: Case, places: DisinfectionPlace[]): Disinfection[] {
  return record.disinfections.filter(({ place }) => places.includes(place));
}

function describeDisinfection(disinfection: Disinfection): string {
  return joinDetails(formatDisinfection(disinfection), disinfection.agent, disinfection.isLate && i18n.t('terms.late'));
}

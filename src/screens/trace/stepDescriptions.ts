import { findEvent, listValidTags } from '@/domain/caseFacts';
import { getPosition } from '@/domain/distance';
import { formatEarTag } from '@/domain/earTag';
import { formatPhone } from '@/domain/phone';
import { formatAnimals, formatCause, formatVillageWithTownship } from '@/format/caseText';
import { formatDisinfection, formatEventDetail } from '@/format/historyText';
import { joinDetails } from '@/format/listText';
import { formatCoordinates, formatDistance, formatWeight } from '@/format/numberText';
import { formatTime } from '@/format/timeText';
import { i18n } from '@/i18n';
import type { Case, DisinfectionPlace, Trace, TripTrack } from '@/types/api';

export interface StepDescription {
  /** Undefined for a step that has not happened. */
  at?: string;
  details: (string | false | undefined)[];
}

export function describeCall(record: Case): StepDescription {
  const { sourceCallAt, sourceCallPhone } = record.inspection ?? record;
  const loggedBy = i18n.t('trace.loggedBy', { name: findEvent(record, 'new')?.by.name });
  return {
    at: sourceCallAt,
    details: [
      joinDetails(record.reporterName, formatPhone(sourceCallPhone)),
      joinDetails(formatVillageWithTownship(record), loggedBy),
    ],
  };
}

export function describeAssignment(record: Case): StepDescription {
  const assignments = record.events.filter(({ collectorId }) => collectorId !== undefined);
  return {
    at: assignments[0]?.at,
    details: assignments.map((event) => joinDetails(formatEventDetail(event, record), event.reason)),
  };
}

export function describeInspection(record: Case, now: number): StepDescription {
  const { inspection, lateInspections } = record;
  const arrival = findEvent(record, 'on_site');
  const position = getPosition(inspection) ?? getPosition(arrival);
  const summaries = [...(inspection ? [inspection] : []), ...lateInspections].map((entry) =>
    joinDetails(
      formatAnimals(entry),
      formatWeight(entry.weightKg),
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
      arrival &&
        i18n.t('trace.arrived', { time: formatTime(arrival.at, now), detail: formatEventDetail(arrival, record) }),
      position && formatCoordinates(position),
    ],
  };
}

export function describeCollection(record: Case): StepDescription {
  const collection = findEvent(record, 'collected');
  const position = getPosition(collection);
  const tags = record.earTags.map((tag) =>
    joinDetails(
      formatEarTag(tag.tagNo),
      tag.isSpare && i18n.t('earTags.spare'),
      tag.voidReason && i18n.t('terms.voided'),
      tag.isLate && i18n.t('terms.late'),
    ),
  );
  return {
    at: collection?.at,
    details: [
      collection && joinDetails(collection.by.name, record.vehiclePlate),
      position && formatCoordinates(position),
      ...tags,
      ...describeDisinfections(record, ['site', 'vehicle']),
    ],
  };
}

export function describeTrip({ case: record, track }: Trace, now: number): StepDescription {
  const collection = findEvent(record, 'collected');
  const delivery = findEvent(record, 'delivered');
  return {
    at: collection?.at,
    details: [
      collection && formatTrackSummary(track),
      delivery &&
        i18n.t('trace.delivered', { time: formatTime(delivery.at, now), detail: formatEventDetail(delivery, record) }),
    ],
  };
}

export function describeReceipt(record: Case): StepDescription {
  const { inspection, receipt } = record;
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
      ...describeDisinfections(record, ['plant']),
    ],
  };
}

export function describeDisposal({ receipt, plantName }: Case): StepDescription {
  if (!receipt) return { details: [] };
  const method = i18n.t(`terms.disposalMethod.${receipt.disposalMethod}`);
  return { at: receipt.disposedAt, details: [joinDetails(method, receipt.by.name, plantName)] };
}

function formatTrackSummary(track: TripTrack | undefined): string {
  if (!track) return i18n.t('trace.trackNeedsSignal');
  if (track.points.length === 0) return i18n.t('trace.noTrack');
  const count = track.gaps.length;
  return joinDetails(
    formatDistance(track.distanceM),
    count > 0 ? i18n.t('trace.gaps', { count }) : i18n.t('trace.noGaps'),
  );
}

function describeDisinfections(record: Case, places: DisinfectionPlace[]): string[] {
  return record.disinfections
    .filter(({ place }) => places.includes(place))
    .map((entry) => joinDetails(formatDisinfection(entry), entry.agent, entry.isLate && i18n.t('terms.late')));
}

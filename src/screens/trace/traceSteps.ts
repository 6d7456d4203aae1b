import type { IconName } from '@/components/Icon';
import { findEvent, listValidTags } from '@/domain/caseFacts';
import { getPosition } from '@/domain/distance';
import { formatEarTag } from '@/domain/earTag';
import { formatPhone } from '@/domain/phone';
import { formatAnimals, formatCause, formatVillageWithTownship } from '@/format/caseText';
import { formatDisinfection, formatEventDetail, listRevisionChanges } from '@/format/historyText';
import { formatCoordinates, formatDistance, formatWeight } from '@/format/numberText';
import { formatTime } from '@/format/timeText';
import { i18n } from '@/i18n';
import type { Anomaly, AnomalyType, Case, DisinfectionPlace, Photo, Revision, Trace } from '@/types/api';

type StepName = 'call' | 'assignment' | 'inspection' | 'collection' | 'track' | 'receipt' | 'disposal';

export interface TraceStep {
  name: StepName;
  icon: IconName;
  /** Undefined for a step that has not happened. */
  at?: string;
  details: string[];
  /** The edits of the step's records, each with its earlier value. */
  edits: string[];
  photos: Photo[];
  anomalies: Anomaly[];
}

type StepContent = { at?: string; details: (string | false | undefined)[] };

const stepIcons: Record<StepName, IconName> = {
  call: 'phone-incoming',
  assignment: 'account-arrow-right',
  inspection: 'clipboard-text',
  collection: 'truck',
  track: 'map-marker-path',
  receipt: 'scale',
  disposal: 'check',
};
const stepsOfRecords: Record<Revision['recordType'], StepName> = {
  case: 'call',
  inspection: 'inspection',
  photo: 'inspection',
  ear_tag: 'collection',
  disinfection: 'collection',
};

const stepsOfAnomalies: Record<AnomalyType, StepName | undefined> = {
  implausible_weight: 'inspection',
  photo_reuse: 'inspection',
  cancelled_after_inspection: 'inspection',
  tag_duplicate: 'collection',
  edited_after_collection: 'collection',
  route_gap: 'track',
  late_delivery: 'track',
  mock_location: 'track',
  weight_gap: 'receipt',
  head_gap: 'receipt',
  tag_mismatch: 'receipt',
  // A supervisor's flag is about the whole case.
  manual_flag: undefined,
};

function getStepOfPhoto({ disinfections }: Case, { id, kind }: Photo): StepName {
  if (kind === 'receipt' || disinfections.some(({ photoId, place }) => photoId === id && place === 'plant'))
    return 'receipt';
  return kind === 'carcass' || kind === 'site' ? 'inspection' : 'collection';
}

function getStepOfAnomaly({ type, figures }: Anomaly): StepName | undefined {
  const isAboutArrival = figures.arrivalReason !== undefined || figures.mockedStep === 'arrival';
  return isAboutArrival ? 'inspection' : stepsOfAnomalies[type];
}

function joinParts(...parts: (string | false | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

function describeDisinfections(record: Case, places: DisinfectionPlace[]): string[] {
  return record.disinfections
    .filter(({ place }) => places.includes(place))
    .map((entry) => joinParts(formatDisinfection(entry), entry.agent, entry.isLate && i18n.t('terms.late')));
}

function describeSteps({ case: record, track }: Trace, now: number): Record<StepName, StepContent> {
  const { t } = i18n;
  const { inspection, receipt } = record;
  const [creation, arrival, collection, delivery] = (['new', 'on_site', 'collected', 'delivered'] as const).map(
    (status) => findEvent(record, status),
  );
  const assignments = record.events.filter(({ collectorId }) => collectorId !== undefined);
  const inspections = [...(inspection ? [inspection] : []), ...record.lateInspections];
  const inspectionPosition = getPosition(inspection) ?? getPosition(arrival);
  const collectionPosition = getPosition(collection);
  const tagCount = listValidTags(record).length;
  const gapSummary = track?.gaps.length ? t('trace.gaps', { count: track.gaps.length }) : t('trace.noGaps');
  const trackSummary = track?.points.length
    ? joinParts(formatDistance(track.distanceM), gapSummary)
    : t('trace.noTrack');

  return {
    call: {
      at: (inspection ?? record).sourceCallAt,
      details: [
        joinParts(record.reporterName, formatPhone((inspection ?? record).sourceCallPhone)),
        joinParts(formatVillageWithTownship(record), t('trace.loggedBy', { name: creation?.by.name })),
      ],
    },
    assignment: {
      at: assignments[0]?.at,
      details: assignments.map((event) => joinParts(formatEventDetail(event, record), event.reason)),
    },
    inspection: {
      at: inspection?.at,
      details: [
        ...inspections.map((entry) =>
          joinParts(
            formatAnimals(entry),
            formatWeight(entry.weightKg),
            formatCause(entry.cause),
            entry.by.name,
            entry.isLate && t('terms.late'),
          ),
        ),
        inspection?.notes,
        arrival &&
          t('trace.arrived', { time: formatTime(arrival.at, now), detail: formatEventDetail(arrival, record) }),
        inspectionPosition && formatCoordinates(inspectionPosition),
      ],
    },
    collection: {
      at: collection?.at,
      details: [
        collection && joinParts(collection.by.name, record.vehiclePlate),
        collectionPosition && formatCoordinates(collectionPosition),
        ...record.earTags.map((tag) =>
          joinParts(
            formatEarTag(tag.tagNo),
            tag.isSpare && t('earTags.spare'),
            tag.voidReason && t('terms.voided'),
            tag.isLate && t('terms.late'),
          ),
        ),
        ...describeDisinfections(record, ['site', 'vehicle']),
      ],
    },
    track: {
      at: collection?.at,
      details: [
        collection && (track ? trackSummary : t('trace.trackNeedsSignal')),
        delivery &&
          t('trace.delivered', { time: formatTime(delivery.at, now), detail: formatEventDetail(delivery, record) }),
      ],
    },
    receipt: {
      at: receipt?.disposedAt,
      details: [
        receipt &&
          inspection &&
          joinParts(
            formatAnimals({ species: inspection.species, head: receipt.receivedHead }),
            formatWeight(receipt.receivedWeightKg),
            receipt.by.name,
          ),
        receipt && tagCount > 0 && t('caseDetail.tagsMatched', { count: receipt.tagsMatched, total: tagCount }),
        ...describeDisinfections(record, ['plant']),
      ],
    },
    disposal: {
      at: receipt?.disposedAt,
      details: [
        receipt && joinParts(t(`terms.disposalMethod.${receipt.disposalMethod}`), receipt.by.name, record.plantName),
      ],
    },
  };
}

/** The chain from the call to the disposal. */
export function listTraceSteps(trace: Trace, now: number): TraceStep[] {
  const record = trace.case;
  return (Object.entries(describeSteps(trace, now)) as [StepName, StepContent][]).map(([name, { at, details }]) => ({
    name,
    at,
    icon: stepIcons[name],
    details: details.filter((detail): detail is string => Boolean(detail)),
    edits: record.revisions
      .filter(({ recordType }) => stepsOfRecords[recordType] === name)
      .map((revision) => {
        const title = joinParts(
          i18n.t(`history.edited.${revision.recordType}`),
          revision.by.name,
          formatTime(revision.at, now),
        );
        return [title, ...listRevisionChanges(revision, now)].join('\n');
      }),
    photos: record.photos.filter((photo) => getStepOfPhoto(record, photo) === name),
    anomalies: record.anomalies.filter((anomaly) => getStepOfAnomaly(anomaly) === name),
  }));
}

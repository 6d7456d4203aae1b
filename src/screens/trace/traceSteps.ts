import type { IconName } from '@/components/Icon';
import { isArrivalNote } from '@/domain/anomalies';
import { listRevisionDetails, listSubjectTimes } from '@/format/historyText';
import { joinDetails } from '@/format/listText';
import { formatTime } from '@/format/timeText';
import { i18n } from '@/i18n';
import type { Anomaly, AnomalyType, Case, Photo, Revision, Trace } from '@/types/api';

import {
  describeAssignment,
  describeCall,
  describeCollection,
  describeDisposal,
  describeInspection,
  describeReceipt,
  describeTrip,
  type StepDescription,
} from './stepDescriptions';

type StepName = 'call' | 'assignment' | 'inspection' | 'collection' | 'track' | 'receipt' | 'disposal';

export interface TraceStep {
  name: StepName;
  icon: IconName;
  /** Undefined for a step that has not happened. */
  at?: string;
  details: string[];
  /** When a record reached the server long after its own time, and the phone's time where the server replaced it. */
  timeNotes: string[];
  /** The edits of the step's records, each with its earlier value. */
  edits: string[];
  photos: Photo[];
  anomalies: Anomaly[];
}

const stepsOfRecords: Record<Revision['recordType'], StepName> = {
  case: 'call',
  inspection: 'inspection',
  photo: 'inspection',
  ear_tag: 'collection',
  disinfection: 'collection',
};

const stepsOfAnomalies: Record<AnomalyType, StepName | undefined> = {
  implausible_weight: 'inspection',
  size_class_mismatch: 'inspection',
  photo_reuse: 'inspection',
  photo_unreadable: 'inspection',
  cancelled_after_inspection: 'inspection',
  tag_duplicate: 'collection',
  edited_after_collection: 'collection',
  duplicate_collection: 'collection',
  route_gap: 'track',
  late_delivery: 'track',
  mock_location: 'track',
  weight_gap: 'receipt',
  head_gap: 'receipt',
  tag_mismatch: 'receipt',
  site_unconfirmed: 'inspection',
  plant_unconfirmed: 'track',
  unexplained_stop: 'track',
  time_conflict: 'collection',
  conflict_of_interest: 'call',
  species_mismatch: 'inspection',
  unissued_tag: 'collection',
  tag_similar: 'collection',
  uncollected_load: 'inspection',
  // A supervisor's flag is about the whole case.
  manual_flag: undefined,
};

function getStepOfPhoto({ disinfections }: Case, { id, kind }: Photo): StepName {
  const isOfPlantDisinfection = disinfections.some(({ photoId, place }) => photoId === id && place === 'plant');
  if (kind === 'receipt' || isOfPlantDisinfection) return 'receipt';
  return kind === 'carcass' || kind === 'site' ? 'inspection' : 'collection';
}

function getStepOfAnomaly(anomaly: Anomaly): StepName | undefined {
  const isAboutArrival = isArrivalNote(anomaly) || anomaly.figures.mockedStep === 'arrival';
  return isAboutArrival ? 'inspection' : stepsOfAnomalies[anomaly.type];
}

function formatRevision(revision: Revision, storedCase: Case, now: number): string {
  const { recordType, by, at } = revision;
  const title = joinDetails(i18n.t(`history.edited.${recordType}`), by.name, formatTime(at, now));
  return [title, ...listRevisionDetails(revision, storedCase, now)].join('\n');
}

/** The chain from the call to the disposal. storedCase is the trace's case without its unsent writes. */
export function listTraceSteps(trace: Trace, storedCase: Case, now: number): TraceStep[] {
  const record = trace.case;

  function buildStep(name: StepName, icon: IconName, { at, details, timedSubjects = [] }: StepDescription): TraceStep {
    const photos = record.photos.filter((photo) => getStepOfPhoto(record, photo) === name);
    return {
      name,
      icon,
      at,
      details: details.filter((detail): detail is string => Boolean(detail)),
      timeNotes: listSubjectTimes([...timedSubjects, [i18n.t('photos.title'), photos]], now),
      edits: record.revisions
        .filter(({ recordType }) => stepsOfRecords[recordType] === name)
        .map((revision) => formatRevision(revision, storedCase, now)),
      photos,
      anomalies: record.anomalies.filter((anomaly) => getStepOfAnomaly(anomaly) === name),
    };
  }

  return [
    buildStep('call', 'phone-incoming', describeCall(record, now)),
    buildStep('assignment', 'account-arrow-right', describeAssignment(record, now)),
    buildStep('inspection', 'clipboard-text', describeInspection(record, now)),
    buildStep('collection', 'truck', describeCollection(record)),
    buildStep('track', 'map-marker-path', describeTrip(trace, now)),
    buildStep('receipt', 'scale', describeReceipt(record)),
    buildStep('disposal', 'check', describeDisposal(record)),
  ];
}

import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { IconName } from '@/components/Icon';
import { useNow } from '@/components/NowContext';
import { TimelineEntry } from '@/components/Timeline';
import { findEvent } from '@/domain/caseFacts';
import { joinDetails } from '@/format/listText';
import { formatDayAndTime } from '@/format/timeText';
import { i18n } from '@/i18n';
import type { AnomalyType, Case, Observation } from '@/types/api';

import type { EvidenceProps } from './types';

type Step = Observation['step'] | 'cancellation';

interface Moment {
  step: Step;
  at: string;
  /** Replaces the step's name. */
  title?: string;
  detail?: string;
  isSuspect?: boolean;
}

const stepIcons: Partial<Record<Step, IconName>> = {
  call: 'phone-incoming',
  arrival: 'map-marker',
  inspection: 'clipboard-text',
  collection: 'truck',
  delivery: 'factory',
  disposal: 'check',
  cancellation: 'cancel',
};

/** For a type without observations, the steps that it is about. */
const suspectStepsByType: Partial<Record<AnomalyType, Step[]>> = {
  late_delivery: ['collection', 'delivery'],
  cancelled_after_inspection: ['cancellation'],
  uncollected_load: ['inspection'],
  duplicate_collection: ['collection'],
};

function formatStep(step: Step): string {
  return i18n.t(step === 'cancellation' ? 'review.evidence.cancellation' : `checks.step.${step}`);
}

function listCaseMoments(record: Case): Moment[] {
  const recordsByStep: [Step, { at: string; by?: { name: string }; reason?: string } | undefined][] = [
    ['call', { at: record.sourceCallAt }],
    ['arrival', findEvent(record, 'on_site')],
    ['inspection', record.inspection ?? record.lateInspections.at(-1)],
    ['collection', findEvent(record, 'collected')],
    ['delivery', findEvent(record, 'delivered')],
    ['disposal', findEvent(record, 'disposed')],
    ['cancellation', findEvent(record, 'cancelled')],
  ];
  return recordsByStep.flatMap(([step, source]) =>
    source ? [{ step, at: source.at, detail: joinDetails(source.by?.name, source.reason) }] : [],
  );
}

/** The case's steps with the anomaly's observations in their place, in the order of their times. */
function listMoments({ anomaly: { type, figures }, record }: EvidenceProps): Moment[] {
  const caseMoments = listCaseMoments(record);
  const observed = (figures.observations ?? []).flatMap(({ step, at }, index): Moment[] => {
    const isAsSent = figures.cause === 'time_replaced' && index === 1;
    const title = isAsSent ? i18n.t('review.evidence.asSent', { step: formatStep(step) }) : undefined;
    const detail = caseMoments.find((moment) => moment.step === step)?.detail;
    return at ? [{ step, at, title, detail, isSuspect: true }] : [];
  });
  const others = caseMoments
    .filter(({ step }) => !observed.some((moment) => moment.step === step))
    .map((moment) => ({ ...moment, isSuspect: suspectStepsByType[type]?.includes(moment.step) }));
  return [...others, ...observed].sort((first, second) => Date.parse(first.at) - Date.parse(second.at));
}

/** The times of a case on a line, with those that the anomaly is about in red. */
export function Chronology(props: EvidenceProps): ReactNode {
  const now = useNow();
  const moments = listMoments(props);
  return (
    <View className="-mb-3">
      {moments.map(({ step, at, title, detail, isSuspect }, index) => (
        <TimelineEntry
          key={index}
          icon={isSuspect ? 'alert' : (stepIcons[step] ?? 'circle-small')}
          tone={isSuspect ? 'danger' : 'neutral'}
          isFilled={isSuspect}
          title={title ?? formatStep(step)}
          time={formatDayAndTime(at, now)}
          details={detail ? [detail] : []}
          isLast={index === moments.length - 1}
        />
      ))}
    </View>
  );
}

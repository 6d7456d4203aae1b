import type { ReactNode } from 'react';

import { Hint } from '@/components/Hint';
import type { IconName } from '@/components/Icon';
import { Notice } from '@/components/Notice';
import { isArrivalNote, isRejected, needsReview } from '@/domain/anomalies';
import { formatAnomalyDetail, formatAnomalyTitle, formatResolution } from '@/format/anomalyText';
import type { Tone } from '@/theme';
import type { Anomaly, AnomalyType, Outcome } from '@/types/api';

export const anomalyIcons: Record<AnomalyType, IconName> = {
  weight_gap: 'scale-unbalanced',
  head_gap: 'counter',
  tag_duplicate: 'tag-multiple-outline',
  route_gap: 'signal-off',
  late_delivery: 'clock-alert-outline',
  tag_mismatch: 'tag-remove-outline',
  edited_after_collection: 'pencil-lock-outline',
  cancelled_after_inspection: 'clipboard-remove-outline',
  photo_reuse: 'image-multiple-outline',
  photo_unreadable: 'image-broken-variant',
  mock_location: 'map-marker-question-outline',
  implausible_weight: 'weight-kilogram',
  size_class_mismatch: 'ruler',
  duplicate_collection: 'truck-alert-outline',
  site_unconfirmed: 'map-marker-remove-outline',
  plant_unconfirmed: 'factory',
  unexplained_stop: 'parking',
  time_conflict: 'clock-remove-outline',
  conflict_of_interest: 'account-alert-outline',
  species_mismatch: 'swap-horizontal',
  unissued_tag: 'tag-off-outline',
  tag_similar: 'tag-search-outline',
  uncollected_load: 'truck-remove-outline',
  manual_flag: 'flag-outline',
};

export const outcomeStyles: Record<Outcome, { icon: IconName; tone: Tone }> = {
  cleared: { icon: 'check-circle-outline', tone: 'success' },
  rejected: { icon: 'close-octagon-outline', tone: 'danger' },
};

export function getAnomalyStyle(anomaly: Anomaly): { icon: IconName; tone: Tone } {
  return {
    icon: isArrivalNote(anomaly) ? 'map-marker-alert-outline' : anomalyIcons[anomaly.type],
    tone: needsReview(anomaly) || isRejected(anomaly) ? 'danger' : 'neutral',
  };
}

export function AnomalyNotice({ anomaly, children }: { anomaly: Anomaly; children?: ReactNode }): ReactNode {
  const outcome = anomaly.resolution?.outcome;
  return (
    <Notice {...getAnomalyStyle(anomaly)} title={formatAnomalyTitle(anomaly)} message={formatAnomalyDetail(anomaly)}>
      {outcome && <Hint icon={outcomeStyles[outcome].icon} text={formatResolution(anomaly)} />}
      {children}
    </Notice>
  );
}

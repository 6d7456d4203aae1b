import { formatEarTag } from '@/domain/earTag';
import { getWeightGapPercent } from '@/domain/receiptGaps';
import { i18n } from '@/i18n';
import type { Anomaly } from '@/types/api';

import { formatDistance, formatNumber, formatPercent, formatWeight } from './numberText';

/** A pin set from a phone call is a guess, so a distant arrival is shown as a note and not as an alarm. */
export function isArrivalNote(anomaly: Anomaly): boolean {
  return anomaly.figures.arrivalReason !== undefined;
}

export function formatAnomalyTitle(anomaly: Anomaly): string {
  return isArrivalNote(anomaly) ? i18n.t('anomalies.distantArrival') : i18n.t(`anomalies.type.${anomaly.type}`);
}

export function formatWeightGap(inspectedKg: number, receivedKg: number): string {
  return i18n.t(receivedKg < inspectedKg ? 'anomalies.weightLess' : 'anomalies.weightMore', {
    received: formatWeight(receivedKg),
    inspected: formatWeight(inspectedKg),
    percent: formatPercent(getWeightGapPercent(inspectedKg, receivedKg)),
  });
}

export function formatHeadGap(inspectedHead: number, receivedHead: number): string {
  return i18n.t('anomalies.head', { received: formatNumber(receivedHead), inspected: formatNumber(inspectedHead) });
}

/** Words an anomaly with its figures. */
export function formatAnomalyDetail({ type, figures, otherCaseNo }: Anomaly): string {
  switch (type) {
    case 'weight_gap':
      return formatWeightGap(figures.inspectedWeightKg ?? 0, figures.receivedWeightKg ?? 0);
    case 'head_gap':
      return formatHeadGap(figures.inspectedHead ?? 0, figures.receivedHead ?? 0);
    case 'tag_duplicate': {
      const values = { tagNo: formatEarTag(figures.tagNo ?? ''), caseNo: otherCaseNo };
      return i18n.t(otherCaseNo ? 'anomalies.duplicateTagOfCase' : 'anomalies.duplicateTag', values);
    }
    case 'late_delivery': {
      const { transitMinutes = 0 } = figures;
      return i18n.t('anomalies.transit', { hours: Math.floor(transitMinutes / 60), minutes: transitMinutes % 60 });
    }
    case 'route_gap': {
      const { arrivalDistanceM, arrivalReason } = figures;
      const distance = arrivalDistanceM === undefined ? undefined : formatDistance(arrivalDistanceM);
      return `${arrivalReason} · ${distance ? i18n.t('history.distanceFromPin', { distance }) : i18n.t('history.noPosition')}`;
    }
  }
}

import { formatEarTag } from '@/domain/earTag';
import { getWeightGapPercent } from '@/domain/receiptGaps';
import { i18n } from '@/i18n';
import type { Anomaly } from '@/types/api';

import { formatArrivalDistance } from './historyText';
import { formatNumber, formatPercent, formatWeight } from './numberText';
import { formatDuration } from './timeText';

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
export function formatAnomalyDetail({ type, figures, otherCaseNo, note, flaggedBy }: Anomaly): string {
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
      const duration = formatDuration((figures.transitMinutes ?? 0) * 60_000);
      return i18n.t(figures.isUndelivered ? 'anomalies.undelivered' : 'anomalies.transit', { duration });
    }
    case 'route_gap':
      return figures.arrivalReason === undefined
        ? i18n.t('anomalies.routeGap', {
            plate: figures.vehiclePlate,
            duration: formatDuration((figures.gapMinutes ?? 0) * 60_000),
          })
        : `${figures.arrivalReason} · ${formatArrivalDistance(figures.arrivalDistanceM)}`;
    case 'manual_flag':
      return `${note} · ${flaggedBy?.name}`;
  }
}

export function formatResolution({ resolution }: Anomaly): string {
  return resolution?.by
    ? i18n.t('anomalies.resolvedBy', { name: resolution.by.name, note: resolution.note })
    : i18n.t('anomalies.resolvedByData');
}

import { isArrivalNote } from '@/domain/anomalies';
import type { Load } from '@/domain/caseFacts';
import { formatEarTag } from '@/domain/earTag';
import { kgPerHeadRanges } from '@/domain/plausibleWeight';
import { getWeightGapPercent } from '@/domain/receiptGaps';
import { i18n } from '@/i18n';
import type { Anomaly } from '@/types/api';

import { formatAnimals } from './caseText';
import {
  formatCauseDetail,
  formatMinutes,
  formatSimilarTag,
  formatStaffPhone,
  formatTagList,
  formatUnconfirmedPlant,
  formatUnexplainedStop,
} from './checkText';
import { formatField } from './fieldText';
import { formatArrivalDistance } from './historyText';
import { formatNumber, formatPercent, formatWeight } from './numberText';
import { formatClassMismatch, formatGroups } from './sizeText';

/** Only a supervisor gets a flag's author and note. */
function isHiddenFlag({ type, flaggedBy }: Anomaly): boolean {
  return type === 'manual_flag' && !flaggedBy;
}

export function formatAnomalyTitle(anomaly: Anomaly): string {
  if (isHiddenFlag(anomaly)) return i18n.t('anomalies.held');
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

export function formatWeightPerHead(load: Load): string {
  const { min, max } = kgPerHeadRanges[load.species];
  return i18n.t('anomalies.weightPerHead', {
    animals: formatAnimals(load),
    weight: formatWeight(load.weightKg),
    each: formatWeight(load.weightKg / load.head),
    min: formatNumber(min),
    max: formatWeight(max),
  });
}

function formatTagMismatch({ missingTagNos = [], extraTagNos = [] }: Anomaly['figures']): string {
  return [
    missingTagNos.length > 0 && i18n.t('anomalies.missingTags', { tags: formatTagList(missingTagNos) }),
    extraTagNos.length > 0 && i18n.t('anomalies.extraTags', { tags: formatTagList(extraTagNos) }),
  ]
    .filter(Boolean)
    .join('\n');
}

type ValueField = 'species' | 'head' | 'weightKg' | 'reporterName' | 'reporterPhone';

/** Formats the previousValue or newValue of an edit after Collect. */
export function formatEditedValue(field: ValueField, value: string | undefined): string {
  // None of these fields is a time, so the argument now is unused.
  return formatField(field, { [field]: field === 'weightKg' ? Number(value) : value }, 0) ?? '';
}

/** Returns the size groups before and after an edit. */
export function formatEditedGroups({ previousGroups, newGroups }: Anomaly['figures']): string[] {
  return [previousGroups, newGroups].map((groups) => formatGroups(groups) ?? i18n.t('history.noValue'));
}

function formatLateEdit(figures: Anomaly['figures']): string {
  const { editedField = 'earTags', previousValue, newValue } = figures;
  if (editedField === 'earTags') {
    return i18n.t(newValue ? 'anomalies.tagAdded' : 'anomalies.tagVoided', {
      tagNo: formatEarTag(newValue ?? previousValue ?? ''),
    });
  }
  if (editedField === 'carcassPhoto' || editedField === 'sitePhoto' || editedField === 'siteDisinfection') {
    return i18n.t(`checks.removed.${editedField}`);
  }
  const [before, after] =
    editedField === 'groups'
      ? formatEditedGroups(figures)
      : [previousValue, newValue].map((value) => formatEditedValue(editedField, value));
  return i18n.t('history.change', { field: i18n.t(`terms.field.${editedField}`), before, after });
}

/** Words an anomaly with its figures. */
export function formatAnomalyDetail(anomaly: Anomaly): string {
  const { type, figures, otherCaseNo, note, flaggedBy } = anomaly;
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
      const duration = formatMinutes(figures.transitMinutes);
      return i18n.t(figures.isUndelivered ? 'anomalies.undelivered' : 'anomalies.transit', { duration });
    }
    case 'route_gap':
      return isArrivalNote(anomaly)
        ? `${figures.arrivalReason} · ${formatArrivalDistance(figures.arrivalDistanceM)}`
        : i18n.t('anomalies.routeGap', { plate: figures.vehiclePlate, duration: formatMinutes(figures.gapMinutes) });
    case 'tag_mismatch':
      return formatTagMismatch(figures);
    case 'edited_after_collection':
      return formatLateEdit(figures);
    case 'cancelled_after_inspection':
      return i18n.t('anomalies.cancelledLoad', {
        head: figures.inspectedHead,
        weight: formatWeight(figures.inspectedWeightKg ?? 0),
      });
    case 'photo_reuse':
      return figures.isIdenticalPhoto === false
        ? i18n.t(otherCaseNo ? 'anomalies.copiedPhotoOfCase' : 'anomalies.copiedPhoto', { caseNo: otherCaseNo })
        : i18n.t(otherCaseNo ? 'anomalies.reusedPhotoOfCase' : 'anomalies.reusedPhoto', { caseNo: otherCaseNo });
    case 'photo_unreadable':
      return i18n.t('anomalies.unreadablePhoto');
    case 'duplicate_collection':
      return i18n.t(otherCaseNo ? 'anomalies.duplicateCollectionOfCase' : 'anomalies.duplicateCollection', {
        caseNo: otherCaseNo,
      });
    case 'mock_location':
      return figures.mockedStep === 'trip'
        ? i18n.t('anomalies.mockedTrip', { count: figures.mockedPointCount ?? 0 })
        : i18n.t('anomalies.mockedArrival');
    case 'implausible_weight':
      return formatWeightPerHead({
        species: figures.species ?? 'other',
        head: figures.inspectedHead ?? 1,
        weightKg: figures.inspectedWeightKg ?? 0,
      });
    case 'size_class_mismatch': {
      const { group, minKgPerHead: minWeightKg = 0, maxKgPerHead: maxWeightKg } = figures;
      return group ? formatClassMismatch(group, { minWeightKg, maxWeightKg }) : '';
    }
    case 'site_unconfirmed':
    case 'time_conflict':
    case 'species_mismatch':
    case 'uncollected_load':
      return formatCauseDetail(figures);
    case 'plant_unconfirmed':
      return formatUnconfirmedPlant(figures);
    case 'unexplained_stop':
      return formatUnexplainedStop(figures);
    case 'conflict_of_interest':
      return formatStaffPhone(figures);
    case 'unissued_tag':
      return i18n.t('tagRuns.unissuedAnomaly', {
        count: figures.tagCount ?? 1,
        tagNo: figures.tagNos?.[0],
        name: figures.staffName,
      });
    case 'tag_similar':
      return formatSimilarTag(figures, otherCaseNo);
    case 'manual_flag':
      return flaggedBy ? `${note} · ${flaggedBy.name}` : i18n.t('anomalies.heldDetail');
  }
}

/** "Cleared by Wu Lan: Checked, no fraud" */
export function formatResolution(anomaly: Anomaly): string {
  const { outcome = 'cleared', by, note } = anomaly.resolution ?? {};
  if (by) return i18n.t(`anomalies.resolvedBy.${outcome}`, { name: by.name, note });
  return i18n.t(isHiddenFlag(anomaly) ? `anomalies.outcome.${outcome}` : 'anomalies.resolvedByData');
}

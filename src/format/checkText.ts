import { formatEarTag } from '@/domain/earTag';
import { formatPhone } from '@/domain/phone';
import { i18n } from '@/i18n';
import type { Anomaly, Species } from '@/types/api';

import { formatDistance, formatNumber, formatWeight } from './numberText';
import { formatDuration } from './timeText';

type Figures = Anomaly['figures'];

export function formatMinutes(minutes = 0): string {
  return formatDuration(minutes * 60_000);
}

export function formatTagList(tagNos: string[]): string {
  return tagNos.map(formatEarTag).join(i18n.t('common.listSeparator'));
}

function formatSpecies(species: Species = 'other'): string {
  return i18n.t(`terms.species.${species}`);
}

/** Words the figures of an anomaly that has a cause. */
export function formatCauseDetail(figures: Figures): string {
  const [first, second] = (figures.observations ?? []).map(({ step }) => i18n.t(`checks.step.${step}`));
  return i18n.t(`checks.cause.${figures.cause ?? 'no_position'}`, {
    first,
    second,
    distance: formatDistance(figures.distanceM ?? 0),
    duration: formatMinutes(figures.durationMinutes),
    plate: figures.vehiclePlate,
    plant: figures.plantName,
    species: formatSpecies(figures.species),
    reportedSpecies: formatSpecies(figures.reportedSpecies),
    tags: formatTagList(figures.tagNos ?? []),
    head: formatNumber(figures.inspectedHead ?? 0),
    weight: formatWeight(figures.inspectedWeightKg ?? 0),
    collectedHead: formatNumber(figures.collectedHead ?? 0),
    name: figures.staffName,
  });
}

export function formatUnconfirmedPlant({ vehiclePlate: plate, plantName: plant, distanceM }: Figures): string {
  return distanceM === undefined
    ? i18n.t('checks.plantWithoutTrack', { plate, plant })
    : i18n.t('checks.plantNotReached', { plate, plant, distance: formatDistance(distanceM) });
}

export function formatUnexplainedStop({ vehiclePlate, durationMinutes, distanceM = 0 }: Figures): string {
  return i18n.t('checks.stop', {
    plate: vehiclePlate,
    duration: formatMinutes(durationMinutes),
    distance: formatDistance(distanceM),
  });
}

export function formatStaffPhone({ keeperPhone = '', staffName, staffRole = 'collector' }: Figures): string {
  return i18n.t('checks.staffPhone', {
    phone: formatPhone(keeperPhone),
    name: staffName,
    role: i18n.t(`terms.role.${staffRole}`),
  });
}

export function formatSimilarTag({ tagNo = '', otherTagNo = '' }: Figures, caseNo?: string): string {
  return i18n.t(caseNo ? 'checks.similarTagOfCase' : 'checks.similarTag', {
    tagNo: formatEarTag(tagNo),
    otherTagNo: formatEarTag(otherTagNo),
    caseNo,
  });
}

import { getLoad, type Load } from '@/domain/caseFacts';
import { isCommunity, shortenRegionName } from '@/domain/regionNames';
import { getLanguage, i18n } from '@/i18n';
import type { Case, RegionName, Species } from '@/types/api';

import { joinDetails } from './listText';
import { formatNumber } from './numberText';

/** The causes that the inspection form offers. The API stores any text. */
export const CAUSES = ['disease', 'injury', 'cold', 'unknown'] as const;

/** "Hujia" in English, and 胡家村 in Chinese */
export function formatRegion(region: RegionName): string {
  return (getLanguage() === 'en' && region.pinyinName) || shortenRegionName(region.name);
}

/** "Hujia village" */
export function formatVillage(village: RegionName): string {
  if (getLanguage() === 'zh' || !village.pinyinName) return shortenRegionName(village.name);
  return i18n.t(isCommunity(village) ? 'terms.communityName' : 'terms.villageName', {
    name: village.pinyinName,
  });
}

/** "Hujia village · Huaqiao" */
export function formatVillageWithTownship({ village, township }: Pick<Case, 'village' | 'township'>): string {
  return joinDetails(formatVillage(village), township && formatRegion(township));
}

/** Chinese counts each species with a measure word of its own. */
export function getHeadUnit(species: Species): string {
  return i18n.t(`terms.headUnit.${species}`);
}

/** "Pig × 3" */
export function formatAnimals({ species, head }: Omit<Load, 'weightKg'>): string {
  const values = { species: i18n.t(`terms.species.${species}`), head: formatNumber(head), unit: getHeadUnit(species) };
  return i18n.t('terms.animals', values);
}

/** "Hujia village · Huaqiao · Pig × 3" */
export function formatCaseSummary(record: Case): string {
  return `${formatVillageWithTownship(record)} · ${formatAnimals(getLoad(record))}`;
}

/** Returns undefined for the usual origin, a farm. */
export function formatOrigin({ origin = 'farm' }: Pick<Case, 'origin'>): string | undefined {
  return origin === 'farm' ? undefined : i18n.t(`terms.origin.${origin}`);
}

/** Only an ownerless case can lack a name. */
export function formatReporter({ reporterName }: Pick<Case, 'reporterName'>): string {
  return reporterName || i18n.t('terms.unnamedFinder');
}

export function formatCaseNo(record: Pick<Case, 'caseNo'>): string {
  return record.caseNo || i18n.t('terms.numberPending');
}

export function formatCause(cause: string): string {
  const knownCause = CAUSES.find((candidate) => candidate === cause);
  return knownCause ? i18n.t(`terms.cause.${knownCause}`) : cause;
}

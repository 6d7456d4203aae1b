import { listSizeGroups } from '@/domain/sizeClasses';
import { getLanguage, i18n } from '@/i18n';
import type { Inspection, SizeClass, SizeGroup } from '@/types/api';

import { formatNumber, formatWeight } from './numberText';

type WeightRange = Pick<SizeClass, 'minWeightKg' | 'maxWeightKg'>;

export function formatClassName({ name = '', englishName }: Pick<SizeGroup, 'name' | 'englishName'>): string {
  return (getLanguage() === 'en' && englishName) || name;
}

/** "30 to 150 kg" */
export function formatClassRange({ minWeightKg, maxWeightKg }: WeightRange): string {
  if (maxWeightKg === undefined) return i18n.t('sizes.from', { min: formatWeight(minWeightKg) });
  const values = { min: formatNumber(minWeightKg), max: formatWeight(maxWeightKg) };
  return i18n.t(minWeightKg === 0 ? 'sizes.upTo' : 'sizes.between', values);
}

/** "Sow × 3 · 600 kg" */
function formatGroup(group: SizeGroup): string {
  return `${formatClassName(group)} × ${formatNumber(group.head)} · ${formatWeight(group.weightKg)}`;
}

/** Returns undefined for no groups. */
export function formatGroups(groups: readonly SizeGroup[] = []): string | undefined {
  return groups.map(formatGroup).join(i18n.t('sizes.separator')) || undefined;
}

/** The groups of a split inspection, and otherwise only the name of its class, whose quantities are the inspection's. */
export function formatInspectionSizes(inspection: Inspection | undefined): string | undefined {
  const groups = listSizeGroups(inspection);
  return groups.length === 1 ? groups.map(formatClassName).join() : formatGroups(groups);
}

/** "Sow × 3 · 60 kg is 20 kg each; the class is 150 kg or more" */
export function formatClassMismatch(group: SizeGroup, range: WeightRange): string {
  return i18n.t('sizes.mismatch', {
    group: formatGroup(group),
    each: formatWeight(group.weightKg / group.head),
    range: formatClassRange(range),
  });
}

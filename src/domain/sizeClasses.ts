import type { Inspection, SizeClass, SizeGroup } from '@/types/api';

import type { Load } from './caseFacts';
import { toHundredths } from './weight';

// server/internal/sizeclass has the same rules.

type Quantities = Omit<Load, 'species'>;

/** An average exactly at a limit is within the class. */
export function isAverageInClass(sizeClass: SizeClass, { head, weightKg }: Quantities): boolean {
  const { minWeightKg, maxWeightKg = Infinity } = sizeClass;
  const weight = toHundredths(weightKg);
  return weight >= toHundredths(minWeightKg) * head && weight <= toHundredths(maxWeightKg) * head;
}

/** An average on the boundary between two classes is in the heavier one. sizeClasses ascend by weight. */
export function findAverageClass(sizeClasses: readonly SizeClass[], load: Load): SizeClass | undefined {
  return sizeClasses.findLast((sizeClass) => sizeClass.species === load.species && isAverageInClass(sizeClass, load));
}

export function sumGroups(groups: readonly Quantities[]): Quantities {
  return {
    head: groups.reduce((sum, { head }) => sum + head, 0),
    weightKg: groups.reduce((sum, { weightKg }) => sum + toHundredths(weightKg), 0) / 100,
  };
}

/** Returns an inspection's groups, or all its animals as one group in the class of their average weight. */
export function listSizeGroups(inspection: Inspection | undefined): SizeGroup[] {
  if (inspection?.groups?.length) return inspection.groups;
  if (!inspection?.sizeClass) return [];
  const { sizeClass, head, weightKg } = inspection;
  return [{ sizeClassId: sizeClass.id, name: sizeClass.name, englishName: sizeClass.englishName, head, weightKg }];
}

/** Compares the classes and quantities of two splits, and not their names or order. */
export function areSameGroups(first: readonly SizeGroup[] = [], second: readonly SizeGroup[] = []): boolean {
  const getKey = (groups: readonly SizeGroup[]): string =>
    groups
      .map(({ sizeClassId, head, weightKg }) => `${sizeClassId} ${head} ${weightKg}`)
      .sort()
      .join();
  return getKey(first) === getKey(second);
}

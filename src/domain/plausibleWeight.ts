import type { Species } from '@/types/api';

import type { Load } from './caseFacts';
import { toHundredths } from './weight';

/** Generous, from a stillborn animal to the heaviest breeding stock. Both ends are within the range. */
export const kgPerHeadRanges: Record<Species, { min: number; max: number }> = {
  pig: { min: 0.2, max: 500 },
  cattle: { min: 8, max: 1500 },
  sheep: { min: 0.5, max: 200 },
  poultry: { min: 0.02, max: 25 },
  other: { min: 0.01, max: 2000 },
};

export function isWeightPlausible({ species, head, weightKg }: Load): boolean {
  const { min, max } = kgPerHeadRanges[species];
  const weight = toHundredths(weightKg);
  return weight >= toHundredths(min) * head && weight <= toHundredths(max) * head;
}

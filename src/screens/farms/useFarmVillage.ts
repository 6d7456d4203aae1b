import { formatVillageWithTownship } from '@/format/caseText';
import { useAppSelector } from '@/store/hooks';
import { selectRegionTree } from '@/store/regions';
import type { Case, Farm } from '@/types/api';

interface FarmVillage {
  names?: Pick<Case, 'village' | 'township'>;
  text?: string;
}

/** A downloaded farm has no names of regions, which are in the county's tree. A supervisor has no tree, and reads each farm whole. */
export function useFarmVillage({ regionId, village, township }: Farm): FarmVillage {
  const entry = useAppSelector((state) => selectRegionTree(state).villagesById.get(regionId));
  const names = entry ?? (village && { village, township });
  return { names, text: names && formatVillageWithTownship(names) };
}

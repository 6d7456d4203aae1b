import { useAppSelector } from '@/store/hooks';
import { selectRegionTree } from '@/store/regions';
import type { Case } from '@/types/api';

/** Returns the lookup of the names that an unsent case shows for its village. */
export function useVillageNames(): (regionId: string) => Pick<Case, 'village' | 'township'> {
  const tree = useAppSelector(selectRegionTree);
  return (regionId) => {
    const entry = tree.villagesById.get(regionId);
    return { village: entry?.village ?? { id: regionId, name: '' }, township: entry?.township };
  };
}

import type { Region } from '@/types/api';
import type { Position } from '@/types/position';

import { getPosition } from './distance';
import { buildVillageTerms, rankVillage, type VillageTerms } from './regionNames';
import { normalizeSearchText } from './text';

/** A village with its township. Village names repeat within a county, so the two always appear together. */
export interface VillageEntry {
  village: Region;
  township?: Region;
  terms: VillageTerms;
}

export interface TownshipEntry {
  /** The county itself for villages that sit directly under it. */
  parent: Region;
  villages: VillageEntry[];
}

export interface RegionTree {
  regionsById: Map<string, Region>;
  /** Has the retired villages too, which stored cases and drafts can name. */
  villagesById: Map<string, VillageEntry>;
  /** The villages that a new case can be in. */
  townships: TownshipEntry[];
}

export function buildRegionTree(regions: readonly Region[]): RegionTree {
  const regionsById = new Map(regions.map((region) => [region.id, region]));
  const villagesById = new Map<string, VillageEntry>();
  const townshipsById = new Map<string, TownshipEntry>();

  for (const village of regions.filter((region) => region.level === 'village').sort(compareByPinyin)) {
    const parent = regionsById.get(village.parentId ?? '');
    if (!parent) continue;
    const township = parent.level === 'township' ? parent : undefined;
    const entry = { village, township, terms: buildVillageTerms(village, township) };
    villagesById.set(village.id, entry);
    if (village.isRetired) continue;
    const townshipEntry = townshipsById.get(parent.id) ?? { parent, villages: [] };
    townshipEntry.villages.push(entry);
    townshipsById.set(parent.id, townshipEntry);
  }
  const townships = [...townshipsById.values()].sort((first, second) => compareByPinyin(first.parent, second.parent));
  return { regionsById, villagesById, townships };
}

/** Returns the villages that match Chinese, pinyin or pinyin initials, best match first. */
export function searchVillages(tree: RegionTree, searchText: string): VillageEntry[] {
  const query = normalizeSearchText(searchText);
  return [...tree.villagesById.values()]
    .filter(({ village }) => !village.isRetired)
    .flatMap((entry) => {
      const rank = rankVillage(entry.terms, query);
      return rank === undefined ? [] : [{ entry, rank }];
    })
    .sort((first, second) => first.rank - second.rank)
    .map(({ entry }) => entry);
}

/** Returns the centre of regionId, or of its nearest ancestor that has one. */
export function findNearestCentre(tree: RegionTree, regionId: string | undefined): Position | undefined {
  const region = tree.regionsById.get(regionId ?? '');
  return region && (getPosition(region) ?? findNearestCentre(tree, region.parentId));
}

function compareByPinyin(first: Region, second: Region): number {
  const firstKey = first.pinyinName ?? first.name;
  const secondKey = second.pinyinName ?? second.name;
  if (firstKey === secondKey) return 0;
  return firstKey < secondKey ? -1 : 1;
}

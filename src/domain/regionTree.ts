import type { Region } from '@/types/api';
import type { Position } from '@/types/position';

import { getPosition } from './distance';
import { normalizeSearchText } from './text';

/** A village with its township. Village names repeat within a county, so the two always appear together. */
export interface VillageEntry {
  village: Region;
  township?: Region;
  /** The name, the pinyin and the pinyin initials, normalized. */
  searchTerms: string[];
  townshipSearchTerms: string[];
}

export interface TownshipEntry {
  /** The county itself for villages that sit directly under it. */
  parent: Region;
  villages: VillageEntry[];
}

export interface RegionTree {
  regionsById: Map<string, Region>;
  villagesById: Map<string, VillageEntry>;
  townships: TownshipEntry[];
}

// In pinyin, n, ng and r end a syllable unless a vowel follows them.
const PINYIN_SYLLABLE = /[^aeiouv' ]*[aeiouv]+(?:(?:ng|n|r)(?![aeiouv]))?/g;

export function buildRegionTree(regions: readonly Region[]): RegionTree {
  const regionsById = new Map(regions.map((region) => [region.id, region]));
  const villagesById = new Map<string, VillageEntry>();
  const townshipsById = new Map<string, TownshipEntry>();

  for (const village of regions.filter((region) => region.level === 'village').sort(compareByPinyin)) {
    const parent = regionsById.get(village.parentId ?? '');
    if (!parent) continue;
    const township = parent.level === 'township' ? parent : undefined;
    const entry = {
      village,
      township,
      searchTerms: listSearchTerms(village),
      townshipSearchTerms: township ? listSearchTerms(township) : [],
    };
    villagesById.set(village.id, entry);
    const townshipEntry = townshipsById.get(parent.id) ?? { parent, villages: [] };
    townshipEntry.villages.push(entry);
    townshipsById.set(parent.id, townshipEntry);
  }
  const townships = [...townshipsById.values()].sort((first, second) => compareByPinyin(first.parent, second.parent));
  return { regionsById, villagesById, townships };
}

/** Returns the villages that match Chinese, pinyin or pinyin initials, best match first. */
export function searchVillages(tree: RegionTree, searchText: string): VillageEntry[] {
  const text = normalizeSearchText(searchText).replaceAll('ü', 'v');
  return [...tree.villagesById.values()]
    .map((entry) => ({ entry, rank: rankVillage(entry, text) }))
    .filter(({ rank }) => rank !== -1)
    .sort((first, second) => first.rank - second.rank)
    .map(({ entry }) => entry);
}

/** Returns the centre of regionId, or of its nearest ancestor that has one. */
export function findNearestCentre(tree: RegionTree, regionId: string | undefined): Position | undefined {
  const region = tree.regionsById.get(regionId ?? '');
  return region && (getPosition(region) ?? findNearestCentre(tree, region.parentId));
}

/** Returns the index of the first kind of match that holds, or -1. */
function rankVillage({ searchTerms, townshipSearchTerms }: VillageEntry, text: string): number {
  const matchesTownshipAndVillage = townshipSearchTerms.some((townshipTerm) =>
    searchTerms.some((term) => `${townshipTerm}${term}`.startsWith(text) || `${term}${townshipTerm}`.startsWith(text)),
  );
  return [
    searchTerms.includes(text),
    searchTerms.some((term) => term.startsWith(text)),
    searchTerms.some((term) => term.includes(text)),
    matchesTownshipAndVillage,
  ].indexOf(true);
}

function listSearchTerms({ name, pinyinName = '' }: Region): string[] {
  const syllables = pinyinName.toLowerCase().match(PINYIN_SYLLABLE) ?? [];
  // The pinyin name leaves out the suffix for the level, which people may or may not type.
  const spellings = name.endsWith('村') ? [syllables, [...syllables, 'cun']] : [syllables];
  return [
    name,
    name.replace(/(村|社区|镇|乡|街道)$/, ''),
    ...spellings.map((spelling) => spelling.join('')),
    ...spellings.map((spelling) => spelling.map((syllable) => syllable.charAt(0)).join('')),
  ].filter((term) => term !== '');
}

function compareByPinyin(first: Region, second: Region): number {
  const firstKey = first.pinyinName ?? first.name;
  const secondKey = second.pinyinName ?? second.name;
  if (firstKey === secondKey) return 0;
  return firstKey < secondKey ? -1 : 1;
}

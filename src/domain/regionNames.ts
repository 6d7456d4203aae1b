import type { RegionName } from '@/types/api';

import { normalizeSearchText } from './text';

// The server has these rules in SQL, and testdata/rule_examples.json holds both to them.

// In pinyin, n, ng and r end a syllable unless a vowel follows them.
const PINYIN_SYLLABLE = /[b-df-hj-np-tw-z]*[aeiouv]+(?:(?:ng|n|r)(?![aeiouv]))?/g;
/** A pinyin name leaves out the suffix of its level, which people may or may not type. */
const PINYIN_BY_SUFFIX = { 村: 'cun', 社区: 'shequ', 镇: 'zhen', 乡: 'xiang', 街道: 'jiedao' };

interface RegionTerms {
  /** The name, the pinyin and the pinyin initials. */
  texts: string[];
  /** Every whole way to type the name. */
  spellings: string[];
}

/** The normalized texts that find a village. */
export interface VillageTerms {
  village: RegionTerms;
  township?: RegionTerms;
}

/** The statistics bureau lists the committee that governs a place, as in 吴畈村村民委员会. People name the place. */
export function shortenRegionName(name: string): string {
  return name
    .replace(/村?村民?委员?会$/, '村')
    .replace(/(社区居?|居)民?委员?会$/, '社区')
    .replace(/街道办事处$/, '街道');
}

export function isCommunity(village: RegionName): boolean {
  return normalizeSearchText(shortenRegionName(village.name)).endsWith('社区');
}

export function buildVillageTerms(village: RegionName, township: RegionName | undefined): VillageTerms {
  return {
    village: buildRegionTerms(village, isCommunity(village) ? 'community' : 'village'),
    township: township && buildRegionTerms(township, 'township'),
  };
}

/** Returns 0 for the closest kind of match of a normalized query and more for a looser one, or undefined for none. */
export function rankVillage({ village, township }: VillageTerms, query: string): number | undefined {
  if (village.spellings.includes(query)) return 0;
  if (village.spellings.some((spelling) => spelling.startsWith(query))) return 1;
  if (village.texts.some((text) => text.includes(query))) return 2;
  return township && (startsPair(query, township, village) || startsPair(query, village, township)) ? 3 : undefined;
}

/** Reports whether query is the start of a spelling of first that one of second follows. */
function startsPair(query: string, first: RegionTerms, second: RegionTerms): boolean {
  return first.spellings.some((spelling) =>
    query.startsWith(spelling)
      ? second.spellings.some((next) => next.startsWith(query.slice(spelling.length)))
      : spelling.startsWith(query),
  );
}

function buildRegionTerms({ name, pinyinName = '' }: RegionName, englishSuffix: string): RegionTerms {
  const shortName = normalizeSearchText(shortenRegionName(name));
  const [suffix = '', suffixPinyin = ''] =
    Object.entries(PINYIN_BY_SUFFIX).find(([end]) => shortName.endsWith(end)) ?? [];
  const pinyin = normalizeSearchText(pinyinName);
  const initials = getPinyinInitials(pinyinName);
  const spellings = [
    shortName,
    shortName.slice(0, shortName.length - suffix.length),
    normalizeSearchText(name),
    ...(pinyin ? [pinyin, pinyin + suffixPinyin, pinyin + englishSuffix] : []),
    ...(initials ? [initials, initials + getPinyinInitials(suffixPinyin)] : []),
  ];
  return { texts: [shortName, pinyin, initials], spellings: [...new Set(spellings)].filter(Boolean) };
}

function getPinyinInitials(pinyin: string): string {
  const syllables = pinyin.toLowerCase().replaceAll('ü', 'v').match(PINYIN_SYLLABLE) ?? [];
  return syllables.map((syllable) => syllable.charAt(0)).join('');
}

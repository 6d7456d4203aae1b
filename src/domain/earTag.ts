import type { Case, Species } from '@/types/api';

import { isValidRecord } from './caseFacts';
import { compactText } from './text';

const NATIONAL_TAG = /^\d{15}$/;
const PLAIN_TAG = /^[A-Z0-9]{4,32}$/;
/** Tags on one farm come from one batch, so they differ only in their last digits. */
const VARYING_DIGIT_COUNT = 3;

const speciesByFirstDigit: Record<string, Species> = { 1: 'pig', 7: 'pig', 2: 'cattle', 3: 'sheep' };

/** Returns the stored form of a typed or scanned tag, or undefined if the text is not a tag. */
export function normalizeEarTag(text: string): string | undefined {
  const compact = compactText(text).toUpperCase();
  // A scanned URL or label wraps the national number in other text. Its digit runs are read first as
  // written, then without separators, because a separator can either end the number or group its digits.
  const wrappedTag = /\D/.test(compact)
    ? (findNationalTag(text.normalize('NFKC')) ?? findNationalTag(compact))
    : undefined;
  return wrappedTag ?? (PLAIN_TAG.test(compact) ? compact : undefined);
}

function findNationalTag(text: string): string | undefined {
  const runs = (text.match(/\d+/g) ?? []).filter((run) => NATIONAL_TAG.test(run));
  return runs.length === 1 ? runs[0] : undefined;
}

/** Groups a national tag as species, county and serial. */
export function formatEarTag(tagNo: string): string {
  return tagNo.replace(/^(\d)(\d{6})(\d{8})$/, '$1 $2 $3');
}

/** Returns the species that a national tag is issued for. */
export function getTagSpecies(tagNo: string): Species | undefined {
  return NATIONAL_TAG.test(tagNo) ? speciesByFirstDigit[tagNo.charAt(0)] : undefined;
}

/** Returns the leading digits that the next national tag probably shares with tagNo. */
export function getTagPrefix(tagNo: string): string | undefined {
  return NATIONAL_TAG.test(tagNo) ? tagNo.slice(0, -VARYING_DIGIT_COUNT) : undefined;
}

/** Returns the case among cases that has reserved tagNo. */
export function findTagHolder(cases: readonly Case[], tagNo: string): Case | undefined {
  return cases.find(
    ({ status, earTags }) => status !== 'cancelled' && earTags.some((tag) => tag.tagNo === tagNo && isValidRecord(tag)),
  );
}

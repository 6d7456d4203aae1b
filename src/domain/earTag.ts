import type { Case, Species } from '@/types/api';

import { isValidRecord } from './caseFacts';
import { compactText } from './text';

const NATIONAL_TAG = /^\d{15}$/;
const PLAIN_TAG = /^[A-Z0-9]{4,32}$/;
/** A keyboard-mode reader can frame its text in control characters, and start it with an AIM identifier such as "]C1". */
const READER_FRAMING = /^[\x01-\x20]*(\][A-Za-z][0-9A-Za-z])?|[\x01-\x20]+$/g;
/** Tags on one farm come from one batch, so they differ only in their last digits. */
const VARYING_DIGIT_COUNT = 3;

const speciesByFirstDigit: Record<string, Species> = { 1: 'pig', 7: 'pig', 2: 'cattle', 3: 'sheep' };

/**
 * Returns the stored form of a typed or scanned tag, or undefined if the text is not a tag. It also accepts what
 * parseNewEarTag refuses, so that every stored number can be searched and re-scanned.
 */
export function normalizeEarTag(enteredText: string): string | undefined {
  const text = removeReaderFraming(enteredText);
  const compact = compactText(text).toUpperCase();
  // A scanned URL or label wraps the national number in other text. Its digit runs are read first as
  // written, then without separators, because a separator can either end the number or group its digits.
  const wrappedTag = /\D/.test(compact) ? (findNationalTag(text) ?? findNationalTag(compact)) : undefined;
  return wrappedTag ?? (PLAIN_TAG.test(compact) ? compact : undefined);
}

export function removeReaderFraming(text: string): string {
  return text.normalize('NFKC').replace(READER_FRAMING, '');
}

export function isNationalTag(tagNo: string): boolean {
  return NATIONAL_TAG.test(tagNo);
}

function findNationalTag(text: string): string | undefined {
  const runs = (text.match(/\d+/g) ?? []).filter(isNationalTag);
  return runs.length === 1 ? runs[0] : undefined;
}

/** Groups a national tag as species, county and serial. */
export function formatEarTag(tagNo: string): string {
  return tagNo.replace(/^(\d)(\d{6})(\d{8})$/, '$1 $2 $3');
}

/** Returns the species that a national tag is issued for. */
export function getTagSpecies(tagNo: string): Species | undefined {
  return isNationalTag(tagNo) ? speciesByFirstDigit[tagNo.charAt(0)] : undefined;
}

/** Returns the leading digits that the next national tag probably shares with tagNo. */
export function getTagPrefix(tagNo: string): string | undefined {
  return isNationalTag(tagNo) ? tagNo.slice(0, -VARYING_DIGIT_COUNT) : undefined;
}

/** Returns the case among cases that has reserved one of tagNos. */
export function findTagHolder(cases: readonly Case[], ...tagNos: string[]): Case | undefined {
  const tagNoSet = new Set(tagNos);
  return cases.find(
    ({ status, earTags }) =>
      status !== 'cancelled' && earTags.some((tag) => tagNoSet.has(tag.tagNo) && isValidRecord(tag)),
  );
}

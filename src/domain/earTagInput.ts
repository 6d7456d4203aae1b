import type { Case, Problem } from '@/types/api';

import { findTagHolder, isNationalTag, normalizeEarTag, removeReaderFraming } from './earTag';
import type { Failure } from './failure';
import { compactText } from './text';

// The rules for a new tag. server/internal/cases/eartag_input.go has the same ones.

/** Two farms' shorter numbers often differ by one digit. */
const MIN_NEAR_DUPLICATE_LENGTH = 8;

/** The most valid tags of a case, and the most of a receipt. */
export const MAX_TAG_COUNT = 20_000;

// These two match text without separators.
const COMPACT_CASE_CODE = /^[0-9A-F]{12}[1-8][0-9A-F]{3}[89AB][0-9A-F]{15}$/;
const COMPACT_CASE_NO = /^\d{6}20[2-9]\d(0[1-9]|1[0-2])[0-3]\d{4,7}$/;
const SEPARATED_CASE_NO = /^\d{6}\D+20\d\d(0[1-9]|1[0-2])[0-3]\d\D+\d{1,6}$/;

// Each has the letters and the serial of a first and a last tag.
const SEPARATED_RANGE = /^([A-Z]*)(\d{3,})\s*(?:[-\u2010-\u2015~至到]+|\.{2,}|TO)\s*([A-Z]*)(\d{3,})$/;
const COMPACT_RANGE = /^([A-Z]+)(\d{3,})(?:[~至到]|\.{2,}|TO)?([A-Z]+)(\d{3,})$/;

/** One or two digits too few or too many, a national number with more after it, or two numbers run together. */
const MISCOUNTED_DIGITS = /^(\d{13,14}|\d{16,17}|[1237]\d{17,}|\d{28,})$/;

type ParsedTag =
  { tagNo: string; refusal?: undefined } | { tagNo?: undefined; refusal: Pick<Problem, 'code' | 'digitCount'> };

/** Returns the stored form of a tag, or why the text cannot be one animal's tag. Any of storedTagNos is accepted. */
export function parseNewEarTag(enteredText: string, storedTagNos: readonly string[] = []): ParsedTag {
  const tagNo = normalizeEarTag(enteredText);
  if (tagNo && storedTagNos.includes(tagNo)) return { tagNo };

  const text = removeReaderFraming(enteredText).toUpperCase();
  const compact = compactText(text);
  if (COMPACT_CASE_CODE.test(compact) || COMPACT_CASE_NO.test(compact) || SEPARATED_CASE_NO.test(text)) {
    return { refusal: { code: 'tag_is_case_code' } };
  }
  if (isTagRange(SEPARATED_RANGE, text) || isTagRange(COMPACT_RANGE, compact)) {
    return { refusal: { code: 'tag_is_range' } };
  }
  const digitCount = countMiscountedDigits(compact);
  if (digitCount > 0 && !isNationalTag(tagNo ?? '')) return { refusal: { code: 'tag_digit_count', digitCount } };
  return tagNo ? { tagNo } : { refusal: { code: 'invalid_field' } };
}

/** Like parseNewEarTag, for a case or a receipt that already has tagNos and takes no more than MAX_TAG_COUNT. */
export function parseNextEarTag(
  enteredText: string,
  tagNos: readonly string[],
  storedTagNos: readonly string[],
): ParsedTag {
  const parsed = parseNewEarTag(enteredText, storedTagNos);
  const isOverLimit = tagNos.length >= MAX_TAG_COUNT && parsed.tagNo && !tagNos.includes(parsed.tagNo);
  return isOverLimit ? { refusal: { code: 'tag_limit_reached' } } : parsed;
}

/** A descending pair such as 2023-0045 is a year and a serial. */
function isTagRange(pattern: RegExp, text: string): boolean {
  const [, firstLetters, firstSerial = '', lastLetters, lastSerial = ''] = pattern.exec(text) ?? [];
  if (lastLetters) return firstLetters === lastLetters;
  return firstSerial.length === lastSerial.length && firstSerial < lastSerial;
}

/** Returns 0 if compact has no digits that are meant as a national number. */
function countMiscountedDigits(compact: string): number {
  return (compact.match(/\d+/g) ?? []).filter((run) => isNationalTag(run) || MISCOUNTED_DIGITS.test(run)).join('')
    .length;
}

/**
 * Returns the numbers that tagNo could be, had a digit been added or dropped. A national number has none, because it is
 * the right one of any such pair.
 */
export function listNearDuplicates(tagNo: string): string[] {
  if (isNationalTag(tagNo) || tagNo.length < MIN_NEAR_DUPLICATE_LENGTH) return [];
  return Array.from({ length: tagNo.length + 1 }, (_, index) => {
    const [start, end] = [tagNo.slice(0, index), tagNo.slice(index)];
    const longerTagNos = [...'0123456789'].map((digit) => start + digit + end);
    return /^\d/.test(end) ? [...longerTagNos, start + end.slice(1)] : longerTagNos;
  })
    .flat()
    .filter(({ length }) => length >= MIN_NEAR_DUPLICATE_LENGTH);
}

/** Returns the refusal of a number that one of otherCases holds, exactly or but for a digit. */
export function findTagConflict(otherCases: readonly Case[], tagNo: string): Failure | undefined {
  const holder = findTagHolder(otherCases, tagNo);
  if (holder) return { code: 'tag_duplicate', otherCaseNo: holder.caseNo };
  const nearHolder = findTagHolder(otherCases, ...listNearDuplicates(tagNo));
  return nearHolder && { code: 'tag_near_duplicate', otherCaseNo: nearHolder.caseNo };
}

/** Reports whether tagNo may be a half-typed national number. One confirmation covers a case's numbers of one pattern. */
export function needsTagConfirmation(tagNo: string, caseTagNos: readonly string[]): boolean {
  const getPattern = (text: string): string => text.replace(/\d/g, '0');
  return !isNationalTag(tagNo) && !caseTagNos.map(getPattern).includes(getPattern(tagNo));
}

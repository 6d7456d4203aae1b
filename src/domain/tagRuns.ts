import type { Case, EarTag, SpareTagRange } from '@/types/api';

import { isValidRecord } from './caseFacts';
import { findTagHolder, normalizeEarTag, removeReaderFraming } from './earTag';
import type { Failure } from './failure';
import { compactText } from './text';

// A run is consecutive spare tags, entered by its two ends. server/internal/sparetag has the same rules.

export const MAX_RUN_LENGTH = 1000;
/** Fewer consecutive tags are listed one by one. */
const MIN_FOLDED_LENGTH = 6;
/** A longer serial is a national number, or a miscounted one. */
const SERIAL_TAG = /^([A-Z0-9]*[A-Z])?(\d{1,12})$/;
const RANGE_TEXT = /^(.*?\d{3,})\s*(?:[-\u2010-\u2015~至到]+|\.{2,}|TO)\s*([A-Z].*|\d+)$/;
const COMPACT_RANGE_TEXT = /^([A-Z]+\d+)([A-Z]+\d+)$/;

export interface RunEnds {
  firstTagNo: string;
  lastTagNo: string;
}

export type RunError = 'firstInvalid' | 'lastInvalid' | 'descending' | 'tooLong';

function splitSerial(tagNo: string): { prefix: string; serial: number } | undefined {
  const [, prefix = '', digits] = SERIAL_TAG.exec(tagNo) ?? [];
  return digits === undefined ? undefined : { prefix, serial: Number(digits) };
}

function hasSamePattern(tagNo: string, otherTagNo: string): boolean {
  const prefix = splitSerial(tagNo)?.prefix;
  return prefix !== undefined && prefix === splitSerial(otherTagNo)?.prefix && tagNo.length === otherTagNo.length;
}

/** Returns the number that is offset after tagNo, or undefined if tagNo has no serial. */
export function offsetTagNo(tagNo: string, offset: number): string | undefined {
  const parts = splitSerial(tagNo);
  return parts && parts.prefix + String(parts.serial + offset).padStart(tagNo.length - parts.prefix.length, '0');
}

/** Returns the numbers of a run in their stored form, or why its ends make none. lastText may be only the last digits. */
export function parseRun(firstText: string, lastText: string): { tagNos: string[]; error?: RunError } {
  const firstTagNo = normalizeEarTag(firstText) ?? '';
  const first = splitSerial(firstTagNo);
  if (!first) return { tagNos: [], error: 'firstInvalid' };
  const lastPart = compactText(removeReaderFraming(lastText)).toUpperCase();
  const lastTagNo = /^\d+$/.test(lastPart) ? firstTagNo.slice(0, -lastPart.length) + lastPart : lastPart;
  if (!hasSamePattern(firstTagNo, lastTagNo)) return { tagNos: [], error: 'lastInvalid' };
  const length = Number(lastTagNo.slice(first.prefix.length)) - first.serial + 1;
  if (length < 1 || length > MAX_RUN_LENGTH) return { tagNos: [], error: length < 1 ? 'descending' : 'tooLong' };
  return { tagNos: Array.from({ length }, (_, index) => offsetTagNo(firstTagNo, index) ?? '') };
}

/** Returns the two ends of text that parseNewEarTag has refused as a range, such as B0001-B0040. */
export function splitRangeText(enteredText: string): RunEnds {
  const text = removeReaderFraming(enteredText).toUpperCase();
  const [, first = text, last = ''] = RANGE_TEXT.exec(text) ?? COMPACT_RANGE_TEXT.exec(compactText(text)) ?? [];
  return { firstTagNo: compactText(first), lastTagNo: compactText(last) };
}

export function getRunEnds(tagNos: readonly string[]): RunEnds {
  return { firstTagNo: tagNos[0] ?? '', lastTagNo: tagNos.at(-1) ?? '' };
}

/** Returns the id that the server gives the tag at index of a run. */
export function deriveRunTagId(runId: string, index: number): string {
  return runId.replace(
    /-([0-9a-f]{4})/i,
    (_, digits: string) => `-${(parseInt(digits, 16) ^ (index + 1)).toString(16).padStart(4, '0')}`,
  );
}

export function isIssued(tagNo: string, ranges: readonly SpareTagRange[]): boolean {
  return ranges.some(
    ({ firstTagNo, lastTagNo }) => hasSamePattern(tagNo, firstTagNo) && tagNo >= firstTagNo && tagNo <= lastTagNo,
  );
}

/** Returns the refusal that names the first of tagNos that one of otherCases holds. */
export function findRunConflict(
  otherCases: readonly Case[],
  tagNos: readonly string[],
): (Failure & { tagNo: string }) | undefined {
  const holders = otherCases.filter((record) => findTagHolder([record], ...tagNos));
  for (const tagNo of holders.length > 0 ? tagNos : []) {
    const holder = findTagHolder(holders, tagNo);
    if (holder) return { code: 'tag_duplicate', tagNo, otherCaseNo: holder.caseNo };
  }
  return undefined;
}

/** One tag, or a run that is shown as one. */
export type Fold<Tag> = [Tag, ...Tag[]];

/**
 * Folds each long run among the tags that have one key, at the position of its first tag. A tag without a key stays alone.
 */
export function foldRuns<Tag extends { tagNo: string }>(
  tags: readonly Tag[],
  getKey: (tag: Tag) => string | undefined,
): Fold<Tag>[] {
  const openRunsByNextTag = new Map<string, Fold<Tag>>();
  const runsByTag = new Map<Tag, Fold<Tag>>();
  const foldableTags = tags.filter((tag) => getKey(tag) !== undefined && SERIAL_TAG.test(tag.tagNo));
  for (const tag of foldableTags.sort((first, second) => (first.tagNo < second.tagNo ? -1 : 1))) {
    const openRun = openRunsByNextTag.get(`${getKey(tag)} ${tag.tagNo}`);
    openRun?.push(tag);
    const run = openRun ?? [tag];
    openRunsByNextTag.delete(`${getKey(tag)} ${tag.tagNo}`);
    openRunsByNextTag.set(`${getKey(tag)} ${offsetTagNo(tag.tagNo, 1)}`, run);
    runsByTag.set(tag, run);
  }
  return tags.flatMap((tag): Fold<Tag>[] => {
    const run = runsByTag.get(tag);
    if (!run || run.length < MIN_FOLDED_LENGTH) return [[tag]];
    return run[0] === tag ? [run] : [];
  });
}

/** Folds the spare tags that were entered at one time and are in one state. */
export function foldEarTags(tags: readonly EarTag[]): Fold<EarTag>[] {
  return foldRuns(tags, (tag) =>
    tag.isSpare ? `${tag.scannedAt} ${isValidRecord(tag)} ${tag.isLate === true}` : undefined,
  );
}

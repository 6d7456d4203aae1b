import { z } from 'zod';

import type { Case, RefusedTag, TraceQuery } from '@/types/api';

import { normalizeEarTag } from './earTag';
import { compactText, normalizeSearchText } from './text';

const MIN_SEARCH_LENGTH = 4;
const MAX_RECENT_SEARCH_COUNT = 8;
const CASE_NO_PART_COUNT = 3;
const MIN_SEQUENCE_LENGTH = 3;

const caseCodeSchema = z.string().trim().toLowerCase().pipe(z.guid());

/** Returns the case id in a scanned case code, or undefined for any other text. */
export function parseCaseCode(text: string): string | undefined {
  return caseCodeSchema.safeParse(text).data;
}

/** Returns the query for typed or scanned text, or undefined while the text is too short to match anything. */
export function buildTraceQuery(text: string): TraceQuery | undefined {
  const caseId = parseCaseCode(text);
  if (caseId) return { caseId };
  return compactText(text).length >= MIN_SEARCH_LENGTH ? { tag: text, caseNo: text } : undefined;
}

/** Returns a typed case number without its separators. Its last part may lack the leading zeros. */
export function getCaseNoDigits(text: string): string {
  const parts = text.normalize('NFKC').match(/\d+/g) ?? [];
  const [county, date, sequence = ''] = parts;
  return (
    parts.length === CASE_NO_PART_COUNT ? [county, date, sequence.padStart(MIN_SEQUENCE_LENGTH, '0')] : parts
  ).join('');
}

/** Returns those of cases that GET /trace would return. */
export function searchTraces(cases: readonly Case[], { caseId, tag, caseNo }: TraceQuery): Case[] {
  const tagSuffix = tag && normalizeEarTag(tag);
  const caseNoDigits = caseNo && getCaseNoDigits(caseNo);
  return cases.filter(
    (record) =>
      record.id === caseId ||
      (caseNoDigits && getCaseNoDigits(record.caseNo) === caseNoDigits) ||
      (tagSuffix && record.earTags.some(({ tagNo }) => tagNo.endsWith(tagSuffix))),
  );
}

/** Returns the refused attempts on cases that GET /trace would return. */
export function searchRefusedTags(cases: readonly Case[], query: TraceQuery): RefusedTag[] {
  const tagSuffix = query.tag && normalizeEarTag(query.tag);
  const tracedTags = searchTraces(cases, query).flatMap(({ earTags }) =>
    earTags.filter(({ voidReason }) => !voidReason),
  );
  const isMatch = ({ tagNo, caseId }: RefusedTag): boolean =>
    (tagSuffix && tagNo.endsWith(tagSuffix)) || tracedTags.some((tag) => tag.tagNo === tagNo && tag.caseId !== caseId);
  return cases
    .flatMap(({ id: caseId, caseNo, village, anomalies }) =>
      anomalies
        .filter(({ type }) => type === 'tag_duplicate')
        .map(({ figures: { tagNo = '' }, createdAt }) => ({ tagNo, loggedAt: createdAt, caseId, caseNo, village })),
    )
    .filter(isMatch)
    .sort((first, second) => Date.parse(second.loggedAt) - Date.parse(first.loggedAt));
}

export interface RecentSearch {
  text: string;
  /** Present if the search found one case. */
  caseId?: string;
}

/** Returns searches with added first. It replaces its other spellings, and a newest one that was its first part. */
export function addRecentSearch(searches: readonly RecentSearch[], added: RecentSearch): RecentSearch[] {
  const addedText = normalizeSearchText(added.text);
  const others = searches.filter(({ text }, index) =>
    index === 0 ? !addedText.startsWith(normalizeSearchText(text)) : addedText !== normalizeSearchText(text),
  );
  return [added, ...others].slice(0, MAX_RECENT_SEARCH_COUNT);
}

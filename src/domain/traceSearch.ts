import { z } from 'zod';

import type { Case, TraceQuery } from '@/types/api';

import { normalizeEarTag } from './earTag';
import { compactText } from './text';

const MIN_SEARCH_LENGTH = 4;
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

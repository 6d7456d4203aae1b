import { z } from 'zod';

import type { Case, TraceQuery } from '@/types/api';

import { normalizeEarTag } from './earTag';
import { compactText } from './text';

const MIN_SEARCH_LENGTH = 4;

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

/** Returns those of cases that GET /trace would return. */
export function searchTraces(cases: readonly Case[], { caseId, tag, caseNo }: TraceQuery): Case[] {
  const tagSuffix = tag && normalizeEarTag(tag);
  return cases.filter(
    (record) =>
      record.id === caseId ||
      (caseNo !== undefined && compactText(record.caseNo) === compactText(caseNo)) ||
      (tagSuffix && record.earTags.some(({ tagNo }) => tagNo.endsWith(tagSuffix))),
  );
}

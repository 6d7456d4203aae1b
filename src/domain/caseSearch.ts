import type { Case, CaseStatus } from '@/types/api';

import { normalizeSearchText } from './text';

export interface CaseFilter {
  status?: CaseStatus;
  searchText: string;
}

/** Returns the cases that GET /cases would return for filter. */
export function filterCases(cases: readonly Case[], filter: CaseFilter): Case[] {
  const text = normalizeSearchText(filter.searchText);
  return cases.filter(
    (record) => (!filter.status || record.status === filter.status) && (text === '' || containsText(record, text)),
  );
}

function containsText(record: Case, text: string): boolean {
  const { caseNo, reporterPhone, reporterName, village } = record;
  return [caseNo, reporterPhone, reporterName, village.name, village.pinyinName ?? ''].some((field) =>
    normalizeSearchText(field).includes(text),
  );
}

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
    (record) =>
      (!filter.status || record.status === filter.status) && (text === '' || getSearchedText(record).includes(text)),
  );
}

/** Normalizing thousands of cases is too slow to repeat on every keystroke. */
const searchedTexts = new WeakMap<Case, string>();

function getSearchedText(record: Case): string {
  let text = searchedTexts.get(record);
  if (text === undefined) {
    const { caseNo, reporterPhone, reporterName, village } = record;
    // Nobody can type NUL, so no match spans two fields.
    text = normalizeSearchText([caseNo, reporterPhone, reporterName, village.name, village.pinyinName].join('\0'));
    searchedTexts.set(record, text);
  }
  return text;
}

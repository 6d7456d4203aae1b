import type { Case, CaseStatus } from '@/types/api';

import { getLocalNumber, isMobilePhone, normalizePhone } from './phone';
import { buildVillageTerms, rankVillage, type VillageTerms } from './regionNames';
import { normalizeSearchText } from './text';

/** A county code, a date and a sequence number. */
const WHOLE_CASE_NO_DIGITS = /^\d{6}20\d{6}\d{3,}$/;

export interface CaseFilter {
  status?: CaseStatus;
  searchText: string;
  /** Selects this user's own cases. */
  ownerId?: string;
}

interface CaseTerms {
  phone: string;
  caseNo: string;
  reporterName: string;
  villageTerms: VillageTerms;
}

/** Returns the cases that GET /cases would return for filter. */
export function filterCases(cases: readonly Case[], { status, searchText, ownerId }: CaseFilter): Case[] {
  const query = normalizeQuery(searchText);
  const isMatch = buildMatcher(query);
  return cases.filter(
    (record) =>
      (!status || record.status === status) &&
      (!ownerId || getOwnerId(record) === ownerId) &&
      (query === '' || isMatch(getCaseTerms(record))),
  );
}

/** A case is its collector's, and its creator's until it has one. */
function getOwnerId(record: Case): string {
  return record.collectorId ?? record.createdBy;
}

/** Like normalizeSearchText, for text that can also be a phone number, or the start of one. */
export function normalizeQuery(searchText: string): string {
  return normalizePhone(searchText)?.replace(',', '') ?? normalizeSearchText(searchText).replace(/^\+86/, '');
}

function buildMatcher(query: string): (terms: CaseTerms) => boolean {
  if (isMobilePhone(query)) return ({ phone }) => phone === query;
  if (WHOLE_CASE_NO_DIGITS.test(query)) return ({ caseNo }) => caseNo === query;
  // A case can have a landline without its area code.
  const localNumber = getLocalNumber(query);
  return ({ phone, caseNo, reporterName, villageTerms }) =>
    [phone, caseNo, reporterName].some((text) => text.includes(query)) ||
    phone === localNumber ||
    rankVillage(villageTerms, query) !== undefined;
}

// Normalizing thousands of cases is too slow to repeat on every keystroke, and many cases share a village.
const termsByCase = new WeakMap<Case, CaseTerms>();
const termsByVillageNames = new Map<string, VillageTerms>();

function getCaseTerms(record: Case): CaseTerms {
  const terms = termsByCase.get(record) ?? {
    phone: record.reporterPhone.replace(',', ''),
    caseNo: record.caseNo.replaceAll('-', ''),
    reporterName: normalizeSearchText(record.reporterName),
    villageTerms: getVillageTerms(record),
  };
  termsByCase.set(record, terms);
  return terms;
}

function getVillageTerms({ village, township }: Case): VillageTerms {
  const key = [village.name, village.pinyinName, township?.name, township?.pinyinName].join('\n');
  const terms = termsByVillageNames.get(key) ?? buildVillageTerms(village, township);
  termsByVillageNames.set(key, terms);
  return terms;
}

import type { Case } from '@/types/api';

import type { Caller } from './farms';
import { isSameCaller } from './phone';
import { normalizeSearchText } from './text';
import { isOpen } from './transitions';

/** Returns the open cases that may be of the same animals: those from the same phone, or of the same name and village. */
export function listLikelyDuplicates(
  cases: readonly Case[],
  { reporterPhone, reporterName, regionId }: Caller,
): Case[] {
  const name = normalizeSearchText(reporterName);
  return cases.filter(
    (record) =>
      isOpen(record.status) &&
      (isSameCaller(record.reporterPhone, reporterPhone) ||
        (name !== '' && record.regionId === regionId && normalizeSearchText(record.reporterName) === name)),
  );
}

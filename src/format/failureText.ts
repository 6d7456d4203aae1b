import { isNationalTag } from '@/domain/earTag';
import type { Failure } from '@/domain/failure';
import { i18n } from '@/i18n';

import { isFieldName } from './fieldText';
import { formatList } from './listText';

/** Says, in the user's words, why a request or a save failed. */
export function formatFailure(failure: Failure): string {
  const { code, field, otherCaseNo, digitCount, lockMinutes, missingRequirements = [] } = failure;
  if (lockMinutes) return i18n.t('failures.lockedForMinutes', { count: lockMinutes });
  if (code === 'tag_duplicate' && otherCaseNo) return i18n.t('failures.duplicateOfCase', { caseNo: otherCaseNo });
  if (code === 'tag_near_duplicate' && otherCaseNo) {
    return i18n.t('failures.nearDuplicateOfCase', { caseNo: otherCaseNo });
  }
  if (code === 'tag_digit_count' && digitCount) return i18n.t('failures.countedDigits', { digitCount });
  if (code === 'invalid_field' && isFieldName(field)) {
    return i18n.t('failures.invalidNamedField', { field: i18n.t(`terms.field.${field}`) });
  }
  const missing = formatList(missingRequirements.map((requirement) => i18n.t(`terms.requirement.${requirement}`)));
  // A newer server can have a code that this version of the app does not know.
  return i18n.t([`failures.${code}`, 'failures.invalid_request'], { missing });
}

/** Says why a tag was refused. Two farms can have the same number of their own, and then a spare tag is the way on. */
export function formatTagRefusal(tagNo: string, failure: Failure): string {
  const reason = formatFailure(failure);
  const isHeld = failure.code === 'tag_duplicate' || failure.code === 'tag_near_duplicate';
  return isHeld && !isNationalTag(tagNo) ? i18n.t('failures.useSpareTag', { reason }) : reason;
}

/** Says why a scanned code is no tag. */
export function formatScanRefusal(refusal: Failure): string {
  return refusal.code === 'invalid_field' ? i18n.t('earTags.notATag') : formatFailure(refusal);
}

import type { Failure } from '@/domain/failure';
import { i18n } from '@/i18n';

import { isFieldName } from './fieldText';
import { formatList } from './listText';

/** Says, in the user's words, why a request or a save failed. */
export function formatFailure({ code, field, otherCaseNo, missingRequirements = [] }: Failure): string {
  if (code === 'tag_duplicate' && otherCaseNo) return i18n.t('failures.duplicateOfCase', { caseNo: otherCaseNo });
  if (code === 'invalid_field' && isFieldName(field)) {
    return i18n.t('failures.invalidNamedField', { field: i18n.t(`terms.field.${field}`) });
  }
  const missing = formatList(missingRequirements.map((requirement) => i18n.t(`terms.requirement.${requirement}`)));
  // A newer server can have a code that this version of the app does not know.
  return i18n.t([`failures.${code}`, 'failures.invalid_request'], { missing });
}

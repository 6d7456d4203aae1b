import type { Failure } from '@/domain/outbox/item';
import { i18n } from '@/i18n';
import { terms } from '@/i18n/sections';

export type FieldName = keyof typeof terms.en.field;

export function isFieldName(name: string | undefined): name is FieldName {
  return name !== undefined && name in terms.en.field;
}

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

/** "a, b and c" */
export function formatList(parts: readonly string[]): string {
  const leadingParts = parts.slice(0, -1).join(i18n.t('common.listSeparator'));
  return leadingParts ? i18n.t('common.listEnd', { leadingParts, lastPart: parts.at(-1) }) : (parts[0] ?? '');
}

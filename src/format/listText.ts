import { i18n } from '@/i18n';

/** "a, b and c" */
export function formatList(parts: readonly string[]): string {
  const leadingParts = parts.slice(0, -1).join(i18n.t('common.listSeparator'));
  return leadingParts ? i18n.t('common.listEnd', { leadingParts, lastPart: parts.at(-1) }) : (parts[0] ?? '');
}

/** "a · b · c", without the details that are absent */
export function joinDetails(...details: (string | false | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}

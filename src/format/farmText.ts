import { SPECIES } from '@/domain/caseFacts';
import { formatPhone } from '@/domain/phone';
import { i18n } from '@/i18n';
import type { Species } from '@/types/api';

import { formatAnimals } from './caseText';
import { joinDetails } from './listText';

/** Takes a farm's numbers, or a form's as they were typed. */
export function formatPhones(phones: readonly string[]): string | undefined {
  return phones.filter(Boolean).map(formatPhone).join(i18n.t('common.listSeparator')) || undefined;
}

/** "Pig × 200 · Poultry × 50" */
export function formatHerdSizes(herdSizes: Partial<Record<Species, number | string>> = {}): string | undefined {
  const herds = SPECIES.map((species) => ({ species, head: Number(herdSizes[species]) })).filter(
    ({ head }) => head > 0,
  );
  return joinDetails(...herds.map(formatAnimals)) || undefined;
}

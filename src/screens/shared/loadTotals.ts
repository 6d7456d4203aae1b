import { speciesIcons } from '@/components/caseIcons';
import type { Total } from '@/components/TotalsCard';
import { getLoad } from '@/domain/caseFacts';
import { getHeadUnit } from '@/format/caseText';
import { formatNumber } from '@/format/numberText';
import { i18n } from '@/i18n';
import type { Case } from '@/types/api';

/** The head count and the weight of one case, for a totals card. */
export function buildLoadTotals(record: Case): Total[] {
  const { species, head, weightKg } = getLoad(record);
  return [
    {
      icon: speciesIcons[species],
      label: i18n.t(`terms.species.${species}`),
      value: formatNumber(head),
      unit: getHeadUnit(species),
    },
    {
      icon: 'weight',
      label: i18n.t(record.inspection ? 'caseDetail.weight' : 'caseDetail.estimate'),
      value: formatNumber(weightKg),
      unit: i18n.t('terms.kg'),
    },
  ];
}

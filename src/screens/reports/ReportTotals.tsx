import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Pressable } from '@/components/Pressable';
import { Text } from '@/components/Text';
import { TotalsCard } from '@/components/TotalsCard';
import { formatNumber } from '@/format/numberText';
import type { Report } from '@/types/api';

import { BASES, type Basis, formatTonnes, getQuantities, KILOGRAMS_PER_TONNE } from './figures';

interface ReportTotalsProps {
  report: Pick<Report, 'totals'>;
  basis: Basis;
  onBasisChange: (basis: Basis) => void;
  onPress: () => void;
}

export function ReportTotals({ report, basis, onBasisChange, onPress }: ReportTotalsProps): ReactNode {
  const { t } = useTranslation();
  const { caseCount, head, weightKg } = getQuantities(report.totals, basis);
  const weight =
    weightKg < KILOGRAMS_PER_TONNE
      ? { value: formatNumber(weightKg), unit: t('terms.kg') }
      : { value: formatTonnes(weightKg), unit: t('reports.tonnes') };

  return (
    <View className="overflow-hidden rounded-2xl bg-slate">
      <Pressable role="button" onPress={onPress} className="active:opacity-70">
        <TotalsCard
          totals={[
            { icon: 'clipboard-text-outline', label: t('reports.cases'), value: formatNumber(caseCount) },
            { icon: 'paw', label: t('reports.animals'), value: formatNumber(head), unit: t('terms.mixedHeadUnit') },
            { icon: 'weight', label: t('reports.weight'), ...weight },
          ]}
        />
      </Pressable>
      <View role="radiogroup" aria-label={t('reports.basis')} className="flex-row border-t border-slate-divider">
        {BASES.map((choice) => (
          <Pressable
            key={choice}
            role="radio"
            aria-checked={choice === basis}
            onPress={() => onBasisChange(choice)}
            className="min-h-touch flex-1 items-center justify-center active:opacity-70"
          >
            <View className={`rounded-full px-3 py-1 ${choice === basis ? 'bg-highlight' : 'bg-slate'}`}>
              <Text variant="captionStrong" color={choice === basis ? 'action' : 'secondary-on-slate'}>
                {t(`reports.bases.${choice}`)}
              </Text>
            </View>
          </Pressable>
        ))}
      </View>
    </View>
  );
}

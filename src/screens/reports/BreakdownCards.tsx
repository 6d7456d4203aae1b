import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { speciesIcons, statusStyles } from '@/components/caseIcons';
import { Icon } from '@/components/Icon';
import { Pressable } from '@/components/Pressable';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { formatNumber, formatWeight } from '@/format/numberText';
import { toneColors } from '@/theme';
import type { Report } from '@/types/api';

import { type Basis, formatTonnes, getQuantities, type OpenCaseList } from './figures';

/** Heavier than this is shown in tonnes. */
const MAX_KILOGRAMS = 10_000;

export function StatusCard({ report, onOpenCaseList }: { report: Report; onOpenCaseList: OpenCaseList }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card className="px-3 pb-2 pt-2">
      <Section title={t('reports.byStatus')} />
      <View className="flex-row flex-wrap">
        {report.byStatus.map(({ status, caseCount }) => {
          const label = t(`terms.status.${status}`);
          const hasPercentage = status === 'disposed' && caseCount > 0;
          return (
            <Pressable
              key={status}
              role="button"
              aria-label={`${label}: ${caseCount}`}
              onPress={() => onOpenCaseList(label, { status: [status] })}
              className={`min-h-touch justify-center active:opacity-70 ${status === 'disposed' ? 'w-1/2' : 'w-1/4'}`}
            >
              <View className="flex-row flex-wrap items-center gap-x-1">
                <Icon
                  name={statusStyles[status].icon}
                  size={16}
                  color={toneColors[statusStyles[status].tone].foreground}
                />
                <Text variant="bodyStrong">{formatNumber(caseCount)}</Text>
                {hasPercentage && (
                  <Text variant="captionStrong" color="success">
                    {`· ${t('reports.share', { percent: Math.round((caseCount / report.totals.caseCount) * 100) })}`}
                  </Text>
                )}
              </View>
              <Text variant="caption" color="secondary">
                {label}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </Card>
  );
}

export function SpeciesCard({
  report,
  basis,
  onOpenCaseList,
}: {
  report: Report;
  basis: Basis;
  onOpenCaseList: OpenCaseList;
}): ReactNode {
  const { t } = useTranslation();
  const subtitle = (
    <Text variant="caption" color="secondary">
      {t('reports.headAndWeight')}
    </Text>
  );
  return (
    <Card className="gap-1 px-3 pb-3 pt-2">
      <Section title={t('reports.bySpecies')} accessory={subtitle} />
      <View className="flex-row flex-wrap justify-between gap-2">
        {report.bySpecies.map((row) => {
          const { head, weightKg } = getQuantities(row, basis);
          const label = t(`terms.species.${row.species}`);
          return (
            <Pressable
              key={row.species}
              role="button"
              onPress={() => onOpenCaseList(label, { species: row.species })}
              className="min-w-touch active:opacity-70"
            >
              <View className="flex-row items-center gap-0.5">
                <Icon name={speciesIcons[row.species]} size={16} color="brand" />
                <Text variant="captionStrong">{label}</Text>
              </View>
              <Text variant="bodyStrong">{formatNumber(head)}</Text>
              <Text variant="caption" color="secondary">
                {weightKg < MAX_KILOGRAMS
                  ? formatWeight(Math.round(weightKg))
                  : `${formatTonnes(weightKg)} ${t('reports.tonnes')}`}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </Card>
  );
}

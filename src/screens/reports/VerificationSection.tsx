import { clsx } from 'clsx';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RowCard } from '@/components/Card';
import { verificationStyles } from '@/components/caseIcons';
import { Chip } from '@/components/Chip';
import { Hint } from '@/components/Hint';
import { Pressable } from '@/components/Pressable';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { VerificationBadge } from '@/components/VerificationBadge';
import { formatRegion } from '@/format/caseText';
import { formatNumber, formatWeight } from '@/format/numberText';
import { toneColors } from '@/theme';
import type { CaseQuery, Report, ReportFigures } from '@/types/api';

import type { OpenCaseList } from './figures';

const COLUMNS = ['verified', 'review', 'rejected'] as const;

interface VerificationGroup {
  name: string;
  figures: ReportFigures;
  filter: CaseQuery;
}

/** The disposed quantities that a subsidy claim can rest on, beside those that wait for a supervisor or were rejected. */
export function VerificationSection({
  report,
  onOpenCaseList,
}: {
  report: Report;
  onOpenCaseList: OpenCaseList;
}): ReactNode {
  const { t } = useTranslation();
  const [grouping, setGrouping] = useState<'byPlant' | 'byUnit'>('byPlant');
  const groups: VerificationGroup[] =
    grouping === 'byPlant'
      ? report.byPlant.map((figures) => ({ name: figures.plant.name, figures, filter: { plantId: figures.plant.id } }))
      : report.byRegion.map((figures) => ({
          name: formatRegion(figures.region),
          figures,
          filter: { scope: figures.region.id },
        }));
  const rows = [
    { name: t('reports.total'), figures: report.totals, filter: {} },
    ...groups.filter(({ figures }) => figures.receivedHead > 0),
  ];

  return (
    <Section title={t('verification.title')} subtitle={t('verification.rule')}>
      {report.totals.receivedHead === 0 ? (
        <Hint text={t('verification.nothingDisposed')} />
      ) : (
        <>
          <View role="radiogroup" aria-label={t('verification.title')} className="flex-row gap-2">
            {(['byPlant', 'byUnit'] as const).map((choice) => (
              <Chip
                key={choice}
                hasCheckMark
                label={t(`verification.${choice}`)}
                isSelected={choice === grouping}
                onPress={() => setGrouping(choice)}
                className="flex-1"
              />
            ))}
          </View>
          <RowCard>
            <View className="flex-row items-center gap-2 px-3 py-2">
              {COLUMNS.map((name) => (
                <View key={name} className="flex-1">
                  <VerificationBadge isInline verification={name} />
                </View>
              ))}
            </View>
            {rows.map((row, index) => (
              <VerificationRow key={row.name} row={row} isTotal={index === 0} onOpenCaseList={onOpenCaseList} />
            ))}
          </RowCard>
        </>
      )}
    </Section>
  );
}

function VerificationRow({
  row,
  isTotal,
  onOpenCaseList,
}: {
  row: VerificationGroup;
  isTotal: boolean;
  onOpenCaseList: OpenCaseList;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <View className={clsx('px-3 pt-2', isTotal ? 'bg-mist' : 'bg-white')}>
      <Text variant={isTotal ? 'labelStrong' : 'label'} color="secondary">
        {row.name}
      </Text>
      <View className="flex-row gap-2">
        {COLUMNS.map((name) => {
          const isMarked = name !== 'verified' && row.figures[`${name}Head`] > 0;
          const head = `${formatNumber(row.figures[`${name}Head`])} ${t('terms.mixedHeadUnit')}`;
          const weight = formatWeight(row.figures[`${name}WeightKg`]);
          const title = `${row.name} · ${t(`verification.${name}`)}`;
          return (
            <Pressable
              key={name}
              role="button"
              aria-label={`${title}: ${head}, ${weight}`}
              onPress={() => onOpenCaseList(title, { ...row.filter, verification: name })}
              className="min-h-touch flex-1 justify-center active:opacity-70"
            >
              <Text
                variant="labelStrong"
                color={isMarked ? toneColors[verificationStyles[name].tone].foreground : 'ink'}
              >
                {head}
              </Text>
              <Text variant="caption" color="secondary">
                {weight}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}

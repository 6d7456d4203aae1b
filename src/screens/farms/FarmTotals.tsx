import { clsx } from 'clsx';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, RowCard } from '@/components/Card';
import { speciesIcons } from '@/components/caseIcons';
import { IconCircle } from '@/components/Icon';
import { Pressable } from '@/components/Pressable';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { getDayStart } from '@/domain/dateRange';
import { formatAnimals } from '@/format/caseText';
import { joinDetails } from '@/format/listText';
import { formatNumber, formatWeight } from '@/format/numberText';
import { formatPattern } from '@/format/timeText';
import { type Basis, getQuantities } from '@/screens/reports/figures';
import { ReportTotals } from '@/screens/reports/ReportTotals';
import type { FarmDetail, TrendRow } from '@/types/api';

const BAR_HEIGHT = 72;
const MIN_BAR_HEIGHT = 2;
const MONTHS_PER_LABEL = 3;

export function FarmTotals({ detail, onOpenCases }: { detail: FarmDetail; onOpenCases: () => void }): ReactNode {
  const { t } = useTranslation();
  const [basis, setBasis] = useState<Basis>('reported');
  if (detail.totals.caseCount === 0) return null;
  return (
    <>
      <Section title={t('farms.lastYear')}>
        <ReportTotals
          report={{ totals: detail.yearTotals }}
          basis={basis}
          onBasisChange={setBasis}
          onPress={onOpenCases}
        />
        <MonthBars months={detail.months} basis={basis} />
      </Section>
      <Section title={t('farms.bySpecies')}>
        <RowCard>
          {detail.bySpecies.map((row) => {
            const { caseCount, head, weightKg } = getQuantities(row, basis);
            return (
              <Row
                key={row.species}
                leading={<IconCircle name={speciesIcons[row.species]} />}
                title={formatAnimals({ species: row.species, head })}
                subtitle={joinDetails(
                  t('farms.caseCount', { count: caseCount }),
                  t('farms.verifiedHead', { head: formatNumber(row.verifiedHead) }),
                )}
                trailing={<Text variant="bodyStrong">{formatWeight(weightKg)}</Text>}
              />
            );
          })}
        </RowCard>
      </Section>
    </>
  );
}

/** Names the value of the tapped month, and until then that of the highest. */
function MonthBars({ months, basis }: { months: TrendRow[]; basis: Basis }): ReactNode {
  const { t } = useTranslation();
  const [tappedDate, setTappedDate] = useState<string>();
  const getHead = (month: TrendRow): number => getQuantities(month, basis).head;
  const highestHead = Math.max(...months.map(getHead));
  const selectedMonth =
    months.find(({ from }) => from === tappedDate) ?? months.findLast((month) => getHead(month) === highestHead);
  const formatValue = (month: TrendRow): string =>
    t('farms.monthValue', {
      month: formatPattern(getDayStart(month.from), t('time.monthPattern')),
      head: formatNumber(getHead(month)),
    });

  return (
    <Card className="gap-2 p-3">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Text role="heading" variant="labelStrong">
          {t('farms.headByMonth')}
        </Text>
        <Text variant="labelStrong" color="brand">
          {selectedMonth && formatValue(selectedMonth)}
        </Text>
      </View>
      <View role="radiogroup" aria-label={t('farms.headByMonth')} className="flex-row" style={{ height: BAR_HEIGHT }}>
        {months.map((month) => (
          <Pressable
            key={month.from}
            role="radio"
            aria-checked={month === selectedMonth}
            aria-label={formatValue(month)}
            onPress={() => setTappedDate(month.from)}
            className="flex-1 justify-end px-0.5"
          >
            <View
              className={clsx('rounded-t', month === selectedMonth ? 'bg-brand' : 'bg-input-border')}
              style={{ height: Math.max(MIN_BAR_HEIGHT, (BAR_HEIGHT * getHead(month)) / (highestHead || 1)) }}
            />
          </Pressable>
        ))}
      </View>
      <View className="flex-row">
        {months
          .filter((_, index) => index % MONTHS_PER_LABEL === 1)
          .map(({ from }) => (
            <Text key={from} variant="caption" color="secondary" className="flex-1 text-center">
              {formatPattern(getDayStart(from), t('time.shortMonthPattern'))}
            </Text>
          ))}
      </View>
    </Card>
  );
}

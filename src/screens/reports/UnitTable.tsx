import { clsx } from 'clsx';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Icon, type IconName } from '@/components/Icon';
import { Pressable } from '@/components/Pressable';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { formatRegion } from '@/format/caseText';
import { formatNumber } from '@/format/numberText';
import type { Region, Report } from '@/types/api';

import { type Basis, formatTonnes, getQuantities, getTonneDecimalCount, type Quantities } from './figures';

const COLLAPSED_ROW_COUNT = 6;

type Column = 'name' | keyof Quantities;

interface Sort {
  column: Column;
  isDescending: boolean;
}

interface UnitTableProps {
  report: Report;
  basis: Basis;
  onOpenRegion: (region: Region) => void;
  onOpenTotal: () => void;
}

export function UnitTable({ report, basis, onOpenRegion, onOpenTotal }: UnitTableProps): ReactNode {
  const { t } = useTranslation();
  const [sort, setSort] = useState<Sort>({ column: 'caseCount', isDescending: true });
  const [isExpanded, setIsExpanded] = useState(false);

  const rows = report.byRegion
    .map((row) => ({
      region: row.region,
      name: row.region.pinyinName ?? row.region.name,
      ...getQuantities(row, basis),
    }))
    .sort((first, second) => {
      const order =
        sort.column === 'name' ? first.name.localeCompare(second.name) : first[sort.column] - second[sort.column];
      return sort.isDescending ? -order : order;
    });
  const hiddenCount = isExpanded ? 0 : Math.max(0, rows.length - COLLAPSED_ROW_COUNT);
  const totals = getQuantities(report.totals, basis);
  const formatCells = ({ caseCount, head, weightKg }: Quantities): string[] => [
    formatNumber(caseCount),
    formatNumber(head),
    formatTonnes(weightKg, getTonneDecimalCount(totals.weightKg)),
  ];

  return (
    <Section title={t('reports.byUnit')}>
      <Card>
        <TableHeader sort={sort} onSortChange={setSort} />
        {rows.slice(0, rows.length - hiddenCount).map(({ region, ...quantities }, index) => (
          <TableRow
            key={region.id}
            name={formatRegion(region)}
            cells={formatCells(quantities)}
            className={index % 2 === 1 ? 'bg-mist' : 'bg-white'}
            onPress={() => onOpenRegion(region)}
          />
        ))}
        {hiddenCount > 0 && (
          <TableRow
            name={t('reports.moreUnits', { count: hiddenCount })}
            icon="chevron-down"
            className="bg-white"
            onPress={() => setIsExpanded(true)}
          />
        )}
        <TableRow
          isTotal
          name={t('reports.total')}
          cells={formatCells(totals)}
          className="bg-panel"
          onPress={onOpenTotal}
        />
      </Card>
    </Section>
  );
}

function TableHeader({ sort, onSortChange }: { sort: Sort; onSortChange: (sort: Sort) => void }): ReactNode {
  const { t } = useTranslation();
  const headings: Record<Column, string> = {
    name: t('reports.unit'),
    caseCount: t('reports.cases'),
    head: t('reports.head'),
    weightKg: t('reports.weightInTonnes'),
  };

  function sortByColumn(column: Column): void {
    onSortChange({ column, isDescending: column === sort.column ? !sort.isDescending : column !== 'name' });
  }

  return (
    <View className="flex-row bg-brand pl-3 pr-7">
      {(Object.keys(headings) as Column[]).map((column) => (
        <Pressable
          key={column}
          role="button"
          aria-label={t('reports.sortBy', { column: headings[column] })}
          onPress={() => sortByColumn(column)}
          className={clsx(
            'min-h-touch flex-row items-center active:opacity-70',
            column === 'name' ? 'flex-[1.5]' : 'flex-1 justify-end',
          )}
        >
          {column === sort.column && (
            <Icon name={sort.isDescending ? 'arrow-down' : 'arrow-up'} size={14} color="white" />
          )}
          <Text
            variant="captionStrong"
            color="white"
            className={clsx('shrink text-right', column !== 'name' && 'pl-1')}
          >
            {headings[column]}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}

interface TableRowProps {
  name: string;
  cells?: string[];
  icon?: IconName;
  isTotal?: boolean;
  className: string;
  onPress: () => void;
}

function TableRow({
  name,
  cells,
  icon = 'chevron-right',
  isTotal = false,
  className,
  onPress,
}: TableRowProps): ReactNode {
  const variant = isTotal ? 'labelStrong' : 'label';
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className={clsx('min-h-touch flex-row items-center py-1 pl-3 pr-1 active:opacity-70', className)}
    >
      <Text variant={variant} color={cells ? 'ink' : 'brand'} className="flex-[1.5]">
        {name}
      </Text>
      {cells?.map((cell, index) => (
        <Text key={index} variant={variant} className="flex-1 text-right">
          {cell}
        </Text>
      ))}
      <View className="w-6 items-end">
        <Icon name={icon} color="secondary" />
      </View>
    </Pressable>
  );
}

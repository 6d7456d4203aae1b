import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Chip } from '@/components/Chip';
import { CASE_STATUSES } from '@/domain/transitions';
import { formatNumber } from '@/format/numberText';
import type { CaseStatus } from '@/types/api';

import type { StatusCounts } from './useStatusCounts';

interface StatusChipsProps {
  selectedStatus?: CaseStatus;
  counts: StatusCounts;
  onSelect: (status?: CaseStatus) => void;
}

export function StatusChips({ selectedStatus, counts, onSelect }: StatusChipsProps): ReactNode {
  const { t } = useTranslation();
  const totalCount = Object.values(counts).reduce((sum, count) => sum + count, 0);
  return (
    <View role="radiogroup" aria-label={t('caseList.statusFilter')}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-4"
      >
        <Chip
          label={t('caseList.all')}
          count={formatNumber(totalCount)}
          isSelected={!selectedStatus}
          onPress={() => onSelect()}
        />
        {CASE_STATUSES.map((status) => (
          <Chip
            key={status}
            label={t(`terms.status.${status}`)}
            count={formatNumber(Math.max(0, counts[status] ?? 0))}
            isSelected={status === selectedStatus}
            onPress={() => onSelect(status)}
          />
        ))}
      </ScrollView>
    </View>
  );
}

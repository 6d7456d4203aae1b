import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/Chip';
import { ChipBar } from '@/components/ChipBar';
import { CASE_STATUSES } from '@/domain/transitions';
import { formatNumber } from '@/format/numberText';
import type { CaseStatus } from '@/types/api';

import { useStatusCounts } from './useStatusCounts';

interface StatusChipsProps {
  selectedStatus?: CaseStatus;
  searchText: string;
  ownerId?: string;
  onSelect: (status?: CaseStatus) => void;
}

export const StatusChips = memo(function StatusChips({
  selectedStatus,
  searchText,
  ownerId,
  onSelect,
}: StatusChipsProps): ReactNode {
  const { t } = useTranslation();
  const counts = useStatusCounts(searchText, ownerId);
  const totalCount = Object.values(counts ?? {}).reduce((sum, count) => sum + count, 0);
  return (
    <ChipBar label={t('caseList.statusFilter')}>
      <Chip
        label={t('caseList.all')}
        count={counts && formatNumber(totalCount)}
        isSelected={!selectedStatus}
        onPress={() => onSelect()}
      />
      {CASE_STATUSES.map((status) => (
        <Chip
          key={status}
          label={t(`terms.status.${status}`)}
          count={counts && formatNumber(Math.max(0, counts[status] ?? 0))}
          isSelected={status === selectedStatus}
          onPress={() => onSelect(status)}
        />
      ))}
    </ChipBar>
  );
});

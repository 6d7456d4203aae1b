import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { ChipBar } from '@/components/ChipBar';
import { EmptyState } from '@/components/EmptyState';
import { Header } from '@/components/Header';
import { useNow } from '@/components/NowContext';
import { Screen } from '@/components/Screen';
import { formatDateRange } from '@/format/timeText';
import { anomalyIcons } from '@/screens/shared/AnomalyNotice';
import { PagedList } from '@/screens/shared/PagedList';
import { usePagedRead } from '@/screens/shared/useRead';
import { reads } from '@/services/reads';
import { useUser } from '@/services/ServicesContext';
import type { AnomalyQuery, AnomalyType } from '@/types/api';
import type { ScreenProps } from '@/types/navigation';

import { AnomalyRow } from './AnomalyRow';

/** The first is what the report counts as open. */
const filters = {
  open: { state: 'open', severity: 'alarm' },
  resolved: { state: 'resolved' },
  notes: { severity: 'note' },
} satisfies Record<string, AnomalyQuery>;
type FilterName = keyof typeof filters;

const FILTER_NAMES = Object.keys(filters) as FilterName[];
const TYPES = Object.keys(anomalyIcons) as AnomalyType[];

export function AnomaliesScreen({ route }: ScreenProps<'Anomalies'>): ReactNode {
  const { t } = useTranslation();
  const { role } = useUser();
  const now = useNow();
  const { query } = route.params;
  const [filterName, setFilterName] = useState<FilterName>('open');
  const [type, setType] = useState<AnomalyType>();
  const pages = usePagedRead(reads.listAnomalies, { ...query, ...filters[filterName], type });

  return (
    <Screen
      header={<Header title={t('caseDetail.sections.anomalies')} subtitle={formatDateRange(query, now)} />}
      isScrollable={false}
    >
      <View className="gap-2 py-1">
        <ChipBar label={t('anomalies.stateFilter')}>
          {FILTER_NAMES.map((choice) => (
            <Chip
              key={choice}
              hasCheckMark
              label={t(`anomalies.${choice}`)}
              isSelected={choice === filterName}
              onPress={() => setFilterName(choice)}
              className="grow"
            />
          ))}
        </ChipBar>
        <ChipBar label={t('anomalies.typeFilter')}>
          <Chip label={t('anomalies.allTypes')} isSelected={!type} onPress={() => setType(undefined)} />
          {TYPES.map((choice) => (
            <Chip
              key={choice}
              icon={{ name: anomalyIcons[choice] }}
              label={t(
                choice === 'manual_flag' && role !== 'supervisor' ? 'anomalies.held' : `anomalies.type.${choice}`,
              )}
              isSelected={choice === type}
              onPress={() => setType(choice)}
            />
          ))}
        </ChipBar>
      </View>
      <PagedList
        pages={pages}
        renderItem={(anomaly) => (
          <Card>
            <AnomalyRow anomaly={anomaly} />
          </Card>
        )}
        emptyState={<EmptyState title={t('anomalies.empty')} message={t('anomalies.emptyHint')} />}
      />
    </Screen>
  );
}

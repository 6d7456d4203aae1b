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
import type { AnomalyState, AnomalyType } from '@/types/api';
import type { ScreenProps } from '@/types/navigation';

import { AnomalyRow } from './AnomalyRow';

const STATES: AnomalyState[] = ['open', 'resolved'];
const TYPES = Object.keys(anomalyIcons) as AnomalyType[];

export function AnomaliesScreen({ route }: ScreenProps<'Anomalies'>): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const { query } = route.params;
  const [state, setState] = useState<AnomalyState>('open');
  const [type, setType] = useState<AnomalyType>();
  const pages = usePagedRead(reads.listAnomalies, { ...query, state, type });

  return (
    <Screen
      header={<Header title={t('caseDetail.sections.anomalies')} subtitle={formatDateRange(query, now)} />}
      isScrollable={false}
    >
      <View className="gap-2 py-1">
        <ChipBar label={t('anomalies.stateFilter')}>
          {STATES.map((choice) => (
            <Chip
              key={choice}
              hasCheckMark
              label={t(`anomalies.${choice}`)}
              isSelected={choice === state}
              onPress={() => setState(choice)}
              className="flex-1"
            />
          ))}
        </ChipBar>
        <ChipBar label={t('anomalies.typeFilter')}>
          <Chip label={t('anomalies.allTypes')} isSelected={!type} onPress={() => setType(undefined)} />
          {TYPES.map((choice) => (
            <Chip
              key={choice}
              icon={{ name: anomalyIcons[choice] }}
              label={t(`anomalies.type.${choice}`)}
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

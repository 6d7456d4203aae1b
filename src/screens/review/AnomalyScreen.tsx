import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '@/components/EmptyState';
import { Header } from '@/components/Header';
import { IconButton } from '@/components/IconButton';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { Skeleton } from '@/components/Skeleton';
import { findAnomaly, listCauseAnomalies } from '@/domain/anomalies';
import { useCase } from '@/screens/shared/useCase';
import { usePullToRefresh } from '@/screens/shared/usePullToRefresh';
import type { ScreenProps } from '@/types/navigation';

import { CaseEssentials } from './CaseEssentials';
import { DecisionActions } from './DecisionActions';
import { DecisionHistory } from './DecisionHistory';
import { EvidenceCard } from './evidence/EvidenceCard';
import { useReviewQueue } from './useReviewQueue';

/** One cause with its evidence and its decision. From the Review tab it goes on through the queue. */
export function AnomalyScreen({ navigation, route }: ScreenProps<'Anomaly'>): ReactNode {
  const { t } = useTranslation();
  const { caseId, anomalyId, isFromQueue = false } = route.params;
  const { causes, totalCount } = useReviewQueue();
  const [shownIds, setShownIds] = useState([anomalyId]);
  const next = isFromQueue ? causes.find(({ anomaly }) => !shownIds.includes(anomaly.id))?.anomaly : undefined;

  function showNext(): void {
    if (!next) return navigation.goBack();
    setShownIds([...shownIds, next.id]);
    navigation.setParams({ caseId: next.caseId, anomalyId: next.id });
  }

  const header = (
    <Header
      title={t('review.anomalyTitle')}
      subtitle={isFromQueue && totalCount > 0 ? t('review.waiting', { count: totalCount }) : undefined}
      action={next && <IconButton icon="skip-next-outline" accessibilityLabel={t('review.skip')} onPress={showNext} />}
    />
  );
  // The key starts the next anomaly at the top.
  return (
    <AnomalyView
      key={anomalyId}
      caseId={caseId}
      anomalyId={anomalyId}
      header={header}
      hasNext={next !== undefined}
      onDone={showNext}
    />
  );
}

interface AnomalyViewProps {
  caseId: string;
  anomalyId: string;
  header: ReactNode;
  hasNext: boolean;
  onDone: () => void;
}

function AnomalyView({ caseId, anomalyId, header, hasNext, onDone }: AnomalyViewProps): ReactNode {
  const { t } = useTranslation();
  const { record, load } = useCase(caseId);
  const refreshControl = usePullToRefresh(load.reload);
  const anomaly = findAnomaly(record, anomalyId);

  if (!record || !anomaly) {
    return (
      <Screen header={header}>
        {load.isLoading ? (
          <Skeleton hasTotals rowCount={3} />
        ) : (
          <ErrorState failure={load.failure ?? { code: 'not_found' }} onRetry={load.reload} />
        )}
      </Screen>
    );
  }

  const anomalies = listCauseAnomalies(record, anomaly);
  const { causeCaseCount: caseCount = 1 } = anomaly;
  return (
    <Screen
      header={header}
      footer={<DecisionActions anomaly={anomaly} village={record.village} hasNext={hasNext} onDone={onDone} />}
      refreshControl={refreshControl}
    >
      <DecisionHistory anomaly={anomaly} />
      {caseCount > 1 && (
        <Notice
          tone="info"
          icon="layers-outline"
          title={t('review.coversCases', { count: caseCount })}
          message={t('review.coversCasesDetail')}
        />
      )}
      {anomalies.map((shown) => (
        <EvidenceCard key={shown.id} anomaly={shown} record={record} />
      ))}
      <CaseEssentials record={record} shownAnomalies={anomalies} />
    </Screen>
  );
}

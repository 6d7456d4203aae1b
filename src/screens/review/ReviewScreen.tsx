import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { RowCard } from '@/components/Card';
import { EmptyState, ErrorState } from '@/components/EmptyState';
import { Header } from '@/components/Header';
import { Hint } from '@/components/Hint';
import { IconCircle } from '@/components/Icon';
import { useNow } from '@/components/NowContext';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { Skeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { formatAnomalyDetail } from '@/format/anomalyText';
import { formatRegion, formatVillage } from '@/format/caseText';
import { joinDetails } from '@/format/listText';
import { formatNumber } from '@/format/numberText';
import { formatAge, formatTime } from '@/format/timeText';
import { anomalyIcons } from '@/screens/shared/AnomalyNotice';
import { usePullToRefresh } from '@/screens/shared/usePullToRefresh';
import { useUser } from '@/services/ServicesContext';
import { useAppSelector } from '@/store/hooks';
import { selectItems } from '@/store/outbox';
import type { QueuedCause, Urgency } from '@/types/api';

import { useReviewQueue } from './useReviewQueue';

const URGENCIES: Urgency[] = ['not_at_plant', 'flagged', 'routine'];

/** What waits for the supervisor, most urgent first. */
export function ReviewScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const { regionPath } = useUser();
  const { causes, totalCount, load } = useReviewQueue();
  const refreshControl = usePullToRefresh(load.reload);
  const unsentCount = useAppSelector(
    (state) =>
      selectItems(state).filter((item) => item.write.type === 'resolveAnomaly' && item.state === 'pending').length,
  );
  const cachedAt = load.result?.isCached ? load.result.fetchedAt : undefined;
  const [firstCause] = causes;
  const moreCount = totalCount - causes.length;
  const subtitle = joinDetails(
    ...regionPath.slice(-1).map(formatRegion),
    totalCount > 0 && t('review.waiting', { count: totalCount }),
  );

  const openCause = ({ anomaly }: QueuedCause): void =>
    navigation.navigate('Anomaly', { caseId: anomaly.caseId, anomalyId: anomaly.id, isFromQueue: true });

  return (
    <Screen
      header={<Header title={t('review.title')} subtitle={subtitle} hasBackButton={false} />}
      footer={firstCause && <Button icon="play" label={t('review.start')} onPress={() => openCause(firstCause)} />}
      refreshControl={refreshControl}
    >
      {cachedAt && (
        <Hint icon="history" color="warning" text={t('review.cachedAt', { time: formatTime(cachedAt, now) })} />
      )}
      {unsentCount > 0 && <Hint icon="clock-outline" text={t('review.unsent', { count: unsentCount })} />}
      {load.isLoading && <Skeleton />}
      {load.failure && <ErrorState failure={load.failure} onRetry={load.reload} />}
      {load.result && totalCount === 0 && (
        <EmptyState icon="shield-check-outline" title={t('review.empty')} message={t('review.emptyHint')} />
      )}
      {URGENCIES.filter((urgency) => causes.some((cause) => cause.urgency === urgency)).map((urgency) => (
        <Section key={urgency} title={t(`review.urgency.${urgency}`)}>
          <RowCard>
            {causes
              .filter((cause) => cause.urgency === urgency)
              .map((cause) => (
                <CauseRow key={cause.anomaly.id} cause={cause} onPress={() => openCause(cause)} />
              ))}
          </RowCard>
        </Section>
      ))}
      {moreCount > 0 && (
        <Hint isCentered text={t(cachedAt ? 'review.moreNeedSignal' : 'review.more', { count: moreCount })} />
      )}
    </Screen>
  );
}

function CauseRow({ cause, onPress }: { cause: QueuedCause; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const { regionId } = useUser();
  const { anomaly, types, head, urgency } = cause;
  const { causeCaseCount: caseCount = 1, county } = anomaly;
  return (
    <Row
      className="py-3 pr-1"
      leading={<IconCircle name={anomalyIcons[anomaly.type]} tone="danger" isFilled={urgency === 'not_at_plant'} />}
      title={joinDetails(...types.map((type) => t(`anomalies.type.${type}`)))}
      onPress={onPress}
    >
      <Text variant="label" numberOfLines={2}>
        {formatAnomalyDetail(anomaly)}
      </Text>
      <Text variant="caption" color="secondary">
        {joinDetails(
          county.id !== regionId && formatRegion(county),
          caseCount > 1 ? t('review.caseCount', { count: caseCount }) : formatVillage(anomaly.village),
          `${formatNumber(head)} ${t('terms.mixedHeadUnit')}`,
          formatAge(anomaly.createdAt, now),
        )}
      </Text>
    </Row>
  );
}

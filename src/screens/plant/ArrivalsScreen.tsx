import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { RowCard } from '@/components/Card';
import { EmptyState, ErrorState } from '@/components/EmptyState';
import { IconCircle } from '@/components/Icon';
import { useNow } from '@/components/NowContext';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { Skeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { TotalsCard } from '@/components/TotalsCard';
import { sumLoads } from '@/domain/caseFacts';
import { toBusinessDate } from '@/domain/dateRange';
import { getDraftChanges } from '@/domain/drafts';
import { formatCaseSummary } from '@/format/caseText';
import { joinDetails } from '@/format/listText';
import { formatNumber } from '@/format/numberText';
import { IdentityRow } from '@/screens/shared/IdentityRow';
import { LoadRow } from '@/screens/shared/LoadRow';
import { useDraftText } from '@/screens/shared/useDraftText';
import { usePullToRefresh } from '@/screens/shared/usePullToRefresh';
import { useRead } from '@/screens/shared/useRead';
import { reads } from '@/services/reads';

import { useArrivals } from './useArrivals';
import { VehicleLoadCard } from './VehicleLoadCard';

export function ArrivalsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const download = useRead(reads.refreshOpenCases, undefined);
  const disposalDownload = useRead(reads.refreshDisposedCases, toBusinessDate(useNow()));
  const refreshControl = usePullToRefresh(() => Promise.all([download.reload(), disposalDownload.reload()]));
  const { loads, waitingDrafts, disposedToday } = useArrivals();
  const listDraftLines = useDraftText();
  const arrivingCases = loads.flatMap(({ cases }) => cases);
  const { head, weightKg } = sumLoads(arrivingCases);
  const count = arrivingCases.length;

  function renderNoLoads(): ReactNode {
    if (download.isLoading) return <Skeleton hasTotals rowCount={3} />;
    if (download.failure) return <ErrorState failure={download.failure} onRetry={download.reload} />;
    return <EmptyState title={t('arrivals.empty')} message={t('arrivals.emptyHint')} />;
  }

  return (
    <Screen
      header={<IdentityRow />}
      footer={
        <Button
          icon="qrcode-scan"
          label={t('caseCode.scanTitle')}
          onPress={() => navigation.navigate('ScanCaseCode')}
        />
      }
      refreshControl={refreshControl}
    >
      {count > 0 && (
        <TotalsCard
          totals={[
            {
              icon: 'truck-delivery-outline',
              label: t('arrivals.toReceive'),
              value: String(count),
              unit: t('arrivals.caseUnit', { count }),
            },
            { icon: 'paw', label: t('arrivals.animals'), value: formatNumber(head), unit: t('terms.mixedHeadUnit') },
            {
              icon: 'weight',
              label: t('arrivals.expected'),
              value: formatNumber(Math.round(weightKg)),
              unit: t('terms.kg'),
            },
          ]}
        />
      )}
      {waitingDrafts.length > 0 && (
        <Section title={t('arrivals.waiting')}>
          <RowCard>
            {waitingDrafts.map(({ caseId, record, draft }) => (
              <Row
                key={caseId}
                leading={<IconCircle name="cellphone-arrow-down" tone="warning" />}
                title={record ? formatCaseSummary(record) : t('arrivals.unknownCase')}
                subtitle={t(record ? 'arrivals.draftDetail' : 'arrivals.unknownDraftDetail')}
                onPress={() => navigation.navigate('Receipt', { caseId })}
              >
                <Text variant="caption" color="secondary">
                  {joinDetails(...listDraftLines(getDraftChanges(draft.values)))}
                </Text>
              </Row>
            ))}
          </RowCard>
        </Section>
      )}
      {loads.map((load) => (
        <VehicleLoadCard key={load.key} load={load} />
      ))}
      {count === 0 && waitingDrafts.length === 0 && renderNoLoads()}
      {disposedToday.length > 0 && (
        <Section title={t('arrivals.disposedToday')}>
          <RowCard>
            {disposedToday.map((record) => (
              <LoadRow
                key={record.id}
                record={record}
                onPress={() => navigation.navigate('CaseDetail', { caseId: record.id })}
              />
            ))}
          </RowCard>
        </Section>
      )}
    </Screen>
  );
}

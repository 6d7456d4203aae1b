import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Card, RowCard } from '@/components/Card';
import { Header } from '@/components/Header';
import { ErrorHint, Hint } from '@/components/Hint';
import { IconCircle } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Notice } from '@/components/Notice';
import { useNow } from '@/components/NowContext';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { Skeleton } from '@/components/Skeleton';
import { canCreateCase, canReadReports } from '@/domain/caseAccess';
import { resolveFarm } from '@/domain/farms';
import { formatFailure } from '@/format/failureText';
import { formatField } from '@/format/fieldText';
import { joinDetails } from '@/format/listText';
import { formatTime } from '@/format/timeText';
import { CaseRow } from '@/screens/cases/list/CaseRow';
import { useAttempt } from '@/screens/shared/useAttempt';
import { usePullToRefresh } from '@/screens/shared/usePullToRefresh';
import { type Read, useRead } from '@/screens/shared/useRead';
import { reads } from '@/services/reads';
import { useUser, useUserServices } from '@/services/ServicesContext';
import { selectCases } from '@/store/cases';
import { selectFarmsById } from '@/store/farms';
import { useAppSelector } from '@/store/hooks';
import type { Farm, FarmDetail, FarmRevision } from '@/types/api';
import type { ScreenProps } from '@/types/navigation';
import { FARM_FIELDS } from '@/writes/kinds/farms';

import { FarmLoader } from './FarmLoader';
import { FarmTotals } from './FarmTotals';
import { KeeperCard } from './KeeperCard';
import { LikelyDuplicates, MergeButton } from './Merging';
import { useFarmVillage } from './useFarmVillage';

const MAX_SHOWN_CASE_COUNT = 5;

const DETAIL_ROWS = [
  { field: 'herdSizes', icon: 'paw' },
  { field: 'registrationNo', icon: 'card-account-details-outline' },
  { field: 'insurer', icon: 'shield-outline' },
  { field: 'policyNo', icon: 'file-document-outline' },
] as const;

export function FarmScreen({ route }: ScreenProps<'Farm'>): ReactNode {
  const { t } = useTranslation();
  return (
    <FarmLoader farmId={route.params.farmId} title={t('farms.title')}>
      {(farm, detail) => <FarmContent farm={farm} detail={detail} />}
    </FarmLoader>
  );
}

function FarmContent({ farm, detail }: { farm: Farm; detail: Read<FarmDetail> }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  const villageText = useFarmVillage(farm).text;
  const caseRefresh = useRead(reads.refreshFarmCases, farm.id);
  const refreshControl = usePullToRefresh(
    async () => void (await Promise.all([detail.reload(), caseRefresh.reload()])),
  );
  const { result, failure } = detail;
  const params = { farmId: farm.id };
  const isDispatcher = user.role === 'dispatcher';
  const openCases = (): void => navigation.navigate('FarmCases', params);

  const editButton = (
    <IconButton
      icon="pencil-outline"
      accessibilityLabel={t('farms.edit')}
      onPress={() => navigation.navigate('EditFarm', params)}
    />
  );
  const reportButton = (
    <Button icon="plus" label={t('farms.reportAgain')} onPress={() => navigation.navigate('NewCase', params)} />
  );
  return (
    <Screen
      header={<Header title={t('farms.title')} subtitle={villageText} action={isDispatcher && editButton} />}
      footer={canCreateCase(user) ? reportButton : <ExportButton farm={farm} variant="primary" />}
      refreshControl={refreshControl}
    >
      <KeeperCard farm={farm} />
      {result && <LikelyDuplicates farm={farm} duplicates={result.likelyDuplicates} />}
      {result && <FarmTotals detail={result} onOpenCases={openCases} />}
      {detail.isLoading && <Skeleton />}
      {failure && (
        <Notice
          tone="warning"
          icon="chart-bar"
          title={t('farms.totalsUnavailable')}
          message={formatFailure(failure)}
          action={<Button isCompact variant="outline" label={t('common.retry')} onPress={detail.reload} />}
        />
      )}
      {!detail.isLoading && <RecentCases farm={farm} caseCount={result?.totals.caseCount} onOpenAll={openCases} />}
      <FarmDetails farm={farm} />
      {result && <Revisions revisions={result.revisions} />}
      {isDispatcher && <MergeButton farm={farm} />}
      {canCreateCase(user) && canReadReports(user) && <ExportButton farm={farm} variant="outline" />}
    </Screen>
  );
}

function ExportButton({ farm, variant }: { farm: Farm; variant: 'primary' | 'outline' }): ReactNode {
  const { t } = useTranslation();
  const { reports } = useUserServices();
  const { attemptAction, failureText } = useAttempt();
  // A name can hold characters that a file's cannot.
  const fileName = `${t('farms.fileName', { name: farm.keeperName.replace(/[^\p{L}\p{N}]+/gu, ' ') })}.xlsx`;
  return (
    <>
      <ErrorHint text={failureText} />
      <Button
        variant={variant}
        icon="tray-arrow-up"
        label={t('farms.export')}
        onPress={() => attemptAction(() => reports.shareFarmWorkbook(farm.id, fileName))}
      />
    </>
  );
}

interface RecentCasesProps {
  farm: Farm;
  /** Undefined while the server cannot be reached. */
  caseCount?: number;
  onOpenAll: () => void;
}

function RecentCases({ farm, caseCount, onOpenAll }: RecentCasesProps): ReactNode {
  const { t } = useTranslation();
  const cases = useAppSelector(selectCases);
  const farmsById = useAppSelector(selectFarmsById);
  const farmCases = useMemo(
    () => cases.filter(({ farmId }) => resolveFarm(farmsById, farmId)?.id === farm.id),
    [cases, farm.id, farmsById],
  );
  const isCachedOnly = caseCount === undefined;
  const hasMore = !isCachedOnly && caseCount > Math.min(farmCases.length, MAX_SHOWN_CASE_COUNT);
  return (
    <Section
      title={t('farms.cases')}
      subtitle={isCachedOnly ? t('farms.cachedCases') : undefined}
      accessory={
        hasMore && (
          <Button isCompact variant="tint" label={t('farms.allCases', { count: caseCount })} onPress={onOpenAll} />
        )
      }
    >
      {(isCachedOnly ? farmCases : farmCases.slice(0, MAX_SHOWN_CASE_COUNT)).map((record) => (
        <CaseRow hasKeeper key={record.id} record={record} target="CaseDetail" />
      ))}
      {farmCases.length === 0 && !hasMore && (
        <Card className="p-3">
          <Hint text={t(isCachedOnly ? 'farms.noCachedCases' : 'farms.noCasesHint')} />
        </Card>
      )}
    </Section>
  );
}

function FarmDetails({ farm }: { farm: Farm }): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const rows = DETAIL_ROWS.flatMap(({ field, icon }) => {
    const value = formatField(field, farm, now);
    const label = t(`terms.field.${field}`);
    return value ? [<Row key={field} leading={<IconCircle name={icon} />} title={value} subtitle={label} />] : [];
  });
  return (
    rows.length > 0 && (
      <Section title={t('farms.details')}>
        <RowCard>{rows}</RowCard>
      </Section>
    )
  );
}

function Revisions({ revisions }: { revisions: FarmRevision[] }): ReactNode {
  const { t } = useTranslation();
  const now = useNow();

  function describeRevision({ mergedFarm, newValues }: FarmRevision): string {
    if (mergedFarm) return t('farms.mergedIn', { name: mergedFarm.keeperName, count: mergedFarm.caseCount });
    const hasPinChanged = 'lng' in newValues || 'isPinConfirmed' in newValues;
    const fields = FARM_FIELDS.filter((field) => field in newValues || (field === 'lat' && hasPinChanged));
    return t('farms.edited', {
      fields: fields.map((field) => t(`terms.field.${field}`)).join(t('common.listSeparator')),
    });
  }

  return (
    revisions.length > 0 && (
      <Section title={t('farms.changes')}>
        <RowCard>
          {revisions.map((revision) => (
            <Row
              key={revision.id}
              leading={<IconCircle name={revision.mergedFarm ? 'call-merge' : 'pencil-outline'} />}
              title={describeRevision(revision)}
              subtitle={joinDetails(revision.by.name, formatTime(revision.at, now))}
            />
          ))}
        </RowCard>
      </Section>
    )
  );
}

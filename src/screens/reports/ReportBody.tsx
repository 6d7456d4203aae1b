import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { Hint } from '@/components/Hint';
import { IconCircle } from '@/components/Icon';
import { useNow } from '@/components/NowContext';
import { Row } from '@/components/Row';
import { formatRegion } from '@/format/caseText';
import { formatDateRange, formatDuration, formatTime } from '@/format/timeText';
import type { DatedReport } from '@/services/reports';
import type { Region } from '@/types/api';

import { SpeciesCard, StatusCard } from './BreakdownCards';
import type { Basis, OpenCaseList } from './figures';
import { OpenAnomalies } from './OpenAnomalies';
import { ReportTotals } from './ReportTotals';
import { SizeClassCard } from './SizeClassCard';
import { TrendChart } from './TrendChart';
import { UnitTable } from './UnitTable';
import { VerificationSection } from './VerificationSection';

interface ReportBodyProps {
  datedReport: DatedReport;
  basis: Basis;
  onBasisChange: (basis: Basis) => void;
  onDrillDown: (region: Region) => void;
}

export function ReportBody({ datedReport, basis, onBasisChange, onDrillDown }: ReportBodyProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const { report, query, isCached, fetchedAt } = datedReport;

  const openCaseList: OpenCaseList = (title, filter) =>
    navigation.navigate('ReportCases', { title, query: { ...query, ...filter } });
  const openAllCases = (): void => openCaseList(formatRegion(report.scope), {});

  return (
    <>
      {isCached && (
        <Hint icon="history" color="warning" text={t('reports.cachedAt', { time: formatTime(fetchedAt, now) })} />
      )}
      {report.epidemicCaseCount > 0 && (
        <Row
          className="rounded-2xl bg-danger-tint"
          leading={<IconCircle isFilled name="biohazard" tone="danger" />}
          title={t('epidemic.reportCount', { count: report.epidemicCaseCount })}
          titleColor="danger"
          onPress={() => openCaseList(t('epidemic.title'), { isEpidemicSuspected: true })}
        />
      )}
      <ReportTotals report={report} basis={basis} onBasisChange={onBasisChange} onPress={openAllCases} />
      {report.trend.length > 1 && (
        <TrendChart
          report={report}
          onOpenPeriod={({ from, to }) => openCaseList(formatDateRange({ from, to }, now), { from, to })}
        />
      )}
      <StatusCard report={report} onOpenCaseList={openCaseList} />
      <SpeciesCard report={report} basis={basis} onOpenCaseList={openCaseList} />
      <SizeClassCard report={report} />
      {report.averageCollectionMinutes !== undefined && (
        <Card>
          <Row
            leading={<IconCircle name="timer-outline" tone="brand" />}
            title={formatDuration(report.averageCollectionMinutes * 60_000)}
            subtitle={t('reports.averageCollection')}
          />
        </Card>
      )}
      <UnitTable
        report={report}
        basis={basis}
        // A village has no units of its own, so its row opens its cases.
        onOpenRegion={(region) =>
          region.level === 'village' ? openCaseList(formatRegion(region), { scope: region.id }) : onDrillDown(region)
        }
        onOpenTotal={openAllCases}
      />
      <VerificationSection report={report} onOpenCaseList={openCaseList} />
      <OpenAnomalies datedReport={datedReport} />
    </>
  );
}

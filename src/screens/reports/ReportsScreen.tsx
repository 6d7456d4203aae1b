import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ErrorState } from '@/components/EmptyState';
import { Header } from '@/components/Header';
import { ErrorHint, Hint } from '@/components/Hint';
import { useNow } from '@/components/NowContext';
import { Screen } from '@/components/Screen';
import { Skeleton } from '@/components/Skeleton';
import { formatRegion } from '@/format/caseText';
import { formatNumber } from '@/format/numberText';
import { formatDateRange } from '@/format/timeText';
import { useAttempt } from '@/screens/shared/useAttempt';
import { usePullToRefresh } from '@/screens/shared/usePullToRefresh';
import type { DatedReport } from '@/services/reports';
import { useUserServices } from '@/services/ServicesContext';

import type { Basis } from './figures';
import { ReportBody } from './ReportBody';
import { ReportFilters } from './ReportFilters';
import { useReport } from './useReport';

export function ReportsScreen(): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const { query, load, ...filters } = useReport();
  const { scopePath, setScopePath } = filters;
  const refreshControl = usePullToRefresh(load.reload);
  const [basis, setBasis] = useState<Basis>('inspected');
  const subtitle = [...scopePath.slice(-1).map(formatRegion), formatDateRange(query, now)].join(' · ');

  return (
    <Screen
      // Another scope starts at the top.
      key={query.scope}
      header={
        <Header
          title={t('reports.title')}
          subtitle={subtitle}
          hasBackButton={scopePath.length > 1}
          onBack={() => setScopePath(scopePath.slice(0, -1))}
        />
      }
      refreshControl={refreshControl}
    >
      <ReportFilters {...filters} range={query} />
      {load.isLoading && <Skeleton hasTotals />}
      {load.failure && <ErrorState failure={load.failure} onRetry={load.reload} />}
      {load.result && (
        <>
          <ReportBody
            datedReport={load.result}
            basis={basis}
            onBasisChange={setBasis}
            onDrillDown={(region) => setScopePath([...scopePath, region])}
          />
          <ExportAction datedReport={load.result} reloadReport={load.reload} />
        </>
      )}
    </Screen>
  );
}

interface ExportActionProps {
  datedReport: DatedReport;
  reloadReport: () => Promise<void>;
}

function ExportAction({ datedReport: { query, report }, reloadReport }: ExportActionProps): ReactNode {
  const { t } = useTranslation();
  const { reports } = useUserServices();
  const { attemptAction, failureText } = useAttempt();
  if (report.totals.caseCount > report.exportRowLimit)
    return <Hint text={t('reports.overLimit', { limit: formatNumber(report.exportRowLimit) })} />;

  const fileName = t('reports.fileName', { region: formatRegion(report.scope), from: query.from, to: query.to });

  async function exportWorkbook(): Promise<void> {
    // The server makes the workbook from its present data, which other users may have changed since the report.
    if (await attemptAction(() => reports.shareWorkbook(query, fileName))) await reloadReport();
  }

  return (
    <>
      <ErrorHint text={failureText} />
      <Button icon="tray-arrow-up" label={t('reports.export')} onPress={exportWorkbook} />
    </>
  );
}

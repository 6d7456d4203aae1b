import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { Header } from '@/components/Header';
import { useNow } from '@/components/NowContext';
import { Screen } from '@/components/Screen';
import { formatDateRange } from '@/format/timeText';
import { CaseRow } from '@/screens/cases/list/CaseRow';
import { PagedList } from '@/screens/shared/PagedList';
import { usePagedRead } from '@/screens/shared/useRead';
import { reads } from '@/services/reads';
import type { ScreenProps } from '@/types/navigation';

/** The cases behind one figure of a report. */
export function ReportCasesScreen({ route }: ScreenProps<'ReportCases'>): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const { title, query } = route.params;
  const pages = usePagedRead(reads.listReportCases, query);

  return (
    <Screen header={<Header title={title} subtitle={formatDateRange(query, now)} />} isScrollable={false}>
      <PagedList
        pages={pages}
        renderItem={(record) => <CaseRow record={record} target="CaseTrace" />}
        emptyState={<EmptyState title={t('reports.noCases')} message={t('reports.noCasesHint')} />}
      />
    </Screen>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { Header } from '@/components/Header';
import { Screen } from '@/components/Screen';
import { CaseRow } from '@/screens/cases/list/CaseRow';
import { PagedList } from '@/screens/shared/PagedList';
import { usePagedRead } from '@/screens/shared/useRead';
import { reads } from '@/services/reads';
import { selectFarm } from '@/store/farms';
import { useAppSelector } from '@/store/hooks';
import type { ScreenProps } from '@/types/navigation';

export function FarmCasesScreen({ route }: ScreenProps<'FarmCases'>): ReactNode {
  const { t } = useTranslation();
  const { farmId } = route.params;
  const farm = useAppSelector((state) => selectFarm(state, farmId));
  const pages = usePagedRead(reads.listReportCases, { farmId });

  return (
    <Screen header={<Header title={t('farms.cases')} subtitle={farm?.keeperName} />} isScrollable={false}>
      <PagedList
        pages={pages}
        renderItem={(record) => <CaseRow hasKeeper record={record} target="CaseDetail" />}
        emptyState={<EmptyState title={t('farms.noCases')} message={t('farms.noCasesHint')} />}
      />
    </Screen>
  );
}

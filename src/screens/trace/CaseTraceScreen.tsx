import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '@/components/EmptyState';
import { Header } from '@/components/Header';
import { Screen } from '@/components/Screen';
import { Skeleton } from '@/components/Skeleton';
import { usePullToRefresh } from '@/screens/shared/usePullToRefresh';
import type { ScreenProps } from '@/types/navigation';

import { TraceChain } from './TraceChain';
import { useTraces } from './useTraces';

export function CaseTraceScreen({ route }: ScreenProps<'CaseTrace'>): ReactNode {
  const { t } = useTranslation();
  const { caseId } = route.params;
  const { traces, refusedTags, load } = useTraces(useMemo(() => ({ caseId }), [caseId]));
  const refreshControl = usePullToRefresh(load.reload);
  const [trace] = traces;

  return (
    <Screen header={<Header title={t('trace.title')} />} refreshControl={refreshControl}>
      {trace && <TraceChain trace={trace} refusedTags={refusedTags} />}
      {!trace &&
        (load.isLoading ? (
          <Skeleton />
        ) : (
          <ErrorState failure={load.failure ?? { code: 'not_found' }} onRetry={load.reload} />
        ))}
    </Screen>
  );
}

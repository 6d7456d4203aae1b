import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, ErrorState } from '@/components/EmptyState';
import { Header } from '@/components/Header';
import { Screen } from '@/components/Screen';
import { Skeleton } from '@/components/Skeleton';
import { useUser } from '@/services/ServicesContext';
import type { Case, User } from '@/types/api';

import { useCase } from './useCase';

interface CaseLoaderProps {
  caseId: string;
  title: string;
  /** The screen is replaced by a read-only notice while this is false. */
  isAllowed?: (user: User, record: Case) => boolean;
  children: (record: Case, reload: () => Promise<void>) => ReactNode;
}

/** Gives a screen its case, and covers the loading, error and read-only states. */
export function CaseLoader({ caseId, title, isAllowed, children }: CaseLoaderProps): ReactNode {
  const { t } = useTranslation();
  const user = useUser();
  const { record, load } = useCase(caseId);
  // A screen whose own save ends its permission must not flash the notice while it slides away.
  const isLeaving = !useIsFocused();

  if (record && (isLeaving || !isAllowed || isAllowed(user, record))) return children(record, load.reload);

  function renderFallback(): ReactNode {
    if (record)
      return <EmptyState icon="lock-outline" title={t('common.readOnly')} message={t('common.readOnlyDetail')} />;
    if (load.failure) return <ErrorState failure={load.failure} onRetry={load.reload} />;
    return <Skeleton hasTotals rowCount={4} />;
  }

  return <Screen header={<Header title={title} />}>{renderFallback()}</Screen>;
}

import type { ReactNode } from 'react';

import { ErrorState } from '@/components/EmptyState';
import { Header } from '@/components/Header';
import { Screen } from '@/components/Screen';
import { Skeleton } from '@/components/Skeleton';
import { type Read, useRead } from '@/screens/shared/useRead';
import { reads } from '@/services/reads';
import { selectFarm } from '@/store/farms';
import { useAppSelector } from '@/store/hooks';
import type { Farm, FarmDetail } from '@/types/api';

interface FarmLoaderProps {
  farmId: string;
  title: string;
  children: (farm: Farm, detail: Read<FarmDetail>) => ReactNode;
}

/** Shows the phone's copy of a farm at once, and otherwise the loading and error states of its download. */
export function FarmLoader({ farmId, title, children }: FarmLoaderProps): ReactNode {
  const farm = useAppSelector((state) => selectFarm(state, farmId));
  const detail = useRead(reads.getFarm, farm?.id ?? farmId);
  if (farm) return children(farm, detail);
  return (
    <Screen header={<Header title={title} />}>
      {detail.failure ? <ErrorState failure={detail.failure} onRetry={detail.reload} /> : <Skeleton />}
    </Screen>
  );
}

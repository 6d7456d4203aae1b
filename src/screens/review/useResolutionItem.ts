import { useAppSelector } from '@/store/hooks';
import { selectSubjectItems } from '@/store/outbox';
import type { Anomaly } from '@/types/api';
import type { OutboxItem } from '@/writes/item';
import type { ResolutionWrite } from '@/writes/kinds/anomalies';

type ResolutionItem = OutboxItem & { write: ResolutionWrite };

/** Returns the user's resolution of anomaly while it is unsent or refused. */
export function useResolutionItem({ id, caseId }: Anomaly): ResolutionItem | undefined {
  return useAppSelector((state) =>
    selectSubjectItems(state, caseId).find(
      (item): item is ResolutionItem => item.write.type === 'resolveAnomaly' && item.write.recordId === id,
    ),
  );
}

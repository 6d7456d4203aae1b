import { useNavigation } from '@react-navigation/native';

import { useUser, useUserServices } from '@/services/ServicesContext';
import type { Case } from '@/types/api';
import { addReason, compareTargets, planResolution, type Resolution, type TargetComparison } from '@/writes/conflict';
import type { OutboxItem } from '@/writes/item';
import { lacksReason } from '@/writes/kinds/moves';

interface Conflict {
  comparisons: TargetComparison[];
  keepingServerCopy: Resolution;
  /** Undefined if it would send nothing more than keeping the server copy does. */
  applyingMine?: Resolution;
  /** Whether applying the user's assignment is now a reassignment, which needs a reason. */
  needsReason: boolean;
  resolveConflict: (resolution: Resolution, reason?: string) => Promise<void>;
}

/** Both resolutions come from the server copy and the items on screen, so nothing is sent that was not shown. */
export function useConflict(serverCopy: Case, items: OutboxItem[]): Conflict {
  const navigation = useNavigation();
  const user = useUser();
  const { outbox } = useUserServices();
  const keepingServerCopy = planResolution('server', serverCopy, items, user);
  const applyingMine = planResolution('mine', serverCopy, items, user);

  return {
    comparisons: compareTargets(serverCopy, items),
    keepingServerCopy,
    applyingMine: applyingMine.droppedItems.length < keepingServerCopy.droppedItems.length ? applyingMine : undefined,
    needsReason: applyingMine.rebasedItems.some(({ write }) => lacksReason(write)),

    async resolveConflict(resolution, reason) {
      await outbox.resolveConflict(reason === undefined ? resolution : addReason(resolution, reason));
      navigation.goBack();
    },
  };
}

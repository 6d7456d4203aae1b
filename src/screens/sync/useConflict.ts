import { useNavigation } from '@react-navigation/native';
import type { StackNavigationProp } from '@react-navigation/stack';

import {
  buildFollowUpWrites,
  canApplyOver,
  findQueuedTransition,
  findServerRecord,
  isWithAnotherCollector,
} from '@/domain/outbox/conflict';
import type { OutboxItem } from '@/domain/outbox/item';
import { useServices, useUser, useUserServices } from '@/services/ServicesContext';
import { useAppSelector } from '@/store/hooks';
import { selectCaseItems, selectItems } from '@/store/outbox';
import { selectOwnVehicle } from '@/store/reference';
import type { Case } from '@/types/api';
import type { RootStackParamList } from '@/types/navigation';

/** The two "loaded" situations are those of a collector who has the animals of a case that is no longer theirs. */
type Situation = 'choose' | 'cannotApply' | 'loadedAndCancelled' | 'loadedAndReassigned';

interface Conflict {
  situation: Situation;
  keepServerCopy: () => Promise<void>;
  applyMyChange: () => Promise<void>;
  createFollowUp: () => Promise<void>;
}

export function useConflict(item: OutboxItem, serverCopy: Case): Conflict {
  const navigation = useNavigation<StackNavigationProp<RootStackParamList>>();
  const user = useUser();
  const { device } = useServices();
  const { outbox } = useUserServices();
  const caseItems = useAppSelector((state) => selectCaseItems(state, item.caseId));
  const isFollowUpQueued = useAppSelector((state) =>
    selectItems(state).some(({ write }) => write.type === 'createCase' && write.body.originalCaseId === item.caseId),
  );
  const ownVehicle = useAppSelector(selectOwnVehicle);
  const isTransition = item.write.type === 'transitionCase';
  const isCaseLost = serverCopy.status === 'cancelled' || isWithAnotherCollector(serverCopy, user);
  // Every later move of a case that is cancelled, or is now another collector's, would only conflict in turn.
  const droppedItems =
    isTransition && isCaseLost ? caseItems.filter(({ write }) => write.type === 'transitionCase') : [item];
  const dropItems = (): Promise<void> => outbox.discard(...droppedItems.map(({ id }) => id));

  function getSituation(): Situation {
    if (canApplyOver(serverCopy, item.write, user)) return 'choose';
    const hasLoaded = isTransition && findQueuedTransition(caseItems, 'collected') !== undefined;
    if (!isCaseLost || !hasLoaded || isFollowUpQueued || serverCopy.followUpCase) return 'cannotApply';
    return serverCopy.status === 'cancelled' ? 'loadedAndCancelled' : 'loadedAndReassigned';
  }

  return {
    situation: getSituation(),

    async keepServerCopy() {
      await dropItems();
      navigation.goBack();
    },

    async applyMyChange() {
      await outbox.retry(item.id, findServerRecord(serverCopy, item.write)?.version);
      navigation.goBack();
    },

    async createFollowUp() {
      const id = device.system.createId();
      const assignedVehicle = { id: serverCopy.vehicleId, plate: serverCopy.vehiclePlate };
      const vehicle = serverCopy.collectorId === user.id ? assignedVehicle : (ownVehicle ?? assignedVehicle);
      await outbox.add(id, ...buildFollowUpWrites({ id, original: serverCopy, items: caseItems, user, vehicle }));
      await dropItems();
      navigation.reset({ routes: [{ name: 'Home' }, { name: 'CaseDetail', params: { caseId: id } }] });
    },
  };
}

import { useNavigation } from '@react-navigation/native';
import type { StackNavigationProp } from '@react-navigation/stack';

import { useServices, useUser, useUserServices } from '@/services/ServicesContext';
import { selectServerCopies } from '@/store/cases';
import { useAppSelector } from '@/store/hooks';
import { selectItems, selectSubjectItems } from '@/store/outbox';
import { selectOwnVehicle } from '@/store/reference';
import type { RootStackParamList } from '@/types/navigation';
import { canFollowUp, planFollowUp } from '@/writes/followUp';

/** Returns the function that creates a follow-up of the case and opens it, or undefined if the user cannot. */
export function useFollowUp(caseId: string): (() => Promise<void>) | undefined {
  const navigation = useNavigation<StackNavigationProp<RootStackParamList>>();
  const user = useUser();
  const { device } = useServices();
  const { outbox } = useUserServices();
  const original = useAppSelector((state) => selectServerCopies(state)[caseId]);
  const items = useAppSelector((state) => selectSubjectItems(state, caseId));
  const ownVehicle = useAppSelector(selectOwnVehicle);
  const isQueued = useAppSelector((state) =>
    selectItems(state).some(({ write }) => write.type === 'createCase' && write.body.originalCaseId === caseId),
  );
  if (!original || isQueued || !canFollowUp(original, items, user)) return undefined;

  return async () => {
    const id = device.system.createId();
    const { writes, replacedItems } = planFollowUp({ id, original, items, user, ownVehicle });
    await outbox.add(id, ...writes);
    await outbox.discard(...replacedItems.map((item) => item.id));
    navigation.reset({ routes: [{ name: 'Home' }, { name: 'CaseDetail', params: { caseId: id } }] });
  };
}

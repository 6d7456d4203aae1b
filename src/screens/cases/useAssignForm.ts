import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { buildDraftKey } from '@/domain/drafts';
import { notesSchema, reasonSchema } from '@/domain/fieldSchemas';
import { type DraftForm, useDraftForm } from '@/screens/shared/useDraftForm';
import { useSaveToast } from '@/screens/shared/useSaveToast';
import { useServices, useUser, useUserServices } from '@/services/ServicesContext';
import { useAppSelector } from '@/store/hooks';
import { selectReference } from '@/store/reference';
import type { Case } from '@/types/api';
import { buildMoveWrite } from '@/writes/kinds/moves';

const assignmentSchema = z.object({
  collectorId: z.string().min(1, 'choiceRequired'),
  vehicleId: z.string().min(1, 'choiceRequired'),
  reason: notesSchema,
});

export type Assignment = z.output<typeof assignmentSchema>;

function buildReassignmentSchema(record: Case): typeof assignmentSchema {
  return assignmentSchema
    .extend({ reason: reasonSchema })
    .refine(({ collectorId, vehicleId }) => collectorId !== record.collectorId || vehicleId !== record.vehicleId, {
      path: ['vehicleId'],
      message: 'assignmentUnchanged',
    });
}

/** Returns the function that queues an assignment or, for a case past New, a reassignment, and confirms it. */
export function useAssignCase(record: Case): (assignment: Assignment) => Promise<void> {
  const { t } = useTranslation();
  const user = useUser();
  const { clock } = useServices();
  const { outbox } = useUserServices();
  const showSaveToast = useSaveToast();
  const { collectors, vehicles } = useAppSelector(selectReference);

  return async ({ collectorId, vehicleId, reason }) => {
    const toStatus = record.status === 'new' ? 'assigned' : record.status;
    const move = buildMoveWrite(
      record,
      { toStatus, at: clock.getTimestamp(), collectorId, vehicleId, reason: reason || undefined },
      {
        collectorName: [user, ...collectors].find(({ id }) => id === collectorId)?.name ?? record.collectorName,
        vehiclePlate: vehicles.find(({ id }) => id === vehicleId)?.plate ?? record.vehiclePlate,
      },
    );
    showSaveToast(await outbox.add(record.id, move), t('terms.status.assigned'));
  };
}

export function useAssignForm(record: Case): DraftForm<Assignment, Assignment> {
  const navigation = useNavigation();
  const user = useUser();
  const assignCase = useAssignCase(record);
  const isReassignment = record.status !== 'new';
  return useDraftForm({
    draftKey: buildDraftKey('assign', record.id),
    schema: isReassignment ? buildReassignmentSchema(record) : assignmentSchema,
    defaultValues: {
      collectorId: record.collectorId ?? (user.role === 'collector' ? user.id : ''),
      vehicleId: record.vehicleId ?? '',
      reason: '',
    },
    restoration: isReassignment ? 'offer' : 'changes',
    onSave: (assignment) => assignCase(assignment).then(navigation.goBack),
  });
}

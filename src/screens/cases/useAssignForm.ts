import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { showToast } from '@/components/Toast';
import { notesSchema, reasonSchema } from '@/domain/fieldSchemas';
import { useAttempt } from '@/screens/shared/useAttempt';
import { useServices, useUser, useUserServices } from '@/services/ServicesContext';
import { useAppSelector } from '@/store/hooks';
import { selectReference } from '@/store/reference';
import type { Case } from '@/types/api';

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

/** Returns the function that queues an assignment or, for a case past New, a reassignment. */
export function useAssignCase(record: Case): (assignment: Assignment) => Promise<void> {
  const user = useUser();
  const { clock } = useServices();
  const { outbox } = useUserServices();
  const { collectors, vehicles } = useAppSelector(selectReference);

  return ({ collectorId, vehicleId, reason }) =>
    outbox.add(record.id, {
      type: 'transitionCase',
      body: {
        version: record.version,
        toStatus: record.status === 'new' ? 'assigned' : record.status,
        at: clock.getTimestamp(),
        collectorId,
        vehicleId,
        reason: reason || undefined,
      },
      names: {
        collectorName: [user, ...collectors].find(({ id }) => id === collectorId)?.name ?? record.collectorName,
        vehiclePlate: vehicles.find(({ id }) => id === vehicleId)?.plate ?? record.vehiclePlate,
      },
    });
}

interface AssignForm {
  form: UseFormReturn<Assignment>;
  failureText?: string;
  submitForm: () => Promise<unknown>;
}

export function useAssignForm(record: Case): AssignForm {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  const assignCase = useAssignCase(record);
  const { attemptAction, failureText } = useAttempt();
  const form = useForm({
    resolver: zodResolver(record.status === 'new' ? assignmentSchema : buildReassignmentSchema(record)),
    defaultValues: {
      collectorId: record.collectorId ?? (user.role === 'collector' ? user.id : ''),
      vehicleId: record.vehicleId ?? '',
      reason: '',
    },
  });

  async function saveAssignment(assignment: Assignment): Promise<void> {
    await assignCase(assignment);
    showToast({ title: t('terms.status.assigned') });
    navigation.goBack();
  }

  return {
    form,
    failureText,
    submitForm: form.handleSubmit((assignment) => attemptAction(() => saveAssignment(assignment))),
  };
}

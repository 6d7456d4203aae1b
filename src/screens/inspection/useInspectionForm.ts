import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { showToast } from '@/components/Toast';
import { getLoad } from '@/domain/caseFacts';
import { pickChangedFields } from '@/domain/changedFields';
import { getPosition } from '@/domain/distance';
import {
  headSchema,
  measurementSchema,
  notesSchema,
  phoneSchema,
  speciesSchema,
  timeSchema,
} from '@/domain/fieldSchemas';
import type { CaseWrite } from '@/domain/outbox/item';
import { formatPhone } from '@/domain/phone';
import { getNextEvidenceScreen } from '@/screens/cases/nextEvidence';
import { type DraftForm, useDraftForm } from '@/screens/shared/useDraftForm';
import { useServices, useUserServices } from '@/services/ServicesContext';
import { selectCase } from '@/store/cases';
import type { Case } from '@/types/api';

const schema = z.object({
  species: speciesSchema,
  head: headSchema,
  weightKg: measurementSchema,
  cause: z.string().min(1, 'choiceRequired'),
  sourceCallPhone: phoneSchema,
  sourceCallAt: timeSchema,
  notes: notesSchema,
  isEpidemicSuspected: z.boolean(),
  /** The version that an edit started from. Null for a first inspection. */
  version: z.number().nullable(),
});

export type InspectionInput = z.input<typeof schema>;
export type InspectionOutput = z.output<typeof schema>;

function toInspectionInput(record: Case): InspectionInput {
  const { inspection } = record;
  const { species, head } = getLoad(record);
  return {
    species,
    head: String(head),
    // The farmer's estimate is not offered, because the plant's scale is checked against this figure.
    weightKg: inspection ? String(inspection.weightKg) : '',
    cause: inspection?.cause ?? '',
    sourceCallPhone: formatPhone((inspection ?? record).sourceCallPhone),
    sourceCallAt: (inspection ?? record).sourceCallAt,
    notes: inspection?.notes ?? '',
    isEpidemicSuspected: inspection?.isEpidemicSuspected ?? false,
    version: inspection?.version ?? null,
  };
}

export function useInspectionForm(record: Case): DraftForm<InspectionInput, InspectionOutput> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { clock, device, store } = useServices();
  const { outbox, position } = useUserServices();

  async function buildWrite(
    { version, ...values }: InspectionOutput,
    initialValues: InspectionInput,
  ): Promise<CaseWrite> {
    const { inspection } = record;
    if (!inspection) {
      const coordinates = getPosition(await position.getRecentFix());
      return {
        type: 'createInspection',
        body: { ...values, ...coordinates, id: device.system.createId(), caseId: record.id, at: clock.getTimestamp() },
      };
    }
    const changedFields = pickChangedFields(version === null ? inspection : schema.parse(initialValues), values);
    return {
      type: 'editInspection',
      recordId: inspection.id,
      body: { ...changedFields, version: version ?? inspection.version },
    };
  }

  return useDraftForm({
    draftKey: `inspection:${record.id}`,
    schema,
    defaultValues: toInspectionInput(record),
    async onSave(values, initialValues) {
      await outbox.add(record.id, await buildWrite(values, initialValues));
      showToast({ title: t('inspection.saved') });
      const nextScreen =
        initialValues.version === null && getNextEvidenceScreen(selectCase(store.getState(), record.id));
      if (nextScreen) navigation.dispatch(StackActions.replace(nextScreen, { caseId: record.id }));
      else navigation.goBack();
    },
  });
}

import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { getLoad } from '@/domain/caseFacts';
import { pickChangedFields } from '@/domain/changedFields';
import { getPosition } from '@/domain/distance';
import { buildDraftKey } from '@/domain/drafts';
import { headSchema, measurementSchema, notesSchema, speciesSchema, timeSchema } from '@/domain/fieldSchemas';
import { formatPhone } from '@/domain/phone';
import { getNextEvidenceScreen } from '@/screens/cases/nextEvidence';
import { type DraftForm, useDraftForm } from '@/screens/shared/useDraftForm';
import { usePhoneSchema } from '@/screens/shared/usePhoneSchema';
import { useSaveToast } from '@/screens/shared/useSaveToast';
import { useServices, useUserServices } from '@/services/ServicesContext';
import { selectCase } from '@/store/cases';
import type { Case } from '@/types/api';
import type { Write } from '@/writes/kinds';
import { buildInspectionEditWrite } from '@/writes/kinds/inspection';

const inspectionSchema = z.object({
  species: speciesSchema,
  head: headSchema,
  weightKg: measurementSchema,
  cause: z.string().min(1, 'choiceRequired'),
  sourceCallPhone: z.string(),
  sourceCallAt: timeSchema,
  notes: notesSchema,
  isEpidemicSuspected: z.boolean(),
});

export type InspectionInput = z.input<typeof inspectionSchema>;
export type InspectionOutput = z.output<typeof inspectionSchema>;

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
  };
}

export function useInspectionForm(record: Case): DraftForm<InspectionInput, InspectionOutput> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { clock, device, store } = useServices();
  const { outbox, position } = useUserServices();
  const showSaveToast = useSaveToast();
  // An inspection that another phone saves while the form is open is not the one that this user is editing.
  const [seenInspection] = useState(record.inspection);
  const [newId] = useState(device.system.createId);
  const draftKey = buildDraftKey('inspection', record.id);
  const phoneSchema = usePhoneSchema(draftKey, 'sourceCallPhone', (seenInspection ?? record).sourceCallPhone);
  const schema = inspectionSchema.extend({ sourceCallPhone: phoneSchema });

  async function buildWrite(values: InspectionOutput, initialValues: InspectionInput): Promise<Write> {
    if (seenInspection)
      return buildInspectionEditWrite(seenInspection, pickChangedFields(schema.parse(initialValues), values));
    const coordinates = getPosition(await position.getRecentFix());
    return {
      type: 'createInspection',
      body: { ...values, ...coordinates, id: newId, caseId: record.id, at: clock.getTimestamp() },
    };
  }

  return useDraftForm({
    draftKey,
    schema,
    defaultValues: toInspectionInput(record),
    restoration: seenInspection ? 'offer' : 'changes',
    async onSave(values, initialValues) {
      showSaveToast(await outbox.add(record.id, await buildWrite(values, initialValues)), t('inspection.saved'));
      const nextScreen = !seenInspection && getNextEvidenceScreen(selectCase(store.getState(), record.id));
      if (nextScreen) navigation.dispatch(StackActions.replace(nextScreen, { caseId: record.id }));
      else navigation.goBack();
    },
  });
}

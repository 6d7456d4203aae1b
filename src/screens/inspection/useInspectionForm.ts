import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { getLoad, getSourceCall, type Load } from '@/domain/caseFacts';
import { pickChangedFields } from '@/domain/changedFields';
import { getPosition } from '@/domain/distance';
import { buildDraftKey } from '@/domain/drafts';
import { headSchema, measurementSchema, notesSchema, speciesSchema, timeSchema } from '@/domain/fieldSchemas';
import { formatPhone } from '@/domain/phone';
import { areSameGroups, findAverageClass, sumGroups } from '@/domain/sizeClasses';
import { buildGroupRows, type GroupRow, groupRowsSchema } from '@/domain/sizeGroupRows';
import { getNextEvidenceScreen } from '@/screens/cases/nextEvidence';
import { type DraftForm, useDraftForm } from '@/screens/shared/useDraftForm';
import { usePhoneSchema } from '@/screens/shared/usePhoneSchema';
import { useSaveToast } from '@/screens/shared/useSaveToast';
import { useServices, useUserServices } from '@/services/ServicesContext';
import { selectCase } from '@/store/cases';
import { useAppSelector } from '@/store/hooks';
import { selectReference } from '@/store/reference';
import type { Case, Inspection, SizeClass, SizeGroup } from '@/types/api';
import type { Write } from '@/writes/kinds';
import { buildInspectionEditWrite } from '@/writes/kinds/inspection';

type SizedLoad = Load & { groups: SizeGroup[] };

/** The load is typed either as one total or by size class, and the other fields keep their text meanwhile. */
function buildSchema(phoneSchema: z.ZodType<string, string>): z.ZodType<InspectionOutput, InspectionInput> {
  const commonSchema = z.object({
    species: speciesSchema,
    cause: z.string().min(1, 'choiceRequired'),
    sourceCallPhone: phoneSchema,
    sourceCallAt: timeSchema,
    notes: notesSchema,
    isEpidemicSuspected: z.boolean(),
  });
  return z
    .discriminatedUnion('isSplit', [
      commonSchema.extend({
        isSplit: z.literal(false),
        head: headSchema,
        weightKg: measurementSchema,
        groups: z.custom<GroupRow[]>(),
      }),
      commonSchema.extend({
        isSplit: z.literal(true),
        head: z.string(),
        weightKg: z.string(),
        groups: groupRowsSchema,
      }),
    ])
    .transform((values) => {
      const { isSplit: _, ...fields } = values.isSplit
        ? { ...values, ...sumGroups(values.groups) }
        : { ...values, groups: [] };
      return fields;
    });
}

type Details = Required<
  Pick<Inspection, 'cause' | 'sourceCallPhone' | 'sourceCallAt' | 'notes' | 'isEpidemicSuspected'>
>;
export type InspectionInput = Details & Record<keyof Load, string> & { isSplit: boolean; groups: GroupRow[] };
export type InspectionOutput = Details & SizedLoad;

function toInspectionInput(record: Case, sizeClasses: readonly SizeClass[]): InspectionInput {
  const { inspection } = record;
  const { species, head } = getLoad(record);
  const { sourceCallPhone, sourceCallAt } = getSourceCall(record);
  return {
    species,
    head: String(head),
    // The farmer's estimate is not offered, because the plant's scale is checked against this figure.
    weightKg: inspection ? String(inspection.weightKg) : '',
    isSplit: Boolean(inspection?.groups?.length),
    groups: buildGroupRows(sizeClasses, species, inspection?.groups),
    cause: inspection?.cause ?? '',
    sourceCallPhone: formatPhone(sourceCallPhone),
    sourceCallAt,
    notes: inspection?.notes ?? '',
    isEpidemicSuspected: inspection?.isEpidemicSuspected ?? false,
  };
}

/** Reports whether an edit changes the animals, and so must say how they are split. */
function isLoadChanged(seen: Inspection, load: SizedLoad): boolean {
  const fields = ['species', 'head', 'weightKg'] as const;
  return fields.some((field) => seen[field] !== load[field]) || !areSameGroups(seen.groups, load.groups);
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
  const { sizeClasses } = useAppSelector(selectReference);
  const schema = buildSchema(
    usePhoneSchema(
      draftKey,
      'sourceCallPhone',
      getSourceCall({ ...record, inspection: seenInspection }).sourceCallPhone,
    ),
  );

  async function buildWrite(values: InspectionOutput, initialValues: InspectionInput): Promise<Write> {
    const { groups, ...fields } = values;
    const names = { sizeClass: groups.length > 0 ? undefined : findAverageClass(sizeClasses, values) };
    // Empty groups undo a split, also one that another phone makes meanwhile. A county without classes has none to undo.
    const split = sizeClasses.length > 0 || groups.length > 0 || seenInspection?.groups ? { groups } : {};
    if (!seenInspection) {
      const coordinates = getPosition(await position.getRecentFix());
      const body = { ...fields, ...split, ...coordinates, id: newId, caseId: record.id, at: clock.getTimestamp() };
      return { type: 'createInspection', body, names };
    }
    const changes = pickChangedFields(schema.parse(initialValues), fields);
    if (!isLoadChanged(seenInspection, values)) return buildInspectionEditWrite(seenInspection, changes);
    const splitSpecies = groups.length > 0 && { species: values.species };
    return buildInspectionEditWrite(seenInspection, { ...changes, ...split, ...splitSpecies }, names);
  }

  return useDraftForm({
    draftKey,
    schema,
    defaultValues: toInspectionInput(record, sizeClasses),
    restoration: seenInspection ? 'offer' : 'changes',
    async onSave(values, initialValues) {
      showSaveToast(await outbox.add(record.id, await buildWrite(values, initialValues)), t('inspection.saved'));
      const nextScreen = !seenInspection && getNextEvidenceScreen(selectCase(store.getState(), record.id));
      if (nextScreen) navigation.dispatch(StackActions.replace(nextScreen, { caseId: record.id }));
      else navigation.goBack();
    },
  });
}

import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { pickChangedFields } from '@/domain/changedFields';
import { listMissingRequirements } from '@/domain/collectRequirements';
import { buildDraftKey } from '@/domain/drafts';
import { buildChoiceSchema, measurementSchema, shortTextSchema, timeSchema } from '@/domain/fieldSchemas';
import { type DraftForm, useDraftForm } from '@/screens/shared/useDraftForm';
import { useSaveToast } from '@/screens/shared/useSaveToast';
import { useServices, useUser, useUserServices } from '@/services/ServicesContext';
import { useAppSelector } from '@/store/hooks';
import { selectPreferences } from '@/store/preferences';
import type { Case, Disinfection, DisinfectionPlace, User } from '@/types/api';
import type { Write } from '@/writes/kinds';
import { buildDisinfectionEditWrite } from '@/writes/kinds/disinfection';

export const PLACES = ['site', 'vehicle', 'plant'] as const;
export const METHODS = ['spray', 'lime', 'other'] as const;

const schema = z.object({
  place: buildChoiceSchema(PLACES),
  method: buildChoiceSchema(METHODS),
  agent: shortTextSchema,
  areaM2: measurementSchema,
  at: timeSchema,
  photoId: z.string().min(1, 'photoRequired'),
});

export type DisinfectionInput = z.input<typeof schema>;
export type DisinfectionOutput = z.output<typeof schema>;

function getLikelyPlace(user: User, record: Case): DisinfectionPlace {
  if (user.role === 'plant') return 'plant';
  return listMissingRequirements(record).includes('site_disinfection') ? 'site' : 'vehicle';
}

export function useDisinfectionForm(
  record: Case,
  currentEdited?: Disinfection,
): DraftForm<DisinfectionInput, DisinfectionOutput> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  const { clock, device } = useServices();
  const { outbox, preferences } = useUserServices();
  const { lastDisinfection } = useAppSelector(selectPreferences);
  const [newId] = useState(device.system.createId);
  const showSaveToast = useSaveToast();
  // The edit applies to the record as the user saw it. If it changes meanwhile, the server reports the conflict.
  const [edited] = useState(currentEdited);
  const source = edited ?? lastDisinfection;

  async function saveDisinfection(values: DisinfectionOutput, initialValues: DisinfectionInput): Promise<void> {
    const write: Write = edited
      ? buildDisinfectionEditWrite(edited, pickChangedFields(schema.parse(initialValues), values))
      : {
          type: 'createDisinfection',
          body: { ...values, id: newId, caseId: record.id, at: values.at || clock.getTimestamp() },
        };
    showSaveToast(await outbox.add(record.id, write), t('disinfection.saved'));
    preferences.update({ lastDisinfection: { method: values.method, agent: values.agent, areaM2: values.areaM2 } });
    navigation.goBack();
  }

  return useDraftForm({
    draftKey: buildDraftKey('disinfection', edited?.id ?? record.id),
    schema,
    defaultValues: {
      place: edited?.place ?? getLikelyPlace(user, record),
      method: source?.method ?? 'spray',
      agent: source?.agent ?? '',
      areaM2: String(source?.areaM2 ?? ''),
      at: edited?.at ?? '',
      photoId: edited?.photoId ?? '',
    },
    restoration: edited ? 'offer' : 'changes',
    onSave: saveDisinfection,
  });
}

import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { showToast } from '@/components/Toast';
import { listValidPhotos } from '@/domain/caseFacts';
import { pickChangedFields } from '@/domain/changedFields';
import { listMissingRequirements } from '@/domain/collectRequirements';
import { buildChoiceSchema, measurementSchema, shortTextSchema, timeSchema } from '@/domain/fieldSchemas';
import { UNSYNCED_VERSION } from '@/domain/outbox/item';
import { type DraftForm, useDraftForm } from '@/screens/shared/useDraftForm';
import { useServices, useUser, useUserServices } from '@/services/ServicesContext';
import { useAppSelector } from '@/store/hooks';
import { selectPreferences } from '@/store/preferences';
import type { Case, Disinfection, DisinfectionPlace, Photo, User } from '@/types/api';

export const PLACES = ['site', 'vehicle', 'plant'] as const;
export const METHODS = ['spray', 'lime', 'other'] as const;

const schema = z.object({
  place: buildChoiceSchema(PLACES),
  method: buildChoiceSchema(METHODS),
  agent: shortTextSchema,
  areaM2: measurementSchema,
  at: timeSchema,
  photoId: z.string().min(1, 'photoRequired'),
  /** The version that an edit started from. */
  version: z.number(),
});

export type DisinfectionInput = z.input<typeof schema>;
export type DisinfectionOutput = z.output<typeof schema>;

function getLikelyPlace(user: User, record: Case): DisinfectionPlace {
  if (user.role === 'plant') return 'plant';
  return listMissingRequirements(record).includes('site_disinfection') ? 'site' : 'vehicle';
}

/** The user's disinfection photos that no record uses once this one is saved: those that were taken again. */
function listReplacedPhotos(user: User, record: Case, photoId: string, edited?: Disinfection): Photo[] {
  const usedIds = [
    photoId,
    ...record.disinfections.filter(({ id }) => id !== edited?.id).map((other) => other.photoId),
  ];
  return listValidPhotos(record).filter(
    ({ id, kind, by }) => kind === 'disinfection' && by.id === user.id && !usedIds.includes(id),
  );
}

export function useDisinfectionForm(
  record: Case,
  edited?: Disinfection,
): DraftForm<DisinfectionInput, DisinfectionOutput> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  const { clock, device } = useServices();
  const { outbox, preferences } = useUserServices();
  const { lastDisinfection } = useAppSelector(selectPreferences);
  const [newId] = useState(device.system.createId);
  const source = edited ?? lastDisinfection;

  async function saveDisinfection(
    { version, ...values }: DisinfectionOutput,
    initialValues: DisinfectionInput,
  ): Promise<void> {
    await outbox.add(
      record.id,
      edited
        ? {
            type: 'editDisinfection',
            recordId: edited.id,
            body: { ...pickChangedFields(schema.parse(initialValues), values), version },
          }
        : {
            type: 'createDisinfection',
            body: { ...values, id: newId, caseId: record.id, at: values.at || clock.getTimestamp() },
          },
    );
    for (const { id, version: photoVersion } of listReplacedPhotos(user, record, values.photoId, edited)) {
      const body = { version: photoVersion, voidReason: t('disinfection.retaken') };
      await outbox.add(record.id, { type: 'voidPhoto', recordId: id, body });
    }
    preferences.update({ lastDisinfection: { method: values.method, agent: values.agent, areaM2: values.areaM2 } });
    showToast({ title: t('disinfection.saved') });
    navigation.goBack();
  }

  return useDraftForm({
    draftKey: `disinfection:${edited?.id ?? record.id}`,
    schema,
    defaultValues: {
      place: edited?.place ?? getLikelyPlace(user, record),
      method: source?.method ?? 'spray',
      agent: source?.agent ?? '',
      areaM2: String(source?.areaM2 ?? ''),
      at: edited?.at ?? '',
      photoId: edited?.photoId ?? '',
      version: edited?.version ?? UNSYNCED_VERSION,
    },
    onSave: saveDisinfection,
  });
}

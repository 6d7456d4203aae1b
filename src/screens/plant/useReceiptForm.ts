import { useNavigation } from '@react-navigation/native';
import type { StackNavigationProp } from '@react-navigation/stack';
import { useEffect, useState } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { findEvent, getLoad } from '@/domain/caseFacts';
import { buildChoiceSchema, headSchema, measurementSchema, timeSchema } from '@/domain/fieldSchemas';
import { type DraftForm, useDraftForm } from '@/screens/shared/useDraftForm';
import { useSaveToast } from '@/screens/shared/useSaveToast';
import { useServices, useUserServices } from '@/services/ServicesContext';
import { selectServerCopies } from '@/store/cases';
import { selectDrafts } from '@/store/drafts';
import { useAppSelector } from '@/store/hooks';
import { selectPreferences } from '@/store/preferences';
import type { Case } from '@/types/api';
import type { RootStackParamList } from '@/types/navigation';
import { buildMoveWrite } from '@/writes/kinds/moves';
import { buildReceiptWrite } from '@/writes/kinds/receipt';

import { getReceiptDraftKey, isReceivable } from './receiptDraft';

export const DISPOSAL_METHODS = ['rendering', 'incineration', 'burial'] as const;

const schema = z.object({
  receivedHead: headSchema,
  receivedWeightKg: measurementSchema,
  tagNos: z.array(z.string()),
  disposalMethod: buildChoiceSchema(DISPOSAL_METHODS),
  disposedAt: timeSchema,
  /** The time of Deliver, unless the collector has already sent theirs. */
  arrivedAt: timeSchema,
});

function buildSchema(record: Case | undefined): typeof schema {
  const collectedAt = record && findEvent(record, 'collected')?.at;
  const isAfterCollection = (time: string): boolean =>
    !time || !collectedAt || Date.parse(time) >= Date.parse(collectedAt);
  return schema
    .refine(({ disposedAt }) => isAfterCollection(disposedAt), { path: ['disposedAt'], message: 'beforeCollection' })
    .refine(({ arrivedAt }) => record?.status !== 'collected' || isAfterCollection(arrivedAt), {
      path: ['arrivedAt'],
      message: 'beforeCollection',
    });
}

export type ReceiptInput = z.input<typeof schema>;
export type ReceiptOutput = z.output<typeof schema>;
export type ReceiptControl = Control<ReceiptInput, unknown, ReceiptOutput>;

export function useReceiptForm(caseId: string, record: Case | undefined): DraftForm<ReceiptInput, ReceiptOutput> {
  const { t } = useTranslation();
  const navigation = useNavigation<StackNavigationProp<RootStackParamList>>();
  const { clock, device, store } = useServices();
  const { outbox, preferences } = useUserServices();
  const { lastDisposalMethod } = useAppSelector(selectPreferences);
  const showSaveToast = useSaveToast();
  const [receiptId] = useState(device.system.createId);
  // The key stays when the case syncs while the form is open.
  const [draftKey] = useState(() =>
    getReceiptDraftKey(caseId, selectServerCopies(store.getState()), selectDrafts(store.getState())),
  );

  async function saveReceipt({ arrivedAt, ...values }: ReceiptOutput): Promise<void> {
    if (!isReceivable(record)) throw new Error(`case ${caseId} cannot be received in status ${record?.status}`);
    const disposedAt = values.disposedAt || clock.getTimestamp();
    const receipt = buildReceiptWrite(record, { ...values, id: receiptId, disposedAt });
    const deliveredAt = Date.parse(arrivedAt) < Date.parse(disposedAt) ? arrivedAt : disposedAt;
    const delivery = buildMoveWrite(record, { toStatus: 'delivered', at: deliveredAt });
    const itemIds = await outbox.add(caseId, ...(record.status === 'collected' ? [delivery, receipt] : [receipt]));
    preferences.update({ lastDisposalMethod: values.disposalMethod });
    showSaveToast(itemIds, t('receipt.saved'));
    navigation.popToTop();
  }

  const draftForm = useDraftForm({
    draftKey,
    schema: buildSchema(record),
    defaultValues: {
      // Before the inspection has synced, the only count is the farmer's.
      receivedHead: isReceivable(record) ? String(getLoad(record).head) : '',
      receivedWeightKg: '',
      tagNos: [],
      disposalMethod: lastDisposalMethod ?? '',
      disposedAt: '',
      arrivedAt: '',
    },
    restoration: 'whole',
    onSave: saveReceipt,
  });

  // A load that is being weighed has arrived. One that was only looked at may still be on the road.
  const { form } = draftForm;
  useEffect(
    () =>
      form.subscribe({
        name: 'receivedWeightKg',
        formState: { values: true },
        callback({ name, values }) {
          if (name === 'receivedWeightKg' && !values.arrivedAt) form.setValue('arrivedAt', clock.getTimestamp());
        },
      }),
    [clock, form],
  );

  return draftForm;
}

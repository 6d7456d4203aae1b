import { useNavigation } from '@react-navigation/native';
import type { StackNavigationProp } from '@react-navigation/stack';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { showToast } from '@/components/Toast';
import { findEvent, getLoad } from '@/domain/caseFacts';
import { buildChoiceSchema, headSchema, measurementSchema, timeSchema } from '@/domain/fieldSchemas';
import type { CaseWrite } from '@/domain/outbox/item';
import { type DraftForm, useDraftForm } from '@/screens/shared/useDraftForm';
import { useServices, useUserServices } from '@/services/ServicesContext';
import { useAppSelector } from '@/store/hooks';
import { selectPreferences } from '@/store/preferences';
import type { Case } from '@/types/api';
import type { RootStackParamList } from '@/types/navigation';

import { getReceiptDraftKey, isReceivable } from './receiptDraft';

export const DISPOSAL_METHODS = ['rendering', 'incineration', 'burial'] as const;

const schema = z.object({
  receivedHead: headSchema,
  receivedWeightKg: measurementSchema,
  tagNos: z.array(z.string()),
  disposalMethod: buildChoiceSchema(DISPOSAL_METHODS),
  disposedAt: timeSchema,
  /** When the operator began the receipt. The load had arrived by then. */
  startedAt: z.string(),
});

function buildSchema(record: Case | undefined): typeof schema {
  const collectedAt = record && findEvent(record, 'collected')?.at;
  return schema.refine(
    ({ disposedAt }) => !disposedAt || !collectedAt || Date.parse(disposedAt) >= Date.parse(collectedAt),
    {
      path: ['disposedAt'],
      message: 'beforeCollection',
    },
  );
}

export type ReceiptInput = z.input<typeof schema>;
export type ReceiptOutput = z.output<typeof schema>;
export type ReceiptControl = Control<ReceiptInput, unknown, ReceiptOutput>;

export function useReceiptForm(caseId: string, record: Case | undefined): DraftForm<ReceiptInput, ReceiptOutput> {
  const { t } = useTranslation();
  const navigation = useNavigation<StackNavigationProp<RootStackParamList>>();
  const { clock, device } = useServices();
  const { outbox, preferences } = useUserServices();
  const { lastDisposalMethod } = useAppSelector(selectPreferences);

  async function saveReceipt({ startedAt, ...values }: ReceiptOutput): Promise<void> {
    if (!isReceivable(record)) throw new Error(`case ${caseId} cannot be received in status ${record?.status}`);
    const { version } = record;
    const disposedAt = values.disposedAt || clock.getTimestamp();
    const receipt: CaseWrite = {
      type: 'createReceipt',
      body: { ...values, id: device.system.createId(), caseId, version, disposedAt },
    };
    const arrivedAt = Date.parse(startedAt) < Date.parse(disposedAt) ? startedAt : disposedAt;
    const arrival: CaseWrite = { type: 'transitionCase', body: { version, toStatus: 'delivered', at: arrivedAt } };
    await outbox.add(caseId, ...(record.status === 'collected' ? [arrival, receipt] : [receipt]));
    preferences.update({ lastDisposalMethod: values.disposalMethod });
    showToast({ title: t('receipt.saved') });
    navigation.popToTop();
  }

  return useDraftForm({
    draftKey: getReceiptDraftKey(caseId, record),
    schema: buildSchema(record),
    defaultValues: {
      // Before the inspection has synced, the only count is the farmer's.
      receivedHead: isReceivable(record) ? String(getLoad(record).head) : '',
      receivedWeightKg: '',
      tagNos: [],
      disposalMethod: lastDisposalMethod ?? '',
      disposedAt: '',
      startedAt: clock.getTimestamp(),
    },
    onSave: saveReceipt,
  });
}

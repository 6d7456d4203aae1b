import { useNavigation } from '@react-navigation/native';
import type { StackNavigationProp } from '@react-navigation/stack';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { showToast } from '@/components/Toast';
import { getLoad } from '@/domain/caseFacts';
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
});

export type ReceiptInput = z.input<typeof schema>;
export type ReceiptOutput = z.output<typeof schema>;
export type ReceiptControl = Control<ReceiptInput, unknown, ReceiptOutput>;

export function useReceiptForm(caseId: string, record: Case | undefined): DraftForm<ReceiptInput, ReceiptOutput> {
  const { t } = useTranslation();
  const navigation = useNavigation<StackNavigationProp<RootStackParamList>>();
  const { clock, device } = useServices();
  const { outbox, preferences } = useUserServices();
  const { lastDisposalMethod } = useAppSelector(selectPreferences);

  async function saveReceipt(values: ReceiptOutput): Promise<void> {
    if (!isReceivable(record)) throw new Error(`case ${caseId} cannot be received in status ${record?.status}`);
    const { version } = record;
    const disposedAt = values.disposedAt || clock.getTimestamp();
    const receipt: CaseWrite = {
      type: 'createReceipt',
      body: { ...values, id: device.system.createId(), caseId, version, disposedAt },
    };
    const arrival: CaseWrite = { type: 'transitionCase', body: { version, toStatus: 'delivered', at: disposedAt } };
    await outbox.add(caseId, ...(record.status === 'collected' ? [arrival, receipt] : [receipt]));
    preferences.update({ lastDisposalMethod: values.disposalMethod });
    showToast({ title: t('receipt.saved') });
    navigation.popToTop();
  }

  return useDraftForm({
    draftKey: getReceiptDraftKey(caseId, record),
    schema,
    defaultValues: {
      receivedHead: record ? String(getLoad(record).head) : '',
      receivedWeightKg: '',
      tagNos: [],
      disposalMethod: lastDisposalMethod ?? '',
      disposedAt: '',
    },
    onSave: saveReceipt,
  });
}

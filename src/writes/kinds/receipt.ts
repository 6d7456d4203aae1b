import { listValidTags } from '@/domain/caseFacts';
import { canTransition } from '@/domain/transitions';
import type { FieldValues } from '@/format/fieldText';
import { i18n } from '@/i18n';
import type { Case, NewReceipt, User } from '@/types/api';

import type { WriteKinds } from '../kind';
import { CASE_FIELDS, getCaseValues } from './caseFields';
import { buildEvent } from './moves';
import { orderAsStep } from './order';
import { toPerson } from './records';

export type ReceiptWrite = { type: 'createReceipt'; body: NewReceipt; seen?: FieldValues };

export function buildReceiptWrite(seenCase: Case, fields: Omit<NewReceipt, 'caseId' | 'version'>): ReceiptWrite {
  const body = { ...fields, caseId: seenCase.id, version: seenCase.version };
  return { type: 'createReceipt', body, seen: getCaseValues(seenCase) };
}

export const receiptKinds: WriteKinds<ReceiptWrite> = {
  createReceipt: {
    route: 'POST /receipts',
    getOrder: (_, caseId) => orderAsStep(caseId),
    icon: 'scale',
    formatLabel: () => i18n.t('sync.write.createReceipt'),
    apply: applyReceipt,
    // Another operator's receipt is no repeat: the user must see that its figures are the ones on record.
    isRepeat: (write, { record, queuedWrites }) =>
      record.receipt?.id === write.body.id || queuedWrites.some(({ type }) => type === write.type),
    whenRefused: 'hidden',
    comparison: {
      fields: ['receivedHead', 'receivedWeightKg', 'disposalMethod', 'disposedAt', ...CASE_FIELDS],
      getTargetValues: (record) => ({ ...getCaseValues(record), ...record.receipt }),
      getWrittenValues: ({ body }) => ({ ...body, toStatus: 'disposed' }),
      isDone: ({ body }, record) => record.receipt?.id === body.id,
      isUnaffected: ({ seen }) => seen !== undefined,
      rebase: ({ body }, record) =>
        canTransition(record.status, 'disposed') ? buildReceiptWrite(record, body) : undefined,
    },
  },
};

function applyReceipt(record: Case, { body }: ReceiptWrite, user: User): Case {
  if (!canTransition(record.status, 'disposed')) return record;
  const receivedTagNos = new Set(body.tagNos);
  const tagsMatched = listValidTags(record).filter(({ tagNo }) => receivedTagNos.has(tagNo)).length;
  return {
    ...record,
    status: 'disposed',
    receipt: { ...body, plantId: record.plantId ?? '', tagsMatched, by: toPerson(user) },
    events: [...record.events, buildEvent(record, { toStatus: 'disposed', at: body.disposedAt }, user)],
  };
}

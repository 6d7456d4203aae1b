import { hasLostCase } from '@/domain/caseAccess';
import type { FieldName, FieldValues } from '@/format/fieldText';
import { i18n } from '@/i18n';
import type { Case, Disinfection, DisinfectionEdit, NewDisinfection } from '@/types/api';

import type { Order, WriteKinds } from '../kind';
import { orderAsEvidence, orderKeys } from './order';
import { getPhotoUseKey } from './photos';
import { addRecord, areFieldsUnchanged, buildRecordFields, editRecord, mergeEdit, pickFields } from './records';

type DisinfectionEditing = { type: 'editDisinfection'; recordId: string; body: DisinfectionEdit; seen?: FieldValues };
export type DisinfectionWrite = { type: 'createDisinfection'; body: NewDisinfection } | DisinfectionEditing;

const FIELDS = ['place', 'method', 'agent', 'areaM2', 'at', 'photoId'] as const satisfies FieldName[];

export function buildDisinfectionEditWrite(
  seen: Disinfection,
  changes: Omit<DisinfectionEdit, 'version'>,
): DisinfectionEditing {
  const body = { ...changes, version: seen.version };
  return { type: 'editDisinfection', recordId: seen.id, body, seen: pickFields(seen, FIELDS) };
}

function findEdited(record: Case, { recordId }: DisinfectionEditing): Disinfection | undefined {
  return record.disinfections.find(({ id }) => id === recordId);
}

function getOrder({ body: { photoId } }: DisinfectionWrite, caseId: string): Order {
  return orderAsEvidence(caseId, {
    provides: [getPhotoUseKey(caseId)],
    requires: photoId ? [orderKeys.creationOf(photoId)] : [],
  });
}

export const disinfectionKinds: WriteKinds<DisinfectionWrite> = {
  createDisinfection: {
    route: 'POST /disinfections',
    getOrder,
    icon: 'spray-bottle',
    formatLabel: ({ body }) => i18n.t('sync.write.createDisinfection', { place: i18n.t(`terms.place.${body.place}`) }),
    apply: (record, { body }, user) => addRecord(record, 'disinfections', { ...body, ...buildRecordFields(user) }),
    whenRefused: 'shown',
    fixScreen: 'Disinfection',
  },
  editDisinfection: {
    route: 'PATCH /disinfections/{id}',
    getOrder,
    icon: 'spray-bottle',
    formatLabel: () => i18n.t('sync.write.editDisinfection'),
    apply: (record, { recordId, body }) => editRecord(record, 'disinfections', recordId, body),
    whenRefused: 'shown',
    fixScreen: 'Disinfection',
    correct: (write, failedItem) =>
      mergeEdit(failedItem, ['createDisinfection', 'editDisinfection'], write.recordId, write),
    comparison: {
      fields: FIELDS,
      isFieldwise: true,
      getTargetValues: findEdited,
      getWrittenValues: ({ body }) => body,
      isUnaffected: (write, record, user) =>
        hasLostCase(user, record) || areFieldsUnchanged(FIELDS, write.seen, findEdited(record, write)),
      rebase(write, record) {
        const edited = findEdited(record, write);
        return edited && buildDisinfectionEditWrite(edited, write.body);
      },
    },
  },
};

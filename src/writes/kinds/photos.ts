import { i18n } from '@/i18n';
import type { NewPhoto, Photo, Voiding } from '@/types/api';

import type { WriteKinds } from '../kind';
import { orderAsEvidence } from './order';
import { addRecord, buildRecordFields, buildVoidingComparison, editRecord } from './records';

type PhotoVoiding = { type: 'voidPhoto'; recordId: string; body: Voiding };
export type PhotoWrite = { type: 'createPhoto'; body: NewPhoto } | PhotoVoiding;

export function buildPhotoVoidingWrite({ id, version }: Photo, voidReason: string): PhotoVoiding {
  return { type: 'voidPhoto', recordId: id, body: { version, voidReason } };
}

/** The server refuses to void a photo that a record uses, so a voiding waits for the write that replaces the photo. */
export function getPhotoUseKey(caseId: string): string {
  return `photoUse:${caseId}`;
}

export const photoKinds: WriteKinds<PhotoWrite> = {
  createPhoto: {
    route: 'POST /photos',
    getFileId: ({ body }) => body.id,
    getOrder: (_, caseId) => orderAsEvidence(caseId),
    icon: 'image-outline',
    formatLabel: ({ body }) => i18n.t('photos.label', { kind: i18n.t(`terms.photoKind.${body.kind}`) }),
    apply: (record, { body }, user) =>
      addRecord(record, 'photos', { ...body, ...buildRecordFields(user), remoteKey: '' }),
    whenRefused: 'shown',
  },
  voidPhoto: {
    route: 'PATCH /photos/{id}',
    getOrder: (_, caseId) => orderAsEvidence(caseId, { requires: [getPhotoUseKey(caseId)] }),
    icon: 'image-off-outline',
    formatLabel: () => i18n.t('sync.write.voidPhoto'),
    apply: (record, { recordId, body }) => editRecord(record, 'photos', recordId, body),
    whenRefused: 'shown',
    comparison: buildVoidingComparison('photos'),
  },
};

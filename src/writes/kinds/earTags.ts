import { isValidRecord } from '@/domain/caseFacts';
import { formatEarTag } from '@/domain/earTag';
import type { FailureCode } from '@/domain/failure';
import { deriveRunTagId, parseRun } from '@/domain/tagRuns';
import { formatTagRefusal } from '@/format/failureText';
import { formatRun, formatRunRefusal } from '@/format/tagRunText';
import { i18n } from '@/i18n';
import type { Case, NewEarTag, NewEarTagRun, NewTagRefusal, User, Voiding } from '@/types/api';

import type { OutboxItem } from '../item';
import type { WriteKinds } from '../kind';
import { orderAsEvidence, orderKeys } from './order';
import { buildRecordFields, buildVoidingComparison, editRecord } from './records';

export type EarTagWrite =
  | { type: 'createEarTag'; body: NewEarTag }
  | { type: 'createEarTagRun'; body: NewEarTagRun }
  | { type: 'voidEarTag'; recordId: string; body: Voiding }
  | { type: 'logRefusedTag'; body: NewTagRefusal };

// A tag number is unique across cases, so the writes that reserve or may release one keep their order across cases.
const VOIDING_KEY = 'tagVoiding';
const getReservationKey = (tagNo: string): string => `tagNo:${tagNo}`;

const TAG_REFUSAL_CODES: (FailureCode | undefined)[] = [
  'tag_duplicate',
  'tag_near_duplicate',
  'tag_digit_count',
  'tag_is_case_code',
  'tag_is_range',
];

/** Reports whether the server has refused the number of an item's tag or run, so that only another number can fix it. */
export function isRefusedTag(item: OutboxItem): boolean {
  return (
    ['createEarTag', 'createEarTagRun'].includes(item.write.type) && TAG_REFUSAL_CODES.includes(item.lastError?.code)
  );
}

/** Leaves out each tag whose id or valid number the case already has. */
function addTags(record: Case, writes: readonly { body: NewEarTag }[], user: User): Case {
  const [newIds, newTagNos] = [
    new Set(writes.map(({ body }) => body.id)),
    new Set(writes.map(({ body }) => body.tagNo)),
  ];
  for (const tag of record.earTags) {
    newIds.delete(tag.id);
    if (isValidRecord(tag)) newTagNos.delete(tag.tagNo);
  }
  const addedTags = writes
    .filter(({ body }) => newIds.delete(body.id) && newTagNos.delete(body.tagNo))
    .map(({ body }) => ({ isSpare: false, ...body, ...buildRecordFields(user) }));
  return addedTags.length === 0 ? record : { ...record, earTags: record.earTags.concat(addedTags) };
}

function listRunTags({ id, caseId, firstTagNo, lastTagNo, scannedAt }: NewEarTagRun): NewEarTag[] {
  const fields = { caseId, scannedAt, method: 'manual', isSpare: true } as const;
  return parseRun(firstTagNo, lastTagNo).tagNos.map((tagNo, index) => ({
    ...fields,
    tagNo,
    id: deriveRunTagId(id, index),
  }));
}

/** The next tag replaces a refused tag, and the next run a refused run. */
function correctRefusedTag(write: EarTagWrite, failedItem: OutboxItem): EarTagWrite | undefined {
  return failedItem.write.type === write.type && isRefusedTag(failedItem) ? write : undefined;
}

export const earTagKinds: WriteKinds<EarTagWrite> = {
  createEarTag: {
    route: 'POST /eartags',
    getOrder: ({ body: { tagNo } }, caseId) =>
      orderAsEvidence(caseId, {
        provides: [getReservationKey(tagNo)],
        follows: [getReservationKey(tagNo), VOIDING_KEY],
      }),
    icon: 'tag-outline',
    formatLabel: ({ body }) => i18n.t('sync.write.createEarTag', { tagNo: formatEarTag(body.tagNo) }),
    apply: (record, write, user) => addTags(record, [write], user),
    applyMany: addTags,
    whenRefused: 'hidden',
    formatRefusal: ({ body }, failure) => formatTagRefusal(body.tagNo, failure),
    fixScreen: 'EarTags',
    correct: correctRefusedTag,
  },
  createEarTagRun: {
    route: 'POST /eartags/range',
    getOrder({ body }, caseId) {
      const tags = listRunTags(body);
      const reservationKeys = tags.map(({ tagNo }) => getReservationKey(tagNo));
      const creationKeys = tags.map(({ id }) => orderKeys.creationOf(id));
      return orderAsEvidence(caseId, {
        provides: [...reservationKeys, ...creationKeys],
        follows: [...reservationKeys, VOIDING_KEY],
      });
    },
    icon: 'tag-multiple-outline',
    formatLabel: ({ body }) => i18n.t('sync.write.createEarTag', { tagNo: formatRun(body) }),
    apply: (record, write, user) =>
      addTags(
        record,
        listRunTags(write.body).map((body) => ({ body })),
        user,
      ),
    whenRefused: 'hidden',
    formatRefusal: (_, failure) => formatRunRefusal(failure),
    fixScreen: 'EarTags',
    correct: correctRefusedTag,
  },
  voidEarTag: {
    route: 'PATCH /eartags/{id}',
    getOrder: (_, caseId) => orderAsEvidence(caseId, { provides: [VOIDING_KEY] }),
    icon: 'tag-off-outline',
    formatLabel: () => i18n.t('sync.write.voidEarTag'),
    apply: (record, { recordId, body }) => editRecord(record, 'earTags', recordId, body),
    whenRefused: 'shown',
    comparison: buildVoidingComparison('earTags'),
  },
  // A tag that the phone has refused as a duplicate. The server logs the attempt, and never adds the tag.
  logRefusedTag: {
    route: 'POST /eartags/refusals',
    getOrder: ({ body }, caseId) => orderAsEvidence(caseId, { follows: [getReservationKey(body.tagNo)] }),
    icon: 'tag-multiple-outline',
    formatLabel: ({ body }) => i18n.t('sync.write.logRefusedTag', { tagNo: formatEarTag(body.tagNo) }),
    apply: (record) => record,
    isRepeat: (write, { queuedWrites }) =>
      queuedWrites.some((queued) => queued.type === write.type && queued.body.tagNo === write.body.tagNo),
    whenRefused: 'dropped',
  },
};

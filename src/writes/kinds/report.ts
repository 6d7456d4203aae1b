import { canEditCase } from '@/domain/caseAccess';
import type { FieldValues } from '@/format/fieldText';
import { i18n } from '@/i18n';
import type { Case, CaseEdit, NewCase, User } from '@/types/api';

import { UNSYNCED_VERSION } from '../item';
import type { WriteKinds } from '../kind';
import { CASE_FIELDS, getCaseValues } from './caseFields';
import { orderAsStep, orderKeys } from './order';
import { applyEdit, areFieldsUnchanged, mergeEdit, toPerson } from './records';

type VillageNames = Pick<Case, 'village' | 'township'>;
type CaseCreation = { type: 'createCase'; body: NewCase; names: VillageNames };
type CaseEditing = { type: 'editCase'; body: CaseEdit; names?: VillageNames; seen?: FieldValues };
export type ReportWrite = CaseCreation | CaseEditing;

/** seenCase is the case as the user saw it when they began the edit. */
export function buildCaseEditWrite(
  seenCase: Case,
  changes: Omit<CaseEdit, 'version'>,
  names?: VillageNames,
): CaseEditing {
  return { type: 'editCase', body: { ...changes, version: seenCase.version }, names, seen: getCaseValues(seenCase) };
}

export const reportKinds: WriteKinds<ReportWrite> = {
  createCase: {
    route: 'POST /cases',
    // The server takes a follow-up's evidence from the original case, so all of that must arrive first.
    getOrder: ({ body: { originalCaseId } }, caseId) =>
      orderAsStep(caseId, { requires: originalCaseId ? [orderKeys.itemOf(originalCaseId)] : [] }),
    icon: 'file-document-outline',
    formatLabel: ({ body }) => i18n.t(body.originalCaseId ? 'caseDetail.followUpCase' : 'sync.write.createCase'),
    create: buildCase,
    apply: (record) => record,
    whenRefused: 'shown',
    fixScreen: 'EditCase',
  },
  editCase: {
    route: 'PATCH /cases/{id}',
    getOrder: (_, caseId) => orderAsStep(caseId),
    icon: 'file-document-edit-outline',
    formatLabel: () => i18n.t('sync.write.editCase'),
    apply(record, { body, names }) {
      const edited = applyEdit(record, body);
      return edited === record ? record : { ...edited, ...names };
    },
    whenRefused: 'shown',
    fixScreen: 'EditCase',
    correct: (write, failedItem) => mergeEdit(failedItem, ['createCase', 'editCase'], failedItem.subject.id, write),
    comparison: {
      fields: CASE_FIELDS,
      isFieldwise: true,
      getTargetValues: getCaseValues,
      getWrittenValues: ({ body, names }) => ({ ...body, ...names }),
      isUnaffected: ({ seen }, record) => areFieldsUnchanged(CASE_FIELDS, seen, getCaseValues(record)),
      rebase: ({ body, names }, record, user) =>
        canEditCase(user, record) ? buildCaseEditWrite(record, body, names) : undefined,
    },
  },
};

function buildCase({ body, names }: CaseCreation, user: User): Case {
  const { originalCaseId, reporterName = '', ...fields } = body;
  return {
    ...fields,
    reporterName,
    ...names,
    caseNo: '',
    countyId: user.regionId,
    status: 'new',
    originalCase: originalCaseId ? { id: originalCaseId, caseNo: '' } : undefined,
    createdBy: user.id,
    updatedAt: body.createdAt,
    version: UNSYNCED_VERSION,
    writeCount: 0,
    events: [{ id: body.id, toStatus: 'new', by: toPerson(user), at: body.createdAt }],
    lateInspections: [],
    earTags: [],
    photos: [],
    disinfections: [],
    anomalies: [],
    revisions: [],
  };
}

import { canEditCase } from '@/domain/caseAccess';
import type { SiteEvidence } from '@/domain/visit';
import type { FieldValues } from '@/format/fieldText';
import { i18n } from '@/i18n';
import type { Case, CaseEdit, NewCase, User } from '@/types/api';

import { UNSYNCED_VERSION } from '../item';
import type { WriteKinds } from '../kind';
import { CASE_FIELDS, getCaseValues } from './caseFields';
import { orderAsStep, orderKeys } from './order';
import { applyEdit, areFieldsUnchanged, mergeEdit, toPerson } from './records';

type VillageNames = Pick<Case, 'village' | 'township'>;
/** What another species' case shows of its visit until the server has made the copies. */
type SharedFields = SiteEvidence & Pick<Case, 'visitCaseId'>;
type CaseCreation = { type: 'createCase'; body: NewCase; names: VillageNames; shared?: SharedFields };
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
    // The server takes the evidence of a follow-up, or of another species, from the earlier case, so all of that must arrive first.
    getOrder({ body }, caseId) {
      const sourceId = body.originalCaseId ?? body.visitCaseId;
      return orderAsStep(caseId, { requires: sourceId ? [orderKeys.itemOf(sourceId)] : [] });
    },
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

function buildCase({ body, names, shared }: CaseCreation, user: User): Case {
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
    ...shared,
  };
}

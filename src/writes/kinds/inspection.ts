import { hasLostCase } from '@/domain/caseAccess';
import { areSameGroups, sumGroups } from '@/domain/sizeClasses';
import type { FieldName, FieldValues } from '@/format/fieldText';
import { i18n } from '@/i18n';
import type { Case, Inspection, InspectionEdit, NewInspection } from '@/types/api';

import type { WriteKinds } from '../kind';
import { orderAsEvidence } from './order';
import { applyEdit, areFieldsUnchanged, buildRecordFields, mergeEdit, pickFields } from './records';

/** The class of the average weight, as the phone has worked it out. */
type ClassNames = Pick<Inspection, 'sizeClass'>;
type InspectionEditing = {
  type: 'editInspection';
  recordId: string;
  body: InspectionEdit;
  names?: ClassNames;
  seen?: FieldValues;
};
export type InspectionWrite = { type: 'createInspection'; body: NewInspection; names?: ClassNames } | InspectionEditing;

const FIELDS = [
  'species',
  'head',
  'weightKg',
  'groups',
  'cause',
  'sourceCallPhone',
  'sourceCallAt',
  'notes',
  'isEpidemicSuspected',
] as const satisfies FieldName[];

export function buildInspectionEditWrite(
  seen: Inspection,
  changes: Omit<InspectionEdit, 'version'>,
  names?: ClassNames,
): InspectionEditing {
  // Groups must add up, whatever someone else has made of the totals.
  const totals = changes.groups?.length ? sumGroups(changes.groups) : {};
  const body = { ...changes, ...totals, version: seen.version };
  return { type: 'editInspection', recordId: seen.id, body, names, seen: pickFields(seen, FIELDS) };
}

function applyInspectionEdit(inspection: Inspection, { body, names }: InspectionEditing): Inspection {
  const { groups = inspection.groups, ...fields } = body;
  const edited = applyEdit(inspection, fields);
  if (edited === inspection && areSameGroups(groups, inspection.groups)) return inspection;
  return { ...edited, groups, sizeClass: (names ?? inspection).sizeClass };
}

/** An edit of an inspection that lost against someone else's applies to theirs. */
function findEdited(record: Case, { recordId }: InspectionEditing): Inspection | undefined {
  return record.lateInspections.find(({ id }) => id === recordId) ?? record.inspection;
}

// On a case that the collector has lost, the server keeps both kinds as late evidence, which overwrites nothing.
export const inspectionKinds: WriteKinds<InspectionWrite> = {
  createInspection: {
    route: 'POST /inspections',
    getOrder: (_, caseId) => orderAsEvidence(caseId),
    icon: 'clipboard-text-outline',
    formatLabel: () => i18n.t('sync.write.createInspection'),
    apply: (record, { body, names }, user) =>
      // A sync can bring the stored late copy before the item has left the outbox.
      record.inspection || record.lateInspections.some(({ id }) => id === body.id)
        ? record
        : { ...record, inspection: { notes: '', ...body, ...names, ...buildRecordFields(user) } },
    isRepeat: (write, { record, queuedWrites }) =>
      record.inspection?.id === write.body.id || queuedWrites.some(({ type }) => type === write.type),
    whenRefused: 'shown',
    fixScreen: 'Inspection',
    comparison: {
      fields: FIELDS,
      isFieldwise: true,
      getTargetValues: (record) => record.inspection,
      getWrittenValues: ({ body }) => body,
      isUnaffected: (_, record, user) => !record.inspection || hasLostCase(user, record),
      rebase(write, record, user) {
        if (!record.inspection || hasLostCase(user, record)) return write;
        const { id: _id, caseId: _caseId, at: _at, lat: _lat, lng: _lng, ...values } = write.body;
        return buildInspectionEditWrite(record.inspection, values, write.names);
      },
    },
  },
  editInspection: {
    route: 'PATCH /inspections/{id}',
    getOrder: (_, caseId) => orderAsEvidence(caseId),
    icon: 'clipboard-text-outline',
    formatLabel: () => i18n.t('sync.write.editInspection'),
    apply(record, write) {
      if (record.inspection?.id !== write.recordId) return record;
      const inspection = applyInspectionEdit(record.inspection, write);
      return inspection === record.inspection ? record : { ...record, inspection };
    },
    isRepeat: ({ recordId }, { record }) => record.inspection?.id === recordId,
    whenRefused: 'shown',
    fixScreen: 'Inspection',
    correct: (write, failedItem) =>
      mergeEdit(failedItem, ['createInspection', 'editInspection'], write.recordId, write),
    comparison: {
      fields: FIELDS,
      isFieldwise: true,
      getTargetValues: findEdited,
      getWrittenValues: ({ body }) => body,
      isUnaffected: (write, record, user) =>
        hasLostCase(user, record) || areFieldsUnchanged(FIELDS, write.seen, findEdited(record, write)),
      rebase(write, record) {
        const edited = findEdited(record, write);
        return edited && buildInspectionEditWrite(edited, write.body, write.names);
      },
    },
  },
};

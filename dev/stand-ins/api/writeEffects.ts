import { randomUUID } from 'node:crypto';

import { pickChangedFields } from '@/domain/changedFields';
import type { Case, Revision, User } from '@/types/api';
import { applyWrite } from '@/writes/applyItems';
import { UNSYNCED_VERSION } from '@/writes/item';
import type { Write } from '@/writes/kinds';

import { findEvidence, getWriteTargetId, isCaseLevelWrite, isLateEvidence, mapEvidence } from './records';

const revisedRecordTypes: Partial<Record<Write['type'], Revision['recordType']>> = {
  editCase: 'case',
  editInspection: 'inspection',
  editDisinfection: 'disinfection',
  voidEarTag: 'ear_tag',
  voidPhoto: 'photo',
};

/** Returns the case after an accepted write: what the app shows, plus the versions, revisions and late marks. */
export function applyAcceptedWrite(before: Case | undefined, write: Write, user: User): Case {
  const isLate = before !== undefined && isLateEvidence(before, user);
  const after = before && isLate ? applyLateWrite(before, write, user) : applyWrite(before, write, user);
  if (!after) throw new Error(`write of type ${write.type} has no case`);

  const revised = { ...after, revisions: [...after.revisions, ...listRevisions(before, write, user)] };
  if (isCaseLevelWrite(write)) return { ...revised, version: after.version + 1 };
  const targetId = getWriteTargetId(after, write);
  return mapEvidence(revised, (evidence) => {
    if (evidence.id !== targetId) return evidence;
    const isNew = evidence.version === UNSYNCED_VERSION;
    return { ...evidence, version: evidence.version + 1, ...(isNew && isLate && { isLate }) };
  });
}

function applyLateWrite(record: Case, write: Write, user: User): Case | undefined {
  if (write.type === 'acceptCase') return record;
  if (write.type !== 'createInspection') return applyWrite(record, write, user);
  const inspection = applyWrite({ ...record, inspection: undefined }, write, user)?.inspection;
  return inspection && { ...record, lateInspections: [...record.lateInspections, inspection] };
}

function listRevisions(before: Case | undefined, write: Write, user: User): Revision[] {
  const recordType = revisedRecordTypes[write.type];
  if (!before || !recordType) return [];
  const recordId = getWriteTargetId(before, write);
  const target: Record<string, unknown> = { ...(findEvidence(before, recordId) ?? before) };
  const newValues = pickChangedFields<Record<string, unknown>>(target, { ...write.body, version: target.version });
  const previousValues = Object.fromEntries(Object.keys(newValues).map((field) => [field, target[field]]));
  const by = { id: user.id, name: user.name };
  return [{ id: randomUUID(), recordType, recordId, previousValues, newValues, by, at: new Date().toISOString() }];
}

/** Returns followUp with a copy of the evidence of original. The copies keep their ids, unlike the server's. */
export function copyEvidence(original: Case, followUp: Case): Case {
  const { earTags, photos, disinfections } = original;
  const inspection = original.lateInspections.at(-1) ?? original.inspection;
  const originalCase = { id: original.id, caseNo: original.caseNo };
  return mapEvidence({ ...followUp, originalCase, inspection, earTags, photos, disinfections }, (evidence) => ({
    ...evidence,
    caseId: followUp.id,
    isLate: undefined,
  }));
}

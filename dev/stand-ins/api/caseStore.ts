import { randomUUID } from 'node:crypto';

import { format } from 'date-fns';

import { toBusinessClock } from '@/domain/businessTime';
import { compareNewestFirst } from '@/domain/caseFacts';
import { findTagHolder } from '@/domain/earTag';
import { parseNewEarTag } from '@/domain/earTagInput';
import type { Case, CaseList, NewEarTag, User } from '@/types/api';
import type { Write } from '@/writes/kinds';

import { isInScope, PLANT } from './organisation';
import { findEvidence, isLateEvidence } from './records';
import { ProblemError } from './reply';
import { applyAcceptedWrite, copyEvidence } from './writeEffects';
import { checkWrite } from './writeRules';

const PAGE_SIZE = 30;

interface CommittedWrite {
  userId: string;
  caseId: string;
  write: Write;
}

export interface CaseStore {
  /** Every write that took effect, in order. A replay is not among them. */
  committedWrites: CommittedWrite[];
  getCase: (user: User, caseId: string) => Case;
  listCases: (user: User, query: URLSearchParams) => CaseList;
  findCaseIdOfEvidence: (evidenceId: string) => string | undefined;
  /** Checks and applies write, and returns the case after it. */
  commitWrite: (user: User, caseId: string, write: Write) => Case;
}

export function createCaseStore(onCaseWritten: (record: Case) => void): CaseStore {
  const casesById = new Map<string, Case>();
  const transactionIdsByCaseId = new Map<string, number>();
  const committedWrites: CommittedWrite[] = [];
  let lastTransactionId = 0;

  function getCase(user: User, caseId: string): Case {
    const record = casesById.get(caseId);
    if (!record || !isInScope(user, record.countyId)) throw new ProblemError('not_found');
    return record;
  }

  function saveCase(record: Case): Case {
    const saved = { ...record, writeCount: record.writeCount + 1 };
    casesById.set(saved.id, saved);
    transactionIdsByCaseId.set(saved.id, ++lastTransactionId);
    onCaseWritten(saved);
    return saved;
  }

  function completeNewCase(user: User, record: Case, originalCaseId: string | undefined): Case {
    const prefix = `${record.countyId}-${format(toBusinessClock(record.createdAt), 'yyyyMMdd')}-`;
    const sequence = [...casesById.values()].filter(({ caseNo }) => caseNo.startsWith(prefix)).length + 1;
    const numbered = { ...record, caseNo: prefix + String(sequence).padStart(3, '0'), plantId: PLANT.id };
    return originalCaseId ? copyEvidence(getCase(user, originalCaseId), numbered) : numbered;
  }

  /** Returns the normalized tag. A duplicate is refused, and its anomaly is stored all the same. */
  function admitEarTag(user: User, record: Case, tag: NewEarTag): NewEarTag {
    const { tagNo, refusal } = parseNewEarTag(tag.tagNo);
    if (refusal) throw new ProblemError(refusal.code, { field: 'tagNo', digitCount: refusal.digitCount });
    const holder = findTagHolder([...casesById.values()], tagNo);
    if (!holder || holder.id === record.id || isLateEvidence(record, user)) return { ...tag, tagNo };

    if (!record.anomalies.some(({ figures }) => figures.tagNo === tagNo)) {
      const anomaly = { id: randomUUID(), caseId: record.id, createdAt: new Date().toISOString(), resolved: false };
      saveCase({
        ...record,
        anomalies: [...record.anomalies, { ...anomaly, type: 'tag_duplicate', severity: 'alarm', figures: { tagNo } }],
      });
    }
    throw new ProblemError('tag_duplicate', { field: 'tagNo', otherCaseNo: holder.caseNo });
  }

  return {
    committedWrites,
    getCase,
    findCaseIdOfEvidence: (evidenceId) =>
      [...casesById.values()].find((record) => findEvidence(record, evidenceId))?.id,

    listCases(user, query) {
      const statuses = query.get('status')?.split(',');
      const ids = query.get('ids')?.split(',');
      const matches = [...casesById.values()]
        .filter(({ id }) => ids?.includes(id) ?? true)
        .filter((record) => isInScope(user, record.countyId) && (statuses?.includes(record.status) ?? true))
        .filter(({ id }) => (transactionIdsByCaseId.get(id) ?? 0) > Number(query.get('since')))
        .sort(compareNewestFirst);
      const startIndex = Number(query.get('cursor'));
      const endIndex = startIndex + PAGE_SIZE;
      return {
        items: matches.slice(startIndex, endIndex),
        nextCursor: endIndex < matches.length ? String(endIndex) : undefined,
        syncCursor: String(lastTransactionId),
      };
    },

    commitWrite(user, caseId, sentWrite) {
      const before = sentWrite.type === 'createCase' ? casesById.get(caseId) : getCase(user, caseId);
      checkWrite(before, sentWrite, user);
      const write =
        before && sentWrite.type === 'createEarTag'
          ? { ...sentWrite, body: admitEarTag(user, before, sentWrite.body) }
          : sentWrite;
      const applied = applyAcceptedWrite(before, write, user);
      const after = write.type === 'createCase' ? completeNewCase(user, applied, write.body.originalCaseId) : applied;
      committedWrites.push({ userId: user.id, caseId, write });
      return saveCase(after);
    },
  };
}

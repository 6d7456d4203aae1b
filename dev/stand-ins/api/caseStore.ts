import { randomUUID } from 'node:crypto';

import { format } from 'date-fns';

import { toBusinessClock } from '@/domain/businessTime';
import { compareNewestFirst } from '@/domain/caseFacts';
import { findTagHolder } from '@/domain/earTag';
import { parseNewEarTag } from '@/domain/earTagInput';
import type { Case, CaseDelta, CaseList, CaseStamp, NewEarTag, User } from '@/types/api';
import type { Write } from '@/writes/kinds';

import { buildDelta } from './deltas';
import { isInScope, PLANT } from './organisation';
import { findEvidence, isLateEvidence } from './records';
import { ProblemError } from './reply';
import { applyAcceptedWrite, copyEvidence } from './writeEffects';
import { checkWrite } from './writeRules';

const CASE_PAGE_SIZE = 30;
const STAMP_PAGE_SIZE = 300;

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
  findDelta: (user: User, stamp: CaseStamp) => CaseDelta | undefined;
  findCaseIdOfEvidence: (evidenceId: string) => string | undefined;
  /** Checks and applies write, and returns the case after it. */
  commitWrite: (user: User, caseId: string, write: Write) => Case;
}

export function createCaseStore(onCaseWritten: (record: Case, delta: CaseDelta) => void): CaseStore {
  const casesById = new Map<string, Case>();
  /** Every state of each case, by its id and write count. */
  const history = new Map<string, Case>();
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
    const delta = buildDelta(casesById.get(saved.id), saved);
    casesById.set(saved.id, saved);
    history.set(`${saved.id}/${saved.writeCount}`, saved);
    transactionIdsByCaseId.set(saved.id, ++lastTransactionId);
    onCaseWritten(saved, delta);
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

    findDelta(user, { id, writeCount }) {
      const record = casesById.get(id);
      return record && isInScope(user, record.countyId)
        ? buildDelta(history.get(`${id}/${writeCount}`), record)
        : undefined;
    },

    listCases(user, query) {
      const statuses = query.get('status')?.split(',');
      const ids = query.get('ids')?.split(',');
      const matches = [...casesById.values()]
        .filter(({ id }) => ids?.includes(id) ?? true)
        .filter((record) => isInScope(user, record.countyId) && (statuses?.includes(record.status) ?? true))
        .filter(({ id }) => (transactionIdsByCaseId.get(id) ?? 0) > Number(query.get('since')))
        .sort(compareNewestFirst);
      const startIndex = Number(query.get('cursor'));
      const endIndex = startIndex + (query.has('isBrief') ? STAMP_PAGE_SIZE : CASE_PAGE_SIZE);
      const page = matches.slice(startIndex, endIndex);
      return {
        ...(query.has('isBrief')
          ? { items: [], stamps: page.map(({ id, writeCount }) => ({ id, writeCount })) }
          : { items: page }),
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

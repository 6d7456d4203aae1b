import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { listValidTags } from '@/domain/caseFacts';
import { normalizeEarTag } from '@/domain/earTag';
import type { Case, User } from '@/types/api';
import { type Write, writeKinds } from '@/writes/kinds';

import type { CaseStore } from './caseStore';
import { TOWNSHIP, VILLAGE } from './organisation';
import { findEvidence, getWriteTargetId } from './records';
import { ProblemError, type Reply } from './reply';
import type { ApiRequest } from './request';

const writeTypesByRoute = Object.fromEntries(
  Object.entries(writeKinds).map(([type, { route }]) => [route, type as Write['type']]),
);

export function isWriteRoute(route: string): boolean {
  return route in writeTypesByRoute;
}

/** Returns the handler of every write route. It stores each success under the user and the Idempotency-Key. */
export function createWriteHandler(
  cases: CaseStore,
  photoDirectory: string,
): (request: ApiRequest, user: User) => Reply {
  const storedReplies = new Map<string, Reply>();

  function getCaseId({ pathId, body }: ApiRequest, write: Write): string {
    if ('recordId' in write) return cases.findCaseIdOfEvidence(write.recordId) ?? '';
    return pathId || String(body.caseId ?? body.id);
  }

  function commitRequest(request: ApiRequest, user: User): Reply {
    const write = parseWrite(request);
    if (write.type === 'createPhoto') {
      if (!request.file?.length) throw new ProblemError('invalid_image', { field: 'file' });
      writeFileSync(path.join(photoDirectory, path.basename(write.body.id)), request.file);
    }
    const record = cases.commitWrite(user, getCaseId(request, write), write);
    return { status: request.pathId ? 200 : 201, body: getWrittenRecord(record, write) };
  }

  return (request, user) => {
    const idempotencyKey = request.headers['idempotency-key'];
    if (!idempotencyKey) return commitRequest(request, user);
    const storageKey = `${user.id}/${idempotencyKey}`;
    const reply = storedReplies.get(storageKey) ?? commitRequest(request, user);
    storedReplies.set(storageKey, reply);
    return reply;
  };
}

/** Bodies are taken as the typed client sends them. Only the real server validates them against openapi.yaml. */
function parseWrite({ route, pathId, body }: ApiRequest): Write {
  const type = writeTypesByRoute[route];
  const isEvidenceEdit = pathId !== '' && !route.includes('/cases/');
  return {
    type,
    body,
    ...(isEvidenceEdit && { recordId: pathId }),
    ...(type === 'createCase' && { names: { village: VILLAGE, township: TOWNSHIP } }),
  } as Write;
}

function getWrittenRecord(record: Case, write: Write): object | undefined {
  if (write.type === 'createReceipt') return record.receipt;
  if (write.type === 'logRefusedTag') return write.body;
  const targetId = getWriteTargetId(record, write);
  if (targetId === record.id) return record;
  const repeatedTagNo = write.type === 'createEarTag' ? normalizeEarTag(write.body.tagNo) : undefined;
  return findEvidence(record, targetId) ?? listValidTags(record).find(({ tagNo }) => tagNo === repeatedTagNo);
}

import type { CaseDelta, CaseStamp, Problem, WriteBatch, WriteResult, WrittenRecord } from '@/types/api';

import type { Reply } from './reply';
import { type ApiRequest, parseRoute } from './request';

export const BATCH_ROUTE = 'POST /writes';

/**
 * Serves each write of a batch as a request on its own route, so that a test can name that route in a fault. A fault of
 * the connection, of a proxy or of the session meets the whole batch. serveRequest resolves to undefined for a reset.
 */
export async function serveBatch(
  request: ApiRequest,
  serveRequest: (request: ApiRequest) => Promise<Reply | undefined>,
  findDelta: (stamp: CaseStamp) => CaseDelta | undefined,
): Promise<Reply | undefined> {
  const batch = request.body as WriteBatch;
  const results: WriteResult[] = [];
  for (const { route, idempotencyKey, body } of batch.writes) {
    const headers = { ...request.headers, 'idempotency-key': idempotencyKey };
    const reply = await serveRequest({ ...request, ...parseRoute(route), headers, body });
    if (typeof reply?.body !== 'object' || [401, 429].includes(reply.status)) return reply;

    const { id, version } = reply.body as WrittenRecord;
    const problem = reply.status >= 400 ? (reply.body as Problem) : undefined;
    results.push(problem ? { problem } : { record: { id, version } });
    if (reply.status >= 500 || problem?.serverCopy) break;
  }
  return { status: 200, body: { results, caseDelta: batch.case && findDelta(batch.case) } };
}

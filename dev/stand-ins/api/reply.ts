import { STATUS_CODES } from 'node:http';

import type { Problem, ProblemCode } from '@/types/api';

export interface Reply {
  status: number;
  headers?: Record<string, string>;
  /** A string is sent as it is, and an object as JSON. */
  body?: object | string;
}

type ProblemDetails = Pick<Problem, 'field' | 'serverCopy' | 'missingRequirements' | 'otherCaseNo' | 'digitCount'>;

/** Every other code is a broken rule, which is 422. */
const statusByCode: Partial<Record<ProblemCode, number>> = {
  unauthenticated: 401,
  wrong_password: 401,
  account_not_enabled: 403,
  forbidden: 403,
  not_found: 404,
  stale_version: 409,
  too_many_requests: 429,
  internal_error: 500,
  service_unavailable: 503,
};

export class ProblemError extends Error {
  constructor(
    readonly code: ProblemCode,
    readonly details: ProblemDetails = {},
  ) {
    super(`the request was refused with ${code}`);
  }
}

export function buildProblemReply({ code, details, message }: ProblemError): Reply {
  const status = statusByCode[code] ?? 422;
  const body: Problem = { title: STATUS_CODES[status] ?? '', status, code, detail: message, ...details };
  const retryHeaders = status === 429 && { 'Retry-After': '1' };
  return { status, headers: { 'Content-Type': 'application/problem+json', ...retryHeaders }, body };
}

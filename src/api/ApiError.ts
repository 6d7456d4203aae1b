import { type AxiosResponse, isAxiosError } from 'axios';

import { type Failure, type FailureCode, StorageError } from '@/domain/failure';
import type { Case, Problem } from '@/types/api';

/** A misconfigured proxy must not stop the sync for hours. */
const MAX_RETRY_AFTER_MS = 60_000;

export class ApiError extends Error {
  constructor(
    readonly failure: Failure,
    readonly retryAfterMs?: number,
    readonly serverCopy?: Case,
  ) {
    super(`API request failed with ${failure.code}`);
  }

  /** The request, or its response, never got through. */
  get isOffline(): boolean {
    return this.failure.code === 'unreachable' || this.failure.code === 'timeout';
  }

  /** The server, or a proxy, takes no request of any kind for a while. */
  get isThrottled(): boolean {
    return this.failure.code === 'too_many_requests' || this.failure.code === 'service_unavailable';
  }
}

/** Classifies an axios error. Only a problem response is the API's own; any other comes from a proxy or a Wi-Fi portal. */
export function toApiError(error: unknown): ApiError {
  if (!isAxiosError<unknown>(error)) throw error;
  const { response } = error;
  if (!response) {
    const isTimeout = error.code === 'ECONNABORTED' || error.code === 'ETIMEDOUT';
    return new ApiError({ code: isTimeout ? 'timeout' : 'unreachable' });
  }
  // A proxy may give a date instead of seconds. The caller's own backoff then applies.
  const retryAfterSeconds = Number(response.headers['retry-after']);
  const retryAfterMs = Math.min(retryAfterSeconds * 1000, MAX_RETRY_AFTER_MS) || undefined;
  const problem = readProblem(response);
  if (problem?.code === 'too_many_attempts') {
    return new ApiError({ code: problem.code, lockMinutes: Math.ceil(retryAfterSeconds / 60) || undefined });
  }
  if (problem) return toProblemError(problem, retryAfterMs);
  return new ApiError({ code: getProxyFailureCode(response.status) }, retryAfterMs);
}

export function toProblemError(problem: Problem, retryAfterMs?: number): ApiError {
  const { code, field, otherCaseNo, tagNo, digitCount, missingRequirements, serverCopy } = problem;
  return new ApiError({ code, field, otherCaseNo, tagNo, digitCount, missingRequirements }, retryAfterMs, serverCopy);
}

function getProxyFailureCode(status: number): FailureCode {
  switch (status) {
    case 408:
      return 'timeout';
    case 413:
      return 'request_too_large';
    case 429:
      return 'too_many_requests';
    // A proxy answers these while the server is down or restarts.
    case 502:
    case 503:
    case 504:
      return 'service_unavailable';
    // 511 is a portal's request to sign in to the network.
    default:
      return status >= 500 && status !== 511 ? 'internal_error' : 'unreachable';
  }
}

export function readProblem({ config, headers, data }: AxiosResponse<unknown>): Problem | undefined {
  if (!String(headers['content-type']).startsWith('application/problem+json')) return undefined;
  // A download's error arrives as bytes, like the file that was asked for.
  const body: unknown =
    config.responseType === 'arraybuffer' ? JSON.parse(new TextDecoder().decode(data as ArrayBuffer)) : data;
  // A gateway's own problem has no code, and axios returns JSON that it cannot parse as a string.
  return typeof body === 'object' && body !== null && 'code' in body ? (body as Problem) : undefined;
}

/** A failed request needs no entry: the user is told of it, or it is retried. */
export function logError(error: unknown): void {
  if (error instanceof StorageError) console.warn('storage failed', error);
  else if (!(error instanceof ApiError)) console.error('unexpected error', error);
}

/** Logs an error that goes no further, and returns what to tell the user about it. */
export function getFailure(error: unknown): Failure {
  logError(error);
  if (error instanceof ApiError) return error.failure;
  return { code: error instanceof StorageError ? 'storage_failed' : 'unexpected_error' };
}

/** Reports whether error is a request that failed with one of codes. */
export function isApiFailure(error: unknown, ...codes: FailureCode[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.failure.code);
}

/** Handles the rejection of a request for a case that may have left the user's scope. */
export function ignoreNotFound(error: unknown): void {
  if (!isApiFailure(error, 'not_found')) throw error;
}

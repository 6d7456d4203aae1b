import type { Problem, ProblemCode } from '@/types/api';

/** A code of the server, or one for a failure that the phone found. */
export type FailureCode =
  ProblemCode | 'unreachable' | 'timeout' | 'upload_failed' | 'storage_failed' | 'unexpected_error';

export interface Failure extends Pick<
  Problem,
  'field' | 'otherCaseNo' | 'tagNo' | 'digitCount' | 'missingRequirements'
> {
  code: FailureCode;
  /** How long a lock after too many password attempts still lasts. */
  lockMinutes?: number;
}

/** The phone could not read or write a value or a file. */
export class StorageError extends Error {
  constructor(cause: unknown) {
    super(`a storage call failed: ${String(cause)}`, { cause });
  }
}

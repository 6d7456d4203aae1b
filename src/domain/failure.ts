import type { Problem, ProblemCode } from '@/types/api';

/** A code of the server, or one for a failure that the phone found. */
export type FailureCode = ProblemCode | 'unreachable' | 'timeout' | 'upload_failed' | 'storage_failed';

export interface Failure extends Pick<Problem, 'field' | 'otherCaseNo' | 'digitCount' | 'missingRequirements'> {
  code: FailureCode;
}

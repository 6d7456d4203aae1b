import type {
  Acceptance,
  Case,
  CaseEdit,
  DisinfectionEdit,
  InspectionEdit,
  NewCase,
  NewDisinfection,
  NewEarTag,
  NewFlag,
  NewInspection,
  NewPhoto,
  NewReceipt,
  NewResolution,
  Problem,
  ProblemCode,
  Transition,
  Voiding,
} from '@/types/api';

export const OUTBOX_FORMAT_VERSION = 1;

/** The version of a case or record that the server has not stored yet. */
export const UNSYNCED_VERSION = 0;

type VillageNames = Pick<Case, 'village' | 'township'>;
type AssignmentNames = Pick<Case, 'collectorName' | 'vehiclePlate' | 'plantName'>;

/** One API write. `body` is sent; `names` is only shown until the server answers. */
export type CaseWrite =
  | { type: 'createCase'; body: NewCase; names: VillageNames }
  | { type: 'editCase'; body: CaseEdit; names?: VillageNames }
  | { type: 'transitionCase'; body: Transition; names?: AssignmentNames }
  | { type: 'acceptCase'; body: Acceptance }
  | { type: 'createReceipt'; body: NewReceipt }
  | { type: 'createInspection'; body: NewInspection }
  | { type: 'editInspection'; recordId: string; body: InspectionEdit }
  // A tag that the phone has refused as a duplicate is still sent, so that the server logs the attempt.
  | { type: 'createEarTag'; body: NewEarTag; isRefusedByPhone?: boolean }
  | { type: 'voidEarTag'; recordId: string; body: Voiding }
  | { type: 'createPhoto'; body: NewPhoto }
  | { type: 'voidPhoto'; recordId: string; body: Voiding }
  | { type: 'createDisinfection'; body: NewDisinfection }
  | { type: 'editDisinfection'; recordId: string; body: DisinfectionEdit }
  | { type: 'flagCase'; body: NewFlag }
  | { type: 'resolveAnomaly'; recordId: string; body: NewResolution };

/** A code of the server, or one for a failure that the phone found. */
export type FailureCode = ProblemCode | 'unreachable' | 'timeout' | 'upload_failed' | 'storage_failed';

export interface Failure extends Pick<Problem, 'field' | 'otherCaseNo' | 'missingRequirements'> {
  code: FailureCode;
}

export interface OutboxItem {
  formatVersion: typeof OUTBOX_FORMAT_VERSION;
  /** Also the request's Idempotency-Key. */
  id: string;
  /** The order of creation. */
  sequence: number;
  caseId: string;
  write: CaseWrite;
  createdAt: string;
  /** A failed or conflicting item is not sent again until the user acts on it. */
  state: 'pending' | 'failed' | 'conflict';
  /** The attempts that the server answered with a temporary error. */
  attempts: number;
  lastError?: Failure & { at: string };
}

/** Reports whether write changes the case's own row, and so carries or creates the case's version. */
export function isCaseLevelWrite(write: CaseWrite): boolean {
  return ['createCase', 'editCase', 'transitionCase', 'createReceipt'].includes(write.type);
}

/** Returns the id of the case or record that item creates or changes. */
export function getTargetId({ caseId, write }: Pick<OutboxItem, 'caseId' | 'write'>): string {
  if (isCaseLevelWrite(write)) return caseId;
  if ('recordId' in write) return write.recordId;
  return 'id' in write.body ? write.body.id : caseId;
}

/** Returns write with its version replaced, if it has one. */
export function withVersion(write: CaseWrite, version: number): CaseWrite {
  return 'version' in write.body ? ({ ...write, body: { ...write.body, version } } as CaseWrite) : write;
}

export function isRefusedTag(item: OutboxItem): boolean {
  return item.write.type === 'createEarTag' && item.lastError?.code === 'tag_duplicate';
}

/** Returns the state that most needs the user's attention among items, or undefined if there are none. */
export function getWorstState(items: readonly OutboxItem[]): OutboxItem['state'] | undefined {
  return (['conflict', 'failed', 'pending'] as const).find((state) => items.some((item) => item.state === state));
}

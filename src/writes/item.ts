import type { Failure } from '@/domain/failure';
import { inferOutcome } from '@/domain/storedAnomalies';

import type { Write } from './kinds';

export const OUTBOX_FORMAT_VERSION = 3;

/** The version of a case or record that the server has not stored yet. The server's versions start at 1. */
export const UNSYNCED_VERSION = 0;

/** After this many server errors, a pending item is brought to the user's attention. */
const MAX_SILENT_ATTEMPT_COUNT = 3;

/** What a write belongs to. The items of one subject keep their order, and those of two never wait for each other. */
interface Subject {
  type: 'case' | 'farm';
  id: string;
}

export interface OutboxItem {
  formatVersion: typeof OUTBOX_FORMAT_VERSION;
  /** Also the request's Idempotency-Key, so write.body may change only while the server cannot have stored it. */
  id: string;
  /** The order of sending. */
  sequence: number;
  subject: Subject;
  write: Write;
  createdAt: string;
  /** A failed or conflicting item is not sent again until the user acts on it. */
  state: 'pending' | 'failed' | 'conflict';
  /** The attempts that the server answered with an internal error. */
  attempts: number;
  lastError?: Failure & { at: string };
}

/** Its resolutions have a note and no outcome. */
interface OutboxItemVersion2 extends Omit<OutboxItem, 'formatVersion'> {
  formatVersion: 2;
}

interface OutboxItemVersion1 extends Omit<OutboxItem, 'formatVersion' | 'subject' | 'write'> {
  formatVersion: 1;
  caseId: string;
  write: Write & { isRefusedByPhone?: boolean };
}

export type StoredOutboxItem = OutboxItem | OutboxItemVersion2 | OutboxItemVersion1;

/** Returns a stored item in the current format. */
export function migrateItem(stored: StoredOutboxItem): OutboxItem {
  if (stored.formatVersion === 1) return migrateItem(migrateFromVersion1(stored));
  return stored.formatVersion === 2 ? migrateFromVersion2(stored) : stored;
}

/** A write of format 1 has no `seen`, so it conflicts on every 409. */
function migrateFromVersion1({ caseId, write: storedWrite, ...fields }: OutboxItemVersion1): OutboxItemVersion2 {
  const { isRefusedByPhone, ...write } = storedWrite;
  const item: OutboxItemVersion2 = { ...fields, formatVersion: 2, subject: { type: 'case', id: caseId }, write };
  if (write.type !== 'createEarTag' || !isRefusedByPhone) return item;
  const { id, tagNo, scannedAt } = write.body;
  return { ...item, write: { type: 'logRefusedTag', body: { id, caseId, tagNo, scannedAt } } };
}

/**
 * A resolution keeps its key although its body changes. If the server has stored the first attempt, it answers with that
 * response or with idempotency_key_reused, and either ends the item.
 */
function migrateFromVersion2(stored: OutboxItemVersion2): OutboxItem {
  const item: OutboxItem = { ...stored, formatVersion: 3 };
  if (item.write.type !== 'resolveAnomaly') return item;
  const { note } = item.write.body;
  // That release resolved one open anomaly at a time. The next item can be the opposite decision on the same weighing.
  const body = { outcome: inferOutcome(note), note, seenResolutionCount: 0, isOnlyThisAnomaly: true };
  const write = { ...item.write, body };
  // A server that was upgraded before the app has refused the write for its missing outcome.
  return item.lastError?.field === 'outcome' ? resetItem(item, write) : { ...item, write };
}

/** Returns item as pending, with write and all its retries. */
export function resetItem(item: OutboxItem, write: Write = item.write): OutboxItem {
  return { ...item, write, state: 'pending', attempts: 0, lastError: undefined };
}

/** Returns the id of the subject or record that item creates or changes. */
export function getTargetId({ subject, write }: Pick<OutboxItem, 'subject' | 'write'>): string {
  if ('recordId' in write) return write.recordId;
  return 'id' in write.body && !('version' in write.body) ? write.body.id : subject.id;
}

/** Returns the version of its target that write was made for, or undefined if the server checks none. */
export function getVersion(write: Write): number | undefined {
  return 'version' in write.body ? write.body.version : undefined;
}

/** Returns write with its version replaced, if it has one. */
export function replaceVersion(write: Write, version: number): Write {
  return 'version' in write.body ? ({ ...write, body: { ...write.body, version } } as Write) : write;
}

export function needsAttention({ state, attempts }: OutboxItem): boolean {
  return state !== 'pending' || attempts > MAX_SILENT_ATTEMPT_COUNT;
}

/** Returns the state that most needs the user's attention among items, or undefined if there are none. */
export function getWorstState(items: readonly OutboxItem[]): OutboxItem['state'] | undefined {
  return (['conflict', 'failed', 'pending'] as const).find((state) => items.some((item) => item.state === state));
}

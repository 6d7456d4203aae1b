import { randomUUID } from 'node:crypto';

import type { Case } from '@/types/api';
import { applyWrite } from '@/writes/applyItems';
import { OUTBOX_FORMAT_VERSION, type OutboxItem } from '@/writes/item';
import type { Write } from '@/writes/kinds';

import { users } from '../stand-ins/api/organisation';
import { buildCaseCreation } from './writes';

export const CASE_ID = 'case-a';

/** Returns a new case of the dispatcher's, with fields replaced and then the collector's writes applied. */
export function buildCase(fields: Partial<Case> = {}, ...writes: Write[]): Case {
  const created = applyWrite(undefined, buildCaseCreation(fields.id ?? CASE_ID), users.dispatcher) as Case;
  const record: Case = { ...created, version: 1, writeCount: 1, ...fields };
  return writes.reduce((current, write) => applyWrite(current, write, users.collector) as Case, record);
}

let lastSequence = 0;

/** Returns a pending item that follows every item built before it. */
export function buildItem(write: Write, fields: Partial<OutboxItem> = {}): OutboxItem {
  return {
    formatVersion: OUTBOX_FORMAT_VERSION,
    id: randomUUID(),
    sequence: ++lastSequence,
    subject: { type: 'case', id: CASE_ID },
    write,
    createdAt: new Date().toISOString(),
    state: 'pending',
    attempts: 0,
    ...fields,
  };
}

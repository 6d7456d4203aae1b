import { hasFields, pickChangedFields } from '@/domain/changedFields';
import { type FieldName, type FieldValues, isSameField } from '@/format/fieldText';
import type { Case, Person, User, Voiding } from '@/types/api';

import { getTargetId, type OutboxItem, replaceVersion, UNSYNCED_VERSION } from '../item';
import type { Comparison } from '../kind';
import type { Write } from '.';

// What the kinds share: effects on a case's records, corrections and comparisons.

type ListName = 'earTags' | 'photos' | 'disinfections';

export function toPerson({ id, name }: User): Person {
  return { id, name };
}

/** Returns the fields that the server adds to a new record. */
export function buildRecordFields(user: User): { by: Person; version: number } {
  return { by: toPerson(user), version: UNSYNCED_VERSION };
}

export function addRecord<Name extends ListName | 'anomalies'>(
  record: Case,
  listName: Name,
  added: Case[Name][number],
): Case {
  return record[listName].some(({ id }) => id === added.id)
    ? record
    : { ...record, [listName]: [...record[listName], added] };
}

export function editRecord(record: Case, listName: ListName, recordId: string, edit: { version: number }): Case {
  const target = record[listName].find(({ id }) => id === recordId);
  const edited = target && applyEdit(target, edit);
  if (edited === target) return record;
  return { ...record, [listName]: record[listName].map((entry) => (entry === target ? edited : entry)) };
}

export function applyEdit<Target extends { version: number }>(target: Target, edit: { version: number }): Target {
  const changedFields = pickChangedFields(target, { ...edit, version: target.version });
  return hasFields(changedFields) ? { ...target, ...changedFields } : target;
}

/** Returns the write of failedItem with the fields of edit, if it has one of failedTypes and targetId as its target. */
export function mergeEdit(
  failedItem: OutboxItem,
  failedTypes: Write['type'][],
  targetId: string,
  edit: Write,
): Write | undefined {
  const failedWrite = failedItem.write;
  if (!failedTypes.includes(failedWrite.type) || getTargetId(failedItem) !== targetId) return undefined;
  const changedFields = Object.entries(edit.body).filter(([field]) => field !== 'version');
  const names = 'names' in edit && edit.names ? { names: edit.names } : {};
  return { ...failedWrite, ...names, body: { ...failedWrite.body, ...Object.fromEntries(changedFields) } } as Write;
}

export function pickFields(values: FieldValues, fields: readonly (keyof FieldValues)[]): FieldValues {
  return Object.fromEntries(fields.map((field) => [field, values[field]]));
}

/** Reports whether each of fields still has the value that the user saw. Without seen, that is unknown. */
export function areFieldsUnchanged(
  fields: readonly FieldName[],
  seen: FieldValues | undefined,
  current: FieldValues | undefined,
): boolean {
  return seen !== undefined && fields.every((field) => isSameField(field, seen, current ?? {}));
}

/** A voiding overwrites nothing, so it is stale only if the record is already voided. */
export function buildVoidingComparison<VoidingWrite extends Write & { recordId: string; body: Voiding }>(
  listName: 'earTags' | 'photos',
): Comparison<VoidingWrite> {
  const findTarget = (record: Case, { recordId }: VoidingWrite): Case[typeof listName][number] | undefined =>
    record[listName].find(({ id }) => id === recordId);
  return {
    fields: ['tagNo', 'voidReason'],
    getTargetValues: findTarget,
    getWrittenValues: ({ body }) => body,
    isDone: (write, record) => findTarget(record, write)?.voidReason !== undefined,
    isUnaffected: () => true,
    rebase(write, record) {
      const target = findTarget(record, write);
      return target && replaceVersion(write, target.version);
    },
  };
}

import type { Case, CaseEvent, NewReceipt, Person, Transition, User } from '@/types/api';

import { listValidTags } from '../caseFacts';
import { hasFields, pickChangedFields } from '../changedFields';
import { getPosition, measureDistanceM } from '../distance';
import { canTransition, isWithCollector } from '../transitions';
import { type CaseWrite, isCaseLevelWrite, type OutboxItem, UNSYNCED_VERSION } from './item';

type WriteOf<Type extends CaseWrite['type']> = Extract<CaseWrite, { type: Type }>;

/** Returns a case as the user sees it: the server's copy, if there is one, with its unsent items applied. */
export function applyItems(serverCopy: Case | undefined, items: readonly OutboxItem[], user: User): Case | undefined {
  return items.filter(isShown).reduce((record, item) => applyWrite(record, item.write, user), serverCopy);
}

/** A refused record stays visible so that it can be corrected. A refused move or tag never took place. */
function isShown({ state, write }: OutboxItem): boolean {
  if (state === 'pending' || write.type === 'createCase') return true;
  return state === 'failed' && !isCaseLevelWrite(write) && write.type !== 'createEarTag';
}

/** Returns record after write, or record itself if it already shows write. It never raises a version. */
export function applyWrite(record: Case | undefined, write: CaseWrite, user: User): Case | undefined {
  const by: Person = { id: user.id, name: user.name };
  if (!record) return write.type === 'createCase' ? buildCase(write, user.regionId, by) : undefined;
  const unsynced = { by, version: UNSYNCED_VERSION };

  switch (write.type) {
    case 'createCase':
      return record;
    case 'editCase': {
      const edited = applyEdit(record, write.body);
      return edited === record ? record : { ...edited, ...write.names };
    }
    case 'transitionCase':
      return applyTransition(record, write, by);
    case 'acceptCase':
      return record.acceptedAt ? record : { ...record, acceptedAt: write.body.at };
    case 'createReceipt':
      return applyReceipt(record, write.body, by);
    case 'createInspection':
      return record.inspection ? record : { ...record, inspection: { notes: '', ...write.body, ...unsynced } };
    case 'editInspection': {
      if (record.inspection?.id !== write.recordId) return record;
      const inspection = applyEdit(record.inspection, write.body);
      return inspection === record.inspection ? record : { ...record, inspection };
    }
    case 'createEarTag':
      return write.isRefusedByPhone || listValidTags(record).some((tag) => tag.tagNo === write.body.tagNo)
        ? record
        : addRecord(record, 'earTags', { isSpare: false, ...write.body, ...unsynced });
    case 'voidEarTag':
      return editRecord(record, 'earTags', write.recordId, write.body);
    case 'createPhoto':
      return addRecord(record, 'photos', { ...write.body, ...unsynced, remoteKey: '' });
    case 'voidPhoto':
      return editRecord(record, 'photos', write.recordId, write.body);
    case 'flagCase': {
      const { id, caseId, note } = write.body;
      const flag = { id, caseId, note, flaggedBy: by, figures: {}, createdAt: record.updatedAt, resolved: false };
      return addRecord(record, 'anomalies', { ...flag, type: 'manual_flag' });
    }
    case 'resolveAnomaly':
      return resolveAnomaly(record, write, by);
    case 'createDisinfection':
      return addRecord(record, 'disinfections', { ...write.body, ...unsynced });
    case 'editDisinfection':
      return editRecord(record, 'disinfections', write.recordId, write.body);
  }
}

function buildCase({ body, names }: WriteOf<'createCase'>, countyId: string, by: Person): Case {
  return {
    ...body,
    ...names,
    caseNo: '',
    countyId,
    status: 'new',
    createdBy: by.id,
    updatedAt: body.createdAt,
    version: UNSYNCED_VERSION,
    writeCount: 0,
    events: [{ id: body.id, toStatus: 'new', by, at: body.createdAt }],
    lateInspections: [],
    earTags: [],
    photos: [],
    disinfections: [],
    anomalies: [],
    revisions: [],
  };
}

function applyTransition(record: Case, { body, names }: WriteOf<'transitionCase'>, by: Person): Case {
  const { collectorId = record.collectorId, vehicleId = record.vehicleId, plantId = record.plantId } = body;
  const isReassignment =
    body.toStatus === record.status &&
    isWithCollector(record.status) &&
    (collectorId !== record.collectorId || vehicleId !== record.vehicleId);
  if (!isReassignment && !canTransition(record.status, body.toStatus)) return record;

  const event = { ...buildEvent(record, body, by), ...names, collectorId: body.collectorId };
  const earlierAcceptance = collectorId === record.collectorId ? record.acceptedAt : undefined;
  return {
    ...record,
    ...names,
    collectorId,
    vehicleId,
    plantId,
    status: body.toStatus,
    acceptedAt: earlierAcceptance ?? (collectorId === by.id ? body.at : undefined),
    cancelReason: body.toStatus === 'cancelled' ? body.reason : undefined,
    events: [...record.events, event],
  };
}

function applyReceipt(record: Case, body: NewReceipt, by: Person): Case {
  if (!canTransition(record.status, 'disposed')) return record;
  const tagsMatched = listValidTags(record).filter((tag) => body.tagNos.includes(tag.tagNo)).length;
  return {
    ...record,
    status: 'disposed',
    receipt: { ...body, plantId: record.plantId ?? '', tagsMatched, by },
    events: [...record.events, buildEvent(record, { toStatus: 'disposed', at: body.disposedAt }, by)],
  };
}

function resolveAnomaly(record: Case, { recordId, body }: WriteOf<'resolveAnomaly'>, by: Person): Case {
  const target = record.anomalies.find(({ id, resolved }) => id === recordId && !resolved);
  if (!target) return record;
  const resolved = { ...target, resolved: true, resolution: { note: body.note, by, at: record.updatedAt } };
  return { ...record, anomalies: record.anomalies.map((anomaly) => (anomaly === target ? resolved : anomaly)) };
}

function buildEvent(record: Case, transition: Omit<Transition, 'version'>, by: Person): CaseEvent {
  const { toStatus, at, reason } = transition;
  const position = getPosition(transition);
  const distanceM = toStatus === 'on_site' && position ? measureDistanceM(position, record) : undefined;
  return { id: `${toStatus}@${at}`, fromStatus: record.status, toStatus, by, at, reason, ...position, distanceM };
}

type ListName = 'earTags' | 'photos' | 'disinfections';

function addRecord<Name extends ListName | 'anomalies'>(record: Case, listName: Name, added: Case[Name][number]): Case {
  return record[listName].some(({ id }) => id === added.id)
    ? record
    : { ...record, [listName]: [...record[listName], added] };
}

function editRecord(record: Case, listName: ListName, recordId: string, edit: { version: number }): Case {
  const target = record[listName].find(({ id }) => id === recordId);
  const edited = target && applyEdit(target, edit);
  if (edited === target) return record;
  return { ...record, [listName]: record[listName].map((entry) => (entry === target ? edited : entry)) };
}

function applyEdit<Target extends { version: number }>(target: Target, edit: { version: number }): Target {
  const changedFields = pickChangedFields(target, { ...edit, version: target.version });
  return hasFields(changedFields) ? { ...target, ...changedFields } : target;
}

import type { Failure } from '@/domain/failure';
import { type FarmsById, listNames, resolveFarm } from '@/domain/farms';
import { formatFailure } from '@/format/failureText';
import type { FieldName, FieldValues } from '@/format/fieldText';
import { i18n } from '@/i18n';
import type { Farm, FarmEdit, FarmMerge } from '@/types/api';

import type { OutboxItem } from '../item';
import type { WriteKinds } from '../kind';
import type { Write } from '.';
import { orderAsStep, orderKeys } from './order';
import { areFieldsUnchanged, mergeEdit, pickFields } from './records';

/** In the order of the farm's form. */
export const FARM_FIELDS = [
  'keeperName',
  'phones',
  'regionId',
  'lat',
  'kind',
  'herdSizes',
  'registrationNo',
  'insurer',
  'policyNo',
] as const satisfies FieldName[];

/** The fields by which a dispatcher has judged two farms to be one. */
const IDENTITY_FIELDS = ['keeperName', 'regionId', 'registrationNo'] as const satisfies FieldName[];

type FarmEditing = { type: 'editFarm'; body: FarmEdit; seen: FieldValues };
type FarmMerging = { type: 'mergeFarm'; body: FarmMerge; seen: FieldValues; intoName: string };
export type FarmWrite = FarmEditing | FarmMerging;

export function isFarmWrite(write: Write): write is FarmWrite {
  return write.type in farmKinds;
}

export function getFarmValues(farm: Farm): FieldValues {
  return pickFields(farm, [...FARM_FIELDS, 'lng']);
}

/** seenFarm is the farm as the user saw it when they began the edit. */
export function buildFarmEditWrite(seenFarm: Farm, changes: Omit<FarmEdit, 'version'>): FarmEditing {
  return { type: 'editFarm', body: { ...changes, version: seenFarm.version }, seen: getFarmValues(seenFarm) };
}

/** Its subject is source, which becomes an alias. */
export function buildFarmMergeWrite(source: Farm, target: Farm): FarmMerging {
  const body = { version: source.version, intoFarmId: target.id };
  return { type: 'mergeFarm', body, seen: getFarmValues(source), intoName: target.keeperName };
}

export const farmKinds: WriteKinds<FarmWrite> = {
  editFarm: {
    subjectType: 'farm',
    route: 'PATCH /farms/{id}',
    getOrder: (_, farmId) => orderAsStep(farmId),
    icon: 'barn',
    formatLabel: () => i18n.t('farms.write.edit'),
    apply: (record) => record,
    whenRefused: 'shown',
    formatRefusal,
    fixScreen: 'EditFarm',
    correct: (write, failedItem) => mergeEdit(failedItem, ['editFarm'], failedItem.subject.id, write),
  },
  mergeFarm: {
    subjectType: 'farm',
    route: 'POST /farms/{id}/merge',
    // A merge changes both farms, so it takes its turn among the writes of each.
    getOrder({ body }, farmId) {
      const targetKeys = [orderKeys.itemOf(body.intoFarmId)];
      return orderAsStep(farmId, { requires: targetKeys, provides: targetKeys });
    },
    icon: 'call-merge',
    formatLabel: ({ intoName }) => i18n.t('farms.write.merge', { name: intoName }),
    apply: (record) => record,
    whenRefused: 'hidden',
    formatRefusal,
  },
};

function formatRefusal(_: FarmWrite, failure: Failure): string {
  return failure.code === 'stale_version' ? i18n.t('farms.conflict.changed') : formatFailure(failure);
}

/** Returns the farms as the user sees them: the server's copies with the unsent writes among items applied. */
export function applyFarmItems(serverFarms: FarmsById, items: readonly OutboxItem[]): FarmsById {
  return items.reduce((farmsById, { subject, state, write }) => {
    const farm = farmsById[subject.id];
    if (!farm || farm.mergedIntoId || !isFarmWrite(write)) return farmsById;
    const isShown = state === 'pending' || (state === 'failed' && farmKinds[write.type].whenRefused === 'shown');
    if (!isShown) return farmsById;
    if (write.type === 'editFarm') return { ...farmsById, [farm.id]: applyFarmEdit(farm, write.body) };
    const target = resolveFarm(farmsById, write.body.intoFarmId);
    if (!target || target === farm) return farmsById;
    return { ...farmsById, [farm.id]: { ...farm, mergedIntoId: target.id }, [target.id]: applyMerge(farm, target) };
  }, serverFarms);
}

function applyFarmEdit(farm: Farm, { version, at, ...changes }: FarmEdit): Farm {
  return { ...farm, ...changes, isPinConfirmed: farm.isPinConfirmed && changes.lat === undefined };
}

/** The server also fills in the other values that target lacks. */
function applyMerge(source: Farm, target: Farm): Farm {
  return {
    ...target,
    otherNames: [...new Set([target, source].flatMap(listNames))].slice(1),
    phones: [...new Set([...target.phones, ...source.phones])],
    registrationNo: target.registrationNo || source.registrationNo,
  };
}

/** Returns the fields in which another user's change contests write. */
export function listContestedFields(write: FarmWrite): FieldName[] {
  return write.type === 'mergeFarm' ? [...IDENTITY_FIELDS] : FARM_FIELDS.filter((field) => field in write.body);
}

/** Reports whether a stale write to farmId is sent again without asking: nobody has merged it or changed those fields. */
export function isFarmWriteUnaffected(write: FarmWrite, farmId: string, serverFarm: Farm): boolean {
  return serverFarm.id === farmId && areFieldsUnchanged(listContestedFields(write), write.seen, serverFarm);
}

/** Returns item as it would be made on serverFarm, which is another farm if its own was merged. */
export function rebaseFarmItem(
  item: OutboxItem,
  write: FarmWrite,
  serverFarm: Farm,
): Pick<OutboxItem, 'subject' | 'write'> {
  const body = { ...write.body, version: serverFarm.version };
  return {
    subject: { ...item.subject, id: serverFarm.id },
    write: { ...write, body, seen: getFarmValues(serverFarm) } as FarmWrite,
  };
}

import type { Farm } from '@/types/api';
import type { Position } from '@/types/position';

import { normalizeQuery } from './caseSearch';
import { getPosition } from './distance';
import { getPhoneSuffix, isSameCaller, normalizePhone } from './phone';
import { type RegionTree, searchVillages } from './regionTree';
import { normalizeSearchText } from './text';

/** Farms and their aliases. */
export type FarmsById = Readonly<Record<string, Farm>>;

/** What a form says so far of who reports. The phone is normalized, or empty. */
export interface Caller {
  reporterPhone: string;
  reporterName: string;
  regionId: string;
}

/** Returns the farm with farmId or, for an alias, the farm that it was merged into. */
export function resolveFarm(farmsById: FarmsById, farmId: string | undefined): Farm | undefined {
  const farm = farmId ? farmsById[farmId] : undefined;
  return farm?.mergedIntoId ? resolveFarm(farmsById, farm.mergedIntoId) : farm;
}

export function listNames({ keeperName, otherNames = [] }: Farm): string[] {
  return [keeperName, ...otherNames];
}

function hasPhone({ phones }: Farm, phone: string): boolean {
  return phones.some((ownPhone) => isSameCaller(ownPhone, phone));
}

function hasName(farm: Farm, name: string): boolean {
  return listNames(farm).some((ownName) => normalizeSearchText(ownName) === normalizeSearchText(name));
}

function listFarmsOfPhone(farms: readonly Farm[], phone: string): Farm[] {
  // Comparing the suffix first spares the rules of isSameCaller for nearly all of a county's farms.
  const suffix = getPhoneSuffix(phone);
  return farms.filter((farm) => farm.phones.some((ownPhone) => ownPhone.includes(suffix)) && hasPhone(farm, phone));
}

/** Returns the farms with the caller's number or, if it is new, those with their name in their village. */
export function findCallersFarms(farms: readonly Farm[], { reporterPhone, reporterName, regionId }: Caller): Farm[] {
  const farmsOfPhone = reporterPhone ? listFarmsOfPhone(farms, reporterPhone) : [];
  if (farmsOfPhone.length > 0) return farmsOfPhone;
  return farms.filter((farm) => farm.regionId === regionId && hasName(farm, reporterName));
}

/** Reports whether a form that was filled in from farm still describes it. A relative can call from another phone. */
export function isCallerOf(farm: Farm, { reporterPhone, reporterName, regionId }: Caller): boolean {
  return farm.regionId === regionId && (hasPhone(farm, reporterPhone) || hasName(farm, reporterName));
}

/** Returns the position of a farm in the village that an arrival has confirmed. */
export function findConfirmedPin(farms: readonly Farm[], villageId: string): Position | undefined {
  return getPosition(farms.find(({ regionId, isPinConfirmed }) => regionId === villageId && isPinConfirmed));
}

/** Returns the farms that GET /farms would return for searchText. */
export function searchFarms(farms: readonly Farm[], tree: RegionTree, searchText: string): Farm[] {
  const query = normalizeQuery(searchText);
  const phone = normalizePhone(searchText);
  const farmsOfPhone = new Set(phone ? listFarmsOfPhone(farms, phone) : []);
  const villageIds = new Set(searchVillages(tree, searchText).map(({ village }) => village.id));
  return farms.filter(
    (farm) => farmsOfPhone.has(farm) || villageIds.has(farm.regionId) || getSearchText(farm).includes(query),
  );
}

// Normalizing thousands of farms is too slow to repeat for every search.
const searchTextsByFarm = new WeakMap<Farm, string>();

function getSearchText(farm: Farm): string {
  const text =
    searchTextsByFarm.get(farm) ??
    [...listNames(farm), farm.registrationNo ?? '']
      .map(normalizeSearchText)
      .concat(farm.phones.map((phone) => phone.replace(',', '')))
      .join('\n');
  searchTextsByFarm.set(farm, text);
  return text;
}

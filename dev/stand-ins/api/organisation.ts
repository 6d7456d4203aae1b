import type { Plant, Region, Role, User, Vehicle } from '@/types/api';

// A small part of the dev seed, with the same ids, so that one test can run against both servers.

export const COUNTY_ID = '421182';
const OTHER_COUNTY_ID = '420683';

function buildRegion(id: string, level: Region['level'], name: string, pinyinName: string, parentId?: string): Region {
  return { id, code: id, level, name, pinyinName, parentId };
}

export const TOWNSHIP = buildRegion('421182102', 'township', '花桥镇', 'Huaqiao', COUNTY_ID);
export const VILLAGE = buildRegion('421182102205', 'village', '洋西港村', 'Yangxigang', TOWNSHIP.id);

const regions: Region[] = [
  buildRegion('42', 'province', '湖北省', 'Hubei'),
  buildRegion('4206', 'city', '襄阳市', 'Xiangyang', '42'),
  buildRegion(OTHER_COUNTY_ID, 'county', '枣阳市', 'Zaoyang', '4206'),
  buildRegion('4211', 'city', '黄冈市', 'Huanggang', '42'),
  buildRegion(COUNTY_ID, 'county', '武穴市', 'Wuxue', '4211'),
  TOWNSHIP,
  VILLAGE,
];

export const PLANT: Plant = {
  id: 'plant-421182',
  name: 'Wuxue Disposal Plant',
  countyIds: [COUNTY_ID],
  lat: 29.91,
  lng: 115.6,
};

export const vehicles: Vehicle[] = [
  {
    id: 'vehicle-collector',
    plate: '鄂J·5K218',
    countyId: COUNTY_ID,
    driverUserId: 'collector',
    status: 'offline',
    currentCases: [],
  },
  {
    id: 'vehicle-collector2',
    plate: '鄂J·2H731',
    countyId: COUNTY_ID,
    driverUserId: 'collector2',
    status: 'offline',
    currentCases: [],
  },
];

function buildUser(id: string, name: string, role: Role, regionId = COUNTY_ID): User {
  const regionPath = regions.filter((region) => regionId.startsWith(region.id));
  return { id, username: id, name, phone: '13635990842', role, regionId, active: true, regionPath };
}

export const users = {
  collector: buildUser('collector', 'Chen Wei', 'collector'),
  collector2: buildUser('collector2', 'Sun Hao', 'collector'),
  dispatcher: buildUser('dispatcher', 'Liu Fang', 'dispatcher'),
  plant: { ...buildUser('plant', 'Zhou Min', 'plant'), plantId: PLANT.id },
  county: buildUser('county', 'Wu Lan', 'supervisor'),
  'other-collector': buildUser('other-collector', 'Tang Bo', 'collector', OTHER_COUNTY_ID),
  disabled: { ...buildUser('disabled', 'Ma Tao', 'collector'), active: false },
} satisfies Record<string, User>;

export type Username = keyof typeof users;

/** Returns rootId and its descendants. A region's code starts with its parent's. */
export function listRegions(rootId: string): Region[] {
  return regions.filter((region) => region.id.startsWith(rootId));
}

export function isInScope(user: User, countyId: string): boolean {
  return countyId.startsWith(user.regionId);
}

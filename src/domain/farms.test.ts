import type { Farm } from '@/types/api';

import { buildFarm } from '../../dev/testing/farms';
import { findCallersFarms, findConfirmedPin, isCallerOf, resolveFarm, searchFarms } from './farms';
import { buildRegionTree } from './regionTree';

const farm = buildFarm({
  keeperName: '王建国',
  otherNames: ['王健国'],
  phones: ['13900001234', '07136221234,801'],
  registrationNo: 'HB0077',
});
const neighbour = buildFarm({ keeperName: '李桂芳', phones: ['13700000000'], regionId: 'other-village' });
const farms: Farm[] = [neighbour, farm];
const STRANGER = { reporterPhone: '13800000000', reporterName: '', regionId: '' };

test.each(['13900001234', '07136221234', '6221234,802'])('the number %s finds its farm', (reporterPhone) => {
  expect(findCallersFarms(farms, { ...STRANGER, reporterPhone })).toEqual([farm]);
});

test('a new number finds the farm by any of its names in its village', () => {
  expect(findCallersFarms(farms, { ...STRANGER, reporterName: '王 健国', regionId: farm.regionId })).toEqual([farm]);
});

test('a name in another village finds no farm', () => {
  expect(findCallersFarms(farms, { ...STRANGER, reporterName: '王建国', regionId: neighbour.regionId })).toEqual([]);
});

test("a call from another phone is still the farm's under its keeper's name", () => {
  expect(isCallerOf(farm, { ...STRANGER, reporterName: '王建国', regionId: farm.regionId })).toBe(true);
});

test("a call with another phone and name is no longer the farm's", () => {
  expect(isCallerOf(farm, { ...STRANGER, reporterName: '张富贵', regionId: farm.regionId })).toBe(false);
});

test('an alias resolves through later merges', () => {
  const farmsById = {
    first: buildFarm({ mergedIntoId: 'second' }),
    second: buildFarm({ mergedIntoId: farm.id }),
    [farm.id]: farm,
  };

  expect(resolveFarm(farmsById, 'first')).toBe(farm);
});

test("a village's pin is a confirmed one, and never a reported one", () => {
  const pinnedFarms = [buildFarm({ lat: 30, lng: 115 }), buildFarm({ lat: 31, lng: 116, isPinConfirmed: true })];

  expect(findConfirmedPin(pinnedFarms, farm.regionId)).toEqual({ lat: 31, lng: 116 });
});

test.each(['健国', '+86 139 0000 1234', '1234', 'hb-0077', 'shiniu'])('a search for %s finds the farm', (text) => {
  const tree = buildRegionTree([
    { id: 'county', code: '1', name: '武穴市', level: 'county' },
    { id: farm.regionId, code: '2', name: '石牛村', pinyinName: 'Shiniu', level: 'village', parentId: 'county' },
  ]);

  expect(searchFarms(farms, tree, text)).toEqual([farm]);
});

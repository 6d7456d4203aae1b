import type { Region } from '@/types/api';

import { buildRegionTree, findNearestCentre, searchVillages } from './regionTree';

function buildRegion(id: string, level: Region['level'], name: string, pinyinName: string, parentId?: string): Region {
  return { id, code: id, level, name, pinyinName, parentId };
}

const countyCentre = { lat: 29.85, lng: 115.56 };
const tree = buildRegionTree([
  { ...buildRegion('county', 'county', '武穴市', 'Wuxue'), ...countyCentre },
  buildRegion('meichuan', 'township', '梅川镇', 'Meichuan', 'county'),
  buildRegion('huaqiao', 'township', '花桥镇', 'Huaqiao', 'county'),
  buildRegion('huaqiao-hujia', 'village', '胡家村', 'Hujia', 'huaqiao'),
  buildRegion('meichuan-hujia', 'village', '胡家村', 'Hujia', 'meichuan'),
  buildRegion('dahujia', 'village', '大胡家村', 'Dahujia', 'meichuan'),
  buildRegion('yangxigang', 'village', '洋西港村', 'Yangxigang', 'huaqiao'),
  buildRegion('lvsi', 'village', '吕四村', 'Lvsi', 'county'),
  { ...buildRegion('shiniu', 'village', '石牛村', 'Shiniu', 'meichuan'), isRetired: true },
]);

const searchIds = (text: string) => searchVillages(tree, text).map(({ village }) => village.id);

test.each(['洋西港村', '西港', 'yangxigang', 'Yang Xi', 'yangxigangcun', 'yxg', 'yxgc'])(
  '%s finds its village',
  (text) => {
    expect(searchIds(text)).toEqual(['yangxigang']);
  },
);

test('ü finds the v of a pinyin name', () => {
  expect(searchIds('lüsi')).toEqual(['lvsi']);
});

test('an exact match comes before a partial one', () => {
  expect(searchIds('hujia')).toEqual(['huaqiao-hujia', 'meichuan-hujia', 'dahujia']);
});

test('villages of the same name come with their townships', () => {
  const actual = searchVillages(tree, 'hujiacun').map(({ township }) => township?.name);

  expect(actual.slice(0, 2)).toEqual(['花桥镇', '梅川镇']);
});

test.each(['花桥胡家', '花桥镇 胡家村', 'huaqiao hujia', 'hujia huaqiao'])(
  '%s narrows a repeated name to one',
  (text) => {
    expect(searchIds(text)).toEqual(['huaqiao-hujia']);
  },
);

test('unknown text finds nothing', () => {
  expect(searchIds('beijing')).toEqual([]);
});

test('a village directly under the county has no township', () => {
  expect(tree.villagesById.get('lvsi')).toMatchObject({ township: undefined });
});

test('townships are in pinyin order, with the county standing in for a skipped level', () => {
  expect(tree.townships.map(({ parent }) => parent.id)).toEqual(['huaqiao', 'meichuan', 'county']);
});

test("a village without a centre takes its nearest ancestor's", () => {
  expect(findNearestCentre(tree, 'yangxigang')).toEqual(countyCentre);
});

test('a retired village is not found', () => {
  expect(searchIds('shiniu')).toEqual([]);
});

test('a retired village is not listed under its township', () => {
  const actual = tree.townships.find(({ parent }) => parent.id === 'meichuan')!.villages;

  expect(actual.map(({ village }) => village.id)).toEqual(['dahujia', 'meichuan-hujia']);
});

test('a retired village keeps its name for the cases that it has', () => {
  expect(tree.villagesById.get('shiniu')?.village.name).toBe('石牛村');
});

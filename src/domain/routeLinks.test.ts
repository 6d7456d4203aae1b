import { measureDistanceM } from './distance';
import { buildRouteLink } from './routeLinks';

const farm = { lat: 29.85, lng: 115.56 };

test.each([
  ['amap', false, 'amapuri://route/plan/?'],
  ['amap', true, 'iosamap://path?'],
  ['baidu', false, 'baidumap://map/direction?'],
  ['system', false, 'geo:'],
  ['system', true, 'https://maps.apple.com/?'],
] as const)('the %s link (iOS: %s) starts with %s', (app, isIos, expected) => {
  const actual = buildRouteLink(app, isIos, farm, 'Hujia');

  expect(actual.slice(0, expected.length)).toBe(expected);
});

test('the destination is shifted to GCJ-02', () => {
  const query = new URL(buildRouteLink('amap', false, farm, 'Hujia')).searchParams;

  const actual = measureDistanceM(farm, { lat: Number(query.get('dlat')), lng: Number(query.get('dlon')) });

  expect(actual).toBeGreaterThan(520);
  expect(actual).toBeLessThan(640);
});

test('the Baidu link names its coordinate system', () => {
  expect(buildRouteLink('baidu', false, farm, 'Hujia')).toContain('coord_type=gcj02');
});

test('a name with URL syntax stays one parameter', () => {
  const expected = '胡家村 & dev=1#';

  const actual = new URL(buildRouteLink('amap', false, farm, expected)).searchParams.get('dname');

  expect(actual).toBe(expected);
});

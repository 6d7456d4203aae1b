import type { Locator } from '@playwright/test';

import type { Vehicle } from '@/types/api';

import { withConnection } from '../../dev/environment/database';
import type { CaseBuilder } from '../../dev/seed/caseBuilder';
import { farms, seedYesterday } from '../../dev/seed/workingDays';
import { ACCEPTANCE, expect, test } from '../support/fixtures';
import type { Phone } from '../support/phone';
import { choosePastDays, fillNewCase, listCases, pressDay, transitionAsDispatcher } from '../support/steps';
import { buildWorkingDays, parkVehiclesAtPlant } from '../support/trip';

const PLATE = '鄂J·5K218';
const TILE_URL = /\/\d+\/\d+\/\d+\.svg$/;

function postPoint(api: CaseBuilder, ageMinutes: number, lat = 30) {
  const ts = new Date(Date.now() - ageMinutes * 60_000).toISOString();
  const points = [{ ts, lat, lng: 115.6, speedKmh: 40, headingDegrees: 90 }];
  return api.collector.request('POST', '/tracks', { vehicleId: 'vehicle-collector', points });
}

async function openPlayback(phone: Phone, plate: string) {
  await phone.openTab('Map');
  await phone.press('Search and list');
  await phone.search(plate.slice(3).toLowerCase());
  await phone.press(new RegExp(plate));
  await phone.press('Playback');
}

async function playYesterday(phone: Phone) {
  await openPlayback(phone, PLATE);
  await choosePastDays(phone, 1);
}

async function playThreeDays(phone: Phone) {
  await openPlayback(phone, PLATE);
  await choosePastDays(phone, 3);
  await phone.expectText('Next: stop 1');
}

/** Counts the pairs of elements whose boxes overlap. */
function countOverlaps(elements: Locator) {
  return elements.evaluateAll((all) => {
    const boxes = all.map((element) => element.getBoundingClientRect());
    return boxes.flatMap((first, index) =>
      boxes
        .slice(index + 1)
        .filter(
          ({ left, right, top, bottom }) =>
            first.left < right && left < first.right && first.top < bottom && top < first.bottom,
        ),
    ).length;
  });
}

test(
  'a vehicle that has sent no point for 6 minutes shows offline on the map',
  ACCEPTANCE,
  async ({ openPhone, api }) => {
    await postPoint(api, 6);
    const phone = await openPhone('dispatcher');

    await phone.openTab('Map');

    await expect(phone.getMap().getByRole('button', { name: `${PLATE}, Offline` })).toBeVisible();
  },
);

test('a refresh moves the marker and leaves the view where it is', async ({ openPhone, api }) => {
  await postPoint(api, 1);
  const phone = await openPhone('dispatcher');
  await phone.openTab('Map');
  const marker = phone.getMap().getByRole('button', { name: `${PLATE}, Moving · 40 km/h` });
  const plant = phone.getMap().locator('.plant');
  const [markerBefore, plantBefore] = [await marker.boundingBox(), await plant.boundingBox()];

  await postPoint(api, 0, 29.99);

  await expect.poll(async () => (await marker.boundingBox())?.y, { timeout: 25_000 }).toBeGreaterThan(markerBefore!.y);
  expect(await plant.boundingBox()).toEqual(plantBefore);
});

test('tapping a vehicle shows its driver and its current cases', async ({ openPhone, api }) => {
  await api.buildCase({ status: 'assigned' });
  await postPoint(api, 0);
  const phone = await openPhone('dispatcher');
  await phone.openTab('Map');

  await phone.getMap().getByRole('button', { name: PLATE }).click();

  await phone.expectText('Driver Chen Wei');
  await expect(phone.getButton(/^Yangxigang Pig × 3 · Huaqiao Assigned/)).toBeVisible();
});

test("a vehicle's current cases show after a restart without signal", async ({ openPhone, api }) => {
  await api.buildCase({ status: 'assigned' });
  await postPoint(api, 0);
  const phone = await openPhone('dispatcher');
  await phone.expectText('Yangxigang village');
  await phone.goOffline();
  await phone.restartApp();
  await phone.openTab('Map');

  await phone.getMap().getByRole('button', { name: PLATE }).click();

  await expect(phone.getButton(/^Yangxigang Pig × 3 · Huaqiao Assigned/)).toBeVisible();
});

test("a vehicle's cases that fail to load say so, and load on a retry", async ({ openPhone, api }) => {
  await postPoint(api, 0);
  const phone = await openPhone('dispatcher');
  await phone.openTab('Map');
  await phone.page.route(
    /vehicles\?vehicleId=/,
    (route) => route.fulfill({ status: 500, json: { code: 'internal_error' } }),
    { times: 1 },
  );
  await phone.getMap().getByRole('button', { name: PLATE }).click();
  await phone.expectText("This vehicle's cases did not load");

  await phone.press('Retry');

  await phone.expectText('No open case on this vehicle.');
});

test('a failed refresh says so, and calls no vehicle offline', async ({ openPhone, api }) => {
  await postPoint(api, 6);
  const phone = await openPhone('dispatcher');
  await phone.goOffline();
  await phone.page.route('**/vehicles?*', (route) => route.fulfill({ status: 500, json: { code: 'internal_error' } }));
  await phone.goOnline();
  await phone.restartApp();

  await phone.openTab('Map');

  await phone.expectText('Positions are not updating');
  await expect(phone.getMap().getByRole('button', { name: `${PLATE}, Unknown` })).toBeVisible();
});

test('a thousand vehicles are drawn as a few dozen clusters', async ({ openPhone, server }) => {
  await withConnection(server.databaseUrl, (client) =>
    client.query(`
      INSERT INTO vehicles (id, plate, county_id) SELECT 'many-' || n, '鄂A·' || n, '421182' FROM generate_series(1, 1000) n;
      INSERT INTO vehicle_positions (vehicle_id, ts, lat, lng)
      SELECT 'many-' || n, now(), 29.5 + n % 31 / 10.0, 109 + n % 67 / 10.0 FROM generate_series(1, 1000) n`),
  );
  const phone = await openPhone('province');

  await phone.openTab('Map');

  const symbols = phone.getMap().locator('.cluster, .vehicle');
  await expect(symbols.first()).toBeVisible();
  expect(await symbols.count()).toBeLessThan(60);
});

test('a cluster at a plant opens into vehicles that can each be tapped', async ({ openPhone, server }) => {
  await parkVehiclesAtPlant(server.databaseUrl);
  const phone = await openPhone('dispatcher');
  await phone.openTab('Map');

  await phone.getMap().locator('.cluster').click();

  await expect(phone.getMap().locator('.vehicle')).toHaveCount(3);
  await phone.getMap().getByRole('button', { name: PLATE }).click();
  await phone.expectText('Driver Chen Wei');
  await phone.getMap().getByRole('button', { name: '2H731' }).click();
  await phone.expectText('Driver Sun Hao');
});

test('a plant is drawn under the vehicles that stand at it', async ({ openPhone, server }) => {
  await parkVehiclesAtPlant(server.databaseUrl);
  const phone = await openPhone('dispatcher');

  await phone.openTab('Map');

  const getZIndex = (selector: string) =>
    phone
      .getMap()
      .locator(selector)
      .evaluate((element) => Number(element.style.zIndex));
  expect(await getZIndex('.cluster')).toBeGreaterThan(await getZIndex('.plant'));
});

test('without tiles the markers still show, and a note says why', async ({ openPhone, api }) => {
  await postPoint(api, 0);
  const phone = await openPhone('dispatcher');
  await phone.page.route(TILE_URL, (route) => route.abort());

  await phone.openTab('Map');

  await phone.expectText('The map picture did not load');
  await expect(phone.getMap().getByRole('button', { name: PLATE })).toBeVisible();
});

test('tiles that failed load once the map service answers again', async ({ openPhone }) => {
  const phone = await openPhone('dispatcher');
  await phone.page.clock.install();
  await phone.page.route(TILE_URL, (route) => route.abort());
  await phone.openTab('Map');
  await phone.expectText('The map picture did not load');

  await phone.page.unroute(TILE_URL);
  await phone.page.clock.fastForward(10_000);

  await expect(phone.getMap().locator('.leaflet-tile-loaded').first()).toBeVisible();
  await expect(phone.getMap().locator('.leaflet-tile:not(.leaflet-tile-loaded)')).toHaveCount(0);
});

test("a collector's open case shares the vehicle's position", async ({ openPhone, api }) => {
  const phone = await openPhone('collector', { position: { lat: 30.1, lng: 115.7 } });

  await api.buildCase({ status: 'assigned' });

  await phone.expectText('Location is shared');
  const findVehicle = async () =>
    (await api.dispatcher.request<{ items: Vehicle[] }>('GET', '/vehicles')).items.find(({ plate }) => plate === PLATE);
  await expect.poll(findVehicle).toMatchObject({ status: 'idle', lastLat: 30.1, lastLng: 115.7 });
});

test('Take this case uses the vehicle that the collector is driving', async ({ openPhone, api }) => {
  const record = await api.buildCase({ ...farms.huda, status: 'new' });
  await transitionAsDispatcher(api, record, {
    toStatus: 'assigned',
    collectorId: 'collector',
    vehicleId: 'vehicle-collector2',
  });
  const phone = await openPhone('collector');
  await fillNewCase(phone);
  await phone.press('Save case');

  await phone.press('Take this case');

  const listVehicleIds = async () => (await listCases(api)).map(({ vehicleId }) => vehicleId);
  await expect.poll(listVehicleIds).toEqual(['vehicle-collector2', 'vehicle-collector2']);
});

test(
  "yesterday's track draws with its stops, and the slider moves the marker",
  ACCEPTANCE,
  async ({ openPhone, api }) => {
    await seedYesterday(api);
    const phone = await openPhone('county');
    await playYesterday(phone);
    const map = phone.getMap();
    await expect(map.locator('.track-line')).toHaveCount(2);
    await expect(map.locator('.gap-line')).toHaveCount(1);
    await expect(map.locator('.caseStop')).toHaveText([/^1Huda/, /^2Wanglong/, /^3Jiajia/]);
    const line = await map.locator('.track-line').first().elementHandle();
    const markerBefore = await map.locator('.cursor').boundingBox();

    await phone.page.getByRole('slider').click();

    await expect.poll(() => map.locator('.cursor').boundingBox()).not.toEqual(markerBefore);
    expect(await line!.evaluate((element) => element.isConnected), 'the line was not redrawn').toBe(true);
  },
);

test('Play advances the time at the marker', async ({ openPhone, api }) => {
  await seedYesterday(api);
  const phone = await openPhone('county');
  await playYesterday(phone);
  await phone.choose('16×');

  await phone.press('Play');

  await phone.expectText(/^Next: stop 2/, 30_000);
});

test('a stop on the slider opens its case', async ({ openPhone, api }) => {
  const [, , thirdCase] = await seedYesterday(api);
  const phone = await openPhone('county');
  await playYesterday(phone);

  await phone.press('Stop 3, Jiajia');

  await phone.expectText(thirdCase.caseNo);
});

test('a double tap on a stop of the map opens its case once', async ({ openPhone, api }) => {
  const [firstCase] = await seedYesterday(api);
  const phone = await openPhone('county');
  await playYesterday(phone);

  await phone.getMap().locator('.caseStop').first().dblclick();
  await phone.expectText(firstCase.caseNo);
  await phone.press('Back');

  await expect(phone.getButton('Play')).toBeVisible();
});

test('the nights between working days are no loss of signal', async ({ openPhone, api }) => {
  await buildWorkingDays(api, 3);
  const phone = await openPhone('county');

  await playThreeDays(phone);

  await phone.expectText(/^0 min$/);
  await expect(phone.getMap().locator('.track-line')).toHaveCount(3);
  await expect(phone.getMap().locator('.gap-line')).toHaveCount(0);
});

test('no stop mark or label of a playback covers another', async ({ openPhone, api }) => {
  await buildWorkingDays(api, 3);
  const phone = await openPhone('county');

  await playThreeDays(phone);

  await expect(phone.getMap().locator('.caseStop').first()).toBeVisible();
  expect(await countOverlaps(phone.getButton(/^Stops? \d/))).toBe(0);
  expect(await countOverlaps(phone.getMap().locator('.caseStop'))).toBe(0);
  expect(await countOverlaps(phone.getMap().locator('.label').filter({ visible: true }))).toBe(0);
});

test('a mark for several stops asks which case to open', async ({ openPhone, api }) => {
  const [, , thirdCase] = await buildWorkingDays(api, 3);
  const phone = await openPhone('county');
  await playThreeDays(phone);

  await phone.getMap().getByRole('button', { name: '2…' }).click();
  await phone.press(new RegExp(thirdCase.caseNo));

  await phone.expectStatus('Delivered');
  await phone.expectText(thirdCase.caseNo);
});

test("a retired vehicle's playback has its plate", async ({ openPhone, api, server }) => {
  const [record] = await buildWorkingDays(api, 1);
  await withConnection(server.databaseUrl, (client) =>
    client.query(`UPDATE vehicles SET active = false WHERE id = 'vehicle-collector'`),
  );
  const phone = await openPhone('county');
  await phone.openTab('Trace');
  await phone.search(record.caseNo);

  await phone.press('Playback');

  await expect(phone.getButton(`Vehicle: ${PLATE}`)).toBeVisible();
});

test('a vehicle without points has no track in this period', async ({ openPhone }) => {
  const phone = await openPhone('dispatcher');

  await openPlayback(phone, '鄂J·2H731');

  await phone.expectText('No track in this period');
});

test('a range over 7 days is refused with the reason', async ({ openPhone }) => {
  const phone = await openPhone('dispatcher');
  await openPlayback(phone, PLATE);
  await phone.press(/^Dates:/);

  await pressDay(phone, 0);
  await pressDay(phone, 7);
  await phone.press('Confirm');

  await phone.expectText('That is 8 days. Choose at most 7.');
});

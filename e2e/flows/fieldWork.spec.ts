import type { Vehicle } from '@/types/api';
import type { Position } from '@/types/position';

import { type CaseBuilder, DEFAULT_PIN, PLANT_POSITION } from '../../dev/seed/caseBuilder';
import { ACCEPTANCE, expect, test } from '../support/fixtures';
import { collectLoad, confirmReceipt, deliverLoad, fillNewCase, listCases, openCase, readCase } from '../support/steps';
import { HUDA_VILLAGE_ID, TAG_FIELD, TAG_NOS } from '../support/testData';

function getPositionNorthOf(origin: Position, distanceM: number) {
  return { ...origin, lat: origin.lat + distanceM / 111_195 };
}

async function readVehicleLat(api: CaseBuilder) {
  const { items } = await api.dispatcher.request<{ items: Vehicle[] }>('GET', '/vehicles');
  return items.find(({ id }) => id === 'vehicle-collector')!.lastLat;
}

test('one case goes from the call to disposal through all three roles', async ({ openPhone, api }) => {
  // The checks require a possible drive, so the farm is one track point away from the plant's gate.
  const farm = getPositionNorthOf(PLANT_POSITION, 700);
  const gate = getPositionNorthOf(PLANT_POSITION, 400);
  const dispatcher = await openPhone('dispatcher', { position: farm });
  await fillNewCase(dispatcher);
  await dispatcher.press('Save case');
  await dispatcher.press('Assign');
  await dispatcher.choose(/^Chen Wei/);
  await dispatcher.press('Assign case');

  const collector = await openPhone('collector', { position: farm });
  await openCase(collector);
  await collectLoad(collector);
  await collector.setState({ position: gate });
  await expect.poll(() => readVehicleLat(api), { timeout: 45_000 }).toBeCloseTo(gate.lat, 5);
  await deliverLoad(collector);
  await collector.waitUntilSynced();

  const [{ id }] = await listCases(api);
  const operator = await openPhone('plant');
  await operator.press('Scan case code');
  await operator.scanCode(id);
  await operator.press('Scan');
  for (const tagNo of TAG_NOS) await operator.scanCode(tagNo);
  await operator.press('Done');
  await confirmReceipt(operator, '280');

  await dispatcher.expectStatus('Disposed');
  await expect.poll(async () => (await readCase(api, id)).verification).toBe('verified');
  const actual = await readCase(api, id);
  expect(actual.events.map(({ toStatus }) => toStatus)).toEqual([
    'new',
    'assigned',
    'on_site',
    'collected',
    'delivered',
    'disposed',
  ]);
  expect(actual.receipt).toMatchObject({ receivedHead: 3, receivedWeightKg: 280, tagsMatched: 3 });
  expect(new Set(actual.photos.map(({ remoteKey }) => remoteKey)).size).toBe(3);
  expect(actual.anomalies).toEqual([]);
});

test('the reason for a distant arrival is stored as a note', async ({ openPhone, api }) => {
  const { id } = await api.buildCase({ status: 'assigned' });
  const phone = await openPhone('collector', { position: getPositionNorthOf(DEFAULT_PIN, 2000) });
  await openCase(phone);

  await phone.press('Arrive');
  await phone.expectText('You are 2 km from the pin');
  await phone.choose('The pin is wrong');
  await phone.press('Arrive');

  await phone.expectStatus('On site');
  await phone.waitUntilSynced();
  const expected = { type: 'route_gap', figures: { arrivalDistanceM: 2000, arrivalReason: 'The pin is wrong' } };
  expect((await readCase(api, id)).anomalies).toMatchObject([expected]);
});

test('Arrive asks for a reason at 2 km from the pin, and not at 100 m', ACCEPTANCE, async ({ openPhone, api }) => {
  const { id } = await api.buildCase({ status: 'assigned' });
  const phone = await openPhone('collector', { position: getPositionNorthOf(DEFAULT_PIN, 2000) });
  await openCase(phone);
  await phone.press('Arrive');
  await phone.expectText('You are 2 km from the pin');
  await phone.press('Cancel');

  await phone.setState({ position: getPositionNorthOf(DEFAULT_PIN, 100) });
  await phone.press('Arrive');

  await phone.expectStatus('On site');
  await expect.poll(() => readCase(api, id)).toMatchObject({ status: 'on_site', anomalies: [] });
});

test('Collect is blocked while three pigs have two tags', ACCEPTANCE, async ({ openPhone, api }) => {
  const evidence = ['inspection', 'earTags', 'disinfection'] as const;
  const { id } = await api.buildCase({ status: 'on_site', evidence: [...evidence], tagNos: TAG_NOS.slice(0, 2) });
  const phone = await openPhone('collector');
  await openCase(phone);

  await phone.press('Collect');

  await phone.expectText('Not ready to collect');
  await phone.expectText('3 tags required');
  expect((await readCase(api, id)).status).toBe('on_site');
});

test('a tag of another open case is refused and logged once', async ({ openPhone, api }) => {
  const holder = await api.buildCase({ status: 'collected', regionId: HUDA_VILLAGE_ID, tagNos: TAG_NOS });
  const { id } = await api.buildCase({ status: 'on_site' });
  const phone = await openPhone('collector');
  await openCase(phone);
  await phone.press(/^Scan: Ear tags/);

  await phone.scanCode(TAG_NOS[0]);

  await phone.expectText(`Already on case ${holder.caseNo}`);
  await expect.poll(() => readCase(api, id)).toMatchObject({ earTags: [], anomalies: [{ type: 'tag_duplicate' }] });
});

test('a typed tag is added and leaves the field ready for the next', async ({ openPhone, api }) => {
  await api.buildCase({ status: 'on_site' });
  const phone = await openPhone('collector');
  await openCase(phone);
  await phone.press(/^Scan: Ear tags/);

  await phone.fill(TAG_FIELD, '1-421182-00012345');
  await phone.getField(TAG_FIELD).press('Enter');

  await phone.expectText('1 421182 00012345');
  await expect(phone.getField(TAG_FIELD)).toBeFocused();
  await expect(phone.getField(TAG_FIELD)).toHaveValue('');
  await expect(phone.getButton('Start with 1 421182 00012')).toBeVisible();
});

test('a voided tag no longer counts', async ({ openPhone, api }) => {
  const { id } = await api.buildCase({ status: 'on_site', evidence: ['earTags'], tagNos: TAG_NOS.slice(0, 1) });
  const phone = await openPhone('collector');
  await openCase(phone);
  await phone.press(/^Scan: Ear tags/);

  await phone.press('Void 1 421182 00012345');
  await phone.choose('Wrong animal');
  await phone.press('Void tag');

  await phone.expectText('0 of 3');
  await expect.poll(() => readCase(api, id)).toMatchObject({ earTags: [{ voidReason: 'Wrong animal' }] });
});

test('a photo is uploaded with a long edge of 1,600 pixels', async ({ openPhone, api }) => {
  await api.buildCase({ status: 'on_site' });
  const phone = await openPhone('collector');
  await openCase(phone);
  await phone.press(/^Inspect:/);
  await phone.press('Add Carcass photo');

  await phone.press('Capture');
  await phone.expectText('Show the pen or yard');
  await phone.press('Back');
  await phone.expectText('Uploaded');
  await phone.press('Carcass photo');

  await expect(phone.page.getByRole('img', { name: 'Carcass photo' }).last()).toHaveJSProperty('naturalWidth', 1600);
});

test('Deliver hands over every case on the vehicle', async ({ openPhone, api }) => {
  await api.buildCase({ status: 'collected', regionId: HUDA_VILLAGE_ID });
  await api.buildCase({ status: 'collected' });
  const phone = await openPhone('collector');
  await phone.expectText('Huda village');
  await openCase(phone);

  await deliverLoad(phone);
  await phone.waitUntilSynced();

  expect((await listCases(api)).map(({ status }) => status)).toEqual(['delivered', 'delivered']);
});

test('Deliver can hand over one case only', async ({ openPhone, api }) => {
  await api.buildCase({ status: 'collected', regionId: HUDA_VILLAGE_ID });
  await api.buildCase({ status: 'collected' });
  const phone = await openPhone('collector');
  await openCase(phone);

  await phone.press('Deliver');
  await phone.choose('This case only');
  await phone.press('Deliver 1 case');
  await phone.expectStatus('Delivered');
  await phone.waitUntilSynced();

  expect((await listCases(api)).map(({ status }) => status)).toEqual(['delivered', 'collected']);
});

test(
  'receiving 420 kg of 500 kg disposes of the case and raises a weight gap',
  ACCEPTANCE,
  async ({ openPhone, api }) => {
    const { id } = await api.buildCase({ status: 'collected', estimatedWeightKg: 500, ageMinutes: 10 });
    const phone = await openPhone('plant');
    await phone.press(/Yangxigang/);

    await phone.fill('Received weight', '420');
    await phone.expectText('−80 kg · 16%');
    await confirmReceipt(phone, '420');

    const expectedAnomaly = { type: 'weight_gap', figures: { inspectedWeightKg: 500, receivedWeightKg: 420 } };
    expect(await readCase(api, id)).toMatchObject({
      status: 'disposed',
      anomalies: expect.arrayContaining([expect.objectContaining(expectedAnomaly)]),
    });
  },
);

test('the operator can confirm the arrival of a vehicle', async ({ openPhone, api }) => {
  const { id } = await api.buildCase({ status: 'collected' });
  const phone = await openPhone('plant');

  await phone.press('Confirm arrival');
  await phone.press('Confirm');

  await phone.expectText('At the plant');
  await expect.poll(() => readCase(api, id)).toMatchObject({ status: 'delivered' });
});

import { fillMixedHerd, startCountingTaps } from '../support/animals';
import { expect, test } from '../support/fixtures';
import { collectLoad, deliverLoad, disinfectSite, openCase, readCase, takeInspectionPhotos } from '../support/steps';
import { HUDA_VILLAGE_ID, TAG_FIELD } from '../support/testData';

test('sows, fatteners and piglets are inspected offline by size, and reach the slip and the report', async ({
  openPhone,
  api,
}) => {
  const { id } = await api.buildCase({ status: 'on_site', reportedHead: 55 });
  const phone = await openPhone('collector');
  await openCase(phone);
  await phone.goOffline();
  await phone.press(/^Inspect:/);
  await phone.press('Split by size');
  await fillMixedHerd(phone);
  await phone.press('Back');
  await phone.expectText('Size classes: Piglet × 40 · 200 kg');
  await phone.press(/^Inspect:/);
  await phone.expectText('Pig × 55 · 1,820 kg');
  await phone.choose('Disease');

  await phone.press('Save inspection');
  await phone.expectText('0 of 55');
  await phone.press('Done');
  await phone.press(/^Handover slip/);

  await phone.expectText('Piglet × 40 · 200 kg; Fattener × 12 · 1,020 kg; Sow or boar × 3 · 600 kg');
  await phone.goOnline();
  await phone.waitUntilSynced();
  expect(await readCase(api, id)).toMatchObject({
    inspection: { groups: [{ head: 40 }, { head: 12 }, { head: 3 }] },
    anomalies: [],
  });
  const supervisor = await openPhone('county');
  await supervisor.expectText('Fattener · 30 to 150 kg');
});

test('a new total conflicts with a split from another phone, and replaces it once applied', async ({
  openPhone,
  api,
}) => {
  const { id, inspection } = await api.buildCase({ status: 'on_site', evidence: ['inspection'] });
  const phone = await openPhone('collector');
  await openCase(phone);
  await phone.goOffline();
  await phone.press(/^Pig × 3/);
  await phone.fill('Total weight', '300');
  await phone.press('Save inspection');
  const groups = [{ sizeClassId: 'fattener', head: 3, weightKg: 285 }];
  await api.collector.request('PATCH', `/inspections/${inspection!.id}`, { version: 1, groups });

  await phone.goOnline();
  await phone.press(/was not sent/);
  await phone.press('Review');
  await phone.expectText('Fattener × 3 · 285 kg');
  await phone.press('Apply my change');

  await phone.waitUntilSynced();
  expect((await readCase(api, id)).inspection).toMatchObject({ weightKg: 300, sizeClass: { id: 'fattener' } });
});

test('200 piglets take under 20 taps at the farm and under 10 at the plant, offline', async ({ openPhone, api }) => {
  const { id } = await api.buildCase({ status: 'assigned', reportedHead: 200 });
  const collector = await openPhone('collector');
  await openCase(collector);
  await collector.goOffline();
  const countFarmTaps = await startCountingTaps(collector);
  await collector.press('Arrive');
  await collector.press(/^Inspect:/);
  await collector.fill('Total weight', '400');
  await collector.choose('Disease');
  await takeInspectionPhotos(collector);
  await collector.press('Save inspection');
  await collector.press('Run of spare tags');
  await collector.fill('First tag', 'B0001');
  await collector.press('Add 200 tags');
  await collector.press('Next: disinfection');
  await disinfectSite(collector);
  await collector.press('Collect');
  await collector.expectStatus('Collected');
  expect(await countFarmTaps()).toBeLessThan(20);
  await collector.goOnline();
  await collector.waitUntilSynced();

  const operator = await openPhone('plant');
  await operator.expectText(/Yangxigang/);
  await operator.goOffline();
  const countPlantTaps = await startCountingTaps(operator);
  await operator.press(/Yangxigang/);
  await operator.press('Scan');
  await operator.scanCode('B0001');
  await operator.fill('Last tag', 'B0200');
  await operator.press('Add 200 tags');
  await operator.fill('Received weight', '400');
  await operator.choose('Rendering');
  await operator.press('Confirm disposal');
  await operator.press('Confirm');
  await operator.expectText('Disposed today');

  expect(await countPlantTaps()).toBeLessThan(10);
  await operator.goOnline();
  await operator.waitUntilSynced();
  expect((await readCase(api, id)).receipt).toMatchObject({ tagsMatched: 200 });
});

test('a run that meets a tag used meanwhile is refused whole, and its correction can be voided offline', async ({
  openPhone,
  api,
}) => {
  const { id } = await api.buildCase({ status: 'on_site', reportedHead: 40 });
  const phone = await openPhone('collector');
  await openCase(phone);
  await phone.goOffline();
  await phone.press(/^Scan: Ear tags/);
  await phone.fill(TAG_FIELD, 'B0001-B0040');
  await phone.press('Add');
  await phone.getButton('Add 40 tags').dblclick();
  await phone.expectText('40 of 40');
  await api.buildCase({ status: 'collected', reportedHead: 1, tagNos: ['B0017'], regionId: HUDA_VILLAGE_ID });

  await phone.goOnline();

  await phone.expectText(/^B0017: Already on case/);
  await phone.expectText('0 of 40');
  await phone.goOffline();
  await phone.press('Run of spare tags');
  await phone.scanCode('B0018');
  await phone.press('Add 40 tags');
  await phone.press('Void B0018–B0057');
  await phone.choose('Typing mistake');
  await phone.press('Void all');
  await phone.goOnline();
  await phone.waitUntilSynced();
  expect((await readCase(api, id)).earTags.map(({ voidReason }) => voidReason)).toEqual(
    Array(40).fill('Typing mistake'),
  );
});

test('poultry joins a visit for pigs offline, with its arrival, site photo and disinfection', async ({
  openPhone,
  api,
}) => {
  const pigs = await api.buildCase({ status: 'assigned' });
  const phone = await openPhone('collector');
  await openCase(phone);
  await phone.goOffline();
  await collectLoad(phone);

  await phone.press('Add another species');
  await phone.choose('Poultry');
  await phone.fill('Head count', '80');
  await phone.fill('Estimated weight', '160');
  await phone.getButton('Save and inspect').dblclick();
  await phone.fill('Total weight', '150');
  await phone.choose('Disease');
  await phone.press('Take photo');
  await phone.press('Capture');
  await expect(phone.getButton('Capture')).toBeHidden();
  await phone.press('Save inspection');
  await phone.expectText('4 of 4 done');
  await phone.press('Collect');
  await phone.expectStatus('Collected');
  await phone.goOnline();
  await phone.waitUntilSynced();

  const { visitCases, events } = await readCase(api, pigs.id);
  expect(visitCases).toMatchObject([{ species: 'poultry', status: 'collected' }]);
  const poultry = await readCase(api, visitCases![0]!.id);
  expect(poultry).toMatchObject({ farmId: pigs.farmId, disinfections: [{ place: 'site' }], anomalies: [] });
  expect(poultry.events[2]).toMatchObject({ toStatus: 'on_site', at: events[2]!.at });
});

test('three pigs take 18 taps from the list to Deliver, before any default is remembered', async ({
  openPhone,
  api,
}) => {
  await api.buildCase({ status: 'assigned' });
  const phone = await openPhone('collector');
  const countTaps = await startCountingTaps(phone);

  await openCase(phone);
  await collectLoad(phone);
  await deliverLoad(phone);

  expect(await countTaps()).toBe(18);
});

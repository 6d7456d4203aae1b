import { randomUUID } from 'node:crypto';

import { fillMixedHerd } from '../support/animals';
import { test } from '../support/fixtures';
import { openCase } from '../support/steps';
import { HUDA_VILLAGE_ID, TAG_NOS } from '../support/testData';
import { inspectScreen } from './inspectScreen';

test('an inspection by size class', async ({ openPhone, api }) => {
  await api.buildCase({ status: 'on_site', reportedHead: 55 });
  const phone = await openPhone('collector');
  await openCase(phone);
  await phone.press(/^Inspect:/);
  await phone.fill('Total weight', '1820');
  await inspectScreen(phone, 'sizes-average', 'Size class: Fattener');
  await phone.press('Split by size');
  await phone.press('Save inspection');
  await inspectScreen(phone, 'sizes-empty', 'Fill in at least one class');
  await fillMixedHerd(phone);
  await phone.fill('Sow or boar: weight', '60');
  await phone.choose('Disease');
  await inspectScreen(phone, 'sizes-split', '20 kg each is outside this class');
  await phone.press('Save inspection');
  await inspectScreen(phone, 'sizes-question', 'the class is 150 kg or more');
  await phone.press('It is right');
  await phone.press('Done');
  await phone.getText('Fattener × 12').scrollIntoViewIfNeeded();
  await inspectScreen(phone, 'sizes-case', 'Wrong size class');

  const supervisor = await openPhone('county');
  await supervisor.getText('Sow or boar').scrollIntoViewIfNeeded();
  await inspectScreen(supervisor, 'sizes-report', 'By size class');
});

test('a run of spare tags at the farm', async ({ openPhone, api }) => {
  await api.buildCase({ status: 'collected', reportedHead: 1, tagNos: ['B0017'], regionId: HUDA_VILLAGE_ID });
  await api.buildCase({ status: 'on_site', reportedHead: 200 });
  const phone = await openPhone('collector');
  await openCase(phone);
  await phone.press(/^Scan: Ear tags/);
  await inspectScreen(phone, 'run-offer', 'Run of spare tags');
  await phone.press('Run of spare tags');
  await phone.scanCode('B0001');
  await inspectScreen(phone, 'run-entry', 'Add 200 tags');
  await phone.press('Add 200 tags');
  await inspectScreen(phone, 'run-refused', 'No tag of this run was added');
  await phone.fill('First tag', 'B1901');
  await inspectScreen(phone, 'run-unissued', 'B2001 was not issued to you');
  await phone.press('Add 200 tags');
  await inspectScreen(phone, 'run-added', 'B1901–B2100');
});

test('a run of spare tags at the plant', async ({ openPhone, api }) => {
  const { id, inspection } = await api.buildCase({ status: 'delivered', reportedHead: 1 });
  const groups = [
    { sizeClassId: 'piglet', head: 40, weightKg: 85 },
    { sizeClassId: 'sow', head: 1, weightKg: 200 },
  ];
  await api.collector.request('PATCH', `/inspections/${inspection!.id}`, { version: 1, head: 41, groups });
  const run = {
    id: randomUUID(),
    caseId: id,
    firstTagNo: 'B0001',
    lastTagNo: 'B0040',
    scannedAt: new Date().toISOString(),
  };
  await api.collector.request('POST', '/eartags/range', run);
  const phone = await openPhone('plant');
  await phone.press(/Yangxigang/);
  await inspectScreen(phone, 'run-receipt', 'Piglet × 40');
  await phone.press('Scan');
  await phone.scanCode('B0001');
  await phone.scanCode('B0030');
  await inspectScreen(phone, 'run-rescan', 'Add 30 tags');
  await phone.press('Add 30 tags');
  await inspectScreen(phone, 'run-rescanned', 'B0031–B0040');
});

test('another species at one visit', async ({ openPhone, api }) => {
  await api.buildCase({ status: 'collected' });
  const phone = await openPhone('collector');
  await openCase(phone);
  await phone.press('Add another species');
  await phone.choose('Pig');
  await phone.fill('Estimated weight', '160');
  await phone.press('Save and inspect');
  await inspectScreen(phone, 'visit-form', 'This visit has a case for that species');
  await phone.choose('Sheep');
  await phone.press('Save and inspect');
  await phone.expectText('Suspected cause');
  await phone.press('Back');
  await phone.getButton('Add another species').scrollIntoViewIfNeeded();
  await inspectScreen(phone, 'visit-case', 'Same visit');
});

test('an animal’s weight on an insured farm', async ({ openPhone, api }) => {
  const { farmId } = await api.buildCase({ status: 'on_site' });
  await api.dispatcher.request('PATCH', `/farms/${farmId}`, { version: 1, insurer: 'PICC' });
  const phone = await openPhone('collector');
  await phone.page.waitForFunction((id) => window.phone!.store.getState().farms[id], farmId!);
  await openCase(phone);
  await phone.press(/^Scan: Ear tags/);
  await phone.scanCode(TAG_NOS[0]!);
  await phone.press('Not weighed');
  await phone.expectText('1 of 3');
  await phone.scanCode(TAG_NOS[1]!);
  await phone.fill('Weight of this animal', '92.5');
  await inspectScreen(phone, 'tag-weight', 'This farm is insured');
  await phone.press('Add tag');
  await phone.waitUntilSynced();
  await inspectScreen(phone, 'tag-weighed', '92.5 kg');
});

import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { signInToApi } from '../../dev/seed/apiSession';
import { seedYesterday } from '../../dev/seed/workingDays';
import { ACCEPTANCE, expect, test } from '../support/fixtures';
import { openCase, transitionAsDispatcher } from '../support/steps';
import { HUDA_VILLAGE_ID, TAG_NOS } from '../support/testData';

test(
  'searching a tag in Trace shows every step from the call to disposal, with photos',
  ACCEPTANCE,
  async ({ openPhone, api }) => {
    const [{ earTags }] = await seedYesterday(api);
    const phone = await openPhone('province');
    await phone.openTab('Trace');

    await phone.search(earTags[0].tagNo.replace(/^(\d)(\d{6})/, '$1-$2 '));

    for (const step of ['Call', 'Assignment', 'Inspection', 'Collection', 'Track', 'Receipt', 'Disposal']) {
      await phone.expectText(new RegExp(`^${step}$`));
    }
    await expect(phone.getText('Not yet')).toBeHidden();
    for (const kind of ['Carcass', 'Site', 'Disinfection', 'Receipt']) {
      await phone.getButton(`${kind} photo`).scrollIntoViewIfNeeded();
      await expect(phone.getButton(`${kind} photo`).locator('img')).toHaveJSProperty('naturalWidth', 360);
    }
    await expect(phone.getMap().locator('.track-line').first()).toBeAttached();
  },
);

test('a step that has not happened shows as such', async ({ openPhone, api }) => {
  const { caseNo } = await api.buildCase({ status: 'delivered' });
  const phone = await openPhone('plant');
  await phone.openTab('Trace');

  await phone.search(caseNo.replaceAll('-', ' '));

  await expect(phone.page.getByText('Not yet', { exact: true })).toHaveCount(2);
});

test('the last digits of a tag list every case that has had it', async ({ openPhone, api }) => {
  const cancelled = await api.buildCase({
    status: 'on_site',
    evidence: ['earTags'],
    tagNos: TAG_NOS,
    regionId: HUDA_VILLAGE_ID,
  });
  await transitionAsDispatcher(api, cancelled, { toStatus: 'cancelled', reason: 'Reported twice' });
  await api.buildCase({ status: 'collected', tagNos: TAG_NOS });
  const phone = await openPhone('county');
  await phone.openTab('Trace');

  await phone.search('12345');

  await phone.expectText('2 cases match');
  await phone.press(/^Huda village/);
  await phone.expectText('Reported twice');
});

test('a scanned case code opens its trace', async ({ openPhone, api }) => {
  const { id, caseNo } = await api.buildCase({ status: 'new' });
  const phone = await openPhone('county');
  await phone.openTab('Trace');

  await phone.press('Scan a tag or case code');
  await phone.scanCode(id);

  await phone.expectText(caseNo);
});

test('a refused duplicate tag is listed in Reports', ACCEPTANCE, async ({ openPhone, api }) => {
  const holder = await api.buildCase({ status: 'collected', regionId: '421182103216', tagNos: TAG_NOS });
  await api.buildCase({ status: 'on_site' });
  const collector = await openPhone('collector');
  await openCase(collector);
  await collector.press(/^Scan: Ear tags/);
  await collector.scanCode(TAG_NOS[0]);
  await collector.expectText('Refused');
  await collector.waitUntilSynced();

  const supervisor = await openPhone('county');

  await supervisor.expectText(`1 421182 00012345 was refused: it is on case ${holder.caseNo}`);
});

test(
  'a county supervisor can select only that county, and its totals are the sum of its cases',
  ACCEPTANCE,
  async ({ openPhone, api, server }) => {
    await api.buildCase({ status: 'disposed', reportedHead: 3, estimatedWeightKg: 285 });
    await api.buildCase({ status: 'collected', species: 'poultry', reportedHead: 120, estimatedWeightKg: 240.5 });
    await api.buildCase({ status: 'cancelled' });
    const now = new Date().toISOString();
    await (
      await signInToApi(server.url, 'other-dispatcher')
    ).request('POST', '/cases', {
      ...{ id: randomUUID(), regionId: '420683101219', lat: 32.1, lng: 112.7, createdAt: now, sourceCallAt: now },
      ...{ reporterName: 'Lu Dehua', reporterPhone: '13900000001', sourceCallPhone: '13900000001' },
      ...{ species: 'pig', reportedHead: 9, estimatedWeightKg: 900 },
    });

    const phone = await openPhone('county');

    await expect(phone.getButton('Cases 3 Animals 123 head Weight 525.5 kg')).toBeVisible();
    await phone.press(/^Area:/);
    await expect(phone.getChoice(/./)).toHaveText([/^Wuxue/]);
  },
);

test('the table drills down from the province to a county', async ({ openPhone, api }) => {
  await api.buildCase({ status: 'collected' });
  const phone = await openPhone('province');

  await phone.press(/^Huanggang 1 3/);
  await phone.press(/^Wuxue 1 3/);

  await phone.expectText('Hubei › Huanggang › Wuxue');
  await expect(phone.getButton(/^Huaqiao 1 3/)).toBeVisible();
});

test('a figure opens the cases behind it', async ({ openPhone, api }) => {
  await api.buildCase({ status: 'new' });
  await api.buildCase({ status: 'cancelled', regionId: HUDA_VILLAGE_ID });
  const phone = await openPhone('city');

  await phone.press('Cancelled: 1');

  await expect(phone.getButton(/village/)).toHaveText([/Huda village/]);
});

test('a supervisor flags a case with a note', async ({ openPhone, api, server }) => {
  const { id, caseNo } = await api.buildCase({ status: 'new' });
  const phone = await openPhone('county');
  await phone.openTab('Trace');
  await phone.search(caseNo);

  await phone.press('Flag this case');
  await phone.choose('Needs a site visit');
  await phone.press('Flag');

  const supervisor = await signInToApi(server.url, 'county');
  await expect
    .poll(() => supervisor.request('GET', `/cases/${id}`))
    .toMatchObject({ anomalies: [{ type: 'manual_flag', note: 'Needs a site visit' }] });
});

test('Export hands a workbook to the share sheet', async ({ openPhone, api }) => {
  await api.buildCase({ status: 'disposed' });
  const phone = await openPhone('county');
  const download = phone.page.waitForEvent('download');

  await phone.press('Export report');

  const file = await download;
  expect(file.suggestedFilename()).toMatch(/^ClearHerd Wuxue .*\.xlsx$/);
  expect(readFileSync(await file.path(), 'latin1')).toContain('xl/workbook.xml');
});

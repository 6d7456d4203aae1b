import path from 'node:path';

import { BUILD_DIRECTORY } from '../../dev/environment/paths';
import { test } from '../support/fixtures';
import type { Phone } from '../support/phone';
import { addTagsBySql, openSlip, openSlipPage, signSlip } from '../support/slip';
import { openCase } from '../support/steps';
import { HUDA_VILLAGE_ID, TAG_FIELD } from '../support/testData';
import { attemptTagReuse, buildTripOnTwoVehicles } from '../support/trip';
import { inspectScreen, scrollDown } from './inspectScreen';

async function saveSlipPdfs(phone: Phone, name: string) {
  for (const [language, buttonName] of [
    ['zh', '打印'],
    ['en', 'Print'],
  ] as const) {
    await phone.page.evaluate((chosen) => window.phone!.changeLanguage(chosen), language);
    const slip = await openSlipPage(phone, buttonName);
    await slip.pdf({
      path: path.join(BUILD_DIRECTORY, `screenshots/${name}-${language}.pdf`),
      preferCSSPageSize: true,
    });
    await slip.close();
  }
}

test('refused ear tags and a farm’s own number', async ({ openPhone, api }) => {
  await api.buildCase({ status: 'collected', reportedHead: 1, tagNos: ['5504'], regionId: HUDA_VILLAGE_ID });
  await api.buildCase({ status: 'on_site' });
  const phone = await openPhone('collector');
  await openCase(phone);
  await phone.press(/^Scan: Ear tags/);
  await phone.fill(TAG_FIELD, '14218268280219');
  await phone.press('Add');
  await inspectScreen(phone, 'ear-tags-digit-count', 'That has 14 digits');
  await phone.fill(TAG_FIELD, '5504');
  await phone.press('Add');
  await inspectScreen(phone, 'ear-tags-own-number', 'the whole number?');
  await phone.press('Add tag');
  await inspectScreen(phone, 'ear-tags-own-number-refused', 'use a spare tag');
});

test('a slip before and after its figures change', async ({ openPhone, api }) => {
  const { inspection } = await api.buildCase({ status: 'collected' });
  const phone = await openPhone('collector');
  await openSlip(phone);
  await signSlip(phone);
  await inspectScreen(phone, 'signature', 'Sign below');
  await phone.press('Save signature');
  await inspectScreen(phone, 'slip', 'Sign again');
  await saveSlipPdfs(phone, 'slip');
  await api.collector.request('PATCH', `/inspections/${inspection!.id}`, { version: 1, head: 5, weightKg: 470 });
  await inspectScreen(phone, 'slip-changed', 'Figures changed since signing');
  await saveSlipPdfs(phone, 'slip-changed');
});

test('a slip with many tags', async ({ openPhone, api, server }) => {
  const { id } = await api.buildCase({ status: 'disposed', reportedHead: 1 });
  await addTagsBySql(server.databaseUrl, id, 400);
  const phone = await openPhone('dispatcher');
  await openSlip(phone);
  await scrollDown(phone, 450);
  await inspectScreen(phone, 'slip-many-tags', /^400 ear tags$/);
  await saveSlipPdfs(phone, 'slip-many-tags');
});

test('the trace of a late load on two vehicles, and recent searches', async ({ openPhone, api }) => {
  const record = await buildTripOnTwoVehicles(api);
  await attemptTagReuse(api, record);
  const phone = await openPhone('county');
  await phone.openTab('Trace');
  await phone.search(record.earTags[0]!.tagNo);
  await inspectScreen(phone, 'trace-refused-tag', '1 refused attempt');
  await scrollDown(phone, 900);
  await inspectScreen(phone, 'trace-two-vehicles', '1 signal gap');
  await phone.search(record.caseNo);
  await phone.page.waitForFunction(() => window.phone!.store.getState().traceSearches.length === 2);
  await phone.press('Clear');
  await inspectScreen(phone, 'trace-recent', 'Recent searches');
});

test('late evidence and a moved pin on the case', async ({ openPhone, api }) => {
  const { id, version, lat, lng } = await api.buildCase({ status: 'collected', ageMinutes: 600 });
  await api.dispatcher.request('PATCH', `/cases/${id}`, { version, lat, lng: lng - 0.004, reporterName: 'Hu Guoqing' });
  const phone = await openPhone('dispatcher');
  await openCase(phone);
  await phone.getText('Ear tags').scrollIntoViewIfNeeded();
  await inspectScreen(phone, 'case-detail-late-evidence', 'Reached the server');
  await scrollDown(phone, 3000);
  await inspectScreen(phone, 'case-detail-pin-moved', 'Pin moved');
});

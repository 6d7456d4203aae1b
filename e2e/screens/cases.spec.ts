import { withConnection } from '../../dev/environment/database';
import { seedToday } from '../../dev/seed/workingDays';
import { expect, test } from '../support/fixtures';
import { fillNewCase, openCase, takeInspectionPhotos } from '../support/steps';
import { GRANTED, HUDA_VILLAGE_ID } from '../support/testData';
import { inspectScreen, scrollDown } from './inspectScreen';

test('a first password', async ({ openPhone, server }) => {
  await withConnection(server.databaseUrl, (client) => client.query('UPDATE users SET must_change_password = true'));
  const phone = await openPhone();
  await phone.submitCredentials('collector', 'clearherd-dev');
  await inspectScreen(phone, 'first-password', 'Choose your password');
});

test('sign-in and an empty county', async ({ openPhone }) => {
  const phone = await openPhone();
  await inspectScreen(phone, 'sign-in', 'Forgot your password?');
  await phone.submitCredentials('disabled', 'password');
  await inspectScreen(phone, 'sign-in-refused', 'Account not enabled');
  await phone.signIn('collector');
  await inspectScreen(phone, 'case-list-empty', 'No cases yet');
  await phone.press('New case');
  await phone.press('Save case');
  await inspectScreen(phone, 'new-case-invalid', 'Choose the village');
  await phone.press(/^Village:/);
  await inspectScreen(phone, 'village-picker', 'By township');
  await phone.search('zhuhe');
  await inspectScreen(phone, 'village-picker-search', 'Zhuhe village');
});

test('the dispatcher', async ({ openPhone, api }) => {
  await seedToday(api);
  const phone = await openPhone('dispatcher');
  await inspectScreen(phone, 'case-list-dispatcher', 'Not accepted yet');
  await fillNewCase(phone);
  await phone.fill('Caller phone', '139 7172 9981');
  await inspectScreen(phone, 'new-case', 'Draft saved');
  await phone.press('Move pin');
  await inspectScreen(phone, 'pin-picker', 'Tap the farm');
  await phone.press('Confirm pin');
  await phone.press(/^Call time/);
  await inspectScreen(phone, 'time-picker', 'Minute');
  await phone.press('Cancel');
  await phone.fill('Caller phone', '138 7193 2057');
  await inspectScreen(phone, 'new-case-known-farm', 'Known farm');
  await phone.press('Back');
  await phone.press(/Huda village/);
  await phone.press('Assign');
  await phone.choose(/^Sun Hao/);
  await inspectScreen(phone, 'assign', 'Spare vehicle');
  await phone.press('Assign case');
  await inspectScreen(phone, 'case-detail-dispatcher', 'Not accepted yet');
  await phone.press('Cancel case');
  await inspectScreen(phone, 'cancel-case', 'Cancel this case?');
  await phone.fill('Reason', 'The farmer called again');
  await phone.press('Keep it');
  await inspectScreen(phone, 'discard-reason', 'Discard what you typed?');
  await phone.press('Discard');
  await phone.press('Back');
  await phone.search('luhe');
  await phone.press(/Luhe village/);
  await inspectScreen(phone, 'case-detail-disposed', 'Weight gap');
});

test('the collector', async ({ openPhone, api }) => {
  const phone = await openPhone('collector');
  await seedToday(api);
  await inspectScreen(phone, 'case-list-toast', 'Liuchang village · Huaqiao · Cattle × 1');
  await expect(phone.getText('New case assigned')).toBeHidden();
  await inspectScreen(phone, 'case-list', 'Liuchang village');
  await phone.press(/Liuchang village/);
  await phone.press('Arrive');
  await inspectScreen(phone, 'arrive-reason', 'from the pin');
  await phone.press('Cancel');
  await phone.press('Back');
  await openCase(phone);
  await inspectScreen(phone, 'case-detail', 'Before you collect');
  await scrollDown(phone, 2000);
  await inspectScreen(phone, 'case-detail-scrolled', 'Timeline');
  await phone.press('Site photo');
  await inspectScreen(phone, 'photo-viewer', '2 of 2');
  await phone.press('Back');
  await phone.press('Collect');
  await inspectScreen(phone, 'collect-blocked', 'Not ready to collect');
  await phone.press(/^Scan: Ear tags/);
  await phone.scanCode('142118200012303');
  await inspectScreen(phone, 'ear-tags', 'Already on case');
  await phone.press('Done');
  await phone.press('Add: Site disinfection');
  await inspectScreen(phone, 'disinfection', 'Quicklime');
  await phone.press('Back');
  await phone.press('Case code');
  await inspectScreen(phone, 'case-code', 'Show this code');
  await phone.press('Back');
  await phone.press('Back');
  await phone.press(/Yangpu village.*Collected/);
  await phone.press('Deliver');
  await inspectScreen(phone, 'deliver', 'Deliver 1 case');
});

test('the collector without signal', async ({ openPhone, api }) => {
  await api.buildCase({ status: 'on_site' });
  const phone = await openPhone('collector', {
    permissions: { ...GRANTED, camera: 'askable' },
  });
  await openCase(phone);
  await phone.goOffline();
  await phone.press(/^Inspect:/);
  await phone.press('Take photo');
  await inspectScreen(phone, 'permission', 'Allow the camera');
  await phone.press('Continue');
  await inspectScreen(phone, 'camera', 'whole carcass');
  await phone.press('Back');
  await phone.fill('Total weight', '285');
  await phone.choose('Disease');
  await takeInspectionPhotos(phone);
  await inspectScreen(phone, 'inspection', 'Pending');
  await phone.press('Save inspection');
  await phone.press('Done');
  await phone.expectText('2 of 4 done');
  await phone.press('Back');
  await phone.openTab('Profile');
  await inspectScreen(phone, 'profile', '3 waiting');
  await phone.press('Change password');
  await inspectScreen(phone, 'change-password', 'Current password');
});

test('a conflict and a refused tag', async ({ openPhone, api }) => {
  const edited = await api.buildCase({ status: 'new', regionId: '421182102235' });
  await api.buildCase({ status: 'on_site' });
  const dispatcher = await openPhone('dispatcher');
  await dispatcher.press(/Liuchang village/);
  await dispatcher.press('Edit case');
  await dispatcher.fill('Estimated weight', '450');
  await dispatcher.fill('Caller phone', '13971724406');
  await api.dispatcher.request('PATCH', `/cases/${edited.id}`, { version: edited.version, estimatedWeightKg: 420 });
  await dispatcher.press('Save changes');
  await dispatcher.press(/was not sent/);
  await dispatcher.press('Review');
  await inspectScreen(dispatcher, 'conflict', 'Server copy');

  const collector = await openPhone('collector');
  await openCase(collector);
  await collector.goOffline();
  await collector.press(/^Scan: Ear tags/);
  await collector.scanCode('142118200012399');
  await collector.press('Done');
  await api.buildCase({
    status: 'on_site',
    regionId: HUDA_VILLAGE_ID,
    evidence: ['earTags'],
    tagNos: ['142118200012399'],
  });
  await collector.goOnline();
  await collector.expectText('was not sent');
  await collector.goOffline();
  await collector.press(/^Inspect:/);
  await takeInspectionPhotos(collector);
  await collector.press(/was not sent/);
  await inspectScreen(collector, 'sync-queue', 'Already on case');
});

test('the plant operator', async ({ openPhone, api }) => {
  const cases = await seedToday(api);
  const phone = await openPhone('plant');
  await inspectScreen(phone, 'plant-arrivals', 'On the way');
  await phone.press('Scan case code');
  await inspectScreen(phone, 'scan-case-code', 'Choose from the list');
  const delivered = cases.find(({ status }) => status === 'delivered')!;
  await phone.scanCode(delivered.id);
  await phone.fill('Received weight', '420');
  await phone.choose('Rendering');
  await phone.press('Scan');
  for (const { tagNo } of delivered.earTags) await phone.scanCode(tagNo);
  await phone.press('Done');
  await inspectScreen(phone, 'plant-receipt', '4 of 4 match');
  await phone.press('Confirm disposal');
  await inspectScreen(phone, 'plant-receipt-confirmation', 'A receipt is final');
});

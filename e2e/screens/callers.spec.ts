import { seedToday } from '../../dev/seed/workingDays';
import { test } from '../support/fixtures';
import { fillNewCase } from '../support/steps';
import { inspectScreen } from './inspectScreen';

test("a collector's search and the county's cases", async ({ openPhone, api }) => {
  await seedToday(api);
  const phone = await openPhone('collector');
  await phone.choose('County');
  await inspectScreen(phone, 'case-list-county', 'Huda village');
  await phone.search('huaqiao');
  await inspectScreen(phone, 'case-list-search', 'Wang Jianguo');
  await phone.choose('My cases');
  await phone.search('huda');
  await inspectScreen(phone, 'case-list-no-own-match', 'A colleague may have it');
  await phone.goOffline();
  await phone.openTab('Profile');
  await phone.press('Change password');
  await inspectScreen(phone, 'change-password-offline', 'This screen needs a connection');
});

test('a missing area code and a likely duplicate', async ({ openPhone, api }) => {
  await api.buildCase({ status: 'assigned', reporterName: 'Hu Guoqing', reporterPhone: '0713-6221234-801' });
  const phone = await openPhone('dispatcher');
  await fillNewCase(phone);
  await phone.fill('Caller phone', '6225566');
  await phone.press('Save case');
  await inspectScreen(phone, 'new-case-area-code', 'Add the area code');
  await phone.fill('Caller phone', '0713 6225566');
  await phone.press('Save case');
  await inspectScreen(phone, 'new-case-duplicate', 'Already reported?');
});

test("a plant's disposed loads and a code that is not among its loads", async ({ openPhone, api }) => {
  await api.buildCase({ status: 'disposed', ageMinutes: 1, receivedWeightKg: 270 });
  const phone = await openPhone('plant');
  await inspectScreen(phone, 'plant-arrivals-disposed', 'Disposed today');
  await phone.press('Scan case code');
  await phone.scanCode(crypto.randomUUID());
  await inspectScreen(phone, 'plant-receipt-unknown', 'It is bound for another plant');
});

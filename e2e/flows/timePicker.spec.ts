import { getDayStart, toBusinessDate } from '@/domain/dateRange';

import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/phone';
import { fillNewCase, listCases } from '../support/steps';

async function pickTime(phone: Phone, hour: string, minute: string) {
  await phone.page.getByRole('combobox', { name: 'Hour' }).selectOption(hour);
  await phone.page.getByRole('combobox', { name: 'Minute' }).selectOption(minute);
}

test('a call is saved with the picked day and time', async ({ openPhone, api }) => {
  const phone = await openPhone('dispatcher');
  await fillNewCase(phone);
  await phone.press(/^Call time/);

  await phone.press('Decrease Day');
  await pickTime(phone, '7', '23');
  await phone.press('Confirm');
  await phone.press('Save case');

  await phone.expectStatus('New');
  await phone.waitUntilSynced();
  const [{ sourceCallAt }] = await listCases(api);
  const yesterdayStart = Date.parse(getDayStart(toBusinessDate(Date.now() - 86_400_000)));
  expect(Math.floor((Date.parse(sourceCallAt) - yesterdayStart) / 60_000)).toBe(7 * 60 + 23);
});

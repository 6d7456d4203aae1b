import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/phone';
import { fillNewCase, listCases, openCase, pickVillage } from '../support/steps';
import { HUDA_VILLAGE_ID, VILLAGE } from '../support/testData';

const COORDINATES = /° N/;

const pickOtherVillage = (phone: Phone) => pickVillage(phone, 'huda', /Huda village/);

test('Confirm pin without a tap asks for one, and sets no pin', async ({ openPhone, api }) => {
  await api.buildCase({ status: 'on_site' });
  const phone = await openPhone('dispatcher');
  await phone.press('New case');
  await pickVillage(phone, 'yangxigang', VILLAGE);
  await phone.press('Set pin');

  await phone.press('Confirm pin');

  await phone.expectText('Tap the farm on the map first');
  await phone.press('Back');
  await expect(phone.getButton('Set pin')).toBeVisible();
});

test('a double tap on Set pin drops no pin on the map that opens', async ({ openPhone }) => {
  const phone = await openPhone('dispatcher');
  await phone.press('New case');

  await phone.doubleTap('Set pin');

  await phone.expectText('No pin yet');
});

test('another village removes the pin, and the case is not saved without one', async ({ openPhone, api }) => {
  const phone = await openPhone('dispatcher');
  await fillNewCase(phone);

  await pickOtherVillage(phone);
  await phone.press('Save case');

  await phone.expectText('Set the pin on the map');
  expect(await listCases(api)).toEqual([]);
});

test('the first village keeps a pin that was set before it', async ({ openPhone }) => {
  const phone = await openPhone('collector');
  await phone.press('New case');
  await phone.press('Use my location');
  await phone.expectText(COORDINATES);

  await pickOtherVillage(phone);

  await phone.expectText(COORDINATES);
});

test('an edit that corrects only the village can keep the pin', async ({ openPhone, api }) => {
  const { lat, lng } = await api.buildCase({ status: 'new' });
  const phone = await openPhone('dispatcher');
  await openCase(phone);
  await phone.press('Edit case');
  await pickOtherVillage(phone);

  await phone.press('Keep pin');
  await phone.press('Save changes');

  await expect.poll(() => listCases(api)).toMatchObject([{ regionId: HUDA_VILLAGE_ID, lat, lng }]);
});

test('a case has one Route button', async ({ openPhone, api }) => {
  await api.buildCase({ status: 'assigned' });
  const phone = await openPhone('collector');

  await openCase(phone);

  await expect(phone.getButton('Route')).toHaveCount(1);
});

import { test } from '../support/fixtures';
import { choosePastDays, fillNewCase, pickVillage } from '../support/steps';
import { buildWorkingDays, parkVehiclesAtPlant } from '../support/trip';
import { inspectScreen } from './inspectScreen';

test('vehicles in one yard, and a map that cannot refresh', async ({ openPhone, server }) => {
  await parkVehiclesAtPlant(server.databaseUrl);
  const phone = await openPhone('dispatcher');
  await phone.openTab('Map');
  await phone.getMap().locator('.cluster').click();
  await inspectScreen(phone, 'vehicle-map-yard', 'Idle 3');
  await phone.page.route('**/vehicles?*', (route) => route.fulfill({ status: 500, json: { code: 'internal_error' } }));
  await phone.restartApp();
  await phone.openTab('Map');
  await inspectScreen(phone, 'vehicle-map-failed', 'Positions are not updating');
});

test("a week's playback", async ({ openPhone, api }) => {
  await buildWorkingDays(api, 7);
  const phone = await openPhone('county');
  await phone.openTab('Map');
  await phone.getMap().getByRole('button', { name: '5K218' }).click();
  await phone.press('Playback');
  await choosePastDays(phone, 7);
  await inspectScreen(phone, 'track-playback-week', 'Next: stop 1');
  await phone.press(/^Stops 1 to/);
  await inspectScreen(phone, 'track-playback-stops', 'Choose a case');
});

test('a pin after the village has changed', async ({ openPhone }) => {
  const phone = await openPhone('dispatcher');
  await fillNewCase(phone);
  await pickVillage(phone, 'huda', /Huda village/);
  await phone.getButton('Set pin').scrollIntoViewIfNeeded();
  await inspectScreen(phone, 'new-case-pin-removed', 'Set the pin again');
  await phone.press('Set pin');
  await phone.press('Confirm pin');
  await inspectScreen(phone, 'pin-picker-empty', 'Tap the farm on the map first');
});

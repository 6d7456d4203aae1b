import { expect, test } from '../support/fixtures';
import { openCase } from '../support/steps';
import { GRANTED, TAG_FIELD } from '../support/testData';

test('the app explains the camera before the system asks', async ({ openPhone, api }) => {
  await api.buildCase({ status: 'on_site' });
  const phone = await openPhone('collector', { permissions: { ...GRANTED, camera: 'askable' } });
  await openCase(phone);
  await phone.press(/^Inspect:/);

  await phone.press('Take photo');
  await phone.expectText('Photograph the evidence');
  await phone.press('Continue');

  await expect(phone.getButton('Capture')).toBeVisible();
});

test('with the camera denied, the inspection says why Collect stays blocked and offers Settings', async ({
  openPhone,
  api,
}) => {
  await api.buildCase({ status: 'on_site' });
  const phone = await openPhone('collector', { permissions: { ...GRANTED, camera: 'blocked' } });
  await openCase(phone);
  await phone.press(/^Inspect:/);

  await phone.expectText('Collect stays blocked');
  await phone.press('Open Settings');

  await expect.poll(async () => (await phone.getState()).activity).toEqual(['Opened Settings']);
});

test('with the camera denied, tags can still be typed', async ({ openPhone, api }) => {
  await api.buildCase({ status: 'on_site' });
  const phone = await openPhone('collector', { permissions: { ...GRANTED, camera: 'blocked' } });
  await openCase(phone);
  await phone.press(/^Scan: Ear tags/);

  await phone.fill(TAG_FIELD, '142118200012345');
  await phone.press('Add');

  await phone.expectText('1 of 3');
});

test('with location denied, Arrive asks for a reason and offers Settings', async ({ openPhone, api }) => {
  await api.buildCase({ status: 'assigned' });
  const phone = await openPhone('collector', { permissions: { ...GRANTED, location: 'blocked' } });
  await openCase(phone);

  await phone.press('Arrive');

  await phone.expectText('Your position is not available');
  await expect(phone.getButton('Open Settings')).toBeVisible();
});

test('a phone that cannot dial shows the number to copy', async ({ openPhone, api }) => {
  await api.buildCase({ status: 'assigned' });
  const phone = await openPhone('collector', { canDial: false });
  await openCase(phone);

  await phone.press('Call Wang Jianguo');

  await phone.expectText('138 7193 2057');
  await expect(phone.getButton('Copy number')).toBeVisible();
});

import { expect, test } from '../support/fixtures';
import { fillInspection, openCase, readCase } from '../support/steps';

test('a double tap on Accept does not press Arrive', async ({ openPhone, api }) => {
  const { id } = await api.buildCase({ status: 'assigned' });
  const phone = await openPhone('collector');
  await openCase(phone);

  await phone.doubleTap('Accept');

  await expect(phone.getButton('Accept')).toBeHidden();
  await phone.waitUntilSynced();
  expect((await readCase(api, id)).status).toBe('assigned');
});

test('a double tap on Deliver opens the form and does not confirm it', async ({ openPhone, api }) => {
  const { id } = await api.buildCase({ status: 'collected' });
  const phone = await openPhone('collector');
  await openCase(phone);

  await phone.doubleTap('Deliver');

  await expect(phone.getButton('Deliver 1 case')).toBeVisible();
  await phone.waitUntilSynced();
  expect((await readCase(api, id)).status).toBe('collected');
});

test('a double tap on the confirmation of a delivery opens nothing on the case beneath', async ({ openPhone, api }) => {
  await api.buildCase({ status: 'collected' });
  const phone = await openPhone('collector');
  await openCase(phone);
  await phone.press('Deliver');

  await phone.doubleTap('Deliver 1 case');

  await phone.waitUntilSynced();
  await phone.expectStatus('Delivered');
});

test('a double tap on Save inspection does not skip the tags', async ({ openPhone, api }) => {
  await api.buildCase({ status: 'on_site' });
  const phone = await openPhone('collector');
  await openCase(phone);
  await fillInspection(phone);

  await phone.doubleTap('Save inspection');

  await phone.waitUntilSynced();
  await phone.expectText('0 of 3');
});

test('a double tap on Back leaves one screen', async ({ openPhone, api }) => {
  await api.buildCase({ status: 'collected' });
  const phone = await openPhone('collector');
  await openCase(phone);
  await phone.press('Deliver');

  await phone.doubleTap('Back');

  await phone.expectStatus('Collected');
});

test('a double tap on a stepper counts twice', async ({ openPhone }) => {
  const phone = await openPhone('dispatcher');
  await phone.press('New case');
  await phone.fill('Head count', '3');

  await phone.doubleTap('Increase Head count');

  await expect(phone.getField('Head count')).toHaveValue('5');
});

import { expect, test } from '../support/fixtures';
import { listCases, pickVillage } from '../support/steps';
import { VILLAGE } from '../support/testData';

test('carcasses in a river are logged from the hotline, without a keeper', async ({ openPhone, api }) => {
  const phone = await openPhone('dispatcher');
  await phone.press('New case');
  await phone.choose('Ownerless');
  await phone.fill('Finder’s phone or hotline', '12345');
  await pickVillage(phone, 'yangxigang', VILLAGE);
  await phone.press('Use my location');
  await phone.expectText(/° N/);
  await phone.fill('Estimated weight', '80');

  await phone.press('Save case');

  await phone.expectText('Unnamed finder');
  await expect.poll(() => listCases(api)).toMatchObject([{ origin: 'ownerless', reporterName: '' }]);
  expect(await api.dispatcher.request('GET', '/farms')).toEqual({ items: [] });
});

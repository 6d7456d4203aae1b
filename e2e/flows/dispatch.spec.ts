import { ACCEPTANCE, expect, test } from '../support/fixtures';
import { fillNewCase, listCases, openCase, pickVillage, readCase } from '../support/steps';
import { HUDA_VILLAGE_ID, VILLAGE } from '../support/testData';

test('a case created from a call appears as New with its source call', ACCEPTANCE, async ({ openPhone, api }) => {
  const phone = await openPhone('dispatcher');
  await phone.expectText('No cases yet');

  await phone.press('New case');
  await phone.fill('Caller phone', '+86 138-0000-0000');
  await phone.fill('Reporter name', 'Hu Guoqing');
  await pickVillage(phone, '洋西港', VILLAGE);
  await phone.press('Set pin');
  await phone
    .getMap()
    .locator('#map')
    .click({ position: { x: 100, y: 200 } });
  await phone.expectText(/° N/);
  await phone.press('Confirm pin');
  await phone.fill('Estimated weight', '４２０');
  await phone.press('Save case');
  await phone.expectText(/^421182-\d{8}-001$/);
  await phone.press('Back');

  await expect(phone.getButton(/Yangxigang village.*New/)).toBeVisible();
  const [actual] = await listCases(api);
  expect(actual).toMatchObject({ status: 'new', sourceCallPhone: '13800000000', estimatedWeightKg: 420 });
  expect(actual.lat).toBeGreaterThan(30.01);
  expect(actual.lng).toBeLessThan(115.69);
});

test('a bad value gets a message at its field, takes the focus and stores nothing', async ({ openPhone, api }) => {
  const phone = await openPhone('dispatcher');
  await fillNewCase(phone);

  await phone.fill('Head count', '2.5');
  await phone.fill('Estimated weight', '1,5');
  await phone.press('Save case');

  await phone.expectText('Must be a whole number');
  await phone.expectText('Leave out the comma');
  await expect(phone.getField('Head count')).toBeFocused();
  expect(await listCases(api)).toEqual([]);
});

test('two quick taps on Save create one case', async ({ openPhone, api }) => {
  const phone = await openPhone('dispatcher');
  await fillNewCase(phone);

  await phone.getButton('Save case').dblclick();
  await phone.expectText(/^421182-\d{8}-001$/);
  await phone.waitUntilSynced();

  expect(await listCases(api)).toHaveLength(1);
});

test('Call dials the typed number', async ({ openPhone }) => {
  const phone = await openPhone('dispatcher');
  await phone.press('New case');
  await phone.fill('Caller phone', '0713 6221234');

  await phone.press('Call');

  await expect.poll(async () => (await phone.getState()).activity).toEqual(['Opened tel:07136221234']);
});

test('a known phone number offers its farm at the confirmed position', async ({ openPhone, api }) => {
  await api.buildCase({ status: 'disposed' });
  const phone = await openPhone('dispatcher');
  await phone.press('New case');

  await phone.fill('Caller phone', '138 7193 2057');
  await phone.press('Use');

  await expect(phone.getField('Reporter name')).toHaveValue('Wang Jianguo');
  await phone.expectText(VILLAGE);
  await phone.expectText('30.0130° N, 115.6893° E');
});

test('a phone number with an open case warns of it', async ({ openPhone, api }) => {
  await api.buildCase({ status: 'assigned' });
  const phone = await openPhone('dispatcher');
  await phone.press('New case');

  await phone.fill('Caller phone', '13871932057');

  await phone.expectText('This number has an open case');
});

test('the village picker browses by township without signal', async ({ openPhone }) => {
  const phone = await openPhone('dispatcher');
  await phone.goOffline();
  await phone.restartApp();
  await phone.press('New case');

  await phone.press(/^Village:/);
  await phone.press(/^Dajin/);
  await phone.press(/^Huda village/);

  await phone.expectText('Huda village · Dajin');
});

test('the village picker offers the village of the last case', async ({ openPhone }) => {
  const phone = await openPhone('dispatcher');
  await fillNewCase(phone);
  await phone.press('Save case');
  await phone.expectStatus('New');
  await phone.press('Back');

  await phone.press('New case');
  await phone.press(/^Village:/);

  await phone.expectText('Recent');
  await expect(phone.getButton(VILLAGE)).toBeVisible();
});

test('Assign shows how many open cases each collector has', async ({ openPhone, api }) => {
  await api.buildCase({ status: 'on_site', regionId: HUDA_VILLAGE_ID });
  await api.buildCase({ status: 'new' });
  const phone = await openPhone('dispatcher');
  await openCase(phone);

  await phone.press('Assign');

  await expect(phone.getChoice(/^Chen Wei.*1 open case$/)).toBeVisible();
  await expect(phone.getChoice(/^Sun Hao.*Free$/)).toBeVisible();
});

test('a reassignment is stored with its reason', async ({ openPhone, api }) => {
  const { id } = await api.buildCase({ status: 'assigned' });
  const phone = await openPhone('dispatcher');
  await openCase(phone);

  await phone.press('Reassign');
  await phone.choose(/^Sun Hao/);
  await phone.choose('Another is nearer');
  await phone.press('Save changes');
  await phone.expectText('Reassigned');
  await phone.waitUntilSynced();

  const actual = await readCase(api, id);
  expect(actual).toMatchObject({ collectorId: 'collector2', vehicleId: 'vehicle-collector2' });
  expect(actual.events.at(-1)?.reason).toBe('Another is nearer');
});

test('a cancelled case stays visible with its reason', async ({ openPhone, api }) => {
  const { id } = await api.buildCase({ status: 'new' });
  const phone = await openPhone('dispatcher');
  await openCase(phone);

  await phone.press('Cancel case');
  await phone.choose('Reported twice');
  await phone.press('Cancel case');
  await expect(phone.getButton('Keep it')).toBeHidden();
  await phone.waitUntilSynced();

  await phone.expectText('Reported twice');
  expect(await readCase(api, id)).toMatchObject({ status: 'cancelled', cancelReason: 'Reported twice' });
});

test('a typed reason survives closing its dialog when the user keeps editing', async ({ openPhone, api }) => {
  await api.buildCase({ status: 'new' });
  const phone = await openPhone('dispatcher');
  await openCase(phone);
  await phone.press('Cancel case');
  await phone.fill('Reason', 'The farmer called again');

  await phone.press('Keep it');
  await phone.press('Keep editing');

  await expect(phone.getField('Reason')).toHaveValue('The farmer called again');
});

test('an edit shows its earlier value in the timeline', async ({ openPhone, api }) => {
  await api.buildCase({ status: 'new' });
  const phone = await openPhone('dispatcher');
  await openCase(phone);

  await phone.press('Edit case');
  await phone.fill('Estimated weight', '310');
  await phone.press('Save changes');

  await phone.expectText('Estimated weight: 285 kg → 310 kg');
});

test('a status chip filters the list and shows its count', async ({ openPhone, api }) => {
  await api.buildCase({ status: 'new' });
  await api.buildCase({ status: 'cancelled', regionId: HUDA_VILLAGE_ID });
  const phone = await openPhone('dispatcher');

  await phone.choose('Cancelled 1');

  await expect(phone.getButton(/village/)).toHaveText([/Huda village/]);
});

test('search finds a case that is not on the phone', async ({ openPhone, api }) => {
  await api.buildCase({ status: 'cancelled', reporterName: 'Zhu Meilan', ageMinutes: 500 });
  for (let count = 0; count < 30; count++) await api.buildCase({ status: 'new', regionId: HUDA_VILLAGE_ID });
  const phone = await openPhone('dispatcher');

  await phone.search('meilan');

  await expect(phone.getButton(/village/)).toHaveText([/Yangxigang village/]);
});

test('scrolling to the end of the list loads the next page', async ({ openPhone, api }) => {
  await api.buildCase({ status: 'cancelled', ageMinutes: 500 });
  for (let count = 0; count < 30; count++) await api.buildCase({ status: 'cancelled', regionId: HUDA_VILLAGE_ID });
  const phone = await openPhone('dispatcher');
  await phone
    .getButton(/Huda village/)
    .first()
    .hover();

  await expect(async () => {
    await phone.page.mouse.wheel(0, 1500);
    await expect(phone.getButton(/Yangxigang village/)).toBeInViewport({ timeout: 300 });
  }).toPass();
});

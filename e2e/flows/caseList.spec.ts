import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/phone';
import { fillNewCase, transitionAsDispatcher } from '../support/steps';
import { HUDA_VILLAGE_ID } from '../support/testData';

const COLLEAGUES_CASE = { status: 'assigned', collectorId: 'collector2', regionId: HUDA_VILLAGE_ID } as const;

const getRows = (phone: Phone) => phone.getButton(/village.*421182-|village.*Waiting to sync/);

async function scrollToRow(phone: Phone, name: RegExp) {
  await getRows(phone).first().hover();
  await expect(async () => {
    await phone.page.mouse.wheel(0, 1500);
    await expect(phone.getButton(name)).toBeInViewport({ ratio: 1, timeout: 300 });
  }).toPass();
}

test("a collector's list opens on their own cases, and counts those", async ({ openPhone, api }) => {
  await api.buildCase({ status: 'assigned' });
  await api.buildCase(COLLEAGUES_CASE);

  const phone = await openPhone('collector');

  await expect(phone.getChoice('Assigned 1')).toBeVisible();
  await expect(getRows(phone)).toHaveText([/Yangxigang village/]);
});

test("one tap shows the county's cases, and counts those", async ({ openPhone, api }) => {
  await api.buildCase({ status: 'assigned' });
  await api.buildCase(COLLEAGUES_CASE);
  const phone = await openPhone('collector');

  await phone.choose('County');

  await expect(phone.getChoice('Assigned 2')).toBeVisible();
  await expect(getRows(phone)).toHaveCount(2);
});

test("an unsent walk-in is among a collector's own cases", async ({ openPhone }) => {
  const phone = await openPhone('collector');
  await phone.goOffline();
  await fillNewCase(phone);

  await phone.press('Save case');
  await phone.expectText('Number pending');
  await phone.press('Back');

  await expect(phone.getChoice('New 1')).toBeVisible();
  await expect(getRows(phone)).toHaveText([/Yangxigang village/]);
});

test("a reassigned case leaves its collector's own cases", async ({ openPhone, api }) => {
  const record = await api.buildCase({ status: 'assigned' });
  const phone = await openPhone('collector');
  await expect(phone.getChoice('Assigned 1')).toBeVisible();

  const reassignment = { collectorId: 'collector2', vehicleId: 'vehicle-collector2', reason: 'Nearer' };
  await transitionAsDispatcher(api, record, { toStatus: 'assigned', ...reassignment });

  await phone.expectText('Cases assigned to you appear here');
  await expect(phone.getChoice('Assigned 0')).toBeVisible();
});

test("a search without an own match leads to the county's, also without signal", async ({ openPhone, api }) => {
  await api.buildCase(COLLEAGUES_CASE);
  const phone = await openPhone('collector');
  await phone.page.waitForFunction(() => Object.keys(window.phone!.store.getState().cases).length === 1);
  await phone.goOffline();

  await phone.search('Huda village');
  await phone.press('Look in the county’s cases');

  await expect(getRows(phone)).toHaveText([/Huda village/]);
});

test('a search by another spelling of a number shows the keeper, and its chip agrees', async ({ openPhone, api }) => {
  await api.buildCase({ status: 'cancelled', reporterName: 'Zhu Meilan', reporterPhone: '13900002222' });
  await api.buildCase({ status: 'new' });
  const phone = await openPhone('dispatcher');

  await phone.search('+86 139 0000 2222');

  await expect(phone.getChoice('All 1')).toBeVisible();
  await expect(getRows(phone)).toHaveText([/Zhu Meilan139 0000 2222/]);
});

test('a search shows its newest match, however far the list was scrolled', async ({ openPhone, api }) => {
  await api.buildCase({ status: 'new', regionId: HUDA_VILLAGE_ID, ageMinutes: 500 });
  for (let count = 0; count < 20; count++) await api.buildCase({ status: 'new' });
  const { caseNo } = await api.buildCase({ status: 'new', ageMinutes: 1 });
  const phone = await openPhone('dispatcher');
  await scrollToRow(phone, /Huda village/);

  await phone.search('wang');

  await expect(phone.getButton(new RegExp(`Wang Jianguo.*${caseNo}`))).toBeInViewport({ ratio: 1 });
});

test('the add button stands below the rows', async ({ openPhone, api }) => {
  await api.buildCase({ status: 'assigned', regionId: HUDA_VILLAGE_ID, ageMinutes: 500 });
  for (let count = 0; count < 10; count++) await api.buildCase({ status: 'assigned' });
  const phone = await openPhone('collector');

  await scrollToRow(phone, /Huda village.*421182-/);

  const row = (await phone.getButton(/Huda village.*421182-/).boundingBox())!;
  const addButton = (await phone.getButton('New case').boundingBox())!;
  expect(row.y + row.height).toBeLessThan(addButton.y);
});

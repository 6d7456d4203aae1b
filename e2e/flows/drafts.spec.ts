import { expect, type OpenPhone, test } from '../support/fixtures';
import type { Phone } from '../support/phone';
import { confirmReceipt, fillNewCase, listCases, openCase, readCase, transitionAsDispatcher } from '../support/steps';

const HOUR_MS = 3_600_000;

const countDrafts = (phone: Phone) =>
  phone.page.evaluate(() => Object.keys(window.phone!.store.getState().drafts).length);

test("the next caller's case has its own call time after a repeat call was opened", async ({ openPhone, api }) => {
  const earlier = await api.buildCase({ status: 'new' });
  const phone = await openPhone('dispatcher');
  await phone.press('New case');
  await phone.fill('Caller phone', earlier.reporterPhone);
  await phone.press('Open');
  await phone.press('Back');
  const nextCallTime = Date.now();

  await fillNewCase(phone);
  await phone.press('Save case');
  await phone.waitUntilSynced();

  await expect.poll(() => listCases(api)).toHaveLength(2);
  const [actual] = await listCases(api);
  expect(Date.parse(actual!.sourceCallAt)).toBeGreaterThanOrEqual(nextCallTime);
});

test("a second caller's case leaves the first caller's draft", async ({ openPhone }) => {
  const phone = await openPhone('dispatcher');
  await phone.press('New case');
  await phone.fill('Reporter name', 'Li Xiuying');
  await phone.press('Back');
  await fillNewCase(phone);
  await phone.press('Save case');
  await phone.press('Back');

  await phone.press('New case');

  await expect(phone.getButton(/^Unsaved case.*Li Xiuying/)).toBeVisible();
});

test.describe('an edit that was left with Back', () => {
  async function reopenEdit(openPhone: OpenPhone) {
    const phone = await openPhone('dispatcher');
    await openCase(phone);
    await phone.press('Edit case');
    await phone.fill('Head count', '9');
    await phone.press('Back');
    await phone.press('Edit case');
    await phone.expectText('Head count: 3 → 9');
    return phone;
  }

  test('is not saved with the next edit once it is discarded', async ({ openPhone, api }) => {
    const { id } = await api.buildCase({ status: 'new' });
    const phone = await reopenEdit(openPhone);

    await phone.press('Discard draft');
    await phone.fill('Reporter name', 'Wang Meilan');
    await phone.press('Save changes');

    await expect.poll(() => readCase(api, id)).toMatchObject({ reporterName: 'Wang Meilan', reportedHead: 3 });
  });

  test('is saved once it is continued', async ({ openPhone, api }) => {
    const { id } = await api.buildCase({ status: 'new' });
    const phone = await reopenEdit(openPhone);

    await phone.press('Continue');
    await phone.press('Save changes');

    await expect.poll(() => readCase(api, id)).toMatchObject({ reportedHead: 9 });
  });
});

test('Call in Edit case leaves the time of the source call', async ({ openPhone, api }) => {
  const { id, sourceCallAt } = await api.buildCase({ status: 'new', ageMinutes: 60 });
  const phone = await openPhone('dispatcher');
  await openCase(phone);
  await phone.press('Edit case');

  await phone.press('Call');
  await phone.fill('Head count', '4');
  await phone.press('Save changes');

  await expect.poll(() => readCase(api, id)).toMatchObject({ reportedHead: 4, sourceCallAt });
});

test('a receipt that was opened early is delivered when it is weighed', async ({ openPhone, api }) => {
  const { id } = await api.buildCase({ status: 'collected', ageMinutes: 60 });
  const phone = await openPhone('plant');
  await phone.press(/Yangxigang/);
  await phone.choose('Incineration');
  await phone.press('Back');
  const weighingTime = Date.now();

  await phone.press(/Yangxigang/);
  await confirmReceipt(phone, '285');

  const delivery = (await readCase(api, id)).events.find(({ toStatus }) => toStatus === 'delivered');
  expect(Date.parse(delivery!.at)).toBeGreaterThanOrEqual(weighingTime);
});

test('the receipt draft of an unsynced follow-up is there once it syncs', async ({ openPhone, api }) => {
  const original = await api.buildCase({ status: 'on_site', evidence: ['inspection', 'earTags', 'disinfection'] });
  await transitionAsDispatcher(api, original, { toStatus: 'cancelled', reason: 'Reported twice' });
  const followUpId = '5d0c3c57-7c0a-4f0b-8d5e-0f6f0c1b2a33';
  const phone = await openPhone('plant');
  await phone.press('Scan case code');
  await phone.scanCode(followUpId);
  await phone.fill('Received head', '3');
  await phone.fill('Received weight', '281');
  await phone.press('Keep as draft');

  const { regionId, lat, lng, reporterName, reporterPhone, sourceCallPhone, sourceCallAt } = original;
  const at = new Date(Date.now() - HOUR_MS).toISOString();
  const call = { regionId, lat, lng, reporterName, reporterPhone, sourceCallPhone, sourceCallAt, createdAt: at };
  const animals = { species: 'pig', reportedHead: 3, estimatedWeightKg: 285 };
  await api.collector.request('POST', '/cases', { id: followUpId, originalCaseId: original.id, ...call, ...animals });
  const assignment = { collectorId: 'collector', vehicleId: 'vehicle-collector' };
  for (const [index, move] of [
    { toStatus: 'assigned', ...assignment },
    { toStatus: 'on_site', lat, lng },
    { toStatus: 'collected' },
  ].entries()) {
    await api.collector.request('POST', `/cases/${followUpId}/transition`, { version: index + 1, at, ...move });
  }
  await phone.press(/Draft ready to confirm/);

  await expect(phone.getField('Received weight')).toHaveValue('281');
});

test('an empty receipt is not kept as a draft', async ({ openPhone }) => {
  const phone = await openPhone('plant');
  await phone.press('Scan case code');
  await phone.scanCode('5d0c3c57-7c0a-4f0b-8d5e-0f6f0c1b2a33');

  await phone.press('Keep as draft');

  await expect(phone.getField('Received head')).toBeFocused();
  expect(await countDrafts(phone)).toBe(0);
});

test('discarding a disinfection draft voids its photo', async ({ openPhone, api }) => {
  const { id } = await api.buildCase({ status: 'on_site' });
  const phone = await openPhone('collector');
  await openCase(phone);
  await phone.press(/^Add: Site disinfection/);
  await phone.press('Add Disinfection photo');
  await phone.press('Capture');
  await expect(phone.getButton('Retake')).toBeVisible();

  await phone.press('Discard draft');
  await phone.press('Discard');

  await expect.poll(() => readCase(api, id)).toMatchObject({ photos: [{ voidReason: expect.any(String) }] });
});

test('an assignment comes back after a crash', async ({ openPhone, api }) => {
  await api.buildCase({ status: 'new' });
  const phone = await openPhone('dispatcher');
  await openCase(phone);
  await phone.press('Assign');
  await phone.choose(/Sun Hao.*2H731/);
  await phone.expectText('Draft saved');

  await phone.restartApp();
  await openCase(phone);
  await phone.press('Assign');

  await expect(phone.getChoice(/Sun Hao.*2H731/)).toBeChecked();
});

test('a typed reason comes back after a crash', async ({ openPhone, api }) => {
  await api.buildCase({ status: 'new' });
  const phone = await openPhone('dispatcher');
  await openCase(phone);
  await phone.press('Cancel case');
  await phone.fill('Reason', 'Buried by the keeper');
  await expect.poll(() => countDrafts(phone)).toBe(1);

  await phone.restartApp();
  await openCase(phone);
  await phone.press('Cancel case');

  await expect(phone.getField('Reason')).toHaveValue('Buried by the keeper');
});

test('a draft can still be read after its case is cancelled', async ({ openPhone, api }) => {
  const record = await api.buildCase({ status: 'on_site' });
  const phone = await openPhone('collector');
  await openCase(phone);
  await phone.press(/^Inspect:/);
  await phone.fill('Total weight', '263');

  await transitionAsDispatcher(api, record, { toStatus: 'cancelled', reason: 'Reported twice' });
  await phone.expectText('can no longer be changed');
  await phone.press('Back');

  await phone.expectText('Total weight: 263');
});

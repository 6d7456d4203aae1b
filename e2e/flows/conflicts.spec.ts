import type { Case } from '@/types/api';

import type { CaseBuilder } from '../../dev/seed/caseBuilder';
import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/phone';
import { collectLoad, confirmReceipt, deliverLoad, openCase, readCase, transitionAsDispatcher } from '../support/steps';

const TO_SECOND_COLLECTOR = { collectorId: 'collector2', vehicleId: 'vehicle-collector2', reason: 'Nearer' };

function editAsDispatcher(api: CaseBuilder, { id, version }: Case, changes: object) {
  return api.dispatcher.request<Case>('PATCH', `/cases/${id}`, { version, ...changes });
}

async function reviewConflict(phone: Phone) {
  await phone.press(/was not sent/);
  await phone.press('Review');
}

test('work done offline goes through after an edit of the report, and the collector is told', async ({
  openPhone,
  api,
}) => {
  const record = await api.buildCase({ status: 'assigned' });
  const phone = await openPhone('collector');
  await openCase(phone);
  await phone.goOffline();
  await collectLoad(phone);
  await deliverLoad(phone);
  await editAsDispatcher(api, record, { reporterName: 'Wang Meilan' });

  await phone.goOnline();

  await phone.expectText('Case details changed');
  await expect.poll(() => readCase(api, record.id)).toMatchObject({ status: 'delivered' });
});

test('animals loaded on a case that was reassigned reach the plant under its code', async ({ openPhone, api }) => {
  const original = await api.buildCase({ status: 'assigned' });
  const collector = await openPhone('collector');
  await openCase(collector);
  await collector.goOffline();
  await collectLoad(collector);
  await transitionAsDispatcher(api, original, { toStatus: 'assigned', ...TO_SECOND_COLLECTOR });
  await collector.goOnline();
  await reviewConflict(collector);

  await collector.press('Create follow-up case');
  await collector.expectStatus('Collected');
  await collector.waitUntilSynced();
  const operator = await openPhone('plant');
  await operator.press('Scan case code');
  await operator.scanCode(original.id);
  await operator.expectText('Inspected');
  await confirmReceipt(operator, '285');

  const { followUpCase } = await readCase(api, original.id);
  expect(await readCase(api, followUpCase!.id)).toMatchObject({ status: 'disposed' });
});

test('a collector whose case is cancelled before they tap Collect goes on in a follow-up', async ({
  openPhone,
  api,
}) => {
  const original = await api.buildCase({ status: 'on_site', evidence: ['inspection', 'earTags', 'disinfection'] });
  const phone = await openPhone('collector');
  await openCase(phone);
  await transitionAsDispatcher(api, original, { toStatus: 'cancelled', reason: 'Reported twice' });

  await phone.press('Create follow-up case');
  await phone.press('Confirm');

  await phone.expectText('4 of 4 done');
});

test('keeping the server copy names the collection that it drops, and asks first', async ({ openPhone, api }) => {
  const record = await api.buildCase({ status: 'assigned' });
  const phone = await openPhone('collector');
  await openCase(phone);
  await phone.goOffline();
  await collectLoad(phone);
  await transitionAsDispatcher(api, record, { toStatus: 'cancelled', reason: 'Reported twice' });
  await phone.goOnline();
  await reviewConflict(phone);

  await phone.press('Keep server copy');

  await phone.expectText(/^Collection/);
  await phone.expectText('The plant will not expect these animals');
});

test('the second of two open inspection forms conflicts', async ({ openPhone, api }) => {
  await api.buildCase({ status: 'on_site' });
  const [first, second] = [await openPhone('collector'), await openPhone('collector')];
  for (const [phone, weightKg] of [
    [first, '300'],
    [second, '280'],
  ] as const) {
    await openCase(phone);
    await phone.press(/^Inspect:/);
    await phone.fill('Total weight', weightKg);
    await phone.choose('Disease');
  }
  await first.press('Save inspection');
  await second.page.waitForFunction(() => Object.values(window.phone!.store.getState().cases)[0]?.inspection);

  await second.press('Save inspection');
  await second.press('Done');
  await reviewConflict(second);

  await second.expectText('280 kg');
  await second.expectText('300 kg');
});

test('a collector who takes over on site accepts and arrives under the 500 m rule', async ({ openPhone, api }) => {
  const record = await api.buildCase({ status: 'on_site' });
  await transitionAsDispatcher(api, record, { toStatus: 'on_site', ...TO_SECOND_COLLECTOR });
  const phone = await openPhone('collector2', { position: { lat: record.lat + 0.2, lng: record.lng } });
  await openCase(phone);
  await expect(phone.getButton('Accept')).toBeVisible();

  await phone.press('Arrive');

  await phone.expectText(/22(\.\d)? km/);
});

test("a new collector's disinfection row opens a record of their own", async ({ openPhone, api }) => {
  const record = await api.buildCase({ status: 'on_site', evidence: ['disinfection'] });
  await transitionAsDispatcher(api, record, { toStatus: 'on_site', ...TO_SECOND_COLLECTOR });
  const phone = await openPhone('collector2');
  await openCase(phone);
  await phone.press('Arrive');

  await phone.press(/^Site disinfection/);

  await expect(phone.getButton('Save disinfection')).toBeVisible();
});

test.describe('a second dispatcher assigns a case', () => {
  async function assignSecond(phone: Phone, api: CaseBuilder) {
    const record = await api.buildCase({ status: 'new' });
    await openCase(phone);
    await phone.press('Assign');
    await phone.choose(/^.*Sun Hao.*2H731/);
    await transitionAsDispatcher(api, record, {
      toStatus: 'assigned',
      collectorId: 'collector',
      vehicleId: 'vehicle-collector',
    });
    await phone.press('Assign case');
    return record;
  }

  test('and is told that it was not accepted', async ({ openPhone, api }) => {
    const phone = await openPhone('dispatcher');

    await assignSecond(phone, api);

    await phone.expectText('Your change was not accepted');
  });

  test('and is asked for a reason before it becomes a reassignment', async ({ openPhone, api }) => {
    const phone = await openPhone('dispatcher');
    const { id } = await assignSecond(phone, api);
    await reviewConflict(phone);

    await phone.press('Apply my change');
    await phone.fill('Reason', 'He is next door');
    await phone.press('Reassign');

    await expect.poll(() => readCase(api, id)).toMatchObject({ collectorId: 'collector2' });
  });

  test('and the toast stays clear of the buttons of the Conflict screen', async ({ openPhone, api }) => {
    const phone = await openPhone('dispatcher');
    await assignSecond(phone, api);
    const toast = phone.getToast('not accepted');

    await reviewConflict(phone);

    const getOverlap = async () => {
      const [toastBox, buttonBox] = [
        await toast.boundingBox(),
        await phone.getButton('Keep server copy').boundingBox(),
      ];
      return toastBox!.y + toastBox!.height - buttonBox!.y;
    };
    await expect.poll(getOverlap).toBeLessThanOrEqual(0);
  });
});

test('a write that keeps meeting a server error says so', async ({ openPhone, api }) => {
  await api.buildCase({ status: 'assigned' });
  const phone = await openPhone('collector');
  await phone.page.route(/\/writes$/, (route) =>
    route.fulfill({ status: 500, headers: { 'Access-Control-Allow-Origin': '*' } }),
  );
  await openCase(phone);

  await phone.press('Accept');
  await phone.press(/was not sent/);

  await phone.expectText(/Server error\. Tried \d times/);
});

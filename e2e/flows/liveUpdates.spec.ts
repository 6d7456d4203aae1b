import { ACCEPTANCE, expect, type OpenPhone, test } from '../support/fixtures';
import { openCase, readCase } from '../support/steps';

test(
  "an assignment reaches the collector's phone with a toast within 10 seconds",
  ACCEPTANCE,
  async ({ openPhone, api }) => {
    await api.buildCase({ status: 'new' });
    const collector = await openPhone('collector');
    const dispatcher = await openPhone('dispatcher');
    await openCase(dispatcher);
    await dispatcher.press('Assign');
    await dispatcher.choose(/^Chen Wei/);

    await dispatcher.press('Assign case');

    await collector.expectText('New case assigned', 10_000);
    await expect(collector.getButton(/^New assignment Yangxigang village.*Assigned/)).toBeVisible();
    await expect(collector.page.getByRole('tab', { name: '1 Cases' })).toBeVisible();
  },
);

test('an assignment in the background raises a notification', async ({ openPhone, api }) => {
  const phone = await openPhone('collector', { isInForeground: false });

  await api.buildCase({ status: 'assigned' });

  const expected = ['Notification: New case assigned. Yangxigang village · Huaqiao · Pig × 3'];
  await expect.poll(async () => (await phone.getState()).activity).toEqual(expected);
});

test('the dispatcher sees when the collector has accepted', async ({ openPhone, api }) => {
  await api.buildCase({ status: 'assigned' });
  const dispatcher = await openPhone('dispatcher');
  await openCase(dispatcher);
  await dispatcher.expectText('Not accepted yet');
  await expect(dispatcher.getButton('Call Chen Wei')).toBeVisible();
  const collector = await openPhone('collector');
  await openCase(collector);

  await collector.press('Accept');

  await dispatcher.expectText(/^Accepted /);
});

test('a toast stays above both buttons of the conflict screen', async ({ openPhone, api }) => {
  const { id, version, inspection } = await api.buildCase({ status: 'on_site', evidence: ['inspection'] });
  const phone = await openPhone('dispatcher');
  await openCase(phone);
  await phone.press('Edit case');
  await phone.fill('Estimated weight', '450');
  await api.dispatcher.request('PATCH', `/cases/${id}`, { version, estimatedWeightKg: 420 });
  await phone.press('Save changes');
  await phone.press(/1 change was not sent/);
  await phone.press('Review');
  await phone.expectText('Your change was not saved');

  await api.collector.request('PATCH', `/inspections/${inspection!.id}`, {
    version: inspection!.version,
    isEpidemicSuspected: true,
  });

  const toast = phone.getToast('Suspected epidemic');
  // Hovering waits until the toast has stopped growing.
  await toast.hover();
  const toastBox = (await toast.boundingBox())!;
  const upperButtonBox = (await phone.getButton('Keep server copy').boundingBox())!;
  expect(toastBox.y + toastBox.height).toBeLessThan(upperButtonBox.y);
});

test.describe('two phones edit one case', () => {
  const CASE_ID = '7b0c8c0e-52b5-4d0f-9a53-3d1d3f6c1a11';

  test.beforeEach(({ api }) => api.buildCase({ status: 'new', id: CASE_ID }));

  async function saveConflictingEdits(openPhone: OpenPhone) {
    const [first, second] = [await openPhone('dispatcher'), await openPhone('dispatcher')];
    for (const phone of [first, second]) {
      await openCase(phone);
      await phone.press('Edit case');
    }
    await first.fill('Estimated weight', '420');
    await first.fill('Reporter name', 'Wang Meilan');
    await first.press('Save changes');
    await first.expectText('285 kg → 420 kg');
    await second.fill('Estimated weight', '450');
    await second.press('Save changes');
    await second.press(/1 change was not sent/);
    await second.press('Review');
    return second;
  }

  test('the second save is rejected and the server copy is shown', ACCEPTANCE, async ({ openPhone, api }) => {
    const phone = await saveConflictingEdits(openPhone);

    await phone.expectText('Your change was not saved');
    await phone.expectText('450 kg');
    await phone.expectText('420 kg');
    expect((await readCase(api, CASE_ID)).estimatedWeightKg).toBe(420);
  });

  test('applying the second change keeps the fields that only the first changed', async ({ openPhone, api }) => {
    const phone = await saveConflictingEdits(openPhone);

    await phone.press('Apply my change');

    await expect
      .poll(() => readCase(api, CASE_ID))
      .toMatchObject({ estimatedWeightKg: 450, reporterName: 'Wang Meilan' });
  });

  test('keeping the server copy empties the sync queue', async ({ openPhone }) => {
    const phone = await saveConflictingEdits(openPhone);

    await phone.press('Keep server copy');
    await phone.expectText('Case details');
    await phone.press('Drop');

    await phone.expectText('Everything is sent');
  });
});

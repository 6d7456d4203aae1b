import { ACCEPTANCE, expect, test } from '../support/fixtures';
import {
  collectLoad,
  confirmReceipt,
  deliverLoad,
  fillNewCase,
  listCases,
  openCase,
  readCase,
  takeInspectionPhotos,
  transitionAsDispatcher,
} from '../support/steps';
import { HUDA_VILLAGE_ID, TAG_NOS } from '../support/testData';

test(
  'photos taken in airplane mode show pending, then uploaded once the network returns',
  ACCEPTANCE,
  async ({ openPhone, api }) => {
    await api.buildCase({ status: 'on_site' });
    const dispatcher = await openPhone('dispatcher');
    await openCase(dispatcher);
    const collector = await openPhone('collector');
    await openCase(collector);
    await collector.goOffline();
    await collector.press(/^Inspect:/);
    await collector.fill('Total weight', '285');
    await collector.choose('Disease');
    await takeInspectionPhotos(collector);
    await collector.press('Save inspection');
    await collector.press('Done');
    await collector.press(/^Inspection Saved/);
    await expect(collector.page.getByText('Pending', { exact: true })).toHaveCount(2);

    await collector.goOnline();

    await expect(collector.page.getByText('Uploaded', { exact: true })).toHaveCount(2);
    await dispatcher.expectText('2 uploaded');
  },
);

test('a walk-in done offline through Deliver arrives whole after a restart', async ({ openPhone, api }) => {
  const phone = await openPhone('collector');
  await phone.goOffline();
  await fillNewCase(phone);
  await phone.press('Save case');
  await phone.expectText('Number pending');
  await phone.press('Take this case');
  await collectLoad(phone);
  await deliverLoad(phone);

  await phone.restartApp();
  await expect(phone.getButton(/Yangxigang village.*Waiting to sync.*Delivered/)).toBeVisible();
  await phone.goOnline();
  await phone.waitUntilSynced();

  const actual = await listCases(api);
  expect(actual).toMatchObject([
    {
      events: ['new', 'assigned', 'on_site', 'collected', 'delivered'].map((toStatus) => ({ toStatus })),
      inspection: { head: 3, weightKg: 285 },
      earTags: TAG_NOS.map((tagNo) => ({ tagNo })),
      photos: ['carcass', 'site', 'disinfection'].map((kind) => ({ kind })),
      disinfections: [{ place: 'site' }],
      anomalies: [],
    },
  ]);
});

test('animals loaded offline on a cancelled case reach the plant on a follow-up case', async ({ openPhone, api }) => {
  const original = await api.buildCase({ status: 'assigned' });
  const collector = await openPhone('collector');
  await openCase(collector);
  await collector.goOffline();
  await collectLoad(collector);
  await transitionAsDispatcher(api, original, { toStatus: 'cancelled', reason: 'Reported twice' });

  await collector.goOnline();
  await collector.press(/1 change was not sent/);
  await collector.press('Review');
  await collector.press('Create follow-up case');
  await deliverLoad(collector);
  await collector.waitUntilSynced();
  const operator = await openPhone('plant');
  await operator.press(/Yangxigang/);
  await confirmReceipt(operator, '285');

  const cancelled = await readCase(api, original.id);
  expect(cancelled.lateInspections).toHaveLength(1);
  expect(cancelled.photos).toMatchObject([{ isLate: true }, { isLate: true }, { isLate: true }]);
  expect(await readCase(api, cancelled.followUpCase!.id)).toMatchObject({
    status: 'disposed',
    earTags: TAG_NOS.map((tagNo) => ({ tagNo })),
    photos: cancelled.photos.map(({ remoteKey }) => ({ remoteKey })),
  });
});

test('a load scanned before its collector has synced waits as a draft', async ({ openPhone, api }) => {
  const { id } = await api.buildCase({ status: 'assigned' });
  const collector = await openPhone('collector');
  await openCase(collector);
  await collector.goOffline();
  await collectLoad(collector);
  const operator = await openPhone('plant');
  await operator.press('Scan case code');
  await operator.scanCode(id);
  await operator.fill('Received head', '3');
  await operator.fill('Received weight', '280');
  await operator.choose('Rendering');
  await operator.press('Keep as draft');
  await operator.expectText('Receipt kept as a draft');

  await collector.goOnline();
  await operator.press(/Draft ready to confirm/);
  await operator.press('Confirm disposal');
  await operator.press('Confirm');

  await expect.poll(() => readCase(api, id)).toMatchObject({ status: 'disposed', receipt: { receivedWeightKg: 280 } });
});

test('a duplicate tag found at sync is replaced from the queue, and Collect follows', async ({ openPhone, api }) => {
  const { id } = await api.buildCase({ status: 'assigned' });
  const phone = await openPhone('collector');
  await openCase(phone);
  await phone.goOffline();
  await collectLoad(phone);
  await api.buildCase({
    status: 'on_site',
    regionId: HUDA_VILLAGE_ID,
    evidence: ['earTags'],
    tagNos: TAG_NOS.slice(0, 1),
  });
  await phone.goOnline();

  await phone.press(/1 change was not sent/);
  await phone.expectText('Waits for an earlier change of this case.');
  await phone.press('Fix');
  await phone.scanCode('142118200012399');

  await expect.poll(() => readCase(api, id), { timeout: 15_000 }).toMatchObject({ status: 'collected' });
});

test('a half-filled form comes back after a crash', async ({ openPhone }) => {
  const phone = await openPhone('dispatcher');
  await fillNewCase(phone);

  await phone.restartApp();
  await phone.press('New case');
  await phone.press(/^Unsaved case.*Hu Guoqing/);

  await expect(phone.getField('Reporter name')).toHaveValue('Hu Guoqing');
  await expect(phone.getField('Estimated weight')).toHaveValue('300');
});

test('a form stays, with an error, when the storage refuses its write', async ({ openPhone }) => {
  const phone = await openPhone('dispatcher');
  await fillNewCase(phone);
  await phone.page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('The storage is full', 'QuotaExceededError');
    };
  });

  await phone.press('Save case');

  await phone.expectText('This phone could not save');
  await expect(phone.getField('Reporter name')).toHaveValue('Hu Guoqing');
});

test('signing out warns of unsent work, which is sent after the next sign-in', async ({ openPhone, api }) => {
  const phone = await openPhone('dispatcher');
  await phone.goOffline();
  await fillNewCase(phone);
  await phone.press('Save case');
  await phone.expectStatus('New');
  await phone.press('Back');
  await phone.openTab('Profile');

  await phone.press('Sign out');
  await phone.expectText('1 change has not been sent');
  await phone.press('Sign out');
  await phone.expectText('Forgot your password?');
  await phone.goOnline();
  await phone.signIn('dispatcher');

  await expect.poll(() => listCases(api)).toHaveLength(1);
});

test('a phone in airplane mode sends no request and opens no socket', async ({ openPhone }) => {
  const phone = await openPhone('collector');
  await phone.goOffline();
  const actual: string[] = [];
  phone.page.on('request', (request) => request.resourceType() === 'xhr' && actual.push(request.url()));
  phone.page.on('websocket', (socket) => actual.push(socket.url()));

  await phone.restartApp();

  await phone.expectText('Offline.');
  // The preview's own hot reload is no traffic of the phone.
  expect(actual.filter((url) => new URL(url).host !== new URL(phone.page.url()).host)).toEqual([]);
});

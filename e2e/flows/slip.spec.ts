import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/phone';
import { addTagsBySql, countPdfPages, openSlip, openSlipPage, signSlip } from '../support/slip';
import { readCase } from '../support/steps';

async function signAndSave(phone: Phone) {
  await signSlip(phone);
  await phone.press('Save signature');
  await phone.expectText(/^Signed \d/);
}

test('a slip that was signed and uploaded still prints its signature offline', async ({ openPhone, api }) => {
  await api.buildCase({ status: 'collected' });
  const phone = await openPhone('collector');
  await openSlip(phone);
  await signSlip(phone);
  await phone.press('Save signature');
  await expect(phone.getButton('Sign again')).toBeVisible();
  await phone.waitUntilSynced();
  await phone.goOffline();

  const slip = await openSlipPage(phone, 'Print');

  await expect(slip.locator('.signature img')).not.toHaveJSProperty('naturalWidth', 0);
});

test('the slip of a disposed case names the plant and the method, and captions its photos', async ({
  openPhone,
  api,
}) => {
  const { caseNo } = await api.buildCase({ status: 'disposed' });
  const phone = await openPhone('dispatcher');
  await openSlip(phone);

  const slip = await openSlipPage(phone, 'Share PDF');

  await expect(slip.locator('body')).toContainText(/Wuxue Disposal Plant.*Rendering/s);
  await expect(slip.locator('figure figcaption').first()).toHaveText(new RegExp(`\\d\\d:\\d\\d.*° N.*${caseNo}`));
});

test('the slip of a disposed case shows its verification', async ({ openPhone, api }) => {
  await api.buildCase({ status: 'disposed', receivedWeightKg: 200 });
  const phone = await openPhone('dispatcher');
  await openSlip(phone);

  const slip = await openSlipPage(phone, 'Share PDF');

  await expect(slip.locator('header')).toContainText('Needs review');
});

test('an offline edit after signing asks for a new signature, which holds after the sync', async ({
  openPhone,
  api,
}) => {
  const { id } = await api.buildCase({ status: 'collected' });
  const phone = await openPhone('collector');
  await openSlip(phone);
  await phone.goOffline();
  await signAndSave(phone);
  await phone.press('Back');
  await phone.press(/^Pig × 3 · 285 kg/);
  await phone.fill('Head count', '5');
  await phone.press('Save inspection');

  await phone.press(/^Handover slip.*Figures changed since signing/);
  await phone.expectText('Pig × 3 · 285 kg');
  await signAndSave(phone);
  await phone.goOnline();
  await phone.waitUntilSynced();

  const signatures = (await readCase(api, id)).photos.filter(({ kind }) => kind === 'signature');
  expect(signatures).toMatchObject([{ signedFigures: { head: 3, tagCount: 3 } }, { signedFigures: { head: 5 } }]);
  await phone.expectText(/^Signed \d/);
});

test('a keeper who is changed on another phone during the signing is not signed for', async ({ openPhone, api }) => {
  const { id, version } = await api.buildCase({ status: 'collected' });
  const phone = await openPhone('collector');
  await openSlip(phone);
  await signSlip(phone);
  await api.dispatcher.request('PATCH', `/cases/${id}`, { version, reporterName: 'Hu Guoqing' });
  await phone.page.getByText(/^Hu Guoqing ·/).waitFor({ state: 'attached' });

  await phone.press('Save signature');

  await phone.expectText('Figures changed since signing');
  await phone.expectText(/^Wang Jianguo ·/);
});

test('a double tap on Save signature stores one signature', async ({ openPhone, api }) => {
  const { id } = await api.buildCase({ status: 'collected' });
  const phone = await openPhone('collector');
  await openSlip(phone);
  await signSlip(phone);

  await phone.getButton('Save signature').dblclick();

  await phone.expectText(/^Signed \d/);
  await phone.waitUntilSynced();
  expect((await readCase(api, id)).photos.filter(({ kind }) => kind === 'signature')).toHaveLength(1);
});

test('a dot is refused as a signature', async ({ openPhone, api }) => {
  await api.buildCase({ status: 'collected' });
  const phone = await openPhone('collector');
  await openSlip(phone);
  await phone.press('Sign');
  await phone.page.getByTestId('signature-pad').click();

  await phone.press('Save signature');

  await phone.expectText('That is too little for a signature');
});

test('a changed signature for 30 tags stays on the first page, and the tags follow', async ({ openPhone, api }) => {
  const { id } = await api.buildCase({ status: 'collected', reportedHead: 30, estimatedWeightKg: 700 });
  const phone = await openPhone('collector');
  await openSlip(phone);
  await signAndSave(phone);
  await phone.waitUntilSynced();
  const { version } = await readCase(api, id);
  await api.dispatcher.request('PATCH', `/cases/${id}`, { version, reporterName: 'Hu Guoqing' });
  await phone.expectText('Figures changed since signing');

  const slip = await openSlipPage(phone, 'Share PDF');

  expect(await countPdfPages(slip)).toBe(2);
});

test('the slip of a disposed case with 70 tags is one page', async ({ openPhone, api, server }) => {
  const { id } = await api.buildCase({ status: 'disposed', reportedHead: 1 });
  await addTagsBySql(server.databaseUrl, id, 70);
  const phone = await openPhone('dispatcher');
  await openSlip(phone);

  const slip = await openSlipPage(phone, 'Share PDF');

  expect(await countPdfPages(slip)).toBe(1);
});

test('2,000 tags follow the slip on at most eight further pages', async ({ openPhone, api, server }) => {
  const { id } = await api.buildCase({ status: 'disposed', reportedHead: 1 });
  await addTagsBySql(server.databaseUrl, id, 2000);
  const phone = await openPhone('dispatcher');
  await openSlip(phone);

  const slip = await openSlipPage(phone, 'Share PDF');

  await expect(slip.locator('.tags td')).toHaveCount(2000);
  expect(await countPdfPages(slip)).toBeLessThanOrEqual(9);
});

test("markup in a reporter's name stays text on the slip", async ({ openPhone, api }) => {
  await api.buildCase({ status: 'collected', reporterName: '</script><b>=1+1' });
  const phone = await openPhone('dispatcher');
  await openSlip(phone);

  const slip = await openSlipPage(phone, 'Print');

  await expect(slip.getByRole('cell', { name: '</script><b>=1+1' })).toBeVisible();
});

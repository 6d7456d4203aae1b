import { renderCarcassPicture } from '../../dev/seed/carcassPicture';
import { uploadPhoto } from '../../dev/seed/evidence';
import { expect, test } from '../support/fixtures';
import { confirmReceipt, fillNewCase, openCase, readCase } from '../support/steps';
import { TAG_NOS } from '../support/testData';

test('an implausible weight is queried before it is saved', async ({ openPhone, api }) => {
  const { id } = await api.buildCase({ status: 'on_site' });
  const phone = await openPhone('collector');
  await openCase(phone);
  await phone.press(/^Inspect:/);
  await phone.fill('Total weight', '2850');
  await phone.choose('Disease');

  await phone.press('Save inspection');
  await phone.expectText('Pig × 3 at 2,850 kg is 950 kg each');
  await phone.press('It is right');

  await expect.poll(() => readCase(api, id)).toMatchObject({ anomalies: [{ type: 'implausible_weight' }] });
});

test('a swapped tag at the plant is named in the trace', async ({ openPhone, api }) => {
  const { caseNo } = await api.buildCase({ status: 'delivered', tagNos: TAG_NOS });
  const phone = await openPhone('plant');
  await phone.press(/Yangxigang/);
  await phone.press('Scan');
  for (const tagNo of [TAG_NOS[0], TAG_NOS[1], '142118200099999']) await phone.scanCode(tagNo);
  await phone.press('Done');
  await confirmReceipt(phone, '285');

  await phone.openTab('Trace');
  await phone.search(caseNo);

  await phone.expectText('Missing at the plant: 1 421182 00012347');
  await phone.expectText('Not collected: 1 421182 00099999');
});

test('a weight lowered after Collect is shown with its earlier value', async ({ openPhone, api }) => {
  const { inspection } = await api.buildCase({ status: 'collected' });
  await api.collector.request('PATCH', `/inspections/${inspection!.id}`, {
    version: inspection!.version,
    weightKg: 200,
  });

  const phone = await openPhone('county');

  await expect(phone.getButton(/^Edited after collection Total weight: 285 kg → 200 kg/)).toBeVisible();
});

test('a carcass photo that is sent again as another file names the case that had it', async ({ openPhone, api }) => {
  const [first, second] = [await api.buildCase({ status: 'on_site' }), await api.buildCase({ status: 'on_site' })];
  const [file, takenAt] = [await renderCarcassPicture(), new Date().toISOString()];
  await uploadPhoto(api.collector, first, 'carcass', takenAt, file);
  await uploadPhoto(api.collector, second, 'carcass', takenAt, Buffer.concat([file, Buffer.from('padding')]));
  await expect.poll(() => readCase(api, second.id)).toMatchObject({ anomalies: [{ type: 'photo_reuse' }] });

  const phone = await openPhone('county');

  await expect(phone.getButton(new RegExp(`looks like a copy of one on case ${first.caseNo}`))).toBeVisible();
});

test("a suspected epidemic alerts the county's supervisor live and heads the report", async ({ openPhone }) => {
  const supervisor = await openPhone('county');
  await supervisor.openTab('Profile');
  const collector = await openPhone('collector');
  await fillNewCase(collector);

  await collector.page.getByRole('switch', { name: 'Suspected epidemic' }).click();
  await collector.press('Save case');

  await supervisor.expectText('Yangxigang village · Huaqiao · Pig × 3', 10_000);
  await supervisor.openTab('Reports');
  await supervisor.press('1 case with a suspected epidemic');
  await expect(supervisor.getButton(/^Yangxigang village.*Suspected epidemic/)).toBeVisible();
});

test('disposed quantities are split into verified and needing review', async ({ openPhone, api }) => {
  await api.buildCase({ status: 'disposed' });
  await api.buildCase({
    status: 'disposed',
    reportedHead: 4,
    estimatedWeightKg: 500,
    receivedWeightKg: 420,
  });

  const phone = await openPhone('county');

  await expect(phone.getButton('Wuxue Disposal Plant · Verified: 3 head, 285 kg')).toBeVisible();
  await expect(phone.getButton('Wuxue Disposal Plant · Needs review: 4 head, 420 kg')).toBeVisible();
});

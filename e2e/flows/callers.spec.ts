import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/phone';
import { collectLoad, fillNewCase, listCases, openCase, readCase } from '../support/steps';

async function saveCaseFrom(phone: Phone, callerPhone: string) {
  await fillNewCase(phone);
  await phone.fill('Caller phone', callerPhone);
  await phone.press('Save case');
}

test('an extension is shown and dialled apart from its number', async ({ openPhone }) => {
  const phone = await openPhone('dispatcher');
  await saveCaseFrom(phone, '0713 6221234 转 801');
  await phone.expectText('0713 6221234-801');

  await phone.press(/^Call/);

  await expect.poll(async () => (await phone.getState()).activity).toEqual(['Opened tel:07136221234,801']);
});

test('a landline without an area code is asked for it, also in a reopened draft', async ({ openPhone }) => {
  const phone = await openPhone('dispatcher');
  await saveCaseFrom(phone, '6225566');
  await phone.expectText('Add the area code');
  await phone.press('Back');
  await phone.press('New case');

  await phone.press(/Hu Guoqing/);
  await expect(phone.getField('Caller phone')).toHaveValue('6225566');
  await phone.press('Save case');

  await phone.expectText('Add the area code');
});

test("an earlier release's draft is saved without an area code", async ({ openPhone, api }) => {
  const phone = await openPhone('dispatcher');
  await saveCaseFrom(phone, '6225566');
  await phone.expectText('Add the area code');
  await phone.page.evaluate(() => {
    const key = Object.keys(localStorage).find((candidate) => candidate.includes('/drafts/newCase'))!;
    localStorage.setItem(key, JSON.stringify({ ...JSON.parse(localStorage[key]), savedAt: undefined }));
  });
  await phone.restartApp();
  await phone.press('New case');

  await phone.press(/Hu Guoqing/);
  await expect(phone.getField('Caller phone')).toHaveValue('6225566');
  await phone.press('Save case');

  await expect.poll(() => listCases(api)).toMatchObject([{ reporterPhone: '6225566' }]);
});

test('a stored case without an area code can be edited', async ({ openPhone, api }) => {
  const { id } = await api.buildCase({ status: 'new', reporterPhone: '6225566' });
  const phone = await openPhone('dispatcher');
  await openCase(phone);

  await phone.press('Edit case');
  await phone.fill('Head count', '4');
  await phone.press('Save changes');

  await expect.poll(() => readCase(api, id)).toMatchObject({ reportedHead: 4, reporterPhone: '6225566' });
});

test('a stored case without an area code can be collected', async ({ openPhone, api }) => {
  const { id } = await api.buildCase({ status: 'assigned', reporterPhone: '6225566' });
  const phone = await openPhone('collector');
  await openCase(phone);

  await collectLoad(phone);

  await expect.poll(() => readCase(api, id)).toMatchObject({ status: 'collected' });
});

test("a call from the hotline is saved without a question about the hotline's other cases", async ({
  openPhone,
  api,
}) => {
  await api.buildCase({ status: 'new', reporterPhone: '12345' });
  const phone = await openPhone('dispatcher');

  await saveCaseFrom(phone, '12345');

  await expect.poll(() => listCases(api)).toMatchObject([{ reporterPhone: '12345' }, { reporterPhone: '12345' }]);
});

test('the same name in the same village warns of its open case', async ({ openPhone, api }) => {
  await api.buildCase({ status: 'new', reporterName: 'hu guo qing' });
  const phone = await openPhone('dispatcher');

  await fillNewCase(phone);

  await phone.expectText('This keeper has an open case');
});

test('Save asks about a likely duplicate, and leads to it', async ({ openPhone, api }) => {
  const phone = await openPhone('dispatcher');
  await fillNewCase(phone);
  const { caseNo } = await api.buildCase({ status: 'new', reporterName: 'Hu Guoqing' });
  await phone.expectText('has an open case');

  await phone.press('Save case');
  await phone.press(/Hu Guoqing 138 7193 2057/);

  await phone.expectText(caseNo);
  expect(await listCases(api)).toHaveLength(1);
});

test('a likely duplicate is saved once the user has confirmed it', async ({ openPhone, api }) => {
  await api.buildCase({ status: 'new' });
  const phone = await openPhone('dispatcher');
  await saveCaseFrom(phone, '138 7193 2057');

  await phone.press('Save anyway');

  await expect.poll(() => listCases(api)).toHaveLength(2);
});

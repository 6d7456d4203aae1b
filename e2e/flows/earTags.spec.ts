import { withConnection } from '../../dev/environment/database';
import { expect, test } from '../support/fixtures';
import { confirmReceipt, openCase, readCase } from '../support/steps';
import { TAG_FIELD } from '../support/testData';

test('the case’s own code in view of the tag scanner is not counted', async ({ openPhone, api }) => {
  const { id } = await api.buildCase({ status: 'on_site' });
  const phone = await openPhone('collector');
  await openCase(phone);
  await phone.press(/^Scan: Ear tags/);

  await phone.scanCode(id);

  await phone.expectText('That is a case code');
  await phone.expectText('0 of 3');
});

test('a double tap on the confirmation of a farm’s own number adds it once', async ({ openPhone, api }) => {
  const { id } = await api.buildCase({ status: 'on_site' });
  const phone = await openPhone('collector');
  await openCase(phone);
  await phone.press(/^Scan: Ear tags/);
  await phone.fill(TAG_FIELD, '5504');
  await phone.press('Add');

  await phone.getButton('Add tag').dblclick();

  await expect.poll(() => readCase(api, id)).toMatchObject({ earTags: [{ tagNo: '5504' }] });
  await phone.expectText('1 of 3');
});

test('the plant’s scanner accepts a stored tag of 14 digits, and no other', async ({ openPhone, api, server }) => {
  const storedTagNo = '14218268280219';
  const { id } = await api.buildCase({ status: 'delivered', reportedHead: 1 });
  await withConnection(server.databaseUrl, (client) => client.query('UPDATE ear_tags SET tag_no = $1', [storedTagNo]));
  const phone = await openPhone('plant');
  await phone.press(/Yangxigang/);
  await phone.press('Scan');

  await phone.scanCode('14218268280218');
  await phone.expectText('That has 14 digits');
  await phone.fill(TAG_FIELD, storedTagNo);
  await phone.press('Add');
  await phone.press('Done');
  await confirmReceipt(phone, '285');

  expect((await readCase(api, id)).receipt).toMatchObject({ tagNos: [storedTagNo], tagsMatched: 1 });
});

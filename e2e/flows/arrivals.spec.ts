import { withConnection } from '../../dev/environment/database';
import { expect, test } from '../support/fixtures';

const TWO_DAYS_MS = 2 * 86_400_000;

test('a new phone lists an old case that was disposed of today, with its received weight', async ({
  openPhone,
  api,
}) => {
  const stepTimes = [...Array<number>(5).fill(Date.now() - TWO_DAYS_MS), Date.now()];
  await api.buildCase({ status: 'disposed', stepTimes, estimatedWeightKg: 500, receivedWeightKg: 420 });

  const phone = await openPhone('plant');

  await phone.expectText('Disposed today');
  await expect(phone.getButton(/Yangxigang/)).toContainText('420 kg');
});

test("another plant's case code is said not to be among this plant's loads", async ({ openPhone, api, server }) => {
  const { id, caseNo } = await api.buildCase({ status: 'collected' });
  await withConnection(server.databaseUrl, (client) =>
    client.query('UPDATE cases SET plant_id = (SELECT min(id) FROM plants WHERE id <> cases.plant_id)'),
  );
  const phone = await openPhone('plant');

  await phone.press('Scan case code');
  await phone.scanCode(id);

  await phone.expectText('It is bound for another plant, or');
  await expect(phone.getText(caseNo)).toBeHidden();
});

test('an unknown case code without signal is said to be unchecked', async ({ openPhone }) => {
  const phone = await openPhone('plant');
  await phone.goOffline();

  await phone.press('Scan case code');
  await phone.scanCode(crypto.randomUUID());

  await phone.expectText('This code could not be checked');
});

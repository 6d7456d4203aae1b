import type { Case } from '@/types/api';

import { withConnection } from '../../dev/environment/database';
import type { CaseBuilder } from '../../dev/seed/caseBuilder';
import { buildStopSample, flagCase, receiveTwoOfThree, resolveAnomaly, storeAnomalies } from '../support/anomalies';
import { expect, type OpenPhone, test } from '../support/fixtures';
import type { Phone } from '../support/phone';
import { readCase } from '../support/steps';

function receiveShortLoad(api: CaseBuilder, receivedWeightKg = 420) {
  return api.buildCase({ status: 'disposed', estimatedWeightKg: 500, receivedWeightKg });
}

async function openFirstAnomaly(openPhone: OpenPhone, username = 'county') {
  const phone = await openPhone(username);
  await phone.openTab('Review');
  await phone.press('Start reviewing');
  await expect(phone.getButton('Clear')).toBeVisible();
  return phone;
}

async function decide(phone: Phone, action: 'Clear' | 'Reject', note: string) {
  await phone.press(action);
  await phone.fill('Reason', note);
  await phone.press(action);
}

function getBadge({ page }: Phone) {
  return page.getByRole('tab', { name: 'Review' });
}

async function readOutcomes(api: CaseBuilder, { id }: Case) {
  return (await readCase(api, id)).anomalies.map(({ resolution }) => resolution?.outcome);
}

test('a decision leads to the next anomaly, and the last one to the empty queue', async ({ openPhone, api }) => {
  const [first, second] = [await receiveShortLoad(api), await receiveShortLoad(api, 3060)];
  const phone = await openFirstAnomaly(openPhone);

  await phone.press('Clear');
  await phone.choose('Fluid loss or scale error');
  await phone.press('Clear');
  await phone.expectText('Received 3,060 kg');
  await phone.press('Reject');
  await phone.choose('Passed to enforcement');
  await phone.press('Reject');

  await phone.expectText('Nothing waits for you');
  await expect.poll(() => readCase(api, first.id)).toMatchObject({ verification: 'verified' });
  await expect.poll(() => readCase(api, second.id)).toMatchObject({ verification: 'rejected' });
});

test('a rejection from Reports moves the load to Rejected, which opens its case', async ({ openPhone, api }) => {
  await receiveShortLoad(api);
  const phone = await openPhone('county');
  await phone.press(/Received 420 kg, inspected 500 kg: 16% less/);

  await decide(phone, 'Reject', 'Two carcasses were sold');

  await phone.press('Total · Rejected: 3 head, 420 kg');
  await phone.press(/^Yangxigang village.*Rejected/);
  await phone.expectText('Rejected by Wu Lan: Two carcasses were sold');
});

test('the anomalies of one weighing are one row and one decision', async ({ openPhone, api }) => {
  const record = await receiveTwoOfThree(api);
  const phone = await openPhone('county');
  await phone.openTab('Review');

  await phone.press(/^Weight gap · Head count gap · Tag mismatch/);
  await decide(phone, 'Reject', 'One pig was sold');

  await phone.expectText('Nothing waits for you');
  await expect.poll(() => readOutcomes(api, record)).toEqual(['rejected', 'rejected', 'rejected']);
});

test('the badge follows what others raise and resolve', async ({ openPhone, api, server }) => {
  const { id } = await api.buildCase({ status: 'new' });
  const phone = await openPhone('county');

  const flagId = await flagCase(server.url, 'county', id);
  await expect(getBadge(phone)).toHaveText(/1\s*Review/);

  await resolveAnomaly(server.url, 'city', flagId, 'cleared', 'Checked');
  await expect(getBadge(phone)).not.toHaveText(/1/);
});

test('a double tap on Clear decides only one anomaly', async ({ openPhone, api }) => {
  const [first, second] = [await receiveShortLoad(api), await receiveShortLoad(api, 3060)];
  const phone = await openFirstAnomaly(openPhone);

  await phone.getButton('Clear').dblclick();
  await phone.choose('Checked, no fraud');
  await phone.getButton('Clear').dblclick({ delay: 100 });

  await phone.waitUntilSynced();
  await phone.expectText('Received 3,060 kg');
  expect([await readOutcomes(api, first), await readOutcomes(api, second)]).toEqual([['cleared'], [undefined]]);
});

test('a skipped anomaly stays in the queue', async ({ openPhone, api }) => {
  await receiveShortLoad(api);
  await receiveShortLoad(api, 3060);
  const phone = await openFirstAnomaly(openPhone);

  await phone.press('Skip');
  await phone.expectText('Received 3,060 kg');
  await decide(phone, 'Clear', 'Checked');

  await expect(phone.getButton(/^Weight gap/)).toHaveText([/Received 420 kg/]);
});

test('the queue is decided offline after a restart, and sent later', async ({ openPhone, api }) => {
  const record = await receiveShortLoad(api);
  const phone = await openFirstAnomaly(openPhone);
  await phone.goOffline();
  await phone.restartApp();
  await phone.openTab('Review');

  await phone.press('Start reviewing');
  await decide(phone, 'Clear', 'Checked');
  await phone.expectText('1 decision is waiting to be sent');
  await phone.goOnline();

  await expect.poll(() => readOutcomes(api, record)).toEqual(['cleared']);
});

test("another supervisor's decision replaces Clear and Reject", async ({ openPhone, api, server }) => {
  const { anomalies } = await receiveShortLoad(api);
  const phone = await openFirstAnomaly(openPhone);

  await resolveAnomaly(server.url, 'city', anomalies[0].id, 'rejected', 'Seen at the market');

  await phone.expectText('Seen at the market');
  await expect(phone.getButton(/Clear|Reject|Overturn/)).toBeHidden();
});

test('a decision that comes second is refused, and its note is kept', async ({ openPhone, api, server }) => {
  const { anomalies } = await receiveShortLoad(api);
  const phone = await openFirstAnomaly(openPhone);
  await phone.press('Clear');
  await phone.fill('Reason', 'The farm scale was wrong');
  await resolveAnomaly(server.url, 'city', anomalies[0].id, 'rejected', 'Seen at the market');

  await phone.press('Clear');

  await phone.press(/1 change was not sent/);
  await phone.press('Fix');
  await phone.expectText('Your decision was not accepted');
  await phone.expectText('Clear: The farm scale was wrong');
  await phone.expectText('Seen at the market');
});

test('a higher supervisor overturns a decision from Trace, and both stay', async ({ openPhone, api, server }) => {
  const { caseNo, anomalies } = await receiveShortLoad(api);
  await resolveAnomaly(server.url, 'county', anomalies[0].id, 'cleared', 'The farm scale was wrong');
  const phone = await openPhone('province');
  await phone.openTab('Trace');
  await phone.search(caseNo);

  await phone.press('See evidence');
  await phone.press('Overturn and reject');
  await phone.choose('The record is false');
  await phone.press('Reject');

  await phone.expectText('Rejected by Feng Yan: The record is false');
  await phone.press('See evidence');
  await phone.expectText('The farm scale was wrong');
});

test('clearing a stop can approve its place', async ({ openPhone, api, server }) => {
  const record = await api.buildCase({ status: 'disposed' });
  await storeAnomalies(server.databaseUrl, record, [buildStopSample(record)]);
  const phone = await openFirstAnomaly(openPhone);

  await phone.press('Clear');
  await phone.choose('Driver’s yard');
  await phone.page.getByRole('checkbox', { name: /Approve this place/ }).click();
  await phone.press('Clear');

  await phone.expectText('Nothing waits for you');
  await phone.waitUntilSynced();
  const { rows: actual } = await withConnection(server.databaseUrl, (client) =>
    client.query("SELECT vehicle_id FROM approved_places WHERE approved_by = 'county'"),
  );
  expect(actual).toEqual([{ vehicle_id: record.vehicleId }]);
});

test('a typed note survives a restart', async ({ openPhone, api }) => {
  await receiveShortLoad(api);
  const phone = await openFirstAnomaly(openPhone);
  await phone.press('Reject');
  await phone.fill('Reason', 'The keeper says two');
  await phone.page.waitForFunction(() => Object.keys(window.phone!.store.getState().drafts).length > 0);

  await phone.restartApp();
  await phone.openTab('Review');
  await phone.press('Start reviewing');
  await phone.press('Reject');

  await expect(phone.getField('Reason')).toHaveValue('The keeper says two');
});

test('a flag is "Held for review" for a dispatcher, and nothing for a collector', async ({
  openPhone,
  api,
  server,
}) => {
  const { id, caseNo } = await api.buildCase({ status: 'collected' });
  await flagCase(server.url, 'province', id, 'Watch this driver');
  const [dispatcher, collector] = [await openPhone('dispatcher'), await openPhone('collector')];

  for (const phone of [dispatcher, collector]) {
    await phone.openTab('Trace');
    await phone.search(caseNo);
    await phone.expectText('Assignment');
    await expect(phone.getText(/Watch this driver|Feng Yan|Flagged/)).toBeHidden();
  }

  await dispatcher.expectText('Held for review');
  await expect(collector.getText(/Held for review|anomal/)).toBeHidden();
});

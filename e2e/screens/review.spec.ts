import { expect } from '@playwright/test';

import { withConnection } from '../../dev/environment/database';
import { seedYesterday } from '../../dev/seed/workingDays';
import {
  buildSamples,
  buildStopSample,
  flagCase,
  receiveTwoOfThree,
  resolveAnomaly,
  storeAnomalies,
} from '../support/anomalies';
import { test } from '../support/fixtures';
import { transitionAsDispatcher } from '../support/steps';
import { inspectScreen, scrollDown } from './inspectScreen';

test('the evidence of each kind of anomaly', async ({ openPhone, api, server }) => {
  test.slow();
  const [otherCase, record] = await seedYesterday(api);
  const samples = buildSamples(record, otherCase);
  await storeAnomalies(server.databaseUrl, record, Object.values(samples), otherCase);
  const phone = await openPhone('county');
  await phone.openTab('Review');
  await phone.press('Start reviewing');

  // The seeded day has a route gap of its own, which is the oldest.
  for (const [index, name] of ['route-gap', ...Object.keys(samples)].entries()) {
    if (index > 0) await phone.press('Skip');
    await inspectScreen(phone, `anomaly-${name}`, /^Clear$/);
  }
  await expect(phone.getButton('Skip')).toBeHidden();
});

test('the review queue and its decisions', async ({ openPhone, api, server }) => {
  const [, stopped, flagged] = await seedYesterday(api);
  await storeAnomalies(server.databaseUrl, stopped, [buildStopSample(stopped)]);
  const flagId = await flagCase(server.url, 'county', flagged.id, 'Third report from this farm in a week');
  await api.buildCase({ status: 'disposed', receivedWeightKg: 220 });
  const inspected = await api.buildCase({ status: 'on_site', evidence: ['inspection'] });
  await transitionAsDispatcher(api, inspected, { toStatus: 'cancelled', reason: 'The keeper buried them' });
  const phone = await openPhone('city');
  await phone.openTab('Review');
  await inspectScreen(phone, 'review', 'Not at a plant yet');

  await phone.press('Start reviewing');
  await inspectScreen(phone, 'anomaly-cancelled', 'The keeper buried them');
  await scrollDown(phone, 3000);
  await inspectScreen(phone, 'anomaly-scrolled', 'Keeper');
  await phone.press('Reject');
  await phone.choose('Passed to enforcement');
  await inspectScreen(phone, 'anomaly-reject', 'Reject this case?');
  await phone.press('Reject');
  await inspectScreen(phone, 'anomaly-flag', 'Third report');

  await phone.goOffline();
  await phone.press('Clear');
  await phone.fill('Reason', 'The farm has an outbreak');
  await phone.press('Clear');
  await inspectScreen(phone, 'anomaly-offline', 'The track loads with a connection');
  await phone.press('Back');
  await inspectScreen(phone, 'review-offline', '1 decision is waiting to be sent');
  await resolveAnomaly(server.url, 'county', flagId, 'rejected', 'The keeper denies the report');
  await phone.goOnline();
  await phone.press(/1 change was not sent/);
  await phone.press('Fix');
  await inspectScreen(phone, 'anomaly-refused', 'The keeper denies the report');
  await phone.press('Overturn and clear');
  await phone.choose('The farm has an outbreak');
  await phone.press('Clear');
  await phone.press('Back');

  await phone.press(/stood for/);
  await phone.press('Clear');
  await phone.choose('Driver’s yard');
  await phone.page.getByRole('checkbox').click();
  await inspectScreen(phone, 'anomaly-clear', 'Approve this place');
  await phone.press('Clear');
  await phone.press('Back');
  await phone.openTab('Trace');
  await phone.search(flagged.caseNo);
  await phone.press('See evidence');
  await inspectScreen(phone, 'anomaly-overturned', 'then overturned');
});

test('one weighing, on one case and on two', async ({ openPhone, api, server }) => {
  const { id } = await receiveTwoOfThree(api);
  const phone = await openPhone('county');
  await phone.openTab('Review');
  await phone.press('Start reviewing');
  await inspectScreen(phone, 'anomaly-weighing', 'Missing at the plant');
  await scrollDown(phone, 3000);
  await inspectScreen(phone, 'anomaly-weighing-scrolled', 'Keeper');

  await receiveTwoOfThree(api);
  await withConnection(server.databaseUrl, (client) => client.query('UPDATE anomalies SET cause_id = $1', [id]));
  await phone.press('Back');
  await inspectScreen(phone, 'review-shared-cause', '2 cases');
  await phone.press('Start reviewing');
  await inspectScreen(phone, 'anomaly-shared-cause', 'One decision covers 2 cases');
});

test('an empty queue, and a flag as other roles see it', async ({ openPhone, api, server }) => {
  const { id, caseNo } = await api.buildCase({ status: 'disposed' });
  await flagCase(server.url, 'province', id);
  const supervisor = await openPhone('county');
  await supervisor.openTab('Review');
  await inspectScreen(supervisor, 'review-empty', 'Nothing waits for you');
  await supervisor.openTab('Trace');
  await supervisor.search(caseNo);
  await supervisor.press('See evidence');
  await inspectScreen(supervisor, 'anomaly-locked', 'Only a province supervisor');

  const dispatcher = await openPhone('dispatcher');
  await dispatcher.openTab('Trace');
  await dispatcher.search(caseNo);
  await dispatcher.press(/^Yangxigang village/);
  await inspectScreen(dispatcher, 'case-detail-held', 'Held for review');
});

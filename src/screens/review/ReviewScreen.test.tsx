import { fireEvent, screen } from '@testing-library/react-native';

import { i18n } from '@/i18n';
import type { Anomaly, AnomalyType, Case } from '@/types/api';

import { listStringsOutsideText, mountApp, openRoute } from '../../../dev/testing/native/mountApp';
import { type ReadResponses, stubReadRoutes } from '../../../dev/testing/native/stubReadRoutes';
import { type Scenario, startScenario } from '../../../dev/testing/scenario';
import { anomalyIcons } from '../shared/AnomalyNotice';

const t = i18n.t;
let scenario: Scenario;
let responses: ReadResponses;
let record: Case;

beforeEach(async () => {
  // The services update the store by themselves, outside act().
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  scenario = await startScenario('county');
  record = await scenario.seedCase('collected');
  responses = stubReadRoutes(scenario.phone, record);
});
afterEach(() => scenario.stop());

const findReviewTab = () => screen.findByRole('tab', { name: new RegExp(t('common.tabs.Review')) });

test('the badge stops at 99', async () => {
  const queue = responses['/anomalies/queue']();
  responses['/anomalies/queue'] = () => ({ ...queue, totalCount: 1200 });

  await mountApp(scenario.phone);

  expect(await screen.findByText('99+')).toBeOnTheScreen();
});

test('a queue that failed to load is fetched again with Retry', async () => {
  const getQueue = responses['/anomalies/queue'];
  responses['/anomalies/queue'] = () => {
    throw new Error('no answer');
  };
  await mountApp(scenario.phone);
  fireEvent.press(await findReviewTab());
  const retryButton = await screen.findByText(t('common.retry'));
  responses['/anomalies/queue'] = getQueue;

  fireEvent.press(retryButton);

  expect(await screen.findByText(t('review.start'))).toBeOnTheScreen();
});

test('the evidence of every type renders from an anomaly without figures', async () => {
  const anomalies = (Object.keys(anomalyIcons) as AnomalyType[]).map((type): Anomaly => {
    const { id: caseId, createdAt } = record;
    return { id: type, caseId, type, severity: 'alarm', causeId: 'cause', figures: {}, createdAt, resolved: false };
  });
  await scenario.phone.userServices.caseCache.storeCases([{ ...record, writeCount: record.writeCount + 1, anomalies }]);
  await mountApp(scenario.phone);

  await openRoute('Anomaly', { caseId: record.id, anomalyId: 'weight_gap' });

  expect(await screen.findByText(t('anomalies.type.unexplained_stop'))).toBeOnTheScreen();
  expect(listStringsOutsideText()).toEqual([]);
});

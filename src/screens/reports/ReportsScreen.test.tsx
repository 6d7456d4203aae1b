import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { i18n } from '@/i18n';

import { mountApp } from '../../../dev/testing/native/mountApp';
import { type ReadResponses, stubReadRoutes } from '../../../dev/testing/native/stubReadRoutes';
import { type Scenario, startScenario } from '../../../dev/testing/scenario';
import { buildCaseEdit } from '../../../dev/testing/writes';

const t = i18n.t;
const formatOpenCount = (count: number) => t('reports.openCount', { count });
const ANOMALY_TITLE = t('anomalies.type.head_gap');

let scenario: Scenario;
let responses: ReadResponses;
let caseId: string;

beforeEach(async () => {
  // The services update the store by themselves, outside act().
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  scenario = await startScenario('dispatcher');
  const record = await scenario.seedCase('new');
  caseId = record.id;
  responses = stubReadRoutes(scenario.phone, record);
});
afterEach(() => scenario.stop());

const openTab = (name: 'Reports' | 'Profile') =>
  fireEvent.press(screen.getByRole('tab', { name: new RegExp(t(`common.tabs.${name}`)) }));

async function openReport() {
  await mountApp(scenario.phone);
  openTab('Reports');
  await screen.findByText(t('reports.export'));
}

function setOpenCount(openAnomalyCount: number) {
  const report = responses['/reports']();
  responses['/reports'] = () => ({ ...report, openAnomalyCount });
}

test('the figures follow a write that is answered after the report has loaded', async () => {
  const resumeResponses = scenario.api.pauseResponses('PATCH /cases/{id}');
  await scenario.phone.addWrites(caseId, buildCaseEdit(1, { reportedHead: 2 }));
  await openReport();
  setOpenCount(7);

  resumeResponses();

  expect(await screen.findByText(formatOpenCount(7))).toBeOnTheScreen();
});

test('the figures are fetched again on a return to the tab', async () => {
  await openReport();
  openTab('Profile');
  setOpenCount(7);

  openTab('Reports');

  expect(await screen.findByText(formatOpenCount(7))).toBeOnTheScreen();
});

test('the figures are fetched again with an export', async () => {
  jest.spyOn(scenario.phone.userServices.api, 'downloadFile').mockResolvedValue(new Uint8Array());
  await openReport();
  setOpenCount(7);

  fireEvent.press(screen.getByText(t('reports.export')));

  expect(await screen.findByText(formatOpenCount(7))).toBeOnTheScreen();
});

test('the listed anomalies leave out arrival notes', async () => {
  const listAnomalies = jest.fn(responses['/anomalies']);
  responses['/anomalies'] = listAnomalies;

  await openReport();

  await screen.findByText(ANOMALY_TITLE);
  expect(listAnomalies).toHaveBeenCalledWith(expect.objectContaining({ state: 'open', severity: 'alarm' }));
});

test('no open count stands above an empty list of anomalies', async () => {
  responses['/anomalies'] = () => ({ items: [] });

  await openReport();

  await screen.findByText(t('reports.noOpenAnomalies'));
  expect(screen.queryByText(formatOpenCount(1))).toBeNull();
});

test('the "No connection" of an export goes when the server answers again', async () => {
  await openReport();
  scenario.api.setReachable(false);
  fireEvent.press(screen.getByText(t('reports.export')));
  await screen.findByText(t('failures.unreachable'));

  scenario.api.setReachable(true);
  await act(() => scenario.phone.userServices.caseSync.syncChanges());

  await waitFor(() => expect(screen.queryByText(t('failures.unreachable'))).toBeNull());
});

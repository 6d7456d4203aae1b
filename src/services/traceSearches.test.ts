import { selectTraceSearches } from '@/store/traceSearches';

import { type Scenario, startScenario } from '../../dev/testing/scenario';

const SEARCH = { text: '142118200012345' };

let scenario: Scenario;

beforeEach(async () => {
  scenario = await startScenario('county');
  scenario.phone.userServices.traceSearches.addSearch(SEARCH);
  await scenario.phone.userServices.caseSync.syncChanges();
});

afterEach(() => scenario.stop());

test('a recent search survives a restart', async () => {
  await scenario.phone.restart();

  expect(scenario.phone.select(selectTraceSearches)).toEqual([SEARCH]);
});

test('a sign-out erases the recent searches', async () => {
  await scenario.phone.services.session.signOut();
  await scenario.phone.signIn('county');

  expect(scenario.phone.select(selectTraceSearches)).toEqual([]);
});

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { i18n } from '@/i18n';

import { mountApp } from '../../../dev/testing/native/mountApp';
import { type Scenario, startScenario } from '../../../dev/testing/scenario';

const t = i18n.t;

let scenario: Scenario;

beforeEach(async () => {
  // The services update the store by themselves, outside act().
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  scenario = await startScenario('dispatcher');
});
afterEach(() => scenario.stop());

test('the map refreshes as soon as the server answers again', async () => {
  await mountApp(scenario.phone);
  scenario.api.setReachable(false);
  fireEvent.press(screen.getByRole('tab', { name: new RegExp(t('common.tabs.Map')) }));
  await screen.findByText(new RegExp(t('sync.offlineDetail.cached')));
  const refreshVehicles = jest.spyOn(scenario.phone.userServices.referenceCache, 'refreshVehicles');

  scenario.api.setReachable(true);
  await act(() => scenario.phone.userServices.caseSync.syncChanges());

  await waitFor(() => expect(refreshVehicles).toHaveBeenCalled());
});

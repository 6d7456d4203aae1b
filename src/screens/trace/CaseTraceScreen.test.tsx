import { screen } from '@testing-library/react-native';

import { mountApp, openRoute } from '../../../dev/testing/native/mountApp';
import { stubReadRoutes } from '../../../dev/testing/native/stubReadRoutes';
import { type Scenario, startScenario } from '../../../dev/testing/scenario';

let scenario: Scenario;

afterEach(() => scenario.stop());

test('two edits that read the same are both shown, without a duplicate key', async () => {
  // The services update the store by themselves, outside act().
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  scenario = await startScenario('county');
  const record = await scenario.seedCase('collected');
  const revisions = record.photos.slice(0, 2).map(({ id, by }) => ({
    id,
    recordType: 'photo' as const,
    recordId: id,
    previousValues: {},
    newValues: { voidReason: 'Blurred' },
    by,
    at: record.createdAt,
  }));
  stubReadRoutes(scenario.phone, { ...record, revisions, writeCount: record.writeCount + 1 });
  await mountApp(scenario.phone);

  await openRoute('CaseTrace', { caseId: record.id });

  expect(await screen.findAllByText(/Blurred/)).toHaveLength(2);
  expect(consoleError.mock.calls).toEqual([]);
});

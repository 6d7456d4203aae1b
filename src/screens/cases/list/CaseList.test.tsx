import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { EpidemicMark } from '@/screens/shared/EpidemicMark';
import type { Case } from '@/types/api';

import { mountApp, openRoute } from '../../../../dev/testing/native/mountApp';
import { type Scenario, startScenario } from '../../../../dev/testing/scenario';
import { buildCaseEdit } from '../../../../dev/testing/writes';

// Each render of a row renders its mark once.
jest.mock('@/screens/shared/EpidemicMark', () => ({ EpidemicMark: jest.fn(() => null) }));
const listRenderedCaseIds = () => jest.mocked(EpidemicMark).mock.calls.map(([{ record }]) => (record as Case).id);

let scenario: Scenario;
let changedCase: Case;

/** Shows three cases, of which another than changedCase has an unsent edit. */
beforeEach(async () => {
  // The services update the store by themselves, outside act().
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  scenario = await startScenario('dispatcher');
  const editedCase = await scenario.seedCase('new');
  changedCase = await scenario.seedCase('new');
  await scenario.seedCase('new');
  scenario.api.addFault('throttling', { count: Infinity });
  await scenario.phone.addWrites(editedCase.id, buildCaseEdit(1, { reportedHead: 5 }));
  await mountApp(scenario.phone);
  await waitFor(() => expect(new Set(listRenderedCaseIds()).size).toBe(3));
  jest.mocked(EpidemicMark).mockClear();
});

afterEach(() => scenario.stop());

test('one event renders one row', async () => {
  scenario.writeAs('dispatcher', changedCase.id, buildCaseEdit(1, { reportedHead: 7 }));

  await screen.findByText(/Pig × 7/);

  expect(listRenderedCaseIds()).toEqual([changedCase.id]);
});

test('one save renders one row', async () => {
  await scenario.phone.addWrites(changedCase.id, buildCaseEdit(1, { reportedHead: 7 }));

  await screen.findByText(/Pig × 7/);

  expect(listRenderedCaseIds()).toEqual([changedCase.id]);
});

describe('a save while the list is behind another screen', () => {
  beforeEach(async () => {
    await openRoute('ChangePassword');
    await act(() => scenario.phone.addWrites(changedCase.id, buildCaseEdit(1, { reportedHead: 7 })));
  });

  test('leaves the list as it was', () => {
    expect(screen.queryByText(/Pig × 7/, { includeHiddenElements: true })).toBeNull();
  });

  test('shows after Back', async () => {
    fireEvent.press(screen.getByRole('button', { name: 'Back' }));

    expect(await screen.findByText(/Pig × 7/)).toBeOnTheScreen();
  });
});

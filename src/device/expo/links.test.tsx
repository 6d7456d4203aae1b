import { Linking } from 'react-native';

import { links } from './links';

test('openUrl resolves to true when an app opens the URL', async () => {
  jest.mocked(Linking.openURL).mockResolvedValueOnce(undefined);

  const actual = await links.openUrl('tel:13871932057');

  expect(actual).toBe(true);
});

test('openUrl resolves to false when no app handles the URL', async () => {
  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('No Activity found to handle Intent'));
  jest.mocked(Linking.canOpenURL).mockResolvedValueOnce(false);

  const actual = await links.openUrl('amapuri://route/plan/');

  expect(actual).toBe(false);
});

test('openUrl resolves to false when iOS has no app for a scheme that is not declared', async () => {
  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('Unable to open URL'));
  jest.mocked(Linking.canOpenURL).mockRejectedValueOnce(new Error('Add iosamap to LSApplicationQueriesSchemes'));

  const actual = await links.openUrl('iosamap://path');

  expect(actual).toBe(false);
});

test("openUrl resolves to true when the user cancels iOS's prompt to call", async () => {
  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('Unable to open URL'));
  jest.mocked(Linking.canOpenURL).mockResolvedValueOnce(true);

  const actual = await links.openUrl('tel:13871932057');

  expect(actual).toBe(true);
});

import { Linking } from 'react-native';

import { links } from './links';

test('openUrl resolves to true when an app opens the URL', async () => {
  jest.mocked(Linking.openURL).mockResolvedValueOnce(undefined);

  const actual = await links.openUrl('tel:13871932057');

  expect(actual).toBe(true);
});

test('openUrl resolves to false when no app handles the URL', async () => {
  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('No Activity found to handle Intent'));

  const actual = await links.openUrl('amapuri://route/plan/');

  expect(actual).toBe(false);
});

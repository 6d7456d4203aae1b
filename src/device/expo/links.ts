import * as Linking from 'expo-linking';

import type { Links } from '../types';

export const links: Links = {
  // canOpenURL answers false for any scheme that the manifest does not declare. openURL needs no declaration.
  openUrl: (url) =>
    Linking.openURL(url).then(
      () => true,
      () => false,
    ),
  openSettings: () => Linking.openSettings(),
};

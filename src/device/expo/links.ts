import * as Linking from 'expo-linking';

import type { Links } from '../types';

export const links: Links = {
  async openUrl(url) {
    try {
      await Linking.openURL(url);
      return true;
    } catch {
      // iOS also rejects when the user cancels its prompt to call. canOpenURL tells that from a missing app,
      // but only for the schemes that app.json declares, so it cannot be asked first.
      return Linking.canOpenURL(url).catch(() => false);
    }
  },
  openSettings: () => Linking.openSettings(),
};

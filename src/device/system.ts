import NetInfo from '@react-native-community/netinfo';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { AppState } from 'react-native';

import type { System } from './types';

// NetInfo's own probe goes to Google, which is blocked in China. Its events only trigger a retry,
// and the app's own requests decide whether the server is reachable.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const system: System = {
  createId: randomUUID,
  getLanguageCode: () => getLocales()[0].languageCode,
  // iOS reports `inactive` at launch and under a system prompt, while the app is still on screen.
  isInForeground: () => AppState.currentState !== 'background',

  addListener(listener) {
    const appStateSubscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') listener('foreground');
      if (state === 'background') listener('background');
    });
    const removeNetworkListener = NetInfo.addEventListener(() => listener('networkChange'));
    return () => {
      appStateSubscription.remove();
      removeNetworkListener();
    };
  },
};

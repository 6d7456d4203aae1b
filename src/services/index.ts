import type { Device } from '@/device/types';
import { i18n, type Language } from '@/i18n';
import { type AppStore, createStore } from '@/store';
import { sessionEnded } from '@/store/session';

import { runInBackground } from './background';
import { type Clock, createClock } from './clock';
import { createCollection } from './collection';
import type { ReadContext } from './reads';
import { createSessionService, type SessionService } from './session';
import { createSplitStorage } from './splitStorage';
import { withStorageErrors } from './storageErrors';
import { createTrackRecorder } from './track/recorder';

export interface Adapters {
  apiUrl: string;
  device: Device;
}

export interface Services {
  device: Device;
  store: AppStore;
  clock: Clock;
  session: SessionService;
  /** Loads the language and the stored session. The store's session leaves `restoring` when it is done. */
  start: () => Promise<void>;
  changeLanguage: (language: Language) => Promise<void>;
}

export function createServices({ apiUrl: configuredUrl, device: adapters }: Adapters): Services {
  const storage = createSplitStorage(adapters.storage, adapters.system.createId);
  const device = withStorageErrors({ ...adapters, storage });
  const apiUrl = configuredUrl.replace(/\/$/, '');
  const readContext: ReadContext = { getUserServices: () => session.getUserServices() };
  const store = createStore(readContext);
  const clock = createClock(device.storage);
  const trackRecorder = createTrackRecorder(apiUrl, device, clock);
  const session = createSessionService({ apiUrl, device, store, clock, trackRecorder });
  const storedSettings = createCollection<Language>(device.storage, 'settings/');

  device.backgroundLocation.setFixHandler(trackRecorder.recordFix);

  /** A launch in the background can find the keychain locked. It is readable by the time the user opens the app. */
  function restoreInForeground(): void {
    const removeListener = device.system.addListener((event) => {
      if (event !== 'foreground') return;
      removeListener();
      if (!session.getUserServices()) runInBackground(session.restore());
    });
  }

  return {
    device,
    store,
    clock,
    session,

    async start() {
      try {
        const phoneLanguage = device.system.getLanguageCode() === 'zh' ? 'zh' : 'en';
        await i18n.changeLanguage((await storedSettings.load('language')) ?? phoneLanguage);
        await clock.load();
        await session.restore();
      } catch (error) {
        // Signing in again brings back the user's work.
        store.dispatch(sessionEnded({}));
        restoreInForeground();
        throw error;
      }
    },

    async changeLanguage(language) {
      await i18n.changeLanguage(language);
      await storedSettings.save({ language });
    },
  };
}

import type { Device } from '@/device/types';
import { i18n, type Language } from '@/i18n';
import { type AppStore, createStore } from '@/store';
import { sessionEnded } from '@/store/session';

import { type Clock, createClock } from './clock';
import { createCollection } from './collection';
import { createSessionService, type SessionService } from './session';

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

export function createServices({ apiUrl, device }: Adapters): Services {
  const store = createStore();
  const clock = createClock(device.storage);
  const session = createSessionService({ apiUrl: apiUrl.replace(/\/$/, ''), device, store, clock });
  const storedSettings = createCollection<Language>(device.storage, 'settings/');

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
        // Nothing stored is removed, so signing in again brings back the user's work.
        store.dispatch(sessionEnded({}));
        throw error;
      }
    },

    async changeLanguage(language) {
      await i18n.changeLanguage(language);
      await storedSettings.save({ language });
    },
  };
}

import { type Preferences, preferencesChanged, selectPreferences } from '@/store/preferences';

import { runInBackground } from './background';
import type { UserContext } from './userContext';

const MAX_RECENT_VILLAGE_COUNT = 5;

export interface UserPreferences {
  load: () => Promise<void>;
  update: (changes: Partial<Preferences>) => void;
  addRecentVillage: (villageId: string) => void;
}

export function createPreferences({ dispatch, getState, openWork }: UserContext): UserPreferences {
  const stored = openWork<Preferences>('preferences');

  function update(changes: Partial<Preferences>): void {
    dispatch(preferencesChanged(changes));
    runInBackground(stored.save({ values: selectPreferences(getState()) }));
  }

  return {
    update,

    async load() {
      dispatch(preferencesChanged((await stored.load('values')) ?? {}));
    },

    addRecentVillage(villageId) {
      const otherIds = selectPreferences(getState()).recentVillageIds.filter((id) => id !== villageId);
      update({ recentVillageIds: [villageId, ...otherIds].slice(0, MAX_RECENT_VILLAGE_COUNT) });
    },
  };
}

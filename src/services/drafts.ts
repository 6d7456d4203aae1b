import { type Draft, draftRemoved, draftsStored } from '@/store/drafts';

import type { UserContext } from './userContext';

/** Keeps unsaved forms through Back, a crash and a sign-out. */
export interface Drafts {
  load: () => Promise<void>;
  save: (key: string, values: object) => Promise<void>;
  remove: (key: string) => Promise<void>;
}

export function createDrafts({ dispatch, openWork }: UserContext): Drafts {
  const stored = openWork<Draft>('drafts');

  return {
    async load() {
      dispatch(draftsStored(await stored.loadAll()));
    },

    async save(key, values) {
      // The store freezes what it is given, and the form goes on changing its own object.
      const draft = { key, values: structuredClone(values) };
      await stored.save({ [key]: draft });
      dispatch(draftsStored([draft]));
    },

    async remove(key) {
      await stored.remove([key]);
      dispatch(draftRemoved(key));
    },
  };
}

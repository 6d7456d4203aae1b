import { listValidPhotos } from '@/domain/caseFacts';
import { type Draft, type DraftContent, parseDraftKey } from '@/domain/drafts';
import { i18n } from '@/i18n';
import { selectDraftCase } from '@/store/cases';
import { draftRemoved, draftsStored, selectDrafts } from '@/store/drafts';
import type { Case } from '@/types/api';
import { buildPhotoVoidingWrite } from '@/writes/kinds/photos';

import type { Outbox } from './outbox';
import type { UserContext } from './userContext';

/** Keeps unsaved forms through Back, a crash and a sign-out. */
export interface Drafts {
  load: () => Promise<void>;
  save: (key: string, content: DraftContent) => Promise<void>;
  /** Also voids the photos that were taken for the form and that no record uses. */
  remove: (key: string) => Promise<void>;
}

export function createDrafts({ user, clock, dispatch, getState, openWork }: UserContext, outbox: Outbox): Drafts {
  const stored = openWork<Draft>('drafts');

  function voidUnusedPhotos(record: Case): Promise<unknown> {
    const usedIds = [
      ...record.disinfections.map(({ photoId }) => photoId),
      ...Object.values(selectDrafts(getState())).map(({ values }) => values.values.photoId),
    ];
    const voidings = listValidPhotos(record)
      .filter(({ id, kind, by }) => kind === 'disinfection' && by.id === user.id && !usedIds.includes(id))
      .map((photo) => buildPhotoVoidingWrite(photo, i18n.t('disinfection.unusedPhoto')));
    return outbox.add(record.id, ...voidings);
  }

  return {
    async load() {
      dispatch(draftsStored(await stored.loadAll()));
    },

    async save(key, content) {
      // The store freezes what it is given, and the form goes on changing its own object.
      const draft = { key, values: structuredClone(content), savedAt: clock.getTimestamp() };
      await stored.save({ [key]: draft });
      dispatch(draftsStored([draft]));
    },

    async remove(key) {
      await stored.remove([key]);
      dispatch(draftRemoved(key));
      const record = parseDraftKey(key).formName === 'disinfection' && selectDraftCase(getState(), key);
      if (record) await voidUnusedPhotos(record);
    },
  };
}

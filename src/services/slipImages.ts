import { fromByteArray } from 'base64-js';

import { logError } from '@/api/ApiError';
import { selectCase } from '@/store/cases';

import type { UserContext } from './userContext';

export interface StoredSignature {
  caseId: string;
  photoId: string;
  dataUri: string;
}

/** The pictures on a slip, as data URIs, since the printer's page can neither sign in nor read the app's files. */
export interface SlipImages {
  /** Removes the signatures of cases that have left the phone. */
  evictSignatures: () => Promise<void>;
  /** Keeps a signature on the phone after its upload, so that its slip prints without signal. */
  keepSignature: (image: StoredSignature) => Promise<void>;
  /** Resolves to undefined for an uploaded photo while there is no signal. */
  loadImage: (photoId: string) => Promise<string | undefined>;
}

export function createSlipImages({ api, getState, openCache }: UserContext): SlipImages {
  const stored = openCache<StoredSignature>('signatures');
  return {
    keepSignature: (image) => stored.save({ [image.photoId]: image }),

    async evictSignatures() {
      const orphans = (await stored.loadAll()).filter(({ caseId }) => !selectCase(getState(), caseId));
      await stored.remove(orphans.map(({ photoId }) => photoId));
    },

    async loadImage(photoId) {
      const signature = await stored.load(photoId);
      if (signature) return signature.dataUri;
      const bytes = await api
        .downloadFile('/photos/{id}', { path: { id: photoId }, query: { size: 'thumbnail' }, mimeType: 'image/jpeg' })
        .catch(logError);
      return bytes ? `data:image/jpeg;base64,${fromByteArray(bytes)}` : undefined;
    },
  };
}

import { getPosition } from '@/domain/distance';
import type { PhotoKind, SignedFigures } from '@/types/api';

import type { Outbox } from './outbox';
import type { PositionReader } from './position';
import type { UserContext } from './userContext';

export interface Photos {
  /** Moves a captured image into durable storage, queues its upload and resolves to the photo's id. */
  addPhoto: (caseId: string, kind: PhotoKind, temporaryUri: string, signedFigures?: SignedFigures) => Promise<string>;
}

export function createPhotos({ device, clock }: UserContext, outbox: Outbox, position: PositionReader): Photos {
  return {
    async addPhoto(caseId, kind, temporaryUri, signedFigures) {
      const id = device.system.createId();
      const body = {
        id,
        caseId,
        kind,
        signedFigures,
        takenAt: clock.getTimestamp(),
        ...getPosition(await position.getRecentFix()),
      };
      await device.photoFiles.save(id, temporaryUri);
      try {
        await outbox.add(caseId, { type: 'createPhoto', body });
      } catch (error) {
        await device.photoFiles.remove(id);
        throw error;
      }
      return id;
    },
  };
}

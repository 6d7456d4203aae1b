import { useAppSelector } from '@/store/hooks';
import { selectSubjectItems } from '@/store/outbox';
import type { Photo } from '@/types/api';
import type { OutboxItem } from '@/writes/item';

/** Returns the outbox item of a photo that the server does not have yet. */
export function usePhotoItem(photo: Pick<Photo, 'id' | 'caseId'>): OutboxItem | undefined {
  return useAppSelector((state) =>
    selectSubjectItems(state, photo.caseId).find(
      ({ write }) => write.type === 'createPhoto' && write.body.id === photo.id,
    ),
  );
}

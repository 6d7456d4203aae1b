import type { OutboxItem } from '@/domain/outbox/item';
import { useAppSelector } from '@/store/hooks';
import { selectCaseItems } from '@/store/outbox';
import type { Photo } from '@/types/api';

/** Returns the outbox item of a photo that the server does not have yet. */
export function usePhotoItem(photo: Pick<Photo, 'id' | 'caseId'>): OutboxItem | undefined {
  return useAppSelector((state) =>
    selectCaseItems(state, photo.caseId).find(
      ({ write }) => write.type === 'createPhoto' && write.body.id === photo.id,
    ),
  );
}

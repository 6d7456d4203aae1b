import type { IconName } from '@/components/Icon';
import { formatEarTag } from '@/domain/earTag';
import type { CaseWrite } from '@/domain/outbox/item';
import { i18n } from '@/i18n';
import type { Case } from '@/types/api';

export const writeIcons: Record<CaseWrite['type'], IconName> = {
  createCase: 'file-document-outline',
  editCase: 'file-document-edit-outline',
  transitionCase: 'arrow-right-bold-outline',
  flagCase: 'flag-outline',
  resolveAnomaly: 'check-decagram-outline',
  acceptCase: 'check',
  createReceipt: 'scale',
  createInspection: 'clipboard-text-outline',
  editInspection: 'clipboard-text-outline',
  createEarTag: 'tag-outline',
  voidEarTag: 'tag-off-outline',
  createPhoto: 'image-outline',
  voidPhoto: 'image-off-outline',
  createDisinfection: 'spray-bottle',
  editDisinfection: 'spray-bottle',
};

export function formatWriteTitle(write: CaseWrite): string {
  const { t } = i18n;
  switch (write.type) {
    case 'transitionCase':
      return write.body.collectorId
        ? t('assign.title')
        : t('sync.write.transitionCase', { status: t(`terms.status.${write.body.toStatus}`) });
    case 'createEarTag':
      return t('sync.write.createEarTag', { tagNo: formatEarTag(write.body.tagNo) });
    case 'createPhoto':
      return t('photos.label', { kind: t(`terms.photoKind.${write.body.kind}`) });
    case 'createDisinfection':
      return t('sync.write.createDisinfection', { place: t(`terms.place.${write.body.place}`) });
    default:
      return t(`sync.write.${write.type}`);
  }
}

/** Returns who last changed the server's copy, and when. */
export function findLastChange({ events, revisions }: Case): { name: string; at: string } | undefined {
  const [latest] = [...events, ...revisions].sort((first, second) => Date.parse(second.at) - Date.parse(first.at));
  return latest && { name: latest.by.name, at: latest.at };
}

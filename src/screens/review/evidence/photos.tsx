import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { useNow } from '@/components/NowContext';
import { Text } from '@/components/Text';
import { joinDetails } from '@/format/listText';
import { formatTime } from '@/format/timeText';
import { PhotoThumbnail } from '@/screens/photos/PhotoThumbnail';
import { selectCase } from '@/store/cases';
import { useAppSelector } from '@/store/hooks';
import type { Photo, PhotoKind } from '@/types/api';

import type { EvidenceProps } from './types';

/** Trace shows them all. */
const MAX_ROW_PHOTO_COUNT = 3;
const LOAD_KINDS: PhotoKind[] = ['carcass', 'receipt', 'site'];

export function PhotoRow({ photos }: { photos: Photo[] }): ReactNode {
  const { t } = useTranslation();
  if (photos.length === 0) return null;
  return (
    <View className="flex-row gap-2">
      {photos.slice(0, MAX_ROW_PHOTO_COUNT).map((photo) => (
        <View key={photo.id} className="max-w-[50%] flex-1 gap-0.5">
          <PhotoThumbnail photo={photo} className="aspect-[4/3]" />
          <Text variant="caption" color="secondary">
            {t(`terms.photoKind.${photo.kind}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

/** The load at the farm and at the plant, and the site. Late photos count: they are still what was seen there. */
export function CasePhotos({ record }: Pick<EvidenceProps, 'record'>): ReactNode {
  const photos = record.photos.filter(({ voidReason }) => !voidReason);
  return <PhotoRow photos={LOAD_KINDS.flatMap((kind) => photos.find((photo) => photo.kind === kind) ?? [])} />;
}

export function UnreadablePhoto({ anomaly, record }: EvidenceProps): ReactNode {
  const { t } = useTranslation();
  const photo = record.photos.find(({ id }) => id === anomaly.figures.photoId);
  return (
    <View className="w-1/2 flex-row">
      <CaptionedPhoto label={t(`terms.photoKind.${photo?.kind ?? 'carcass'}`)} photo={photo}>
        <Placeholder icon="image-broken-variant" text={t('review.evidence.unreadable')} />
      </CaptionedPhoto>
    </View>
  );
}

/** A carcass photo beside the earlier one that it repeats. The row of the other case fetches that case. */
export function PhotoPair({ anomaly: { figures, otherCaseId }, record }: EvidenceProps): ReactNode {
  const { t } = useTranslation();
  const photo = record.photos.find(({ id }) => id === figures.photoId);
  const otherPhoto = useAppSelector((state) => {
    const otherPhotos = otherCaseId ? selectCase(state, otherCaseId)?.photos : undefined;
    // An anomaly of an earlier release names no other photo, and was raised only for the same file.
    return otherPhotos?.find(({ id, remoteKey }) =>
      figures.otherPhotoId ? id === figures.otherPhotoId : remoteKey === photo?.remoteKey,
    );
  });

  return (
    <View className="flex-row gap-2">
      <CaptionedPhoto label={t('review.evidence.earlierPhoto')} photo={otherPhoto}>
        {otherPhoto ? (
          <PhotoThumbnail photo={otherPhoto} className="aspect-[4/3]" />
        ) : (
          <Placeholder
            icon={otherCaseId ? 'cloud-off-outline' : 'lock-outline'}
            text={t(otherCaseId ? 'review.evidence.needsSignal' : 'review.evidence.outsideArea')}
          />
        )}
      </CaptionedPhoto>
      <CaptionedPhoto label={t('review.evidence.thisCase')} photo={photo}>
        {photo && <PhotoThumbnail photo={photo} className="aspect-[4/3]" />}
      </CaptionedPhoto>
    </View>
  );
}

function CaptionedPhoto({ label, photo, children }: { label: string; photo?: Photo; children: ReactNode }): ReactNode {
  const now = useNow();
  return (
    <View className="flex-1 gap-0.5">
      {children}
      <Text variant="labelStrong" className="pt-0.5">
        {label}
      </Text>
      {photo && (
        <Text variant="caption" color="secondary">
          {joinDetails(formatTime(photo.takenAt, now), photo.by.name)}
        </Text>
      )}
    </View>
  );
}

function Placeholder({ icon, text }: { icon: IconName; text: string }): ReactNode {
  return (
    <View className="aspect-[4/3] items-center justify-center gap-1 rounded-xl bg-mist p-2">
      <Icon name={icon} size={24} color="secondary" />
      <Text variant="caption" color="secondary" className="text-center">
        {text}
      </Text>
    </View>
  );
}

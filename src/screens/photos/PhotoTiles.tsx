import { useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import { Children, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Pressable } from '@/components/Pressable';
import { Text } from '@/components/Text';
import { useUserServices } from '@/services/ServicesContext';
import type { Photo, PhotoKind } from '@/types/api';

import { PhotoImage } from './PhotoImage';
import { usePhotoItem } from './usePhotoItem';

/** Lays tiles out three to a row. */
export function PhotoTileGrid({ children }: { children: ReactNode }): ReactNode {
  return (
    <View className="-m-1 flex-row flex-wrap">
      {Children.map(children, (tile) => tile && <View className="w-1/3 p-1">{tile}</View>)}
    </View>
  );
}

/** A photo with its kind and the state of its upload. */
export function PhotoTile({ photo }: { photo: Photo }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { outbox } = useUserServices();
  const item = usePhotoItem(photo);
  const hasFailed = item?.state === 'failed';

  return (
    <View className={clsx('grow overflow-hidden rounded-2xl border', hasFailed ? 'border-danger' : 'border-border')}>
      <Pressable
        role="button"
        aria-label={t('photos.label', { kind: t(`terms.photoKind.${photo.kind}`) })}
        onPress={() => navigation.navigate('PhotoViewer', { caseId: photo.caseId, photoId: photo.id })}
        className="h-[104px] bg-mist active:opacity-70"
      >
        <PhotoImage photo={photo} size="thumbnail" />
      </Pressable>
      {hasFailed && (
        <Button
          isCompact
          variant="floating"
          icon="refresh"
          label={t('common.retry')}
          onPress={() => outbox.retry(item.id)}
          className="absolute inset-x-1 top-12 px-1"
        />
      )}
      <View className="items-start gap-1 p-1.5">
        <Text variant="captionStrong" className="px-0.5">
          {t(`terms.photoKind.${photo.kind}`)}
        </Text>
        {!item && <Badge icon="cloud-check-outline" tone="success" label={t('photos.uploaded')} />}
        {item && !hasFailed && <Badge icon="clock-outline" tone="warning" label={t('photos.pending')} />}
        {hasFailed && <Badge icon="alert-circle" tone="danger" label={t('photos.failed')} />}
      </View>
    </View>
  );
}

/** Stands where a required photo is missing, and takes it. */
export function MissingPhotoTile({ kind, onPress }: { kind: PhotoKind; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const kindName = t(`terms.photoKind.${kind}`);
  return (
    <Pressable
      role="button"
      aria-label={t('photos.add', { kind: kindName })}
      onPress={onPress}
      className="min-h-[162px] grow items-center justify-center gap-1 rounded-2xl border border-dashed border-secondary bg-input p-1 active:opacity-70"
    >
      <Icon name="camera-plus-outline" size={28} color="brand" />
      <Text variant="labelStrong" className="text-center">
        {kindName}
      </Text>
      <Text variant="caption" color="secondary">
        {t('photos.required')}
      </Text>
    </Pressable>
  );
}

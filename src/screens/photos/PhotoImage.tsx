import { Image } from 'expo-image';
import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { useDevice } from '@/device/DeviceContext';
import { runInBackground } from '@/services/background';
import { useUserServices } from '@/services/ServicesContext';
import { selectIsOffline } from '@/store/connection';
import { useAppSelector } from '@/store/hooks';
import type { Photo, PhotoSize } from '@/types/api';

import { usePhotoItem } from './usePhotoItem';

interface PhotoImageProps {
  photo: Pick<Photo, 'id' | 'caseId' | 'kind'>;
  size: PhotoSize;
  onError?: () => void;
}

/** Fills its parent with the phone's file until the photo is uploaded, and with the server's after that. */
export function PhotoImage({ photo, size, onError }: PhotoImageProps): ReactNode {
  const { t } = useTranslation();
  const { photoFiles } = useDevice();
  const { api } = useUserServices();
  const isLocal = usePhotoItem(photo) !== undefined;
  const isOffline = useAppSelector(selectIsOffline);
  const [localUri, setLocalUri] = useState<string>();
  const remoteSource = useMemo(() => api.getPhotoSource(photo.id, size), [api, photo.id, size]);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (isLocal) runInBackground(photoFiles.getUri(photo.id).then(setLocalUri));
  }, [isLocal, photo.id, photoFiles]);

  return (
    <View className="flex-1 items-center justify-center">
      <Icon name="image-outline" size={24} color="input-border" />
      <Image
        // An image that failed without signal loads again when the signal returns.
        key={String(hasFailed && isOffline)}
        accessibilityLabel={t('photos.label', { kind: t(`terms.photoKind.${photo.kind}`) })}
        source={isLocal ? localUri : remoteSource}
        contentFit={size === 'thumbnail' ? 'cover' : 'contain'}
        style={StyleSheet.absoluteFill}
        onError={() => {
          setHasFailed(true);
          onError?.();
        }}
      />
    </View>
  );
}

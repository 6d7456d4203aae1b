import { useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconCircle } from '@/components/Icon';
import { Pressable } from '@/components/Pressable';
import { Text } from '@/components/Text';
import { isValidRecord } from '@/domain/caseFacts';
import { syncStyles } from '@/screens/shared/syncStyles';
import type { Photo } from '@/types/api';

import { PhotoImage } from './PhotoImage';
import { usePhotoItem } from './usePhotoItem';

/** A small photo that opens the viewer. className gives its size. */
export function PhotoThumbnail({ photo, className }: { photo: Photo; className: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const item = usePhotoItem(photo);
  return (
    <Pressable
      role="button"
      aria-label={t('photos.label', { kind: t(`terms.photoKind.${photo.kind}`) })}
      onPress={() => navigation.navigate('PhotoViewer', { caseId: photo.caseId, photoId: photo.id })}
      className={clsx('overflow-hidden rounded-xl bg-mist active:opacity-70', className)}
    >
      <PhotoImage photo={photo} size="thumbnail" />
      {item && (
        <View className="absolute right-1 top-1">
          <IconCircle name={syncStyles[item.state].icon} tone={syncStyles[item.state].tone} size={24} />
        </View>
      )}
      {!isValidRecord(photo) && (
        <View className="absolute inset-x-0 bottom-0 bg-slate py-0.5">
          <Text variant="captionStrong" color="white" className="text-center">
            {t(photo.voidReason ? 'terms.voided' : 'terms.late')}
          </Text>
        </View>
      )}
    </Pressable>
  );
}

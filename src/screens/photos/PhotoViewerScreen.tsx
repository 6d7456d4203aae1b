import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ResumableZoom } from 'react-native-zoom-toolkit';

import { Button } from '@/components/Button';
import { Header } from '@/components/Header';
import { IconButton } from '@/components/IconButton';
import { useNow } from '@/components/NowContext';
import { Text } from '@/components/Text';
import { canVoidPhoto } from '@/domain/caseAccess';
import { getPosition } from '@/domain/distance';
import { buildDraftKey } from '@/domain/drafts';
import { formatCaseNo } from '@/format/caseText';
import { listOtherTimes } from '@/format/historyText';
import { formatCoordinates } from '@/format/numberText';
import { formatSignedLoad } from '@/format/slipContent';
import { formatDayAndTime } from '@/format/timeText';
import { CaseLoader } from '@/screens/shared/CaseLoader';
import { ReasonDialog } from '@/screens/shared/ReasonDialog';
import { useUser, useUserServices } from '@/services/ServicesContext';
import type { Case, Photo } from '@/types/api';
import type { ScreenProps } from '@/types/navigation';
import { buildPhotoVoidingWrite } from '@/writes/kinds/photos';

import { PhotoImage } from './PhotoImage';

export function PhotoViewerScreen({ route }: ScreenProps<'PhotoViewer'>): ReactNode {
  const { t } = useTranslation();
  return (
    <CaseLoader caseId={route.params.caseId} title={t('photos.title')}>
      {(record) => <PhotoViewer record={record} firstPhotoId={route.params.photoId} />}
    </CaseLoader>
  );
}

function PhotoViewer({ record, firstPhotoId }: { record: Case; firstPhotoId: string }): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const user = useUser();
  const now = useNow();
  const { outbox } = useUserServices();
  const [photoId, setPhotoId] = useState(firstPhotoId);
  const [isVoiding, setIsVoiding] = useState(false);
  const { photos } = record;
  const index = Math.max(
    0,
    photos.findIndex(({ id }) => id === photoId),
  );
  const photo = photos[index];
  if (!photo) return <Header title={t('photos.title')} />;

  const showAdjacentPhoto = (step: number): void =>
    setPhotoId(photos.at((index + step) % photos.length)?.id ?? photoId);
  const position = getPosition(photo);
  const voidButton = canVoidPhoto(user, record, photo) && (
    <IconButton icon="trash-can-outline" accessibilityLabel={t('photos.void')} onPress={() => setIsVoiding(true)} />
  );
  const captions = [
    `${formatDayAndTime(photo.takenAt, now)} · ${photo.by.name}`,
    ...listOtherTimes(photo, now),
    photo.signedFigures && t('slip.signedFor', { load: formatSignedLoad(photo.signedFigures) }),
    position && formatCoordinates(position),
    formatCaseNo(record),
    photo.voidReason && `${t('terms.voided')} · ${photo.voidReason}`,
    photo.isLate && t('terms.late'),
  ];

  return (
    <View className="flex-1 bg-ink" style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}>
      <StatusBar style="light" />
      <Header
        isOnDark
        title={t('photos.label', { kind: t(`terms.photoKind.${photo.kind}`) })}
        subtitle={t('photos.position', { index: index + 1, total: photos.length })}
        action={voidButton}
      />
      <ZoomablePhoto key={photo.id} photo={photo} />
      <View className="flex-row items-center gap-2 p-4">
        {photos.length > 1 && (
          <IconButton
            icon="chevron-left"
            accessibilityLabel={t('photos.previous')}
            onPress={() => showAdjacentPhoto(-1)}
          />
        )}
        <Text variant="label" color="secondary-on-slate" className="flex-1 text-center">
          {captions.filter(Boolean).join('\n')}
        </Text>
        {photos.length > 1 && (
          <IconButton icon="chevron-right" accessibilityLabel={t('photos.next')} onPress={() => showAdjacentPhoto(1)} />
        )}
      </View>
      {isVoiding && (
        <ReasonDialog
          draftKey={buildDraftKey('reason', record.id, photo.id)}
          tone="danger"
          title={t('photos.voidQuestion')}
          message={t('photos.voidDetail')}
          suggestions={Object.values(t('photos.voidReasons', { returnObjects: true }))}
          confirmLabel={t('photos.void')}
          onConfirm={(voidReason) => outbox.add(record.id, buildPhotoVoidingWrite(photo, voidReason))}
          onClose={() => setIsVoiding(false)}
        />
      )}
    </View>
  );
}

function ZoomablePhoto({ photo }: { photo: Photo }): ReactNode {
  const { t } = useTranslation();
  const [size, setSize] = useState({ width: 0, height: 0 });
  const [hasFailed, setHasFailed] = useState(false);

  if (hasFailed) {
    return (
      <View className="flex-1 items-center justify-center gap-4">
        <Text color="white">{t('photos.unavailable')}</Text>
        <Button variant="onDark" icon="refresh" label={t('common.retry')} onPress={() => setHasFailed(false)} />
      </View>
    );
  }
  return (
    <View
      className="flex-1 overflow-hidden"
      onLayout={({ nativeEvent: { layout } }) => setSize({ width: layout.width, height: layout.height })}
    >
      <ResumableZoom>
        <View style={size}>
          <PhotoImage photo={photo} size="original" onError={() => setHasFailed(true)} />
        </View>
      </ResumableZoom>
    </View>
  );
}

import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { logError } from '@/api/ApiError';
import { Chip } from '@/components/Chip';
import { FullScreenModal } from '@/components/FullScreenModal';
import { Pressable } from '@/components/Pressable';
import { Text } from '@/components/Text';
import { useGuardedPress } from '@/components/useGuardedPress';
import { shrinkPhoto } from '@/device/shrinkPhoto';
import type { CameraHandle } from '@/device/types';
import { CameraFrame } from '@/screens/shared/CameraFrame';
import { vibrateForScan } from '@/screens/shared/scanFeedback';
import { useUserServices } from '@/services/ServicesContext';
import { colors } from '@/theme';
import type { CameraPhotoKind } from '@/types/api';

interface CameraModalProps {
  caseId: string;
  kind: CameraPhotoKind;
  /** The kinds that the user can switch between. */
  kinds: CameraPhotoKind[];
  onKindChange: (kind: CameraPhotoKind) => void;
  /** Called once the photo is stored on the phone and queued. */
  onPhotoAdded: (photoId: string) => void;
  onClose: () => void;
}

export function CameraModal({ caseId, kind, kinds, onKindChange, onPhotoAdded, onClose }: CameraModalProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { photos } = useUserServices();
  const cameraRef = useRef<CameraHandle>(null);
  const [hasFailed, setHasFailed] = useState(false);
  const title = t('photos.label', { kind: t(`terms.photoKind.${kind}`) });

  async function capturePhoto(): Promise<void> {
    if (!cameraRef.current) return;
    setHasFailed(false);
    try {
      const uri = await shrinkPhoto(await cameraRef.current.takePicture());
      onPhotoAdded(await photos.addPhoto(caseId, kind, uri));
      vibrateForScan('accepted');
    } catch (error) {
      logError(error);
      setHasFailed(true);
    }
  }

  return (
    <FullScreenModal title={title} onClose={onClose}>
      <CameraFrame isCameraOn ref={cameraRef} title={title} onBack={onClose}>
        <View className="flex-1 items-center justify-end p-4">
          <View
            role={hasFailed ? 'alert' : undefined}
            className={`rounded-3xl px-4 py-2 ${hasFailed ? 'bg-danger' : 'bg-action'}`}
          >
            <Text variant="label" color="white" className="text-center">
              {hasFailed ? t('photos.captureFailed') : t(`photos.hint.${kind}`)}
            </Text>
          </View>
        </View>
        <View className="items-center gap-4 bg-ink px-4 pt-4" style={{ paddingBottom: insets.bottom + 16 }}>
          {kinds.length > 1 && (
            <View role="radiogroup" aria-label={t('photos.kind')} className="flex-row gap-2 self-stretch">
              {kinds.map((choice) => (
                <Chip
                  key={choice}
                  label={t(`terms.photoKind.${choice}`)}
                  isSelected={choice === kind}
                  onPress={() => onKindChange(choice)}
                  className="grow"
                />
              ))}
            </View>
          )}
          <ShutterButton onPress={capturePhoto} />
        </View>
      </CameraFrame>
    </FullScreenModal>
  );
}

function ShutterButton({ onPress }: { onPress: () => Promise<void> }): ReactNode {
  const { t } = useTranslation();
  const { isBusy, handlePress } = useGuardedPress(onPress);
  return (
    <Pressable
      role="button"
      aria-label={t('photos.shutter')}
      aria-busy={isBusy}
      onPress={handlePress}
      className="rounded-full border-4 border-white p-1 active:opacity-70"
    >
      <View className="size-16 items-center justify-center rounded-full bg-white">
        {isBusy && <ActivityIndicator aria-hidden color={colors.ink} />}
      </View>
    </Pressable>
  );
}

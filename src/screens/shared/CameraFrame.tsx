import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Header } from '@/components/Header';
import { IconButton } from '@/components/IconButton';
import { useDevice } from '@/device/DeviceContext';
import type { CameraPreviewProps } from '@/device/types';

interface CameraFrameProps extends Omit<CameraPreviewProps, 'isTorchOn'> {
  title: string;
  subtitle?: string;
  onBack?: () => void;
  isCameraOn: boolean;
  /** Drawn over the preview, under the header. */
  children?: ReactNode;
}

/** The camera preview with its header and torch. The camera is released while the screen is not in focus. */
export function CameraFrame({
  title,
  subtitle,
  onBack,
  isCameraOn,
  children,
  ...previewProps
}: CameraFrameProps): ReactNode {
  const { t } = useTranslation();
  const { camera } = useDevice();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const [isTorchOn, setIsTorchOn] = useState(false);

  const torchButton = isCameraOn && (
    <IconButton
      icon={isTorchOn ? 'flashlight-off' : 'flashlight'}
      color="action"
      background={isTorchOn ? 'white' : 'highlight'}
      accessibilityLabel={t('common.torch')}
      onPress={() => setIsTorchOn(!isTorchOn)}
    />
  );

  return (
    <View className="flex-1 overflow-hidden bg-slate">
      {isFocused && <StatusBar style="light" />}
      {isCameraOn && isFocused && <camera.Preview {...previewProps} isTorchOn={isTorchOn} />}
      <View className="bg-scrim" style={{ paddingTop: insets.top }}>
        <Header isOnDark title={title} subtitle={subtitle} onBack={onBack} action={torchButton} />
      </View>
      {children}
    </View>
  );
}

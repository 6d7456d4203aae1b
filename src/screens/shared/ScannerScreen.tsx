import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { KeyboardAvoidingView, useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/Button';
import { ScanFrame } from '@/components/ScanFrame';
import { Text } from '@/components/Text';
import { BottomPanel } from '@/components/ToastLayout';

import { CameraFrame } from './CameraFrame';
import { usePermission } from './usePermission';
import { useScanFilter } from './useScanFilter';

/** What the sheet leaves for the header while the keyboard is open. */
const HEADER_HEIGHT = 88;

interface ScannerScreenProps {
  title: string;
  subtitle?: string;
  hint: string;
  /** The camera's height as a fraction of the window's. */
  cameraHeightRatio: number;
  onCodeScanned: (text: string) => void;
  onBack?: () => void;
  footer: ReactNode;
  children: ReactNode;
}

/** A scanner above a white sheet. The sheet works without the camera, and takes its room while the keyboard is open. */
export function ScannerScreen({
  hint,
  cameraHeightRatio,
  onCodeScanned,
  footer,
  children,
  ...headerProps
}: ScannerScreenProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const { status, ensurePermission, permissionModal } = usePermission('camera');
  const handleCode = useScanFilter(onCodeScanned);
  const isCameraOn = status === 'granted';

  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      <View style={{ height: isKeyboardVisible ? insets.top + HEADER_HEIGHT : height * cameraHeightRatio }}>
        <CameraFrame
          {...headerProps}
          isCameraOn={isCameraOn}
          onCodeScanned={isKeyboardVisible ? undefined : handleCode}
        >
          <View className="flex-1 justify-center">
            {!isKeyboardVisible && isCameraOn && <ScanFrame hint={hint} />}
            {!isKeyboardVisible && !isCameraOn && status !== undefined && (
              <View className="items-center gap-3 px-6 pb-6">
                <Text variant="bodyStrong" color="white" className="text-center">
                  {t('permissions.camera.blockedTitle')}
                </Text>
                <Button
                  isCompact
                  variant="highlight"
                  icon="camera-outline"
                  label={t('permissions.camera.title')}
                  onPress={ensurePermission}
                />
              </View>
            )}
          </View>
        </CameraFrame>
      </View>
      <View
        className="-mt-6 flex-1 overflow-hidden rounded-t-3xl bg-white"
        style={{ paddingBottom: isKeyboardVisible ? 0 : insets.bottom }}
      >
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-3 p-4">
          {children}
        </ScrollView>
        <BottomPanel className="gap-2 border-t border-border px-4 py-3">{footer}</BottomPanel>
      </View>
      {permissionModal}
    </KeyboardAvoidingView>
  );
}

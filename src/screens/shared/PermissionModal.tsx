import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/Button';
import { FullScreenModal } from '@/components/FullScreenModal';
import { Hint } from '@/components/Hint';
import { Icon, IconCircle, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';

export type PermissionName = 'camera' | 'location' | 'backgroundLocation' | 'notifications';

export const permissionIcons: Record<PermissionName, Record<'main' | 'first' | 'second', IconName>> = {
  camera: { main: 'camera-outline', first: 'image-outline', second: 'barcode-scan' },
  location: { main: 'crosshairs-gps', first: 'map-marker-check-outline', second: 'map-outline' },
  backgroundLocation: { main: 'map-marker-path', first: 'truck-check-outline', second: 'timer-outline' },
  notifications: { main: 'bell-outline', first: 'clipboard-text-outline', second: 'bell-sleep-outline' },
};

interface PermissionModalProps {
  name: PermissionName;
  /** The system will not prompt again, so the way on is through Settings. */
  isBlocked: boolean;
  onContinue: () => unknown;
  onClose: () => void;
}

/** Says why the app needs a permission, before the system asks for it. */
export function PermissionModal({ name, isBlocked, onContinue, onClose }: PermissionModalProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const title = t(`permissions.${name}.${isBlocked ? 'blockedTitle' : 'title'}`);

  return (
    <FullScreenModal title={title} onClose={onClose}>
      <StatusBar style="light" />
      <View className="flex-1 bg-ink" style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}>
        <ScrollView contentContainerClassName="grow justify-center gap-3 p-4">
          <View className="items-center gap-4 pb-3">
            <IconCircle isFilled name={permissionIcons[name].main} tone="brand" size={96} />
            <Text role="heading" variant="display" color="white" className="text-center">
              {title}
            </Text>
          </View>
          {(['first', 'second'] as const).map((ordinal) => (
            <View key={ordinal} className="flex-row gap-3 rounded-2xl bg-slate p-4">
              <Icon name={permissionIcons[name][ordinal]} size={24} color="highlight" />
              <View className="flex-1">
                <Text variant="bodyStrong" color="white">
                  {t(`permissions.${name}.${ordinal}ReasonTitle`)}
                </Text>
                <Text variant="label" color="secondary-on-slate">
                  {t(`permissions.${name}.${ordinal}Reason`)}
                </Text>
              </View>
            </View>
          ))}
          <Hint text={t(`permissions.${name}.consequence`)} color="secondary-on-slate" />
        </ScrollView>
        <View className="gap-2 px-4 py-3">
          <Button
            variant="highlight"
            label={t(isBlocked ? 'permissions.openSettings' : 'permissions.continue')}
            onPress={onContinue}
          />
          <Button variant="onDark" label={t('permissions.notNow')} onPress={onClose} />
        </View>
      </View>
    </FullScreenModal>
  );
}

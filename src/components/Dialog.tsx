import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Tone } from '@/theme';

import { Button } from './Button';
import { IconCircle, type IconName } from './Icon';
import { NativeModal } from './NativeModal';
import { Text } from './Text';

export interface DialogProps {
  title: string;
  message?: string;
  icon?: IconName;
  tone?: Tone;
  /** Without it the dialog has only its close button. */
  confirmation?: { label: string; onPress: () => unknown };
  closeLabel?: string;
  /** Also called by Android's Back. */
  onClose: () => void;
  children?: ReactNode;
}

/** A white card on a dimmed screen. It is open while it is rendered. */
export function Dialog(props: DialogProps): ReactNode {
  const { title, message, icon, tone = 'neutral', confirmation, closeLabel, onClose, children } = props;
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  return (
    <NativeModal isTransparent title={title} onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <View
          className="flex-1 justify-center bg-scrim px-4"
          style={{ paddingTop: insets.top + 8, paddingBottom: insets.bottom + 8 }}
        >
          <View className="max-h-full w-full max-w-md self-center rounded-3xl bg-white">
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-3 px-4 pb-1 pt-6">
              <View className="items-center gap-2">
                {icon && <IconCircle name={icon} tone={tone} size={48} />}
                <Text role="heading" variant="title" className="text-center">
                  {title}
                </Text>
                {message !== undefined && (
                  <Text variant="label" color="secondary" className="text-center">
                    {message}
                  </Text>
                )}
              </View>
              {children}
            </ScrollView>
            <View className="flex-row gap-2 p-4">
              <Button
                variant="outline"
                label={closeLabel ?? t(confirmation ? 'common.cancel' : 'common.close')}
                onPress={onClose}
                className="flex-1"
              />
              {confirmation && (
                <Button variant={tone === 'danger' ? 'danger' : 'primary'} {...confirmation} className="flex-1" />
              )}
            </View>
          </View>
        </View>
      </KeyboardAvoidingView>
    </NativeModal>
  );
}

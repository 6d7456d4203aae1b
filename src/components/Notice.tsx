import type { ReactNode } from 'react';
import { View } from 'react-native';

import { colors, type Tone, toneColors } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface NoticeProps {
  tone: Tone;
  icon: IconName;
  title: string;
  message?: string;
  /** Sits to the right of the text. */
  action?: ReactNode;
  /** Sits under the text, at full width. */
  children?: ReactNode;
}

/** A tinted card that explains a state. */
export function Notice({ tone, icon, title, message, action, children }: NoticeProps): ReactNode {
  const { foreground, background } = toneColors[tone];
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      className="gap-2 rounded-2xl p-3"
      style={{ backgroundColor: colors[background] }}
    >
      <View className="flex-row items-center gap-2">
        <View className="flex-1 flex-row gap-2">
          <Icon name={icon} size={22} color={foreground} />
          <View className="flex-1">
            <Text variant="bodyStrong" color={foreground}>
              {title}
            </Text>
            {message !== undefined && <Text variant="label">{message}</Text>}
          </View>
        </View>
        {action}
      </View>
      {children}
    </View>
  );
}

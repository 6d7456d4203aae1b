import type { ReactNode } from 'react';
import { View } from 'react-native';

import { colors, type Tone, toneColors } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface BadgeProps {
  label: string;
  icon: IconName;
  tone: Tone;
}

/** A state shown by icon and word as well as by colour. */
export function Badge(props: BadgeProps): ReactNode {
  const backgroundColor = props.tone === 'neutral' ? colors.panel : colors[toneColors[props.tone].background];
  return (
    <View className="min-h-badge justify-center rounded-full px-2" style={{ backgroundColor }}>
      <InlineStatus {...props} />
    </View>
  );
}

/** A badge without its pill, for use within a row's text. */
export function InlineStatus({ label, icon, tone }: BadgeProps): ReactNode {
  const { foreground } = toneColors[tone];
  return (
    <View className="flex-row items-center gap-1">
      <Icon name={icon} size={14} color={foreground} />
      <Text variant="captionStrong" color={foreground} className="shrink">
        {label}
      </Text>
    </View>
  );
}

import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/theme';

import { IconCircle, type IconName } from './Icon';
import { Text } from './Text';

interface TimelineEntryProps {
  icon: IconName;
  tone?: Tone;
  isFilled?: boolean;
  title: string;
  time?: string;
  details: string[];
  /** The last entry has no line to a next one. */
  isLast: boolean;
  /** Larger text, for a timeline that is the screen's main content. */
  isProminent?: boolean;
  children?: ReactNode;
}

export function TimelineEntry({
  icon,
  tone,
  isFilled,
  title,
  time,
  details,
  isLast,
  isProminent = false,
  children,
}: TimelineEntryProps): ReactNode {
  return (
    <View className="flex-row gap-3">
      <View className="items-center">
        <IconCircle name={icon} tone={tone} isFilled={isFilled} size={isProminent ? 34 : 30} />
        {!isLast && <View className="w-0.5 flex-1 bg-border" />}
      </View>
      <View className="flex-1 pb-3">
        <View className="flex-row items-center justify-between gap-2">
          <Text variant={isProminent ? 'bodyStrong' : 'labelStrong'} className="shrink">
            {title}
          </Text>
          <Text variant="caption" color="secondary">
            {time}
          </Text>
        </View>
        {details.map((detail, index) => (
          <Text key={index} variant={isProminent ? 'label' : 'caption'} color="secondary">
            {detail}
          </Text>
        ))}
        {children}
      </View>
    </View>
  );
}

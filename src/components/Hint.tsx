import { clsx } from 'clsx';
import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import type { ColorName } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface HintProps {
  text: string;
  icon?: IconName;
  color?: ColorName;
  isCentered?: boolean;
}

/** One line of guidance beside an icon. A screen reader announces a red one when it appears. */
export function Hint({
  text,
  icon = 'information-outline',
  color = 'secondary',
  isCentered = false,
}: HintProps): ReactNode {
  // Neither VoiceOver nor TalkBack reads a view out because of its alert role.
  useEffect(() => {
    if (color === 'danger') AccessibilityInfo.announceForAccessibility(text);
  }, [color, text]);

  return (
    <View
      role={color === 'danger' ? 'alert' : undefined}
      className={clsx('flex-row gap-1.5', isCentered && 'justify-center')}
    >
      <View className="pt-px">
        <Icon name={icon} size={18} color={color} />
      </View>
      <Text variant="label" color={color} className="shrink">
        {text}
      </Text>
    </View>
  );
}

export function ErrorHint({ text }: { text: string | undefined }): ReactNode {
  return text !== undefined && <Hint text={text} icon="alert-circle-outline" color="danger" />;
}

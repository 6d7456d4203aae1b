import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { type ColorName, colors, floatingShadow } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Pressable } from './Pressable';
import { useGuardedPress } from './useGuardedPress';

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => unknown;
  color?: ColorName;
  background?: ColorName;
  size?: number;
  /** Casts a shadow, for use over a map. */
  isFloating?: boolean;
}

export function IconButton(props: IconButtonProps): ReactNode {
  const {
    icon,
    accessibilityLabel,
    onPress,
    color = 'ink',
    background = 'mist',
    size = 48,
    isFloating = false,
  } = props;
  const { isBusy, handlePress } = useGuardedPress(onPress);
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={handlePress}
      className="items-center justify-center rounded-full active:opacity-70"
      style={{ width: size, height: size, backgroundColor: colors[background], ...(isFloating && floatingShadow) }}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        <Icon name={icon} size={size / 2} color={color} />
      )}
    </Pressable>
  );
}

import type { ReactNode } from 'react';
import {
  type GestureResponderEvent,
  // eslint-disable-next-line no-restricted-imports -- This is the one wrapper of React Native's Pressable.
  Pressable as NativePressable,
  type PressableProps as NativePressableProps,
} from 'react-native';

import { type TapPosition, useAcceptTap } from './DoubleTap';

interface PressableProps extends Omit<NativePressableProps, 'onPress'> {
  onPress?: () => void;
  /** For a control that stays where it is and is meant to be tapped in quick succession, such as a stepper. */
  isRepeatable?: boolean;
}

/** Returns undefined for a press by a screen reader or a keyboard, whose coordinates are missing or zero. */
function getTapPosition(event?: GestureResponderEvent): TapPosition | undefined {
  const { pageX, pageY } = event?.nativeEvent ?? {};
  return pageX && pageY ? { x: pageX, y: pageY } : undefined;
}

/** The base of every control. It ignores the second half of a double tap. */
export function Pressable({ onPress, isRepeatable = false, ...props }: PressableProps): ReactNode {
  const acceptTap = useAcceptTap();

  function handlePress(event?: GestureResponderEvent): void {
    const position = getTapPosition(event);
    if (!position || acceptTap({ position, isRepeatable })) onPress?.();
  }

  return <NativePressable {...props} onPress={handlePress} />;
}

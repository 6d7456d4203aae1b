import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { type ColorName, colors, type Tone, toneColors } from '@/theme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

export const iconFont = MaterialCommunityIcons.font;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** An icon is decoration. The text or the control around it carries the meaning for a screen reader. */
export function Icon({ name, size = 20, color = 'ink' }: IconProps): ReactNode {
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={colors[color]} />;
}

interface IconCircleProps {
  name: IconName;
  tone?: Tone;
  size?: number;
  /** Draws a white icon on the tone's strong colour. */
  isFilled?: boolean;
  /** Adds a ring, for use on the tone's own tint. */
  isOutlined?: boolean;
}

export function IconCircle({
  name,
  tone = 'neutral',
  size = 40,
  isFilled = false,
  isOutlined = false,
}: IconCircleProps): ReactNode {
  const { foreground, background } = toneColors[tone];
  return (
    <View
      className="items-center justify-center rounded-full"
      style={{
        width: size,
        height: size,
        backgroundColor: colors[isFilled ? foreground : background],
        borderColor: colors[foreground],
        borderWidth: isOutlined ? 1.5 : 0,
      }}
    >
      <Icon name={name} size={Math.round(size * 0.56)} color={isFilled ? 'white' : foreground} />
    </View>
  );
}

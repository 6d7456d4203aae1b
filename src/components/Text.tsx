import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { type ColorName, colors } from '@/theme';

const variantClasses = {
  display: 'text-2xl font-extrabold',
  heading: 'text-xl font-bold',
  title: 'text-lg font-bold',
  body: 'text-base font-medium',
  bodyStrong: 'text-base font-bold',
  label: 'text-sm font-medium',
  labelStrong: 'text-sm font-bold',
  caption: 'text-xs font-medium',
  captionStrong: 'text-xs font-bold',
};

/** Every layout holds up to this system font scale. */
export const MAX_FONT_SCALE = 1.5;

interface TextProps extends Omit<NativeTextProps, 'style'> {
  variant?: keyof typeof variantClasses;
  color?: ColorName;
}

export function Text({ variant = 'body', color = 'ink', className, ...props }: TextProps): ReactNode {
  return (
    <NativeText
      className={clsx(variantClasses[variant], className)}
      style={{ color: colors[color], fontVariant: ['tabular-nums'] }}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
    />
  );
}

import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { type ColorName, colors, floatingShadow } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';
import { useGuardedPress } from './useGuardedPress';

const variants = {
  primary: { className: 'bg-action', color: 'white' },
  outline: { className: 'border border-action bg-white', color: 'ink' },
  tint: { className: 'bg-brand-tint', color: 'brand' },
  danger: { className: 'bg-danger', color: 'white' },
  dangerTint: { className: 'bg-danger-tint', color: 'danger' },
  floating: { className: 'bg-white', color: 'ink' },
  highlight: { className: 'bg-highlight', color: 'action' },
  onDark: { className: 'border border-slate-divider', color: 'white' },
} satisfies Record<string, { className: string; color: ColorName }>;

interface ButtonProps {
  label: string;
  /** While a returned promise is pending, the button shows progress and ignores presses. */
  onPress: () => unknown;
  icon?: IconName;
  variant?: keyof typeof variants;
  /** A compact button sits beside other content. */
  isCompact?: boolean;
  accessibilityLabel?: string;
  className?: string;
}

export function Button(props: ButtonProps): ReactNode {
  const { label, onPress, icon, variant = 'primary', isCompact = false, accessibilityLabel = label, className } = props;
  const { isBusy, handlePress } = useGuardedPress(onPress);
  const { color } = variants[variant];

  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      onPress={handlePress}
      style={variant === 'floating' ? floatingShadow : undefined}
      className={clsx(
        'flex-row items-center justify-center gap-2 rounded-full px-4 py-1 active:opacity-70',
        isCompact ? 'min-h-touch' : 'min-h-button',
        variants[variant].className,
        className,
      )}
    >
      {isBusy ? <ActivityIndicator aria-hidden color={colors[color]} /> : icon && <Icon name={icon} color={color} />}
      <Text variant={isCompact ? 'labelStrong' : 'bodyStrong'} color={color} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}

import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  /** A filter's count, in a bubble. */
  count?: string;
  icon?: { name: IconName; color?: ColorName };
  hasCheckMark?: boolean;
  /** For a chip that is switched on its own, and is not one of a group. */
  isCheckbox?: boolean;
  /** Less side padding, so that a row of four fits a phone. */
  isDense?: boolean;
  className?: string;
}

export function Chip({
  label,
  isSelected,
  onPress,
  count,
  icon,
  hasCheckMark = false,
  isCheckbox = false,
  isDense = false,
  className,
}: ChipProps): ReactNode {
  return (
    <Pressable
      role={isCheckbox ? 'checkbox' : 'radio'}
      aria-checked={isSelected}
      onPress={onPress}
      className={clsx(
        'min-h-touch flex-row items-center justify-center rounded-full border active:opacity-70',
        isDense ? 'gap-1 px-2' : 'gap-1.5 px-3.5',
        isSelected ? 'border-brand bg-brand' : 'border-input-border bg-white',
        className,
      )}
    >
      {icon && <Icon name={icon.name} size={18} color={isSelected ? 'white' : icon.color} />}
      {hasCheckMark && isSelected && <Icon name="check" size={18} color="white" />}
      <Text variant="labelStrong" color={isSelected ? 'white' : 'ink'} className="shrink">
        {label}
      </Text>
      {count !== undefined && (
        <View
          className={clsx(
            'min-w-[22px] items-center rounded-full px-1.5 py-[3px]',
            isSelected ? 'bg-white' : 'bg-panel',
          )}
        >
          <Text variant="captionStrong" color={isSelected ? 'brand' : 'ink'}>
            {count}
          </Text>
        </View>
      )}
    </Pressable>
  );
}

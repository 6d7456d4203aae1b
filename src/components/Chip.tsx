import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  /** A filter's count, in a bubble. */
  count?: string;
  hasCheckMark?: boolean;
  /** For a chip that is switched on its own, and is not one of a group. */
  isCheckbox?: boolean;
  className?: string;
}

export function Chip({
  label,
  isSelected,
  onPress,
  count,
  hasCheckMark = false,
  isCheckbox = false,
  className,
}: ChipProps): ReactNode {
  return (
    <Pressable
      role={isCheckbox ? 'checkbox' : 'radio'}
      aria-checked={isSelected}
      onPress={onPress}
      className={clsx(
        'min-h-touch flex-row items-center justify-center gap-1.5 rounded-full border px-3.5 active:opacity-70',
        isSelected ? 'border-brand bg-brand' : 'border-input-border bg-white',
        className,
      )}
    >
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

import type { ReactNode } from 'react';

import { Icon, type IconName } from '../Icon';
import { getPillClassName } from '../Input';
import { Pressable } from '../Pressable';
import { Text } from '../Text';

interface PickerButtonProps {
  label: string;
  icon: IconName;
  text: string;
  /** Follows the text in grey. */
  suffix?: string;
  isPlaceholder?: boolean;
  isInvalid?: boolean;
  trailingIcon?: IconName;
  onPress: () => void;
}

/** Looks like an input, and opens a picker. */
export function PickerButton(props: PickerButtonProps): ReactNode {
  const { label, icon, text, suffix, isPlaceholder = false, isInvalid = false, trailingIcon, onPress } = props;
  return (
    <Pressable
      role="button"
      aria-label={`${label}: ${[text, suffix].filter(Boolean).join(', ')}`}
      onPress={onPress}
      className={`gap-2 px-4 py-1 active:opacity-70 ${getPillClassName(isInvalid)}`}
    >
      <Icon name={icon} color={isInvalid ? 'danger' : 'brand'} />
      <Text color={isPlaceholder ? 'secondary' : 'ink'} className="flex-1">
        {text}
        {suffix !== undefined && <Text color="secondary">{` · ${suffix}`}</Text>}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={22} color="secondary" />}
    </Pressable>
  );
}

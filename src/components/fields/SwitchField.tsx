import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { View } from 'react-native';

import { Icon, type IconName } from '../Icon';
import { Pressable } from '../Pressable';
import { Text } from '../Text';
import { type FieldProps, useField } from './useField';

interface SwitchFieldProps<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  icon: IconName;
  /** What switching it on does. */
  hint: string;
  /** The colour while it is on. `danger` is for a switch that raises an alarm. */
  tone?: 'danger' | 'info';
}

const classesByTone = {
  danger: { row: 'border-danger bg-danger-tint', track: 'items-end bg-danger' },
  info: { row: 'border-info bg-info-tint', track: 'items-end bg-info' },
};

/** The whole row is its touch target. */
export function SwitchField<Values extends FieldValues, Output>({
  icon,
  hint,
  tone = 'danger',
  ...props
}: SwitchFieldProps<Values, Output>): ReactNode {
  const { value: isOn, onChange } = useField<boolean, Values, Output>(props);
  return (
    <Pressable
      role="switch"
      aria-checked={isOn}
      aria-label={props.label}
      accessibilityHint={hint}
      onPress={() => onChange(!isOn)}
      className={clsx(
        'min-h-14 flex-row items-center gap-3 rounded-2xl border px-3 py-2 active:opacity-70',
        isOn ? classesByTone[tone].row : 'border-border bg-white',
      )}
    >
      <Icon name={icon} size={24} color={isOn ? tone : 'secondary'} />
      <View className="flex-1">
        <Text variant="bodyStrong">{props.label}</Text>
        <Text variant="caption" color="secondary">
          {hint}
        </Text>
      </View>
      <View
        className={clsx(
          'h-8 w-[52px] justify-center rounded-full px-1',
          isOn ? classesByTone[tone].track : 'items-start bg-secondary',
        )}
      >
        <View className="size-6 rounded-full bg-white" />
      </View>
    </Pressable>
  );
}

import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Pressable, View } from 'react-native';

import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { type FieldProps, useField } from './useField';

interface SwitchFieldProps<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  icon: IconName;
  /** What switching it on does. */
  hint: string;
}

/** A switch that raises an alarm. The whole row is its touch target. */
export function SwitchField<Values extends FieldValues, Output>({
  icon,
  hint,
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
        isOn ? 'border-danger bg-danger-tint' : 'border-border bg-white',
      )}
    >
      <Icon name={icon} size={24} color={isOn ? 'danger' : 'secondary'} />
      <View className="flex-1">
        <Text variant="bodyStrong">{props.label}</Text>
        <Text variant="caption" color="secondary">
          {hint}
        </Text>
      </View>
      <View
        className={clsx(
          'h-8 w-[52px] justify-center rounded-full px-1',
          isOn ? 'items-end bg-danger' : 'items-start bg-secondary',
        )}
      >
        <View className="size-6 rounded-full bg-white" />
      </View>
    </Pressable>
  );
}

import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { Input, type InputProps } from '../Input';
import { Text } from '../Text';
import { FieldFrame } from './FieldFrame';
import { type FieldProps, useField } from './useField';

export interface TextFieldProps<Values extends FieldValues, Output>
  extends FieldProps<Values, Output>, Omit<InputProps, 'accessibilityLabel' | 'value' | 'onChangeText'> {
  unit?: string;
  /** For a field whose label is repeated on the screen. */
  accessibilityLabel?: string;
  /** Makes the keyboard's key Next instead of Done. */
  hasNextInput?: boolean;
  /** A button to the right of the input. */
  action?: ReactNode;
}

export function TextField<Values extends FieldValues, Output>(props: TextFieldProps<Values, Output>): ReactNode {
  const { control, name, label, unit, hasNextInput = false, action, isInvalid = false, ...inputProps } = props;
  const { value, onChange, onBlur, focusRef, errorText } = useField<string, Values, Output>({ control, name, label });

  return (
    <FieldFrame label={label} errorText={errorText}>
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <Input
            ref={focusRef}
            accessibilityLabel={label}
            value={value}
            onChangeText={onChange}
            onBlur={onBlur}
            isInvalid={isInvalid || errorText !== undefined}
            enterKeyHint={hasNextInput ? 'next' : 'done'}
            submitBehavior={hasNextInput ? 'submit' : 'blurAndSubmit'}
            onSubmitEditing={hasNextInput ? () => KeyboardController.setFocusTo('next') : undefined}
            trailing={
              unit !== undefined && (
                <Text color="secondary" className="pr-4">
                  {unit}
                </Text>
              )
            }
            {...inputProps}
          />
        </View>
        {action}
      </View>
    </FieldFrame>
  );
}

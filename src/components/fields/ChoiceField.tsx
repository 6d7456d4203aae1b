import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { View } from 'react-native';

import { Chip } from '../Chip';
import { FieldFrame } from './FieldFrame';
import { type FieldProps, useField } from './useField';

interface ChoiceFieldProps<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  choices: { value: string; label: string }[];
}

export function ChoiceField<Values extends FieldValues, Output>(props: ChoiceFieldProps<Values, Output>): ReactNode {
  const { value, onChange, focusRef, errorText } = useField<string, Values, Output>(props);
  return (
    <FieldFrame label={props.label} errorText={errorText} focusRef={focusRef}>
      <View role="radiogroup" aria-label={props.label} className="flex-row flex-wrap gap-1.5">
        {props.choices.map((choice) => (
          <Chip
            key={choice.value}
            hasCheckMark
            label={choice.label}
            isSelected={choice.value === value}
            onPress={() => onChange(choice.value)}
            className="grow"
          />
        ))}
      </View>
    </FieldFrame>
  );
}

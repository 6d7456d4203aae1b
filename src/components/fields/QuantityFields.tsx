import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { headSchema, MAX_QUANTITY } from '@/domain/fieldSchemas';

import { StepButton } from '../StepButton';
import { TextField, type TextFieldProps } from './TextField';
import { useField } from './useField';

/** A count that is stepped for a few animals and typed for a flock. */
export function HeadField<Values extends FieldValues, Output>(props: TextFieldProps<Values, Output>): ReactNode {
  const { value, onChange } = useField<string, Values, Output>(props);
  const head = headSchema.safeParse(value).data ?? 0;
  const { label } = props;
  return (
    <TextField
      isCentered
      selectTextOnFocus
      inputMode="numeric"
      leading={
        <StepButton
          direction="decrease"
          label={label}
          isDisabled={head <= 1}
          onPress={() => onChange(String(head - 1))}
        />
      }
      trailing={
        <StepButton
          direction="increase"
          label={label}
          isDisabled={head >= MAX_QUANTITY}
          onPress={() => onChange(String(head + 1))}
        />
      }
      {...props}
    />
  );
}

export function WeightField<Values extends FieldValues, Output>(props: TextFieldProps<Values, Output>): ReactNode {
  const { t } = useTranslation();
  return <TextField selectTextOnFocus icon="weight" inputMode="decimal" unit={t('terms.kg')} {...props} />;
}

import { type Control, type FieldPath, type FieldValues, type RefCallBack, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { validation } from '@/i18n/sections';

export interface FieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
}

interface Field<Value> {
  value: Value;
  onChange: (value: Value) => void;
  onBlur: () => void;
  /** The form calls focus() on this when the field is the first that is invalid. */
  focusRef: RefCallBack;
  errorText?: string;
}

function isValidationKey(message: string | undefined): message is keyof typeof validation.en {
  return message !== undefined && message in validation.en;
}

/** Binds a field to its form and translates its error. */
export function useField<Value, Values extends FieldValues, Output>({
  control,
  name,
}: FieldProps<Values, Output>): Field<Value> {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const message = fieldState.error?.message;
  return {
    value: field.value,
    onChange: field.onChange,
    onBlur: field.onBlur,
    focusRef: field.ref,
    errorText: fieldState.error && t(`validation.${isValidationKey(message) ? message : 'required'}`),
  };
}

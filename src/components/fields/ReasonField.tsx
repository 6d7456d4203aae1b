import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MAX_LONG_TEXT_LENGTH } from '@/domain/fieldSchemas';

import { Chip } from '../Chip';
import { TextField } from './TextField';
import { type FieldProps, useField } from './useField';

interface ReasonFieldProps<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  /** The usual reasons. One tap fills the field. */
  suggestions: string[];
}

export function ReasonField<Values extends FieldValues, Output>({
  suggestions,
  ...props
}: ReasonFieldProps<Values, Output>): ReactNode {
  const { t } = useTranslation();
  const { value, onChange } = useField<string, Values, Output>(props);
  return (
    <View className="gap-2">
      <View role="radiogroup" aria-label={props.label} className="flex-row flex-wrap gap-1.5">
        {suggestions.map((text) => (
          <Chip key={text} label={text} isSelected={text === value} onPress={() => onChange(text)} className="grow" />
        ))}
      </View>
      <TextField {...props} multiline placeholder={t('common.reasonPlaceholder')} maxLength={MAX_LONG_TEXT_LENGTH} />
    </View>
  );
}

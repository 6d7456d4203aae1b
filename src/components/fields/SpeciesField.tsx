import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SPECIES } from '@/domain/caseFacts';

import { speciesIcons } from '../caseIcons';
import { Icon } from '../Icon';
import { Pressable } from '../Pressable';
import { Text } from '../Text';
import { FieldFrame } from './FieldFrame';
import { type FieldProps, useField } from './useField';

export function SpeciesField<Values extends FieldValues, Output>(props: FieldProps<Values, Output>): ReactNode {
  const { t } = useTranslation();
  const { value, onChange, focusRef, errorText } = useField<string, Values, Output>(props);
  return (
    <FieldFrame label={props.label} errorText={errorText} focusRef={focusRef}>
      <View role="radiogroup" aria-label={props.label} className="flex-row flex-wrap gap-2">
        {SPECIES.map((species) => {
          const isSelected = species === value;
          const color = isSelected ? 'white' : 'ink';
          return (
            <Pressable
              key={species}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(species)}
              className={clsx(
                'min-h-[58px] min-w-[60px] grow items-center justify-center gap-0.5 rounded-2xl border p-1 active:opacity-70',
                isSelected ? 'border-brand bg-brand' : 'border-input-border bg-white',
              )}
            >
              <Icon name={speciesIcons[species]} size={24} color={color} />
              <Text variant="captionStrong" color={color}>
                {t(`terms.species.${species}`)}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </FieldFrame>
  );
}

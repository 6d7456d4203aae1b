import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Pressable } from './Pressable';

interface StepButtonProps {
  direction: 'decrease' | 'increase';
  /** The name of the value that it changes. */
  label: string;
  isDisabled?: boolean;
  onPress: () => void;
}

export function StepButton({ direction, label, isDisabled = false, onPress }: StepButtonProps): ReactNode {
  const { t } = useTranslation();
  const isFilled = direction === 'increase' && !isDisabled;
  return (
    <Pressable
      isRepeatable
      role="button"
      aria-label={t(`common.${direction}`, { label })}
      disabled={isDisabled}
      onPress={onPress}
      className="size-touch items-center justify-center active:opacity-70"
    >
      <View className={clsx('size-10 items-center justify-center rounded-full', isFilled ? 'bg-action' : 'bg-white')}>
        <Icon
          name={direction === 'increase' ? 'plus' : 'minus'}
          size={22}
          color={isFilled ? 'white' : isDisabled ? 'input-border' : 'ink'}
        />
      </View>
    </Pressable>
  );
}

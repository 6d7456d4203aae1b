import { clsx } from 'clsx';
import { type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputInstance, type TextInputProps, View } from 'react-native';

import { type ColorName, colors } from '@/theme';

import { Icon, type IconName } from './Icon';
import { MAX_FONT_SCALE } from './Text';

export interface InputProps extends Omit<TextInputProps, 'style' | 'className'> {
  ref?: Ref<TextInputInstance>;
  accessibilityLabel: string;
  icon?: IconName;
  iconColor?: ColorName;
  isInvalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  isCentered?: boolean;
  /** Without the grey pill, for an input that sits in a pill of the screen's own. */
  isPlain?: boolean;
}

/** The classes of the grey pill that every input and picker shares. */
export function getPillClassName(isInvalid: boolean, isFocused = false): string {
  return clsx(
    'min-h-input flex-row items-center rounded-[25px] border',
    isInvalid ? 'border-danger bg-white' : isFocused ? 'border-brand bg-white' : 'border-input-border bg-input',
  );
}

export function Input(props: InputProps): ReactNode {
  const {
    icon,
    iconColor = 'brand',
    isInvalid = false,
    leading,
    trailing,
    isCentered,
    isPlain = false,
    onFocus,
    onBlur,
    ...inputProps
  } = props;
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View className={isPlain ? 'flex-row items-center' : getPillClassName(isInvalid, isFocused)}>
      {leading}
      {icon && (
        <View className="pl-4">
          <Icon name={icon} color={isInvalid ? 'danger' : iconColor} />
        </View>
      )}
      <TextInput
        className={clsx(
          'min-h-touch w-0 flex-1 py-3 text-[16px] text-ink',
          isCentered ? 'font-bold' : icon ? 'px-2 font-medium' : 'px-4 font-medium',
        )}
        style={{ textAlign: isCentered ? 'center' : 'left' }}
        placeholderTextColor={colors.secondary}
        selectionColor={colors.brand}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        autoCorrect={false}
        aria-invalid={isInvalid}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...inputProps}
      />
      {trailing}
    </View>
  );
}

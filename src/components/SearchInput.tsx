import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from './IconButton';
import { Input } from './Input';

/** The API's limit on searchText. */
const MAX_SEARCH_LENGTH = 100;

interface SearchInputProps {
  placeholder: string;
  value: string;
  isPlain?: boolean;
  onChangeText: (text: string) => void;
}

export function SearchInput({ placeholder, value, isPlain, onChangeText }: SearchInputProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Input
      role="searchbox"
      icon="magnify"
      iconColor="secondary"
      accessibilityLabel={placeholder}
      placeholder={placeholder}
      isPlain={isPlain}
      value={value}
      onChangeText={onChangeText}
      maxLength={MAX_SEARCH_LENGTH}
      autoCapitalize="none"
      enterKeyHint="search"
      trailing={
        value !== '' && (
          <IconButton
            icon="close-circle"
            color="secondary"
            background="transparent"
            accessibilityLabel={t('common.clear')}
            onPress={() => onChangeText('')}
          />
        )
      }
    />
  );
}

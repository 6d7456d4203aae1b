import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface HeaderProps {
  title: string;
  subtitle?: string;
  /** Defaults to the previous screen. */
  onBack?: () => void;
  hasBackButton?: boolean;
  action?: ReactNode;
  isOnDark?: boolean;
  /** A further line under the subtitle. */
  children?: ReactNode;
}

export function Header({
  title,
  subtitle,
  onBack,
  hasBackButton = true,
  action,
  isOnDark = false,
  children,
}: HeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View className="min-h-16 flex-row items-center gap-2 px-4 py-2">
      <View className="w-touch">
        {hasBackButton && (
          <IconButton icon="chevron-left" accessibilityLabel={t('common.back')} onPress={onBack ?? navigation.goBack} />
        )}
      </View>
      <View className="flex-1 items-center">
        <Text
          role="heading"
          variant="title"
          color={isOnDark ? 'white' : 'ink'}
          className="text-center"
          numberOfLines={2}
        >
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color={isOnDark ? 'white' : 'secondary'} className="text-center" numberOfLines={3}>
            {subtitle}
          </Text>
        )}
        {children}
      </View>
      <View className="w-touch">{action}</View>
    </View>
  );
}

import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { getLanguage, LANGUAGE_NAMES } from '@/i18n';
import { useServices } from '@/services/ServicesContext';

export function BrandRow(): ReactNode {
  const { t } = useTranslation();
  const { changeLanguage } = useServices();
  const otherLanguage = getLanguage() === 'en' ? 'zh' : 'en';
  return (
    <View className="flex-row items-center gap-2 px-4 pb-4 pt-2">
      <Image aria-hidden source={require('../../../assets/art/logo.svg')} style={{ width: 40, height: 40 }} />
      <Text variant="heading" className="flex-1">
        {t('signIn.appName')}
        <Text color="secondary">{`  ${t('signIn.otherAppName')}`}</Text>
      </Text>
      <Button
        isCompact
        variant="outline"
        icon="translate"
        label={LANGUAGE_NAMES[otherLanguage]}
        onPress={() => changeLanguage(otherLanguage)}
      />
    </View>
  );
}

import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Failure } from '@/domain/failure';
import { formatFailure } from '@/format/failureText';

import { Button } from './Button';
import { IconCircle, type IconName } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  title: string;
  /** What to do next. */
  message: string;
  /** Replaces the illustration. */
  icon?: IconName;
  action?: ReactNode;
}

export function EmptyState({ title, message, icon, action }: EmptyStateProps): ReactNode {
  return (
    <View className="grow items-center justify-center gap-2 px-6 py-8">
      {icon ? (
        <IconCircle name={icon} size={80} />
      ) : (
        <Image aria-hidden source={require('../../assets/art/empty.svg')} style={{ width: 200, height: 160 }} />
      )}
      <Text role="heading" variant="heading" className="pt-2 text-center">
        {title}
      </Text>
      <Text color="secondary" className="pb-2 text-center">
        {message}
      </Text>
      {action}
    </View>
  );
}

export function ErrorState({ failure, onRetry }: { failure: Failure; onRetry: () => unknown }): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="cloud-alert-outline"
      title={t('common.loadFailed')}
      message={formatFailure(failure)}
      action={<Button variant="outline" icon="refresh" label={t('common.retry')} onPress={onRetry} className="px-8" />}
    />
  );
}

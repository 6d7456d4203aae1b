import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { selectIsOffline } from '@/store/connection';
import { useAppSelector } from '@/store/hooks';
import { selectItems } from '@/store/outbox';

/** Says that the phone is offline, or that a change needs the user, and leads to the sync queue. */
export function SyncBanner(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useAppSelector(selectIsOffline);
  const refusedCount = useAppSelector((state) => selectItems(state).filter((item) => item.state !== 'pending').length);
  if (!isOffline && refusedCount === 0) return null;

  const hasRefusedItems = refusedCount > 0;
  const color = hasRefusedItems ? 'danger' : 'warning';
  return (
    <Pressable
      role="button"
      aria-live="polite"
      onPress={() => navigation.navigate('SyncQueue')}
      className={`mb-2 min-h-touch flex-row items-center gap-2 px-4 py-1 active:opacity-70 ${hasRefusedItems ? 'bg-danger-tint' : 'bg-warning-tint'}`}
    >
      <Icon name={hasRefusedItems ? 'alert-circle-outline' : 'cloud-off-outline'} color={color} />
      <Text variant="label" color={color} className="flex-1">
        <Text variant="labelStrong" color={color}>
          {hasRefusedItems ? t('sync.attention', { count: refusedCount }) : t('sync.offline')}
        </Text>{' '}
        {t(hasRefusedItems ? 'sync.attentionDetail' : 'sync.offlineDetail')}
      </Text>
      <Icon name="chevron-right" color={color} />
    </Pressable>
  );
}

import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { SYNC_STATES } from '@/screens/shared/syncStyles';
import { useAppSelector } from '@/store/hooks';
import { selectItems } from '@/store/outbox';

export function SyncQueuePill(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const items = useAppSelector(selectItems);
  const isEmpty = items.length === 0;
  const color = isEmpty ? 'success' : 'warning';
  const stateCounts = SYNC_STATES.flatMap((state) => {
    const count = items.filter((item) => item.state === state).length;
    return count > 0 ? [t(`sync.count.${state}`, { count })] : [];
  });

  return (
    <Row
      className={`rounded-[32px] ${isEmpty ? 'bg-success-tint' : 'bg-warning-tint'}`}
      leading={
        <View className="size-11 items-center justify-center rounded-full bg-white">
          <Icon name={isEmpty ? 'cloud-check-outline' : 'cloud-sync-outline'} size={24} color={color} />
        </View>
      }
      title={t('sync.titleWithCount', { count: items.length })}
      subtitle={isEmpty ? t('sync.allSent') : stateCounts.join(' · ')}
      subtitleColor={color}
      onPress={() => navigation.navigate('SyncQueue')}
    />
  );
}

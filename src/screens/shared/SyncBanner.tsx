import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { selectIsOffline } from '@/store/connection';
import { useAppSelector } from '@/store/hooks';
import { selectItems } from '@/store/outbox';
import { needsAttention } from '@/writes/item';

/** Says that the phone is offline, or that a change needs the user, and leads to the sync queue. */
export function SyncBanner(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useAppSelector(selectIsOffline);
  const refusedCount = useAppSelector((state) => selectItems(state).filter(needsAttention).length);
  if (!isOffline && refusedCount === 0) return null;

  const hasRefusedItems = refusedCount > 0;
  return (
    <Banner
      tone={hasRefusedItems ? 'danger' : 'warning'}
      icon={hasRefusedItems ? 'alert-circle-outline' : 'cloud-off-outline'}
      title={hasRefusedItems ? t('sync.attention', { count: refusedCount }) : t('sync.offline')}
      detail={t(hasRefusedItems ? 'sync.attentionDetail' : 'sync.offlineDetail')}
      onPress={() => navigation.navigate('SyncQueue')}
    />
  );
}

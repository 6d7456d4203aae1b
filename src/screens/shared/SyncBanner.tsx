import { useNavigation, useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { selectIsOffline } from '@/store/connection';
import { useAppSelector } from '@/store/hooks';
import { selectItems } from '@/store/outbox';
import type { RootStackParamList, TabParamList } from '@/types/navigation';
import { needsAttention } from '@/writes/item';

type RouteName = keyof RootStackParamList | keyof TabParamList;

/** What the screens that queue no work can do without signal. */
const offlineModesByRoute: Partial<Record<RouteName, 'cached' | 'unavailable'>> = {
  Map: 'cached',
  Trace: 'cached',
  Reports: 'cached',
  Farm: 'cached',
  Anomalies: 'unavailable',
  ChangePassword: 'unavailable',
  FarmCases: 'unavailable',
  Playback: 'unavailable',
  ReportCases: 'unavailable',
};

/** Says that the phone is offline, or that a change needs the user, and leads to the sync queue. */
export function SyncBanner(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const offlineMode = offlineModesByRoute[useRoute().name as RouteName] ?? 'queued';
  const isOffline = useAppSelector(selectIsOffline);
  const refusedCount = useAppSelector((state) => selectItems(state).filter(needsAttention).length);
  if (!isOffline && refusedCount === 0) return null;

  const hasRefusedItems = refusedCount > 0;
  return (
    <Banner
      tone={hasRefusedItems ? 'danger' : 'warning'}
      icon={hasRefusedItems ? 'alert-circle-outline' : 'cloud-off-outline'}
      title={hasRefusedItems ? t('sync.attention', { count: refusedCount }) : t('sync.offline')}
      detail={t(hasRefusedItems ? 'sync.attentionDetail' : `sync.offlineDetail.${offlineMode}`)}
      onPress={() => navigation.navigate('SyncQueue')}
    />
  );
}

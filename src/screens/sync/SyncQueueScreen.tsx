import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { RowCard } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { Header } from '@/components/Header';
import { Hint } from '@/components/Hint';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { TotalsCard } from '@/components/TotalsCard';
import { formatCaseNo, formatVillageWithTownship } from '@/format/caseText';
import { formatClockTime } from '@/format/timeText';
import { DraftList } from '@/screens/shared/DraftList';
import { SYNC_STATES, syncStyles } from '@/screens/shared/syncStyles';
import { useAttempt } from '@/screens/shared/useAttempt';
import { useServices, useUserServices } from '@/services/ServicesContext';
import { selectCase } from '@/store/cases';
import { selectIsOffline } from '@/store/connection';
import { selectDrafts } from '@/store/drafts';
import { selectServerFarms } from '@/store/farms';
import { useAppSelector } from '@/store/hooks';
import { selectItems, selectItemsBySubjectId } from '@/store/outbox';
import { getWorstState, type OutboxItem } from '@/writes/item';

import { SyncItemRow } from './SyncItemRow';

function rankByUrgency(items: OutboxItem[]): number {
  return SYNC_STATES.indexOf(getWorstState(items) ?? 'pending');
}

export function SyncQueueScreen(): ReactNode {
  const { t } = useTranslation();
  const items = useAppSelector(selectItems);
  const itemsBySubjectId = useAppSelector(selectItemsBySubjectId);
  const draftList = <DraftList drafts={Object.values(useAppSelector(selectDrafts))} />;
  const groups = [...itemsBySubjectId].sort(([, first], [, second]) => rankByUrgency(second) - rankByUrgency(first));
  const totals = SYNC_STATES.map((state) => ({
    icon: syncStyles[state].icon,
    label: t(`sync.state.${state}`),
    value: String(items.filter((item) => item.state === state).length),
  }));

  return (
    <Screen
      header={
        <Header
          title={t('sync.title')}
          subtitle={items.length > 0 ? t('sync.savedCount', { count: items.length }) : undefined}
        />
      }
      footer={<SyncNowAction />}
      hasBanner={false}
      isScrollable={items.length === 0}
    >
      {items.length === 0 ? (
        <>
          {draftList}
          <EmptyState title={t('sync.allSent')} message={t('sync.allSentDetail')} />
        </>
      ) : (
        <FlashList
          data={groups}
          keyExtractor={([subjectId]) => subjectId}
          renderItem={({ item: [subjectId, subjectItems] }) => (
            <SubjectGroup subjectId={subjectId} items={subjectItems} />
          )}
          ListHeaderComponent={<TotalsCard totals={totals} />}
          ListFooterComponent={<View className="pt-3">{draftList}</View>}
          contentContainerStyle={{ padding: 16, paddingTop: 4 }}
        />
      )}
    </Screen>
  );
}

function SubjectGroup({ subjectId, items }: { subjectId: string; items: OutboxItem[] }): ReactNode {
  const { t } = useTranslation();
  const record = useAppSelector((state) => selectCase(state, subjectId));
  const farm = useAppSelector((state) => selectServerFarms(state)[subjectId]);
  const typeLabel = t(items[0]?.subject.type === 'farm' ? 'farms.title' : 'caseDetail.title');
  return (
    <RowCard className="mt-3">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2 bg-mist px-3 py-2">
        <Text role="heading" variant="labelStrong">
          {record ? formatVillageWithTownship(record) : (farm?.keeperName ?? typeLabel)}
        </Text>
        <Text variant="caption" color="secondary">
          {record ? formatCaseNo(record) : farm && typeLabel}
        </Text>
      </View>
      {items.map((item) => (
        <SyncItemRow key={item.id} item={item} />
      ))}
    </RowCard>
  );
}

function SyncNowAction(): ReactNode {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { outbox, caseSync } = useUserServices();
  const { attemptAction } = useAttempt();
  const isOffline = useAppSelector(selectIsOffline);
  const [lastTriedAt, setLastTriedAt] = useState<string>();

  function syncNow(): Promise<boolean> {
    setLastTriedAt(clock.getTimestamp());
    outbox.skipBackoff();
    return attemptAction(caseSync.syncChanges);
  }

  return (
    <>
      {isOffline ? (
        <Hint
          isCentered
          icon="cloud-off-outline"
          color="warning"
          text={`${t('sync.offline')} ${t('sync.offlineDetail.queued')}`}
        />
      ) : null}
      {lastTriedAt && (
        <Hint isCentered icon="history" text={t('sync.lastTried', { time: formatClockTime(lastTriedAt) })} />
      )}
      <Button icon="sync" label={t('sync.syncNow')} onPress={syncNow} />
    </>
  );
}

import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState, ErrorState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { useNow } from '@/components/NowContext';
import { Screen } from '@/components/Screen';
import { SearchInput } from '@/components/SearchInput';
import { Skeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { formatDayHeading } from '@/format/timeText';
import { formatUserRegion } from '@/format/userText';
import { IdentityRow } from '@/screens/shared/IdentityRow';
import { NextPageFooter } from '@/screens/shared/NextPageFooter';
import { usePullToRefresh } from '@/screens/shared/usePullToRefresh';
import { TrackingBanner } from '@/screens/vehicles/TrackingBanner';
import { useUser, useUserServices } from '@/services/ServicesContext';
import { selectIsOffline } from '@/store/connection';
import { useAppSelector } from '@/store/hooks';

import { CaseRow } from './CaseRow';
import { StatusChips } from './StatusChips';
import { type CaseListEntry, useCaseList } from './useCaseList';

/** The last row can scroll clear of the add button. */
const listPadding = { paddingHorizontal: 16, paddingBottom: 84 };

export function CaseListScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  const { caseSync } = useUserServices();
  const { filter, setFilter, entries, statusCounts, pages, isLoading } = useCaseList();
  const isOffline = useAppSelector(selectIsOffline);
  const refreshControl = usePullToRefresh(() => Promise.allSettled([pages.reload(), caseSync.syncChanges()]));

  function renderEmptyList(): ReactNode {
    if (isLoading) return <Skeleton />;
    const isFiltered = filter.status !== undefined || filter.searchText !== '';
    // Offline, a filter has searched the cases on the phone, and the banner says why there are no others.
    if (pages.failure && !(isFiltered && isOffline))
      return <ErrorState failure={pages.failure} onRetry={pages.reload} />;
    if (isFiltered) {
      const showAll = (
        <Button variant="outline" label={t('caseList.showAll')} onPress={() => setFilter({ searchText: '' })} />
      );
      return (
        <EmptyState icon="magnify" title={t('caseList.noMatch')} message={t('caseList.noMatchHint')} action={showAll} />
      );
    }
    const hintKey = user.role === 'dispatcher' ? 'dispatcher' : 'collector';
    return (
      <EmptyState
        title={t('caseList.empty')}
        message={t(`caseList.emptyHint.${hintKey}`, { region: formatUserRegion(user) })}
      />
    );
  }

  return (
    <Screen header={<IdentityRow />} isScrollable={false}>
      <TrackingBanner />
      <View className="px-4 pb-3 pt-1">
        <SearchInput
          placeholder={t('caseList.searchPlaceholder')}
          value={filter.searchText}
          onChangeText={(searchText) => setFilter({ ...filter, searchText })}
        />
      </View>
      <StatusChips
        selectedStatus={filter.status}
        counts={entries.length === 0 && !filter.status && (isLoading || pages.failure) ? undefined : statusCounts}
        onSelect={(status) => setFilter({ ...filter, status })}
      />
      {entries.length === 0 ? (
        <ScrollView
          refreshControl={refreshControl}
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="grow px-4 py-3"
        >
          {renderEmptyList()}
        </ScrollView>
      ) : (
        <FlashList
          key={filter.status}
          data={entries}
          keyExtractor={({ record }) => record.id}
          renderItem={({ item, index }) => <ListEntry {...item} isFirst={index === 0} />}
          // A new case belongs in view at the top, and this would scroll it out.
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={listPadding}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          refreshControl={refreshControl}
          onEndReached={pages.loadNextPage}
          onEndReachedThreshold={1}
          ListFooterComponent={<NextPageFooter pages={pages} />}
        />
      )}
      <View className="absolute bottom-3 right-4">
        <IconButton
          icon="plus"
          size={60}
          color="white"
          background="action"
          accessibilityLabel={t('caseList.newCase')}
          onPress={() => navigation.navigate('NewCase')}
        />
      </View>
    </Screen>
  );
}

function ListEntry({ record, isFirstOfDay, isFirst }: CaseListEntry & { isFirst: boolean }): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  return (
    <View className="pt-2">
      {isFirstOfDay && (
        <View className="flex-row justify-between pb-2 pt-1">
          <Text role="heading" variant="captionStrong" color="secondary">
            {formatDayHeading(record.createdAt, now)}
          </Text>
          {isFirst && (
            <Text variant="caption" color="secondary">
              {t('caseList.newestFirst')}
            </Text>
          )}
        </View>
      )}
      <CaseRow record={record} target="CaseDetail" />
    </View>
  );
}

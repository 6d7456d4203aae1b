import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, type ReactNode, useLayoutEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState, ErrorState } from '@/components/EmptyState';
import { useNow } from '@/components/NowContext';
import { Skeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { countBusinessDaysAgo } from '@/domain/businessTime';
import { formatDayHeading } from '@/format/timeText';
import { formatUserRegion } from '@/format/userText';
import { NextPageFooter } from '@/screens/shared/NextPageFooter';
import { usePullToRefresh } from '@/screens/shared/usePullToRefresh';
import { useUser, useUserServices } from '@/services/ServicesContext';
import { selectIsOffline } from '@/store/connection';
import { useAppSelector } from '@/store/hooks';
import type { Case } from '@/types/api';

import { CaseRow } from './CaseRow';
import { type CaseListFilter, useCaseList } from './useCaseList';

const listPadding = { paddingHorizontal: 16, paddingBottom: 4 };

interface EmptyListActions {
  onClearFilter: () => void;
  onShowCounty: () => void;
}

export const CaseList = memo(function CaseList(props: CaseListFilter & EmptyListActions): ReactNode {
  const { onClearFilter, onShowCounty, ...filter } = props;
  const { caseSync } = useUserServices();
  const { listedCases, pages, isLoading } = useCaseList(filter);
  const isOffline = useAppSelector(selectIsOffline);
  const refreshControl = usePullToRefresh(() => Promise.allSettled([pages.reload(), caseSync.syncChanges()]));
  const listRef = useRef<FlashListRef<Case>>(null);
  const isSearching = filter.searchText !== '';
  const isFiltered = isSearching || filter.status !== undefined;

  useLayoutEffect(
    () => listRef.current?.scrollToTop({ animated: false }),
    [filter.status, filter.searchText, filter.ownerId],
  );

  function renderEmptyList(): ReactNode {
    if (isLoading) return <Skeleton />;
    // Offline, a filter has searched the cases on the phone, and the banner says why there are no others.
    const isAnsweredByPhone = isOffline && (isFiltered || filter.ownerId !== undefined);
    if (pages.failure && !isAnsweredByPhone) return <ErrorState failure={pages.failure} onRetry={pages.reload} />;
    return (
      <NoCases
        isFiltered={isFiltered}
        isOwn={filter.ownerId !== undefined}
        onClearFilter={onClearFilter}
        onShowCounty={onShowCounty}
      />
    );
  }

  if (listedCases.length === 0) {
    return (
      <ScrollView
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="grow px-4 py-3"
      >
        {renderEmptyList()}
      </ScrollView>
    );
  }
  return (
    <FlashList
      ref={listRef}
      data={listedCases}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <ListEntry record={item} hasKeeper={isSearching} previousCreatedAt={listedCases[index - 1]?.createdAt} />
      )}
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
  );
});

interface NoCasesProps extends EmptyListActions {
  isFiltered: boolean;
  isOwn: boolean;
}

function NoCases({ isFiltered, isOwn, onClearFilter, onShowCounty }: NoCasesProps): ReactNode {
  const { t } = useTranslation();
  const user = useUser();
  const countyButton = <Button variant="outline" label={t('caseList.showCounty')} onPress={onShowCounty} />;
  if (isFiltered) {
    return (
      <EmptyState
        icon="magnify"
        title={t('caseList.noMatch')}
        message={t(isOwn ? 'caseList.noOwnMatchHint' : 'caseList.noMatchHint')}
        action={
          isOwn ? countyButton : <Button variant="outline" label={t('caseList.showAll')} onPress={onClearFilter} />
        }
      />
    );
  }
  const countyHintKey = user.role === 'dispatcher' ? 'dispatcher' : 'collector';
  const hint = t(`caseList.emptyHint.${isOwn ? 'own' : countyHintKey}`, { region: formatUserRegion(user) });
  return <EmptyState title={t('caseList.empty')} message={hint} />;
}

interface ListEntryProps {
  record: Case;
  hasKeeper: boolean;
  /** That of the case above, if there is one. */
  previousCreatedAt?: string;
}

const ListEntry = memo(function ListEntry({ record, hasKeeper, previousCreatedAt }: ListEntryProps): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const isFirst = previousCreatedAt === undefined;
  const isFirstOfDay = isFirst || countBusinessDaysAgo(record.createdAt, Date.parse(previousCreatedAt)) !== 0;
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
      <CaseRow record={record} target="CaseDetail" hasKeeper={hasKeeper} />
    </View>
  );
});

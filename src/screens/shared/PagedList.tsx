import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ErrorState } from '@/components/EmptyState';
import { Skeleton } from '@/components/Skeleton';

import { NextPageFooter } from './NextPageFooter';
import { usePullToRefresh } from './usePullToRefresh';
import type { PagedRead } from './useRead';

interface PagedListProps<Item> {
  pages: PagedRead<Item>;
  renderItem: (item: Item) => ReactNode;
  emptyState: ReactNode;
}

/** A list that comes from the server a page at a time, with its loading, error and empty states. */
export function PagedList<Item extends { id: string }>({
  pages,
  renderItem,
  emptyState,
}: PagedListProps<Item>): ReactNode {
  const refreshControl = usePullToRefresh(pages.reload);
  if (pages.items.length === 0) {
    const settledState = pages.failure ? <ErrorState failure={pages.failure} onRetry={pages.reload} /> : emptyState;
    return <View className="flex-1 px-4 pt-2">{pages.isLoading ? <Skeleton /> : settledState}</View>;
  }
  return (
    <FlashList
      data={pages.items}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <View className="pt-2">{renderItem(item)}</View>}
      contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 16 }}
      refreshControl={refreshControl}
      onEndReached={pages.loadNextPage}
      onEndReachedThreshold={1}
      ListFooterComponent={<NextPageFooter pages={pages} />}
    />
  );
}

import { useFocusEffect } from '@react-navigation/native';
import type { SerializedError } from '@reduxjs/toolkit';
import {
  type fakeBaseQuery,
  type SkipToken,
  skipToken,
  type TypedUseInfiniteQuery,
  type TypedUseQuery,
} from '@reduxjs/toolkit/query/react';
import { useCallback, useMemo } from 'react';
import { useStore } from 'react-redux';

import type { Failure } from '@/domain/failure';
import type { Page } from '@/services/reads';
import type { RootState } from '@/store';

type BaseQuery = ReturnType<typeof fakeBaseQuery<Failure>>;

interface ReadStatus {
  /** True until the read first settles for its current argument. */
  isLoading: boolean;
  /** Undefined while an earlier result is there to show. */
  failure?: Failure;
  reload: () => Promise<void>;
}

export interface Read<Result> extends ReadStatus {
  result?: Result;
}

export interface PagedRead<Item> extends ReadStatus {
  items: Item[];
  hasNextPage: boolean;
  hasNextPageFailed: boolean;
  loadNextPage: () => Promise<void>;
}

/** Runs an endpoint of `reads` whenever argument changes, and whenever the screen gains focus. */
export function useRead<Result, Argument>(
  endpoint: { useQuery: TypedUseQuery<Result, Argument, BaseQuery> },
  argument: NoInfer<Argument> | SkipToken,
): Read<Result> {
  // Without isFetching among the selected fields, a refetch that changes nothing renders nothing.
  const query = endpoint.useQuery(argument, { selectFromResult: ({ currentData, error }) => ({ currentData, error }) });
  return { ...useReadStatus(query, argument === skipToken), result: query.currentData };
}

interface PagedEndpoint<Item, Query> {
  useInfiniteQuery: TypedUseInfiniteQuery<Page<Item>, Query, string, BaseQuery>;
  select: (argument: Query) => (state: RootState) => { isLoading: boolean; isFetchingNextPage: boolean };
}

/** Like useRead, for a list that the server sends a page at a time. */
export function usePagedRead<Item, Query>(
  endpoint: PagedEndpoint<Item, Query>,
  argument: NoInfer<Query>,
): PagedRead<Item> {
  const store = useStore<RootState>();
  const query = endpoint.useInfiniteQuery(argument, {
    selectFromResult: ({ currentData, error }) => ({ currentData, error }),
  });
  const status = useReadStatus(query, false);
  const pages = query.currentData?.pages;
  const items = useMemo(() => pages?.flatMap((page) => page.items) ?? [], [pages]);
  const hasNextPage = pages?.at(-1)?.nextCursor !== undefined;

  async function loadNextPage(): Promise<void> {
    const request = endpoint.select(argument)(store.getState());
    if (!hasNextPage || request.isFetchingNextPage) return;
    // RTK Query drops a request for a page during a refetch. reload joins that refetch and starts no other.
    if (request.isLoading) await status.reload();
    await query.fetchNextPage();
  }

  return { ...status, items, hasNextPage, hasNextPageFailed: query.error !== undefined, loadNextPage };
}

interface QueryState {
  currentData?: unknown;
  error?: Failure | SerializedError;
  refetch: () => PromiseLike<unknown>;
}

function useReadStatus({ currentData, error, refetch }: QueryState, isSkipped: boolean): ReadStatus {
  const reload = useCallback(async () => {
    if (!isSkipped) await refetch();
  }, [isSkipped, refetch]);
  useFocusEffect(useCallback(() => void reload(), [reload]));

  // An endpoint returns each of its errors as a Failure, and throws none.
  const failure = currentData ? undefined : (error as Failure | undefined);
  return { isLoading: !isSkipped && currentData === undefined && !failure, failure, reload };
}

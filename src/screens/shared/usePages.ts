import { useState } from 'react';

import { getFailure } from '@/api/ApiError';
import type { Failure } from '@/domain/outbox/item';

import { type Load, useLoad } from './useLoad';

interface Page<Item> {
  items: Item[];
  nextCursor?: string;
}

export interface Pages<Item> extends Omit<Load<unknown>, 'result'> {
  items: Item[];
  hasNextPage: boolean;
  nextPageFailure?: Failure;
  loadNextPage: () => Promise<void>;
}

/** Loads a paged list. fetchPage must be memoized, and the list starts again when it changes. */
export function usePages<Item extends { id: string }>(
  fetchPage: (cursor?: string) => Promise<Page<Item>>,
): Pages<Item> {
  const { result: firstPage, ...load } = useLoad(fetchPage);
  // The pages are stored with their fetchPage, so that those of an earlier filter are ignored.
  const [stored, setStored] = useState<Page<Item> & { fetchPage: unknown; failure?: Failure }>();
  // The first page reloads whenever the screen regains focus. The stored pages continue from its last item, if they have it.
  const firstItems = firstPage?.items ?? [];
  const lastIndex = stored?.items.findIndex(({ id }) => id === firstItems.at(-1)?.id) ?? -1;
  const laterPages = stored?.fetchPage === fetchPage && firstPage?.nextCursor && lastIndex >= 0 ? stored : undefined;
  const items = [...firstItems, ...(laterPages?.items.slice(lastIndex + 1) ?? [])];
  const { nextCursor } = laterPages ?? firstPage ?? {};

  async function loadNextPage(): Promise<void> {
    if (!nextCursor) return;
    try {
      const page = await fetchPage(nextCursor);
      setStored({ fetchPage, items: [...items, ...page.items], nextCursor: page.nextCursor });
    } catch (error) {
      setStored({ fetchPage, items, nextCursor, failure: getFailure(error) });
    }
  }

  return { ...load, items, hasNextPage: nextCursor !== undefined, nextPageFailure: laterPages?.failure, loadNextPage };
}

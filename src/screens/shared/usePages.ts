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
  const laterPages = stored?.fetchPage === fetchPage ? stored : undefined;
  const { nextCursor } = laterPages ?? firstPage ?? {};
  // The first page reloads whenever the screen regains focus. Its copy of an item is then the newer one.
  const firstPageIds = new Set(firstPage?.items.map(({ id }) => id));
  const items = [...(firstPage?.items ?? []), ...(laterPages?.items.filter(({ id }) => !firstPageIds.has(id)) ?? [])];

  async function loadNextPage(): Promise<void> {
    if (!nextCursor) return;
    const earlierItems = laterPages?.items ?? [];
    try {
      const page = await fetchPage(nextCursor);
      setStored({ fetchPage, items: [...earlierItems, ...page.items], nextCursor: page.nextCursor });
    } catch (error) {
      setStored({ fetchPage, items: earlierItems, nextCursor, failure: getFailure(error) });
    }
  }

  return { ...load, items, hasNextPage: nextCursor !== undefined, nextPageFailure: laterPages?.failure, loadNextPage };
}

import { NavigationContainer } from '@react-navigation/native';
import { act, renderHook, waitFor } from '@testing-library/react-native';

import { usePages } from './usePages';

const PAGE_SIZE = 2;

/** Loads two pages of serverIds, which are in ascending order. A cursor is the last id of its page. */
async function loadTwoPages(serverIds: string[]) {
  const fetchPage = async (cursor = '') => {
    const remainingIds = serverIds.filter((id) => id > cursor);
    const items = remainingIds.slice(0, PAGE_SIZE).map((id) => ({ id }));
    return { items, nextCursor: remainingIds.length > PAGE_SIZE ? items.at(-1)?.id : undefined };
  };
  const { result } = renderHook(() => usePages(fetchPage), { wrapper: NavigationContainer });
  await waitFor(() => expect(result.current.hasNextPage).toBe(true));
  await act(() => result.current.loadNextPage());
  return { pages: result, listIds: () => result.current.items.map(({ id }) => id) };
}

test('keeps the item that a new one moves off the first page', async () => {
  const serverIds = ['b', 'c', 'd', 'e'];
  const { pages, listIds } = await loadTwoPages(serverIds);
  serverIds.unshift('a');

  await act(async () => pages.current.reload());

  expect(listIds()).toEqual(['a', 'b', 'c', 'd', 'e']);
});

test('drops an item that has left the first page', async () => {
  const serverIds = ['a', 'b', 'c', 'd'];
  const { pages, listIds } = await loadTwoPages(serverIds);
  serverIds.shift();

  await act(async () => pages.current.reload());

  expect(listIds()).toEqual(['b', 'c', 'd']);
});

test('skips no item after more than a page of new ones', async () => {
  const serverIds = ['d', 'e', 'f', 'g'];
  const { pages, listIds } = await loadTwoPages(serverIds);
  serverIds.unshift('a', 'b', 'c');

  await act(async () => pages.current.reload());
  await act(() => pages.current.loadNextPage());

  expect(listIds()).toEqual(['a', 'b', 'c', 'd']);
});

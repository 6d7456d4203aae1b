import { NavigationContainer } from '@react-navigation/native';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { Provider } from 'react-redux';

import { ApiError } from '@/api/ApiError';
import { reads } from '@/services/reads';
import { createStore } from '@/store';
import { invalidateReads } from '@/store/reads';
import { sessionEnded } from '@/store/session';

import { usePagedRead, useRead } from './useRead';

const PAGE_SIZE = 2;
const get = jest.fn();
const store = createStore({ getUserServices: () => ({ api: { get } }) });

function Wrapper({ children }: { children: ReactNode }) {
  return (
    <Provider store={store}>
      <NavigationContainer>{children}</NavigationContainer>
    </Provider>
  );
}

/** Withholds the next response until the returned function is called with it. */
function holdNextResponse() {
  let respond: (response: unknown) => void;
  get.mockImplementationOnce(() => new Promise((resolve) => (respond = resolve)));
  return (response: unknown) => act(async () => respond(response));
}

beforeEach(() => {
  // RTK Query notifies its subscribers in a later microtask, outside act().
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  get.mockReset();
  store.dispatch(sessionEnded({}));
});

describe('a read', () => {
  const renderRead = () => renderHook(() => useRead(reads.listUpperRegions, '42'), { wrapper: Wrapper });

  test('makes one request when its screen opens', async () => {
    get.mockResolvedValue({ items: ['first'] });

    const { result } = renderRead();

    await waitFor(() => expect(result.current.result).toEqual(['first']));
    expect(get).toHaveBeenCalledTimes(1);
  });

  test('keeps its result when a reload fails', async () => {
    get.mockResolvedValueOnce({ items: ['first'] }).mockRejectedValue(new ApiError({ code: 'unreachable' }));
    const { result } = renderRead();
    await waitFor(() => expect(result.current.isLoading).toBe(false));

    await act(() => result.current.reload());

    expect(result.current).toMatchObject({ result: ['first'], failure: undefined });
  });

  test('that was in flight during a write is fetched again', async () => {
    const respond = holdNextResponse();
    get.mockResolvedValue({ items: ['after the write'] });
    const { result } = renderRead();
    await waitFor(() => expect(get).toHaveBeenCalled());

    store.dispatch(invalidateReads());
    await respond({ items: ['before the write'] });

    await waitFor(() => expect(result.current.result).toEqual(['after the write']));
  });

  test('that is answered after its session ended does not reach the next user', async () => {
    const respond = holdNextResponse();
    const firstScreen = renderRead();
    await waitFor(() => expect(get).toHaveBeenCalled());
    firstScreen.unmount();
    store.dispatch(sessionEnded({}));
    get.mockResolvedValue({ items: ['second user'] });

    const { result } = renderRead();
    await respond({ items: ['first user'] });

    await waitFor(() => expect(result.current.result).toEqual(['second user']));
  });
});

describe('a paged read', () => {
  /** Loads two pages of serverIds, which are in ascending order. A cursor is the last id of its page. */
  async function loadTwoPages(serverIds: string[]) {
    get.mockImplementation(async (_, { query: { cursor = '' } }) => {
      const remainingIds = serverIds.filter((id) => id > cursor);
      const items = remainingIds.slice(0, PAGE_SIZE).map((id) => ({ id }));
      return { items, nextCursor: remainingIds.length > PAGE_SIZE ? items.at(-1)?.id : undefined };
    });
    const { result } = renderHook(() => usePagedRead(reads.listAnomalies, {}), { wrapper: Wrapper });
    const expectIds = (expected: string[]) =>
      waitFor(() => expect(result.current.items.map(({ id }) => id)).toEqual(expected));
    await expectIds(serverIds.slice(0, PAGE_SIZE));
    await act(() => result.current.loadNextPage());
    await expectIds(serverIds.slice(0, 2 * PAGE_SIZE));
    return { pages: result, expectIds };
  }

  test('keeps the item that a new one moves off the first page', async () => {
    const serverIds = ['b', 'c', 'd'];
    const { pages, expectIds } = await loadTwoPages(serverIds);
    serverIds.unshift('a');

    await act(() => pages.current.reload());

    await expectIds(['a', 'b', 'c', 'd']);
  });

  test('drops an item that has left the first page', async () => {
    const serverIds = ['a', 'b', 'c', 'd'];
    const { pages, expectIds } = await loadTwoPages(serverIds);
    serverIds.shift();

    await act(() => pages.current.reload());

    await expectIds(['b', 'c', 'd']);
  });

  test('skips no item after more than a page of new ones', async () => {
    const serverIds = ['d', 'e', 'f', 'g'];
    const { pages, expectIds } = await loadTwoPages(serverIds);
    serverIds.unshift('a', 'b', 'c');

    await act(() => pages.current.reload());
    await expectIds(['a', 'b', 'c', 'd']);
    await act(() => pages.current.loadNextPage());

    await expectIds(['a', 'b', 'c', 'd', 'e', 'f']);
  });

  test('loads a page that was asked for during a refetch', async () => {
    const { pages, expectIds } = await loadTwoPages(['a', 'b', 'c', 'd', 'e']);
    const respond = holdNextResponse();
    const callCount = get.mock.calls.length;
    void pages.current.reload();
    await waitFor(() => expect(get).toHaveBeenCalledTimes(callCount + 1));

    void pages.current.loadNextPage();
    await respond({ items: [{ id: 'a' }, { id: 'b' }], nextCursor: 'b' });

    await expectIds(['a', 'b', 'c', 'd', 'e']);
  });

  test('keeps its items and offers a retry when the next page fails', async () => {
    const { pages, expectIds } = await loadTwoPages(['a', 'b', 'c', 'd', 'e']);
    get.mockRejectedValue(new ApiError({ code: 'unreachable' }));

    await act(() => pages.current.loadNextPage());

    await waitFor(() => expect(pages.current.hasNextPageFailed).toBe(true));
    await expectIds(['a', 'b', 'c', 'd']);
  });
});

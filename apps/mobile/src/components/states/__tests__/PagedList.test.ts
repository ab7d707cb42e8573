import { InfiniteQueryObserver, QueryClient } from '@tanstack/react-query';

import { fetchNextPageIfIdle } from '../PagedList';

const RESPONSE_DELAY_MS = 100;
let rowsByPage;
let fetchPage;
let observer;

beforeEach(async () => {
  rowsByPage = [['b'], ['c'], ['d']];
  fetchPage = jest.fn(async ({ pageParam }) => {
    await new Promise((resolve) => setTimeout(resolve, RESPONSE_DELAY_MS));
    return rowsByPage[pageParam];
  });
  observer = new InfiniteQueryObserver(new QueryClient(), {
    queryKey: ['rows'],
    queryFn: fetchPage,
    initialPageParam: 0,
    getNextPageParam: (_page, pages) => pages.length,
    select: ({ pages }) => pages.flat(),
    retry: false,
  });
  observer.subscribe(() => {});
  await jest.advanceTimersByTimeAsync(RESPONSE_DELAY_MS);
  fetchPage.mockClear();
});

test('a running refetch completes before the next page is fetched', async () => {
  rowsByPage = [['a'], ['b'], ['c']];
  void observer.refetch();
  fetchNextPageIfIdle(observer.getCurrentResult());
  await jest.advanceTimersByTimeAsync(5 * RESPONSE_DELAY_MS);
  expect(observer.getCurrentResult().data).toEqual(['a', 'b']);
});

test('two calls fetch one page', async () => {
  fetchNextPageIfIdle(observer.getCurrentResult());
  fetchNextPageIfIdle(observer.getCurrentResult());
  await jest.advanceTimersByTimeAsync(5 * RESPONSE_DELAY_MS);
  expect(fetchPage).toHaveBeenCalledTimes(1);
});

test('a failed page is not fetched again', async () => {
  fetchPage.mockRejectedValue(new Error('timeout'));
  fetchNextPageIfIdle(observer.getCurrentResult());
  await jest.advanceTimersByTimeAsync(5 * RESPONSE_DELAY_MS);
  expect(fetchPage).toHaveBeenCalledTimes(1);
});

import { useEffect } from 'react';

import { useListQuery, type ListQuery } from './queries';

const MAX_PAGE_SIZE = 200;

/** A list query that fetches its remaining pages by itself. Use it for bounded lists only. */
export function useAllPagesQuery<Item>(
  options: Parameters<typeof useListQuery>[0],
): ListQuery<Item> {
  const params = { ...options.params, limit: MAX_PAGE_SIZE };
  const query = useListQuery<Item>({ ...options, params });
  const { fetchNextPage, dataUpdatedAt } = query;
  const canFetchNextPage = query.hasNextPage && !query.isFetching && !query.isError;
  useEffect(() => {
    if (canFetchNextPage) void fetchNextPage();
  }, [canFetchNextPage, fetchNextPage, dataUpdatedAt]);
  return query;
}

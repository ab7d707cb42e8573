import type { RealtimeEventName } from '@slatebook/contracts';
import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import type { InfiniteData, UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';

import { useIsTabSelected } from '../hooks/useIsTabSelected';
import { apiClient } from './client';

export interface Page<Item> {
  results: Item[];
  nextCursor: string | null;
}

interface ApiQueryOptions {
  path: string;
  params?: object;
  /** The events, from the socket or from a local mutation, that make the result stale. */
  refetchOn: RealtimeEventName[];
  enabled?: boolean;
  /** Shows the previous result while `params` change. Use for searches and filters only. */
  keepsPreviousData?: boolean;
}

export type ListQuery<Item> = UseInfiniteQueryResult<Item[]>;

export function getRecordKey(path: string, params: object = {}) {
  return [path, 'record', params] as const;
}

export function getListKey(path: string, params: object = {}) {
  return [path, 'list', params] as const;
}

function useSharedOptions({ refetchOn, enabled, keepsPreviousData }: ApiQueryOptions) {
  return {
    enabled,
    // An event only marks a hidden tab's query as stale. It refetches when the tab is selected.
    subscribed: useIsTabSelected(),
    meta: { refetchOn },
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  };
}

function flattenPages<Item>(data: InfiniteData<Page<Item>>): Item[] {
  return data.pages.flatMap((page) => page.results);
}

export function useRecordQuery<Result>(options: ApiQueryOptions): UseQueryResult<Result> {
  const { path, params } = options;
  return useQuery<Result>({
    ...useSharedOptions(options),
    queryKey: getRecordKey(path, params),
    queryFn: ({ signal }) => apiClient.get<Result>(path, params, signal),
  });
}

/** A cursor-paginated list. `data` holds the rows of all loaded pages. */
export function useListQuery<Item>(options: ApiQueryOptions): ListQuery<Item> {
  const { path, params } = options;
  return useInfiniteQuery({
    ...useSharedOptions(options),
    queryKey: getListKey(path, params),
    queryFn: ({ pageParam, signal }) =>
      apiClient.get<Page<Item>>(path, { ...params, cursor: pageParam || undefined }, signal),
    initialPageParam: '',
    getNextPageParam: (page: Page<Item>) => page.nextCursor,
    select: flattenPages<Item>,
  });
}

import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

/**
 * Refetches `query` after the delay in milliseconds that `getDelayMs` returns for its data, and
 * again after each result. A null delay schedules nothing. `getDelayMs` must be a stable reference.
 */
export function useScheduledRefetch<Data>(
  { data, isFetching, refetch }: UseQueryResult<Data>,
  getDelayMs: (data: Data) => number | null,
): void {
  useEffect(() => {
    const delayMs = data === undefined || isFetching ? null : getDelayMs(data);
    if (delayMs === null) return undefined;
    const timer = setTimeout(() => void refetch(), delayMs);
    return () => clearTimeout(timer);
  }, [data, isFetching, refetch, getDelayMs]);
}

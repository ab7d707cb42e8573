import type { RealtimeEventName } from '@slatebook/contracts';
import { MutationCache, QueryCache, QueryClient, type QueryFilters } from '@tanstack/react-query';

import { showErrorToast } from '../stores/toast-store';
import { refreshAccount } from './account-api';
import { hasCode, hasStatus } from './api-error';
import { getErrorMessage } from './error-messages';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { refetchOn?: RealtimeEventName[] };
    mutationMeta: {
      /** The events that the write causes. Applied locally too, in case the socket is down. */
      emits?: RealtimeEventName[];
      /** Suppresses the error toast, because the screen shows the error itself. */
      showsErrorInline?: boolean;
    };
  }
}

export const CACHE_LIFETIME_MS = 14 * 24 * 60 * 60 * 1000;
const STALE_TIME_MS = 30_000;

export function invalidateQueries(client: QueryClient, filters: QueryFilters = {}): void {
  // Invalidation does not restart a first fetch, whose response may predate the change.
  for (const query of client.getQueryCache().findAll({ ...filters, fetchStatus: 'fetching' })) {
    if (query.state.data !== undefined) continue;
    query.promise?.then(
      () => client.invalidateQueries({ queryKey: query.queryKey, exact: true }),
      () => undefined,
    );
  }
  void client.invalidateQueries(filters);
}

export function invalidateForEvents(client: QueryClient, events: RealtimeEventName[]): void {
  invalidateQueries(client, {
    predicate: (query) => query.meta?.refetchOn?.some((name) => events.includes(name)) ?? false,
  });
}

function refreshAccountIfAccessChanged(error: unknown): void {
  if (hasStatus(error, 403) || hasCode(error, 'workspace_not_found')) refreshAccount();
}

export function createQueryClient(): QueryClient {
  const client: QueryClient = new QueryClient({
    defaultOptions: {
      queries: {
        gcTime: CACHE_LIFETIME_MS,
        staleTime: STALE_TIME_MS,
        // The retry pauses while the app is offline, and runs on reconnect.
        retry: (failureCount, error) => hasCode(error, 'offline') && failureCount < 3,
      },
      // A write fails at once while offline instead of running unseen later.
      mutations: { networkMode: 'always' },
    },
    queryCache: new QueryCache({
      onError: (error, query) => {
        if (hasStatus(error, 403, 404)) query.setState({ data: undefined });
        refreshAccountIfAccessChanged(error);
      },
    }),
    mutationCache: new MutationCache({
      onSuccess: (_data, _variables, _context, mutation) =>
        invalidateForEvents(client, mutation.meta?.emits ?? []),
      onError: (error, _variables, _context, mutation) => {
        if (!mutation.meta?.showsErrorInline) showErrorToast(getErrorMessage(error));
        refreshAccountIfAccessChanged(error);
      },
    }),
  });
  return client;
}

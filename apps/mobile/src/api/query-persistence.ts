import type { Membership } from '@slatebook/contracts';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type {
  PersistedClient,
  PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';

import type { KeyValueStorage } from '../services/storage';
import { selectMembership, useSessionStore, type SessionState } from '../stores/session-store';
import { CACHE_LIFETIME_MS } from './query-client';

export const QUERY_CACHE_KEY = 'query-cache';
/** Android cannot read back a stored value above 2 MB, and a character takes up to 3 bytes. */
export const MAX_CACHE_LENGTH = 650_000;

type PersistedQuery = PersistedClient['clientState']['queries'][number];

/** Data is shown only to the same member with the same access as when it was fetched. */
export function getCacheScope({ id, role, permissions }: Membership): string {
  return [id, role, ...[...permissions].sort()].join(':');
}

export function selectCacheScope(state: SessionState): string | null {
  const membership = selectMembership(state);
  return membership ? getCacheScope(membership) : null;
}

function trimToFirstPage(data: unknown): unknown {
  const { pages, pageParams } = (data ?? {}) as { pages?: unknown[]; pageParams?: unknown[] };
  return pages && pageParams
    ? { pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1) }
    : data;
}

function prepareForStorage(query: PersistedQuery): PersistedQuery {
  return {
    ...query,
    promise: undefined,
    state: {
      ...query.state,
      data: trimToFirstPage(query.state.data),
      status: 'success',
      error: null,
      fetchFailureReason: null,
      // Events were missed while the app was closed.
      isInvalidated: true,
    },
  };
}

/** Keeps the most recently fetched queries that fit in `MAX_CACHE_LENGTH`. */
export function serializeCache(client: PersistedClient): string {
  const newestFirst = client.clientState.queries
    .map(prepareForStorage)
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt);
  const queries: PersistedQuery[] = [];
  let totalLength = 0;
  for (const query of newestFirst) {
    const { length } = JSON.stringify(query);
    if (totalLength + length > MAX_CACHE_LENGTH) continue;
    totalLength += length;
    queries.push(query);
  }
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

export function createPersistOptions(
  storage: KeyValueStorage,
  scope: string,
  appVersion: string,
): Omit<PersistQueryClientOptions, 'queryClient'> {
  const scopedStorage: KeyValueStorage = {
    getItem: (key) => storage.getItem(key),
    removeItem: (key) => storage.removeItem(key),
    // Writes are throttled, so one can arrive after the scope has ended.
    setItem: async (key, value) => {
      if (selectCacheScope(useSessionStore.getState()) === scope) await storage.setItem(key, value);
    },
  };
  return {
    persister: createAsyncStoragePersister({
      storage: scopedStorage,
      key: QUERY_CACHE_KEY,
      serialize: serializeCache,
    }),
    buster: `${appVersion}:${scope}`,
    maxAge: CACHE_LIFETIME_MS,
    dehydrateOptions: {
      shouldDehydrateQuery: (query) => query.state.data !== undefined,
      shouldDehydrateMutation: () => false,
    },
  };
}

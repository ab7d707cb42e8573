import type {
  MediaAsset,
  MediaCreateRequest,
  MediaFailRequest,
  MediaUpload,
} from '@slatebook/contracts';
import {
  QueryObserver,
  queryOptions,
  useQuery,
  type QueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { hasStatus } from './api-error';
import { apiClient } from './client';
import { getRecordKey } from './queries';

const PROCESSING_POLL_INTERVAL_MS = 3000;

/** The response has newly signed `url` and `posterUrl` values. */
export function fetchMediaAsset(assetId: string, signal?: AbortSignal): Promise<MediaAsset> {
  return apiClient.get(`/media/${assetId}`, undefined, signal);
}

/** Polls until the asset is ready, failed or inaccessible, in case the socket is down. */
function buildAssetQuery(assetId: string | null) {
  return queryOptions({
    queryKey: getRecordKey(`/media/${assetId}`),
    queryFn: ({ signal }) => fetchMediaAsset(assetId!, signal),
    enabled: assetId !== null,
    meta: { refetchOn: ['media:changed'] },
    refetchInterval: ({ state: { data, error } }) => {
      const isSettled = data ? data.status !== 'uploading' : hasStatus(error, 403, 404);
      return !isSettled && PROCESSING_POLL_INTERVAL_MS;
    },
  });
}

export function useMediaAsset(assetId: string | null): UseQueryResult<MediaAsset> {
  return useQuery(buildAssetQuery(assetId));
}

/** Resolves with the asset once it is ready or failed. Rejects on a 403, a 404 or an abort. */
export function waitUntilProcessed(
  client: QueryClient,
  assetId: string,
  signal: AbortSignal,
): Promise<MediaAsset> {
  const observer = new QueryObserver(client, buildAssetQuery(assetId));
  return new Promise<MediaAsset>((resolve, reject) => {
    const rejectAsAborted = () => reject(new Error(`Waiting for asset ${assetId} was aborted.`));
    if (signal.aborted) return rejectAsAborted();
    signal.addEventListener('abort', rejectAsAborted);
    observer.subscribe(({ data, error }) => {
      if (data && data.status !== 'uploading') resolve(data);
      else if (hasStatus(error, 403, 404)) reject(error);
    });
  }).finally(() => observer.destroy());
}

export function createMediaAsset(request: MediaCreateRequest): Promise<MediaUpload> {
  return apiClient.post('/media', request);
}

/** Never rejects: the server also deletes abandoned uploads by itself. */
export async function reportUploadFailure(
  assetId: string,
  errorCode: MediaFailRequest['errorCode'],
): Promise<void> {
  await apiClient.post(`/media/${assetId}/fail`, { errorCode }).catch(() => undefined);
}

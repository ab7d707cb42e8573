import type {
  MediaAsset,
  MediaCreateRequest,
  MediaFailRequest,
  MediaUpload,
} from '@slatebook/contracts';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { hasStatus } from './api-error';
import { apiClient } from './client';
import { getRecordKey } from './queries';

const PROCESSING_POLL_INTERVAL_MS = 3000;

/** The response has newly signed `url` and `posterUrl` values. */
export function fetchMediaAsset(assetId: string, signal?: AbortSignal): Promise<MediaAsset> {
  return apiClient.get(`/media/${assetId}`, undefined, signal);
}

/** Polls until the asset is ready, failed or inaccessible, in case the socket is down. */
export function useMediaAsset(assetId: string | null): UseQueryResult<MediaAsset> {
  return useQuery({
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

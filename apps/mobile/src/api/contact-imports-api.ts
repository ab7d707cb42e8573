import type { ContactImport, ImportStartRequest, RefusedRow } from '@slatebook/contracts';
import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useScheduledRefetch } from '../hooks/useScheduledRefetch';
import type { FileService, UploadRequest } from '../services/files';
import { usePlatformServices } from '../services/platform-services';
import { ApiError } from './api-error';
import { apiClient, getAuthHeaders } from './client';
import { getRecordKey, useListQuery, useRecordQuery } from './queries';
import { getApiUrl } from './transport';
import { parseUploadError } from './upload-error';

const MAX_FILE_BYTES = 20 * 1024 * 1024;
const POLL_INTERVAL_MS = 3000;
const RECENT_IMPORT_PARAMS = { limit: 5 };

type ImportUpload = Pick<UploadRequest, 'file' | 'signal' | 'onProgress'>;

async function uploadImportFile(files: FileService, upload: ImportUpload): Promise<ContactImport> {
  if (upload.file.sizeBytes > MAX_FILE_BYTES) throw new ApiError(413, { code: 'file_too_large' });
  const url = getApiUrl(`/contact-imports?fileName=${encodeURIComponent(upload.file.name)}`);
  const headers = await getAuthHeaders();
  const { status, body } = await files
    .upload({ ...upload, url, method: 'POST', headers })
    .catch(() => {
      throw new ApiError(0, { code: 'upload_interrupted', message: 'The upload got no response.' });
    });
  if (status !== 201) throw parseUploadError({ status, body });
  return JSON.parse(body) as ContactImport;
}

/** Polling keeps the progress moving while the socket is down. */
function getPollDelayMs({ status }: ContactImport): number | null {
  return status === 'running' ? POLL_INTERVAL_MS : null;
}

function useCacheImport(): (contactImport: ContactImport) => void {
  const client = useQueryClient();
  return (contactImport) =>
    void client.setQueryData(getRecordKey(`/contact-imports/${contactImport.id}`), contactImport);
}

export function useRecentImports() {
  return useListQuery<ContactImport>({
    path: '/contact-imports',
    params: RECENT_IMPORT_PARAMS,
    refetchOn: ['import:changed'],
  });
}

export function useContactImport(importId: string) {
  const query = useRecordQuery<ContactImport>({
    path: `/contact-imports/${importId}`,
    refetchOn: ['import:changed'],
  });
  useScheduledRefetch(query, getPollDelayMs);
  return query;
}

/** For an import that has ended, whose refused rows no longer change. */
export function useRefusedRows(importId: string) {
  return useListQuery<RefusedRow>({
    path: `/contact-imports/${importId}/refused-rows`,
    refetchOn: [],
  });
}

export function useUploadImportFile() {
  const { files } = usePlatformServices();
  return useMutation({
    mutationFn: (upload: ImportUpload) => uploadImportFile(files, upload),
    onSuccess: useCacheImport(),
    meta: { showsErrorInline: true },
  });
}

export function useStartImport(importId: string) {
  return useMutation({
    mutationFn: (request: ImportStartRequest) =>
      apiClient.post<ContactImport>(`/contact-imports/${importId}/start`, request),
    onSuccess: useCacheImport(),
    meta: { emits: ['import:changed'], showsErrorInline: true },
  });
}

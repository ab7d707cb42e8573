import type { MediaAsset, MediaCreateRequest } from '@slatebook/contracts';
import type { QueryClient } from '@tanstack/react-query';

import { ApiError } from '../../api/api-error';
import { createMediaAsset, reportUploadFailure, waitUntilProcessed } from '../../api/media-api';
import { parseUploadError } from '../../api/upload-error';
import type { FileService, UploadRequest } from '../../services/files';

export const MAX_VIDEO_BYTES = 500 * 1024 * 1024;

/** Uploading the same file again cannot resolve these. */
const FILE_ERROR_CODES = ['file_too_large', 'unsupported_type', 'unreadable_video'];

export function isRetryableError(errorCode: string): boolean {
  return !FILE_ERROR_CODES.includes(errorCode);
}

function isSupportedMime(mime: string): mime is MediaCreateRequest['mime'] {
  return mime === 'video/mp4' || mime === 'video/quicktime';
}

function createUploadError(code: string): ApiError {
  return new ApiError(0, { code, message: `The upload failed with code ${code}.` });
}

interface VideoUploadRequest extends Pick<UploadRequest, 'file' | 'signal' | 'onProgress'> {
  /** Called when the transfer has ended and the server starts processing. */
  onTransferred(): void;
}

/**
 * Creates an asset, transfers `file` to it, and resolves with its ID once it is ready. A failed
 * transfer or an abort is reported to the server.
 */
export async function uploadVideo(
  files: FileService,
  queryClient: QueryClient,
  { onTransferred, ...request }: VideoUploadRequest,
): Promise<string> {
  const { mime, sizeBytes } = request.file;
  if (!isSupportedMime(mime)) throw createUploadError('unsupported_type');
  if (sizeBytes > MAX_VIDEO_BYTES) throw createUploadError('file_too_large');
  if (sizeBytes === 0) throw createUploadError('unreadable_video');

  const { id, uploadUrl } = await createMediaAsset({ mime, sizeBytes });
  let asset: MediaAsset;
  try {
    if (request.signal.aborted) throw createUploadError('cancelled');
    const response = await files.upload({ ...request, url: uploadUrl, method: 'PUT' });
    if (response.status !== 204) throw parseUploadError(response);
    onTransferred();
    asset = await waitUntilProcessed(queryClient, id, request.signal);
  } catch (error) {
    void reportUploadFailure(id, request.signal.aborted ? 'cancelled' : 'upload_failed');
    throw error instanceof ApiError ? error : createUploadError('upload_failed');
  }
  if (asset.status === 'failed') throw createUploadError(asset.errorCode || 'unknown');
  return id;
}

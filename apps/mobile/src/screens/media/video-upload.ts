import type { ErrorEnvelope, MediaCreateRequest } from '@slatebook/contracts';

import { ApiError } from '../../api/api-error';
import { createMediaAsset, reportUploadFailure } from '../../api/media-api';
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

/**
 * Creates an asset and transfers `file` to it. Resolves with the ID of the asset, which the server
 * then processes. A failed or aborted transfer is reported to the server.
 */
export async function uploadVideo(
  files: FileService,
  request: Pick<UploadRequest, 'file' | 'signal' | 'onProgress'>,
): Promise<string> {
  const { mime, sizeBytes } = request.file;
  if (!isSupportedMime(mime)) throw createUploadError('unsupported_type');
  if (sizeBytes > MAX_VIDEO_BYTES) throw createUploadError('file_too_large');
  if (sizeBytes === 0) throw createUploadError('unreadable_video');

  const { id, uploadUrl } = await createMediaAsset({ mime, sizeBytes });
  try {
    if (request.signal.aborted) throw createUploadError('cancelled');
    const { status, body } = await files.upload({ ...request, url: uploadUrl, method: 'PUT' });
    if (status !== 204) throw new ApiError(status, JSON.parse(body) as ErrorEnvelope);
    return id;
  } catch (error) {
    void reportUploadFailure(id, request.signal.aborted ? 'cancelled' : 'upload_failed');
    throw error instanceof ApiError ? error : createUploadError('upload_failed');
  }
}

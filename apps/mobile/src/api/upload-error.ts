import type { ErrorEnvelope } from '@slatebook/contracts';

import { ApiError } from './api-error';

/** Converts a refused `FileService.upload`. A proxy's error page is not JSON. */
export function parseUploadError({ status, body }: { status: number; body: string }): ApiError {
  try {
    return new ApiError(status, JSON.parse(body) as ErrorEnvelope);
  } catch {
    return new ApiError(status, status === 413 ? { code: 'file_too_large' } : {});
  }
}

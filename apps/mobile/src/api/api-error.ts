import type { ErrorEnvelope } from '@slatebook/contracts';
import { isAxiosError } from 'axios';

/** A failed request. `status` is 0 when no response arrived; `code` is then `offline` or `timeout`. */
export class ApiError extends Error {
  readonly code: string;
  readonly fields: NonNullable<ErrorEnvelope['fields']>;
  readonly details: ErrorEnvelope['details'];

  constructor(
    readonly status: number,
    envelope: Partial<ErrorEnvelope>,
  ) {
    super(envelope.message ?? `Request failed with status ${status}.`);
    this.code = envelope.code ?? 'unknown';
    this.fields = envelope.fields ?? {};
    this.details = envelope.details;
  }
}

export function convertToApiError(error: unknown): unknown {
  if (!isAxiosError<Partial<ErrorEnvelope>>(error) || error.code === 'ERR_CANCELED') return error;
  if (error.response) return new ApiError(error.response.status, error.response.data ?? {});
  const isTimeout = error.code === 'ECONNABORTED' || error.code === 'ETIMEDOUT';
  return new ApiError(0, { code: isTimeout ? 'timeout' : 'offline', message: error.message });
}

export function hasStatus(error: unknown, ...statuses: number[]): error is ApiError {
  return error instanceof ApiError && statuses.includes(error.status);
}

export function hasCode(error: unknown, code: string): error is ApiError {
  return error instanceof ApiError && error.code === code;
}

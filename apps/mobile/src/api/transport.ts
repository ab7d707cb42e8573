import axios, { type AxiosRequestConfig } from 'axios';

import { useConnectionStore } from '../stores/connection-store';
import { convertToApiError, hasCode, hasStatus } from './api-error';

const REQUEST_TIMEOUT_MS = 15_000;

export const transport = axios.create({ timeout: REQUEST_TIMEOUT_MS });

/** Sends a request without credentials, and records whether the server was reachable. */
export async function sendPublicRequest<Result>(config: AxiosRequestConfig): Promise<Result> {
  try {
    const response = await transport.request<Result>(config);
    useConnectionStore.setState({ isServerReachable: true, lastResponseAt: Date.now() });
    return response.data;
  } catch (cause) {
    const error = convertToApiError(cause);
    // A proxy answers 502 while the API process is down.
    if (hasCode(error, 'offline') || hasStatus(error, 502)) {
      useConnectionStore.setState({ isServerReachable: false });
    }
    throw error;
  }
}

export function getApiUrl(path = ''): string {
  return `${transport.defaults.baseURL}${path}`;
}

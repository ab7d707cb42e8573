import type { AxiosRequestConfig } from 'axios';

import { useSessionStore } from '../stores/session-store';
import { hasStatus } from './api-error';
import { endRefusedSession, getAccessToken, refreshAccessToken } from './tokens';
import { sendPublicRequest } from './transport';

function buildAuthHeaders(accessToken: string, workspaceId: string | null): Record<string, string> {
  return {
    Authorization: `Bearer ${accessToken}`,
    ...(workspaceId && { 'X-Workspace-Id': workspaceId }),
  };
}

/** The headers for a transfer that a native library makes instead of axios. */
export async function getAuthHeaders(): Promise<Record<string, string>> {
  const { workspaceId } = useSessionStore.getState();
  return buildAuthHeaders(await getAccessToken(), workspaceId);
}

/** Sends an authenticated request. On a 401 it refreshes once, then signs out. */
async function sendRequest<Result>(config: AxiosRequestConfig): Promise<Result> {
  const { workspaceId } = useSessionStore.getState();
  const sendWithToken = (token: string) =>
    sendPublicRequest<Result>({ ...config, headers: buildAuthHeaders(token, workspaceId) });

  const accessToken = await getAccessToken();
  try {
    return await sendWithToken(accessToken);
  } catch (error) {
    if (!hasStatus(error, 401)) throw error;
  }
  const refreshedToken = await refreshAccessToken(accessToken);
  try {
    return await sendWithToken(refreshedToken);
  } catch (error) {
    if (hasStatus(error, 401)) endRefusedSession();
    throw error;
  }
}

export const apiClient = {
  get: <Result>(url: string, params?: object, signal?: AbortSignal) =>
    sendRequest<Result>({ method: 'GET', url, params, signal }),
  post: <Result = void>(url: string, data?: object) =>
    sendRequest<Result>({ method: 'POST', url, data }),
  patch: <Result>(url: string, data: object) => sendRequest<Result>({ method: 'PATCH', url, data }),
  delete: <Result = void>(url: string, params?: object) =>
    sendRequest<Result>({ method: 'DELETE', url, params }),
};

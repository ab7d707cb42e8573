import type { TokenPair } from '@slatebook/contracts';
import { jwtDecode } from 'jwt-decode';

import { i18n } from '../i18n';
import { clearSession, useSessionStore } from '../stores/session-store';
import { showErrorToast } from '../stores/toast-store';
import { ApiError, hasStatus } from './api-error';
import { sendPublicRequest } from './transport';

const EXPIRY_MARGIN_MS = 30_000;

let pendingRefresh: Promise<string> | null = null;

function getTokens(): TokenPair {
  const { tokens } = useSessionStore.getState();
  if (!tokens) throw new ApiError(401, { code: 'not_authenticated' });
  return tokens;
}

/** Signs out after the server refused the session, and tells the user. */
export function endRefusedSession(): void {
  if (!useSessionStore.getState().tokens) return;
  clearSession();
  showErrorToast(i18n.t('common.sessionEnded'));
}

async function requestNewTokens(): Promise<string> {
  const { refreshToken } = getTokens();
  const isCurrentSession = () => useSessionStore.getState().tokens?.refreshToken === refreshToken;
  try {
    const tokens = await sendPublicRequest<TokenPair>({
      method: 'POST',
      url: '/auth/refresh',
      data: { refreshToken },
    });
    if (isCurrentSession()) useSessionStore.setState({ tokens });
    return tokens.accessToken;
  } catch (error) {
    // Only a refusal ends the session. After a network error the refresh token is still valid.
    if (hasStatus(error, 401) && isCurrentSession()) endRefusedSession();
    throw error;
  }
}

/** Returns a successor of `staleToken`. Concurrent callers share one request. */
export async function refreshAccessToken(staleToken: string): Promise<string> {
  const { accessToken } = getTokens();
  if (accessToken !== staleToken) return accessToken;
  pendingRefresh ??= requestNewTokens().finally(() => {
    pendingRefresh = null;
  });
  return pendingRefresh;
}

export async function getAccessToken(): Promise<string> {
  const { accessToken } = getTokens();
  const { exp = 0 } = jwtDecode(accessToken);
  return exp * 1000 - EXPIRY_MARGIN_MS > Date.now() ? accessToken : refreshAccessToken(accessToken);
}

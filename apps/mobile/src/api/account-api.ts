import type {
  Me,
  RegionalOptions,
  SignInCodeRequest,
  TokenPair,
  VerifyCodeRequest,
  Workspace,
  WorkspaceRequest,
} from '@slatebook/contracts';
import { useMutation } from '@tanstack/react-query';

import { showPasskeyOffer } from '../stores/passkey-offer-store';
import { clearSession, setAccount, useSessionStore } from '../stores/session-store';
import { apiClient } from './client';
import { useRecordQuery } from './queries';
import { sendPublicRequest } from './transport';

/** Reads the user's memberships again, and opens `workspaceId` if it is given. */
export async function fetchAccount(workspaceId?: string): Promise<Me> {
  const me = await apiClient.get<Me>('/me');
  setAccount(me, workspaceId);
  return me;
}

/** Like `fetchAccount`, but a failure keeps the stored account until the next attempt. */
export function refreshAccount(): void {
  fetchAccount().catch(() => undefined);
}

export function signOut(): void {
  const { tokens } = useSessionStore.getState();
  clearSession();
  if (!tokens) return;
  // Offline, the token cannot be revoked. It is already deleted from the device.
  sendPublicRequest({
    method: 'POST',
    url: '/auth/sign-out',
    data: { refreshToken: tokens.refreshToken },
  }).catch(() => undefined);
}

export function useRequestCode() {
  return useMutation({
    mutationFn: (data: SignInCodeRequest) =>
      sendPublicRequest<void>({ method: 'POST', url: '/auth/code', data }),
    meta: { showsErrorInline: true },
  });
}

export function useVerifyCode() {
  return useMutation({
    mutationFn: (data: VerifyCodeRequest) =>
      sendPublicRequest<TokenPair>({ method: 'POST', url: '/auth/verify', data }),
    onSuccess: (tokens) => {
      useSessionStore.setState({ tokens });
      showPasskeyOffer();
    },
    meta: { showsErrorInline: true },
  });
}

export function useRenameUser() {
  return useMutation({
    mutationFn: (name: string) => apiClient.patch<Me>('/me', { name }),
    onSuccess: (me) => setAccount(me),
    meta: { showsErrorInline: true, emits: ['member:changed'] },
  });
}

export function useCreateWorkspace() {
  return useMutation({
    mutationFn: (request: WorkspaceRequest) => apiClient.post<Workspace>('/workspaces', request),
    onSuccess: (workspace) => fetchAccount(workspace.id),
    meta: { showsErrorInline: true },
  });
}

export function useRegionalOptions() {
  return useRecordQuery<RegionalOptions>({ path: '/regional-options', refetchOn: [] });
}

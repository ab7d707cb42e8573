import type {
  AccountDeletionPreview,
  Invitation,
  Me,
  PatchedWorkspaceSettingsRequest,
  RegionalOptions,
  SignInCodeRequest,
  TokenPair,
  VerifyCodeRequest,
  Workspace,
  WorkspaceRequest,
  WorkspaceSettings,
} from '@slatebook/contracts';
import { useMutation, useQuery } from '@tanstack/react-query';

import { usePlatformServices } from '../services/platform-services';
import { showPasskeyOffer } from '../stores/passkey-offer-store';
import { clearSession, setAccount, useSessionStore } from '../stores/session-store';
import { apiClient } from './client';
import { useRecordQuery } from './queries';
import { sendPublicRequest } from './transport';

const ACCOUNT_POLL_INTERVAL_MS = 15_000;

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

/** Polls the account, for screens that are shown without a socket. */
export function useAccountQuery() {
  return useQuery({
    queryKey: ['/me'],
    queryFn: () => fetchAccount(),
    gcTime: 0,
    refetchInterval: ACCOUNT_POLL_INTERVAL_MS,
    refetchOnWindowFocus: 'always',
    refetchOnReconnect: 'always',
  });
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

export function useSetMemberTimezone() {
  return useMutation({
    mutationFn: (timezone: string) => apiClient.patch('/me/membership', { timezone }),
    onSuccess: refreshAccount,
    meta: { emits: ['member:changed'] },
  });
}

export function useWorkspaceSettings() {
  return useRecordQuery<WorkspaceSettings>({
    path: '/workspace',
    // Saving an amount locks the currency.
    refetchOn: ['workspace:changed', 'project:changed', 'opportunity:changed'],
  });
}

export function useUpdateWorkspace({ showsErrorInline = false } = {}) {
  return useMutation({
    mutationFn: (changes: PatchedWorkspaceSettingsRequest) =>
      apiClient.patch<WorkspaceSettings>('/workspace', changes),
    onSuccess: refreshAccount,
    meta: { emits: ['workspace:changed'], showsErrorInline },
  });
}

/** Opens the workspace after joining it. A failure refetches the account: it may be revoked. */
export function useAcceptInvitation() {
  const { device } = usePlatformServices();
  return useMutation({
    mutationFn: ({ id }: Invitation) =>
      apiClient.post(`/invitations/${id}/accept`, { timezone: device.getTimezone() }),
    onSuccess: (_result, { workspaceId }) => fetchAccount(workspaceId),
    onError: refreshAccount,
  });
}

export function useDeclineInvitation() {
  return useMutation({
    mutationFn: ({ id }: Invitation) => apiClient.post(`/invitations/${id}/decline`),
    onSettled: refreshAccount,
  });
}

/** Never reused from the cache, because the user confirms exactly what it lists. */
export function useAccountDeletionPreview() {
  return useQuery({
    queryKey: ['/me/deletion-preview'],
    queryFn: () => apiClient.get<AccountDeletionPreview>('/me/deletion-preview'),
    gcTime: 0,
    staleTime: 0,
  });
}

export function useDeleteAccount() {
  return useMutation({
    mutationFn: (confirmedWorkspaceIds: string[]) =>
      apiClient.post('/me/delete', { confirmedWorkspaceIds }),
    onSuccess: clearSession,
  });
}

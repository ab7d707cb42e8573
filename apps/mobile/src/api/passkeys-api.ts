import type {
  Passkey,
  PasskeyRegistrationOptions,
  PasskeySignInOptions,
  TokenPair,
} from '@slatebook/contracts';
import { useMutation, useQueryClient } from '@tanstack/react-query';

import { usePlatformServices } from '../services/platform-services';
import { useSessionStore } from '../stores/session-store';
import { ApiError } from './api-error';
import { apiClient } from './client';
import { useListQuery } from './queries';
import { sendPublicRequest } from './transport';

const PASSKEYS_PATH = '/me/passkeys';
const MAX_NAME_LENGTH = 100;

function throwAuthenticatorError(cause: unknown): never {
  throw new ApiError(0, { code: 'authenticator_failed', message: String(cause) });
}

export function usePasskeys() {
  return useListQuery<Passkey>({ path: PASSKEYS_PATH, refetchOn: [] });
}

/** The result is null when the user cancels the system prompt. */
export function useRegisterPasskey() {
  const { passkeys, device } = usePlatformServices();
  const client = useQueryClient();
  return useMutation({
    mutationFn: async () => {
      const { challengeId, publicKey } = await apiClient.post<PasskeyRegistrationOptions>(
        '/auth/passkey/register/options',
      );
      const credential = await passkeys.create(publicKey).catch(throwAuthenticatorError);
      if (!credential) return null;
      const name = (await device.getDeviceName()).slice(0, MAX_NAME_LENGTH);
      return apiClient.post<Passkey>('/auth/passkey/register/verify', {
        challengeId,
        credential,
        name,
      });
    },
    onSuccess: () => void client.invalidateQueries({ queryKey: [PASSKEYS_PATH] }),
  });
}

export function useDeletePasskey() {
  const client = useQueryClient();
  return useMutation({
    mutationFn: (id: string) => apiClient.delete(`${PASSKEYS_PATH}/${id}`),
    onSuccess: () => void client.invalidateQueries({ queryKey: [PASSKEYS_PATH] }),
  });
}

/** Succeeds without signing in when the user cancels the system prompt. */
export function useSignInWithPasskey() {
  const { passkeys } = usePlatformServices();
  return useMutation({
    mutationFn: async () => {
      const { challengeId, publicKey } = await sendPublicRequest<PasskeySignInOptions>({
        method: 'POST',
        url: '/auth/passkey/sign-in/options',
      });
      const credential = await passkeys.get(publicKey).catch(throwAuthenticatorError);
      if (!credential) return;
      const tokens = await sendPublicRequest<TokenPair>({
        method: 'POST',
        url: '/auth/passkey/sign-in/verify',
        data: { challengeId, credential },
      });
      useSessionStore.setState({ tokens });
    },
    meta: { showsErrorInline: true },
  });
}

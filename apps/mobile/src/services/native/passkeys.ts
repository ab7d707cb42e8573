import { Passkey, type PasskeyCreateRequest, type PasskeyGetRequest } from 'react-native-passkey';

import type { PasskeyService, WebAuthnJson } from '../passkeys';

const DISMISSAL_ERRORS = ['UserCancelled', 'NoCredentials', 'Interrupted', 'TimedOut'];

async function completeCredential(request: Promise<{ id: string }>): Promise<WebAuthnJson | null> {
  try {
    const credential: { id: string; rawId?: string } = await request;
    // The library may omit `rawId` and `type`, which the server requires.
    return { ...credential, rawId: credential.rawId ?? credential.id, type: 'public-key' };
  } catch (thrown) {
    // The library throws plain objects.
    const { error = '', message } = thrown as { error?: string; message?: string };
    if (DISMISSAL_ERRORS.includes(error)) return null;
    throw new Error(`The passkey request failed: ${error} ${message}`);
  }
}

export const passkeys: PasskeyService = {
  isSupported: () => Passkey.isSupported(),
  create: (options) =>
    completeCredential(Passkey.create(options as unknown as PasskeyCreateRequest)),
  get: (options) => completeCredential(Passkey.get(options as unknown as PasskeyGetRequest)),
};

import type { PasskeyService, WebAuthnJson } from '../../../apps/mobile/src/services/passkeys';

async function convertToJson(request: Promise<Credential | null>): Promise<WebAuthnJson | null> {
  try {
    return ((await request) as PublicKeyCredential).toJSON();
  } catch (error) {
    if (error instanceof DOMException && error.name === 'NotAllowedError') return null;
    throw error;
  }
}

export const passkeys: PasskeyService = {
  isSupported: () => 'PublicKeyCredential' in window,
  create: (options) =>
    convertToJson(
      navigator.credentials.create({
        publicKey: PublicKeyCredential.parseCreationOptionsFromJSON(options as never),
      }),
    ),
  get: (options) =>
    convertToJson(
      navigator.credentials.get({
        publicKey: PublicKeyCredential.parseRequestOptionsFromJSON(options as never),
      }),
    ),
};

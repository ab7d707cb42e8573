/** WebAuthn options or a credential, in the standard base64url JSON form. */
export type WebAuthnJson = Record<string, unknown>;

export interface PasskeyService {
  isSupported(): boolean;
  /** Resolves with null when the user cancels. */
  create(options: WebAuthnJson): Promise<WebAuthnJson | null>;
  /** Resolves with null when the user cancels or has no passkey. */
  get(options: WebAuthnJson): Promise<WebAuthnJson | null>;
}

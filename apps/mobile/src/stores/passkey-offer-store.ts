import { usePreference, usePreferenceStore } from './preference-store';

const PASSKEY_OFFER_KEY = 'isPasskeyOffered';

export function showPasskeyOffer(): void {
  usePreferenceStore.setState({ [PASSKEY_OFFER_KEY]: true });
}

export function dismissPasskeyOffer(): void {
  usePreferenceStore.setState({ [PASSKEY_OFFER_KEY]: undefined });
}

export function useIsPasskeyOffered(): boolean {
  return usePreference(PASSKEY_OFFER_KEY, false)[0];
}

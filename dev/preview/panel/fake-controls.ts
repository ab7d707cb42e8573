/** The localStorage entries through which the panel configures the stand-ins in the iframe. */
const FAKE_FLAGS = {
  libraryDenied: { key: 'preview:library', value: 'denied' },
  pushDenied: { key: 'preview:push', value: 'denied' },
  purchaseRefused: { key: 'preview:purchase', value: 'refused' },
  restoreRequired: { key: 'preview:restore', value: 'required' },
};

export type FakeFlagName = keyof typeof FAKE_FLAGS;

/** A `BroadcastChannel` whose messages are `{wasTapped: boolean}`. */
export const PUSH_CHANNEL_NAME = 'push';

export function getFakeFlag(name: FakeFlagName): boolean {
  const { key, value } = FAKE_FLAGS[name];
  return localStorage.getItem(key) === value;
}

export function setFakeFlag(name: FakeFlagName, isEnabled: boolean): void {
  const { key, value } = FAKE_FLAGS[name];
  if (isEnabled) localStorage.setItem(key, value);
  else localStorage.removeItem(key);
}

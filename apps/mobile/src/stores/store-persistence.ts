import { QUERY_CACHE_KEY, selectCacheScope } from '../api/query-persistence';
import type { PlatformServices } from '../services/platform-services';
import type { KeyValueStorage } from '../services/storage';
import { usePreferenceStore } from './preference-store';
import { useSessionStore, type SessionState } from './session-store';
import { discardInaccessibleMessages } from './unsent-messages';

type Storages = Pick<PlatformServices, 'storage' | 'secureStorage'>;

export const TOKENS_KEY = 'tokens';
export const ACCOUNT_KEY = 'account';
const PREFERENCES_KEY = 'preferences';

export async function readJson<Value>(
  storage: KeyValueStorage,
  key: string,
): Promise<Value | null> {
  return JSON.parse((await storage.getItem(key)) ?? 'null') as Value | null;
}

export function writeJson(storage: KeyValueStorage, key: string, value: unknown): Promise<void> {
  return value === null ? storage.removeItem(key) : storage.setItem(key, JSON.stringify(value));
}

export async function restoreStores({ storage, secureStorage }: Storages): Promise<void> {
  const [tokens, account, preferences] = await Promise.all([
    readJson<SessionState['tokens']>(secureStorage, TOKENS_KEY),
    readJson<Omit<SessionState, 'tokens'>>(storage, ACCOUNT_KEY),
    readJson<Record<string, unknown>>(storage, PREFERENCES_KEY),
  ]);
  if (!tokens) return;
  useSessionStore.setState({ tokens, ...account });
  usePreferenceStore.setState(preferences ?? {}, true);
}

/** Writes each change to the device until the returned function is called. */
export function persistStores({ storage, secureStorage }: Storages): () => void {
  const unsubscribeSession = useSessionStore.subscribe((state, previous) => {
    const { tokens, me, workspaceId } = state;
    if (tokens !== previous.tokens) void writeJson(secureStorage, TOKENS_KEY, tokens);
    void writeJson(storage, ACCOUNT_KEY, me && { me, workspaceId });
    if (selectCacheScope(state) !== selectCacheScope(previous)) {
      void storage.removeItem(QUERY_CACHE_KEY);
    }
    if (me && me !== previous.me) discardInaccessibleMessages(me);
    if (!tokens) usePreferenceStore.setState({}, true);
  });
  const unsubscribePreferences = usePreferenceStore.subscribe((preferences) => {
    void writeJson(storage, PREFERENCES_KEY, preferences);
  });
  return () => {
    unsubscribeSession();
    unsubscribePreferences();
  };
}

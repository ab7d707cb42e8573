import { useEffect } from 'react';
import { AppState } from 'react-native';

import { usePlatformServices } from '../../services/platform-services';
import type { PushService } from '../../services/push';
import { usePushPreference, usePushStore } from '../../stores/push-store';
import { selectMembership, useSessionStore } from '../../stores/session-store';

async function registerForPush(push: PushService): Promise<void> {
  usePushStore.setState({ status: await push.register().catch(() => 'failed' as const) });
}

function unregisterFromPush(push: PushService): void {
  usePushStore.setState({ status: null });
  push.unregister().catch(console.error);
}

/** Registers once, when the user returns from the system settings. */
export function registerOnNextForeground(push: PushService): void {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state !== 'active') return;
    subscription.remove();
    void registerForPush(push);
  });
}

/** Keeps the device registered while the preference is on and a workspace is open. */
export function usePushRegistration(): void {
  const { push } = usePlatformServices();
  const [isEnabled] = usePushPreference();

  useEffect(() => {
    if (!push) return;
    if (!isEnabled) return unregisterFromPush(push);
    void registerForPush(push);
    return () => {
      if (!selectMembership(useSessionStore.getState())) unregisterFromPush(push);
    };
  }, [push, isEnabled]);
}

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

/** Keeps the device registered while the preference is on and a workspace is open. */
export function usePushRegistration(): void {
  const { push } = usePlatformServices();
  const [isEnabled] = usePushPreference();

  useEffect(() => {
    if (!push) return;
    if (!isEnabled) return unregisterFromPush(push);
    void registerForPush(push);
    // The permission may have been granted in the system settings meanwhile.
    const subscription = AppState.addEventListener('change', (state) => {
      const { status } = usePushStore.getState();
      if (state === 'active' && status !== null) void registerForPush(push);
    });
    return () => {
      subscription.remove();
      if (!selectMembership(useSessionStore.getState())) unregisterFromPush(push);
    };
  }, [push, isEnabled]);
}

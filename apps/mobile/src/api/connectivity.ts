import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import type { NetworkService } from '../services/device';
import { selectIsOnline, useConnectionStore } from '../stores/connection-store';
import { sendPublicRequest } from './transport';

const HEALTH_POLL_INTERVAL_MS = 2000;

function pollHealthIfUnreachable(): void {
  const { isDeviceConnected, isServerReachable } = useConnectionStore.getState();
  if (!isDeviceConnected || isServerReachable) return;
  // The transport records the outcome in the connection store.
  sendPublicRequest({ url: '/health' }).catch(() => undefined);
}

/** Feeds network and foreground state to react-query until the returned function is called. */
export function monitorConnectivity(network: NetworkService): () => void {
  const unsubscribeStore = useConnectionStore.subscribe((state) =>
    onlineManager.setOnline(selectIsOnline(state)),
  );
  const unsubscribeNetwork = network.subscribe((isDeviceConnected) => {
    useConnectionStore.setState({ isDeviceConnected });
    pollHealthIfUnreachable();
  });
  const appStateSubscription = AppState.addEventListener('change', (status) =>
    focusManager.setFocused(status === 'active'),
  );
  const healthTimer = setInterval(pollHealthIfUnreachable, HEALTH_POLL_INTERVAL_MS);

  return () => {
    clearInterval(healthTimer);
    appStateSubscription.remove();
    unsubscribeNetwork();
    unsubscribeStore();
  };
}

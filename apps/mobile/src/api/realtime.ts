import type { RealtimeEventName } from '@slatebook/contracts';
import { onlineManager, type QueryClient } from '@tanstack/react-query';
import { io } from 'socket.io-client';

import { refreshAccount } from './account-api';
import { createEventBatcher } from './event-batcher';
import { invalidateForEvents, invalidateQueries } from './query-client';
import { getAccessToken } from './tokens';
import { getApiUrl } from './transport';

const MAX_RECONNECT_DELAY_MS = 5000;

/** Keeps the queries of `client` current until the returned function is called. */
export function connectRealtime(client: QueryClient, workspaceId: string): () => void {
  const socket = io(getApiUrl(), {
    transports: ['websocket'],
    forceNew: true,
    reconnectionDelayMax: MAX_RECONNECT_DELAY_MS,
    auth: (sendAuth) => {
      getAccessToken().then(
        (token) => sendAuth({ token, workspaceId }),
        () => sendAuth({}),
      );
    },
  });
  const batcher = createEventBatcher<RealtimeEventName>((names) => {
    if (names.includes('member:changed') || names.includes('workspace:changed')) refreshAccount();
    invalidateForEvents(client, names);
  });
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  // Socket.IO retries a lost connection, but not one that the server refused or closed.
  function reconnectAfterRefusal(delayMs: number): void {
    if (socket.active) return;
    refreshAccount();
    clearTimeout(retryTimer);
    retryTimer = setTimeout(() => socket.connect(), delayMs);
  }

  socket.onAny(batcher.add);
  socket.on('connect_error', () => reconnectAfterRefusal(MAX_RECONNECT_DELAY_MS));
  socket.on('disconnect', () => reconnectAfterRefusal(0));
  // Events sent before this connection were missed.
  socket.on('connect', () => {
    refreshAccount();
    invalidateQueries(client);
  });
  const unsubscribeOnline = onlineManager.subscribe((isOnline) => {
    if (isOnline && !socket.connected) socket.connect();
  });

  return () => {
    unsubscribeOnline();
    clearTimeout(retryTimer);
    batcher.cancel();
    socket.off().disconnect();
  };
}

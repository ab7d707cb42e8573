import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { invalidateForEvents } from '../../api/query-client';
import { i18n } from '../../i18n';
import { loadCalls } from '../../stores/call-queue-store';
import { useIsOnline } from '../../stores/connection-store';
import { showToast, useToastStore } from '../../stores/toast-store';
import { replayCalls } from './call-replay';
import { useCallQueue } from './useCallQueue';

export const REPLAY_INTERVAL_MS = 15_000;

/** Loads the member's queue, and sends its pending calls while the app is online. */
export function useCallReplay(): void {
  const client = useQueryClient();
  const isOnline = useIsOnline();
  const { queue, calls } = useCallQueue();

  useEffect(() => {
    loadCalls(queue).catch(console.error);
  }, [queue]);

  useEffect(() => {
    if (!isOnline || calls.every((call) => call.refusalReason)) return undefined;
    async function replayAndReport(): Promise<void> {
      const [loggedCall] = await replayCalls(queue);
      if (!loggedCall) return;
      invalidateForEvents(client, [
        'activity:changed',
        'conversation:changed',
        'workflow-run:changed',
      ]);
      // A background replay must not replace a toast that offers Undo.
      if (useToastStore.getState().toast?.action) return;
      showToast({ message: i18n.t('calls.logged', { name: loggedCall.contactName }) });
    }
    const startReplay = () => void replayAndReport().catch(console.error);
    startReplay();
    const timer = setInterval(startReplay, REPLAY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [client, isOnline, queue, calls]);
}

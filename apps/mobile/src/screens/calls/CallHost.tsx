import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { invalidateForEvents } from '../../api/query-client';
import { i18n } from '../../i18n';
import { loadCalls } from '../../stores/call-queue-store';
import { useIsOnline } from '../../stores/connection-store';
import { showToast, useToastStore } from '../../stores/toast-store';
import { replayCalls } from './call-replay';
import { CallSheet } from './components/CallSheet';
import { RefusedCallsSheet } from './components/RefusedCallsSheet';
import { useCallQueue } from './useCallQueue';
import { useActiveCall } from './useStartCall';

export const REPLAY_INTERVAL_MS = 15_000;

function useCallReplay(): void {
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

/** Asks for the outcome of the active call, replays the queue and shows refusals. */
export function CallHost() {
  const [activeCall, setActiveCall] = useActiveCall();
  // The sheet keeps its call during the exit animation.
  const [shownCall, setShownCall] = useState(activeCall);
  if (activeCall && activeCall !== shownCall) setShownCall(activeCall);
  useCallReplay();
  return (
    <>
      {shownCall && (
        <CallSheet
          key={shownCall.idempotencyKey}
          call={shownCall}
          isVisible={activeCall !== null}
          onClose={() => setActiveCall(undefined)}
          onHidden={() => setShownCall(null)}
        />
      )}
      <RefusedCallsSheet isSuspended={activeCall !== null} />
    </>
  );
}

import { useMemo } from 'react';

import { useMembership } from '../../hooks/useMembership';
import { usePlatformServices } from '../../services/platform-services';
import {
  getCallQueueKey,
  removeAllCalls,
  useCallQueueStore,
  type CallQueue,
  type QueuedCall,
} from '../../stores/call-queue-store';
import { useSessionStore } from '../../stores/session-store';

const NO_CALLS: QueuedCall[] = [];

/** The signed-in member's queue and its calls. */
export function useCallQueue(): { queue: CallQueue; calls: QueuedCall[] } {
  const { storage } = usePlatformServices();
  const key = getCallQueueKey(useMembership());
  const queue = useMemo(() => ({ storage, key }), [storage, key]);
  return { queue, calls: useCallQueueStore((state) => state[key] ?? NO_CALLS) };
}

/** Returns a function that empties the queue of each membership, also after the session has ended. */
export function useClearCallQueues(): () => void {
  const { storage } = usePlatformServices();
  const memberships = useSessionStore((state) => state.me?.memberships);
  return () => {
    for (const membership of memberships ?? []) {
      removeAllCalls({ storage, key: getCallQueueKey(membership) }).catch(console.error);
    }
  };
}

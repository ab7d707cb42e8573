import { useState } from 'react';

import { useActiveCall } from './active-call';
import { CallSheet } from './components/CallSheet';
import { RefusedCallsSheet } from './components/RefusedCallsSheet';
import { useCallReplay } from './useCallReplay';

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

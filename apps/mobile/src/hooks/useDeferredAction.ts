import { useRef } from 'react';

interface DeferredAction {
  deferAction(action: () => void): void;
  /** Runs the deferred action, if any, once. Pass it as a sheet's `onHidden`. */
  runDeferredAction(): void;
}

/** Holds an action, such as a navigation or a share, that must wait until a sheet has closed. */
export function useDeferredAction(): DeferredAction {
  const actionRef = useRef<(() => void) | null>(null);
  return {
    deferAction(action) {
      actionRef.current = action;
    },
    runDeferredAction() {
      const action = actionRef.current;
      actionRef.current = null;
      action?.();
    },
  };
}

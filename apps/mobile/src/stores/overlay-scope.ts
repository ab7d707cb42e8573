import { selectCacheScope } from '../api/query-persistence';
import { resolveConfirmation } from './confirmation-store';
import { useSessionStore } from './session-store';
import { dismissToast } from './toast-store';

/**
 * Dismisses the toast and the confirmation on a sign-out, a workspace switch or a permission
 * change, until the returned function is called. Call it before any screen subscribes to the
 * session, so that a toast about the change itself stays.
 */
export function dismissOverlaysOnScopeChange(): () => void {
  return useSessionStore.subscribe((state, previous) => {
    const previousScope = selectCacheScope(previous);
    if (previousScope === null || previousScope === selectCacheScope(state)) return;
    resolveConfirmation(false);
    dismissToast();
  });
}

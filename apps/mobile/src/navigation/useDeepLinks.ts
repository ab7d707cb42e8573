import { useEffect } from 'react';

import { useLinkStore } from '../stores/link-store';
import { switchWorkspace, useSessionStore } from '../stores/session-store';
import { parseRecordLink } from '../utils/record-links';
import { linkTargets } from './feature-routes';
import { openDetail } from './navigation-actions';

/** Opens the pending link once the navigator is ready, after switching workspace if needed. */
export function useDeepLinks(isNavigationReady: boolean): void {
  const pendingUrl = useLinkStore((state) => state.pendingUrl);

  useEffect(() => {
    if (!isNavigationReady || !pendingUrl) return;
    const link = parseRecordLink(pendingUrl);
    const { me, workspaceId } = useSessionStore.getState();
    const membership = me?.memberships.find((other) => other.workspaceId === link?.workspaceId);
    // The link stays pending: the other workspace's navigator opens it.
    if (membership && membership.workspaceId !== workspaceId)
      return switchWorkspace(membership.workspaceId);

    useLinkStore.setState({ pendingUrl: null });
    const target = link && linkTargets[link.collection];
    if (target?.screen)
      openDetail(target.section, target.screen, { [target.idParam]: link?.recordId } as never);
  }, [isNavigationReady, pendingUrl]);
}

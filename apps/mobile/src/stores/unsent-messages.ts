import type { Me } from '@slatebook/contracts';

import { hasAccess } from '../utils/access';
import { DRAFT_KEY_PREFIX, type Draft } from './draft-store';
import { OUTBOX_KEY_PREFIX, type OutboxMessage } from './outbox-store';
import { usePreferenceStore } from './preference-store';

/** Undefined for a preference that is neither a draft nor an outbox. */
function getWorkspaceId(key: string, value: unknown): string | null | undefined {
  if (key.startsWith(DRAFT_KEY_PREFIX)) return (value as Draft | undefined)?.workspaceId;
  if (key.startsWith(OUTBOX_KEY_PREFIX))
    return (value as OutboxMessage[] | undefined)?.[0]?.workspaceId;
  return undefined;
}

/** Deletes the drafts and outboxes of each workspace whose conversations `me` cannot open. */
export function discardInaccessibleMessages(me: Me): void {
  const accessibleIds = me.memberships
    .filter((membership) => hasAccess(membership, 'conversations'))
    .map(({ workspaceId }) => workspaceId);
  for (const [key, value] of Object.entries(usePreferenceStore.getState())) {
    const workspaceId = getWorkspaceId(key, value);
    if (workspaceId && !accessibleIds.includes(workspaceId)) {
      usePreferenceStore.setState({ [key]: undefined });
    }
  }
}

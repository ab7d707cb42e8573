import type { SendMessageRequest } from '@slatebook/contracts';

import { createIdempotencyKey } from '../utils/idempotency';
import { usePreference, usePreferenceStore } from './preference-store';
import { useSessionStore } from './session-store';

export const DRAFT_KEY_PREFIX = 'draft:';

export interface Draft {
  workspaceId: string | null;
  channel: NonNullable<SendMessageRequest['channel']>;
  body: string;
  subject: string;
  /** Replaced on every edit, so that two sends of the same draft count as one. */
  idempotencyKey: string;
}

function getDraftKey(conversationId: string): string {
  return DRAFT_KEY_PREFIX + conversationId;
}

export function getDraft(conversationId: string): Draft | undefined {
  return usePreferenceStore.getState()[getDraftKey(conversationId)] as Draft | undefined;
}

export function useDraft(conversationId: string): Draft | undefined {
  return usePreference<Draft | undefined>(getDraftKey(conversationId), undefined)[0];
}

export function updateDraft(
  conversationId: string,
  changes: Pick<Draft, 'channel'> & Partial<Pick<Draft, 'body' | 'subject'>>,
): void {
  const draft: Draft = {
    workspaceId: useSessionStore.getState().workspaceId,
    body: '',
    subject: '',
    ...getDraft(conversationId),
    ...changes,
    idempotencyKey: createIdempotencyKey(),
  };
  usePreferenceStore.setState({ [getDraftKey(conversationId)]: draft });
}

export function removeDraftIfEmpty(conversationId: string): void {
  const draft = getDraft(conversationId);
  if (draft && !draft.body.trim() && !draft.subject.trim()) {
    usePreferenceStore.setState({ [getDraftKey(conversationId)]: undefined });
  }
}

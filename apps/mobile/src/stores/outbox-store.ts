import type { Message, SendMessageRequest } from '@slatebook/contracts';
import { create } from 'zustand';

import { usePreference, usePreferenceStore } from './preference-store';

/** A message that the server has not acknowledged. It survives a restart. */
export interface OutboxMessage extends Pick<
  Message,
  'body' | 'subject' | 'templateName' | 'media' | 'createdAt'
> {
  workspaceId: string;
  channel: NonNullable<Message['channel']>;
  request: SendMessageRequest;
  /** Why the server rejected the last attempt. Undefined when no response arrived. */
  rejectionReason?: string;
}

export const OUTBOX_KEY_PREFIX = 'outbox:';
const EMPTY_OUTBOX: OutboxMessage[] = [];

/** The idempotency keys of the requests in flight. Not persisted: a restart ends every request. */
const usePendingKeyStore = create<{ keys: string[] }>(() => ({ keys: [] }));

export function useIsRequestPending(idempotencyKey: string | undefined): boolean {
  return usePendingKeyStore(({ keys }) => keys.some((key) => key === idempotencyKey));
}

/** Runs `request` unless one with `idempotencyKey` is in flight. */
export async function runExclusively(
  idempotencyKey: string,
  request: () => Promise<void>,
): Promise<void> {
  if (usePendingKeyStore.getState().keys.includes(idempotencyKey)) return;
  usePendingKeyStore.setState(({ keys }) => ({ keys: [...keys, idempotencyKey] }));
  try {
    await request();
  } finally {
    usePendingKeyStore.setState(({ keys }) => ({
      keys: keys.filter((key) => key !== idempotencyKey),
    }));
  }
}

function getOutboxKey(conversationId: string): string {
  return OUTBOX_KEY_PREFIX + conversationId;
}

/** Oldest first. */
export function useOutbox(conversationId: string): OutboxMessage[] {
  return usePreference(getOutboxKey(conversationId), EMPTY_OUTBOX)[0];
}

function updateOutbox(
  conversationId: string,
  update: (outbox: OutboxMessage[]) => OutboxMessage[],
): void {
  const key = getOutboxKey(conversationId);
  usePreferenceStore.setState((state) => {
    const outbox = update((state[key] as OutboxMessage[] | undefined) ?? EMPTY_OUTBOX);
    return { [key]: outbox.length > 0 ? outbox : undefined };
  });
}

function omitMessage(outbox: OutboxMessage[], { request }: OutboxMessage): OutboxMessage[] {
  return outbox.filter((other) => other.request.idempotencyKey !== request.idempotencyKey);
}

/** Appends `message`, replacing an earlier attempt with the same key. */
export function addToOutbox(conversationId: string, message: OutboxMessage): void {
  updateOutbox(conversationId, (outbox) => [...omitMessage(outbox, message), message]);
}

export function removeFromOutbox(conversationId: string, message: OutboxMessage): void {
  updateOutbox(conversationId, (outbox) => omitMessage(outbox, message));
}

export function recordRejection(
  conversationId: string,
  message: OutboxMessage,
  rejectionReason: string,
): void {
  updateOutbox(conversationId, (outbox) =>
    outbox.map((other) => (other === message ? { ...other, rejectionReason } : other)),
  );
}

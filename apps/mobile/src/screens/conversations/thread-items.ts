import type { Message } from '@slatebook/contracts';

import type { OutboxMessage } from '../../stores/outbox-store';
import { getDateKey, type DateKey } from '../../utils/dates';

type ThreadEntry =
  | { key: string; type: 'stored'; message: Message }
  | { key: string; type: 'outbox'; message: OutboxMessage };

export type ThreadItem = ThreadEntry | { key: string; type: 'date'; date: DateKey };

/** Whether the server has stored `outboxMessage`, even if its response was lost. */
export function isStored({ request }: OutboxMessage, messages: Message[]): boolean {
  return messages.some(
    ({ direction, idempotencyKey }) =>
      direction === 'out' && idempotencyKey === request.idempotencyKey,
  );
}

/** An outbound message keeps its outbox key, so its row stays mounted once it is stored. */
function getMessageKey({ id, direction, idempotencyKey }: Message): string {
  return (direction === 'out' && idempotencyKey) || id;
}

/**
 * The rows of an inverted list, newest first: the outbox, then `messages`, with each day's
 * separator after its oldest entry. `hasOlderPages` omits the last one, as that day may go on.
 */
export function buildThreadItems(
  messages: Message[],
  outbox: OutboxMessage[],
  { timezone, hasOlderPages }: { timezone: string; hasOlderPages: boolean },
): ThreadItem[] {
  const entries: ThreadEntry[] = [
    ...outbox
      .filter((message) => !isStored(message, messages))
      .reverse()
      .map((message) => ({
        key: message.request.idempotencyKey,
        type: 'outbox' as const,
        message,
      })),
    ...messages.map((message) => ({
      key: getMessageKey(message),
      type: 'stored' as const,
      message,
    })),
  ];
  const dates = entries.map(({ message }) => getDateKey(message.createdAt, timezone));
  return entries.flatMap((entry, index): ThreadItem[] => {
    const date = dates[index];
    const olderDate = dates[index + 1];
    const startsDay = olderDate ? olderDate !== date : !hasOlderPages;
    return date && startsDay ? [entry, { key: `date:${entry.key}`, type: 'date', date }] : [entry];
  });
}

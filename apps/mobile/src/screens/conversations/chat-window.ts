import type { ConversationDetail } from '@slatebook/contracts';
import { useEffect, useReducer } from 'react';

import { i18n } from '../../i18n';

const MINUTE_MS = 60_000;
const WINDOW_MINUTES = 24 * 60;

type ChatWindow = Pick<ConversationDetail, 'isChatWindowOpen' | 'chatWindowEndsAt'>;

/** The minutes left to send free text on chat, rounded up; 0 when the window is closed. */
export function countRemainingMinutes(chatWindow: ChatWindow, nowMs: number): number {
  const { isChatWindowOpen, chatWindowEndsAt } = chatWindow;
  if (!isChatWindowOpen || !chatWindowEndsAt) return 0;
  const minutes = Math.ceil((Date.parse(chatWindowEndsAt) - nowMs) / MINUTE_MS);
  return Math.min(Math.max(minutes, 0), WINDOW_MINUTES);
}

/** For example `21 h 30 min`, `2 h` or `5 min`. */
export function formatRemainingTime(remainingMinutes: number): string {
  const hours = Math.floor(remainingMinutes / 60);
  const minutes = remainingMinutes % 60;
  return [
    hours > 0 && i18n.t('conversations.composer.hours', { hours }),
    minutes > 0 && i18n.t('conversations.composer.minutes', { minutes }),
  ]
    .filter(Boolean)
    .join(' ');
}

/** Renders again each time the count drops, so the window closes without a server event. */
export function useRemainingMinutes(chatWindow: ChatWindow): number {
  const [tickCount, incrementTickCount] = useReducer((count: number) => count + 1, 0);
  const minutes = countRemainingMinutes(chatWindow, Date.now());
  const endsAt = minutes > 0 ? chatWindow.chatWindowEndsAt : null;

  useEffect(() => {
    if (!endsAt) return;
    const timer = setTimeout(
      incrementTickCount,
      (Date.parse(endsAt) - Date.now()) % MINUTE_MS || MINUTE_MS,
    );
    return () => clearTimeout(timer);
  }, [endsAt, tickCount]);

  return minutes;
}

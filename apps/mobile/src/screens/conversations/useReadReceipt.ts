import { useIsFocused } from '@react-navigation/native';
import type { Conversation } from '@slatebook/contracts';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';

import { useMarkRead } from '../../api/conversations-api';
import { useIsOnline } from '../../stores/connection-store';

/** Marks the conversation read through `visibleMessageId` while its thread is in the foreground. */
export function useReadReceipt(
  { id, unreadCount }: Conversation,
  visibleMessageId: string | undefined,
): void {
  const { mutate: markRead } = useMarkRead(id);
  const isAppActive = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const isScreenFocused = useIsFocused();
  const isOnline = useIsOnline();
  const shouldMark = unreadCount > 0 && isAppActive && isScreenFocused && isOnline;

  useEffect(() => {
    if (shouldMark && visibleMessageId) markRead(visibleMessageId);
  }, [shouldMark, visibleMessageId, markRead]);
}

import type { Notification } from '@slatebook/contracts';
import { useCallback } from 'react';

import { useMarkNotificationRead } from '../../api/notifications-api';
import { useMembership } from '../../hooks/useMembership';
import { openLink } from '../../stores/link-store';
import { buildNotificationLink } from './notification-content';

/** Returns a function that marks a notification read and opens its record. */
export function useOpenNotification(): (notification: Notification) => void {
  const { workspaceId } = useMembership();
  const { mutate: markRead } = useMarkNotificationRead();
  return useCallback(
    (notification) => {
      if (!notification.readAt) markRead(notification.id);
      openLink(buildNotificationLink(notification, workspaceId));
    },
    [markRead, workspaceId],
  );
}

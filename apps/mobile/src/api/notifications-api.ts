import type {
  Notification,
  NotificationPage,
  NotificationPreferences,
  PatchedNotificationPreferencesRequest,
  RealtimeEventName,
  UnreadCount,
} from '@slatebook/contracts';
import { useMutation, useQueryClient } from '@tanstack/react-query';

import { apiClient } from './client';
import { getRecordKey, useListQuery, useRecordQuery } from './queries';

const NOTIFICATION_EVENTS: RealtimeEventName[] = ['notification:new', 'notification:read'];
const PREFERENCES_PATH = '/notification-preferences';

export function useNotifications() {
  return useListQuery<Notification>({ path: '/notifications', refetchOn: NOTIFICATION_EVENTS });
}

/** The newest notification, with the unread count. */
export function useNotificationSummary() {
  return useRecordQuery<NotificationPage>({
    path: '/notifications',
    params: { limit: 1 },
    refetchOn: NOTIFICATION_EVENTS,
  });
}

export function useUnreadNotificationCount(): number {
  return useNotificationSummary().data?.unreadCount ?? 0;
}

/** A failure shows no error: the notification stays unread and its record opens regardless. */
export function useMarkNotificationRead() {
  return useMutation({
    mutationFn: (id: string) => apiClient.post<UnreadCount>(`/notifications/${id}/read`),
    meta: { emits: ['notification:read'], showsErrorInline: true },
  });
}

export function useMarkAllNotificationsRead() {
  return useMutation({
    mutationFn: () => apiClient.post<UnreadCount>('/notifications/read-all'),
    meta: { emits: ['notification:read'] },
  });
}

export function useNotificationPreferences() {
  return useRecordQuery<NotificationPreferences>({ path: PREFERENCES_PATH, refetchOn: [] });
}

/** Updates the cache optimistically, and reverts the changed fields after a failure. */
export function useUpdateNotificationPreferences() {
  const client = useQueryClient();
  const queryKey = getRecordKey(PREFERENCES_PATH);
  const updateCache = (changes: PatchedNotificationPreferencesRequest) =>
    client.setQueryData<NotificationPreferences>(queryKey, (old) => old && { ...old, ...changes });

  return useMutation({
    // Mutations of one scope are sent in order.
    scope: { id: PREFERENCES_PATH },
    mutationFn: ({ name, value }: { name: keyof NotificationPreferences; value: boolean }) =>
      apiClient.patch<NotificationPreferences>(PREFERENCES_PATH, { [name]: value }),
    onMutate: async ({ name, value }) => {
      await client.cancelQueries({ queryKey });
      updateCache({ [name]: value });
    },
    onError: (_error, { name, value }) => updateCache({ [name]: !value }),
  });
}

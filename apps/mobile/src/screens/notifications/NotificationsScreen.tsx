import type { Notification } from '@slatebook/contracts';
import Bell from 'lucide-react-native/icons/bell';
import CheckCheck from 'lucide-react-native/icons/check-check';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import {
  useMarkAllNotificationsRead,
  useNotifications,
  useUnreadNotificationCount,
} from '../../api/notifications-api';
import { EmptyState, IconButton, PagedList, Screen } from '../../components';
import { useAppNavigation } from '../../navigation/navigation-actions';
import { NotificationRow } from './components/NotificationRow';
import { useOpenNotification } from './useOpenNotification';

export function NotificationsScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = useNotifications();
  const unreadCount = useUnreadNotificationCount();
  const markAllRead = useMarkAllNotificationsRead();
  const openNotification = useOpenNotification();
  const renderRow = useCallback(
    (item: Notification) => <NotificationRow notification={item} onPress={openNotification} />,
    [openNotification],
  );

  return (
    <Screen
      title={t('notifications.title')}
      actions={
        <>
          {unreadCount > 0 && (
            <IconButton
              icon={CheckCheck}
              label={t('notifications.markAllRead')}
              disabled={markAllRead.isPending}
              requiresNetwork
              onPress={() => markAllRead.mutate()}
            />
          )}
          <IconButton
            icon={SlidersHorizontal}
            label={t('notifications.settings.title')}
            onPress={() => navigation.navigate('NotificationSettings')}
          />
        </>
      }
    >
      <PagedList
        query={query}
        renderRow={renderRow}
        empty={
          <EmptyState
            icon={Bell}
            title={t('notifications.empty.title')}
            message={t('notifications.empty.message')}
          />
        }
      />
    </Screen>
  );
}

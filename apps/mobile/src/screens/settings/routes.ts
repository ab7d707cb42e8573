import { useUnreadNotificationCount } from '../../api/notifications-api';
import type { FeatureRoutes } from '../../navigation/route-types';
import { NotificationHost } from '../notifications/NotificationHost';
import { NotificationSettingsScreen } from '../notifications/NotificationSettingsScreen';
import { NotificationsScreen } from '../notifications/NotificationsScreen';
import { MoreScreen } from './MoreScreen';
import { SettingsScreen } from './SettingsScreen';

export type SettingsParams = {
  More: undefined;
  Settings: undefined;
  Notifications: undefined;
  NotificationSettings: undefined;
};

export const settingsRoutes: FeatureRoutes = {
  sections: { More: MoreScreen, Settings: SettingsScreen },
  details: { Notifications: NotificationsScreen, NotificationSettings: NotificationSettingsScreen },
  badges: { More: useUnreadNotificationCount },
  Host: NotificationHost,
};

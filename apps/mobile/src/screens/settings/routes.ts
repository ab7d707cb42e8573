import type { FeatureRoutes } from '../../navigation/route-types';
import { PlanScreen } from '../billing/PlanScreen';
import { NotificationHost } from '../notifications/NotificationHost';
import { NotificationSettingsScreen } from '../notifications/NotificationSettingsScreen';
import { NotificationsScreen } from '../notifications/NotificationsScreen';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { MoreScreen } from './MoreScreen';
import { PasskeysScreen } from './PasskeysScreen';
import { ProfileScreen } from './ProfileScreen';
import { SettingsScreen } from './SettingsScreen';
import { WorkspaceCreatorScreen } from './WorkspaceCreatorScreen';
import { WorkspaceSettingsScreen } from './WorkspaceSettingsScreen';

export type SettingsParams = {
  More: undefined;
  Settings: undefined;
  DeleteAccount: undefined;
  Notifications: undefined;
  NotificationSettings: undefined;
  Passkeys: undefined;
  Plan: undefined;
  Profile: undefined;
  WorkspaceCreator: undefined;
  WorkspaceSettings: undefined;
};

export const settingsRoutes: FeatureRoutes = {
  sections: { More: MoreScreen, Settings: SettingsScreen },
  details: {
    DeleteAccount: DeleteAccountScreen,
    Notifications: NotificationsScreen,
    NotificationSettings: NotificationSettingsScreen,
    Passkeys: PasskeysScreen,
    Plan: PlanScreen,
    Profile: ProfileScreen,
    WorkspaceSettings: WorkspaceSettingsScreen,
  },
  editors: { WorkspaceCreator: WorkspaceCreatorScreen },
  Host: NotificationHost,
};

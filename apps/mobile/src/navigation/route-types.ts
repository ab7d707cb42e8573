import type { NavigatorScreenParams, ParamListBase } from '@react-navigation/native';
import type { StackNavigationProp } from '@react-navigation/stack';
import type { ComponentType } from 'react';

import type { CalendarParams } from '../screens/calendar/routes';
import type { ContactFileParams } from '../screens/contact-files/routes';
import type { ContactParams } from '../screens/contacts/routes';
import type { ConversationParams } from '../screens/conversations/routes';
import type { CustomFieldParams } from '../screens/custom-fields/routes';
import type { DashboardParams } from '../screens/dashboard/routes';
import type { FunnelParams } from '../screens/funnels/routes';
import type { ProjectParams } from '../screens/projects/routes';
import type { SettingsParams } from '../screens/settings/routes';
import type { TeamParams } from '../screens/team/routes';
import type { TemplateParams } from '../screens/templates/routes';
import type { WorkflowParams } from '../screens/workflows/routes';

export type SectionName =
  | 'Dashboard'
  | 'Contacts'
  | 'Conversations'
  | 'Calendar'
  | 'Projects'
  | 'Funnels'
  | 'Team'
  | 'Settings'
  | 'More';

/** The params of every screen, by route name. */
export type ScreenParams = CalendarParams &
  ContactFileParams &
  ContactParams &
  ConversationParams &
  CustomFieldParams &
  DashboardParams &
  FunnelParams &
  ProjectParams &
  SettingsParams &
  TeamParams &
  TemplateParams &
  WorkflowParams;

export type ScreenName = keyof ScreenParams;

export type AppParamList = ScreenParams & { Main: NavigatorScreenParams<ParamListBase> };

export type AppNavigation = StackNavigationProp<AppParamList>;

export interface ScreenProps<Name extends ScreenName> {
  route: { params: ScreenParams[Name] };
}

type ScreenTable = { [Name in ScreenName]?: ComponentType<ScreenProps<Name>> };

/** What a feature adds to navigation. */
export interface FeatureRoutes {
  /** The first screen of a tab. */
  sections?: ScreenTable;
  /** Screens that any tab can open: over the list on a phone, beside it on a tablet. */
  details?: ScreenTable;
  /** Forms in an `EditorScreen`, over the whole app. */
  editors?: ScreenTable;
  /** The details that hide the phone's tab bar. */
  withoutTabBar?: ScreenName[];
  /** Maps the first path segment of `slatebook://<segment>/<id>` to the screen that it opens. */
  links?: Record<string, { section: SectionName; screen: ScreenName; idParam: string }>;
  /** Mounted while a workspace is open, for sheets and listeners that belong to no screen. */
  Host?: ComponentType;
  /** The hook that gives a tab's badge count. */
  badges?: Partial<Record<SectionName, () => number>>;
}

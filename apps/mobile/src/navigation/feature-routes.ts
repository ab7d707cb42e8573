import type { ComponentType } from 'react';

import { calendarRoutes } from '../screens/calendar/routes';
import { contactFileRoutes } from '../screens/contact-files/routes';
import { contactRoutes } from '../screens/contacts/routes';
import { conversationRoutes } from '../screens/conversations/routes';
import { customFieldRoutes } from '../screens/custom-fields/routes';
import { dashboardRoutes } from '../screens/dashboard/routes';
import { funnelRoutes } from '../screens/funnels/routes';
import { projectRoutes } from '../screens/projects/routes';
import { settingsRoutes } from '../screens/settings/routes';
import { teamRoutes } from '../screens/team/routes';
import { templateRoutes } from '../screens/templates/routes';
import { workflowRoutes } from '../screens/workflows/routes';
import type { FeatureRoutes } from './route-types';

const FEATURES: FeatureRoutes[] = [
  calendarRoutes,
  contactFileRoutes,
  contactRoutes,
  conversationRoutes,
  customFieldRoutes,
  dashboardRoutes,
  funnelRoutes,
  projectRoutes,
  settingsRoutes,
  teamRoutes,
  templateRoutes,
  workflowRoutes,
];

type Screens = Record<string, ComponentType<object>>;

function mergeTables<Table>(key: 'sections' | 'details' | 'editors' | 'links' | 'badges'): Table {
  return Object.assign({}, ...FEATURES.map((feature) => feature[key]));
}

export const sectionScreens = mergeTables<Screens>('sections');
export const detailScreens = mergeTables<Screens>('details');
export const editorScreens = mergeTables<Screens>('editors');
export const linkTargets = mergeTables<NonNullable<FeatureRoutes['links']>>('links');
export const badgeHooks = mergeTables<NonNullable<FeatureRoutes['badges']>>('badges');
export const screensWithoutTabBar = new Set<string>(
  FEATURES.flatMap((feature) => feature.withoutTabBar ?? []),
);
export const featureHosts = FEATURES.flatMap(({ Host }) => (Host ? [Host] : []));

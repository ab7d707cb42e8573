import type { FeatureRoutes } from '../../navigation/route-types';
import { DashboardScreen } from './DashboardScreen';

export type DashboardParams = { Dashboard: undefined };

export const dashboardRoutes: FeatureRoutes = { sections: { Dashboard: DashboardScreen } };

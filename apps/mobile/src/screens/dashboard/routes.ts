import type { FeatureRoutes } from '../../navigation/route-types';
import { DashboardScreen } from './DashboardScreen';
import { TodayAppointmentsScreen } from './TodayAppointmentsScreen';

export type DashboardParams = { Dashboard: undefined; TodayAppointments: undefined };

export const dashboardRoutes: FeatureRoutes = {
  sections: { Dashboard: DashboardScreen },
  details: { TodayAppointments: TodayAppointmentsScreen },
};

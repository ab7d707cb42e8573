import type { FeatureRoutes } from '../../navigation/route-types';

export type CalendarParams = {
  Calendar: { date?: string; highlightedId?: string; openedAt?: number } | undefined;
  AppointmentDetails: { appointmentId: string };
  AppointmentEditor: { appointmentId?: string; contactId?: string; projectId?: string } | undefined;
  Services: undefined;
  Resources: undefined;
};

export const calendarRoutes: FeatureRoutes = {};

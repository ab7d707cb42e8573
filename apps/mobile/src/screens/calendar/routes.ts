import type { FeatureRoutes } from '../../navigation/route-types';
import type { DateKey } from '../../utils/dates';
import { AppointmentDetailsScreen } from './AppointmentDetailsScreen';
import { AppointmentEditorScreen } from './AppointmentEditorScreen';
import { CalendarScreen } from './CalendarScreen';
import { ResourceEditorScreen } from './services/ResourceEditorScreen';
import { ResourcesScreen } from './services/ResourcesScreen';
import { ServiceEditorScreen } from './services/ServiceEditorScreen';
import { ServicesScreen } from './services/ServicesScreen';

export interface AppointmentEditorParams {
  /** Edits this appointment. The params from `contactId` on prefill a new one. */
  appointmentId?: string;
  /** Shows only the fields that decide availability, and reactivates a cancelled appointment. */
  isRescheduling?: boolean;
  contactId?: string;
  projectId?: string;
  serviceId?: string;
  memberId?: string;
  resourceId?: string;
  startUtc?: string;
  /** Used without `startUtc`. */
  date?: DateKey;
}

export type CalendarParams = {
  Calendar: { date?: DateKey; highlightedId?: string; openedAt?: number } | undefined;
  AppointmentDetails: { appointmentId: string };
  AppointmentEditor: AppointmentEditorParams | undefined;
  Services: undefined;
  /** With `isForBooking`, the appointment editor below selects the saved service. */
  ServiceEditor: { serviceId?: string; isForBooking?: boolean } | undefined;
  Resources: undefined;
  ResourceEditor: { resourceId?: string } | undefined;
};

export const calendarRoutes: FeatureRoutes = {
  sections: { Calendar: CalendarScreen },
  details: {
    AppointmentDetails: AppointmentDetailsScreen,
    Services: ServicesScreen,
    Resources: ResourcesScreen,
  },
  editors: {
    AppointmentEditor: AppointmentEditorScreen,
    ServiceEditor: ServiceEditorScreen,
    ResourceEditor: ResourceEditorScreen,
  },
  links: {
    appointments: { section: 'Calendar', screen: 'AppointmentDetails', idParam: 'appointmentId' },
  },
};

import type {
  Appointment,
  AppointmentCreateRequest,
  Availability,
  AvailabilityCheckRequest,
  CalendarEntry,
  operations,
  PatchedAppointmentUpdateRequest,
  RealtimeEventName,
} from '@slatebook/contracts';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { hasCode } from './api-error';
import { apiClient } from './client';
import { getRecordKey, useListQuery, useRecordQuery } from './queries';
import { useAllPagesQuery } from './useAllPagesQuery';

type AppointmentFilters = NonNullable<operations['appointmentsList']['parameters']['query']>;

const LIST_PATH = '/appointments';
const AVAILABILITY_PATH = '/appointments/availability';
// An appointment carries the names of its service, resources, contact, project and members.
const APPOINTMENT_EVENTS: RealtimeEventName[] = [
  'appointment:changed',
  'service:changed',
  'resource:changed',
  'contact:changed',
  'project:changed',
  'member:changed',
];

export function useCalendarEntries(filters: AppointmentFilters) {
  return useListQuery<CalendarEntry>({
    path: LIST_PATH,
    params: filters,
    refetchOn: APPOINTMENT_EVENTS,
  });
}

/** Loads every page, so `filters` must bound the range at both ends. */
export function useAllCalendarEntries(filters: AppointmentFilters) {
  return useAllPagesQuery<CalendarEntry>({
    path: LIST_PATH,
    params: filters,
    refetchOn: APPOINTMENT_EVENTS,
  });
}

/** The appointments of a contact or a project, latest first. They are never busy entries. */
export function useRelatedAppointments(
  filters: Pick<AppointmentFilters, 'contactId' | 'projectId'>,
) {
  return useListQuery<Appointment>({
    path: LIST_PATH,
    params: { ...filters, order: 'desc' },
    refetchOn: APPOINTMENT_EVENTS,
  });
}

export function useAppointment(appointmentId: string | undefined) {
  return useRecordQuery<Appointment>({
    path: `${LIST_PATH}/${appointmentId}`,
    refetchOn: APPOINTMENT_EVENTS,
    enabled: appointmentId !== undefined,
  });
}

/** Refetches everything that the calendar shows. The promise rejects if a request fails. */
export function useRefetchCalendar(): () => Promise<void> {
  const client = useQueryClient();
  return () =>
    client.invalidateQueries(
      {
        predicate: ({ queryKey: [path] }) =>
          path === '/resources' || path === '/members' || String(path).startsWith(LIST_PATH),
      },
      { throwOnError: true },
    );
}

/** Checks `slot` without saving. A null `slot` disables the query. */
export function useAvailability(slot: AvailabilityCheckRequest | null) {
  return useQuery({
    queryKey: getRecordKey(AVAILABILITY_PATH, { ...slot }),
    queryFn: () => apiClient.post<Availability>(AVAILABILITY_PATH, { ...slot }),
    enabled: slot !== null,
    gcTime: 0,
    meta: { refetchOn: ['appointment:changed', 'member:changed', 'service:changed'] },
  });
}

/** Replaces the cached check of `slot`, such as with the details of a 409. */
export function useSetAvailability() {
  const client = useQueryClient();
  return (slot: AvailabilityCheckRequest, availability: Availability): void => {
    client.setQueryData(getRecordKey(AVAILABILITY_PATH, slot), availability);
  };
}

export function getClashDetails(error: unknown): Availability | undefined {
  return hasCode(error, 'appointment_clash') ? (error.details as Availability) : undefined;
}

/** Updates the appointment with `appointmentId`, or books one without it. */
export function useSaveAppointment(appointmentId?: string) {
  const client = useQueryClient();
  return useMutation({
    mutationFn: (request: AppointmentCreateRequest | PatchedAppointmentUpdateRequest) =>
      appointmentId
        ? apiClient.patch<Appointment>(`${LIST_PATH}/${appointmentId}`, request)
        : apiClient.post<Appointment>(LIST_PATH, request),
    onSuccess: (appointment) =>
      client.setQueryData(getRecordKey(`${LIST_PATH}/${appointment.id}`), appointment),
    meta: { emits: ['appointment:changed', 'activity:changed'], showsErrorInline: true },
  });
}

import type { Appointment, Dashboard } from '@slatebook/contracts';

import { useScheduledRefetch } from '../hooks/useScheduledRefetch';
import { FUNNEL_EVENTS } from './funnels-api';
import { useListQuery, useRecordQuery } from './queries';

/** Limits the request rate when the device's clock is ahead of the server's. */
const MIN_REFETCH_DELAY_MS = 30_000;

/** The figures change without an event when the next appointment starts and at midnight. */
function getExpiryDelayMs({ nextAppointmentStartUtc, todayEndUtc }: Dashboard): number {
  const expiryMs = Date.parse(nextAppointmentStartUtc ?? todayEndUtc);
  return Math.max(MIN_REFETCH_DELAY_MS, expiryMs - Date.now());
}

export function useDashboard() {
  const query = useRecordQuery<Dashboard>({
    path: '/dashboard',
    refetchOn: [
      ...FUNNEL_EVENTS,
      'project:changed',
      'appointment:changed',
      'service:changed',
      'message:new',
      'conversation:changed',
      'workspace:changed',
    ],
  });
  useScheduledRefetch(query, getExpiryDelayMs);
  return query;
}

/** The appointments that `appointmentsToday` counts in the half-open range. */
export function useCountedAppointments(rangeStart: string, rangeEnd: string) {
  return useListQuery<Appointment>({
    path: '/appointments',
    params: { rangeStart, rangeEnd, excludeCancelled: true, excludeBusy: true },
    refetchOn: ['appointment:changed', 'service:changed', 'contact:changed'],
  });
}

import type { Appointment } from '@slatebook/contracts';

export function getActiveMemberIds({ members }: Appointment): string[] {
  return members.filter(({ status }) => status === 'active').map(({ id }) => id);
}

/** How many more members an appointment needs. Zero once it is cancelled or has ended. */
export function countMissingMembers(appointment: Appointment): number {
  if (appointment.status === 'cancelled' || Date.parse(appointment.endUtc) < Date.now()) return 0;
  return Math.max(0, appointment.requiredMembers - getActiveMemberIds(appointment).length);
}

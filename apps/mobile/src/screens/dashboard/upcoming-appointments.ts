import type { Appointment } from '@slatebook/contracts';

const MAX_ROW_COUNT = 4;

/** Returns the first appointments that have not ended, preceded by earlier ones while rows remain. */
export function pickUpcomingAppointments(
  appointments: Appointment[],
  nowMs: number,
): Appointment[] {
  const upcomingIndex = appointments.findIndex(({ endUtc }) => Date.parse(endUtc) > nowMs);
  const lastStartIndex = Math.max(0, appointments.length - MAX_ROW_COUNT);
  const startIndex = upcomingIndex < 0 ? lastStartIndex : Math.min(upcomingIndex, lastStartIndex);
  return appointments.slice(startIndex, startIndex + MAX_ROW_COUNT);
}

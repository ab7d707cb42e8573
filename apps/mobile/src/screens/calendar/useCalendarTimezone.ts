import { useMembership } from '../../hooks/useMembership';
import { usePreference } from '../../stores/preference-store';

type TimezoneSource = 'member' | 'location';

/** The timezone in which appointments are shown and entered, and the remembered switch. */
export function useCalendarTimezone() {
  const member = useMembership();
  const [source, setSource] = usePreference<TimezoneSource>('calendar.timezoneSource', 'location');
  const timezones = { member: member.timezone, location: member.workspace.timezone };
  return { timezone: timezones[source], timezones, source, setSource };
}

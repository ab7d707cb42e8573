import type { Appointment } from '@slatebook/contracts';
import CalendarDays from 'lucide-react-native/icons/calendar-days';

import { IconTile, ListRow } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { useAppNavigation } from '../../../navigation/navigation-actions';
import { getEntryTone } from '../appearance';
import { formatSlot, formatTimeRange } from '../time-text';
import { useCalendarTimezone } from '../useCalendarTimezone';
import { StatusPill } from './StatusPill';

interface AppointmentRowProps {
  appointment: Appointment;
  /** Set where the screen already names the contact. */
  hidesContact?: boolean;
  /** Set in a list of one day. A multi-day appointment still shows its dates. */
  hidesDate?: boolean;
}

/** A row for a `RowGroup`. It opens the appointment's details. */
export function AppointmentRow({ appointment, hidesContact, hidesDate }: AppointmentRowProps) {
  const navigation = useAppNavigation();
  const { timezone } = useCalendarTimezone();
  const formatTimes = hidesDate ? formatTimeRange : formatSlot;
  const slotText = formatTimes(appointment, timezone, useFormatters());
  return (
    <ListRow
      title={appointment.serviceName}
      subtitle={hidesContact ? slotText : `${slotText}\n${appointment.contactName}`}
      subtitleLineCount={4}
      leading={<IconTile icon={CalendarDays} tone={getEntryTone(appointment)} />}
      titleTrailing={
        appointment.status !== 'scheduled' && <StatusPill status={appointment.status} />
      }
      onPress={() => navigation.navigate('AppointmentDetails', { appointmentId: appointment.id })}
    />
  );
}

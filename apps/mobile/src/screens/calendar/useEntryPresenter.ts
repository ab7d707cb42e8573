import type { CalendarEntry } from '@slatebook/contracts';
import { useTranslation } from 'react-i18next';

import { useMembersById } from '../../api/members-api';
import { useFormatters } from '../../hooks/useFormatters';
import { useAppNavigation, useOpenDetail } from '../../navigation/navigation-actions';
import { countMissingMembers } from './member-count';
import { formatSlot } from './time-text';
import { useCalendarTimezone } from './useCalendarTimezone';

/** The texts and the press handler of an entry in any view. A busy entry cannot be opened. */
export function useEntryPresenter(entry: CalendarEntry) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const membersById = useMembersById();
  const { timezone } = useCalendarTimezone();
  const appointment = entry.visibility === 'full' ? entry : undefined;
  const title = appointment?.serviceName ?? t('calendar.busy');
  const memberNames =
    appointment?.members.map(({ name }) => name) ??
    entry.memberIds.flatMap((id) => membersById.get(id)?.name ?? []);
  const labelParts = [
    title,
    appointment?.contactName,
    formatSlot(entry, timezone, useFormatters()),
    appointment && t(`calendar.status.${appointment.status}`),
    appointment && countMissingMembers(appointment) > 0 && t('calendar.list.understaffed'),
    ...memberNames,
  ];
  return {
    appointment,
    title,
    memberNames,
    timezone,
    label: labelParts.filter(Boolean).join(', '),
    isOpen: useOpenDetail()?.params?.appointmentId === entry.id,
    openDetails:
      appointment && (() => navigation.navigate('AppointmentDetails', { appointmentId: entry.id })),
  };
}

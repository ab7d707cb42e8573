import type { Appointment } from '@slatebook/contracts';
import { spacing } from '@slatebook/design-tokens';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Button, Card, ChipGroup, IconTile, Pill } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { useAppNavigation } from '../../../navigation/navigation-actions';
import { getDateKey, getTimezoneCity } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';
import { getEntryTone } from '../appearance';
import { formatDuration, formatSlot, formatTimeRange, getDurationMin } from '../time-text';
import { useCalendarTimezone } from '../useCalendarTimezone';
import { StatusPill } from './StatusPill';

interface AppointmentSummaryProps {
  appointment: Appointment;
}

/** The service and the time, in the selected timezone and, if it differs, in the other one. */
export function AppointmentSummary({ appointment }: AppointmentSummaryProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const formatters = useFormatters();
  const { timezone, timezones } = useCalendarTimezone();
  const otherTimezone = Object.values(timezones).find((other) => other !== timezone);
  const { id: appointmentId, bufferMin } = appointment;
  const startDate = getDateKey(appointment.startUtc, timezone);
  // The time range of a multi-day appointment includes its dates.
  const isSingleDay = startDate === getDateKey(appointment.endUtc, timezone);
  return (
    <Card style={styles.card}>
      <View style={styles.titleRow}>
        <IconTile icon={CalendarDays} tone={getEntryTone(appointment)} size={48} />
        <AppText role="heading" variant="heading" style={styles.title}>
          {appointment.serviceName}
        </AppText>
      </View>
      <View style={styles.times}>
        {isSingleDay && (
          <AppText variant="bodyStrong">{formatters.formatDate(startDate, 'long')}</AppText>
        )}
        <AppText variant={isSingleDay ? 'body' : 'bodyStrong'}>
          {joinDetails(
            formatTimeRange(appointment, timezone, formatters),
            getTimezoneCity(timezone),
          )}
        </AppText>
        {otherTimezone && (
          <AppText variant="secondary">
            {joinDetails(
              formatSlot(appointment, otherTimezone, formatters),
              getTimezoneCity(otherTimezone),
            )}
          </AppText>
        )}
      </View>
      <ChipGroup>
        <StatusPill status={appointment.status} />
        <Pill label={formatDuration(getDurationMin(appointment))} />
        {bufferMin > 0 && (
          <Pill label={t('calendar.details.buffer', { duration: formatDuration(bufferMin) })} />
        )}
      </ChipGroup>
      <Button
        label={t('calendar.details.reschedule')}
        icon={CalendarClock}
        requiresNetwork
        onPress={() =>
          navigation.navigate('AppointmentEditor', { appointmentId, isRescheduling: true })
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
  times: { gap: 2 },
});
